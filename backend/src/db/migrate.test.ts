import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Device } from '../../test/device';
import { temporaryFolders, temporaryServers } from '../../test/harness';
import { aTombstone } from '../../test/records';

const FIXTURES = join(__dirname, '../../test/fixtures');
const formats = readdirSync(join(__dirname, 'migrations')).map((name) => basename(name, '.ts'));
const folder = temporaryFolders();
const start = temporaryServers();

function copyOf(format) {
  const file = join(folder(), 'server.sqlite');
  copyFileSync(join(FIXTURES, `${format}.sqlite`), file);
  return file;
}

test.each(formats)('a database in format %s opens whole and takes writes', async (format) => {
  const { id, secret, page } = JSON.parse(readFileSync(join(FIXTURES, `${format}.json`), 'utf8'));
  const { url } = await start({ database: { file: copyOf(format) } });
  const ana = await Device.register(url, id, secret);
  ana.householdId = page.household.id;
  expect(await ana.page()).toEqual(page);

  await ana.sync(aTombstone(page.changes.find(({ type }) => type === 'completion')));
  expect(await ana.board(page.seq)).toMatchObject([{ deleted: true }, { status: 'pending' }]);
});

test('a database from a newer server is refused', async () => {
  const file = copyOf(formats[0]);
  new Sqlite(file).exec("insert into kysely_migration values ('999_newer', '2999-01-01')").close();
  await expect(start({ database: { file } })).rejects.toThrow('999_newer');
});
