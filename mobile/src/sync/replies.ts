import { sameJson } from '@hcs/core/collections';
import { keyOf } from '@hcs/core/records/family';
import type { Change } from '@hcs/core/records/model';
import type { RefusalCode } from '@hcs/core/sync/errors';
import { BACKLOG_PARTS } from '@hcs/core/sync/protocol';
import type { Page, RefusedItem, SyncReply } from '@hcs/core/sync/protocol';
import type { Draft } from '../storage/draft';
import { takeIn, takeInMissing } from './incoming';
import type { AssignmentEvent, SyncPlace } from './model';
import { dequeue, queueBoardAgain } from './outbox';
import type { Outgoing } from './outbox';

export interface Applied {
  events: AssignmentEvent[];
  /** Whether the feed now holds something that the device has not read. */
  behind: boolean;
}

export const NOTHING_NEW: Applied = { events: [], behind: false };
const GAP: Applied = { events: [], behind: true };

/** Nothing is wrong with the user's work here: the server cannot take it. It leaves the queue, but not the device. */
const KEPT_ON_DEVICE: readonly RefusalCode[] = ['boardFull', 'parentMissing', 'invalidRecord'];

export async function applyPage(draft: Draft, place: SyncPlace, page: Page): Promise<Applied> {
  if (page.seq <= place.cursor) return NOTHING_NEW;
  if (page.since > place.cursor) return GAP;
  draft.setDoc('syncPlace', { ...place, cursor: page.seq });
  // An equal household under a new identity would have every due date worked out again.
  if (!sameJson(page.household, draft.board.docs.household)) draft.setDoc('household', page.household);
  return { events: await takeIn(draft, page.changes), behind: page.more };
}

/** A frame that was overtaken by the reply to an upload could put back what that upload replaced. */
export async function applyFrame(draft: Draft, place: SyncPlace, page: Page): Promise<Applied> {
  return place.cursor < page.seq && page.seq < place.acknowledged ? GAP : applyPage(draft, place, page);
}

export async function applyBacklog(draft: Draft, place: SyncPlace, page: Page): Promise<Applied> {
  if (!place.backlog) return NOTHING_NEW;
  const { part, until } = place.backlog;
  const nextPart = BACKLOG_PARTS[BACKLOG_PARTS.indexOf(part) + 1];
  const backlog = page.more
    ? { part, since: page.seq, until }
    : nextPart && { part: nextPart, since: 0, until };
  draft.setDoc('syncPlace', { ...place, backlog: backlog ?? null });
  await takeInMissing(draft, page.changes);
  return NOTHING_NEW;
}

/** While records were queued the feed's news of them was passed over, so whatever came after `seq` is read again. */
async function settleAt(draft: Draft, place: SyncPlace, seq: number, copies: Change[]): Promise<Applied> {
  draft.setDoc('syncPlace', { ...place, cursor: Math.min(place.cursor, seq), acknowledged: seq });
  return { events: await takeIn(draft, copies), behind: place.cursor > seq };
}

export async function applyReceipt(
  draft: Draft,
  place: SyncPlace,
  batch: readonly Outgoing[],
  { seq, corrections }: SyncReply,
): Promise<Applied> {
  await dequeue(draft, batch);
  return settleAt(draft, place, seq, corrections);
}

export type Refused = RefusedItem & { entry: Outgoing };

/** Drops only the refused items and restores the server's copies. The rest of the batch stays queued. */
export async function applyRefusal(
  draft: Draft,
  place: SyncPlace,
  refused: readonly Refused[],
  seq: number,
): Promise<Applied> {
  const dropped = await dequeue(
    draft,
    refused.map(({ entry }) => entry),
  );
  const others: Change[] = [];
  for (const { entry, code, copy } of refused) {
    if (!dropped.has(entry.position)) continue;
    if (copy && keyOf(copy) === keyOf(entry.change) && copy.type !== 'session') {
      draft.accept(copy);
      continue;
    }
    if (copy) others.push(copy);
    if (entry.change.type !== 'session' && !KEPT_ON_DEVICE.includes(code)) draft.forget(entry.change);
  }
  return settleAt(draft, place, seq, others);
}

/** The server was restored from a backup, and this device holds what it lost. */
export async function startOver(draft: Draft): Promise<Applied> {
  await queueBoardAgain(draft);
  draft.setDoc('syncPlace', { cursor: 0, acknowledged: 0, backlog: null });
  return GAP;
}
