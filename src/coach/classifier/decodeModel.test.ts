import { expect, test } from 'vitest';
import { decodeModel } from './decodeModel';

const BEAN_BYTES = [1, 1, 127];
const LEAF_BYTES = [2, 0, 5, 1, 0xff];
const ENCODED_MODEL = {
  labels: ['tea', 'coffee'],
  scale: 0.1,
  features: 'bean|leaf',
  weights: btoa(String.fromCharCode(...BEAN_BYTES, ...LEAF_BYTES)),
};

test('expands sparse pairs into a signed weight matrix', () => {
  expect([...decodeModel(ENCODED_MODEL, ['tea', 'coffee']).weights]).toEqual([0, 127, 5, -1]);
});

test('rejects weights trained for a different label order', () => {
  expect(() => decodeModel(ENCODED_MODEL, ['coffee', 'tea'])).toThrow('expected [coffee,tea]');
});
