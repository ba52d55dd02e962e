import { sameJson } from '../collections';
import { unionOfHazards } from '../records/merge';
import type { Step, Task, Unstamped } from '../records/model';
import type { TaskValues } from './checkForm';
import type { FormStep } from './form';

export interface TaskWithSteps {
  task: Task;
  /** The user's steps of the task's generation, in order. */
  steps: readonly Step[];
}

export interface StepWrites {
  put: Unstamped<Step>[];
  remove: Step[];
}

/** Lays the fields that the user changed over the task as it is now. Null when that changes nothing. */
export function editedTask(opened: Task, values: TaskValues, current: Task): Task | null {
  const rescheduled = values.frequency !== opened.frequency || values.customDays !== opened.customDays;
  const { frequency, customDays } = rescheduled ? values : current;
  const edited: Task = {
    ...current,
    name: values.name === opened.name ? current.name : values.name,
    minutes: values.minutes === opened.minutes ? current.minutes : values.minutes,
    energy: values.energy === opened.energy ? current.energy : values.energy,
    frequency,
    customDays,
    hazards: unionOfHazards(current.hazards, values.hazards),
  };
  return sameJson(edited, current) ? null : edited;
}

/** Whether the user did more to the order than delete steps and add some at the end. */
function wasRearranged(opened: readonly FormStep[], typed: readonly FormStep[]): boolean {
  const kept = new Set(typed.map(({ id }) => id));
  return opened.filter(({ id }) => kept.has(id)).some(({ id }, index) => typed[index]?.id !== id);
}

/** Deals out the order numbers that are already in use, so that a step that stays put is not written. */
function numbered(steps: readonly Unstamped<Step>[], inUse: readonly number[]): Unstamped<Step>[] {
  let last = -1;
  return steps.map((step, index) => {
    last = Math.max(last + 1, inUse[index] ?? 0);
    return { ...step, order: last };
  });
}

/**
 * Only what the user changed, laid over the steps as they are now, so that a housemate's edits of other steps
 * survive. A step that the user reworded while someone else removed it comes back as a new one.
 */
export function editedSteps(
  opened: readonly FormStep[],
  typed: readonly FormStep[],
  current: TaskWithSteps,
  newId: () => string,
): StepWrites {
  const openedText = new Map(opened.map(({ id, text }) => [id, text]));
  const stored = new Map(current.steps.map((step) => [step.id, step]));
  const { id: taskId, generation } = current.task;

  const mine = new Map<string, Unstamped<Step>>();
  for (const { id, text } of typed) {
    const step = stored.get(id);
    if (text === openedText.get(id)) {
      if (step) mine.set(id, step);
    } else {
      const base = step ?? { type: 'step', id: newId(), taskId, order: 0, locked: false, generation };
      mine.set(base.id, { ...base, text, origin: 'user' });
    }
  }

  const isDeleted = ({ id }: Step): boolean => openedText.has(id) && !mine.has(id);
  const kept = current.steps.filter((step) => !isDeleted(step));
  // A Map keeps each key where it was first set.
  const sequence = wasRearranged(opened, typed)
    ? new Map([...mine, ...kept.map((step) => [step.id, mine.get(step.id) ?? step] as const)])
    : new Map([...kept.map((step) => [step.id, step] as const), ...mine]);

  const inUse = kept.map(({ order }) => order);
  const put = numbered([...sequence.values()], inUse).filter(
    ({ id, text, order }) => text !== stored.get(id)?.text || order !== stored.get(id)?.order,
  );
  return { put, remove: current.steps.filter(isDeleted) };
}
