import { expect, test } from 'vitest';
import { buildFeatureVector, listBigrams, listCharacterNgrams } from './features';

test('buildFeatureVector scales the unique names of a group to its norm', () => {
  const vector = buildFeatureVector([{ prefix: 'W', names: ['a', 'b', 'c', 'd', 'a'], norm: 1 }]);
  expect(Object.fromEntries(vector)).toEqual({ Wa: 0.5, Wb: 0.5, Wc: 0.5, Wd: 0.5 });
});

test('listBigrams marks the start and the end', () => {
  expect(listBigrams(['had', 'one'])).toEqual(['^ had', 'had one', 'one $']);
});

test('listCharacterNgrams pads each token with spaces', () => {
  expect(listCharacterNgrams(['mg'])).toEqual([' mg', 'mg ', ' mg ']);
});
