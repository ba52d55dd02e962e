import { execFileSync, spawn } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

const DEBIAN_ROOT = '/usr/lib/postgresql';

function findPrograms(): string | undefined {
  const versions = existsSync(DEBIAN_ROOT) ? readdirSync(DEBIAN_ROOT).sort().reverse() : [];
  return [process.env.POSTGRES_BIN, ...versions.map((version) => join(DEBIAN_ROOT, version, 'bin'))].find(
    (folder) => folder && existsSync(join(folder, 'initdb')),
  );
}

const programs = findPrograms();

/** In CI this is true even if PostgreSQL is missing, so that its tests fail there and are never skipped. */
export const USE_POSTGRES =
  programs !== undefined || process.env.CI === 'true' || process.env.REQUIRE_POSTGRES === '1';

export interface Cluster {
  /** Makes an empty database and returns its URL. */
  createDatabase: () => Promise<string>;
  /** Stops at once, with no checkpoint, as in a crash. */
  crash: () => Promise<void>;
  start: () => Promise<void>;
  remove: () => Promise<void>;
}

async function freePort(): Promise<number> {
  const probe = createServer();
  await once(probe.listen(0, '127.0.0.1'), 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

export async function runSql<Row extends object>(url: string, text: string): Promise<Row[]> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query<Row>(text)).rows;
  } finally {
    await client.end();
  }
}

/** A throwaway PostgreSQL on a free loopback port. */
export async function startCluster(): Promise<Cluster> {
  if (!programs)
    throw new Error('PostgreSQL is not installed. Install it, or name its programs in POSTGRES_BIN');
  const folder = mkdtempSync(join(tmpdir(), 'hcs-postgres-'));
  // PostgreSQL refuses to run as root.
  const idOf = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  const user = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
  if (user) chownSync(folder, user.uid, user.gid);
  const options = { cwd: folder, env: { ...process.env, LC_ALL: 'C' }, ...user };
  const setUp = ['-D', folder, '-U', 'tester', '-A', 'trust', '-E', 'UTF8', '--no-sync'];
  execFileSync(join(programs, 'initdb'), setUp, options);

  const port = await freePort();
  const serve = ['-D', folder, '-h', '127.0.0.1', '-p', String(port), '-k', ''];
  const urlOf = (name: string): string => `postgres://tester@127.0.0.1:${port}/${name}`;
  let server: ChildProcess;
  let databases = 0;

  const start = (): Promise<void> =>
    new Promise((resolve, reject) => {
      let output = '';
      server = spawn(join(programs, 'postgres'), serve, options);
      server.stderr?.on('data', (chunk: Buffer) => {
        output = (output + chunk.toString()).slice(-2000);
        if (output.includes('ready to accept connections')) resolve();
      });
      server.once('exit', () => reject(new Error(`PostgreSQL did not start:\n${output}`)));
    });

  async function crash(): Promise<void> {
    if (server.kill('SIGQUIT')) await once(server, 'exit');
  }

  await start();
  return {
    async createDatabase() {
      const name = `board_${(databases += 1)}`;
      await runSql(urlOf('postgres'), `create database ${name}`);
      return urlOf(name);
    },
    crash,
    start,
    async remove() {
      await crash();
      rmSync(folder, { recursive: true });
    },
  };
}
