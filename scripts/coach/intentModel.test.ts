import { statSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readExamples } from './examples';
import { INTENT_MODEL } from './intentModel';
import { SAFETY_MODEL } from './safetyModel';

const EXAMPLES = readExamples(INTENT_MODEL);

test.each(INTENT_MODEL.labels)('%s has at least 150 training messages', (intent) => {
  expect(EXAMPLES.filter(({ label }) => label === intent).length).toBeGreaterThanOrEqual(150);
});

test('no training message occurs twice', () => {
  const texts = EXAMPLES.map(({ text }) => text.toLowerCase()).sort();
  expect(texts.filter((text, index) => text === texts[index - 1])).toEqual([]);
});

test('the intent and safety weights total at most 500 kB', () => {
  const byteCount =
    statSync(INTENT_MODEL.weightsPath).size + statSync(SAFETY_MODEL.weightsPath).size;
  expect(byteCount).toBeLessThanOrEqual(500_000);
});
