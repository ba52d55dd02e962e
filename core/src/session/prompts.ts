import { clashesOnReaching } from '../safety/warnings';
import type { Clash } from '../safety/warnings';
import type { RunningSession } from './model';
import { isUnfinished, placeOf, ticksOf } from './progress';
import type { FindWork, Work, WorkStep } from './work';

/** Locked steps of one task that a prompt lists. */
export interface OpenSafety {
  taskId: string;
  taskName: string;
  steps: readonly WorkStep[];
}

function unticked(session: RunningSession, work: Work, groups: readonly WorkStep['group'][]): OpenSafety[] {
  const { id: taskId, name: taskName } = work.planned.task;
  const { ticked } = ticksOf(session, taskId);
  const steps = work.steps.filter(({ id, group }) => groups.includes(group) && !ticked.includes(id));
  return steps.length > 0 ? [{ taskId, taskName, steps }] : [];
}

export function safetyBeforeDone(session: RunningSession, work: Work): OpenSafety[] {
  return unticked(session, work, ['before', 'after']);
}

/** Only once work has begun: a task that was never started has left no bucket to empty. */
export function safetyBeforeSkip(session: RunningSession, work: Work): OpenSafety[] {
  return ticksOf(session, work.planned.task.id).ticked.length > 0 ? unticked(session, work, ['after']) : [];
}

/** For Close and Finish. A skipped task has had its prompt. */
export function safetyBeforeLeaving(session: RunningSession, findWork: FindWork): OpenSafety[] {
  return Object.keys(session.ticks)
    .filter((taskId) => isUnfinished(session, taskId) && !session.skippedIds.includes(taskId))
    .flatMap((taskId) => {
      const work = findWork(taskId);
      return work ? safetyBeforeSkip(session, work) : [];
    });
}

/** The products that a task must not meet, among tasks above it in the list or already worked on out of turn. */
export function clashesAt(session: RunningSession, work: Work, findWork: FindWork): Clash[] {
  const { task } = work.planned;
  if (task.hazards.length === 0) return [];
  const earlierIds = new Set([
    ...session.queue.slice(0, placeOf(session, task.id)).map(({ id }) => id),
    ...session.done.map(({ taskId }) => taskId),
    ...Object.keys(session.ticks),
  ]);
  return clashesOnReaching(
    task,
    [...earlierIds].flatMap((id) => findWork(id)?.planned.task ?? []),
  );
}
