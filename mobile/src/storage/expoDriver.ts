import { openDatabaseAsync } from 'expo-sqlite';
import type { SQLiteStatement } from 'expo-sqlite';
import { claimStorage } from './claimStorage';
import type { SqlDriver, SqlValue } from './sql';

export interface StartingDatabase {
  driver: Promise<SqlDriver>;
  /** Resolves only if another tab has the database, and `driver` has to wait for it. */
  waiting: Promise<void>;
}

export function startDatabase(): StartingDatabase {
  let onWaiting = (): void => undefined;
  const waiting = new Promise<void>((resolve) => (onWaiting = resolve));
  const driver = openDriver(onWaiting);
  // A failure is reported by whoever awaits the driver, which may be a moment from now.
  driver.catch(() => undefined);
  return { driver, waiting };
}

async function openDriver(onWaiting: () => void): Promise<SqlDriver> {
  await claimStorage(onWaiting);
  const database = await openDatabaseAsync('planner.db');
  // In a browser the claim keeps other connections away, so a transaction need not check the file or make a new journal.
  if (process.env.EXPO_OS === 'web')
    await database.execAsync('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = TRUNCATE');
  // Each call crosses to another thread, so a statement is prepared only once.
  const statements = new Map<string, SQLiteStatement>();

  return {
    exec: (sql) => database.execAsync(sql),
    async all<Row>(sql: string, params: readonly SqlValue[] = []): Promise<Row[]> {
      const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
      statements.delete(sql);
      try {
        const rows = await (await statement.executeAsync<Row>([...params])).getAllAsync();
        statements.set(sql, statement);
        return rows;
      } catch (error) {
        // A statement that failed reports the same error again when it is next reset or finalised.
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
    },
  };
}
