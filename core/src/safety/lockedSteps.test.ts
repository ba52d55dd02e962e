import fc from 'fast-check';
import { SHIPPED_LANGUAGES } from '../languages';
import { stepTextField } from '../records/fields';
import { taskOfLockedStep } from './guard';
import { HAZARD_IDS, HAZARDS, JOINED_STEPS, STANDS_IN_FOR, STEPS_AFTER, STEPS_BEFORE } from './hazards';
import type { StepKey } from './hazards';
import { lockedStepsOf, stepsAddedBy } from './lockedSteps';
import { loadSafetyText } from './text';

const keysOf = (hazards: string[]) => {
  const { before, after } = lockedStepsOf({ id: 'task', hazards });
  return { before: before.map(({ key }) => key), after: after.map(({ key }) => key) };
};

/** The single warnings that a step gives. */
const saidBy = (key: StepKey): readonly StepKey[] =>
  JOINED_STEPS.find((joined) => joined.key === key)?.parts ?? [key, ...(STANDS_IN_FOR[key] ?? [])];

describe('locked steps', () => {
  it('wraps descaling a kettle in four steps', () => {
    expect(keysOf(['acid', 'appliance', 'kettle'])).toEqual({
      before: ['unplug', 'labelAcid'],
      after: ['boilFresh', 'store'],
    });
  });

  it('keeps steps short while there is room for them', () => {
    expect(keysOf(['acid'])).toEqual({ before: ['label', 'acidAlone'], after: ['rinse', 'store'] });
  });

  it('gives a harmless task none', () => {
    expect(keysOf([])).toEqual({ before: [], after: [] });
  });

  it.each(['fromTheFuture', 'constructor', 'unknown'])(
    'shows the general steps and an update note for %s',
    (hazard) => {
      expect(keysOf([hazard])).toEqual({ before: ['update', 'label', 'keepAway'], after: ['store'] });
    },
  );

  it('loses no warning and invents none, for any set of hazards', () => {
    fc.assert(
      fc.property(fc.shuffledSubarray(HAZARD_IDS), (hazards) => {
        const { before, after } = lockedStepsOf({ id: 'task', hazards });
        const shown = [...before, ...after];
        const needed = hazards.flatMap((hazard) => HAZARDS[hazard].steps).flatMap(saidBy);
        expect(new Set(shown.flatMap(({ key }) => saidBy(key)))).toEqual(new Set(needed));
        expect(new Set(shown.flatMap((step) => step.hazards))).toEqual(new Set(hazards));
        expect(shown.map(({ id }) => taskOfLockedStep(id))).toEqual(shown.map(() => 'task'));
        expect(lockedStepsOf({ id: 'task', hazards: [...hazards, ...hazards].sort() })).toEqual({
          before,
          after,
        });
      }),
      { seed: 3, numRuns: 500 },
    );
  });

  it('never shows a step beside one that already says it', () => {
    fc.assert(
      fc.property(fc.subarray(HAZARD_IDS), (hazards) => {
        const shown = Object.values(keysOf(hazards)).flat();
        for (const key of shown)
          expect(shown.filter((other) => saidBy(other).includes(key)).length).toBeLessThan(2);
      }),
      { seed: 3, numRuns: 500 },
    );
  });

  it('never moves a warning from before the work to after it', () => {
    for (const group of [STEPS_BEFORE, STEPS_AFTER]) {
      expect(group).toEqual(expect.arrayContaining(group.flatMap(saidBy)));
    }
  });

  it('tells what a hazard would add', () => {
    expect(stepsAddedBy('fridge', ['appliance'])).toEqual(['fridgeOn']);
    expect(stepsAddedBy('pods', ['bleach'])).toEqual(['storePods']);
    expect(stepsAddedBy('product', ['bleach'])).toEqual([]);
  });
});

describe.each(SHIPPED_LANGUAGES)('the catalogue in %s', (language) => {
  it('has a name and a one-sentence reason for every hazard', async () => {
    const { hazards } = await loadSafetyText(language);
    expect(Object.keys(hazards).sort()).toEqual(Object.keys(HAZARDS).sort());
    for (const { name, why } of Object.values(hazards)) {
      expect(name).toMatch(/^.{3,30}$/);
      expect(why).toMatch(/^[^.]{20,}\.$/);
    }
  });

  it('has distinct words for every step, within the limit of a step', async () => {
    const { steps } = await loadSafetyText(language);
    const texts = Object.values(steps);
    expect(Object.keys(steps).sort()).toEqual([...STEPS_BEFORE, ...STEPS_AFTER].sort());
    expect(new Set(texts).size).toBe(texts.length);
    expect(texts.filter((text) => !stepTextField.safeParse(text).success)).toEqual([]);
  });
});

it('shares no step between two languages', async () => {
  const all = (await Promise.all(SHIPPED_LANGUAGES.map(loadSafetyText))).flatMap(({ steps }) =>
    Object.values(steps),
  );
  expect(new Set(all).size).toBe(all.length);
});
