import type { Clock } from '../../src/services/clock';

export interface ClockState {
  /** How far the dev panel has moved the clock. */
  offsetMs: number;
}

export function createBrowserClock(state: ClockState): Clock {
  return {
    getNow: () => Date.now() + state.offsetMs,
    getUtcOffsetMinutes: (instant) => -new Date(instant).getTimezoneOffset(),
    startTimer(callback, delayMs) {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  };
}
