import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { CONTROL_HEIGHT, RADIUS, SPACING, useColors, type ColorRole } from './theme';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'action', border: 'action', content: 'onAction' },
  secondary: { fill: null, border: 'outline', content: 'text' },
  inverse: { fill: 'text', border: 'text', content: 'background' },
  danger: { fill: 'danger', border: 'danger', content: 'onDanger' },
} satisfies Record<string, { fill: ColorRole | null; border: ColorRole; content: ColorRole }>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isBusy?: boolean;
  /** Shares a wrapping `Row` with other buttons. */
  isInRow?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isInRow = false,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { fill, border, content } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isInRow && styles.inRow,
        { backgroundColor: fill ? colors[fill] : 'transparent', borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && <Icon glyph={icon} color={content} />}
      <Text variant="label" color={content} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  inRow: { flexGrow: 1, minWidth: '40%' },
});
