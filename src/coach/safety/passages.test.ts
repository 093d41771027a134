import { expect, it } from 'vitest';
import { splitIntoPassages } from './passages';

const splitLetters = (letters, maxLength) =>
  splitIntoPassages([...letters], maxLength).map(({ tokens }) => tokens.join(''));

it('returns one passage when the tokens fit maxLength', () => {
  expect(splitLetters('abcd', 4)).toEqual(['abcd']);
});

it('covers longer input with overlapping passages', () => {
  expect(splitLetters('abcdefg', 4)).toEqual(['abcd', 'cdef', 'defg']);
});
