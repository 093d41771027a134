import { daysInWeek } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { addDays, countDaysBetween, getLaterDay, listDays, type Day } from '../../domain/days';
import { DAYS_TO_FINISH, findDayRecord, type Progress } from '../../domain/progress';
import { getTargetCans } from '../../domain/schedule';
import { BarChart, type BarSlot } from '../../ui/BarChart';
import { useFormatter } from '../hooks/useRuntime';

const MAX_PAST_DAY_COUNT = 8 * daysInWeek;

function createSlot(progress: Progress, day: Day): BarSlot {
  const limit = getTargetCans(progress.rules.schedule, day);
  const record = findDayRecord(progress, day);
  if (!record) return { limit, bar: null };
  const cleanColor = record === progress.today ? 'text' : 'clean';
  return { limit, bar: { value: record.cans, color: record.isClean ? cleanColor : 'danger' } };
}

/** Each day's cans under the plan's target line, which is a zero line for cold turkey. */
export function StepChart({ progress }: { progress: Progress }): ReactNode {
  const { formatDay, formatCans, formatCount } = useFormatter();
  const today = progress.today.day;
  const { plan, floorDate, stopDate } = progress.rules.schedule.latest;

  const planEnd = stopDate
    ? addDays(stopDate, DAYS_TO_FINISH - 1)
    : addDays(floorDate ?? today, daysInWeek - 1);
  const firstDay = getLaterDay(plan.startDate, addDays(today, -MAX_PAST_DAY_COUNT));
  const lastDay = getLaterDay(planEnd, today);
  const days = listDays(firstDay, countDaysBetween(firstDay, lastDay) + 1);
  const slots = days.map((day) => createSlot(progress, day));

  const startLabel = formatDay(firstDay, 'short');
  const endLabel = formatDay(lastDay, 'short');
  const overDayCount = slots.filter(({ bar }) => bar?.color === 'danger').length;
  const description =
    `Step chart. The daily target is ${formatCans(slots[0]?.limit ?? 0)} on ${startLabel} and ` +
    `${formatCans(slots.at(-1)?.limit ?? 0)} on ${endLabel}. ` +
    `${formatCount(overDayCount, 'day')} over target so far.`;

  return (
    <BarChart
      description={description}
      slots={slots}
      limitLabel="Target"
      startLabel={startLabel}
      endLabel={endLabel}
      formatValue={formatCans}
    />
  );
}
