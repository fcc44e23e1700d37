import { DatabaseInUseError } from '@/src/db/database';

/** Long enough for the previous page to release the lock during a reload. */
const LOCK_TIMEOUT_MS = 1000;

let isLockHeld = false;

/** Holds a Web Lock until the page closes: only one tab can open the SQLite file. */
export function acquireDatabaseLock(name: string): Promise<void> {
  if (isLockHeld) return Promise.resolve();
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(name, { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        isLockHeld = true;
        resolve();
        // The lock is released when this promise settles.
        return new Promise<never>(() => undefined);
      })
      .catch(() => reject(new DatabaseInUseError(`Lock "${name}" is held by another tab`)));
  });
}
