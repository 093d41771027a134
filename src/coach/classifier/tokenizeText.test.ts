import { expect, test } from 'vitest';
import { tokenizeText } from './tokenizeText';

test.each([
  ['lowercases and drops punctuation', 'Hello, Sarge!', ['hello', 'sarge']],
  ['keeps question marks and currency signs', '£5?', ['£', '5', '?']],
  ['removes accents', 'caféine', ['cafeine']],
  ['expands a contraction with a curly apostrophe', 'don’t', ['do', 'not']],
  ['keeps "cant" distinct from "can"', "can't", ['cant']],
  ['expands chat abbreviations', 'pls rn', ['please', 'right', 'now']],
  ['shortens a run of letters to two', 'neeeeed', ['need']],
  ['splits emoji and drops skin tones', 'hi👋🏽💪', ['hi', '👋', '💪']],
  ['returns no tokens for whitespace', ' \n', []],
])('tokenizeText %s', (_, text, expectedTokens) => {
  expect(tokenizeText(text)).toEqual(expectedTokens);
});
