// Serves the API on this computer's local network address, and starts Expo's dev server pointed at it.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { EXPO_ENV, install, ROOT, run } from './shell.mjs';

await install();
run('node scripts/build.mjs');

const isLocalNetwork = ({ address }) => /^(192\.168|10|172\.(1[6-9]|2\d|3[01]))\./.test(address);
const HOST = process.env.HOST ?? Object.values(networkInterfaces()).flat().find(isLocalNetwork)?.address;
if (!HOST) {
  console.error('This computer is not on a local network. Set HOST to an address that the phone can reach.');
  process.exit(1);
}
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
