import type { Language } from '@hcs/core/languages';
import { noonOf } from '@hcs/core/planner/days';
import type { Day } from '@hcs/core/records/model';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { I18n } from 'i18n-js';
import { en } from './en';
import type { LanguagePack, Translate } from './types';

export type DateStyle = keyof typeof en.datePatterns;

/** Everything needed to put words on the screen in one language. */
export interface Wording {
  language: Language;
  t: Translate;
  /** Takes a calendar day, or a moment to show in the device's time zone. */
  formatDay: (when: Day | Date, style?: DateStyle) => string;
}

function wordingOf(language: Language, { messages, dates }: LanguagePack): Wording {
  const i18n = new I18n({}, { locale: language });
  // The constructor would copy every message.
  i18n.translations = { [language]: messages };
  // The stock version goes over the text once for each value, and so would fill in a placeholder typed into a task's name.
  i18n.interpolate = (_, message, values) =>
    message.replace(/%\{(\w+)\}/g, (_match, name: string) => String(values[name]));
  i18n.pluralization.register('fr', (_, count) => [count < 2 ? 'one' : 'other']);
  return {
    language,
    t: (key, ...[values]) => i18n.t(key, values),
    formatDay: (when, style = 'short') =>
      format(typeof when === 'string' ? noonOf(when) : when, messages.datePatterns[style], { locale: dates }),
  };
}

export const englishWording = wordingOf('en', { messages: en, dates: enUS });

const OTHER_PACKS: Record<Exclude<Language, 'en'>, () => Promise<{ pack: LanguagePack }>> = {
  es: () => import('./es'),
  fr: () => import('./fr'),
  de: () => import('./de'),
  tr: () => import('./tr'),
};

export async function loadWording(language: Language): Promise<Wording> {
  return language === 'en' ? englishWording : wordingOf(language, (await OTHER_PACKS[language]()).pack);
}

/** Each in its own language, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  tr: 'Türkçe',
};
