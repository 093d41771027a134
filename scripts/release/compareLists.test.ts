import { expect, test } from 'vitest';
import { compareLists } from './compareLists';

test('ignores order and duplicates', () => {
  expect(compareLists('key', ['b', 'a', 'a'], ['a', 'b'])).toEqual([]);
});

test('names unexpected and missing items', () => {
  expect(compareLists('key', ['a'], ['b'])).toEqual(['Unexpected key: a', 'Missing key: b']);
});
