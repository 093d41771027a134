import { expect, test } from 'vitest';
import { approximateExp, createRandomGenerator } from './deterministicMath';

test.each([0, -0.5, -2, -20, -5000])('approximateExp(%d) is close to Math.exp', (exponent) => {
  expect(approximateExp(exponent)).toBeCloseTo(Math.exp(exponent), 3);
});

test('the 10,000th state from seed 1 is the MINSTD reference value', () => {
  const values = Array.from({ length: 10000 }, createRandomGenerator(1));
  expect(values.at(-1)).toBe(399268537 / 2147483647);
});
