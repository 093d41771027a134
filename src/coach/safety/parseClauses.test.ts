import { expect, it } from 'vitest';
import { parseClauses } from './parseClauses';

const parseToStrings = (text) => parseClauses(text).map((tokens) => tokens.join(' '));

it('splits at punctuation and at "but"', () => {
  expect(parseToStrings('Tired. Bored but fine')).toEqual(['tired', 'bored', 'fine']);
});

it('keeps a number with a thousands separator whole', () => {
  expect(parseToStrings('had 1,200 mg')).toEqual(['had 1200 mg']);
});

it('corrects a misspelled symptom', () => {
  expect(parseToStrings('my haert is racin')).toEqual(['my heart is racing']);
});

it('does not correct "population" to "palpitations"', () => {
  expect(parseToStrings('population')).toEqual(['population']);
});

it('reads "hr" before a pulse value as heart rate', () => {
  expect(parseToStrings('hr is 150')).toEqual(['heart rate is 150']);
});

it('reads "kms" after a number as a distance', () => {
  expect(parseToStrings('40 kms left')).toEqual(['40 km left']);
});

it('masks a figure of speech', () => {
  expect(parseToStrings('dying for a monster')).toEqual(['idiom a monster']);
});

it('masks every symptom in a denied list', () => {
  expect(parseToStrings('no chest pain or palpitations')).toEqual(['denial']);
});

it('does not extend a denial to the next clause', () => {
  expect(parseToStrings('no fainting, chest pain')).toEqual(['denial', 'chest pain']);
});
