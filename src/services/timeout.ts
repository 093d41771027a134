import type { Clock } from './clock';

export class TimeoutError extends Error {}

/** Rejects with a `TimeoutError` unless `promise` settles within `timeoutMs` on `clock`. */
export function applyTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
  clock: Clock,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(
      () => reject(new TimeoutError(`No result within ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.finally(cancelTimer).then(resolve, reject);
  });
}
