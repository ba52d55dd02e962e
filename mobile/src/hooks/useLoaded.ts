import { useEffect, useState } from 'react';

type Loader<Key, T> = (key: Key) => Promise<T>;

const loaded = new WeakMap<object, Map<unknown, unknown>>();

/** Loads ahead of time, so that `useLoaded` has the value on its first render. */
export async function preload<Key, T>(load: Loader<Key, T>, key: Key): Promise<void> {
  if (loaded.get(load)?.has(key)) return;
  const value = await load(key);
  loaded.set(load, (loaded.get(load) ?? new Map()).set(key, value));
}

/**
 * Bundled code or content that loads on demand and never changes: undefined until it is there. `load` must be a
 * module-level function. This stands in for Suspense, which holds a screen back for 300 ms once a fallback has shown.
 */
export function useLoaded<Key, T>(load: Loader<Key, T>, key: Key): T | undefined {
  const [, redraw] = useState({});
  const value = loaded.get(load)?.get(key) as T | undefined;
  const missing = value === undefined;

  useEffect(() => {
    if (!missing) return;
    preload(load, key).then(
      () => redraw({}),
      // Throwing inside a state update is how an asynchronous failure reaches the error boundary.
      (error: unknown) =>
        redraw(() => {
          throw error;
        }),
    );
  }, [load, key, missing]);

  return value;
}
