import { getLocales } from 'expo-localization';

/** Language tags such as `fr-CA`, the most wanted first. */
export function deviceLanguages(): readonly string[] {
  return getLocales().map((locale) => locale.languageTag);
}
