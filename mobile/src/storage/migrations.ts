import { OpenFailure } from './failures';
import { inTransaction } from './sql';
import type { SqlDriver } from './sql';

/** Entry n takes the database from format n to n + 1. A released entry is never edited. */
const MIGRATIONS: readonly string[] = [
  `
  -- Keyed by type first, so that launch reads rooms and tasks without touching years of history.
  CREATE TABLE records (
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    parent_id TEXT,
    sort_key TEXT,
    streak_day TEXT,
    deleted INTEGER NOT NULL,
    body TEXT NOT NULL,
    PRIMARY KEY (type, id)
  ) WITHOUT ROWID;
  CREATE INDEX records_by_parent ON records (type, parent_id, sort_key);
  CREATE INDEX records_by_streak_day ON records (streak_day) WHERE streak_day IS NOT NULL;

  -- A copy of each task's latest completion, kept by the write path.
  CREATE TABLE last_completions (task_id TEXT PRIMARY KEY, body TEXT NOT NULL) WITHOUT ROWID;

  CREATE TABLE docs (name TEXT PRIMARY KEY, body TEXT NOT NULL);

  -- Shared records that the server has yet to acknowledge. A second edit keeps the position and raises the version.
  CREATE TABLE outbox (
    position INTEGER PRIMARY KEY AUTOINCREMENT,
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    version INTEGER NOT NULL DEFAULT 1,
    UNIQUE (type, id)
  );
  `,
];

// Ids are random, so a batch of records lands all over the file, and in a browser every page read or written is a
// call out of SQLite. Large pages make those few, and the cache holds a ten-year board. It grows only as it is used.
const TUNING = 'PRAGMA page_size = 32768; PRAGMA cache_size = -32768; PRAGMA temp_store = MEMORY';

export async function migrate(sql: SqlDriver): Promise<void> {
  await sql.exec(TUNING);
  const [row] = await sql.all<{ user_version: number }>('PRAGMA user_version');
  const format = row?.user_version ?? 0;
  if (format > MIGRATIONS.length) throw new OpenFailure('newerFormat');
  if (format === MIGRATIONS.length) return;
  await inTransaction(sql, () =>
    sql.exec(`${MIGRATIONS.slice(format).join('')} PRAGMA user_version = ${MIGRATIONS.length};`),
  );
}
