import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { parseNumberText } from '../../domain/numberText';
import { Field, type FieldProps } from '../../ui/Field';
import { Stepper, type StepRange } from '../../ui/Stepper';
import { Input } from '../../ui/TextField';
import { useFormatter } from '../hooks/useRuntime';

interface NumberFieldProps extends FieldProps {
  text: string;
  range: StepRange;
  /** Where the buttons step from while `text` is not a number. */
  typicalValue: number;
  onChangeText(text: string): void;
  onSubmit?(): void;
}

/** A number that can be typed or stepped. */
export function NumberField({
  text,
  range,
  typicalValue,
  onChangeText,
  onSubmit,
  ...fieldProps
}: NumberFieldProps): ReactNode {
  const { formatNumber } = useFormatter();
  const parsed = parseNumberText(text);
  return (
    <Field {...fieldProps}>
      <Stepper
        label={fieldProps.label}
        value={parsed.ok ? parsed.value : typicalValue}
        range={range}
        formatValue={formatNumber}
        onChange={(value) => onChangeText(formatNumber(value))}
      >
        <Input
          label={fieldProps.label}
          isInvalid={Boolean(fieldProps.error)}
          inputMode="decimal"
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={() => onSubmit?.()}
          style={styles.input}
        />
      </Stepper>
    </Field>
  );
}

const styles = StyleSheet.create({ input: { textAlign: 'center' } });
