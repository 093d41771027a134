import { expect, it } from 'vitest';
import { buildLog, getInstant } from '../../test/support/builders';
import { computeLoad } from './caffeine';
import { sampleLoadCurve } from './loadCurve';

const DOSES = [buildLog(getInstant(1, '03:00')), buildLog(getInstant(1, '13:00'))];
const END = getInstant(1, '20:07');
const POINTS = sampleLoadCurve(DOSES, getInstant(1, '08:00'), END, 5);

it('starts with the load left by earlier doses', () => {
  expect(POINTS[0]).toEqual({ instant: getInstant(1, '08:00'), loadMg: 80 });
});

it('has a point before and after the rise of a dose', () => {
  const dosePoints = POINTS.filter(({ instant }) => instant === getInstant(1, '13:00'));
  expect(dosePoints.map(({ loadMg }) => Math.round(loadMg))).toEqual([40, 200]);
});

it('ends on the exact load', () => {
  expect(POINTS.at(-1)).toEqual({
    instant: END,
    loadMg: expect.closeTo(computeLoad(DOSES, END, 5), 6),
  });
});
