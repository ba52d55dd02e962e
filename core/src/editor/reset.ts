import { v5 as uuidFromName } from 'uuid';
import type { Instant, Step, Task, Unstamped } from '../records/model';
import type { Template } from '../templates/template';

export interface ResetPreview {
  going: string[];
  returning: string[];
  /** False when the steps already read as the originals do, in the same order. */
  changesAnything: boolean;
}

/** Null when the task came from a template that only a newer version has. */
export function originalSteps(task: Task, templates: readonly Template[]): string[] | null {
  if (task.templateId === null) return task.firstSteps;
  return templates.find(({ id }) => id === task.templateId)?.steps ?? null;
}

/** Counts repeats, so that a second "Rinse" is seen to go. */
function missingFrom(others: readonly string[], texts: readonly string[]): string[] {
  const unmatched = [...others];
  return texts.filter((text) => {
    const index = unmatched.indexOf(text);
    if (index >= 0) unmatched.splice(index, 1);
    return index < 0;
  });
}

export function previewReset(typed: readonly string[], originals: readonly string[]): ResetPreview {
  const shown = typed.map((text) => text.trim()).filter((text) => text !== '');
  return {
    going: missingFrom(originals, shown),
    returning: missingFrom(shown, originals),
    changesAnything: shown.length !== originals.length || shown.some((text, i) => text !== originals[i]),
  };
}

/**
 * The generation follows the clock, so that of two resets made apart the later one wins whole. Should they get
 * the same generation, they also get the same step ids, and still merge into one set.
 */
export function resetTask(
  task: Task,
  originals: readonly string[],
  now: Instant,
): { task: Task; steps: Unstamped<Step>[] } {
  const generation = Math.max(Date.parse(now), task.generation + 1);
  return {
    task: { ...task, generation },
    steps: originals.map((text, order) => ({
      type: 'step',
      id: uuidFromName(`${generation}/${order}`, task.id),
      taskId: task.id,
      text,
      order,
      locked: false,
      origin: task.templateId === null ? 'user' : 'template',
      generation,
    })),
  };
}
