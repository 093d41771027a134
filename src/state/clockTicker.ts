import { millisecondsInMinute } from 'date-fns/constants';
import type { CancelTimer } from '../services/clock';
import type { Unsubscribe } from '../services/events';
import { refreshState, type Runtime } from './runtime';

/** Refreshes the state on each minute of the clock, in the foreground only. */
export function startClockTicker(runtime: Runtime): Unsubscribe {
  const { clock, events } = runtime.services;

  function scheduleTick(): CancelTimer {
    const delayMs = millisecondsInMinute - (clock.getNow() % millisecondsInMinute);
    return clock.startTimer(handleTick, delayMs);
  }

  function handleTick(): void {
    cancelTimer = scheduleTick();
    refreshState(runtime);
  }

  let cancelTimer = scheduleTick();
  const unsubscribe = events.addForegroundListener((isForeground) => {
    cancelTimer();
    if (isForeground) handleTick();
  });
  return () => {
    cancelTimer();
    unsubscribe();
  };
}
