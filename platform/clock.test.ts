import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createClock } from './clock';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('converts the system offset at the given instant to minutes', () => {
  const clock = createClock({ getUtcOffsetSeconds: (instant) => (instant === 5 ? 20_700 : 0) });
  expect(clock.getUtcOffsetMinutes(5)).toBe(345);
});

test('follows a time zone change while the app runs', () => {
  const getUtcOffsetSeconds = vi.fn().mockReturnValueOnce(3600).mockReturnValueOnce(-18_000);
  const clock = createClock({ getUtcOffsetSeconds });
  expect([clock.getUtcOffsetMinutes(0), clock.getUtcOffsetMinutes(0)]).toEqual([60, -300]);
});

test('a timer fires after its delay', () => {
  const callback = vi.fn();
  createClock({}).startTimer(callback, 100);
  vi.advanceTimersByTime(100);
  expect(callback).toHaveBeenCalledOnce();
});

test('a cancelled timer does not fire', () => {
  const callback = vi.fn();
  const cancelTimer = createClock({}).startTimer(callback, 100);
  cancelTimer();
  vi.runAllTimers();
  expect(callback).not.toHaveBeenCalled();
});
