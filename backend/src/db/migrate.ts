import { Migrator } from 'kysely';
import type { Kysely } from 'kysely';
import * as board from './migrations/001_board';
import type { Tables } from './tables';

const MIGRATIONS = { '001_board': board };

/** Closes the database if it cannot be brought up to date, as when a newer server has written to it. */
export async function migrate(db: Kysely<Tables>): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;
  await db.destroy();
  throw error;
}
