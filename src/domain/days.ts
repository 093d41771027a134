import { millisecondsInDay } from 'date-fns/constants';
import * as v from 'valibot';

/**
 * A calendar date as `YYYY-MM-DD`, so that days compare as strings. The arithmetic runs in UTC:
 * local `Date` getters depend on a time zone that Hermes caches and never refreshes.
 */
export type Day = string;

export const DaySchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check(
    (day) => !Number.isNaN(Date.parse(day)) && addDays(day, 0) === day,
    'Invalid day: not a calendar date',
  ),
);

export function getUtcDay(timestamp: number): Day {
  return new Date(timestamp).toISOString().slice(0, 10);
}

export function addDays(day: Day, dayCount: number): Day {
  return getUtcDay(Date.parse(day) + dayCount * millisecondsInDay);
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: Day, end: Day): number {
  return (Date.parse(end) - Date.parse(start)) / millisecondsInDay;
}

export function listDays(firstDay: Day, dayCount: number): Day[] {
  const start = Date.parse(firstDay);
  return Array.from({ length: dayCount }, (_, index) =>
    getUtcDay(start + index * millisecondsInDay),
  );
}

/** 0 is Sunday. */
export function getWeekdayIndex(day: Day): number {
  return new Date(day).getUTCDay();
}

export function getLaterDay(first: Day, second: Day): Day {
  return first > second ? first : second;
}
