import { useState } from 'react';

interface FormState<Form> {
  form: Form;
  updateForm(values: Partial<Form>): void;
  isDirty: boolean;
}

export function useForm<Form extends object>(createInitialForm: () => Form): FormState<Form> {
  const [initialForm] = useState(createInitialForm);
  const [form, setForm] = useState(initialForm);
  return {
    form,
    updateForm: (values) => setForm((current) => ({ ...current, ...values })),
    isDirty: form !== initialForm,
  };
}
