import { minutesInDay, minutesInHour } from 'date-fns/constants';
import type { Day } from './days';
import { wrapTimeOfDay, type TimeOfDay } from './time';

export interface TimedEvent {
  day: Day;
  time: TimeOfDay;
}

export interface TimeCluster {
  /** Where the cluster begins, to the nearest quarter of an hour. */
  time: TimeOfDay;
  /** The number of days with an event in the cluster. */
  dayCount: number;
}

/** The habit model: on this share of days, one event is normally distributed around a fixed time. */
const HABIT_DAY_SHARE = 0.9;
const HABIT_DEVIATION_MINUTES = 18;
/** How much better than uniformly random times the habit model must explain the events. */
const MIN_BAYES_FACTOR = 2.5;
const MIN_ACTIVE_SPAN_MINUTES = 10 * minutesInHour;
const MIN_CLUSTER_DAY_COUNT = 4;
const CLUSTER_RADIUS_MINUTES = 45;
const ROUNDING_MINUTES = 15;
const CENTER_STEP_MINUTES = 10;
const CENTERS = Array.from(
  { length: minutesInDay / CENTER_STEP_MINUTES },
  (_, index) => index * CENTER_STEP_MINUTES,
);

/** The signed minutes from `center` to `time`, by the shorter way around the clock. */
function computeOffset(time: TimeOfDay, center: TimeOfDay): number {
  return wrapTimeOfDay(time - center + minutesInDay / 2) - minutesInDay / 2;
}

/** The part of the 24-hour clock in which events occur: all of it but the longest gap. */
function measureActiveSpan(events: readonly TimedEvent[]): number {
  const times = events.map((event) => event.time).sort((first, second) => first - second);
  const gaps = times.map(
    (time, index) => time - (times[index - 1] ?? Math.max(...times) - minutesInDay),
  );
  return Math.max(MIN_ACTIVE_SPAN_MINUTES, minutesInDay - Math.max(...gaps));
}

function groupTimesByDay(events: readonly TimedEvent[]): TimeOfDay[][] {
  const timesByDay = new Map<Day, TimeOfDay[]>();
  for (const { day, time } of events) timesByDay.set(day, [...(timesByDay.get(day) ?? []), time]);
  return [...timesByDay.values()];
}

function computeHabitDensity(time: TimeOfDay, center: TimeOfDay): number {
  const zScore = computeOffset(time, center) / HABIT_DEVIATION_MINUTES;
  return Math.exp(-(zScore * zScore) / 2) / (HABIT_DEVIATION_MINUTES * Math.sqrt(2 * Math.PI));
}

/** The likelihood of a habit at `center`, relative to uniform times over `spanMinutes`. */
function computeLikelihoodRatio(
  dailyTimes: readonly TimeOfDay[][],
  center: TimeOfDay,
  spanMinutes: number,
): number {
  let ratio = 1;
  for (const times of dailyTimes) {
    const meanDensity =
      times.reduce((sum, time) => sum + computeHabitDensity(time, center), 0) / times.length;
    ratio *= 1 - HABIT_DAY_SHARE + HABIT_DAY_SHARE * meanDensity * spanMinutes;
  }
  return ratio;
}

function createCluster(events: readonly TimedEvent[], center: TimeOfDay): TimeCluster {
  const members = events
    .map(({ day, time }) => ({ day, offset: computeOffset(time, center) }))
    .filter(({ offset }) => Math.abs(offset) <= CLUSTER_RADIUS_MINUTES)
    .sort((first, second) => first.offset - second.offset);
  const lowerQuartile = center + (members[Math.floor(members.length / 4)]?.offset ?? 0);
  return {
    time: wrapTimeOfDay(Math.round(lowerQuartile / ROUNDING_MINUTES) * ROUNDING_MINUTES),
    dayCount: new Set(members.map(({ day }) => day)).size,
  };
}

/**
 * Finds the clock time of a daily habit, if one explains the events better than random times do.
 * Each day counts once, which keeps one binge from making a pattern.
 */
export function findTimeCluster(events: readonly TimedEvent[]): TimeCluster | null {
  const dailyTimes = groupTimesByDay(events);
  if (dailyTimes.length < MIN_CLUSTER_DAY_COUNT) return null;

  const spanMinutes = measureActiveSpan(events);
  const ratios = CENTERS.map((center) => computeLikelihoodRatio(dailyTimes, center, spanMinutes));
  // Averaging over the span corrects for the number of centers tried.
  const bayesFactor =
    (ratios.reduce((sum, ratio) => sum + ratio, 0) * CENTER_STEP_MINUTES) / spanMinutes;
  if (bayesFactor < MIN_BAYES_FACTOR) return null;

  const cluster = createCluster(events, ratios.indexOf(Math.max(...ratios)) * CENTER_STEP_MINUTES);
  return cluster.dayCount >= MIN_CLUSTER_DAY_COUNT ? cluster : null;
}
