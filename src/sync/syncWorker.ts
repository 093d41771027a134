import { Mutex } from 'async-mutex';
import { millisecondsInMinute } from 'date-fns/constants';
import type { CancelTimer } from '../services/clock';
import type { Services } from '../services/services';

/** Long enough for a commit to render before the sync run starts. */
export const SYNC_DELAY_MS = 500;
const FIRST_RETRY_DELAY_MS = 5_000;
export const MAX_RETRY_DELAY_MS = 15 * millisecondsInMinute;

export type RunOutcome =
  | { shouldRetry: false }
  /** No run starts within `retryAfterMs`, whatever asks for it. */
  | { shouldRetry: true; retryAfterMs?: number };

type Task<Value> = (signal: AbortSignal) => Promise<Value>;

/** Runs one task at a time, again on each foreground, and with back-off after a failure. */
export interface SyncWorker {
  /** Never rejects. Calls made during a run share the one run that follows it. */
  runNow(): Promise<void>;
  /** Runs after `SYNC_DELAY_MS`, or at once when the app leaves the foreground before then. */
  scheduleRun(): void;
  /** Runs another task between runs, without retries. */
  runExclusive<Value>(task: Task<Value>): Promise<Value>;
  abortRun(): void;
  stop(): void;
}

/** A rejection of `task` counts as `shouldRetry`. No timer is pending in the background. */
export function createSyncWorker(
  { clock, events }: Pick<Services, 'clock' | 'events'>,
  task: Task<RunOutcome>,
): SyncWorker {
  const mutex = new Mutex();
  let abortController = new AbortController();
  let queuedRun: Promise<void> | null = null;
  let cancelTimer: CancelTimer | undefined;
  let isRunScheduled = false;
  let isForeground = true;
  let isStopped = false;
  let failureCount = 0;
  let throttle = { startedAt: 0, durationMs: 0 };

  function startTimer(delayMs: number): void {
    cancelTimer?.();
    if (isForeground && !isStopped) cancelTimer = clock.startTimer(() => void runNow(), delayMs);
  }

  function getRemainingThrottleMs(): number {
    const elapsedMs = clock.getNow() - throttle.startedAt;
    // A clock that was set back must not lengthen the wait.
    return elapsedMs < 0 ? 0 : throttle.durationMs - elapsedMs;
  }

  function scheduleRetry(retryAfterMs = 0): void {
    const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    failureCount += 1;
    throttle = { startedAt: clock.getNow(), durationMs: retryAfterMs };
    if (!isRunScheduled) startTimer(Math.max(backoffMs, retryAfterMs));
  }

  async function runTask(): Promise<void> {
    queuedRun = null;
    isRunScheduled = false;
    cancelTimer?.();
    if (isStopped) return;
    const remainingThrottleMs = getRemainingThrottleMs();
    if (remainingThrottleMs > 0) return startTimer(remainingThrottleMs);

    const { signal } = abortController;
    const outcome = await task(signal).catch((): RunOutcome => ({ shouldRetry: true }));
    if (outcome.shouldRetry && !signal.aborted) scheduleRetry(outcome.retryAfterMs);
    else failureCount = 0;
  }

  function runNow(): Promise<void> {
    queuedRun ??= mutex.runExclusive(runTask);
    return queuedRun;
  }

  const unsubscribe = events.addForegroundListener((isNowForeground) => {
    isForeground = isNowForeground;
    cancelTimer?.();
    if (isForeground || isRunScheduled) void runNow();
  });

  return {
    runNow,
    scheduleRun() {
      if (isRunScheduled) return;
      isRunScheduled = true;
      if (isForeground) startTimer(SYNC_DELAY_MS);
      else void runNow();
    },
    runExclusive(otherTask) {
      const { signal } = abortController;
      return mutex.runExclusive(() => otherTask(signal));
    },
    abortRun() {
      abortController.abort();
      abortController = new AbortController();
    },
    stop() {
      isStopped = true;
      abortController.abort();
      cancelTimer?.();
      unsubscribe();
    },
  };
}
