import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import type { Room, Task } from '@hcs/core/records/model';
import { bundleServer } from '../bundle.cjs';
import type { ServerOptions } from '../src/server';
import { Device } from './device';
import { startCluster, USE_POSTGRES } from './postgres';
import type { Cluster } from './postgres';
import { aRoom, aTask, at } from './records';
import { startProcess } from './serverProcess';
import type { ServerProcess } from './serverProcess';
import { startStandIn } from './standIn';
import type { StandIn } from './standIn';

// No test waits on a timer, so this only has to outlast a very busy machine.
jest.setTimeout(120_000);

export interface Home {
  /** The owner. */
  ana: Device;
  ben: Device;
  code: string;
  room: Room;
  task: Task;
}

/** Two members, and a board with one room and one task. */
export async function aHome(url: string): Promise<Home> {
  const [ana, ben] = await Promise.all([Device.register(url), Device.register(url)]);
  const { code } = await ana.create();
  await ben.join(code);
  const room = aRoom();
  const task = aTask(room);
  await ana.sync(room, task);
  return { ana, ben, code, room, task };
}

export async function aGuestOf(url: string, code: string, displayName = 'Cem'): Promise<Device> {
  const guest = await Device.register(url);
  await guest.join(code, displayName);
  return guest;
}

/** Hands out folders that are removed after the tests of the calling block. */
export function temporaryFolders(): () => string {
  const made: string[] = [];
  afterAll(() => made.forEach((folder) => rmSync(folder, { recursive: true })));
  return () => {
    const folder = mkdtempSync(join(tmpdir(), 'hcs-server-'));
    made.push(folder);
    return folder;
  };
}

type Start = (options: Parameters<typeof startStandIn>[0]) => Promise<StandIn>;

/** Starts servers that are closed after each test of the calling block. */
export function temporaryServers(): Start {
  const running: StandIn[] = [];
  afterEach(async () => void (await Promise.all(running.splice(0).map((server) => server.close()))));
  return async (options) => {
    const server = await startStandIn(options);
    running.push(server);
    return server;
  };
}

/** A block of tests with a PostgreSQL of its own. */
export function describeOnPostgres(name: string, define: (cluster: () => Cluster) => void): void {
  (USE_POSTGRES ? describe : describe.skip)(name, () => {
    let cluster: Cluster;
    beforeAll(async () => void (cluster = await startCluster()));
    afterAll(() => cluster.remove());
    define(() => cluster);
  });
}

export interface Setting {
  /** Its clock stands at noon on the day that `at` counts from. */
  server: StandIn;
  database: ServerOptions['database'];
  /** Another server on the same database, for a test that needs other options. */
  start: Start;
}

/** Runs the same tests on SQLite and on PostgreSQL. The setting is filled in before each test. */
export function onEachDatabase(define: (setting: Setting) => void): void {
  function defineOn(createDatabase: () => Promise<Setting['database']>): void {
    const start = temporaryServers();
    const setting = { start: (options) => start({ database: setting.database, ...options }) } as Setting;
    beforeAll(async () => void (setting.database = await createDatabase()));
    beforeEach(async () => {
      setting.server = await setting.start({});
      setting.server.setClock(at('12:00'));
    });
    define(setting);
  }

  describe('on SQLite', () => {
    const folder = temporaryFolders();
    defineOn(async () => ({ file: join(folder(), 'server.sqlite') }));
  });
  describeOnPostgres('on PostgreSQL', (cluster) =>
    defineOn(async () => ({ url: await cluster().createDatabase() })),
  );
}

/** Starts the bundled server as a process of its own. Any that a test leaves running are killed after it. */
export function temporaryProcesses(): (settings: Record<string, string>) => Promise<ServerProcess> {
  const folder = temporaryFolders();
  const running: ServerProcess[] = [];
  let script: string;
  beforeAll(async () => void (script = await bundleServer(folder())));
  afterEach(async () => void (await Promise.all(running.splice(0).map(({ stop }) => stop('SIGKILL')))));
  return async (settings) => {
    const server = await startProcess(script, { DATA_DIR: folder(), ...settings });
    running.push(server);
    return server;
  };
}

/** Tries until it works, as a client does while a server recovers. */
export async function eventually<T>(attempt: () => Promise<T>, triesLeft = 600): Promise<T> {
  try {
    return await attempt();
  } catch (error) {
    if (triesLeft === 0) throw error;
    await pause(50);
    return eventually(attempt, triesLeft - 1);
  }
}
