import { isTombstone, tombstoneOf } from '@hcs/core/records/family';
import { stampAfter } from '@hcs/core/records/merge';
import { OPEN_STATUSES } from '@hcs/core/records/model';
import type { Assignment, AssignmentStatus, Completion } from '@hcs/core/records/model';
import { idSchema } from '@hcs/core/records/schemas';
import type { RefusalCode } from '@hcs/core/sync/errors';
import { ApiError } from '../apiError';
import type { Context } from '../context';
import { OPEN, selectChildByLookup, selectLatestChild, selectOpen } from '../db/recordQueries';
import { writeBoard } from './board';
import type { Board } from './board';
import type { Caller } from './members';

export type Answer = 'accepted' | 'rejected';

export const isAnswer = (status: AssignmentStatus): status is Answer =>
  status === 'accepted' || status === 'rejected';

/** The lookup of a done assignment, from which Undo finds it and its earlier status. */
const doneBy = (completion: Completion, earlier: AssignmentStatus): string => `${completion.id}/${earlier}`;

async function findUnder(board: Board, taskId: string, lookup: string): Promise<Assignment | undefined> {
  const under = { household_id: board.household.id, type: 'assignment', parent_id: taskId } as const;
  const [row] = await selectChildByLookup(board.tx, { ...under, lookup });
  return row && (JSON.parse(row.body) as Assignment);
}

/** The server stamps these itself: statuses follow the rules here, not the members' clocks. */
async function setStatus(
  board: Board,
  assignment: Assignment,
  status: AssignmentStatus,
  { by, lookup }: { by: string; lookup?: string },
): Promise<Assignment> {
  const changed = { ...assignment, status, updatedAt: stampAfter(assignment, board.now), updatedBy: by };
  await board.put(changed, { lookup });
  return changed;
}

export async function markDone(board: Board, completion: Completion): Promise<void> {
  const open = await findUnder(board, completion.taskId, OPEN);
  if (!open) return;
  await setStatus(board, open, 'done', { by: completion.memberId, lookup: doneBy(completion, open.status) });
}

/** Undo takes back the `done`, unless the task has been assigned anew or either member has left. */
export async function reopenAfterUndo(board: Board, completion: Completion, by: string): Promise<void> {
  for (const status of OPEN_STATUSES) {
    const done = await findUnder(board, completion.taskId, doneBy(completion, status));
    if (!done || (await findUnder(board, completion.taskId, OPEN))) continue;
    const bothStay = [done.fromMember, done.toMember].every((id) => board.household.memberIds.includes(id));
    if (bothStay) await setStatus(board, done, status, { by });
  }
}

/** `write.updatedBy` is the caller. */
export async function createAssignment(board: Board, write: Assignment): Promise<RefusalCode | null> {
  const fromMember = write.updatedBy;
  if (!board.household.memberIds.includes(write.toMember)) return 'recipientNotMember';
  const status = write.toMember === fromMember && isAnswer(write.status) ? write.status : 'pending';
  if (status !== 'rejected' && (await findUnder(board, write.taskId, OPEN))) return 'alreadyAssigned';
  await board.put({ ...write, fromMember, status });

  // A queue sends completions before assignments. Both times are from one clock, so they show the true order.
  const under = { household_id: board.household.id, type: 'completion', parent_id: write.taskId } as const;
  const [row] = await selectLatestChild(board.tx, under);
  const latest = row && (JSON.parse(row.body) as Completion);
  if (latest?.memberId === fromMember && latest.recordedAt > write.createdAt) await markDone(board, latest);
  return null;
}

/** An accepted task can still be handed back. A rejected or done one stays as it is. */
export async function answer(
  board: Board,
  assignment: Assignment,
  status: Answer,
  by: string,
): Promise<Assignment | 'notRecipient'> {
  if (by !== assignment.toMember) return 'notRecipient';
  if (assignment.status === status || !OPEN_STATUSES.includes(assignment.status)) return assignment;
  return setStatus(board, assignment, status, { by });
}

export function answerById(
  context: Context,
  caller: Caller,
  id: string,
  status: Answer,
): Promise<Assignment> {
  return writeBoard(context, caller, undefined, async (board) => {
    const stored = idSchema.safeParse(id).success ? await board.find({ type: 'assignment', id }) : undefined;
    if (stored?.change.type !== 'assignment') throw new ApiError('notFound', 'Assignment not found');
    if (isTombstone(stored.change)) throw new ApiError('assignmentClosed');
    const outcome = await answer(board, stored.change, status, caller.id);
    if (outcome === 'notRecipient') throw new ApiError(outcome);
    if (outcome.status !== status) throw new ApiError('assignmentClosed');
    return outcome;
  });
}

/** What a departing member was asked to do is rejected, and what they asked of others is withdrawn. */
export async function closeAssignmentsOf(board: Board, memberId: string, by: string): Promise<void> {
  for (const { body } of await selectOpen(board.tx, {
    household_id: board.household.id,
    type: 'assignment',
  })) {
    const open = JSON.parse(body) as Assignment;
    if (open.toMember === memberId) {
      await setStatus(board, open, 'rejected', { by });
    } else if (open.fromMember === memberId) {
      await board.put(tombstoneOf(open, { updatedAt: stampAfter(open, board.now), updatedBy: by }));
    }
  }
}
