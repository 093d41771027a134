import { daysInWeek } from 'date-fns/constants';
import { useState, type ReactNode } from 'react';
import { addDays } from '../../domain/days';
import { OVER_DAYS_FOR_HOLD } from '../../domain/holds';
import { FLOOR_CANS, type TaperStep } from '../../domain/plans';
import { sliceClosedDays, type Progress } from '../../domain/progress';
import { Value } from '../../ui/Figure';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { TextButton } from '../../ui/TextButton';
import { useFormatter } from '../hooks/useRuntime';

/** Holds can repeat a week without end, so more past weeks than this are shown on request. */
const MAX_PAST_WEEK_COUNT = 8;
const WEEK_PAGE_SIZE = 26;

interface StepRowProps {
  title: string;
  detail: string;
  targetCans: number;
  isCurrent: boolean;
}

function StepRow({ title, detail, targetCans, isCurrent }: StepRowProps): ReactNode {
  const { formatNumber } = useFormatter();
  const color = isCurrent ? 'caffeine' : 'text';
  const unit = targetCans > 0 && targetCans <= 1 ? 'can' : 'cans';
  return (
    <ListRow
      title={isCurrent ? `${title} · now` : title}
      titleColor={color}
      detail={detail}
      value={<Value value={formatNumber(targetCans)} unit={unit} color={color} />}
    />
  );
}

interface StepTableProps {
  steps: readonly TaperStep[];
  /** Left out for a preview, which has no history. */
  progress?: Progress;
}

export function StepTable({ steps, progress }: StepTableProps): ReactNode {
  const { formatDay } = useFormatter();
  const [pastWeekLimit, setPastWeekLimit] = useState(1);
  const today = progress?.today.day ?? '';
  const stopDate = progress?.rules.schedule.latest.stopDate ?? null;
  const hasStopped = stopDate !== null && stopDate <= today;
  const currentIndex = steps.findLastIndex((step) => step.weekStart <= today);
  const firstIndex =
    currentIndex > MAX_PAST_WEEK_COUNT ? Math.max(0, currentIndex - pastWeekLimit) : 0;

  function describeStep({ weekStart, targetCans, isHeld }: TaperStep): string {
    const start = formatDay(weekStart, 'short');
    if (targetCans === FLOOR_CANS) return `From ${start}${stopDate ? '' : ' · then cut the tail'}`;

    const dates = `${start} – ${formatDay(addDays(weekStart, daysInWeek - 1), 'short')}`;
    if (isHeld) {
      return `${dates} · Held: ${OVER_DAYS_FOR_HOLD} or more days went over target, so the next week repeats it`;
    }
    const days = sliceClosedDays(progress?.closedDays ?? [], weekStart, daysInWeek);
    if (days.length < daysInWeek) return dates;
    return `${dates} · ${days.filter((day) => day.isClean).length} of ${daysInWeek} clean`;
  }

  return (
    <>
      {firstIndex > 0 && (
        <TextButton
          label="Show earlier weeks"
          onPress={() => setPastWeekLimit(pastWeekLimit + WEEK_PAGE_SIZE)}
        />
      )}
      <List label="Weekly steps">
        {steps.slice(firstIndex).map((step, offset) => (
          <StepRow
            key={step.weekStart}
            title={step.targetCans === FLOOR_CANS ? 'The floor' : `Week ${firstIndex + offset + 1}`}
            detail={describeStep(step)}
            targetCans={step.targetCans}
            isCurrent={firstIndex + offset === currentIndex && !hasStopped}
          />
        ))}
        {stopDate !== null && (
          <StepRow
            title="Tail cut"
            detail={`From ${formatDay(stopDate, 'short')}`}
            targetCans={0}
            isCurrent={hasStopped}
          />
        )}
      </List>
    </>
  );
}
