const LOCK_NAME = 'database';

/**
 * Holds a lock for the life of the page, since only one tab can open the database files. When
 * another tab has the lock, this resolves to false and reloads the page once that tab releases it.
 */
export function acquireTabLock(): Promise<boolean> {
  return new Promise((resolve) => {
    void navigator.locks.request(LOCK_NAME, { ifAvailable: true }, (lock) => {
      resolve(lock !== null);
      return lock
        ? new Promise(() => undefined)
        : navigator.locks.request(LOCK_NAME, () => location.reload());
    });
  });
}
