import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './Stack';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, SPACING, useColors } from './theme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Makes the chip a radio button. Without it, the chip is a plain button. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, isSelected }: ChipProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: colors.text, borderColor: colors.text }
          : { borderColor: colors.outline },
      ]}
    >
      <Text variant="strong" color={isSelected ? 'background' : 'text'} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChipGroupProps<Value> {
  label: string;
  options: readonly { label: string; value: Value }[];
  value: unknown;
  onChange(value: Value): void;
}

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} isWrapping>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
  },
});
