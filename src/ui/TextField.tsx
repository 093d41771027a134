import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Field, type FieldProps } from './Field';
import { MAX_FONT_SCALE } from './Text';
import { CONTROL_HEIGHT, FONTS, RADIUS, SPACING, useColors } from './theme';

export const NUMERIC_FONT = { fontFamily: FONTS.display, fontSize: 28 };

interface InputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  isInvalid?: boolean;
}

export function Input({ label, isInvalid = false, style, ...props }: InputProps): ReactNode {
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      autoComplete="off"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.muted}
      style={[
        styles.input,
        props.inputMode === 'decimal' && NUMERIC_FONT,
        {
          color: colors.text,
          backgroundColor: colors.card,
          borderColor: isInvalid ? colors.danger : colors.outline,
        },
        style,
      ]}
      {...props}
    />
  );
}

type TextFieldProps = FieldProps & TextInputProps;

export function TextField({ label, hint, error, ...props }: TextFieldProps): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      <Input label={label} isInvalid={Boolean(error)} {...props} />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: CONTROL_HEIGHT,
    minWidth: 0,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    fontFamily: FONTS.body,
    fontSize: 16,
  },
});
