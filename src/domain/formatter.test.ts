import { expect, it } from 'vitest';
import { TEST_FORMATTER, TEST_LOCALE } from '../../test/support/builders';
import { createManualClock } from '../../test/support/manualClock';
import { createFormatter } from './formatter';

function buildFormatter(localeOverrides: object) {
  return createFormatter(
    { ...TEST_LOCALE, ...localeOverrides },
    createManualClock(0, 'America/Los_Angeles'),
  );
}

it.each([
  [3650, '$3,650'],
  [2.5, '$2.50'],
  [-7.5, '-$7.50'],
  [0.1 * 3 * 10, '$3'],
  [0.3 - 0.1 * 3, '$0'],
])('formats the amount %d as %s', (amount, expected) => {
  expect(TEST_FORMATTER.formatMoney(amount, 'USD')).toBe(expected);
});

it('formats yen on a Japanese phone', () => {
  expect(buildFormatter({ languageTag: 'ja-JP' }).formatMoney(153300, 'JPY')).toMatch(
    /^[¥￥]153,300$/,
  );
});

it.each([
  [0, '0 cans'],
  [0.5, '0.5 can'],
  [1, '1 can'],
  [1.5, '1.5 cans'],
])('formats the count %d as %s', (cans, expected) => {
  expect(TEST_FORMATTER.formatCans(cans)).toBe(expected);
});

it.each([
  [250, '8.4 fl oz'],
  [355, '12 fl oz'],
  [473, '16 fl oz'],
])('formats %i ml as %s', (volumeMl, expected) => {
  expect(buildFormatter({ usesFluidOunces: true }).formatVolume(volumeMl)).toBe(expected);
});

it.each([
  [true, /^00:05$/],
  [false, /^12:05\sAM$/],
  [null, /^12:05\sAM$/],
])('formats a local time when uses24HourClock is %s', (uses24HourClock, expected) => {
  expect(
    buildFormatter({ uses24HourClock }).formatTime(Date.parse('2027-07-01T00:05-07:00')),
  ).toMatch(expected);
});

it('keeps the date of a day west of UTC', () => {
  expect(buildFormatter({}).formatDay('2027-01-04', 'medium')).toBe('Mon, Jan 4');
});

it('uses the Gregorian calendar where the locale has another default', () => {
  expect(buildFormatter({ languageTag: 'fa-IR' }).formatDay('2027-01-04', 'month')).toContain(
    '۲۰۲۷',
  );
});
