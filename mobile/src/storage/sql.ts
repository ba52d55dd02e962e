export type SqlValue = string | number | null;

/** The little that the app needs of SQLite, so that tests can run the same SQL outside a phone or a browser. */
export interface SqlDriver {
  /** Runs any number of statements that take no parameters. */
  exec(sql: string): Promise<void>;
  /** Runs one statement and returns its rows, if it has any. */
  all<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
}

/** The `body` column as one JSON array. Crossing from SQLite's thread costs far more per row than per byte. */
export function listOf(from: string): string {
  return `(SELECT '[' || coalesce(group_concat(body), '') || ']' FROM ${from})`;
}

export async function inTransaction<T>(sql: SqlDriver, work: () => Promise<T>): Promise<T> {
  await sql.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and its complaint would hide the real error.
    await sql.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
