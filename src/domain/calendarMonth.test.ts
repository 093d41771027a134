import { expect, it } from 'vitest';
import { getMonthStart, listCalendarWeeks } from './calendarMonth';

it('steps back a month across a year', () => {
  expect(getMonthStart('2027-01-31', -1)).toBe('2026-12-01');
});

it.each([
  [1, '2027-02-01', '2027-02-28'],
  [0, '2027-01-31', '2027-03-06'],
])('covers February with weeks that start on weekday %i', (weekdayIndex, firstDay, lastDay) => {
  const days = listCalendarWeeks('2027-02-01', weekdayIndex).flat();
  expect([days[0], days.at(-1)]).toEqual([firstDay, lastDay]);
});
