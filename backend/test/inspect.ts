import Sqlite from 'better-sqlite3';
import type { ServerOptions } from '../src/server';
import { runSql } from './postgres';

/** Looks into a server's database from outside. */
export async function inspect<Row extends object>(
  database: ServerOptions['database'],
  query: string,
): Promise<Row[]> {
  if ('url' in database) return runSql<Row>(database.url, query);
  const file = new Sqlite(database.file, { readonly: true });
  try {
    return file.prepare<[], Row>(query).all();
  } finally {
    file.close();
  }
}

export async function dumpOf(database: ServerOptions['database']): Promise<string> {
  const tables = ['members', 'households', 'records'];
  return JSON.stringify(
    await Promise.all(tables.map((table) => inspect(database, `select * from ${table}`))),
  );
}

/** Households whose stored size or sequence number disagrees with their records. There must be none. */
export function miscountedHouseholds(database: ServerOptions['database']): Promise<object[]> {
  return inspect(
    database,
    `select h.id from households h left join records r on r.household_id = h.id
     group by h.id, h.record_count, h.byte_count, h.seq
     having count(r.id) <> h.record_count or coalesce(sum(r.bytes), 0) <> h.byte_count
       or max(r.seq) > h.seq or count(distinct r.seq) <> count(r.id)`,
  );
}
