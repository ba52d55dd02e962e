import { SHIPPED_LANGUAGES } from '../languages';
import { BUILT_IN_FREQUENCIES, BUILT_IN_ROOM_KINDS, ENERGY_LEVELS } from '../records/model';
import { minutesField, stepTextField, taskNameField } from '../records/fields';
import { HAZARD_IDS } from '../safety/hazards';
import { lockedStepsOf, READABLE_STEP_COUNT } from '../safety/lockedSteps';
import { suggestHazards } from '../safety/suggestions';
import { clashesAmong } from '../safety/warnings';
import { loadTemplates } from './catalogue';

it.each(BUILT_IN_ROOM_KINDS)(
  'offers eight or more for the %s, with three or four basics, one of them quick',
  async (kind) => {
    const templates = (await loadTemplates('en')).filter(({ roomKind }) => roomKind === kind);
    const basics = templates.filter(({ basic }) => basic);
    expect(templates.length).toBeGreaterThanOrEqual(8);
    expect([3, 4]).toContain(basics.length);
    expect(Math.min(...basics.map(({ minutes }) => minutes))).toBeLessThanOrEqual(5);
  },
);

it('has a monthly "Descale kettle" among the kitchen basics', async () => {
  expect(await loadTemplates('en')).toContainEqual(
    expect.objectContaining({
      name: 'Descale kettle',
      roomKind: 'kitchen',
      basic: true,
      frequency: 'monthly',
    }),
  );
});

it('uses only hazards that exist, never drain cleaner, and at most four locked steps', async () => {
  for (const template of await loadTemplates('en')) {
    const { before, after } = lockedStepsOf(template);
    expect(HAZARD_IDS).toEqual(expect.arrayContaining(template.hazards));
    expect(template.hazards).not.toContain('drainCleaner');
    expect(clashesAmong([template])).toEqual([]);
    expect(before.length + after.length).toBeLessThanOrEqual(READABLE_STEP_COUNT);
  }
});

describe.each(SHIPPED_LANGUAGES)('in %s', (language) => {
  it('makes valid tasks, with as many steps as in English', async () => {
    const [templates, english] = await Promise.all([loadTemplates(language), loadTemplates('en')]);
    expect(templates.map(({ steps }) => steps.length)).toEqual(english.map(({ steps }) => steps.length));
    expect(new Set(templates.map(({ name }) => name)).size).toBe(templates.length);
    for (const { roomKind, name, minutes, energy, frequency, steps } of templates) {
      expect(BUILT_IN_ROOM_KINDS).toContain(roomKind);
      expect(ENERGY_LEVELS).toContain(energy);
      expect(BUILT_IN_FREQUENCIES).toContain(frequency);
      expect(minutesField.parse(minutes)).toBe(minutes);
      expect(taskNameField.parse(name)).toBe(name);
      expect(steps.map((text) => stepTextField.parse(text))).toEqual(steps);
    }
  });

  it('suggests no hazard for the name of a harmless template', async () => {
    const harmless = (await loadTemplates(language)).filter(({ hazards }) => hazards.length === 0);
    expect(harmless.filter(({ name }) => suggestHazards([name], []).length > 0)).toEqual([]);
  });
});
