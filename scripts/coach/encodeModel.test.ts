import { expect, test } from 'vitest';
import { decodeModel } from '../../src/coach/classifier/decodeModel';
import { encodeModel } from './encodeModel';

const LABELS = ['tea', 'coffee'];
const WEIGHTS = new Map([
  ['bean', Float64Array.of(-1.27, 0.5)],
  ['cup', Float64Array.of(0.02, 0.01)],
]);

test('quantizes the largest magnitude to 127', () => {
  const model = decodeModel(encodeModel(LABELS, WEIGHTS, 4), LABELS);
  expect([...model.weights]).toEqual([-127, 50, 2, 1]);
});

test('omits a feature whose weights are all pruned', () => {
  expect(encodeModel(LABELS, WEIGHTS, 2).features).toBe('bean');
});

test('rejects a feature name that contains the separator', () => {
  expect(() => encodeModel(LABELS, new Map([['a|b', Float64Array.of(1, 0)]]), 2)).toThrow(
    'separator',
  );
});
