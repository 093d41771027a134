import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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
  /** Shown between the two buttons: the value in words, or an input. */
  children: ReactNode;
  /** Replaces "Decrease" and "Increase" in the names of the buttons. */
  verbs?: { decrease: string; increase: string };
}

export function Stepper({
  label,
  value,
  range: { min, max, step },
  onChange,
  children,
  verbs = { decrease: 'Decrease', increase: 'Increase' },
}: StepperProps): ReactNode {
  const colors = useColors();
  const buttonStyle = [styles.button, { borderColor: colors.outline }];

  function changeToStep(stepIndex: number): void {
    onChange(Math.min(max, Math.max(min, stepIndex * step)));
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
        {typeof children === 'string' ? (
          <Text variant="value" isCentered aria-live="polite">
            {children}
          </Text>
        ) : (
          children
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
