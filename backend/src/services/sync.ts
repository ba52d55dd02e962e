import { isDeepStrictEqual } from 'node:util';
import { keyOf, tombstoneOf } from '@hcs/core/records/family';
import type { Change } from '@hcs/core/records/model';
import { REFUSAL_CODES } from '@hcs/core/sync/errors';
import type { RefusedItem, SyncReply, SyncRequest } from '@hcs/core/sync/protocol';
import { ApiError, ERROR_MESSAGES } from '../apiError';
import type { Context } from '../context';
import { applyChange } from './applyChange';
import { copiesToLookFor, readBatch } from './batch';
import type { Refusal, ValidItem } from './batch';
import { writeBoard } from './board';
import type { Board } from './board';
import type { Caller } from './members';

/** Undoes the batch, so that the copies in the reply can be read from a board that it never touched. */
class BatchRefused extends ApiError {
  readonly refusals: Refusal[];

  constructor(refusals: Refusal[]) {
    super('invalidRecord');
    this.refusals = refusals;
  }
}

const textOrNull = (value: unknown): string | null => (typeof value === 'string' ? value : null);

async function describeRefusal(board: Board, refusal: Refusal): Promise<RefusedItem> {
  const { index, sent, code, message = ERROR_MESSAGES[code] } = refusal;
  let copy: Change | null = null;
  for (const ref of copiesToLookFor(refusal)) copy ??= (await board.find(ref))?.change ?? null;
  return { index, type: textOrNull(sent.type), id: textOrNull(sent.id), code, message, copy };
}

async function refuse(board: Board, refusals: Refusal[]): Promise<never> {
  const refused: RefusedItem[] = [];
  for (const refusal of refusals) refused.push(await describeRefusal(board, refusal));
  refused.sort((a, b) => a.index - b.index);
  // The codes are listed gravest first, so a locked step always makes the answer a 403.
  const gravest = refused.reduce((a, b) =>
    REFUSAL_CODES.indexOf(b.code) < REFUSAL_CODES.indexOf(a.code) ? b : a,
  );
  throw new ApiError(gravest.code, gravest.message, { refused, seq: board.seq });
}

async function applyAll({ limits }: Context, board: Board, items: ValidItem[]): Promise<Refusal[]> {
  const refusals: Refusal[] = [];
  for (const item of items) {
    const before = board.size;
    const code = await applyChange(board, item.change);
    const { records, bytes } = board.size;
    // Whatever does not make a full board larger is let through, so that it can be cleared.
    const overflows =
      (records > limits.recordsPerHousehold && records > before.records) ||
      (bytes > limits.bytesPerHousehold && bytes > before.bytes);
    if (code || overflows) refusals.push({ ...item, code: code ?? 'boardFull' });
  }
  return refusals;
}

async function correctionsFor(board: Board, items: ValidItem[]): Promise<Change[]> {
  const corrections = new Map<string, Change>();
  for (const { change, sent } of items) {
    // A record that is not there was dropped, because its parent is deleted.
    const held =
      (await board.find(change))?.change ??
      tombstoneOf(change, { updatedAt: board.now, updatedBy: change.updatedBy });
    if (!isDeepStrictEqual(held, sent)) corrections.set(keyOf(change), held);
  }
  return [...corrections.values()];
}

export async function syncBatch(context: Context, caller: Caller, request: SyncRequest): Promise<SyncReply> {
  const { valid, refusals: onSight } = readBatch(request.changes, caller.id);
  try {
    return await writeBoard(context, caller, request.householdId, async (board) => {
      const refusals = [...onSight, ...(await applyAll(context, board, valid))];
      if (refusals.length > 0) throw new BatchRefused(refusals);
      return { seq: board.seq, corrections: await correctionsFor(board, valid) };
    });
  } catch (error) {
    if (!(error instanceof BatchRefused)) throw error;
    return writeBoard(context, caller, request.householdId, (board) => refuse(board, error.refusals));
  }
}
