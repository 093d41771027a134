import { createContext, useContext } from 'react';

const DARK_COLORS = {
  background: '#11130F',
  card: '#1C1F19',
  line: '#32372C',
  /** The border of a control, with a contrast of 3 against the ground. */
  outline: '#747A67',
  text: '#F3F1E7',
  muted: '#A9AE9C',
  action: '#FFD23F',
  onAction: '#11130F',
  caffeine: '#FFD23F',
  /** Caffeine as a line or a bar, which needs less contrast than text. */
  curve: '#FFD23F',
  danger: '#FF6B57',
  onDanger: '#11130F',
  clean: '#9BD66B',
  sleep: '#8FB8FF',
  scrim: '#000000B3',
  thumb: '#F3F1E7',
};

export type Colors = typeof DARK_COLORS;
export type ColorRole = keyof Colors;
type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS: Colors = {
  background: '#F3F1E7',
  card: '#FFFFFF',
  line: '#DDDBCB',
  outline: '#7E8270',
  text: '#171A13',
  muted: '#565B4B',
  action: '#FFD23F',
  onAction: '#11130F',
  caffeine: '#7D5E00',
  curve: '#B88400',
  danger: '#B82C19',
  onDanger: '#FFFFFF',
  clean: '#2F6B12',
  sleep: '#2456B3',
  scrim: '#11130F80',
  thumb: '#FFFFFF',
};

const PALETTES = {
  default: { dark: DARK_COLORS, light: LIGHT_COLORS },
  panic: {
    dark: {
      ...DARK_COLORS,
      background: '#2B0F0B',
      card: '#1B0A07',
      line: '#4A2A25',
      outline: '#9C7069',
      muted: '#E3B5AC',
    },
    light: {
      ...LIGHT_COLORS,
      background: '#FFE6E0',
      line: '#F2C4BA',
      outline: '#9C6A61',
      muted: '#74392F',
    },
  },
} satisfies Record<string, Record<ColorScheme, Colors>>;

export const SchemeContext = createContext<ColorScheme>('dark');
export const PaletteContext = createContext<keyof typeof PALETTES>('default');

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { control: 12, card: 16, sheet: 24, pill: 999 };
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;

export const FONTS = {
  display: 'BarlowCondensed_700Bold',
  body: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
};

export function useScheme(): ColorScheme {
  return useContext(SchemeContext);
}

export function useColors(): Colors {
  return PALETTES[useContext(PaletteContext)][useScheme()];
}
