import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, useColors } from './theme';

interface ListProps {
  label: string;
  role?: 'list' | 'radiogroup';
  children: ReactNode;
}

/** A card of rows with a divider between each two. */
export function List({ label, role = 'list', children }: ListProps): ReactNode {
  const colors = useColors();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View role={role} aria-label={label} style={[styles.list, { backgroundColor: colors.card }]}>
      {rows.map((row, index) => (
        <View key={row.key} role={role === 'list' ? 'listitem' : undefined}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: colors.line }]} />}
          {row}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { borderRadius: RADIUS.card, overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: SPACING.lg },
});
