import { SYNC_LIMITS } from '@hcs/core/sync/limits';
import { sql } from 'kysely';
import type { Expression, SqlBool } from 'kysely';
import type { Connection } from './database';
import { OPEN } from './recordQueries';
import { statement } from './statement';

interface Span {
  household_id: string;
  since: number;
  until: number;
}

export interface PageEntry {
  seq: number;
  bytes: number;
  /** Null for a large record, so that a page of large records is never in memory before it is cut to size. */
  body: string | null;
}

type PageQuery = (connection: Connection, span: Span) => Promise<PageEntry[]>;

const LARGE_RECORD_BYTES = 2048;

function pageOf(filter: Expression<SqlBool>): PageQuery {
  return statement((db, p: Span) =>
    db
      .selectFrom('records')
      .select([
        'seq',
        'bytes',
        sql<string | null>`case when bytes <= ${sql.lit(LARGE_RECORD_BYTES)} then body end`.as('body'),
      ])
      .where('household_id', '=', p.household_id)
      .where('seq', '>', p.since)
      .where('seq', '<=', p.until)
      .where(filter)
      .orderBy('seq')
      .limit(sql.lit<number>(SYNC_LIMITS.changesPerPage)),
  );
}

// `case` keeps both planners on the index by sequence number, which gives the order and ends the scan early.
export const selectPage = {
  feed: pageOf(sql`true`),
  board: pageOf(sql`deleted = 0 and case type
    when 'completion' then not exists (
      select 1 from records later
      where later.household_id = records.household_id and later.type = 'completion'
        and later.parent_id = records.parent_id and later.lookup > records.lookup)
    when 'assignment' then lookup = ${OPEN}
    else type in ('room', 'task', 'shift') end`),
  steps: pageOf(sql`deleted = 0 and case type when 'step' then true else false end`),
  history: pageOf(sql`deleted = 0 and case type
    when 'assignment' then lookup <> ${OPEN}
    else type in ('completion', 'session') end`),
};

export const selectBodyAt = statement((db, p: { household_id: string; seq: number }) =>
  db.selectFrom('records').select('body').where('household_id', '=', p.household_id).where('seq', '=', p.seq),
);
