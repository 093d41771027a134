import { millisecondsInHour } from 'date-fns/constants';
import { computeDecayMs, computeLoad, type Dose } from './caffeine';
import type { Profile } from './profile';
import { findNextOccurrence, type Instant, type TimeZone } from './time';

/** Derived from the cut-offs in Gardiner 2023 at a 5 h half-life. Not a published threshold. */
export const BEDTIME_LIMIT_MG = 35;

export interface SleepForecast {
  bedtimeAt: Instant;
  wakeAt: Instant;
  /** `now` is in the first half of the usual night. `bedtimeMg` is then the load now. */
  isPastBedtime: boolean;
  bedtimeMg: number;
}

export function forecastSleep(
  doses: readonly Dose[],
  profile: Profile,
  now: Instant,
  zone: TimeZone,
): SleepForecast {
  const sleepMs = profile.sleepHours * millisecondsInHour;
  // At 01:00 the current night applies, not the bedtime 22 hours later.
  const bedtimeAt = findNextOccurrence(profile.bedtime, now - sleepMs / 2, zone);
  return {
    bedtimeAt,
    wakeAt: bedtimeAt + sleepMs,
    isPastBedtime: bedtimeAt < now,
    bedtimeMg: computeLoad(doses, Math.max(bedtimeAt, now), profile.halfLifeHours),
  };
}

/**
 * The latest instant at which `doseMg` more leaves at most `BEDTIME_LIMIT_MG` at bedtime, or null
 * when that instant is before `now`.
 */
export function findDoseCutoff(
  sleep: SleepForecast,
  doseMg: number,
  halfLifeHours: number,
  now: Instant,
): Instant | null {
  const remainingMg = BEDTIME_LIMIT_MG - sleep.bedtimeMg;
  if (remainingMg <= 0) return null;
  const cutoff = sleep.bedtimeAt - Math.max(0, computeDecayMs(doseMg, remainingMg, halfLifeHours));
  return cutoff >= now ? cutoff : null;
}
