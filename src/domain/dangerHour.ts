import type { CravingEvent } from './cravings';
import { isCountedAsCan, type DayRecord, type DayRules } from './dayRecords';
import type { CanLog } from './logs';
import type { Progress } from './progress';
import { createFixedZone, getTimeOfDay, type Instant } from './time';
import { findTimeCluster, type TimeCluster, type TimedEvent } from './timeCluster';

/** Short enough that a habit which the user has dropped stops being reported. */
const OBSERVED_DAY_COUNT = 14;

export interface DangerHour extends TimeCluster {
  observedDayCount: number;
}

interface CanEvent extends TimedEvent {
  isOverTarget: boolean;
}

function createEvent(instant: Instant, source: CanLog | CravingEvent): TimedEvent {
  return { day: source.day, time: getTimeOfDay(instant, createFixedZone(source.utcOffsetMinutes)) };
}

function listCanEvents(record: DayRecord, rules: DayRules): CanEvent[] {
  let cans = 0;
  return record.logs
    .filter((log) => isCountedAsCan(log, rules))
    .map((log) => {
      cans += log.count;
      return { ...createEvent(log.loggedAt, log), isOverTarget: cans > record.targetCans };
    });
}

function findCanCluster(canEvents: CanEvent[], cravingEvents: TimedEvent[]): TimeCluster | null {
  // Cans over target are the last of their day, so on their own they cluster even at random times.
  const cluster = findTimeCluster([...cravingEvents, ...canEvents]);
  if (!cluster) return null;
  // They still take precedence, so that a planned morning can does not mask them.
  const overTargetEvents = canEvents.filter((event) => event.isOverTarget);
  return findTimeCluster([...cravingEvents, ...overTargetEvents]) ?? cluster;
}

/** Finds the time of day at which the cans and cravings of the last closed days cluster. */
export function findDangerHour(
  progress: Progress,
  cravings: Iterable<CravingEvent>,
): DangerHour | null {
  const records = progress.closedDays.slice(-OBSERVED_DAY_COUNT);
  const observedDays = new Set(records.map((record) => record.day));
  const canEvents = records.flatMap((record) => listCanEvents(record, progress.rules));
  const cravingEvents = [...cravings]
    .filter((craving) => observedDays.has(craving.day))
    .map((craving) => createEvent(craving.startedAt, craving));

  const cluster = findTimeCluster(cravingEvents) ?? findCanCluster(canEvents, cravingEvents);
  return cluster && { ...cluster, observedDayCount: records.length };
}
