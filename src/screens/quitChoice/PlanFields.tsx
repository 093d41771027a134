import type { ReactNode } from 'react';
import type { PlanForm } from '../../domain/planForm';
import { ChipGroup } from '../../ui/Chip';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { Field } from '../../ui/Field';
import { List } from '../../ui/List';

const SPEED_OPTIONS = [
  { value: 'steady', label: 'Steady' },
  { value: 'hard', label: 'Hard' },
] as const;

const SPEED_HINTS = {
  steady: 'The daily target drops by half a can each week.',
  hard: 'The daily target drops by one can each week.',
};

interface PlanFieldsProps {
  form: PlanForm;
  isTaperOffered?: boolean;
  onChange(values: Partial<PlanForm>): void;
}

export function PlanFields({ form, isTaperOffered = true, onChange }: PlanFieldsProps): ReactNode {
  return (
    <>
      <List label="Quit style" role="radiogroup">
        {isTaperOffered && (
          <ChoiceRow
            role="radio"
            title="Taper"
            detail="Step down each week to half a can, then pick the day you stop."
            isChecked={form.mode === 'taper'}
            onPress={() => onChange({ mode: 'taper' })}
          />
        )}
        <ChoiceRow
          role="radio"
          title="Cold turkey"
          detail="Stop at once. Rougher, and over sooner."
          isChecked={form.mode === 'cold'}
          onPress={() => onChange({ mode: 'cold' })}
        />
      </List>
      {form.mode === 'taper' && (
        <Field label="Speed" hint={SPEED_HINTS[form.speed]}>
          <ChipGroup
            label="Speed"
            options={SPEED_OPTIONS}
            value={form.speed}
            onChange={(speed) => onChange({ speed })}
          />
        </Field>
      )}
    </>
  );
}
