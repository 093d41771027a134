import * as v from 'valibot';
import { expect, it } from 'vitest';
import { addDays, DaySchema } from './days';

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it.each(['2027-02-29', '2027-13-01', '2027-1-4', ''])('rejects the day "%s"', (day) => {
  expect(v.is(DaySchema, day)).toBe(false);
});
