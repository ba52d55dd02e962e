import type { Session } from '../records/model';
import type { Departure, QueuedTask, RunningSession } from './model';
import { reopenTask } from './moves';
import { placeOf, pointedFrom, unfinishedTasks } from './progress';
import type { FindWork, Work } from './work';

/** "Done earlier" on a day so long ago that the task is still due does not take it out of the session. */
function wasDoneElsewhere(session: RunningSession, seen: QueuedTask, { planned }: Work): boolean {
  const { lastDone, state } = planned;
  if (!lastDone || lastDone.day <= (seen.lastDoneOn ?? '')) return false;
  return lastDone.day >= session.day || state === 'fine';
}

function withDeparture(session: RunningSession, gone: QueuedTask, why: Departure): RunningSession {
  const { name, count } = session.departures[why] ?? { name: gone.name, count: 0 };
  const staying = (id: string): boolean => id !== gone.id;
  const left = {
    ...session,
    queue: session.queue.filter(({ id }) => staying(id)),
    skippedIds: session.skippedIds.filter(staying),
    editedIds: session.editedIds.filter(staying),
    departures: { ...session.departures, [why]: { name, count: count + 1 } },
  };
  return session.currentId === gone.id ? pointedFrom(left, placeOf(session, gone.id) - 1) : left;
}

/** Ticks stay on steps that were reworded or moved, and go with steps that were removed. */
function withChanges(session: RunningSession, seen: QueuedTask, work: Work): RunningSession {
  const now = work.asQueued;
  const edited = now.fingerprint !== seen.fingerprint;
  if (!edited && now.lastDoneOn === seen.lastDoneOn) return session;

  const queue = session.queue.map((entry) => (entry.id === seen.id ? now : entry));
  const editedIds = edited ? [...new Set([...session.editedIds, seen.id])] : session.editedIds;
  const old = session.ticks[seen.id];
  if (!old) return { ...session, queue, editedIds };

  const exists = (stepId: string): boolean => work.steps.some(({ id }) => id === stepId);
  const kept = { ticked: old.ticked.filter(exists), takenBack: old.takenBack.filter(exists) };
  return { ...session, queue, editedIds, ticks: { ...session.ticks, [seen.id]: kept } };
}

/**
 * An Undo on Task Detail takes the task out of the saved Session record. It then rejoins the queue, without
 * taking the place of the one in hand. Ask only when every Done of this session has been saved.
 */
export function withUndoneReopened(
  session: RunningSession,
  recorded: Pick<Session, 'tasks'> | null,
): RunningSession {
  const standing = new Set(recorded?.tasks.map(({ completionId }) => completionId));
  return session.done
    .filter(({ completionId }) => !standing.has(completionId))
    .reduce(
      (next, { taskId }) => ({ ...reopenTask(next, taskId), currentId: next.currentId ?? taskId }),
      session,
    );
}

/** Brings the unfinished tasks up to date with the board. Returns the session itself if none has changed. */
export function reconcile(session: RunningSession, findWork: FindWork): RunningSession {
  return unfinishedTasks(session).reduce((next, seen) => {
    const work = findWork(seen.id);
    if (!work) return withDeparture(next, seen, 'deleted');
    // The board still holds this session's own Done, whose Undo is on its way there.
    if (work.planned.lastDone?.sessionId === session.id) return next;
    if (wasDoneElsewhere(next, seen, work)) return withDeparture(next, seen, 'doneElsewhere');
    return withChanges(next, seen, work);
  }, session);
}
