import {
  computeClosedDays,
  computeDayRecord,
  getTotals,
  type ClosedDay,
  type DayRecord,
  type DayRules,
  type Totals,
} from './dayRecords';
import { countDaysBetween, type Day } from './days';
import { getDayLogs, type LogsByDay } from './logs';

/** Clean days in a row at a target of zero that finish a taper. */
export const DAYS_TO_FINISH = 14;

export type PlanState = 'active' | 'atFloor' | 'tailCut' | 'done';

export interface Progress {
  rules: DayRules;
  dayNumber: number;
  today: DayRecord;
  /** Index 0 is Day 1. */
  closedDays: readonly ClosedDay[];
  /** Closed days only. */
  totals: Totals;
  /** The state of `rules.schedule.latest`. */
  planState: PlanState;
  /** Clean days in a row since the tail stop date, up to `DAYS_TO_FINISH`. */
  tailCleanDayCount: number;
}

/** The closed days among the `dayCount` days that start on `firstDay`. */
export function sliceClosedDays(
  closedDays: readonly ClosedDay[],
  firstDay: Day,
  dayCount: number,
): ClosedDay[] {
  const startIndex = countDaysBetween(closedDays[0]?.day ?? firstDay, firstDay);
  return closedDays.slice(Math.max(0, startIndex), Math.max(0, startIndex + dayCount));
}

function countTailCleanDays(closedDays: readonly ClosedDay[], tailStopDate: Day | null): number {
  if (tailStopDate === null) return 0;
  let cleanDayCount = 0;
  for (const { isClean } of sliceClosedDays(closedDays, tailStopDate, Infinity)) {
    cleanDayCount = isClean ? cleanDayCount + 1 : 0;
    if (cleanDayCount === DAYS_TO_FINISH) break;
  }
  return cleanDayCount;
}

function getPlanState(rules: DayRules, today: Day, tailCleanDayCount: number): PlanState {
  const { plan, floorDate } = rules.schedule.latest;
  if (tailCleanDayCount === DAYS_TO_FINISH) return 'done';
  if (plan.tailStopDate !== null) return 'tailCut';
  return floorDate !== null && today >= floorDate ? 'atFloor' : 'active';
}

/** `previous` is only a cache: it never changes the result. */
export function computeProgress(
  logsByDay: LogsByDay,
  rules: DayRules,
  today: Day,
  previous?: Progress,
): Progress {
  const cachedDays = previous?.rules === rules ? previous.closedDays : [];
  const closedDays = computeClosedDays(logsByDay, rules, today, cachedDays);
  const tailCleanDayCount = countTailCleanDays(closedDays, rules.schedule.latest.plan.tailStopDate);
  return {
    rules,
    dayNumber: closedDays.length + 1,
    today: computeDayRecord(today, getDayLogs(logsByDay, today), rules),
    closedDays,
    totals: getTotals(closedDays),
    planState: getPlanState(rules, today, tailCleanDayCount),
    tailCleanDayCount,
  };
}

/** Undefined before Day 1 and after today. */
export function findDayRecord(progress: Progress, day: Day): DayRecord | undefined {
  return day === progress.today.day
    ? progress.today
    : sliceClosedDays(progress.closedDays, day, 1)[0];
}
