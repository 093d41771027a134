import { expect, it } from 'vitest';
import { listUsualCans } from './usualDay';

it('spaces cans 2 hours apart, with a half can earliest', () => {
  expect(listUsualCans(2.5)).toEqual([
    { count: 1, minutesBeforeLast: 0 },
    { count: 1, minutesBeforeLast: 120 },
    { count: 0.5, minutesBeforeLast: 240 },
  ]);
});

it('fits 10 cans into 12 hours', () => {
  expect(listUsualCans(10).at(-1)?.minutesBeforeLast).toBe(720);
});
