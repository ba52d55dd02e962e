import { SHIPPED_LANGUAGES } from '../../languages';
import { MOMENTS } from '../model';
import { lineFor, nextCue } from '../moments';
import { loadLines } from './load';

/** Health and mood, guilt, superlatives and streaks. */
const UNWANTED = {
  en: /health|mood|feel|stress|anxi|tired|energy|breath|brain|finally|should|at last|overdue|late\b|lazy|best|amazing|perfect|awesome|streak/i,
  es: /salud|ánimo|sient|estrés|ansie|\bcansa|respira|por fin|deberías|retraso|increíble|perfect|racha/i,
  fr: /santé|humeur|stress|anxi|fatigu|respir|enfin|devriez|retard|incroyable|parfait|meilleur|série/i,
  de: /gesund|stimmung|fühl|stress|angst|müde|atme|endlich|solltest|überfällig|beste|perfekt|super|serie/i,
  tr: /sağlık|ruh hal|hisse|stres|kaygı|yorgun|nefes|nihayet|sonunda|gecik|mükemmel|harika|en iyi|\bseri/i,
};
const HALF = { en: /half/i, es: /mitad|medio/i, fr: /moitié|mi-/i, de: /hälfte|halb/i, tr: /yarı/i };

describe.each(SHIPPED_LANGUAGES)('%s', (language) => {
  test('has at least 80 different lines, 30 of them for the middle and 4 for every other moment', async () => {
    const book = await loadLines(language);
    const all = Object.values(book).flat();
    expect(all.length).toBeGreaterThanOrEqual(80);
    expect(all).toEqual([...new Set(all)]);
    expect(book.middle.length).toBeGreaterThanOrEqual(30);
    expect(MOMENTS.filter((moment) => book[moment].length < 4)).toEqual([]);
  });

  test('lines are short, calm and about the work', async () => {
    const all = Object.values(await loadLines(language)).flat();
    expect(
      all.filter((line) => line.length > 38 || /[!¡]/.test(line) || UNWANTED[language].test(line)),
    ).toEqual([]);
  });

  test('only the lines for the half speak of a half', async () => {
    const { halfway, pastHalf, ...others } = await loadLines(language);
    expect([...halfway, ...pastHalf].some((line) => HALF[language].test(line))).toBe(true);
    expect(
      Object.values(others)
        .flat()
        .filter((line) => HALF[language].test(line)),
    ).toEqual([]);
  });

  test('no line comes again until the others for its moment are used up', async () => {
    const book = await loadLines(language);
    for (const moment of MOMENTS) {
      let lineTurns = {};
      const said = [...book[moment], ...book[moment]].map(() => {
        const next = nextCue(lineTurns, moment);
        lineTurns = next.lineTurns;
        return lineFor(book, next.cue);
      });
      expect(said).toEqual([...book[moment], ...book[moment]]);
    }
  });
});
