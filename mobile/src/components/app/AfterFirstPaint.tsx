import { useEffect, useState } from 'react';
import type { ComponentType, ReactElement } from 'react';
import { preloadScreens } from '../../navigation/screens';
import { keepForOffline } from '../../platform/shell';
import { loadWriteRules } from '../../storage/board';

// Not requestIdleCallback, which Safari lacks.
const idle = (): Promise<unknown> => new Promise((resolve) => setTimeout(resolve, 30));

/** Loads the rest of the app a piece at a time once the first screen is up. */
export function AfterFirstPaint(): ReactElement | null {
  const [loaded, setLoaded] = useState<{ Services: ComponentType }>();

  useEffect(() => {
    const warmUp = async (): Promise<void> => {
      await idle();
      await loadWriteRules();
      await idle();
      setLoaded(await import('./Services'));
      await preloadScreens(idle);
      await keepForOffline();
    };
    // Whatever failed to load here is tried again, and reported, by the screen or the write that needs it.
    warmUp().catch(console.warn);
  }, []);

  return loaded ? <loaded.Services /> : null;
}
