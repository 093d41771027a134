import { expect, test } from 'vitest';
import { formatPredictions, formatScores } from './evaluateMessages';

const INTENT_LINE = '{"text": "hello", "label": "greeting"}';
const SAFETY_LINE = '{"text": "hello", "label": "none"}';

test('formatPredictions returns one line for each unlabelled message, in order', () => {
  expect(formatPredictions(['{"text": "hello"}', '{"text": "whats my streak"}'])).toEqual([
    '{"safety":"none","intent":"greeting"}',
    '{"safety":"none","intent":"ask-streak"}',
  ]);
});

test('formatPredictions rejects a line without text', () => {
  expect(() => formatPredictions(['{"label": "win"}'])).toThrow('string "text"');
});

test('formatScores detects an intent set', () => {
  expect(formatScores([INTENT_LINE])).toContain('First-guess accuracy: 100.0% (1/1)');
});

test('formatScores detects a safety set', () => {
  expect(formatScores([SAFETY_LINE])).toContain('Ordinary messages labelled urgent: 0.0% (0/1)');
});

test('formatScores rejects mixed labels', () => {
  expect(() => formatScores([INTENT_LINE, SAFETY_LINE])).toThrow('Expected every "label"');
});
