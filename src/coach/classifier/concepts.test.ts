import { expect, test } from 'vitest';
import { createConceptMatcher } from './concepts';
import { tokenizeText } from './tokenizeText';

const matchConcepts = createConceptMatcher({
  pain: ['headache', 'hurt'],
  drink: ['red bull'],
  refusal: ["don't want"],
});

test.each([
  ['an inflected word', 'it hurts', ['pain']],
  ['a phrase', 'one red bull', ['drink']],
  ['a phrase listed with a contraction', 'I do not want it', ['refusal']],
  ['a long word with one typo', 'bad hedache', ['pain']],
  ['concepts in order of occurrence', 'red bull headache', ['drink', 'pain']],
])('matches %s', (_, text, expectedConcepts) => {
  expect(matchConcepts(tokenizeText(text))).toEqual(expectedConcepts);
});

test.each([
  ['part of a phrase', 'red car'],
  ['a short word with one typo', 'hunt'],
])('ignores %s', (_, text) => {
  expect(matchConcepts(tokenizeText(text))).toEqual([]);
});
