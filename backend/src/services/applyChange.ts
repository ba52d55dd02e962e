import { CHILD_TYPES, isTombstone, parentOf, tombstoneOf } from '@hcs/core/records/family';
import { mergeCopies, unionOfHazards } from '@hcs/core/records/merge';
import type { BoardRecord, Change, Tombstone } from '@hcs/core/records/model';
import { refuseUnsafeWrite } from '@hcs/core/safety/guard';
import type { RefusalCode } from '@hcs/core/sync/errors';
import { answer, createAssignment, isAnswer, markDone, reopenAfterUndo } from './assignments';
import type { Board, Stored } from './board';
import { clampStamp, isReplay } from './stamps';

/** The member who alone may edit or delete a record, where there is one. */
function authorOf(record: BoardRecord): string | null {
  if (record.type === 'session') return record.memberId;
  return record.type === 'assignment' ? record.fromMember : null;
}

/** Overwrites the fields that are the server's to decide. `write.updatedBy` is the caller. */
function withServerFields(board: Board, write: BoardRecord, before: BoardRecord | undefined): BoardRecord {
  if (write.type === 'room') return { ...write, householdId: board.household.id };
  if (write.type !== 'completion' && write.type !== 'session') return write;
  return { ...write, memberId: before?.type === write.type ? before.memberId : write.updatedBy };
}

function refuseUnsafe(before: BoardRecord | undefined, write: BoardRecord): RefusalCode | null {
  const united =
    before?.type === 'task' && write.type === 'task'
      ? { ...write, hazards: unionOfHazards(before.hazards, write.hazards) }
      : write;
  // After the union, no hazard can be missing.
  return refuseUnsafeWrite(before, united) as RefusalCode | null;
}

async function applyDelete(
  board: Board,
  write: Tombstone,
  before?: BoardRecord,
): Promise<RefusalCode | null> {
  const author = before && authorOf(before);
  if (author && author !== write.updatedBy) return 'notAuthor';
  await board.put(clampStamp(write, await board.find(write), board.now).clamped);
  if (before?.type === 'completion') await reopenAfterUndo(board, before, write.updatedBy);
  return null;
}

async function applyNew(board: Board, write: BoardRecord): Promise<RefusalCode | null> {
  const { clamped, claims } = clampStamp(write, undefined, board.now);
  const parent = parentOf(write);
  const parentState = parent ? await board.stateOf(parent) : 'live';
  if (parentState === 'unknown') return 'parentMissing';
  if (parentState === 'deleted') {
    // Its own children may follow in a later batch, and must be dropped as quietly.
    if (CHILD_TYPES[write.type]) await board.put(tombstoneOf(write, clamped));
    return null;
  }

  const record = withServerFields(board, clamped, undefined);
  if (record.type === 'assignment') return createAssignment(board, record);
  await board.put(record, { claims });
  if (record.type === 'completion') await markDone(board, record);
  return null;
}

async function applyEdit(
  board: Board,
  write: BoardRecord,
  before: BoardRecord,
  stored: Stored,
): Promise<RefusalCode | null> {
  const unsafe = refuseUnsafe(before, write);
  if (unsafe) return unsafe;

  if (before.type === 'assignment' && write.type === 'assignment') {
    if (!isAnswer(write.status) || write.status === before.status) return null;
    const outcome = await answer(board, before, write.status, write.updatedBy);
    return outcome === 'notRecipient' ? outcome : null;
  }
  if (before.type === 'session' && authorOf(before) !== write.updatedBy) return 'notAuthor';

  // A replay loses on its stamp, but is still merged: a hazard that it brings must not be lost.
  const { clamped, claims } = isReplay(write, stored, board.now)
    ? { clamped: { ...write, updatedAt: new Date(0).toISOString() }, claims: stored.claims }
    : clampStamp(write, stored, board.now);
  const merged = mergeCopies(before, withServerFields(board, clamped, before));
  if (merged !== before) await board.put(merged, { claims });
  return null;
}

/** Applies one valid change whose `updatedBy` is the caller, or says why not. A write that loses is no refusal. */
export async function applyChange(board: Board, write: Change): Promise<RefusalCode | null> {
  const stored = await board.find(write);
  if (!stored) return isTombstone(write) ? applyDelete(board, write) : applyNew(board, write);
  const before = stored.change;
  if (isTombstone(before)) return null;
  return isTombstone(write) ? applyDelete(board, write, before) : applyEdit(board, write, before, stored);
}
