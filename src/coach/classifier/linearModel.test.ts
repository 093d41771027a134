import { expect, test } from 'vitest';
import { rankLabels } from './linearModel';

const MODEL = {
  labels: ['tea', 'coffee'],
  featureIndexes: new Map([['bean', 0]]),
  weights: Int8Array.of(0, 2),
  scale: Math.log(3) / 2,
};

test('ranks labels by softmax probability', () => {
  expect(rankLabels(MODEL, new Map([['bean', 1]]))).toEqual([
    { label: 'coffee', probability: expect.closeTo(0.75) },
    { label: 'tea', probability: expect.closeTo(0.25) },
  ]);
});

test('ignores unknown features', () => {
  const predictions = rankLabels(MODEL, new Map([['leaf', 1]]));
  expect(predictions.map(({ probability }) => probability)).toEqual([0.5, 0.5]);
});
