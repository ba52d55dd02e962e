import heldOut from './heldOutNames.json';
import { suggestHazards } from './suggestions';

const suggestedFor = (name: string): string[] => suggestHazards([name], []);

it.each([
  ['Bleach the grout', ['bleach']],
  ['clear gutters', ['ladder']],
  ['  DESCALING   the Kettles! ', ['acid', 'kettle']],
  ['Limpiar los azulejos con LEJIA', ['bleach']],
  ['Détartrer la cafetière', ['acid', 'kettle']],
  ['detartrer la cafetiere', ['acid', 'kettle']],
  ['Kühlschrankfächer auswischen', ['fridge']],
  ['Kuehlschrank', ['fridge']],
  ['FIRINI TEMİZLE', ['ovenCleaner']],
  ['camasir suyuyla sil', ['bleach']],
  ['Run the oven self-clean', ['selfClean']],
  ['Water the plants', []],
  ['Regar las plantas', []],
  ['Arroser les plantes', []],
  ['Pflanzen gießen', []],
  ['Çiçekleri sula', []],
  ['Wait four minutes and set it aside', []],
  ['', []],
])('suggests for %j: %j', (name, hazards) => {
  expect(suggestedFor(name)).toEqual(hazards);
});

it('reads the steps too, but never joins words of different lines', () => {
  expect(suggestHazards(['Spring clean', 'Get the ladder'], [])).toEqual(['ladder']);
  expect(suggestHazards(['Pick up the floor', 'Wash the cups'], [])).toEqual([]);
});

it('leaves out what the task already has or covers', () => {
  expect(suggestHazards(['Spray bleach on the mould'], ['bleach'])).toEqual(['mould']);
});

// The names and their labels are model-written, after the word lists were fixed. Do not tune the lists on them.
describe('held-out names', () => {
  const risky = heldOut.filter(({ hazard }) => hazard !== null);
  const harmless = heldOut.filter(({ hazard }) => hazard === null);
  const hits = risky.filter(({ name, hazard }) => suggestedFor(name).includes(hazard!)).length;
  const falseAlarms = harmless.filter(({ name }) => suggestedFor(name).length > 0).length;

  it(`finds the hazard in at least 90% (${hits} of ${risky.length})`, () => {
    expect(hits / risky.length).toBeGreaterThanOrEqual(0.9);
  });

  it(`raises a false alarm in under 10% (${falseAlarms} of ${harmless.length})`, () => {
    expect(falseAlarms / harmless.length).toBeLessThan(0.1);
  });
});
