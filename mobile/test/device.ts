import { randomUUID } from 'node:crypto';
import { noonOf, plusDays } from '@hcs/core/planner/days';
import Database from 'better-sqlite3';
import { putCompletion } from '../src/actions/completions';
import { putNewTask } from '../src/actions/newTasks';
import type { NewTask } from '../src/actions/newTasks';
import { addRooms } from '../src/actions/rooms';
import { Board } from '../src/storage/board';
import type { SqlDriver } from '../src/storage/sql';

function driverFor(database: Database.Database): SqlDriver {
  return {
    exec: async (sql) => void database.exec(sql),
    all: async (sql, params = []) => {
      const statement = database.prepare(sql);
      if (statement.reader) return statement.all(...params) as never[];
      statement.run(...params);
      return [];
    },
  };
}

/** The app's real storage on real SQLite, with a clock to move and a way to kill the app. */
export class TestDevice {
  board!: Board;
  now: Date;
  private statementsLeft = Infinity;

  private constructor(
    readonly database: Database.Database,
    at: string,
  ) {
    this.now = new Date(at);
  }

  /** `at` is local time unless it ends in Z. */
  static async open(at = '2026-06-01T09:00', database = new Database(':memory:')) {
    const device = new TestDevice(database, at);
    await device.restart();
    return device;
  }

  setTime(at: string) {
    this.now = new Date(at);
    this.board.refreshToday();
  }

  /** After this many more SQL calls every call fails, as if the process had died, until `restart`. */
  killAfter(statements: number) {
    this.statementsLeft = statements;
  }

  async restart() {
    if (this.database.inTransaction) this.database.exec('ROLLBACK');
    this.statementsLeft = Infinity;
    const driver = driverFor(this.database);
    const life = (this.life = {});
    const survive = () => {
      if (this.life !== life || this.statementsLeft-- <= 0) throw new Error('The app was killed');
    };
    const sql: SqlDriver = {
      exec: async (text) => (survive(), driver.exec(text)),
      all: async (text, params) => (survive(), driver.all(text, params)),
    };
    this.board = await Board.open({ sql, now: () => this.now, newId: randomUUID });
  }

  private life = {};

  async addRoom(name = 'Kitchen') {
    const [id] = await addRooms(this.board, [{ name, kind: 'kitchen' }]);
    return id!;
  }

  addTask(roomId: string, fields: Partial<NewTask> = {}) {
    return this.board.write((draft) => putNewTask(draft, { ...PLAIN_TASK, roomId, ...fields }));
  }

  /** A past session of five minutes in which one task was done. Returns the completion's id. */
  cleanedDaysAgo(taskId: string, daysAgo: number) {
    return this.board.write((draft) => {
      const { task, room } = this.planned(taskId);
      const id = draft.newId();
      const day = plusDays(draft.today, -daysAgo);
      const completionId = putCompletion(draft, taskId, day, id);
      const startedAt = noonOf(day).toISOString();
      const tasks = [{ taskId, completionId, name: task.name, roomName: room.name, stepsTicked: 3 }];
      const times = { day, startedAt, endedAt: startedAt, activeSeconds: 300 };
      draft.put({ type: 'session', id, memberId: draft.me, ...times, stepsTicked: 3, tasks });
      return completionId;
    });
  }

  setPlus(plus: boolean) {
    return this.board.write((draft) => draft.setDoc('plan', { ...draft.board.docs.plan, plus }));
  }

  planned(taskId: string) {
    return this.board.state.overview.tasks.get(taskId)!;
  }
}

const PLAIN_TASK: Omit<NewTask, 'roomId'> = {
  name: 'Dust the shelf',
  minutes: 10,
  energy: 'low',
  frequency: 'weekly',
  customDays: null,
  templateId: null,
  hazards: [],
  steps: ['Clear it', 'Wipe it'],
};
