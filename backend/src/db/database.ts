import type { Kysely } from 'kysely';
import type { Tables } from './tables';

export type Engine = 'sqlite' | 'postgres';

export interface Connection {
  engine: Engine;
  db: Kysely<Tables>;
}

export interface Transaction extends Connection {
  /** Tells the watchers on every node, if and when this transaction commits. */
  announce: (householdId: string) => Promise<void>;
}

export type Work<T> = (tx: Transaction) => Promise<T>;

export interface Database extends Connection {
  /** All or nothing. It resolves once the work is on disk. The work may be run twice, and must use only `tx`. */
  write: <T>(work: Work<T>) => Promise<T>;
  /** `null` means that announcements may have been missed, so any household may have changed. */
  watch: (watcher: (householdId: string | null) => void) => void;
  close: () => Promise<void>;
}
