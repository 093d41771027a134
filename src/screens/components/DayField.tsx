import type { ReactNode } from 'react';
import { addDays, countDaysBetween, type Day } from '../../domain/days';
import { MAX_LEAD_DAYS } from '../../domain/plans';
import { Field } from '../../ui/Field';
import { Stepper } from '../../ui/Stepper';
import { useFormatter } from '../hooks/useRuntime';

interface DayFieldProps {
  label: string;
  value: Day;
  today: Day;
  earliestDay: Day;
  /** Why `earliestDay` is not today. */
  note?: string;
  onChange(day: Day): void;
}

/** A day within the next two weeks. */
export function DayField(props: DayFieldProps): ReactNode {
  const { label, value, today, earliestDay, note = '', onChange } = props;
  const { formatDay, formatCount } = useFormatter();
  const leadDayCount = countDaysBetween(today, value);
  const lead = ['Today', 'Tomorrow'][leadDayCount] ?? `In ${formatCount(leadDayCount, 'day')}`;
  return (
    <Field label={label} hint={`${lead}. ${note}`.trim()}>
      <Stepper
        label={label}
        value={leadDayCount}
        range={{ min: countDaysBetween(today, earliestDay), max: MAX_LEAD_DAYS, step: 1 }}
        verbs={{ decrease: 'Earlier', increase: 'Later' }}
        onChange={(dayCount) => onChange(addDays(today, dayCount))}
        formatValue={(dayCount) => formatDay(addDays(today, dayCount), 'medium')}
      />
    </Field>
  );
}
