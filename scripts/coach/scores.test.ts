import { expect, test } from 'vitest';
import { formatScore, scoreIntents, scoreSafety } from './scores';

test('scoreIntents counts first guesses, top-3 guesses and confident guesses', () => {
  const examples = [
    { text: 'clear', label: 'win' },
    { text: 'vague', label: 'mood' },
    { text: 'vague', label: 'focus' },
  ];
  const scores = scoreIntents(examples, (text) => ({
    rankedIntents: ['win', 'tired', 'mood'],
    isConfident: text === 'clear',
  }));
  expect(scores.map(formatScore)).toEqual([
    'First-guess accuracy: 33.3% (1/3)',
    'Top-3 accuracy: 66.7% (2/3)',
    'Confident: 33.3% (1/3)',
    'First-guess accuracy when confident: 100.0% (1/1)',
  ]);
});

test('scoreSafety scores urgent and ordinary messages separately', () => {
  // The fake classifier predicts each example's text.
  const examples = [
    { text: 'unsure', label: 'heart' },
    { text: 'caution', label: 'crisis' },
    { text: 'heart', label: 'none' },
    { text: 'unsure', label: 'none' },
    { text: 'caution', label: 'caution' },
  ];
  expect(scoreSafety(examples, (text) => text).map(formatScore)).toEqual([
    'Urgent messages labelled urgent or unsure: 50.0% (1/2)',
    'Ordinary messages labelled urgent: 33.3% (1/3)',
    'Ordinary messages labelled urgent or unsure: 66.7% (2/3)',
  ]);
});

test('formatScore prints no percentage for an empty group', () => {
  expect(formatScore({ name: 'Recall', matchCount: 0, totalCount: 0 })).toBe('Recall: n/a (0/0)');
});
