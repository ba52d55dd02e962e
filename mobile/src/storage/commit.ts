import { compareText, groupBy } from '@hcs/core/collections';
import { completionOrder } from '@hcs/core/planner/schedule';
import { isTombstone, parentOf } from '@hcs/core/records/family';
import { LIMITS } from '@hcs/core/records/limits';
import type { Change, Completion, Day, RecordOf, RecordType, Session, Task } from '@hcs/core/records/model';
import { liveOrUndefined } from './changeSet';
import type { Edit } from './changeSet';
import type { Draft } from './draft';
import { WriteRefused } from './failures';
import { settle } from './settle';
import { CLEANED_ON } from './snapshot';
import type { SqlValue } from './sql';
import { isOpenAssignment } from './state';
import type { Stored } from './state';

// Each statement takes all its rows as one JSON array, so a thousand records cost one crossing to SQLite's thread.
const UPSERT_RECORDS = `INSERT OR REPLACE INTO records
  SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6 FROM json_each(?)`;
const REFS = '(type, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))';
const ENQUEUE = `INSERT INTO outbox (type, id) SELECT value ->> 0, value ->> 1 FROM json_each(?) ORDER BY key
  ON CONFLICT (type, id) DO UPDATE SET version = version + 1`;
const UPSERT_DOCS = 'INSERT OR REPLACE INTO docs SELECT value ->> 0, value ->> 1 FROM json_each(?)';
const LAST_COMPLETIONS = 'last_completions WHERE task_id IN (SELECT value FROM json_each(?))';
const FIND_LAST_COMPLETIONS = `INSERT INTO last_completions SELECT * FROM (
    SELECT task.value, (
      SELECT body FROM records INDEXED BY records_by_parent
      WHERE type = 'completion' AND parent_id = task.value ORDER BY sort_key DESC LIMIT 1
    ) AS body FROM json_each(?) AS task
  ) WHERE body IS NOT NULL`;

function streakDayOf(change: Change | undefined, me: string): Day | null {
  const record = liveOrUndefined(change);
  return record?.type === 'session' && record.memberId === me && record.tasks.length > 0 ? record.day : null;
}

/** A housemate's session with no tasks is one whose shared work was undone. */
const isInHistory = (session: Session, me: string): boolean =>
  session.memberId === me || session.tasks.length > 0;

/** SQLite takes a record out of the array as JSON text, so it is not made text twice. */
type Row = (SqlValue | Change)[];

function rowOf(change: Change, me: string): Row {
  const record = liveOrUndefined(change);
  const sortKey =
    record?.type === 'completion'
      ? completionOrder(record)
      : record?.type === 'session' && isInHistory(record, me)
        ? record.startedAt
        : null;
  const parentId = parentOf(change)?.id ?? null;
  return [change.type, change.id, parentId, sortKey, streakDayOf(change, me), record ? 0 : 1, change];
}

async function saveRows(draft: Draft, edits: readonly Edit[], me: string): Promise<void> {
  const run = async (statement: string, rows: readonly Row[]): Promise<void> => {
    if (rows.length > 0) await draft.read.sql.all(statement, [JSON.stringify(rows)]);
  };
  const refsWhere = (wanted: (edit: Edit) => boolean): Row[] =>
    edits.filter(wanted).map(({ ref }) => [ref.type, ref.id]);

  await run(
    `DELETE FROM records WHERE ${REFS}`,
    refsWhere(({ after }) => !after),
  );
  // In the table's own order, so that a large batch goes through the file once.
  const kept = edits.flatMap(({ after }) => after ?? []);
  kept.sort((a, b) => compareText(a.type, b.type) || compareText(a.id, b.id));
  await run(
    UPSERT_RECORDS,
    kept.map((change) => rowOf(change, me)),
  );
  await run(
    `DELETE FROM outbox WHERE ${REFS}`,
    refsWhere(({ after, queued }) => !queued && !liveOrUndefined(after)),
  );
  await run(
    ENQUEUE,
    refsWhere(({ queued }) => queued),
  );
  await run(
    UPSERT_DOCS,
    Object.entries(draft.docs).map(([name, value]) => [name, JSON.stringify(value ?? null)]),
  );
}

async function refreshLastCompletions(
  draft: Draft,
  edits: readonly Edit[],
): Promise<Stored['lastCompletions']> {
  // Years of history arrive in pages, and none of it changes what was done last.
  const mayBeLatest = ({ before, after }: Edit): boolean => {
    const added = before ? undefined : (liveOrUndefined(after) as Completion | undefined);
    const last = added && draft.board.lastCompletions.get(added.taskId);
    return !last || completionOrder(added) > completionOrder(last);
  };
  const taskIds = new Set(
    edits
      .filter(mayBeLatest)
      .flatMap(({ before, after }) => [before, after].flatMap((copy) => (copy && parentOf(copy)?.id) ?? [])),
  );
  if (taskIds.size === 0) return draft.board.lastCompletions;

  const params = [JSON.stringify([...taskIds])];
  await draft.read.sql.all(`DELETE FROM ${LAST_COMPLETIONS}`, params);
  await draft.read.sql.all(FIND_LAST_COMPLETIONS, params);
  const latest = new Map(draft.board.lastCompletions);
  for (const taskId of taskIds) latest.delete(taskId);
  for (const done of await draft.read.bodies<Completion>(`SELECT body FROM ${LAST_COMPLETIONS}`, params))
    latest.set(done.taskId, done);
  return latest;
}

async function refreshCleanedOn(
  draft: Draft,
  edits: readonly Edit[],
  me: string,
): Promise<Stored['cleanedOn']> {
  if (edits.every(({ before, after }) => streakDayOf(before, me) === streakDayOf(after, me))) {
    return draft.board.cleanedOn;
  }
  const [row] = (await draft.read.sql.all(CLEANED_ON)) as [{ days: string }];
  return JSON.parse(row.days) as Day[];
}

function refuseCrowdedRooms(draft: Draft, tasks: ReadonlyMap<string, Task>): void {
  const added = draft.operations.flatMap(({ does, record }) =>
    does === 'put' && record.type === 'task' && !draft.board.tasks.has(record.id) ? [record.roomId] : [],
  );
  if (added.length === 0) return;
  const byRoom = groupBy(tasks.values(), (task) => task.roomId);
  if (added.some((roomId) => (byRoom.get(roomId)?.length ?? 0) > LIMITS.tasksPerRoom)) {
    throw new WriteRefused('tooManyTasks');
  }
}

/** Checks a draft and saves it inside the caller's transaction. Returns what memory should hold once that commits. */
export async function commit(draft: Draft): Promise<Stored> {
  const { board } = draft;
  const edits = [...(await settle(draft)).edits.values()];
  const editsOf = groupBy(edits, ({ ref }) => ref.type);
  const docs = Object.keys(draft.docs).length > 0 ? { ...board.docs, ...draft.docs } : board.docs;

  const updated = <T extends RecordType>(
    type: T,
    held: ReadonlyMap<string, RecordOf<T>>,
    belongs = (change: Change): boolean => !isTombstone(change),
  ): ReadonlyMap<string, RecordOf<T>> => {
    if (!editsOf.has(type)) return held;
    const next = new Map(held);
    for (const { ref, after } of editsOf.get(type) ?? []) {
      if (after && belongs(after)) next.set(ref.id, after as RecordOf<T>);
      else next.delete(ref.id);
    }
    return next;
  };
  const tasks = updated('task', board.tasks);
  refuseCrowdedRooms(draft, tasks);
  await saveRows(draft, edits, docs.memberId);

  const revisions = { ...board.revisions };
  for (const type of editsOf.keys()) revisions[type] = (revisions[type] ?? 0) + 1;
  return {
    today: board.today,
    rooms: updated('room', board.rooms),
    tasks,
    shifts: updated('shift', board.shifts),
    openAssignments: updated('assignment', board.openAssignments, isOpenAssignment),
    lastCompletions: await refreshLastCompletions(draft, editsOf.get('completion') ?? []),
    cleanedOn: await refreshCleanedOn(draft, editsOf.get('session') ?? [], docs.memberId),
    docs,
    revisions,
  };
}
