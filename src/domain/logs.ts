import { millisecondsInHour } from 'date-fns/constants';
import * as v from 'valibot';
import { DaySchema, getLaterDay, listDays, type Day } from './days';
import { LoggedDrinkSchema, type LoggedDrink } from './drinks';
import type { Profile } from './profile';
import type { Result } from './result';
import { getLocalDay, InstantSchema, UtcOffsetSchema, type Instant, type TimeZone } from './time';

export const LOG_COUNT_RANGE = { min: 0.5, max: 4, step: 0.5 };
export const EDIT_WINDOW_MS = 48 * millisecondsInHour;

export const CanLogSchema = v.object({
  id: v.string(),
  /** A copy, so that editing a drink never rewrites history. */
  drink: LoggedDrinkSchema,
  count: v.pipe(
    v.number(),
    v.minValue(LOG_COUNT_RANGE.min),
    v.maxValue(LOG_COUNT_RANGE.max),
    v.multipleOf(LOG_COUNT_RANGE.step),
  ),
  /** The total: `drink.caffeineMg` × `count`. */
  caffeineMg: v.pipe(v.number(), v.gtValue(0), v.maxValue(2400)),
  loggedAt: InstantSchema,
  day: DaySchema,
  utcOffsetMinutes: UtcOffsetSchema,
});

export type CanLog = v.InferOutput<typeof CanLogSchema>;
type LogTime = Pick<CanLog, 'loggedAt' | 'day' | 'utcOffsetMinutes'>;

/** Each day's logs, oldest first. A day without logs has no entry. */
export type LogsByDay = ReadonlyMap<Day, readonly CanLog[]>;

const NO_LOGS: readonly CanLog[] = [];

export function createLogTime(loggedAt: Instant, zone: TimeZone, dayEndHour: number): LogTime {
  return {
    loggedAt,
    day: getLocalDay(loggedAt, zone, dayEndHour),
    utcOffsetMinutes: zone.getUtcOffsetMinutes(loggedAt),
  };
}

/** Keeps a time after onboarding on Day 1 when a later day end or travel west would precede it. */
export function createQuitLogTime(loggedAt: Instant, zone: TimeZone, profile: Profile): LogTime {
  const time = createLogTime(loggedAt, zone, profile.dayEndHour);
  if (loggedAt < profile.createdAt) return time;
  return { ...time, day: getLaterDay(time.day, profile.startDate) };
}

export function createLog(id: string, drink: LoggedDrink, count: number, time: LogTime): CanLog {
  return {
    id,
    drink: { id: drink.id, name: drink.name, kind: drink.kind, caffeineMg: drink.caffeineMg },
    count,
    caffeineMg: drink.caffeineMg * count,
    loggedAt: time.loggedAt,
    day: time.day,
    utcOffsetMinutes: time.utcOffsetMinutes,
  };
}

export function isInEditWindow(loggedAt: Instant, now: Instant): boolean {
  return now - loggedAt <= EDIT_WINDOW_MS;
}

export function validateLoggedAt(loggedAt: Instant, now: Instant): Result<Instant> {
  if (loggedAt > now) {
    return { ok: false, message: 'That time is in the future. Pick an earlier time or day.' };
  }
  if (!isInEditWindow(loggedAt, now)) {
    return { ok: false, message: 'That is more than 48 hours ago. Pick a later time.' };
  }
  return { ok: true, value: loggedAt };
}

export function compareLogs(first: CanLog, second: CanLog): number {
  return first.loggedAt - second.loggedAt || (first.id < second.id ? -1 : 1);
}

/** Returns the same array for as long as the day's logs are unchanged. */
export function getDayLogs(logsByDay: LogsByDay, day: Day): readonly CanLog[] {
  return logsByDay.get(day) ?? NO_LOGS;
}

export function listLogs(logsByDay: LogsByDay, firstDay: Day, dayCount: number): CanLog[] {
  return listDays(firstDay, dayCount)
    .flatMap((day) => getDayLogs(logsByDay, day))
    .sort(compareLogs);
}

/** Logs that a wrong clock, travel or a changed day end has put on a day after `today`. */
export function listLogsAfterDay(logsByDay: LogsByDay, today: Day): CanLog[] {
  const laterLogs: CanLog[] = [];
  logsByDay.forEach((logs, day) => {
    if (day > today) laterLogs.push(...logs);
  });
  return laterLogs.sort(compareLogs);
}

export function sumCaffeine(logs: readonly CanLog[]): number {
  return logs.reduce((totalMg, log) => totalMg + log.caffeineMg, 0);
}
