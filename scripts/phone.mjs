// Serves the API on this computer's local network address, and starts Expo's dev server pointed at it.
import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { EXPO_ENV, install, ROOT, run } from './shell.mjs';

await install();
run('node scripts/build.mjs');

const { lanNetwork } = await import('lan-network');
const HOST = process.env.HOST ?? (await lanNetwork()).address;
const PORT = process.env.PORT ?? '4180';

const server = spawn(process.execPath, [join(ROOT, 'dist/server.js')], {
  env: { ...process.env, HOST, PORT },
  stdio: ['ignore', 'inherit', 'inherit'],
});
process.on('exit', () => server.kill());
run(`cd mobile && npx expo start ${process.argv.slice(2).join(' ')}`, {
  ...EXPO_ENV,
  // Sends the whole app at once, so that it can be tried in airplane mode.
  EXPO_NO_METRO_LAZY: '1',
  EXPO_PUBLIC_API_URL: `http://${HOST}:${PORT}`,
});
process.exit();
