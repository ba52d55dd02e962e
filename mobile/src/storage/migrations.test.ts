import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import { contentsOf, FIXTURE_DAY } from '../../test/contents';
import { TestDevice } from '../../test/device';
import { markDone } from '../../test/sessions';
import { resumeSession } from '../actions/session/opening';

const FOLDER = join(__dirname, '../../test/fixtures');
const names = readdirSync(FOLDER).flatMap((file) => /^(.+)\.sqlite\.gz$/.exec(file)?.[1] ?? []);

function open(name: string) {
  const bytes = gunzipSync(readFileSync(join(FOLDER, `${name}.sqlite.gz`)));
  return TestDevice.open(`${FIXTURE_DAY}T12:00`, new Database(bytes));
}

beforeAll(() => void (globalThis.requestAnimationFrame = () => 0));

test('every format up to the current one has a fixture', async () => {
  const { database } = await TestDevice.open();
  const length = database.pragma('user_version', { simple: true }) as number;
  expect(new Set(names.map((name) => parseInt(name, 10)))).toEqual(
    new Set(Array.from({ length }, (_, index) => index + 1)),
  );
});

test.each(names)('the database %s opens whole', async (name) => {
  const expected = JSON.parse(readFileSync(join(FOLDER, `${name}.json`), 'utf8'));
  const { board, database } = await open(name);
  expect(await contentsOf(board, expected.records)).toEqual(expected);
  expect(database.prepare('SELECT count(*) FROM records').pluck().get()).toBe(expected.records.length);
  expect(database.pragma('integrity_check', { simple: true })).toBe('ok');
});

test.each(names)('the session paused in %s goes on where it stood, and is saved', async (name) => {
  const device = await open(name);
  const runner = (await resumeSession(device.board))!;
  markDone(runner, runner.state.session.currentId!);
  await runner.leave();
  await device.restart();
  expect(await device.board.read((reader) => reader.latestSessions(100))).toMatchObject([
    {
      day: FIXTURE_DAY,
      tasks: [
        { name: 'Dust the shelf', stepsTicked: 1 },
        { name: 'Mop', stepsTicked: 1 },
      ],
    },
  ]);
});
