import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { SIGNIFICANT_DOSE_MG } from './caffeine';
import { addDays, type Day } from './days';
import type { CanLog } from './logs';
import type { Profile } from './profile';
import {
  createTimeOfDay,
  findNextOccurrence,
  getLocalDay,
  resolveInstant,
  wrapTimeOfDay,
  type Instant,
  type TimeZone,
} from './time';
import { listUsualCans } from './usualDay';

/** Hours after the last dose, from Juliano and Griffiths 2004. The windows overlap. */
export const WITHDRAWAL_WINDOWS = {
  onset: { startHour: 12, endHour: 24 },
  peak: { startHour: 20, endHour: 51 },
  fading: { startHour: 51, endHour: 9 * 24 },
};

/** A day, and a margin for a late start. */
const MAX_DAILY_DOSE_INTERVAL_MS = 30 * millisecondsInHour;

/** `deferred` means that a daily coffee or tea keeps restarting the count. */
export type WithdrawalStage = 'deferred' | 'beforeOnset' | keyof typeof WITHDRAWAL_WINDOWS;

export interface Withdrawal {
  stage: WithdrawalStage;
  elapsedHours: number;
  lastDoseAt: Instant;
  /** Null when nothing was logged, and `lastDoseAt` is estimated from the quiz. */
  lastDose: CanLog | null;
}

type Habit = Pick<Profile, 'baselineCans' | 'lastCanTime' | 'dayEndHour'>;

export function isSignificantDose(log: CanLog): boolean {
  return log.caffeineMg >= SIGNIFICANT_DOSE_MG;
}

export function findLastDose(logs: readonly CanLog[], now: Instant): CanLog | null {
  return logs.findLast((log) => log.loggedAt <= now && isSignificantDose(log)) ?? null;
}

/** The last dose continues a daily coffee, tea or cola, and the next one is not overdue. */
export function hasDailyOtherCaffeine(logs: readonly CanLog[], now: Instant): boolean {
  const lastDose = findLastDose(logs, now);
  if (lastDose?.drink.kind !== 'other') return false;
  if (now - lastDose.loggedAt > MAX_DAILY_DOSE_INTERVAL_MS) return false;
  const previousDay = addDays(lastDose.day, -1);
  return logs.some(
    (log) => log.day === previousDay && log.drink.kind === 'other' && isSignificantDose(log),
  );
}

/** The last usual can before a stop on `stopDate` that was decided at `decidedAt`. */
export function estimateLastDoseAt(
  habit: Habit,
  stopDate: Day,
  decidedAt: Instant,
  zone: TimeZone,
): Instant {
  const dayStart = resolveInstant(stopDate, createTimeOfDay(habit.dayEndHour), zone);
  const stopAt = Math.max(dayStart, decidedAt);
  const usualTimes = listUsualCans(Math.max(1, habit.baselineCans)).map(({ minutesBeforeLast }) =>
    wrapTimeOfDay(habit.lastCanTime - Math.round(minutesBeforeLast)),
  );
  return Math.max(
    ...usualTimes.map((time) => findNextOccurrence(time, stopAt - millisecondsInDay, zone)),
  );
}

function getStage(elapsedHours: number): WithdrawalStage {
  if (elapsedHours > WITHDRAWAL_WINDOWS.peak.endHour) return 'fading';
  if (elapsedHours >= WITHDRAWAL_WINDOWS.peak.startHour) return 'peak';
  return elapsedHours >= WITHDRAWAL_WINDOWS.onset.startHour ? 'onset' : 'beforeOnset';
}

/** Returns null once the last published window has ended. */
export function computeWithdrawal(
  lastDoseAt: Instant,
  lastDose: CanLog | null,
  now: Instant,
): Withdrawal | null {
  const elapsedHours = Math.max(0, now - lastDoseAt) / millisecondsInHour;
  if (elapsedHours > WITHDRAWAL_WINDOWS.fading.endHour) return null;
  return { stage: getStage(elapsedHours), elapsedHours, lastDoseAt, lastDose };
}

export function forecastPeakDays(
  lastDoseAt: Instant,
  zone: TimeZone,
): { firstDay: Day; lastDay: Day } {
  const { startHour, endHour } = WITHDRAWAL_WINDOWS.peak;
  return {
    firstDay: getLocalDay(lastDoseAt + startHour * millisecondsInHour, zone),
    lastDay: getLocalDay(lastDoseAt + endHour * millisecondsInHour, zone),
  };
}
