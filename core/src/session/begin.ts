import { dayOf, daysBetween } from '../planner/days';
import type { PlannedRoom } from '../planner/overview';
import type { Day } from '../records/model';
import type { RunningSession, SessionView } from './model';
import { isUnfinished } from './progress';
import { reconcile } from './reconcile';
import type { FindWork, Work } from './work';

const LONG_ABSENCE_DAYS = 14;

export interface Opening {
  id: string;
  now: Date;
  view: SessionView;
  /** In working order. */
  work: readonly Work[];
  rooms: readonly PlannedRoom[];
  /** The last day on which a session got a task done. */
  lastCleanedOn: Day | null;
}

export function beginSession({ id, now, view, work, rooms, lastCleanedOn }: Opening): RunningSession {
  const day = dayOf(now);
  const roomIds = new Set(work.map(({ planned }) => planned.room.id));
  const longAbsent = lastCleanedOn !== null && daysBetween(lastCleanedOn, day) >= LONG_ABSENCE_DAYS;
  return {
    id,
    day,
    startedAt: now.toISOString(),
    lastActiveAt: now.toISOString(),
    activeMs: 0,
    view,
    queue: work.map(({ asQueued }) => asQueued),
    currentId: work[0]?.planned.task.id ?? null,
    ticks: {},
    done: [],
    skippedIds: [],
    skippedOffered: false,
    editedIds: [],
    departures: {},
    scoresBefore: Object.fromEntries(
      rooms.filter(({ room }) => roomIds.has(room.id)).map(({ room, score }) => [room.id, score]),
    ),
    welcome: longAbsent ? 'returned' : null,
    lastMoment: null,
    overdueMentioned: false,
  };
}

/**
 * Starting afresh while a session is paused must not cost the user their place. Ticks on tasks that both
 * hold move to the new one, so that they are neither lost nor counted twice. `findWork` knows the new one's tasks.
 */
export function handOver(
  paused: RunningSession,
  fresh: RunningSession,
  findWork: FindWork,
): { paused: RunningSession; fresh: RunningSession } {
  // Meanwhile such a task may have lost steps or been done. Any other is left as the paused session knew it.
  const shared = { ...paused, queue: paused.queue.filter(({ id }) => findWork(id)) };
  const current = reconcile(shared, findWork);
  const moving = Object.fromEntries(
    Object.entries(current.ticks).filter(([id]) => isUnfinished(current, id)),
  );
  const staying = Object.fromEntries(Object.entries(paused.ticks).filter(([id]) => !moving[id]));
  const currentId = paused.currentId && moving[paused.currentId] ? paused.currentId : fresh.currentId;
  // A welcome after weeks away speaks of the first step, which is then behind the user.
  const welcome = Object.keys(moving).length === 0 ? fresh.welcome : null;
  return { paused: { ...paused, ticks: staying }, fresh: { ...fresh, ticks: moving, currentId, welcome } };
}
