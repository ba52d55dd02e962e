import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { aHome, temporaryFolders, temporaryProcesses } from '../test/harness';
import { LiveSocket } from '../test/liveSocket';
import { aTask } from '../test/records';
import { HELP, readSettings } from './config/settings';

const folder = temporaryFolders();
const start = temporaryProcesses();

test('with no settings it serves this machine only, and keeps its data outside the package', () => {
  expect(readSettings([], { PORT: '' }, '/app')).toMatchObject({
    port: 4180,
    host: '127.0.0.1',
    webDir: '/app/web',
    trustedProxies: 0,
    database: { file: expect.stringMatching(/\.household-cleaning-schedule.server\.sqlite$/) },
  });
});

test('an option beats the environment, and --help lists both names', () => {
  expect(readSettings(['--port', '80'], { PORT: '81' }, '/app')).toMatchObject({ port: 80 });
  expect(readSettings(['--help'], { PORT: 'nonsense' }, '/app')).toBe('help');
  expect(HELP).toMatch(/--data-dir +DATA_DIR +Folder/);
});

test('it exits with 1 and names the cause when it cannot start', async () => {
  const { port } = new URL((await start({})).url);
  const notADatabase = folder();
  writeFileSync(join(notADatabase, 'server.sqlite'), 'A shopping list, not a database');
  const blocked = join(folder(), 'data');
  mkdirSync(join(blocked, 'server.sqlite'), { recursive: true });

  for (const [settings, cause] of [
    [{ PORT: 'eighty' }, 'PORT: expected a whole number'],
    [{ DATABASE_URL: 'mysql://127.0.0.1/board' }, 'DATABASE_URL: expected postgres://'],
    [{ PORT: port }, 'address already in use'],
    [{ DATA_DIR: notADatabase }, 'file is not a database'],
    [{ DATA_DIR: blocked }, 'unable to open database file'],
  ]) {
    await expect(start(settings)).rejects.toThrow(
      new RegExp(`^Exited with 1: The server could not start.*${cause}`),
    );
  }
});

test("the fullest log holds no token, code or users' text", async () => {
  const server = await start({ LOG_LEVEL: 'debug', DATA_LIMIT_MB: '1' });
  const { ana, ben, code, room } = await aHome(server.url);
  await LiveSocket.open(ben);
  await ana.refusal('POST', '/households/join', `{"code":"${code}","displayName":Private}`);
  await ana.refusal('GET', `/Private/${code}?token=${ana.token}`);
  const large = () => aTask(room, { name: 'Private', firstSteps: Array(100).fill('Private '.repeat(25)) });
  await ana.syncRefused(...Array.from({ length: 80 }, large));
  await server.stop();

  expect(server.output()).toMatch(/"route":"\/households\/join".*SQLITE_FULL/s);
  for (const secret of [ana.token, ben.token, ana.secret, code, 'Private']) {
    expect(server.output()).not.toContain(secret);
  }
});
