import type { Task } from '../records/model';
import { lockedStepId } from './guard';
import { HAZARDS, hazardKeysOf, JOINED_STEPS, STANDS_IN_FOR, STEPS_AFTER, STEPS_BEFORE } from './hazards';
import type { HazardKey, StepKey } from './hazards';

/** Past this many, people stop reading. More are still shown when a task needs them. */
export const READABLE_STEP_COUNT = 4;

/** Derived, never stored. Its words are `SafetyText.steps[key]`. */
export interface LockedStep {
  id: string;
  key: StepKey;
  /** The hazards that call for it. */
  hazards: HazardKey[];
}

export interface LockedSteps {
  before: LockedStep[];
  after: LockedStep[];
}

function neededSteps(hazards: readonly HazardKey[]): Map<StepKey, HazardKey[]> {
  const needed = new Map<StepKey, HazardKey[]>();
  const need = (key: StepKey, causes: readonly HazardKey[]): void => {
    needed.set(key, [...(needed.get(key) ?? []), ...causes]);
  };
  const fold = (parts: readonly StepKey[], into: StepKey): void => {
    for (const part of parts) {
      need(into, needed.get(part) ?? []);
      needed.delete(part);
    }
  };

  for (const hazard of hazards) {
    for (const key of HAZARDS[hazard].steps) need(key, [hazard]);
  }
  for (const key of [...needed.keys()]) fold(STANDS_IN_FOR[key] ?? [], key);
  for (const { key, parts } of JOINED_STEPS) {
    if (needed.size > READABLE_STEP_COUNT && parts.every((part) => needed.has(part))) fold(parts, key);
  }
  return needed;
}

/** The same on every device and on the server, whatever the language. */
export function lockedStepsOf(task: Pick<Task, 'id' | 'hazards'>): LockedSteps {
  const hazards = hazardKeysOf(task.hazards);
  const needed = neededSteps(hazards);
  const inOrder = (keys: readonly StepKey[]): LockedStep[] =>
    keys
      .filter((key) => needed.has(key))
      .map((key) => ({
        id: lockedStepId(task.id, key),
        key,
        hazards: hazards.filter((hazard) => needed.get(key)?.includes(hazard)),
      }));
  return { before: inOrder(STEPS_BEFORE), after: inOrder(STEPS_AFTER) };
}

/** The steps that would be new on a task with the `present` hazards, in the order in which they are done. */
export function stepsAddedBy(hazard: HazardKey, present: readonly string[]): StepKey[] {
  const before = neededSteps(hazardKeysOf(present));
  const after = neededSteps(hazardKeysOf([...present, hazard]));
  return [...STEPS_BEFORE, ...STEPS_AFTER].filter((key) => after.has(key) && !before.has(key));
}
