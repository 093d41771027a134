import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { FONTS, useColors, type ColorRole } from './theme';

const CAPITALS = { fontFamily: FONTS.display, textTransform: 'uppercase' } as const;

const TEXT_STYLES = StyleSheet.create({
  hero: { fontFamily: FONTS.display, fontSize: 144, lineHeight: 156 },
  timer: { fontFamily: FONTS.display, fontSize: 72, lineHeight: 86, fontVariant: ['tabular-nums'] },
  display: { ...CAPITALS, fontSize: 48, lineHeight: 54 },
  title: { ...CAPITALS, fontSize: 32, lineHeight: 37 },
  label: { ...CAPITALS, fontSize: 22, lineHeight: 27 },
  figure: { fontFamily: FONTS.display, fontSize: 36, lineHeight: 43 },
  value: { fontFamily: FONTS.display, fontSize: 26, lineHeight: 31 },
  unit: { fontFamily: FONTS.display, fontSize: 19 },
  lead: { fontFamily: FONTS.strong, fontSize: 16, lineHeight: 23 },
  reading: { fontFamily: FONTS.body, fontSize: 17, lineHeight: 27 },
  body: { fontFamily: FONTS.body, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: FONTS.strong, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONTS.body, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: FONTS.body, fontSize: 12, lineHeight: 16 },
});

type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_FONT_SCALE = 2.4;

/** Text that is large already, or that sits in a fixed frame, grows less with the system setting. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  hero: 1,
  timer: 1,
  display: 1.2,
  tab: 1.3,
  title: 1.5,
  figure: 1.5,
  value: 1.6,
  unit: 1.6,
  label: 1.7,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        styles.base,
        TEXT_STYLES[variant],
        isCentered && styles.centered,
        { color: colors[color] },
        style,
      ]}
      {...props}
    />
  );
}

export function Heading({ variant = 'label', ...props }: TextProps): ReactNode {
  return <Text role="heading" variant={variant} {...props} />;
}

const styles = StyleSheet.create({
  base: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
