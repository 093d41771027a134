import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from './theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

export function Stack({ gap = 'md', isFlexible, style, ...props }: StackProps): ReactNode {
  return <View style={[{ gap: SPACING[gap] }, isFlexible && styles.flexible, style]} {...props} />;
}

interface RowProps extends StackProps {
  /** Pushes the first and last child to opposite ends. */
  isSpread?: boolean;
  isWrapping?: boolean;
}

export function Row({ gap = 'sm', isSpread, isWrapping, style, ...props }: RowProps): ReactNode {
  return (
    <Stack
      gap={gap}
      style={[styles.row, isSpread && styles.spread, isWrapping && styles.wrapping, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
