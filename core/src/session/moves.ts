import type { RunningSession, SessionView } from './model';
import { isDone, isUnfinished, placeOf, pointedFrom, ticksOf } from './progress';
import type { Work } from './work';

// Each move returns the session itself when it does not apply, so a repeated or late tap changes nothing.

function without(ids: readonly string[], unwanted: string | null): string[] {
  return ids.filter((id) => id !== unwanted);
}

/** Whichever task was last touched is the one in hand, so a change of view lands on it. */
function takeUp(session: RunningSession, taskId: string): RunningSession {
  return { ...session, currentId: taskId, skippedIds: without(session.skippedIds, taskId) };
}

export function toggleStep(session: RunningSession, work: Work, stepId: string): RunningSession {
  const taskId = work.planned.task.id;
  if (!isUnfinished(session, taskId) || !work.steps.some(({ id }) => id === stepId)) return session;

  const { ticked, takenBack } = ticksOf(session, taskId);
  const next = ticked.includes(stepId)
    ? { ticked: without(ticked, stepId), takenBack: [...takenBack, stepId] }
    : { ticked: [...ticked, stepId], takenBack: without(takenBack, stepId) };
  const toggled = { ...session, ticks: { ...session.ticks, [taskId]: next } };
  // Focus Mode ticks another task's step only in the prompt on leaving, which must not turn the page.
  return session.view === 'checklist' ? takeUp(toggled, taskId) : toggled;
}

function moveOnFrom(session: RunningSession, taskId: string): RunningSession {
  const read = { ...session, editedIds: without(session.editedIds, taskId) };
  return session.currentId === taskId ? pointedFrom(read, placeOf(session, taskId)) : read;
}

export function completeTask(session: RunningSession, work: Work, completionId: string): RunningSession {
  const { task, room } = work.planned;
  if (!isUnfinished(session, task.id)) return session;
  const stepsTicked = ticksOf(session, task.id).ticked.length;
  const entry = { taskId: task.id, completionId, name: task.name, roomName: room.name, stepsTicked };
  const skippedIds = without(session.skippedIds, task.id);
  return moveOnFrom({ ...session, done: [...session.done, entry], skippedIds }, task.id);
}

/** The task comes back with its ticks. */
export function reopenTask(session: RunningSession, taskId: string): RunningSession {
  if (!isDone(session, taskId)) return session;
  return takeUp({ ...session, done: session.done.filter((entry) => entry.taskId !== taskId) }, taskId);
}

export function skipTask(session: RunningSession, taskId: string): RunningSession {
  if (session.currentId !== taskId) return session;
  return moveOnFrom({ ...session, skippedIds: [...session.skippedIds, taskId] }, taskId);
}

/** Takes the one offer of a second pass. Tasks skipped again are not offered again. */
export function returnToSkipped(session: RunningSession): RunningSession {
  if (session.currentId !== null || session.skippedIds.length === 0) return session;
  return pointedFrom({ ...session, skippedIds: [], skippedOffered: true }, 0);
}

/** The checklist has no Skip, so what it showed as still to do is still to do on coming back from it. */
export function changeView(session: RunningSession, view: SessionView): RunningSession {
  if (session.view === view) return session;
  return returnToSkipped({ ...session, view });
}

export function dismissNotes(session: RunningSession): RunningSession {
  return { ...session, departures: {}, editedIds: without(session.editedIds, session.currentId) };
}
