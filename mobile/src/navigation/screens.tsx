import type { ComponentType, ReactElement } from 'react';
import { Backdrop } from '../components/layout/Backdrop';
import { preload, useLoaded } from '../hooks/useLoaded';
import { editorScreens } from '../screens/Editor/routes';
import { householdScreens } from '../screens/Household/routes';
import { plusScreens } from '../screens/Plus/routes';
import { roomScreens } from '../screens/Rooms/routes';
import { sessionScreens } from '../screens/Session/routes';
import type { ScreenEntry } from './routes';

const loaders: (() => Promise<unknown>)[] = [];

/** A screen whose code is not part of the first load. */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  loaders.push(load);
  return function OnDemand(props: Props): ReactElement {
    const Loaded = useLoaded(load, null);
    return Loaded ? <Loaded {...props} /> : <Backdrop />;
  };
}

// They load in this order. The editor brings the drag libraries, so nothing waits behind it.
const entries = { ...sessionScreens, ...roomScreens, ...plusScreens, ...householdScreens, ...editorScreens };

// Each table has checked its own screens against their params, which a list of them all cannot express.
export const stackedScreens = (Object.entries(entries) as [keyof typeof entries, ScreenEntry<object>][]).map(
  ([name, { path, modal, load }]) => ({ name, path, modal, component: onDemand(load) }),
);

export async function preloadScreens(pause: () => Promise<unknown>): Promise<void> {
  for (const load of loaders) {
    await preload(load, null);
    await pause();
  }
}
