import { OpenFailure } from './failures';

const LOCK = 'planner-database';

/** Only one tab can open the database. This waits its turn, then holds the lock until the tab closes. */
export function claimStorage(onWaiting: () => void): Promise<void> {
  if (!window.isSecureContext) return Promise.reject(new OpenFailure('insecureAddress'));
  return new Promise((claimed, failed) => {
    const hold = (): Promise<never> => new Promise(() => claimed());
    navigator.locks
      .request(LOCK, { ifAvailable: true }, (lock) => {
        if (lock) return hold();
        onWaiting();
        return navigator.locks.request(LOCK, hold);
      })
      .catch(failed);
  });
}
