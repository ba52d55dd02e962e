import type { Assignment } from '@hcs/core/records/model';
import type { Board } from '../storage/board';
import type { Draft } from '../storage/draft';
import { WriteRefused } from '../storage/failures';
import type { Reader } from '../storage/reader';

/** Those for the user and then those from the user, each with the open ones first and then the newest. */
export function ownAssignments(reader: Reader, me: string): Promise<Assignment[]> {
  return reader.bodies(
    `SELECT body FROM records WHERE type = 'assignment' AND ? IN (body ->> 'toMember', body ->> 'fromMember')
     ORDER BY body ->> 'toMember' <> ?, body ->> 'status' IN ('rejected', 'done'), body ->> 'createdAt' DESC`,
    [me, me],
  );
}

/** One that has closed meanwhile is left as it is. */
function changeOpen(
  board: Board,
  id: string,
  change: (draft: Draft, open: Assignment) => void,
): Promise<void> {
  return board.write((draft) => {
    const open = draft.board.openAssignments.get(id);
    if (open) change(draft, open);
  });
}

/** Taking a task oneself needs no answer. A task that already has an open assignment keeps it. */
export function assignTask(board: Board, taskId: string, toMember: string): Promise<void> {
  return board.write((draft) => {
    const { overview, openAssignments } = draft.board;
    if (!overview.tasks.get(taskId)?.room.householdId) throw new WriteRefused('gone');
    if ([...openAssignments.values()].some((open) => open.taskId === taskId)) return;
    const status = toMember === draft.me ? 'accepted' : 'pending';
    const people = { fromMember: draft.me, toMember };
    draft.put({ type: 'assignment', id: draft.newId(), taskId, ...people, status, createdAt: draft.now });
  });
}

export function answerAssignment(board: Board, id: string, status: 'accepted' | 'rejected'): Promise<void> {
  return changeOpen(board, id, (draft, open) => draft.put({ ...open, status }));
}

export function withdrawAssignment(board: Board, id: string): Promise<void> {
  return changeOpen(board, id, (draft, open) => draft.remove(open));
}

export function markOutcomesSeen(board: Board): Promise<void> {
  return board.write((draft) => draft.setDoc('unseenOutcomes', []));
}
