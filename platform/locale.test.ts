import { getCalendars, getLocales } from 'expo-localization';
import { expect, test, vi } from 'vitest';
import { readDeviceLocale } from './locale';

vi.mock('expo-localization', () => ({ getLocales: vi.fn(), getCalendars: vi.fn() }));

function readLocale(languageTag, locale = {}, calendar = {}) {
  const [languageCode, regionCode = null] = languageTag.split('-');
  const defaults = { currencyCode: null, measurementSystem: null };
  getLocales.mockReturnValue([{ languageTag, languageCode, regionCode, ...defaults, ...locale }]);
  getCalendars.mockReturnValue([{ uses24hourClock: null, firstWeekday: null, ...calendar }]);
  return readDeviceLocale();
}

test('system settings take precedence over the defaults of the region', () => {
  expect(
    readLocale(
      'en-US',
      { currencyCode: 'EUR', measurementSystem: 'metric' },
      { uses24hourClock: true, firstWeekday: 2 },
    ),
  ).toEqual({
    languageTag: 'en-US',
    regionCode: 'US',
    currencyCode: 'EUR',
    uses24HourClock: true,
    usesFluidOunces: false,
    firstWeekdayIndex: 1,
  });
});

test.each([
  ['ja-JP', 'JPY'],
  ['ja', 'JPY'],
  ['de-CH', 'CHF'],
  ['en-GB', 'GBP'],
  ['es-419', 'USD'],
  ['en', 'USD'],
])('a missing currency for %s defaults to %s', (languageTag, expected) => {
  expect(readLocale(languageTag).currencyCode).toBe(expected);
});

test('a missing region stays null', () => {
  expect(readLocale('ja').regionCode).toBeNull();
});

test.each([
  ['en-US', true],
  ['en-GB', false],
])('usesFluidOunces for %s defaults to %s', (languageTag, expected) => {
  expect(readLocale(languageTag).usesFluidOunces).toBe(expected);
});

test.each([
  ['en-US', 0],
  ['de-DE', 1],
])('firstWeekdayIndex for %s defaults to %i', (languageTag, expected) => {
  expect(readLocale(languageTag).firstWeekdayIndex).toBe(expected);
});
