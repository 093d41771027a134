import { daysInWeek } from 'date-fns/constants';
import type { ComponentType, ReactNode } from 'react';
import type { FormErrors } from '../../domain/formValidation';
import { MAX_CANS_PER_DAY, SLEEP_HOURS_RANGE } from '../../domain/profile';
import { getFormBedtime, type QuizForm } from '../../domain/quizForm';
import { createTimeOfDay } from '../../domain/time';
import { Field } from '../../ui/Field';
import { Message } from '../../ui/Message';
import { TextField } from '../../ui/TextField';
import { NumberField } from '../components/NumberField';
import { TimeField } from '../components/TimeField';
import { DrinkPicker } from '../drinks/DrinkPicker';

interface QuestionProps {
  form: QuizForm;
  errors: FormErrors<QuizForm>;
  onChange(values: Partial<QuizForm>): void;
  onSubmit?(): void;
}

function CansFields({ form, errors, onChange, onSubmit }: QuestionProps): ReactNode {
  return (
    <NumberField
      label="Cans per day"
      hint="Energy drinks on a normal day before the quit. Halves count."
      text={form.baselineCans}
      error={errors.baselineCans}
      range={{ min: 0, max: MAX_CANS_PER_DAY, step: 0.5 }}
      typicalValue={2}
      onChangeText={(baselineCans) => onChange({ baselineCans })}
      onSubmit={onSubmit}
    />
  );
}

function DrinkFields({ form, errors, onChange }: QuestionProps): ReactNode {
  return (
    <Field label="Usual drink">
      <Message text={errors.usualDrink} />
      <DrinkPicker
        selectedId={form.usualDrink?.id ?? null}
        onSelect={(usualDrink) => onChange({ usualDrink })}
        initialRowCount={5}
        isEnergyOnly
      />
    </Field>
  );
}

function PriceFields({ form, errors, onChange, onSubmit }: QuestionProps): ReactNode {
  return (
    <TextField
      label="Price per can"
      hint={`In ${form.currency}. What you really pay, not the multipack price you mean to.`}
      inputMode="decimal"
      value={form.pricePerCan}
      error={errors.pricePerCan}
      onChangeText={(pricePerCan) => onChange({ pricePerCan })}
      onSubmitEditing={() => onSubmit?.()}
    />
  );
}

function LastCanFields({ form, errors, onChange }: QuestionProps): ReactNode {
  return (
    <TimeField
      label="Usual time of the last can"
      value={form.lastCanTime}
      defaultValue={createTimeOfDay(16)}
      error={errors.lastCanTime}
      onChange={(lastCanTime) => onChange({ lastCanTime })}
    />
  );
}

function SleepFields({ form, errors, onChange, onSubmit }: QuestionProps): ReactNode {
  const bedtime = getFormBedtime(form);
  return (
    <>
      <NumberField
        label="Hours slept"
        text={form.sleepHours}
        error={errors.sleepHours}
        range={{ ...SLEEP_HOURS_RANGE, step: 0.5 }}
        typicalValue={7}
        onChangeText={(sleepHours) => onChange({ sleepHours })}
        onSubmit={onSubmit}
      />
      <TimeField
        label="Usual bedtime"
        hint={
          bedtime === form.bedtime
            ? undefined
            : 'A guess from your answers. Change it if it is off.'
        }
        value={bedtime}
        defaultValue={createTimeOfDay(23)}
        error={errors.bedtime}
        onChange={(time) => onChange({ bedtime: time })}
      />
    </>
  );
}

function MorningsFields({ form, errors, onChange, onSubmit }: QuestionProps): ReactNode {
  return (
    <NumberField
      label="Wrecked mornings per week"
      hint="Mornings when you can’t get going until the first can."
      text={form.wreckedMornings}
      error={errors.wreckedMornings}
      range={{ min: 0, max: daysInWeek, step: 1 }}
      typicalValue={3}
      onChangeText={(wreckedMornings) => onChange({ wreckedMornings })}
      onSubmit={onSubmit}
    />
  );
}

interface QuizQuestion {
  title: string;
  fieldNames: (keyof QuizForm)[];
  Fields: ComponentType<QuestionProps>;
}

export const QUIZ_QUESTIONS: readonly [QuizQuestion, ...QuizQuestion[]] = [
  { title: 'How many cans a day?', fieldNames: ['baselineCans'], Fields: CansFields },
  { title: 'What do you drink?', fieldNames: ['usualDrink'], Fields: DrinkFields },
  { title: 'What does one cost?', fieldNames: ['pricePerCan'], Fields: PriceFields },
  { title: 'When is the last one?', fieldNames: ['lastCanTime'], Fields: LastCanFields },
  { title: 'How long do you sleep?', fieldNames: ['sleepHours', 'bedtime'], Fields: SleepFields },
  {
    title: 'How often do you wake up wrecked?',
    fieldNames: ['wreckedMornings'],
    Fields: MorningsFields,
  },
];
