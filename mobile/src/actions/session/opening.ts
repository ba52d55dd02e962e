import type { PlannedTask } from '@hcs/core/planner/overview';
import { LIMITS } from '@hcs/core/records/limits';
import type { Task } from '@hcs/core/records/model';
import { beginSession, handOver } from '@hcs/core/session/begin';
import { inWorkingOrder } from '@hcs/core/session/choosing';
import { isAbandoned, resumedAt } from '@hcs/core/session/clock';
import type { SessionView } from '@hcs/core/session/model';
import { unfinishedTasks } from '@hcs/core/session/progress';
import { reconcile } from '@hcs/core/session/reconcile';
import type { Board } from '../../storage/board';
import type { BoardState } from '../../storage/state';
import { tidyPaused } from './paused';
import { SessionRunner } from './runner';
import { saverFor } from './saver';
import { EMPTY_SHELF, stockShelf } from './workShelf';
import type { WorkShelf } from './workShelf';
import { recordWrite } from './writes';

/** Those of the tasks that still exist and are not read-only, in the order in which a session takes them. */
export function lineUp(
  { overview }: Pick<BoardState, 'overview'>,
  taskIds: readonly string[],
): PlannedTask[] {
  const present = [...new Set(taskIds)].flatMap((id) => overview.tasks.get(id) ?? []);
  return inWorkingOrder(present.filter(({ readOnly }) => !readOnly)).slice(0, LIMITS.tasksPerSession);
}

/** What the Safety Reminder is to speak of: the tasks to start or, with null, the paused session's. Null if there is nothing to open. */
export function tasksAhead(board: Board, startIds: readonly string[] | null): Task[] | null {
  if (startIds) {
    const tasks = lineUp(board.state, startIds).map(({ task }) => task);
    return tasks.length > 0 ? tasks : null;
  }
  const { running } = saverFor(board).latest;
  if (!running || isAbandoned(running, board.now())) return null;
  return unfinishedTasks(running).flatMap(({ id }) => board.state.tasks.get(id) ?? []);
}

/** Reads the steps while the reminder is being read, so that a session of hundreds of tasks opens at once. */
export function stockEarly(board: Board, startIds: readonly string[] | null): Promise<WorkShelf> {
  const tasks = startIds?.map((id) => ({ id })) ?? saverFor(board).latest.running?.queue ?? [];
  return stockShelf(board, tasks, EMPTY_SHELF);
}

/** Ends any paused session and begins another. Null if none of the tasks can be started any more. */
export async function startSession(
  board: Board,
  taskIds: readonly string[],
  view: SessionView,
  early: WorkShelf = EMPTY_SHELF,
): Promise<SessionRunner | null> {
  const paused = await tidyPaused(board);
  const shelf = await stockShelf(
    board,
    lineUp(board.state, taskIds).map(({ task }) => task),
    early,
  );
  if (shelf.work.size === 0) return null;

  const fresh = beginSession({
    id: board.newId(),
    now: board.now(),
    view,
    work: [...shelf.work.values()],
    rooms: board.state.overview.rooms,
    lastCleanedOn: board.state.cleanedOn.at(-1) ?? null,
  });
  if (!paused) return new SessionRunner(board, fresh, shelf);
  const both = handOver(paused, fresh, (taskId) => shelf.work.get(taskId));
  return new SessionRunner(board, both.fresh, shelf, [recordWrite(both.paused)]);
}

/** Null if no session is waiting. */
export async function resumeSession(
  board: Board,
  early: WorkShelf = EMPTY_SHELF,
): Promise<SessionRunner | null> {
  const paused = await tidyPaused(board);
  if (!paused) return null;
  const shelf = await stockShelf(board, paused.queue, early);
  const current = reconcile(paused, (taskId) => shelf.work.get(taskId));
  return new SessionRunner(board, resumedAt(current, board.now()), shelf);
}
