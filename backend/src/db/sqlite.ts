import { EventEmitter } from 'node:events';
import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import type { SqliteDatabase, SqliteStatement } from 'kysely';
import type { Database } from './database';
import { groupCommits } from './groupCommit';
import { migrate } from './migrate';
import type { Tables } from './tables';

export interface SqliteOptions {
  file: string;
  /** Past this size, writes are refused as on a full disk. */
  limitMb?: number;
}

/** The server has a fixed set of queries, so the cache cannot grow. */
function withStatementCache(file: Sqlite.Database): SqliteDatabase {
  const prepared = new Map<string, SqliteStatement>();
  return {
    close: () => file.close(),
    get inTransaction() {
      return file.inTransaction;
    },
    prepare(text) {
      const found = prepared.get(text) ?? file.prepare(text);
      prepared.set(text, found);
      return found;
    },
  };
}

export async function openSqlite({ file: path, limitMb }: SqliteOptions): Promise<Database> {
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  const file = new Sqlite(path);
  file.pragma('journal_mode = WAL');
  file.pragma('synchronous = FULL');
  // Savepoints keep their undo log in a temporary file.
  file.pragma('temp_store = MEMORY');
  // Text that was deleted must not linger in free pages.
  file.pragma('secure_delete = ON');
  if (limitMb) {
    const pageBytes = Number(file.pragma('page_size', { simple: true }));
    file.pragma(`max_page_count = ${Math.ceil((limitMb * 1024 * 1024) / pageBytes)}`);
  }

  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database: withStatementCache(file) }) });
  await migrate(db);

  const commits = new EventEmitter();
  const write = groupCommits(db, (householdId) => commits.emit('change', householdId));
  return {
    engine: 'sqlite',
    db,
    write,
    watch: (watcher) => void commits.on('change', watcher),
    async close() {
      // Writes run in order, so when this one is through, all are.
      await write(async () => undefined);
      await db.destroy();
    },
  };
}
