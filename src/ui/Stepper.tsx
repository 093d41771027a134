import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { announceText } from './announce';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { CONTROL_HEIGHT, RADIUS, useColors } from './theme';

export interface StepRange {
  min: number;
  max: number;
  step: number;
}

interface StepperProps {
  label: string;
  value: number;
  range: StepRange;
  onChange(value: number): void;
  /** The value in words. It is announced after a step. */
  formatValue(value: number): string;
  /** An input to show between the two buttons, instead of the value in words. */
  children?: ReactNode;
  /** Replaces "Decrease" and "Increase" in the names of the buttons. */
  verbs?: { decrease: string; increase: string };
}

export function Stepper({
  label,
  value,
  range: { min, max, step },
  onChange,
  formatValue,
  children,
  verbs = { decrease: 'Decrease', increase: 'Increase' },
}: StepperProps): ReactNode {
  const colors = useColors();
  const buttonStyle = [styles.button, { borderColor: colors.outline }];

  function changeToStep(stepIndex: number): void {
    const newValue = Math.min(max, Math.max(min, stepIndex * step));
    onChange(newValue);
    announceText(formatValue(newValue));
  }

  return (
    <Row>
      <IconButton
        label={`${verbs.decrease} ${label.toLowerCase()}`}
        icon={Minus}
        disabled={value <= min}
        onPress={() => changeToStep(Math.ceil(value / step) - 1)}
        style={buttonStyle}
      />
      <Stack isFlexible>
        {children ?? (
          <Text variant="value" isCentered aria-live="polite">
            {formatValue(value)}
          </Text>
        )}
      </Stack>
      <IconButton
        label={`${verbs.increase} ${label.toLowerCase()}`}
        icon={Plus}
        disabled={value >= max}
        onPress={() => changeToStep(Math.floor(value / step) + 1)}
        style={buttonStyle}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
