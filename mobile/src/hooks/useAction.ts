import { useCallback, useRef, useState } from 'react';
import { reportFailedWrite } from '../context/toasts';

export interface ActionRunner {
  /** Resolves to whether the work succeeded. A failure is shown, and a second call while one runs is ignored. */
  run: (work: () => Promise<unknown>) => Promise<boolean>;
  busy: boolean;
}

export function useAction(): ActionRunner {
  const [busy, setBusy] = useState(false);
  // State alone would let through a second tap that lands before the next render.
  const running = useRef(false);

  const run = useCallback(async (work: () => Promise<unknown>): Promise<boolean> => {
    if (running.current) return false;
    running.current = true;
    setBusy(true);
    try {
      await work();
      return true;
    } catch (error) {
      reportFailedWrite(error);
      return false;
    } finally {
      running.current = false;
      setBusy(false);
    }
  }, []);

  return { run, busy };
}
