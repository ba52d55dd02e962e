import { compareText } from '../collections';
import type { Step, Task } from '../records/model';

/** The user's steps of a task, in order. Steps from before the latest reset no longer count. */
export function currentSteps(task: Pick<Task, 'generation'>, stored: readonly Step[]): Step[] {
  return stored
    .filter((step) => step.generation === task.generation)
    .sort((a, b) => a.order - b.order || compareText(a.id, b.id));
}
