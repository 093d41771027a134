import type { ReactNode } from 'react';
import { getDailyLimitMg } from '../../domain/doseNotices';
import type { Quit } from '../../domain/quit';
import { listWeeklyTotals } from '../../domain/weeklyTotals';
import { BarChart, type BarSlot } from '../../ui/BarChart';
import { Card } from '../../ui/Card';
import { Heading } from '../../ui/Text';
import { useFormatter } from '../hooks/useRuntime';

const WEEK_COUNT = 12;
const DAY_COUNT = 28;

/** The last slot is still running, so it is neutral unless it is already over its limit. */
function createSlots(totals: readonly { value: number; limit: number }[]): BarSlot[] {
  return totals.map(({ value, limit }, index) => {
    const withinColor = index === totals.length - 1 ? 'text' : 'clean';
    return { limit, bar: { value, color: value > limit ? 'danger' : withinColor } };
  });
}

export function WeeklyCansCard({ quit }: { quit: Quit }): ReactNode {
  const { formatCans, formatNumber } = useFormatter();
  const weeks = listWeeklyTotals(quit.progress, WEEK_COUNT);
  const sentences = weeks.map(
    ({ weekNumber, cans, targetCans }) =>
      `Week ${weekNumber}: ${formatCans(cans)} against ${formatNumber(targetCans)}.`,
  );
  return (
    <Card>
      <Heading>Cans a week</Heading>
      <BarChart
        description={`Weekly cans against target. ${sentences.join(' ')}`}
        slots={createSlots(weeks.map((week) => ({ value: week.cans, limit: week.targetCans })))}
        limitLabel="Target"
        startLabel={weeks.length > 1 ? `Week ${weeks[0]?.weekNumber}` : ''}
        endLabel="This week"
        formatValue={formatCans}
      />
    </Card>
  );
}

export function DailyMgCard({ quit }: { quit: Quit }): ReactNode {
  const { formatMg, formatDay } = useFormatter();
  const { closedDays, today } = quit.progress;
  const limitMg = getDailyLimitMg(quit.healthFlags);
  const records = [...closedDays.slice(1 - DAY_COUNT), today];
  const firstDate = formatDay(records[0]?.day ?? today.day, 'short');
  const amounts = records.map(({ caffeineMg }) => Math.round(caffeineMg));
  return (
    <Card>
      <Heading>Caffeine a day</Heading>
      <BarChart
        description={`Daily caffeine in mg, from ${firstDate} to today: ${amounts.join(', ')}.`}
        slots={createSlots(amounts.map((value) => ({ value, limit: limitMg })))}
        limitLabel={`${formatMg(limitMg)} limit`}
        startLabel={records.length > 1 ? firstDate : ''}
        endLabel="Today"
        formatValue={formatMg}
      />
    </Card>
  );
}
