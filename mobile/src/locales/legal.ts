import type { Language } from '@hcs/core/languages';
import type { LegalPage } from '../screens/Plus/routes';

/** Each page's paragraphs, under their headings. */
export type LegalText = Record<LegalPage, Record<string, readonly string[]>>;

const TEXTS: Record<Language, () => Promise<{ legal: LegalText }>> = {
  en: () => import('./en/legal'),
  es: () => import('./es/legal'),
  fr: () => import('./fr/legal'),
  de: () => import('./de/legal'),
  tr: () => import('./tr/legal'),
};

/** These pages are long and seldom read, so they are not part of a language's first load. */
export async function loadLegalText(language: Language): Promise<LegalText> {
  return (await TEXTS[language]()).legal;
}
