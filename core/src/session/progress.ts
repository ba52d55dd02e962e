import { sumOf } from '../collections';
import type { QueuedTask, RunningSession, TaskTicks } from './model';
import type { Work } from './work';

const UNTOUCHED: TaskTicks = { ticked: [], takenBack: [] };

export function ticksOf(session: RunningSession, taskId: string): TaskTicks {
  return session.ticks[taskId] ?? UNTOUCHED;
}

export function isDone(session: RunningSession, taskId: string): boolean {
  return session.done.some((entry) => entry.taskId === taskId);
}

/** Whether the task is in the session and still to do, skipped or not. */
export function isUnfinished(session: RunningSession, taskId: string): boolean {
  return session.queue.some(({ id }) => id === taskId) && !isDone(session, taskId);
}

export function unfinishedTasks(session: RunningSession): QueuedTask[] {
  const doneIds = new Set(session.done.map(({ taskId }) => taskId));
  return session.queue.filter(({ id }) => !doneIds.has(id));
}

export function isAllTicked(session: RunningSession, { planned, steps }: Work): boolean {
  return steps.length > 0 && ticksOf(session, planned.task.id).ticked.length === steps.length;
}

export function stepsTickedIn(session: RunningSession): number {
  return sumOf(Object.values(session.ticks), ({ ticked }) => ticked.length);
}

/** The 2 of "Task 2 of 3". */
export function placeOf(session: RunningSession, taskId: string): number {
  return session.queue.findIndex(({ id }) => id === taskId) + 1;
}

function roundFrom<Item>(items: readonly Item[], index: number): Item[] {
  return [...items.slice(index), ...items.slice(0, index)];
}

/** Points the session at the first task that is neither done nor skipped, looking onward from `index` and round. */
export function pointedFrom(session: RunningSession, index: number): RunningSession {
  const closed = new Set([...session.skippedIds, ...session.done.map(({ taskId }) => taskId)]);
  return {
    ...session,
    currentId: roundFrom(session.queue, index).find(({ id }) => !closed.has(id))?.id ?? null,
  };
}

/** What Focus Mode shows: a task, the one offer of the skipped tasks, or the ending. */
export function focusStageOf(session: RunningSession): 'task' | 'offer' | 'over' {
  if (session.currentId !== null) return 'task';
  return session.skippedIds.length > 0 && !session.skippedOffered ? 'offer' : 'over';
}

/** The first unticked step after the one last ticked, going round, so that a step passed over does not hold the marker. */
export function nextStepId(steps: readonly { id: string }[], ticked: readonly string[]): string | null {
  const from = steps.findIndex(({ id }) => id === ticked.at(-1)) + 1;
  return roundFrom(steps, from).find(({ id }) => !ticked.includes(id))?.id ?? null;
}
