import {
  millisecondsInDay,
  millisecondsInMinute,
  minutesInDay,
  minutesInHour,
} from 'date-fns/constants';
import * as v from 'valibot';
import { addDays, getUtcDay, type Day } from './days';

/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** Minutes since local midnight, from 0 to 1439. */
export type TimeOfDay = number;

export interface TimeZone {
  /** Minutes east of UTC at `instant`: 60 for Berlin in winter. */
  getUtcOffsetMinutes(instant: Instant): number;
}

const MAX_INSTANT = Date.UTC(9999, 0, 1);

export const InstantSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(MAX_INSTANT),
);
export const TimeOfDaySchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.ltValue(minutesInDay),
);
export const UtcOffsetSchema = v.pipe(
  v.number(),
  v.gtValue(-minutesInDay),
  v.ltValue(minutesInDay),
);

export function createTimeOfDay(hour: number, minute = 0): TimeOfDay {
  return hour * minutesInHour + minute;
}

export function wrapTimeOfDay(minutes: number): TimeOfDay {
  return ((minutes % minutesInDay) + minutesInDay) % minutesInDay;
}

export function createFixedZone(utcOffsetMinutes: number): TimeZone {
  return { getUtcOffsetMinutes: () => utcOffsetMinutes };
}

function getWallClockMinutes(instant: Instant, zone: TimeZone): number {
  return Math.floor(instant / millisecondsInMinute) + zone.getUtcOffsetMinutes(instant);
}

export function getTimeOfDay(instant: Instant, zone: TimeZone): TimeOfDay {
  return wrapTimeOfDay(getWallClockMinutes(instant, zone));
}

/** Times before `dayEndHour` belong to the previous date. The default gives the calendar date. */
export function getLocalDay(instant: Instant, zone: TimeZone, dayEndHour = 0): Day {
  const minutes = getWallClockMinutes(instant, zone) - dayEndHour * minutesInHour;
  return getUtcDay(minutes * millisecondsInMinute);
}

/** A time that DST repeats resolves to its first occurrence. One that DST skips moves forward. */
export function resolveInstant(date: Day, time: TimeOfDay, zone: TimeZone): Instant {
  const wallClock = Date.parse(date) + time * millisecondsInMinute;
  const offsetBefore = zone.getUtcOffsetMinutes(wallClock - millisecondsInDay);
  const instantBefore = wallClock - offsetBefore * millisecondsInMinute;
  const offsetAfter = zone.getUtcOffsetMinutes(instantBefore);
  const instantAfter = wallClock - offsetAfter * millisecondsInMinute;
  return zone.getUtcOffsetMinutes(instantAfter) === offsetAfter ? instantAfter : instantBefore;
}

/** The first instant at or after `start` at which the local clock reads `time`. */
export function findNextOccurrence(time: TimeOfDay, start: Instant, zone: TimeZone): Instant {
  const date = getLocalDay(start, zone);
  const occurrence = resolveInstant(date, time, zone);
  return occurrence >= start ? occurrence : resolveInstant(addDays(date, 1), time, zone);
}
