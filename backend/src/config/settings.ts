import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import type { ServerOptions } from '../server';
import { DEFAULT_LIMITS } from './limits';

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const;
const DEFAULT_DATA_FOLDER = '.household-cleaning-schedule';

const wholeNumber = z.string().regex(/^\d+$/, 'expected a whole number').transform(Number);
const positive = wholeNumber.pipe(z.int().min(1, 'expected 1 or more'));

const environmentSchema = z.object({
  PORT: wholeNumber
    .pipe(z.int().max(65535, 'expected 65535 or less'))
    .default(4180)
    .describe('Port to listen on; 0 picks a free one (default 4180)'),
  HOST: z.string().default('127.0.0.1').describe('Address to listen on (default 127.0.0.1)'),
  DATA_DIR: z.string().optional().describe(`Folder of the SQLite file (default ~/${DEFAULT_DATA_FOLDER})`),
  DATA_LIMIT_MB: positive.optional().describe('Largest size of the SQLite file (default: no limit)'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected postgres://user:password@host/database')
    .optional()
    .describe('Use this PostgreSQL database in place of SQLite'),
  WEB_DIR: z.string().optional().describe('Folder of the web app (default: "web" beside the server)'),
  TRUSTED_PROXIES: wholeNumber.default(0).describe('Number of proxies in front of the server (default 0)'),
  REQUESTS_PER_MINUTE: positive
    .default(DEFAULT_LIMITS.requestsPerMinute)
    .describe(`Per member (default ${DEFAULT_LIMITS.requestsPerMinute})`),
  REGISTRATIONS_PER_HOUR: positive
    .default(DEFAULT_LIMITS.registrationsPerHour)
    .describe(`Per address (default ${DEFAULT_LIMITS.registrationsPerHour})`),
  MAX_SOCKETS: positive
    .default(DEFAULT_LIMITS.sockets)
    .describe(`Live connections to this node (default ${DEFAULT_LIMITS.sockets})`),
  LOG_LEVEL: z
    .enum(LOG_LEVELS)
    .default('info')
    .describe(`${LOG_LEVELS.join(', ')} (default info)`),
});

const SETTINGS = Object.entries(environmentSchema.shape).map(([name, { description }]) => ({
  name,
  flag: name.toLowerCase().replaceAll('_', '-'),
  description,
}));

export const HELP = [
  'Serves the Household Cleaning Schedule web app and the shared household board.',
  '',
  'Each setting is an option or an environment variable. The option wins.',
  '',
  ...SETTINGS.map(({ name, flag, description }) => `  --${flag.padEnd(24)}${name.padEnd(24)}${description}`),
  `  --${'help'.padEnd(48)}Show this text`,
].join('\n');

/** Throws an error that names the setting at fault. */
export function readSettings(
  args: string[],
  environment: NodeJS.ProcessEnv,
  serverDir: string,
): ServerOptions | 'help' {
  const options = Object.fromEntries(SETTINGS.map(({ flag }) => [flag, { type: 'string' } as const]));
  const flags: Record<string, string | boolean | undefined> = parseArgs({
    args,
    options: { ...options, help: { type: 'boolean', short: 'h' } },
  }).values;
  if (flags.help) return 'help';

  const given = SETTINGS.map(({ name, flag }) => [
    name,
    String(flags[flag] ?? environment[name] ?? '').trim() || undefined,
  ]);
  const parsed = environmentSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    throw new Error(parsed.error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join('\n'));
  }

  const settings = parsed.data;
  const dataDir = resolve(settings.DATA_DIR ?? join(homedir(), DEFAULT_DATA_FOLDER));
  return {
    port: settings.PORT,
    host: settings.HOST,
    database: settings.DATABASE_URL
      ? { url: settings.DATABASE_URL }
      : { file: join(dataDir, 'server.sqlite'), limitMb: settings.DATA_LIMIT_MB },
    webDir: resolve(settings.WEB_DIR ?? join(serverDir, 'web')),
    trustedProxies: settings.TRUSTED_PROXIES,
    logLevel: settings.LOG_LEVEL,
    limits: {
      requestsPerMinute: settings.REQUESTS_PER_MINUTE,
      registrationsPerHour: settings.REGISTRATIONS_PER_HOUR,
      sockets: settings.MAX_SOCKETS,
    },
  };
}
