import { millisecondsInHour } from 'date-fns/constants';
import type { CurvePoint } from '../../domain/loadCurve';
import type { Instant } from '../../domain/time';
import { AXIS_HEIGHT, createLinePath, createScale, type Scale } from '../../ui/Chart';

/** The chart spans this long before now, and as long after. */
export const HALF_SPAN_MS = 12 * millisecondsInHour;

const MIN_PEAK_MG = 100;
const HEADROOM_RATIO = 1.2;
const GRID_STEPS_MG = [50, 100, 200, 500, 1000, 2000, 5000];
const MAX_GRID_LINE_COUNT = 3;

export interface LoadPlot {
  width: number;
  /** The y coordinate of 0 mg. */
  baseline: number;
  scaleX: Scale;
  scaleY: Scale;
  gridLinesMg: number[];
}

export function createLoadPlot(
  points: readonly CurvePoint[],
  now: Instant,
  width: number,
  height: number,
): LoadPlot {
  const peakMg = Math.max(MIN_PEAK_MG, ...points.map(({ loadMg }) => loadMg));
  const stepMg = GRID_STEPS_MG.find((step) => peakMg / step <= MAX_GRID_LINE_COUNT) ?? peakMg;
  const lineCount = Math.floor(peakMg / stepMg);
  const baseline = height - AXIS_HEIGHT;
  return {
    width,
    baseline,
    scaleX: createScale([now - HALF_SPAN_MS, now + HALF_SPAN_MS], [0, width]),
    scaleY: createScale([0, peakMg * HEADROOM_RATIO], [baseline, 0]),
    gridLinesMg: Array.from({ length: lineCount }, (_, index) => (index + 1) * stepMg),
  };
}

export function createCurvePath(plot: LoadPlot, points: readonly CurvePoint[]): string {
  return createLinePath(
    points.map(({ instant, loadMg }) => [plot.scaleX(instant), plot.scaleY(loadMg)]),
  );
}
