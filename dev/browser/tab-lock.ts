const LOCK_NAME = 'rousebell-preview';

/**
 * Resolves when this tab holds the lock, which it keeps until it closes. The browser's SQLite
 * file system allows one connection per origin.
 */
export async function acquireTabLock(onContention: () => void): Promise<void> {
  const { held = [] } = await navigator.locks.query();
  if (held.some((lock) => lock.name === LOCK_NAME)) onContention();
  await new Promise<void>((resolve) => {
    void navigator.locks.request(LOCK_NAME, () => {
      resolve();
      return new Promise(() => {});
    });
  });
}
