import { millisecondsInHour } from 'date-fns/constants';
import type { Instant } from './time';

export interface Dose {
  loggedAt: Instant;
  caffeineMg: number;
}

/** A smaller dose, such as a decaf, neither starts a peak nor restarts withdrawal. */
export const SIGNIFICANT_DOSE_MG = 40;
export const MIN_CRASH_PEAK_MG = 80;
const MIN_LOAD_MG = 1;

export type CrashForecast =
  | { status: 'noLoad' }
  | { status: 'lowPeak' }
  | { status: 'upcoming' | 'passed'; crashAt: Instant; loadMg: number };

export function applyDecay(caffeineMg: number, elapsedMs: number, halfLifeHours: number): number {
  return caffeineMg * 0.5 ** (elapsedMs / (halfLifeHours * millisecondsInHour));
}

/** The milliseconds that `startMg` takes to decay to `endMg`. */
export function computeDecayMs(startMg: number, endMg: number, halfLifeHours: number): number {
  return Math.round(halfLifeHours * millisecondsInHour * Math.log2(startMg / endMg));
}

export function computeLoad(
  doses: readonly Dose[],
  instant: Instant,
  halfLifeHours: number,
): number {
  let loadMg = 0;
  for (const { loggedAt, caffeineMg } of doses) {
    if (loggedAt <= instant) loadMg += applyDecay(caffeineMg, instant - loggedAt, halfLifeHours);
  }
  return loadMg;
}

/** Finds when the load falls under half of its most recent peak. `doses` are oldest first. */
export function predictCrash(
  doses: readonly Dose[],
  now: Instant,
  halfLifeHours: number,
): CrashForecast {
  if (computeLoad(doses, now, halfLifeHours) < MIN_LOAD_MG) return { status: 'noLoad' };

  let loadMg = 0;
  let peakMg = 0;
  let previousDoseAt = 0;
  let crashAt = 0;
  for (const { loggedAt, caffeineMg } of doses) {
    if (loggedAt > now) break;
    const residualMg = applyDecay(loadMg, loggedAt - previousDoseAt, halfLifeHours);
    loadMg = residualMg + caffeineMg;
    previousDoseAt = loggedAt;

    const startsPeak =
      caffeineMg >= SIGNIFICANT_DOSE_MG || loadMg > peakMg || residualMg < MIN_LOAD_MG;
    if (startsPeak) peakMg = loadMg;
    // A small dose delays a crash that is still ahead, but never predicts a second one.
    if (startsPeak || loggedAt < crashAt) {
      crashAt = loggedAt + computeDecayMs(loadMg, peakMg / 2, halfLifeHours);
    }
  }

  if (peakMg < MIN_CRASH_PEAK_MG) return { status: 'lowPeak' };
  return { status: crashAt > now ? 'upcoming' : 'passed', crashAt, loadMg: peakMg / 2 };
}
