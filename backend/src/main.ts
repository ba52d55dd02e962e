#!/usr/bin/env node
import { realpathSync } from 'node:fs';
import { dirname } from 'node:path';
import { HELP, readSettings } from './config/settings';
import { startServer } from './server';

async function main(): Promise<void> {
  const [, script = '.', ...args] = process.argv;
  const options = readSettings(args, process.env, dirname(realpathSync(script)));
  if (options === 'help') return console.log(HELP);

  const server = await startServer(options);
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void server.close());
  console.log(`Household Cleaning Schedule is running at ${server.url}`);
}

main().catch((error: NodeJS.ErrnoException) => {
  // A connection refused on several addresses has a code but no message.
  console.error(`The server could not start. ${error.message || error.code}`);
  console.error('Run it with --help to see the settings.');
  process.exitCode = 1;
});
