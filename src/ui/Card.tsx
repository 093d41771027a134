import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACING, useColors, type ColorRole } from './theme';

interface CardProps extends ViewProps {
  /** Outlines a card that needs attention. */
  accent?: ColorRole;
}

export function Card({ accent = 'card', style, ...props }: CardProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors[accent] }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.lg - 1, borderRadius: RADIUS.card, borderWidth: 1 },
});
