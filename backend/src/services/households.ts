import { randomInt, randomUUID } from 'node:crypto';
import { LIMITS } from '@hcs/core/records/limits';
import type { Household, Member } from '@hcs/core/records/model';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@hcs/core/sync/inviteCode';
import type { HouseholdReply, JoinRequest, MemberReply } from '@hcs/core/sync/protocol';
import { ApiError } from '../apiError';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { insertHousehold, selectHousehold, selectHouseholdByCode } from '../db/householdQueries';
import { deleteMemberEntry, seatMember, unseatMember } from '../db/memberQueries';
import { closeAssignmentsOf } from './assignments';
import { Board, writeBoard } from './board';
import type { Caller } from './members';

const replyOf = ({ household, seq }: Board): HouseholdReply => ({ ...household, seq });

const roster = (members: Member[]): Pick<Household, 'members' | 'memberIds'> => ({
  memberIds: members.map(({ id }) => id),
  members,
});

async function unusedCode(tx: Transaction): Promise<string> {
  const pick = (): string => INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length));
  const code = Array.from({ length: INVITE_CODE_LENGTH }, pick).join('');
  const [taken] = await selectHouseholdByCode(tx, { code });
  return taken ? unusedCode(tx) : code;
}

async function seat(tx: Transaction, caller: Caller, householdId: string): Promise<void> {
  const [seated] = await seatMember(tx, { id: caller.id, household_id: householdId });
  if (!seated) throw new ApiError('alreadyInHousehold');
}

function requireOwner({ household }: Board, caller: Caller): void {
  if (household.ownerId !== caller.id) throw new ApiError('notOwner');
}

export async function describeMember(
  { database }: Context,
  { id, householdId }: Caller,
): Promise<MemberReply> {
  const [row] = householdId ? await selectHousehold(database, { id: householdId }) : [];
  const household = row && { ...(JSON.parse(row.body) as Household), seq: row.seq };
  return { id, household: household?.memberIds.includes(id) ? household : null };
}

export function createHousehold(
  context: Context,
  caller: Caller,
  displayName: string,
): Promise<HouseholdReply> {
  return context.database.write(async (tx) => {
    const createdAt = context.now();
    const household: Household = {
      id: randomUUID(),
      code: await unusedCode(tx),
      ownerId: caller.id,
      ...roster([{ id: caller.id, displayName, joinedAt: createdAt }]),
      ownerHasPlus: true,
      createdAt,
    };
    await seat(tx, caller, household.id);
    await insertHousehold(tx, { id: household.id, code: household.code, body: JSON.stringify(household) });
    return { ...household, seq: 0 };
  });
}

export function joinHousehold(
  context: Context,
  caller: Caller,
  request: JoinRequest,
): Promise<HouseholdReply> {
  return context.database.write(async (tx) => {
    const [found] = await selectHouseholdByCode(tx, request);
    const board = found && (await Board.lock(tx, found.id, context.now));
    // The code may have been replaced while this waited for the lock.
    if (board?.household.code !== request.code) throw new ApiError('codeNotFound');

    const { household } = board;
    if (household.memberIds.includes(caller.id)) return replyOf(board);
    if (household.members.length >= LIMITS.householdMembers) throw new ApiError('householdFull');
    if (!household.ownerHasPlus) throw new ApiError('ownerNeedsPlus');

    await seat(tx, caller, household.id);
    const member = { id: caller.id, displayName: request.displayName, joinedAt: board.now };
    await board.setHousehold({ ...household, ...roster([...household.members, member]) });
    await board.finish();
    return replyOf(board);
  });
}

export function regenerateCode(
  context: Context,
  caller: Caller,
  householdId: string,
): Promise<HouseholdReply> {
  return writeBoard(context, caller, householdId, async (board) => {
    requireOwner(board, caller);
    await board.setHousehold({ ...board.household, code: await unusedCode(board.tx) });
    return replyOf(board);
  });
}

export function reportPlus(
  context: Context,
  caller: Caller,
  householdId: string,
  ownerHasPlus: boolean,
): Promise<HouseholdReply> {
  return writeBoard(context, caller, householdId, async (board) => {
    requireOwner(board, caller);
    if (board.household.ownerHasPlus !== ownerHasPlus) {
      await board.setHousehold({ ...board.household, ownerHasPlus });
    }
    return replyOf(board);
  });
}

async function unseat(board: Board, memberId: string, by: string): Promise<void> {
  const { household } = board;
  const staying = household.members.filter(({ id }) => id !== memberId);
  await unseatMember(board.tx, { id: memberId });
  const [longestStanding] = staying;
  if (!longestStanding) return board.erase();

  await closeAssignmentsOf(board, memberId, by);
  await board.setHousehold({
    ...household,
    ...roster(staying),
    ownerId: household.ownerId === memberId ? longestStanding.id : household.ownerId,
    // Someone who was removed still knows the old code.
    code: memberId === by ? household.code : await unusedCode(board.tx),
  });
}

/** Leaving is removing oneself. */
export function removeMember(
  context: Context,
  caller: Caller,
  householdId: string,
  memberId: string,
): Promise<void> {
  return writeBoard(context, caller, householdId, async (board) => {
    if (memberId !== caller.id) requireOwner(board, caller);
    if (!board.household.memberIds.includes(memberId)) throw new ApiError('notFound', 'Member not found');
    await unseat(board, memberId, caller.id);
  });
}

export function deleteMember(context: Context, caller: Caller): Promise<void> {
  return context.database.write(async (tx) => {
    const board = caller.householdId ? await Board.lock(tx, caller.householdId, context.now) : undefined;
    if (board?.household.memberIds.includes(caller.id)) {
      await unseat(board, caller.id, caller.id);
      await board.finish();
    }
    const [deleted] = await deleteMemberEntry(tx, caller);
    // The member joined a household while this request was on its way.
    if (deleted?.household_id) throw new ApiError('alreadyInHousehold');
  });
}
