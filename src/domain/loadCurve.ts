import { millisecondsInMinute } from 'date-fns/constants';
import { applyDecay, computeLoad, type Dose } from './caffeine';
import type { Instant } from './time';

export interface CurvePoint {
  instant: Instant;
  loadMg: number;
}

/** A chord of this length is within 0.05% of the decay curve at the shortest half-life. */
const SAMPLE_INTERVAL_MS = 15 * millisecondsInMinute;

/**
 * Samples the load from `start` to `end`. Each dose adds two points at its own instant, before and
 * after the rise, so that no peak is rounded off. `doses` are oldest first.
 */
export function sampleLoadCurve(
  doses: readonly Dose[],
  start: Instant,
  end: Instant,
  halfLifeHours: number,
): CurvePoint[] {
  let point: CurvePoint = { instant: start, loadMg: computeLoad(doses, start, halfLifeHours) };
  const points = [point];

  function sampleUntil(limit: Instant): void {
    while (point.instant < limit) {
      const instant = Math.min(point.instant + SAMPLE_INTERVAL_MS, limit);
      point = { instant, loadMg: applyDecay(point.loadMg, instant - point.instant, halfLifeHours) };
      points.push(point);
    }
  }

  for (const { loggedAt, caffeineMg } of doses) {
    if (loggedAt <= start || loggedAt > end) continue;
    sampleUntil(loggedAt);
    point = { instant: loggedAt, loadMg: point.loadMg + caffeineMg };
    points.push(point);
  }
  sampleUntil(end);
  return points;
}
