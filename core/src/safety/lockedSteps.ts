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

/** Each step with the hazards that call for it. */
type Needs = Map<StepKey, HazardKey[]>;

function need(needs: Needs, key: StepKey, causes: readonly HazardKey[]): void {
  needs.set(key, [...(needs.get(key) ?? []), ...causes]);
}

function fold(needs: Needs, parts: readonly StepKey[], into: StepKey): void {
  for (const part of parts) {
    need(needs, into, needs.get(part) ?? []);
    needs.delete(part);
  }
}

function neededSteps(hazards: readonly HazardKey[]): Needs {
  const needs: Needs = new Map();
  for (const hazard of hazards) {
    for (const key of HAZARDS[hazard].steps) need(needs, key, [hazard]);
  }
  for (const key of [...needs.keys()]) fold(needs, STANDS_IN_FOR[key] ?? [], key);
  return needs;
}

/** The same on every device and on the server, whatever the language. */
export function lockedStepsOf(task: Pick<Task, 'id' | 'hazards'>): LockedSteps {
  const hazards = hazardKeysOf(task.hazards);
  const needed = neededSteps(hazards);
  for (const { key, parts } of JOINED_STEPS) {
    if (needed.size > READABLE_STEP_COUNT && parts.every((part) => needed.has(part)))
      fold(needed, parts, key);
  }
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

/** The warnings that would be new on a task with the `present` hazards, in order and before any are joined. */
export function stepsAddedBy(hazard: HazardKey, present: readonly string[]): StepKey[] {
  const before = neededSteps(hazardKeysOf(present));
  const after = neededSteps(hazardKeysOf([...present, hazard]));
  return [...STEPS_BEFORE, ...STEPS_AFTER].filter((key) => after.has(key) && !before.has(key));
}
