import type { Language } from '../../languages';
import type { LineBook } from '../model';

const BOOKS: Record<Language, () => Promise<{ lines: LineBook }>> = {
  en: () => import('./en'),
  es: () => import('./es'),
  fr: () => import('./fr'),
  de: () => import('./de'),
  tr: () => import('./tr'),
};

export async function loadLines(language: Language): Promise<LineBook> {
  return (await BOOKS[language]()).lines;
}
