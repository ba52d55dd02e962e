import type { Language } from '../languages';
import { foldForSearch } from '../planner/search';
import de from './cues/de.json';
import en from './cues/en.json';
import es from './cues/es.json';
import fr from './cues/fr.json';
import tr from './cues/tr.json';
import { HAZARD_IDS } from './hazards';
import type { HazardId } from './hazards';
import { stepsAddedBy } from './lockedSteps';

/**
 * A cue is a list of terms that must all be in one line of text, in any order. A term is words joined by `|`,
 * of which one is enough. `*` lets a word run on at that end, and `!` before a term rules the line out.
 * All languages are tried at once, because people do not always write in the language of their phone.
 */
const CUES: Record<Language, Record<HazardId, readonly string[]>> = { en, es, fr, de, tr };

/** German is often typed with "ue" for "ü". */
function fold(text: string): string {
  return foldForSearch(text).replace(/([aou])e/g, '$1');
}

function compileTerm(term: string): (line: string) => boolean {
  const wanted = !term.startsWith('!');
  const needles = fold(wanted ? term : term.slice(1))
    .split('|')
    .map((word) => ` ${word} `.replace(' *', '').replace('* ', ''));
  return (line) => needles.some((needle) => line.includes(needle)) === wanted;
}

const MATCHERS = HAZARD_IDS.map((hazard) => ({
  hazard,
  cues: Object.values(CUES).flatMap((cues) => cues[hazard].map((cue) => cue.split(' ').map(compileTerm))),
}));

/** Every hazard that a line points to, most serious first. */
function hazardsNamedIn(text: string): HazardId[] {
  const line = ` ${fold(text).replace(/[^a-z0-9]+/g, ' ')} `;
  return MATCHERS.filter(({ cues }) => cues.some((terms) => terms.every((holds) => holds(line)))).map(
    ({ hazard }) => hazard,
  );
}

/** Likely hazards for a task's name and steps, leaving out any that would add no step. */
export function suggestHazards(lines: readonly string[], present: readonly string[]): HazardId[] {
  const named = new Set(lines.flatMap(hazardsNamedIn));
  const suggested: HazardId[] = [];
  for (const hazard of HAZARD_IDS) {
    if (named.has(hazard) && stepsAddedBy(hazard, [...present, ...suggested]).length > 0)
      suggested.push(hazard);
  }
  return suggested;
}
