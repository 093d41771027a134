import { expect, it } from 'vitest';
import { buildPlan, COLD_TURKEY, START_DATE } from '../../test/support/builders';
import { addDays } from './days';
import { computeSteps } from './plans';

it.each([
  ['steady', 3, [3, 2.5, 2, 1.5, 1, 0.5]],
  ['hard', 3, [3, 2, 1, 0.5]],
  ['hard', 2.5, [2.5, 1.5, 0.5]],
  ['steady', 0.5, [0.5]],
])('steps a %s taper from %d cans down to the floor', (speed, baselineCans, expected) => {
  expect(computeSteps(buildPlan({ speed, baselineCans })).map((step) => step.targetCans)).toEqual(
    expected,
  );
});

it('reaches the floor 5 weeks after the start of a steady taper from 3 cans', () => {
  expect(computeSteps(buildPlan()).at(-1)?.weekStart).toBe(addDays(START_DATE, 35));
});

it('has no steps for cold turkey', () => {
  expect(computeSteps(buildPlan(COLD_TURKEY))).toEqual([]);
});
