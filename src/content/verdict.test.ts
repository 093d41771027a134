import { expect, it } from 'vitest';
import { QUIZ_ANSWERS, TEST_FORMATTER } from '../../test/support/builders';
import { computeCrashScore } from '../domain/crashScore';
import { createTimeOfDay } from '../domain/time';
import { composeVerdict } from './verdict';

it.each([
  ['Zero cans a day', { baselineCans: 0, wreckedMornings: 7 }],
  ['$7.50 a day and still wake up wrecked', { wreckedMornings: 5 }],
  ['480 mg a day', { wreckedMornings: 5, pricePerCan: 0 }],
  ['80 mg to bed', { baselineCans: 1, lastCanTime: createTimeOfDay(18) }],
  ['It could be worse', { baselineCans: 1, lastCanTime: createTimeOfDay(8) }],
])('says "%s" for %j', (expected, overrides) => {
  const answers = { ...QUIZ_ANSWERS, ...overrides };
  expect(composeVerdict(answers, computeCrashScore(answers), TEST_FORMATTER)).toContain(expected);
});
