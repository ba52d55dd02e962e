import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pino } from 'pino';
import type { DestinationStream, LevelWithSilent } from 'pino';
import { createApp } from './app';
import { DEFAULT_LIMITS } from './config/limits';
import type { ServerLimits } from './config/limits';
import type { Context } from './context';
import { describeFault } from './db/faults';
import { openPostgres } from './db/postgres';
import { openSqlite } from './db/sqlite';
import type { SqliteOptions } from './db/sqlite';
import { httpServerFor } from './httpServer';
import { acceptSockets } from './live/sockets';

export interface ServerOptions {
  port: number;
  host?: string;
  /** `{ file: ':memory:' }` keeps nothing. */
  database: SqliteOptions | { url: string };
  webDir?: string;
  clock?: () => Date;
  limits?: Partial<ServerLimits>;
  trustedProxies?: number;
  logLevel?: LevelWithSilent;
  logTo?: DestinationStream;
}

export interface RunningServer {
  url: string;
  http: Server;
  /** Finishes the requests under way, then closes the database. Safe to call twice. */
  close: () => Promise<void>;
}

const SHUTDOWN_GRACE_MS = 5000;
const IDLE_SWEEP_MS = 20;

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { host = '127.0.0.1', clock = (): Date => new Date() } = options;
  const log = pino(
    { level: options.logLevel ?? 'error', serializers: { fault: describeFault } },
    options.logTo ?? process.stderr,
  );
  const database =
    'url' in options.database
      ? await openPostgres(options.database.url, log)
      : await openSqlite(options.database);
  const context: Context = {
    database,
    log,
    limits: { ...DEFAULT_LIMITS, ...options.limits },
    now: () => clock().toISOString(),
  };

  const http = httpServerFor(createApp(context, options));
  const closeSockets = acceptSockets(http, context);

  async function shutDown(): Promise<void> {
    const closed = new Promise((resolve) => http.close(resolve));
    const sweep = setInterval(() => http.closeIdleConnections(), IDLE_SWEEP_MS);
    const deadline = setTimeout(() => http.closeAllConnections(), SHUTDOWN_GRACE_MS);
    closeSockets();
    await closed;
    clearInterval(sweep);
    clearTimeout(deadline);
    await database.close();
  }
  let closing: Promise<void> | undefined;
  const close = (): Promise<void> => (closing ??= shutDown());

  try {
    await once(http.listen(options.port, host), 'listening');
  } catch (error) {
    await close();
    throw error;
  }
  const { port } = http.address() as AddressInfo;
  return { url: `http://${host.includes(':') ? `[${host}]` : host}:${port}`, http, close };
}
