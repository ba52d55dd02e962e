import { createHash, createHmac } from 'node:crypto';
import type { RegisterReply, RegisterRequest } from '@hcs/core/sync/protocol';
import { ApiError } from '../apiError';
import type { Context } from '../context';
import { insertMemberIfNew, selectMemberByToken } from '../db/memberQueries';

export interface Caller {
  id: string;
  /** As it was when the request arrived. A write checks it again under the household's lock. */
  householdId: string | null;
}

const hashOf = (token: string): string => createHash('sha256').update(token).digest('base64url');

/**
 * The token is derived from the secret, so a repeated or overtaken registration never signs a device out,
 * and the token's hash is all that the server needs to keep.
 */
export function register({ database }: Context, { id, secret }: RegisterRequest): Promise<RegisterReply> {
  const token = createHmac('sha256', secret).update(`member token:${id}`).digest('base64url');
  const token_hash = hashOf(token);
  return database.write(async (tx) => {
    await insertMemberIfNew(tx, { id, token_hash });
    const [member] = await selectMemberByToken(tx, { token_hash });
    if (!member) throw new ApiError('memberIdTaken');
    return { token };
  });
}

export async function identify({ database }: Context, token: string): Promise<Caller> {
  const [member] = await selectMemberByToken(database, { token_hash: hashOf(token) });
  if (!member) throw new ApiError('unauthorized');
  return { id: member.id, householdId: member.household_id };
}

/** An outsider gets the same answer whether or not the household exists. */
export function householdIdOf(caller: Caller, named?: string): string {
  if (caller.householdId === null || (named !== undefined && named !== caller.householdId)) {
    throw new ApiError('notAMember');
  }
  return caller.householdId;
}
