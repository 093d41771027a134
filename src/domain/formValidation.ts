import * as v from 'valibot';

export type FormErrors<Form> = Partial<Record<keyof Form, string>>;

export interface FormResult<Form, Value> {
  /** Null while any field has an error. */
  value: Value | null;
  errors: FormErrors<Form>;
}

/** Gives the first error of each field. */
export function validateForm<Form extends object, Value>(
  schema: v.GenericSchema<unknown, Value>,
  form: Form,
): FormResult<Form, Value> {
  const result = v.safeParse(schema, form, { abortPipeEarly: true });
  if (result.success) return { value: result.output, errors: {} };
  const entries = result.issues.map((issue) => [issue.path?.[0]?.key, issue.message]);
  return { value: null, errors: Object.fromEntries(entries) };
}
