import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import type { ColorRole } from './theme';

interface ValueProps {
  value: string;
  unit: string;
  color?: ColorRole;
  variant?: 'figure' | 'value';
}

/** A number followed by its smaller unit. */
export function Value({ value, unit, color, variant = 'value' }: ValueProps): ReactNode {
  return (
    <Text variant={variant} color={color}>
      {value}{' '}
      <Text variant="unit" color="muted">
        {unit}
      </Text>
    </Text>
  );
}

interface PhraseProps {
  label: string;
  children: ReactNode;
}

/** Makes a screen reader say `children` as the one phrase `label`. */
export function Phrase({ label, children }: PhraseProps): ReactNode {
  return (
    <View accessible role="group" aria-label={label} style={styles.phrase}>
      {children}
    </View>
  );
}

/** The one big figure of a card. */
export function Figure(props: ValueProps): ReactNode {
  return (
    <Phrase label={`${props.value} ${props.unit}`}>
      <Value variant="figure" {...props} />
    </Phrase>
  );
}

const styles = StyleSheet.create({ phrase: { flexShrink: 1 } });
