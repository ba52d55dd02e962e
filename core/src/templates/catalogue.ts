import type { Language } from '../languages';
import type { Template } from './template';
import type outlinesJson from './templates.json';

type TemplateId = keyof typeof outlinesJson;
type Words = Record<TemplateId, Pick<Template, 'name' | 'steps'>>;
type Outline = Omit<Template, 'id' | 'name' | 'steps'>;

const WORDS: Record<Language, () => Promise<{ default: Words }>> = {
  en: () => import('./words/en.json'),
  es: () => import('./words/es.json'),
  fr: () => import('./words/fr.json'),
  de: () => import('./words/de.json'),
  tr: () => import('./words/tr.json'),
};

/** In the order in which they are offered: by room kind, the basics first. */
export async function loadTemplates(language: Language): Promise<Template[]> {
  const [outlines, words] = await Promise.all([import('./templates.json'), WORDS[language]()]);
  // JSON widens the enums to strings; the catalogue test checks every value against the task schema.
  const entries = Object.entries(outlines.default) as [TemplateId, Outline][];
  return entries.map(([id, outline]) => ({ id, ...outline, ...words.default[id] }));
}
