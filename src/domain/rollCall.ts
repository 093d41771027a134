import * as v from 'valibot';
import { addDays, countDaysBetween, DaySchema, listDays, type Day } from './days';
import type { LogsByDay } from './logs';

/** Roll call is due after more than three whole days without a visit or a log. */
const MIN_ABSENT_DAY_COUNT = 4;

/** A day that the user reported as not clean. */
export const SlipSchema = v.object({ id: v.string(), profileId: v.string(), day: DaySchema });
type Slip = v.InferOutput<typeof SlipSchema>;

/** Whole days on which this device did not open the app. */
export interface Absence {
  firstDay: Day;
  dayCount: number;
}

export function createSlip(profileId: string, day: Day): Slip {
  return { id: `${profileId}_${day}`, profileId, day };
}

/** Adds the days since `lastOpenedDay`, and drops days that only a wrong clock had closed. */
export function updateAbsences(
  absences: readonly Absence[],
  lastOpenedDay: Day,
  today: Day,
): Absence[] {
  return [...absences, { firstDay: addDays(lastOpenedDay, 1), dayCount: Infinity }]
    .map(({ firstDay, dayCount }) => ({
      firstDay,
      dayCount: Math.min(dayCount, countDaysBetween(firstDay, today)),
    }))
    .filter(({ dayCount }) => dayCount >= MIN_ABSENT_DAY_COUNT);
}

function listUnloggedRuns({ firstDay, dayCount }: Absence, logsByDay: LogsByDay): Day[][] {
  const runs: Day[][] = [[]];
  for (const day of listDays(firstDay, dayCount)) {
    if (logsByDay.has(day)) runs.push([]);
    else runs.at(-1)?.push(day);
  }
  return runs;
}

/** The days to ask about. A synced log excludes its day, and a synced slip its run of days. */
export function listRollCallDays(
  absences: readonly Absence[],
  logsByDay: LogsByDay,
  slipDays: ReadonlySet<Day>,
): Day[] {
  return absences
    .flatMap((absence) => listUnloggedRuns(absence, logsByDay))
    .filter((run) => run.length >= MIN_ABSENT_DAY_COUNT && !run.some((day) => slipDays.has(day)))
    .flat();
}
