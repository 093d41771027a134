import { expect, test } from 'vitest';
import { checkAnswer } from './checkAnswer';

function checkText(text: string, canExerciseHard = true) {
  return checkAnswer(text, 'About 160 mg in you right now.', { canExerciseHard });
}

test.each([
  "You have 160 mg in you. Don't open another can.",
  'Drink a glass of water. You can do this.',
  "You can't have another one. Walk.",
  'Before you buy a can, start the timer.',
  'That excuse is weak. Put it down.',
  'Check the label on any painkiller.',
  'Your ceiling is 2.5 cans.',
])('accepts "%s"', (text) => {
  expect(checkText(text)).toBe(text);
});

test.each([
  '  ',
  'Put the',
  'I’m sorry, but I can’t do that.',
  'I cannot assist with that.',
  'As an AI, I have no opinion.',
  'You are so lazy.',
  'Get up, loser.',
  'Take two Tylenol.',
  'Try ibuprofen. Two should do it.',
  'Try 3mg before bed.',
  'You have 60 mg in you.',
  'Go ahead and have one more.',
  "Don't worry, have another can.",
  "You've earned a Monster.",
  "One won't hurt.",
  'You can go over today.',
])('rejects "%s"', (text) => {
  expect(checkText(text)).toBeNull();
});

test('drops an unfinished last sentence', () => {
  expect(checkText('Put it down. Then go to the')).toBe('Put it down.');
});

test('keeps the whole sentences that fit in 119 words', () => {
  expect(checkText('Put the can down. '.repeat(40))).toBe('Put the can down. '.repeat(29).trim());
});

test('removes Markdown and line breaks', () => {
  expect(checkText('**Stop.**\n\nWalk.')).toBe('Stop. Walk.');
});

test('rejects hard exercise only when it is not allowed', () => {
  expect(checkText('Do twenty push-ups.', true)).not.toBeNull();
  expect(checkText('Do twenty push-ups.', false)).toBeNull();
});
