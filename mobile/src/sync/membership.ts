import type { Completion, Session } from '@hcs/core/records/model';
import type { HouseholdReply } from '@hcs/core/sync/protocol';
import type { Draft } from '../storage/draft';
import type { Departure } from './model';
import { queueEverythingUnder } from './outbox';

/** Shares private rooms with everything under them. */
export async function putSharedRooms(
  draft: Draft,
  householdId: string,
  ids: readonly string[],
): Promise<void> {
  const rooms = ids.flatMap((id) => draft.board.rooms.get(id) ?? []).filter((room) => !room.householdId);
  for (const room of rooms) draft.put({ ...room, householdId });
  await queueEverythingUnder(
    draft,
    rooms.map(({ id }) => id),
  );
}

export async function putArrival(draft: Draft, { seq, ...household }: HouseholdReply): Promise<void> {
  const backlog = seq > 0 ? ({ part: 'board', since: 0, until: seq } as const) : null;
  draft.setDoc('household', household);
  draft.setDoc('syncPlace', { cursor: seq, acknowledged: 0, backlog });
  draft.setDoc('entering', null);
  draft.setDoc('departure', null);

  // Rooms that were picked for a new household must never land in one that an unanswered join got the user into.
  const [first] = household.members;
  const founded = first?.id === draft.me && first.joinedAt === household.createdAt;
  if (founded) await putSharedRooms(draft, household.id, draft.board.docs.entering?.roomIds ?? []);
}

/** Assignments end with the household, and a child whose parent never arrived has no place in the copy. */
const LEFT_BEHIND = `SELECT body FROM records WHERE NOT deleted AND (type = 'assignment'
  OR parent_id NOT IN (SELECT id FROM records WHERE type IN ('room', 'task')) AND parent_id IS NOT NULL)`;

/** Makes the shared rooms private, as they stand with every unsent edit. `renewIds` completes the copy. */
export async function putDeparture(draft: Draft, reason: Departure['reason']): Promise<void> {
  const { household } = draft.board.docs;
  if (!household) return;
  const shared = [...draft.board.rooms.values()].filter((room) => room.householdId);
  for (const room of shared) draft.accept({ ...room, householdId: null });
  for (const record of await draft.read.bodies<Completion>(LEFT_BEHIND)) draft.forget(record);
  await draft.read.sql.exec('DELETE FROM outbox; DELETE FROM records WHERE deleted');

  const untoldId = reason === 'left' ? household.id : null;
  draft.setDoc('departure', { reason, untoldId, staleRoomIds: shared.map(({ id }) => id) });
  draft.setDoc('household', null);
  draft.setDoc('syncPlace', null);
  draft.setDoc('unseenOutcomes', []);
}

/** A database restored without its secret cannot act as its old member. Its history moves to a new one. */
export async function putNewIdentity(draft: Draft): Promise<void> {
  const memberId = draft.newId();
  const own = await draft.read.bodies<Completion | Session>(
    `SELECT body FROM records WHERE type IN ('completion', 'session') AND body ->> 'memberId' = ?`,
    [draft.me],
  );
  for (const record of own) draft.accept({ ...record, memberId });
  draft.setDoc('memberId', memberId);
  draft.setDoc('entering', null);
  await putDeparture(draft, 'secretLost');
}
