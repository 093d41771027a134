import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { SPACING, useColors, type ColorRole } from './theme';

interface QuoteProps {
  text: string;
  accent?: ColorRole;
}

/** A line from the Sergeant. */
export function Quote({ text, accent = 'curve' }: QuoteProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.quote, { borderColor: colors[accent] }]}>
      <Text variant="lead">{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ quote: { borderStartWidth: 3, paddingStart: SPACING.md } });
