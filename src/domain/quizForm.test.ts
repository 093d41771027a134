import { expect, it } from 'vitest';
import { ENERGY_DRINK, TEST_FORMATTER } from '../../test/support/builders';
import { computeCrashScore } from './crashScore';
import { createEmptyQuizForm, validateQuizForm } from './quizForm';
import { createTimeOfDay } from './time';

const FORM = {
  ...createEmptyQuizForm('USD'),
  baselineCans: '4',
  usualDrink: ENERGY_DRINK,
  pricePerCan: '2.50',
  lastCanTime: createTimeOfDay(16),
  sleepHours: '6',
  wreckedMornings: '5',
};

function formatYearlyCost(overrides: object) {
  const answers = validateQuizForm({ ...FORM, ...overrides }).value!;
  return TEST_FORMATTER.formatMoney(computeCrashScore(answers).yearlyCost, answers.currency);
}

it.each(['2,50', ' 2.50 ', '$2.50'])('costs 3,650 a year for 4 cans at "%s"', (pricePerCan) => {
  expect(formatYearlyCost({ pricePerCan })).toBe('$3,650');
});

it('costs 153,300 yen a year for 2 cans at 210', () => {
  expect(formatYearlyCost({ baselineCans: '2', pricePerCan: '210', currency: 'JPY' })).toBe(
    '¥153,300',
  );
});

it.each([
  ['15.000', 'IDR', 15000],
  ['15k', 'VND', 15000],
  ['2,200', ' krw ', 2200],
  ['1.250', 'KWD', 1.25],
  ['99p', 'GBP', 0.99],
])('reads the price "%s" in %s', (pricePerCan, currency, expected) => {
  expect(validateQuizForm({ ...FORM, pricePerCan, currency }).value?.pricePerCan).toBe(expected);
});

it.each([
  ['baselineCans', '20.5'],
  ['baselineCans', '-1'],
  ['baselineCans', '1.3'],
  ['usualDrink', null],
  ['pricePerCan', '-2'],
  ['pricePerCan', '2,500'],
  ['currency', '$'],
  ['sleepHours', '2.5'],
  ['sleepHours', '13'],
  ['wreckedMornings', '8'],
  ['wreckedMornings', '2.5'],
])('reports only %s for the value %j', (field, value) => {
  const { errors } = validateQuizForm({ ...FORM, bedtime: createTimeOfDay(23), [field]: value });
  expect(Object.keys(errors)).toEqual([field]);
});

it('fills in the suggested bedtime', () => {
  expect(validateQuizForm(FORM).value?.bedtime).toBe(createTimeOfDay(2));
});

it('prefers a picked bedtime, including midnight', () => {
  expect(validateQuizForm({ ...FORM, bedtime: 0 }).value?.bedtime).toBe(0);
});

it('requires a bedtime when none can be suggested', () => {
  expect(
    validateQuizForm({ ...FORM, lastCanTime: createTimeOfDay(9), sleepHours: '8' }).errors,
  ).toHaveProperty('bedtime');
});

it('rejects a bedtime shortly before the last can', () => {
  expect(validateQuizForm({ ...FORM, bedtime: createTimeOfDay(15) }).errors).toHaveProperty(
    'bedtime',
  );
});
