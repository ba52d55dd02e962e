import type { Language } from '../languages';
import type { HazardKey, StepKey } from './hazards';
import type { BleachFoe } from './warnings';

/** Every word of the hazard catalogue in one language. */
export interface SafetyText {
  hazards: Record<HazardKey, { name: string; why: string }>;
  steps: Record<StepKey, string>;
  clashes: Record<BleachFoe, { title: string; between: string }>;
  betweenAdvice: string;
  within: string;
  forTasks: string;
  quoted: string;
  andMore: string;
}

const LOADERS: Record<Language, () => Promise<{ default: SafetyText }>> = {
  en: () => import('./text/en.json'),
  es: () => import('./text/es.json'),
  fr: () => import('./text/fr.json'),
  de: () => import('./text/de.json'),
  tr: () => import('./text/tr.json'),
};

export async function loadSafetyText(language: Language): Promise<SafetyText> {
  return (await LOADERS[language]()).default;
}
