import { EventEmitter } from 'node:events';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Database, Transaction } from './database';
import { migrate } from './migrate';
import { statement } from './statement';
import type { Tables } from './tables';

const CHANNEL = 'household_changed';
const RELISTEN_MS = 500;

const notify = statement((db, { householdId }: { householdId: string }) =>
  db.selectNoFrom(sql`pg_notify(${CHANNEL}, ${householdId})`.as('sent')),
);

/** Keeps one connection listening for as long as the server runs. Returns the function that stops it. */
function listen(config: pg.ClientConfig, commits: EventEmitter, log: Logger): () => Promise<void> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function connect(): Promise<void> {
    const attempt = (client = new pg.Client(config));
    attempt.on('notification', ({ payload }) => commits.emit('change', payload));
    attempt.on('error', (fault) => log.warn({ fault }, 'Lost the connection that listens for changes'));
    attempt.once('end', () => {
      if (!stopped) retry = setTimeout(() => void connect(), RELISTEN_MS);
    });
    try {
      await attempt.connect();
      await attempt.query(`listen ${CHANNEL}`);
      commits.emit('change', null);
    } catch (fault) {
      log.debug({ fault }, 'Cannot listen for changes yet');
      await attempt.end();
    }
  }

  const first = connect();
  return async () => {
    stopped = true;
    clearTimeout(retry);
    await first;
    await client.end();
  };
}

export async function openPostgres(url: string, log: Logger): Promise<Database> {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const config: pg.ClientConfig = {
    connectionString: url,
    types,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    connectionTimeoutMillis: 10_000,
    // A node that hangs must not hold a household's lock for ever.
    idle_in_transaction_session_timeout: 30_000,
  };

  const pool = new pg.Pool(config);
  // A dropped connection fails the query that was using it. Its error event, if unheard, would end the process.
  pool.on('connect', (client) => client.on('error', (fault) => log.debug({ fault }, 'Connection dropped')));
  pool.on('error', (fault) => log.warn({ fault }, 'An idle database connection dropped'));

  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  await migrate(db);

  const commits = new EventEmitter();
  const stopListening = listen(config, commits, log);
  return {
    engine: 'postgres',
    db,
    write: (work) =>
      db.transaction().execute((trx) => {
        const tx: Transaction = {
          engine: 'postgres',
          db: trx,
          announce: async (householdId) => void (await notify(tx, { householdId })),
        };
        return work(tx);
      }),
    watch: (watcher) => void commits.on('change', watcher),
    async close() {
      await stopListening();
      await db.destroy();
    },
  };
}
