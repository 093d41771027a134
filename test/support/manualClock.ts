import { setImmediate } from 'node:timers/promises';

function createOffsetReader(timeZone: string) {
  if (timeZone === 'UTC') return () => 0;
  const format = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  return (instant: number) => {
    const [, sign, hours = 0, minutes = 0] =
      /GMT([+-])(\d+):(\d+)/.exec(format.format(instant)) ?? [];
    return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  };
}

/**
 * A `Clock` that moves only when told to. As on a phone, timers follow elapsed time and not the
 * wall clock. A timer of 0 ms fires by itself. `timeZone` is an IANA name.
 */
export function createManualClock(startInstant: number, timeZone = 'UTC') {
  const timers = new Set<{ dueMs: number; callback: () => void }>();
  let wallClockOrigin = startInstant;
  let elapsedMs = 0;
  let immediateCount = 0;
  let readOffset = createOffsetReader(timeZone);

  /** Resolves once all the work that needs no passage of time has finished. */
  async function flushTasks() {
    do await setImmediate();
    while (immediateCount > 0);
  }

  function findNextTimer(endMs: number) {
    const dueTimers = [...timers].filter((timer) => timer.dueMs <= endMs);
    return dueTimers.sort((first, second) => first.dueMs - second.dueMs)[0];
  }

  return {
    getNow: () => wallClockOrigin + elapsedMs,
    getUtcOffsetMinutes: (instant: number) => readOffset(instant),
    startTimer(callback: () => void, delayMs: number) {
      const timer = { dueMs: elapsedMs + delayMs, callback };
      timers.add(timer);
      if (delayMs === 0) {
        immediateCount += 1;
        void setImmediate().then(() => {
          immediateCount -= 1;
          if (timers.delete(timer)) callback();
        });
      }
      return () => void timers.delete(timer);
    },

    flushTasks,
    getTimerCount: () => timers.size,
    /** Fires each due timer in order, and waits for the work that it starts. */
    async advanceBy(durationMs: number) {
      const endMs = elapsedMs + durationMs;
      await flushTasks();
      for (let timer = findNextTimer(endMs); timer; timer = findNextTimer(endMs)) {
        timers.delete(timer);
        elapsedMs = timer.dueMs;
        timer.callback();
        await flushTasks();
      }
      elapsedMs = endMs;
    },
    /** Changes the wall clock, in either direction, and fires no timer. */
    setNow(instant: number) {
      wallClockOrigin = instant - elapsedMs;
    },
    setTimeZone(name: string) {
      readOffset = createOffsetReader(name);
    },
  };
}
