import { describe, expect, it } from 'vitest';

import { createFuzzyPrefixMatcher, splitIntoWords } from './textMatching';

describe('splitIntoWords', () => {
  it.each([
    ['Volt, "Zero" Açaí', ['volt', 'zero', 'acai']],
    ['Weiße BJØRN', ['weisse', 'bjorn']],
    ['Ｃ４', ['c4']],
    ['Адреналин Раш', ['адреналин', 'раш']],
    [' - ', []],
  ])('splits %j into %j', (text, expected) => {
    expect(splitIntoWords(text)).toEqual(expected);
  });
});

describe('createFuzzyPrefixMatcher', () => {
  it.each([
    ['a substitution', 'ghast'],
    ['a deletion', 'gost'],
    ['an insertion', 'ghoost'],
    ['a transposition', 'ghsot'],
    ['a wrong first letter', 'fhost'],
  ])('accepts %s', (_description, word) => {
    expect(createFuzzyPrefixMatcher(word)('ghostenergy')).toBe(true);
  });

  it('accepts two edits in a long word', () => {
    expect(createFuzzyPrefixMatcher('celcious')('celsius')).toBe(true);
  });

  it('rejects two edits in a short word', () => {
    expect(createFuzzyPrefixMatcher('gaust')('ghost')).toBe(false);
  });

  it('rejects any edit in a three-letter word', () => {
    expect(createFuzzyPrefixMatcher('tea')('tenzing')).toBe(false);
  });
});
