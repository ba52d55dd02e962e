import type { BoardRecord, Session } from '@hcs/core/records/model';
import type { RunningSession } from '@hcs/core/session/model';
import { workOf } from '@hcs/core/session/work';
import { saverFor } from '../actions/session/saver';
import type { Board } from '../storage/board';
import type { Draft } from '../storage/draft';

/** Copies a value with each old id replaced, be it a field, a key or the start of a locked step's id. */
type Rename = <T>(value: T) => T;

const ANY_ID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

function renamerFor(records: readonly BoardRecord[], newId: () => string): Rename {
  // Ids break ties between equal dates and positions, so the new ones sort as the old ones did.
  const oldIds = records.map(({ id }) => id).sort();
  const newIds = oldIds.map(() => newId()).sort();
  const fresh = new Map(oldIds.map((id, index) => [id, newIds[index]]));
  return (value) => JSON.parse(JSON.stringify(value).replace(ANY_ID, (id) => fresh.get(id) ?? id));
}

async function everythingIn(draft: Draft, roomIds: readonly string[]): Promise<BoardRecord[]> {
  const { read, board } = draft;
  const tasks = await read.children('task', roomIds);
  const taskIds = tasks.map(({ id }) => id);
  return [
    ...roomIds.flatMap((id) => board.rooms.get(id) ?? []),
    ...tasks,
    ...(await read.children('shift', roomIds)),
    ...(await read.children('step', taskIds)),
    // Undo edits the completion's session, and a former housemate's is not the user's to edit.
    ...(await read.children('completion', taskIds)).map((done) =>
      done.memberId === draft.me ? done : { ...done, sessionId: null },
    ),
  ];
}

/** A fingerprint covers step ids, and a stale one would have the session announce an edit that nobody made. */
async function renamedSession(
  draft: Draft,
  session: RunningSession,
  rename: Rename,
): Promise<RunningSession> {
  const { tasks } = draft.board.overview;
  const steps = await draft.read.steps(session.queue.flatMap(({ id }) => tasks.get(id)?.task ?? []));
  const queue = session.queue.map((seen) => {
    const planned = tasks.get(seen.id);
    const own = steps.get(seen.id) ?? [];
    if (!planned || workOf(planned, own).asQueued.fingerprint !== seen.fingerprint) return seen;
    return { ...seen, fingerprint: workOf(rename(planned), rename(own)).asQueued.fingerprint };
  });
  return rename({ ...session, queue });
}

async function putFreshIds(draft: Draft): Promise<void> {
  const { departure, plan, session, entering } = draft.board.docs;
  if (!departure) return;
  const records = await everythingIn(draft, departure.staleRoomIds);
  const rename = renamerFor(records, draft.newId);
  const history = await draft.read.bodies<Session>(`SELECT body FROM records WHERE type = 'session'`);

  for (const id of departure.staleRoomIds) draft.forget({ type: 'room', id });
  for (const record of rename([...records, ...history])) draft.accept(record);
  draft.setDoc('plan', rename(plan));
  draft.setDoc('entering', rename(entering ?? null));
  draft.setDoc('departure', { ...departure, staleRoomIds: [] });
  if (session.running) {
    draft.setDoc('session', { ...session, running: await renamedSession(draft, session.running, rename) });
  }
}

/**
 * Gives the private copy ids of its own, so that it cannot collide with the board that it came from. An open session
 * or editor holds on to ids, so this waits for something done on the household screens, where neither can be open.
 */
export async function renewIds(board: Board): Promise<void> {
  if (!board.state.docs.departure?.staleRoomIds.length) return;
  await saverFor(board).flush();
  await board.write(putFreshIds);
}
