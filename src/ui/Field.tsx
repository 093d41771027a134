import type { ReactNode } from 'react';
import { Message } from './Message';
import { Stack } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string | null;
}

/** A label above a control, with its error and hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Stack gap="sm">
      <Text variant="strong">{label}</Text>
      {children}
      <Message text={error} />
      {hint !== undefined && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}
