import { expect, it } from 'vitest';
import { findConcepts, VOCABULARY } from './findConcepts';
import { parseClauses } from './parseClauses';

const listConcepts = (text) => [...findConcepts(parseClauses(text).flat())];

it.each(Object.entries(VOCABULARY))('matches every phrase of %s', (concept, phrases) => {
  const unmatched = phrases
    .split(/,\s+/)
    .filter((phrase) => !listConcepts(phrase).includes(concept));
  expect(unmatched).toEqual([]);
});

it('matches a phrase with a misspelled long word', () => {
  expect(listConcepts('strugling to breathe')).toContain('breathingDistress');
});

it.each([
  ['1200mg', 'gramDose'],
  ['2 grams of caffeine', 'gramDose'],
  ['seven big cans', 'manyDrinks'],
  ['10 caffeine pills', 'manyPills'],
  ['my 3 year old', 'childAge'],
  ['im only 14', 'minorAge'],
])('reads "%s" as %s', (text, concept) => {
  expect(listConcepts(text)).toContain(concept);
});

it.each([
  ['160 mg', 'gramDose'],
  ['6 cans a day', 'manyDrinks'],
  ['im 14 days in', 'minorAge'],
  ['going to a concert', 'medication'],
  ['my ability to focus', 'medication'],
])('does not read "%s" as %s', (text, concept) => {
  expect(listConcepts(text)).not.toContain(concept);
});
