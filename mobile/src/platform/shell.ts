import { reloadAppAsync } from 'expo';
import { loadAsync } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import type { Language } from '@hcs/core/languages';
import { fontFiles } from '../theme/fonts';

/** What a phone and a browser do differently around the app. `shell.web.ts` is the browser's side. */

export async function prepareShell(): Promise<void> {
  await Promise.all([preventAutoHideAsync(), loadAsync(fontFiles)]);
}

export function showApp(_language: Language): void {
  void hideAsync();
}

export function restartApp(): void {
  void reloadAppAsync();
}

/** An installed app is already whole on the device. */
export function keepForOffline(): Promise<void> {
  return Promise.resolve();
}
