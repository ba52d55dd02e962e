import { sameJson } from '@hcs/core/collections';
import { isTombstone, keyOf } from '@hcs/core/records/family';
import { unionOfHazards } from '@hcs/core/records/merge';
import type { Assignment, Change } from '@hcs/core/records/model';
import type { Draft } from '../storage/draft';
import type { AssignmentEvent } from './model';

interface Held {
  copy: Change;
  queued: boolean;
}

const HELD = `SELECT body, EXISTS (SELECT 1 FROM outbox WHERE outbox.type = records.type AND outbox.id = records.id) AS queued
  FROM json_each(?) AS ref CROSS JOIN records ON records.type = ref.value ->> 0 AND records.id = ref.value ->> 1`;

async function heldCopies(draft: Draft, changes: readonly Change[]): Promise<Map<string, Held>> {
  if (changes.length === 0) return new Map();
  const refs = JSON.stringify(changes.map(({ type, id }) => [type, id]));
  const rows = await draft.read.sql.all<{ body: string; queued: number }>(HELD, [refs]);
  const held = rows.map(({ body, queued }) => ({ copy: JSON.parse(body) as Change, queued: queued === 1 }));
  return new Map(held.map((entry) => [keyOf(entry.copy), entry]));
}

/** What the device should hold once it has seen the server's copy. */
function outcomeOf({ copy, queued }: Held, incoming: Change, me: string): Change {
  if (isTombstone(copy)) return copy;
  // The server has only the shared part of the user's session.
  if (copy.type === 'session' && copy.memberId === me) return copy;
  if (isTombstone(incoming) || !queued) return incoming;
  if (copy.type !== 'task' || incoming.type !== 'task') return copy;

  // The server settles the queued edit, but new locked steps and a reset must not wait for that.
  const generation = Math.max(copy.generation, incoming.generation);
  return { ...copy, hazards: unionOfHazards(copy.hazards, incoming.hazards), generation };
}

function isNews(assignment: Assignment, before: Change | undefined, me: string): boolean {
  const { status, fromMember, toMember, updatedBy } = assignment;
  if (updatedBy === me || (before && 'status' in before && before.status === status)) return false;
  if (status === 'pending') return toMember === me && !before;
  return fromMember === me && toMember !== me;
}

/** Stores the server's latest copies, and returns what the user should hear about. */
export async function takeIn(draft: Draft, changes: readonly Change[]): Promise<AssignmentEvent[]> {
  const held = await heldCopies(draft, changes);
  const deletedRooms = new Set(
    changes.filter((c) => c.type === 'room' && isTombstone(c)).map(({ id }) => id),
  );
  const events: AssignmentEvent[] = [];

  for (const incoming of changes) {
    const before = held.get(keyOf(incoming));
    // It goes with its room, in one sweep for all of them.
    if (before && 'roomId' in before.copy && deletedRooms.has(before.copy.roomId)) continue;
    const next = before ? outcomeOf(before, incoming, draft.me) : incoming;
    if (before && sameJson(before.copy, next)) continue;
    draft.accept(next);
    if ('status' in next && isNews(next, before?.copy, draft.me)) {
      events.push({ assignment: next, byMember: next.updatedBy });
    }
  }

  const outcomes = events.filter(({ assignment }) => assignment.status !== 'pending');
  if (outcomes.length > 0) {
    const ids = [
      ...(draft.board.docs.unseenOutcomes ?? []),
      ...outcomes.map(({ assignment }) => assignment.id),
    ];
    draft.setDoc('unseenOutcomes', [...new Set(ids)]);
  }
  return events;
}

/** The backlog can be older than the feed, so it only fills gaps. */
export async function takeInMissing(draft: Draft, changes: readonly Change[]): Promise<void> {
  const held = await heldCopies(draft, changes);
  for (const change of changes) {
    const copy = held.get(keyOf(change))?.copy;
    // A database restored from before the room was shared.
    const heldAsPrivate = copy && 'householdId' in copy && copy.householdId === null;
    if (!copy || heldAsPrivate) draft.accept(change);
  }
}
