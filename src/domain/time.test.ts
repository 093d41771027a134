import { expect, it } from 'vitest';
import { getDay, getInstant, UTC } from '../../test/support/builders';
import { createManualClock } from '../../test/support/manualClock';
import { createTimeOfDay, findNextOccurrence, getLocalDay, resolveInstant } from './time';

it.each([
  ['Asia/Kathmandu', '2027-01-04', 0, '2027-01-04T00:30+05:45'],
  ['Pacific/Kiritimati', '2027-01-04', 23, '2027-01-04T23:30+14:00'],
  ['Europe/Berlin', '2027-03-28', 1, '2027-03-28T01:30+01:00'],
  ['Europe/Berlin', '2027-03-28', 3, '2027-03-28T03:30+02:00'],
  ['America/New_York', '2027-11-07', 2, '2027-11-07T02:30-05:00'],
])('resolves a time in %s on %s at %i:30', (timeZone, date, hour, expected) => {
  expect(resolveInstant(date, createTimeOfDay(hour, 30), createManualClock(0, timeZone))).toBe(
    Date.parse(expected),
  );
});

it.each([
  ['Europe/Berlin', '2027-10-31', 2, '2027-10-31T02:30+02:00'],
  ['America/New_York', '2027-11-07', 1, '2027-11-07T01:30-04:00'],
])('resolves a repeated time in %s to its first occurrence', (timeZone, date, hour, expected) => {
  expect(resolveInstant(date, createTimeOfDay(hour, 30), createManualClock(0, timeZone))).toBe(
    Date.parse(expected),
  );
});

it.each([
  ['Europe/Berlin', '2027-03-28', 2, '2027-03-28T03:30+02:00'],
  ['America/Havana', '2027-03-14', 0, '2027-03-14T01:30-04:00'],
])('moves a skipped time in %s forward', (timeZone, date, hour, expected) => {
  expect(resolveInstant(date, createTimeOfDay(hour, 30), createManualClock(0, timeZone))).toBe(
    Date.parse(expected),
  );
});

it.each([
  ['05:59', 1],
  ['06:00', 2],
])('puts %s on Day %i when the day ends at 06:00', (time, dayNumber) => {
  expect(getLocalDay(getInstant(2, time), UTC, 6)).toBe(getDay(dayNumber));
});

it('finds the next occurrence of a time across a DST change', () => {
  const zone = createManualClock(0, 'Europe/Berlin');
  expect(findNextOccurrence(createTimeOfDay(8), Date.parse('2027-03-27T09:00+01:00'), zone)).toBe(
    Date.parse('2027-03-28T08:00+02:00'),
  );
});
