import { SHIPPED_LANGUAGES } from '@hcs/core/languages';
import type { Language } from '@hcs/core/languages';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import type { Translate } from '../locales/types';
import { englishWording, loadWording } from '../locales/wording';
import type { Wording } from '../locales/wording';
import { deviceLanguages } from '../platform/deviceLanguages';

export interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  focusMode: boolean;
}

const STORAGE_KEY = 'preferences';
export const DEFAULT_PREFERENCES: Preferences = { language: null, focusMode: false };

export const usePreferences = create<Preferences>(() => DEFAULT_PREFERENCES);
/** Also readable outside React, as `useWording.getState()`. */
export const useWording = create<Wording>(() => englishWording);

export function useT(): Translate {
  return useWording((wording) => wording.t);
}

function deviceLanguage(): Language {
  const wanted = deviceLanguages().map((tag) => SHIPPED_LANGUAGES.find((code) => code === tag.split('-')[0]));
  return wanted.find(Boolean) ?? 'en';
}

async function apply(preferences: Preferences): Promise<void> {
  usePreferences.setState(preferences);
  const language = preferences.language ?? deviceLanguage();
  if (language === useWording.getState().language) return;
  const wording = await loadWording(language);
  // A language picked while this one was loading wins.
  if (usePreferences.getState().language === preferences.language) useWording.setState(wording);
}

export async function loadPreferences(): Promise<void> {
  const saved = await AsyncStorage.getItem(STORAGE_KEY);
  await apply({ ...DEFAULT_PREFERENCES, ...(JSON.parse(saved ?? '{}') as Partial<Preferences>) });
}

export async function savePreferences(changes: Partial<Preferences>): Promise<void> {
  const preferences = { ...usePreferences.getState(), ...changes };
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(preferences));
  await apply(preferences);
}
