import type { ReactNode } from 'react';
import { countDaysBetween, listDays, type Day } from '../../domain/days';
import type { LogDraft } from '../../domain/logDraft';
import { EDIT_WINDOW_MS } from '../../domain/logs';
import { getLocalDay, getTimeOfDay } from '../../domain/time';
import { ChipGroup } from '../../ui/Chip';
import { TimeField } from '../components/TimeField';
import { useFormatter, useQuit } from '../hooks/useRuntime';

const NOW_OPTION = { label: 'Now', value: null };

interface LogTimeFieldProps {
  draft: LogDraft;
  error: string | null;
  onChange(pickedTime: LogDraft['pickedTime']): void;
}

/** Day chips and a time picker, because Android has no picker for both at once. */
export function LogTimeField({ draft, error, onChange }: LogTimeFieldProps): ReactNode {
  const { now, zone } = useQuit();
  const { formatDay } = useFormatter();
  const { original, pickedTime } = draft;
  const shownAt = original?.loggedAt ?? now;
  const { date, time } = pickedTime ?? {
    date: getLocalDay(shownAt, zone),
    time: getTimeOfDay(shownAt, zone),
  };

  const firstDate = getLocalDay(now - EDIT_WINDOW_MS, zone);
  const dateOptions = listDays(firstDate, countDaysBetween(firstDate, getLocalDay(now, zone)) + 1)
    .reverse()
    .map((value, index) => ({
      value,
      label: ['Today', 'Yesterday'][index] ?? formatDay(value, 'weekdayShort'),
    }));

  return (
    <TimeField
      label="Time"
      value={time}
      error={error}
      onChange={(newTime) => onChange({ date, time: newTime })}
    >
      <ChipGroup<Day | null>
        label="Day"
        options={original ? dateOptions : [NOW_OPTION, ...dateOptions]}
        value={original || pickedTime ? date : null}
        onChange={(newDate) => onChange(newDate === null ? null : { date: newDate, time })}
      />
    </TimeField>
  );
}
