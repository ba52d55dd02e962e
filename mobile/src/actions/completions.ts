import type { Completion, Day, Room } from '@hcs/core/records/model';
import type { Board } from '../storage/board';
import type { Draft } from '../storage/draft';
import { WriteRefused } from '../storage/failures';

/** Puts a completion in the draft and returns its id. Doing the same again, as a double tap does, returns the first. */
export function putCompletion(draft: Draft, taskId: string, day: Day, sessionId: string | null): string {
  if (day > draft.today) throw new WriteRefused('futureDay');
  const last = draft.board.lastCompletions.get(taskId);
  if (last?.day === day && last.sessionId === sessionId && last.memberId === draft.me) return last.id;

  const id = draft.newId();
  draft.put({ type: 'completion', id, taskId, day, recordedAt: draft.now, memberId: draft.me, sessionId });
  return id;
}

export function markDoneOn(board: Board, taskId: string, day: Day): Promise<string> {
  return board.write((draft) => putCompletion(draft, taskId, day, null));
}

/** On a shared board people undo only their own work, because it also counts for their streak. */
export function mayUndo(completion: Completion, room: Room, me: string): boolean {
  return room.householdId === null || completion.memberId === me;
}

/** Deletes a completion and takes it out of its session, which corrects History and the streak. */
async function removeCompletion(draft: Draft, completionId: string): Promise<void> {
  const completion = await draft.read.record('completion', completionId);
  const planned = completion && draft.board.overview.tasks.get(completion.taskId);
  if (!completion || !planned) return;
  if (!mayUndo(completion, planned.room, draft.me)) throw new WriteRefused('notYourCompletion');

  draft.remove(completion);
  const session = completion.sessionId ? await draft.read.record('session', completion.sessionId) : null;
  if (session)
    draft.put({ ...session, tasks: session.tasks.filter((done) => done.completionId !== completionId) });
}

export function undoCompletion(board: Board, completionId: string): Promise<void> {
  return board.write((draft) => removeCompletion(draft, completionId));
}
