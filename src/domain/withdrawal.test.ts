import { millisecondsInHour } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';
import {
  buildLog,
  buildProfile,
  COFFEE,
  getDay,
  getInstant,
  UTC,
} from '../../test/support/builders';
import { createTimeOfDay } from './time';
import {
  computeWithdrawal,
  estimateLastDoseAt,
  forecastPeakDays,
  hasDailyOtherCaffeine,
} from './withdrawal';

it.each([
  [11, 'beforeOnset'],
  [12, 'onset'],
  [20, 'peak'],
  [51, 'peak'],
  [52, 'fading'],
  [216, 'fading'],
  [217, undefined],
])('puts hour %i in the stage %s', (hour, expected) => {
  expect(computeWithdrawal(0, null, hour * millisecondsInHour)?.stage).toBe(expected);
});

it('forecasts the peak on the weekend for a stop on Saturday', () => {
  const lastDoseAt = estimateLastDoseAt(buildProfile(), '2027-01-09', getInstant(1), UTC);
  expect(forecastPeakDays(lastDoseAt, UTC)).toEqual({
    firstDay: '2027-01-09',
    lastDay: '2027-01-10',
  });
});

it('counts the last can of a night shift that ends on the stop date', () => {
  const profile = buildProfile({ lastCanTime: createTimeOfDay(4), dayEndHour: 10 });
  expect(estimateLastDoseAt(profile, getDay(6), getInstant(1), UTC)).toBe(getInstant(6, '04:00'));
});

describe('hasDailyOtherCaffeine', () => {
  const coffees = [1, 2].map((dayNumber) => buildLog(getInstant(dayNumber, '08:00'), 1, COFFEE));

  it('is true on the morning after two days of coffee', () => {
    expect(hasDailyOtherCaffeine(coffees, getInstant(3, '10:00'))).toBe(true);
  });

  it('is false once the coffee is skipped', () => {
    expect(hasDailyOtherCaffeine(coffees, getInstant(3, '15:00'))).toBe(false);
  });

  it('is false after a single coffee', () => {
    expect(hasDailyOtherCaffeine(coffees.slice(1), getInstant(3, '07:00'))).toBe(false);
  });
});
