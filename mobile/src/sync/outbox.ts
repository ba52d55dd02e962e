import { sumOf } from '@hcs/core/collections';
import { isTombstone } from '@hcs/core/records/family';
import { RECORD_TYPES } from '@hcs/core/records/model';
import type { Change, Session } from '@hcs/core/records/model';
import type { Board } from '../storage/board';
import type { Draft } from '../storage/draft';

/** A queue entry as it was read. A later edit raises `version`, so the reply to this one cannot remove it. */
export interface Outgoing {
  position: number;
  version: number;
  change: Change;
}

const PARENTS_FIRST = `CASE type ${RECORD_TYPES.map((type, rank) => `WHEN '${type}' THEN ${rank}`).join(' ')} END`;
const NEXT_BATCH = `SELECT position, version, body
  FROM (SELECT *, ${PARENTS_FIRST} AS rank FROM outbox ORDER BY rank, position LIMIT ?)
  CROSS JOIN records USING (type, id) ORDER BY rank, position`;
const DEQUEUE = `DELETE FROM outbox
  WHERE (position, version) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?)) RETURNING position`;
const QUEUE = 'INSERT OR IGNORE INTO outbox (type, id) SELECT type, id FROM records';
const LISTED = '(SELECT value FROM json_each(?))';
const UNDER = `INDEXED BY records_by_parent
  WHERE type IN ('task', 'step', 'completion', 'shift') AND parent_id IN ${LISTED}`;

/** What housemates may see of a session. One whose last shared task was undone goes up blank, to clear their copy. */
function sharedPartOf(session: Session, isShared: (taskId: string) => boolean): Session {
  const tasks = session.tasks.filter(({ taskId }) => isShared(taskId));
  const part = { ...session, tasks, stepsTicked: sumOf(tasks, ({ stepsTicked }) => stepsTicked) };
  return tasks.length > 0 ? part : { ...part, activeSeconds: 0, endedAt: session.startedAt };
}

const isSession = (change: Change): change is Session => change.type === 'session' && !isTombstone(change);

/** The next changes to upload, exactly as they may leave the device. */
export function nextBatch(board: Board, size: number): Promise<Outgoing[]> {
  return board.read(async (reader) => {
    const rows = await reader.sql.all<{ position: number; version: number; body: string }>(NEXT_BATCH, [
      size,
    ]);
    const batch = rows.map(({ body, ...entry }) => ({ ...entry, change: JSON.parse(body) as Change }));

    const { tasks } = board.state.overview;
    const gone = batch
      .flatMap(({ change }) => (isSession(change) ? change.tasks : []))
      .flatMap(({ taskId }) => (tasks.has(taskId) ? [] : [{ type: 'task' as const, id: taskId }]));
    // Only a shared task leaves a tombstone.
    const goneShared = new Set((gone.length > 0 ? await reader.changes(gone) : []).map(({ id }) => id));
    const isShared = (id: string): boolean => Boolean(tasks.get(id)?.room.householdId) || goneShared.has(id);

    return batch.map((entry) =>
      isSession(entry.change) ? { ...entry, change: sharedPartOf(entry.change, isShared) } : entry,
    );
  });
}

/** Removes the entries that have not been edited again since they were read, and returns their positions. */
export async function dequeue(draft: Draft, entries: readonly Outgoing[]): Promise<Set<number>> {
  const keys = JSON.stringify(entries.map(({ position, version }) => [position, version]));
  const removed = await draft.read.sql.all<{ position: number }>(DEQUEUE, [keys]);
  return new Set(removed.map(({ position }) => position));
}

function withTheirTasks(draft: Draft, roomIds: readonly string[]): string {
  const rooms = new Set(roomIds);
  const tasks = [...draft.board.tasks.values()].filter(({ roomId }) => rooms.has(roomId));
  return JSON.stringify([...roomIds, ...tasks.map(({ id }) => id)]);
}

export async function queueEverythingUnder(draft: Draft, roomIds: readonly string[]): Promise<void> {
  await draft.read.sql.all(`${QUEUE} ${UNDER}`, [withTheirTasks(draft, roomIds)]);
}

/** Queues the shared board again. Housemates' own work is left to them, since the server credits whoever sends it. */
export async function queueBoardAgain(draft: Draft): Promise<void> {
  const { sql } = draft.read;
  const roomIds = [...draft.board.rooms.values()].filter((room) => room.householdId).map(({ id }) => id);
  const parents = withTheirTasks(draft, roomIds);
  await sql.all(`${QUEUE} WHERE type = 'room' AND id IN ${LISTED} OR deleted AND type <> 'assignment'`, [
    parents,
  ]);
  await sql.all(`${QUEUE} ${UNDER} AND (type <> 'completion' OR body ->> 'memberId' = ?)`, [
    parents,
    draft.me,
  ]);
  await sql.all(
    `${QUEUE} WHERE type = 'session' AND body ->> 'memberId' = ? AND EXISTS (
       SELECT 1 FROM json_each(body, '$.tasks') AS done WHERE done.value ->> 'taskId' IN ${LISTED})`,
    [draft.me, parents],
  );
}
