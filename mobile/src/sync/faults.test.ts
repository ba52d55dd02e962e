import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startStandIn } from '../../../backend/test/standIn';
import {
  byKey,
  editTask,
  forUploads,
  Member,
  PLAIN_NETWORK,
  serverForEachTest,
  sharedKitchen,
  syncAll,
} from '../../test/members';
import { markDoneOn } from '../actions/completions';
import { leaveHousehold } from '../actions/sharing';
import type { Answer } from '../api/transport';

const server = serverForEachTest();

async function withQueue(url = server.url) {
  const home = await sharedKitchen(url);
  for (const day of [1, 2, 3, 4, 5]) await markDoneOn(home.ben.board, home.taskId, `2026-05-0${day}`);
  return home;
}

async function expectQueueToArrive(ana: Member, ben: Member) {
  expect([ben.queued, ben.docs.household?.id]).toEqual([5, ana.docs.household!.id]);
  ben.network = PLAIN_NETWORK;
  await syncAll(ben, ana);
  expect([ben.queued, ana.rows('completion').length]).toEqual([0, 5]);
}

test.each(['captivePortal', 'serverError', 'unreachable', 'replyLost'] as const)(
  '%s keeps the queue',
  async (failure) => {
    const { ana, ben } = await withQueue();
    server.setFailure(failure);
    await expect(ben.syncer.exchange!.push()).rejects.toThrow('The call failed');
    await expect(ben.sync()).rejects.toThrow('The call failed');
    server.setFailure(null);
    await expectQueueToArrive(ana, ben);
  },
);

const refusal = (code: string, more = {}) => ({ code, message: '', ...more });
const strayItem = { index: 0, type: 'task', id: 'another', code: 'lockedStep', message: '', copy: null };

test.each<[string, Answer]>([
  ['an empty object', { status: 200, body: {} }],
  ['JSON cut short', { status: 200, body: '{"seq":9,"corrections":[' }],
  ['a correction that is no record', { status: 200, body: { seq: 9, corrections: [{ type: 'task' }] } }],
  ['no content', { status: 204, body: '' }],
  ['a proxy’s 403', { status: 403, body: '<h1>Forbidden</h1>' }],
  ['a refusal that names nothing', { status: 400, body: refusal('invalidRequest') }],
  [
    'a refusal of something never sent',
    { status: 403, body: refusal('lockedStep', { refused: [strayItem], seq: 9 }) },
  ],
  ['401', { status: 401, body: refusal('unauthorized') }],
  ['408', { status: 408, body: refusal('timeout') }],
  ['413 whatever the size', { status: 413, body: refusal('tooLarge') }],
  ['429', { status: 429, body: refusal('tooManyRequests') }],
  ['507', { status: 507, body: refusal('storageFull') }],
])('%s keeps the queue and the credentials', async (_, answer) => {
  const { ana, ben } = await withQueue();
  const secrets = new Map(ben.secrets);
  ben.network = forUploads(async () => answer);
  await expect(ben.sync()).rejects.toThrow('The call failed');
  expect(ben.secrets).toEqual(secrets);
  await expectQueueToArrive(ana, ben);
});

test('a batch that is too large for a proxy is split', async () => {
  const { ana, ben } = await withQueue();
  ben.network = forUploads(async (call, send) =>
    ben.uploads.at(-1)!.length > 2 ? { status: 413, body: '<h1>Too large</h1>' } : send(call),
  );
  await syncAll(ben, ana);
  expect(ben.uploads.map((batch) => batch.length)).toEqual([5, 3, 2, 2, 1]);
  expect(ana.rows('completion')).toHaveLength(5);
});

test('a token that is refused is replaced without a failed round', async () => {
  const { ana, ben } = await withQueue();
  const key = `member.${ben.id}`;
  ben.secrets.set(key, JSON.stringify({ ...JSON.parse(ben.secrets.get(key)!), token: 'stale' }));
  await ben.restart();
  await expectQueueToArrive(ana, ben);
});

test('what a full board refuses leaves the queue but stays on the device', async () => {
  const small = await startStandIn({ limits: { recordsPerHousehold: 6 } });
  try {
    const { ana, ben } = await withQueue(small.url);
    await syncAll(ben, ana);
    expect([ben.refusals, ben.queued]).toEqual([['boardFull'], 0]);
    expect([ben.rows('completion').length, ana.rows('completion').length]).toEqual([5, 2]);
  } finally {
    await small.close();
  }
});

test('a server restored from a backup is given back what it lost', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'restore-'));
  const [file, backup] = [join(folder, 'live.db'), join(folder, 'backup.db')];
  let running = await startStandIn({ database: { file } });
  try {
    const { ana, ben, taskId } = await sharedKitchen(running.url);
    const restartFrom = async (from: string, to: string) => {
      await running.close();
      copyFileSync(from, to);
      running = await startStandIn({ database: { file } });
      ana.url = ben.url = running.url;
    };
    await restartFrom(file, backup);
    await ben.device.cleanedDaysAgo(taskId, 0);
    await editTask(ana, taskId, { name: 'After the backup' });
    await syncAll(ana, ben);
    const before = byKey(ben.rows());
    await restartFrom(backup, file);
    await syncAll(ben, ana);
    const held = byKey(await (await ana.onServer()).board());
    expect(Object.keys(held).sort()).toEqual(Object.keys(before).sort());
    expect(held[`task/${taskId}`]).toMatchObject({ name: 'After the backup' });
  } finally {
    await running.close();
    rmSync(folder, { recursive: true });
  }
});

/** Runs `work` with the app killed after 0, 1, 2… statements, until it gets through. Returns how often it died. */
async function killAtEveryPoint(member: Member, work: () => Promise<unknown>, afterEach: () => unknown) {
  for (let statements = 0; ; statements++) {
    member.device.killAfter(statements);
    const died = await work().then(
      () => false,
      (error) => (expect(error.message).toBe('The app was killed'), true),
    );
    await member.restart();
    await afterEach();
    if (!died) return statements;
  }
}

test('closing the app at any point of a sync loses nothing, and never leaves the cursor ahead of the rows', async () => {
  const { ana, ben, roomId } = await withQueue();
  const direct = await ana.onServer();
  const deaths = await killAtEveryPoint(
    ben,
    () => ben.sync(),
    async () => {
      const unread = byKey(await direct.board(ben.docs.syncPlace!.cursor));
      const onServer = byKey(await direct.board());
      expect({ ...byKey(ben.rows()), ...unread }).toMatchObject(onServer);
      const unsent = Object.keys(byKey(ben.rows())).filter((key) => !onServer[key]);
      expect(ben.queued).toBeGreaterThanOrEqual(unsent.length);
      await ben.device.cleanedDaysAgo([...ben.board.state.tasks.keys()][0]!, ben.rows('session').length);
      await ana.device.addTask(roomId);
      await ana.sync();
    },
  );
  await syncAll(ben, ana);
  expect(deaths).toBeGreaterThan(10);
  expect(byKey(ben.rows())).toEqual(byKey(ana.rows()));
});

test('closing the app at any point of leaving keeps exactly one whole copy', async () => {
  const { ben } = await withQueue();
  const count = ben.rows().length;
  const deaths = await killAtEveryPoint(
    ben,
    () => leaveHousehold(ben.board),
    () => {
      const { room, dueAt } = ben.taskNamed('Dust the shelf');
      expect([ben.rows().length, dueAt]).toEqual([count, '2026-05-12']);
      expect([room.householdId, ben.queued]).toEqual(
        ben.docs.household ? [ben.docs.household.id, 5] : [null, 0],
      );
    },
  );
  expect(deaths).toBeGreaterThan(10);
});
