import { expect, test } from 'vitest';
import { extractIntentFeatures } from './intentFeatures';

test('returns a vector of unit length', () => {
  expect(Math.hypot(...extractIntentFeatures('i had one at lunch').values())).toBeCloseTo(1);
});

test.each([
  ['did i go over', true],
  ['over?', true],
  ['didnt go over', false],
])('the question feature of "%s" is %s', (text, isExpected) => {
  expect(extractIntentFeatures(text).has('L?')).toBe(isExpected);
});

test.each([
  ['i didnt slip', true],
  ['i did slip', false],
])('the negation feature of "%s" is %s', (text, isExpected) => {
  expect(extractIntentFeatures(text).has('Gslip')).toBe(isExpected);
});
