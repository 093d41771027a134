import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { PANIC_DURATION_MS } from '../../domain/panic';
import type { Instant } from '../../domain/time';
import { useAppState, useRuntime } from '../hooks/useRuntime';

/** Counts toward a deadline on the clock, so that it stays right after the phone was locked. */
export function useRemainingMs(endsAt: Instant): number {
  const { clock } = useRuntime().services;
  const [tickAt, setTickAt] = useState(() => clock.getNow());
  // The state's time moves as soon as the app returns to the foreground.
  const now = useAppState((state) => Math.max(state.now, tickAt));
  const remainingMs = Math.min(PANIC_DURATION_MS, Math.max(0, endsAt - now));
  const isRunning = remainingMs > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const delayMs = (endsAt - tickAt) % millisecondsInSecond || millisecondsInSecond;
    return clock.startTimer(() => setTickAt(clock.getNow()), delayMs);
  }, [clock, endsAt, tickAt, isRunning]);

  return remainingMs;
}
