import type { PlannedTask } from '../planner/overview';
import type { Step, Task } from '../records/model';
import type { StepKey } from '../safety/hazards';
import { lockedStepsOf } from '../safety/lockedSteps';
import type { QueuedTask } from './model';

/** A locked step has a key into the safety text, so that it is shown in the reader's language. */
export type WorkStep =
  { id: string; group: 'own'; text: string } | { id: string; group: 'before' | 'after'; key: StepKey };

/** A task as it stands on the board now, with all its steps in the order in which they are done. */
export interface Work {
  planned: PlannedTask;
  steps: readonly WorkStep[];
  asQueued: QueuedTask;
}

/** Undefined for a task that no longer exists. */
export type FindWork = (taskId: string) => Work | undefined;

export function workOf(planned: PlannedTask, ownSteps: readonly Pick<Step, 'id' | 'text'>[]): Work {
  const { task, lastDone } = planned;
  const { before, after } = lockedStepsOf(task);
  const steps: WorkStep[] = [
    ...before.map(({ id, key }) => ({ id, key, group: 'before' as const })),
    ...ownSteps.map(({ id, text }) => ({ id, text, group: 'own' as const })),
    ...after.map(({ id, key }) => ({ id, key, group: 'after' as const })),
  ];
  const asQueued = {
    id: task.id,
    name: task.name,
    fingerprint: fingerprintOf(task, steps),
    lastDoneOn: lastDone?.day ?? null,
  };
  return { planned, steps, asQueued };
}

/** A 32-bit hash of what a session shows of a task. It only decides whether to say "this was edited". */
function fingerprintOf({ name, minutes }: Task, steps: readonly WorkStep[]): number {
  const shown = JSON.stringify([name, minutes, steps]);
  let hash = 0;
  for (let at = 0; at < shown.length; at++) hash = (Math.imul(hash, 31) + shown.charCodeAt(at)) | 0;
  return hash;
}
