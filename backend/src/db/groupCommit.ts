import { sql } from 'kysely';
import type { Kysely } from 'kysely';
import { ApiError } from '../apiError';
import type { Database, Transaction, Work } from './database';
import { statement } from './statement';
import type { Tables } from './tables';

interface Job {
  work: Work<unknown>;
  resolve: (value: never) => void;
  reject: (error: unknown) => void;
}

const control = (text: string): ((tx: Transaction, params: object) => Promise<unknown>) =>
  statement((db) => ({ compile: () => sql.raw(text).compile(db) }));
const savepoint = control('savepoint job');
const release = control('release job');
const rollBack = control('rollback to job');

/**
 * Runs the writes that arrived in one turn of the event loop in one transaction, so that they share one
 * flush to disk. None is answered before that flush, and one that fails takes no other with it.
 */
export function groupCommits(db: Kysely<Tables>, onCommit: (householdId: string) => void): Database['write'] {
  let waiting: Job[] = [];

  async function runJob(tx: Transaction, { work, resolve, reject }: Job): Promise<() => void> {
    await savepoint(tx, {});
    try {
      const value = await work(tx);
      await release(tx, {});
      return () => resolve(value as never);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      await rollBack(tx, {});
      await release(tx, {});
      return () => reject(error);
    }
  }

  async function commit(jobs: Job[]): Promise<void> {
    const changed = new Set<string>();
    const answers: (() => void)[] = [];
    try {
      await db.transaction().execute(async (trx) => {
        const tx: Transaction = { engine: 'sqlite', db: trx, announce: async (id) => void changed.add(id) };
        for (const job of jobs) answers.push(await runJob(tx, job));
      });
    } catch (error) {
      if (jobs.length === 1) return jobs[0]?.reject(error);
      for (const job of jobs) await commit([job]);
      return;
    }
    for (const answer of answers) answer();
    for (const householdId of changed) onCommit(householdId);
  }

  function commitWaiting(): void {
    const jobs = waiting;
    waiting = [];
    void commit(jobs);
  }

  return (work) =>
    new Promise((resolve, reject) => {
      if (waiting.push({ work, resolve, reject }) === 1) setImmediate(commitWaiting);
    });
}
