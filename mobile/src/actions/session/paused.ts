import { isAbandoned } from '@hcs/core/session/clock';
import type { RunningSession } from '@hcs/core/session/model';
import { unfinishedTasks } from '@hcs/core/session/progress';
import { safetyBeforeLeaving } from '@hcs/core/session/prompts';
import type { OpenSafety } from '@hcs/core/session/prompts';
import { withUndoneReopened } from '@hcs/core/session/reconcile';
import type { Board } from '../../storage/board';
import { saverFor } from './saver';
import { EMPTY_SHELF, stockShelf } from './workShelf';
import { recordWrite } from './writes';

async function settlePaused(
  board: Board,
  closes: (session: RunningSession) => boolean,
): Promise<RunningSession | null> {
  const saver = saverFor(board);
  await saver.flush();
  const { running } = saver.latest;
  if (!running) return null;
  const recorded = await board.read((reader) => reader.record('session', running.id));
  if (saver.latest.running !== running) return settlePaused(board, closes);

  const session = withUndoneReopened(running, recorded);
  const waiting = closes(session) ? null : session;
  if (waiting !== running) {
    saver.hold({ ...saver.latest, running: waiting }, waiting ? [] : [recordWrite(session)]);
    await saver.flush();
  }
  return waiting;
}

/** Catches the paused session up with any Undo, and closes it if it is abandoned or all done. Returns it if it still waits. */
export function tidyPaused(board: Board): Promise<RunningSession | null> {
  return settlePaused(
    board,
    (session) => isAbandoned(session, board.now()) || unfinishedTasks(session).length === 0,
  );
}

/** The "Finish safely" steps that are still unticked on tasks which were begun. */
export async function leftUnsafe(board: Board, session: RunningSession): Promise<OpenSafety[]> {
  const begun = Object.keys(session.ticks).map((id) => ({ id }));
  const { work } = await stockShelf(board, begun, EMPTY_SHELF);
  return safetyBeforeLeaving(session, (taskId) => work.get(taskId));
}

/** Ends it at its last activity, without opening it. */
export async function finishPaused(board: Board): Promise<void> {
  await settlePaused(board, () => true);
}
