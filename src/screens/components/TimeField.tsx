import type { ReactNode } from 'react';
import { createTimeOfDay, type TimeOfDay } from '../../domain/time';
import { Field, type FieldProps } from '../../ui/Field';
import { NUMERIC_FONT } from '../../ui/TextField';
import { CONTROL_HEIGHT, RADIUS, useColors, useScheme } from '../../ui/theme';
import { useRuntime } from '../hooks/useRuntime';

interface TimeFieldProps extends FieldProps {
  value: TimeOfDay | null;
  /** Where the picker opens while `value` is null. */
  defaultValue?: TimeOfDay;
  onChange(value: TimeOfDay): void;
  /** Shown between the label and the picker. */
  children?: ReactNode;
}

export function TimeField({
  value,
  defaultValue = createTimeOfDay(12),
  onChange,
  children,
  ...fieldProps
}: TimeFieldProps): ReactNode {
  const { services, formatter } = useRuntime();
  const colors = useColors();
  const colorScheme = useScheme();
  return (
    <Field {...fieldProps}>
      {children}
      <services.TimePicker
        label={fieldProps.label}
        value={value}
        defaultValue={defaultValue}
        displayText={value === null ? 'Pick a time' : formatter.formatTimeOfDay(value)}
        uses24HourClock={services.locale.uses24HourClock}
        onChange={onChange}
        appearance={{
          ...NUMERIC_FONT,
          colorScheme,
          textColor: colors.text,
          backgroundColor: colors.card,
          borderColor: fieldProps.error ? colors.danger : colors.outline,
          borderRadius: RADIUS.control,
          minHeight: CONTROL_HEIGHT,
        }}
      />
    </Field>
  );
}
