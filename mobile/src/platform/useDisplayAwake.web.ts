import { useEffect } from 'react';
import type * as Phone from './useDisplayAwake';

export const useDisplayAwake: typeof Phone.useDisplayAwake = () => {
  useEffect(() => {
    let held: Promise<WakeLockSentinel | null> | undefined;
    // A browser drops the lock whenever the page is hidden. It may also refuse it, as in battery saver.
    const hold = (): void => {
      if (!document.hidden) held = navigator.wakeLock?.request('screen').catch(() => null);
    };
    hold();
    document.addEventListener('visibilitychange', hold);
    return () => {
      document.removeEventListener('visibilitychange', hold);
      void held?.then((lock) => lock?.release());
    };
  }, []);
};
