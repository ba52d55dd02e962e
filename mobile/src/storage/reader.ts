import { groupBy } from '@hcs/core/collections';
import { currentSteps } from '@hcs/core/planner/steps';
import { isTombstone } from '@hcs/core/records/family';
import type { Change, RecordOf, RecordRef, RecordType, Session, Step, Task } from '@hcs/core/records/model';
import { listOf } from './sql';
import type { SqlDriver, SqlValue } from './sql';

/** Queries for the records that are not kept in memory. */
export class Reader {
  constructor(readonly sql: SqlDriver) {}

  /** Runs a query whose rows have a `body` column. */
  async bodies<Body>(query: string, params: readonly SqlValue[] = []): Promise<Body[]> {
    const [row] = (await this.sql.all(`SELECT ${listOf(`(${query})`)} AS list`, params)) as [
      { list: string },
    ];
    return JSON.parse(row.list) as Body[];
  }

  /** Whatever is stored under these references, tombstones included. */
  changes(refs: readonly RecordRef[]): Promise<Change[]> {
    return this.bodies(
      `SELECT body FROM json_each(?) AS ref
       CROSS JOIN records ON records.type = ref.value ->> 0 AND records.id = ref.value ->> 1`,
      [JSON.stringify(refs.map(({ type, id }) => [type, id]))],
    );
  }

  async record<T extends RecordType>(type: T, id: string): Promise<RecordOf<T> | null> {
    const [found] = await this.changes([{ type, id }]);
    return found && !isTombstone(found) ? (found as RecordOf<T>) : null;
  }

  children<T extends RecordType>(type: T, parentIds: readonly string[]): Promise<RecordOf<T>[]> {
    return this.bodies(
      `SELECT body FROM records INDEXED BY records_by_parent
       WHERE type = ? AND parent_id IN (SELECT value FROM json_each(?))`,
      [type, JSON.stringify(parentIds)],
    );
  }

  /** Each task's own steps, in order, by task id. */
  async steps(tasks: readonly Task[]): Promise<Map<string, Step[]>> {
    const taskIds = tasks.map((task) => task.id);
    const stored = groupBy(await this.children('step', taskIds), (step) => step.taskId);
    return new Map(tasks.map((task) => [task.id, currentSteps(task, stored.get(task.id) ?? [])]));
  }

  latestSessions(count: number): Promise<Session[]> {
    return this.bodies(
      `SELECT body FROM records INDEXED BY records_by_parent
       WHERE type = 'session' AND parent_id IS NULL AND sort_key IS NOT NULL ORDER BY sort_key DESC LIMIT ?`,
      [count],
    );
  }
}
