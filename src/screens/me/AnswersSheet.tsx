import type { ReactNode } from 'react';
import { getPriceOnDay } from '../../domain/profile';
import { validateQuizForm, type QuizForm } from '../../domain/quizForm';
import { updateQuizAnswers } from '../../state/profileActions';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { FormSheet } from '../components/FormSheet';
import { useForm } from '../hooks/useForm';
import { useQuit, useRuntime } from '../hooks/useRuntime';
import { QUIZ_QUESTIONS } from '../quiz/quizQuestions';

export function AnswersSheet({ onClose }: { onClose(): void }): ReactNode {
  const runtime = useRuntime();
  const { profile, progress } = useQuit();
  const { form, updateForm, isDirty } = useForm<QuizForm>(() => ({
    ...profile,
    baselineCans: runtime.formatter.formatNumber(profile.baselineCans),
    // Unformatted, because a group separator could be read back as a decimal one.
    pricePerCan: String(getPriceOnDay(profile.prices, progress.today.day)),
    sleepHours: runtime.formatter.formatNumber(profile.sleepHours),
    wreckedMornings: String(profile.wreckedMornings),
  }));
  const { value, errors } = validateQuizForm(form);

  return (
    <FormSheet
      title="Quiz answers"
      value={value}
      isDirty={isDirty}
      onSubmit={(answers) => updateQuizAnswers(runtime, answers)}
      onClose={onClose}
    >
      {(showsErrors) => (
        <>
          <Text color="muted">
            Savings are counted against these answers, and your plan stays as it is. A new price
            applies from today on.
          </Text>
          {QUIZ_QUESTIONS.map(({ title, Fields }) => (
            <Fields
              key={title}
              form={form}
              errors={showsErrors ? errors : {}}
              onChange={updateForm}
            />
          ))}
          <TextField
            label="Currency"
            hint="A three-letter code, such as USD, EUR or GBP. Amounts are not converted."
            value={form.currency}
            error={showsErrors ? errors.currency : null}
            onChangeText={(currency) => updateForm({ currency })}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </>
      )}
    </FormSheet>
  );
}
