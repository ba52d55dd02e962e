import { oneAtATime } from '@hcs/core/oneAtATime';
import { dayOf } from '@hcs/core/planner/days';
import { RECORD_TYPES } from '@hcs/core/records/model';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import { Draft } from './draft';
import { migrate } from './migrations';
import { Reader } from './reader';
import { loadSnapshot } from './snapshot';
import { inTransaction } from './sql';
import type { SqlDriver } from './sql';
import { withOverview } from './state';
import type { BoardState } from './state';

export interface Device {
  sql: SqlDriver;
  now: () => Date;
  newId: () => string;
}

/** The rules need zod, which Home does not, so they load on the first write or when the app is idle. */
export const loadWriteRules = (): Promise<typeof import('./commit')> => import('./commit');

/** The device's data: a store for screens to read, and the one path by which it changes. */
export class Board {
  readonly store: StoreApi<BoardState>;
  readonly now: () => Date;
  readonly newId: () => string;
  private readonly reader: Reader;
  /** There is one connection, and two transactions on it would both fail. */
  private readonly inTurn = oneAtATime();

  private constructor(
    private readonly device: Device,
    state: BoardState,
  ) {
    this.store = createStore(() => state);
    this.now = device.now;
    this.newId = device.newId;
    this.reader = new Reader(device.sql);
  }

  static async open(device: Device): Promise<Board> {
    await migrate(device.sql);
    return new Board(device, withOverview(await loadSnapshot(device.sql, dayOf(device.now()), device.newId)));
  }

  get state(): BoardState {
    return this.store.getState();
  }

  /** Runs an action in one transaction. The store changes only after it commits; if it throws, nothing does. */
  write<T>(action: (draft: Draft) => T | Promise<T>): Promise<T> {
    return this.inTurn(async () => {
      const { commit } = await loadWriteRules();
      this.refreshToday();
      const draft = new Draft(this.state, this.reader, this.now().toISOString(), this.device.newId);
      const [result, stored] = await inTransaction(
        this.device.sql,
        async () => [await action(draft), await commit(draft)] as const,
      );
      this.store.setState(withOverview({ ...stored, today: this.state.today }, this.state));
      return result;
    });
  }

  /** Waits for earlier writes, so it never sees half a transaction. Inside an action, use `draft.read`. */
  read<T>(query: (reader: Reader) => Promise<T>): Promise<T> {
    return this.inTurn(() => query(this.reader));
  }

  refreshToday(): void {
    const today = dayOf(this.now());
    if (today !== this.state.today) this.store.setState(withOverview({ ...this.state, today }, this.state));
  }

  /** Erases everything, and starts again under a new install id. */
  erase(): Promise<void> {
    const { sql, newId } = this.device;
    return this.inTurn(async () => {
      const stored = await inTransaction(sql, async () => {
        await sql.exec(
          'DELETE FROM records; DELETE FROM last_completions; DELETE FROM outbox; DELETE FROM docs;',
        );
        return loadSnapshot(sql, this.state.today, newId);
      });
      const revisions = Object.fromEntries(
        RECORD_TYPES.map((type) => [type, (this.state.revisions[type] ?? 0) + 1]),
      );
      this.store.setState(withOverview({ ...stored, revisions }));
      // Deleted rows stay readable in the file's free pages until it is rebuilt.
      await sql.exec('VACUUM');
    });
  }
}
