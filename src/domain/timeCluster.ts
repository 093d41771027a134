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

const WINDOW_WIDTHS_MINUTES = [20, 40, 60, 90];
const MIN_CLUSTER_DAY_COUNT = 4;
const MIN_ACTIVE_SPAN_MINUTES = 12 * minutesInHour;
/** Overlapping windows make the false alarm rate several times this corrected p-value. */
const MAX_P_VALUE = 0.012;
const ROUNDING_MINUTES = 15;

/** The part of the 24-hour clock in which events occur: all of it but the longest gap. */
function measureActiveSpan(events: readonly TimedEvent[]): number {
  const times = events.map((event) => event.time).sort((first, second) => first - second);
  const gaps = times.map(
    (time, index) => time - (times[index - 1] ?? Math.max(...times) - minutesInDay),
  );
  return Math.max(MIN_ACTIVE_SPAN_MINUTES, minutesInDay - Math.max(...gaps));
}

/** The upper tail of a Poisson binomial distribution: P(at least `minCount` successes). */
function computeTailProbability(probabilities: readonly number[], minCount: number): number {
  let distribution = [1];
  for (const probability of probabilities) {
    const previous = distribution;
    distribution = [...previous, 0].map(
      (mass, count) => mass * (1 - probability) + (previous[count - 1] ?? 0) * probability,
    );
  }
  return distribution.slice(minCount).reduce((sum, mass) => sum + mass, 0);
}

function findDensestWindow(events: readonly TimedEvent[], widthMinutes: number): TimeCluster {
  let densest: TimeCluster = { time: 0, dayCount: 0 };
  for (const { time: start } of events) {
    const members = events.filter(({ time }) => wrapTimeOfDay(time - start) <= widthMinutes);
    const dayCount = new Set(members.map(({ day }) => day)).size;
    if (dayCount <= densest.dayCount) continue;

    const offsets = members.map(({ time }) => wrapTimeOfDay(time - start));
    offsets.sort((first, second) => first - second);
    const lowerQuartile = start + (offsets[Math.floor(offsets.length / 4)] ?? 0);
    const time = wrapTimeOfDay(Math.round(lowerQuartile / ROUNDING_MINUTES) * ROUNDING_MINUTES);
    densest = { time, dayCount };
  }
  return densest;
}

/**
 * A scan statistic: finds the window of the clock that holds an event on more days than uniformly
 * random times would explain. Counting days, not events, keeps one binge from making a pattern.
 */
export function findTimeCluster(events: readonly TimedEvent[]): TimeCluster | null {
  const eventCountsByDay = new Map<Day, number>();
  for (const { day } of events) eventCountsByDay.set(day, (eventCountsByDay.get(day) ?? 0) + 1);
  if (eventCountsByDay.size < MIN_CLUSTER_DAY_COUNT) return null;

  const spanMinutes = measureActiveSpan(events);
  let best: TimeCluster | null = null;
  let bestPValue = MAX_P_VALUE;
  for (const widthMinutes of WINDOW_WIDTHS_MINUTES) {
    const cluster = findDensestWindow(events, widthMinutes);
    const windowShare = widthMinutes / spanMinutes;
    const hitProbabilities = [...eventCountsByDay.values()].map(
      (eventCount) => 1 - (1 - windowShare) ** eventCount,
    );
    // Dividing by `windowShare` is a Bonferroni correction for the number of windows.
    const pValue = computeTailProbability(hitProbabilities, cluster.dayCount) / windowShare;
    if (cluster.dayCount >= MIN_CLUSTER_DAY_COUNT && pValue < bestPValue) {
      best = cluster;
      bestPValue = pValue;
    }
  }
  return best;
}
