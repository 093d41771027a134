import { expect, test } from 'vitest';
import { decodeModel } from '../../src/coach/classifier/decodeModel';
import { rankLabels } from '../../src/coach/classifier/linearModel';
import { trainModel } from './trainModel';

const DEFINITION = {
  labels: ['tea', 'coffee'],
  trainingDirectory: '',
  weightsPath: '',
  extractFeatures: (text: string) => new Map(text.split(' ').map((word) => [word, 1])),
  settings: {
    epochCount: 10,
    learningRate: 0.5,
    dropoutRate: 0.2,
    minFeatureCount: 2,
    maxWeightCount: 100,
  },
};
const EXAMPLES = [
  { text: 'green leaf', label: 'tea' },
  { text: 'dried leaf', label: 'tea' },
  { text: 'roasted bean', label: 'coffee' },
  { text: 'ground bean', label: 'coffee' },
];

test.each([
  ['fresh leaf', 'tea'],
  ['fresh bean', 'coffee'],
])('the trained model labels "%s" as %s', (text, expectedLabel) => {
  const model = decodeModel(trainModel(DEFINITION, EXAMPLES), DEFINITION.labels);
  expect(rankLabels(model, DEFINITION.extractFeatures(text))[0]?.label).toBe(expectedLabel);
});

test('training is deterministic', () => {
  expect(trainModel(DEFINITION, EXAMPLES)).toEqual(trainModel(DEFINITION, EXAMPLES));
});

test('features below minFeatureCount are omitted', () => {
  expect(trainModel(DEFINITION, EXAMPLES).features).toBe('bean|leaf');
});
