/** A reload can start before the previous page has released the lock. */
const LOCK_TIMEOUT_MS = 1500;

/** Holds a lock for the life of the page, since only one tab can open the database files. */
export function acquireTabLock(): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request('database', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        resolve(true);
        return new Promise(() => undefined);
      })
      .catch(() => resolve(false));
  });
}
