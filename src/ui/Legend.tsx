import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './Stack';
import { Text } from './Text';
import { SPACING, useColors, type ColorRole } from './theme';

interface LegendProps {
  items: readonly { label: string; color: ColorRole }[];
}

export function Legend({ items }: LegendProps): ReactNode {
  const colors = useColors();
  return (
    <Row isWrapping style={styles.legend}>
      {items.map(({ label, color }) => (
        <Row key={label}>
          <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: SPACING.lg },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
