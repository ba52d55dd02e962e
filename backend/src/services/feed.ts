import type { Household } from '@hcs/core/records/model';
import { SYNC_LIMITS } from '@hcs/core/sync/limits';
import type { ChangesQuery } from '@hcs/core/sync/protocol';
import { ApiError } from '../apiError';
import type { Connection } from '../db/database';
import { selectHousehold } from '../db/householdQueries';
import { selectBodyAt, selectPage } from '../db/pageQueries';
import { householdIdOf } from './members';
import type { Caller } from './members';

/** A household at one moment. Everything up to `seq` has been committed, so pages need no transaction. */
export interface Head {
  id: string;
  seq: number;
  memberIds: string[];
  json: string;
}

export interface PageText {
  seq: number;
  /** The fields of a `Page` as JSON, without the braces. */
  fields: string;
}

export async function readHead(connection: Connection, id: string): Promise<Head | undefined> {
  const [row] = await selectHousehold(connection, { id });
  return (
    row && { id, seq: row.seq, memberIds: (JSON.parse(row.body) as Household).memberIds, json: row.body }
  );
}

export async function readOwnHead(
  connection: Connection,
  caller: Caller,
  householdId: string,
): Promise<Head> {
  const head = await readHead(connection, householdIdOf(caller, householdId));
  if (!head?.memberIds.includes(caller.id)) throw new ApiError('notAMember');
  return head;
}

export async function readPage(connection: Connection, head: Head, query: ChangesQuery): Promise<PageText> {
  const { since, until = head.seq, part = 'feed' } = query;
  if (Math.max(since, until) > head.seq) throw new ApiError('cursorAhead');
  if (since > until) throw new ApiError('invalidRequest', 'since: Expected a number no greater than "until"');

  const household_id = head.id;
  const rows = since < until ? await selectPage[part](connection, { household_id, since, until }) : [];
  const bodies: string[] = [];
  let bytes = 0;
  let seq = until;
  for (const [index, row] of rows.entries()) {
    // A large record that is gone by now was written again, and comes later in the feed.
    const body = row.body ?? (await selectBodyAt(connection, { household_id, seq: row.seq }))[0]?.body;
    if (body) bodies.push(body);
    bytes += row.bytes;
    if (bytes >= SYNC_LIMITS.bytesPerPage || index + 1 === SYNC_LIMITS.changesPerPage) {
      seq = row.seq;
      break;
    }
  }
  const span = `"since":${since},"seq":${seq},"more":${seq < until}`;
  return { seq, fields: `${span},"household":${head.json},"changes":[${bodies.join(',')}]` };
}
