import { join } from 'node:path';
import fc from 'fast-check';
import { aHome, temporaryFolders, temporaryProcesses } from './harness';
import { inspect, miscountedHouseholds } from './inspect';
import { LiveSocket } from './liveSocket';
import { aCompletion, aSession } from './records';

const folder = temporaryFolders();
const start = temporaryProcesses();

/** Eight writers send a completion and its session together, over and over, until the server is gone. */
async function writeUntilGone({ ana, ben, task }, onAcknowledged) {
  async function keepWriting(member) {
    for (;;) {
      const done = aCompletion(task);
      const reply = await member
        .call('POST', '/sync', { changes: [done, aSession([done])] })
        .catch(() => null);
      if (!reply) return;
      expect(reply.status).toBe(200);
      onAcknowledged(done.id);
    }
  }
  await Promise.all(Array.from({ length: 8 }, (_, n) => keepWriting(n % 2 ? ana : ben)));
}

async function restart(home, DATA_DIR) {
  const server = await start({ DATA_DIR });
  home.ana.url = home.ben.url = server.url;
  return server;
}

async function expectWhole({ ana }, DATA_DIR, acknowledged) {
  const board = await ana.board();
  const completions = board.filter(({ type }) => type === 'completion').map(({ id }) => id);
  const inSessions = board.filter(({ type }) => type === 'session').map(({ tasks }) => tasks[0].completionId);
  const stored = new Set(completions);
  expect(acknowledged.filter((id) => !stored.has(id))).toEqual([]);
  expect(inSessions).toEqual(completions);

  const database = { file: join(DATA_DIR, 'server.sqlite') };
  expect(await inspect(database, 'pragma integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(await miscountedHouseholds(database)).toEqual([]);
}

test('killed 50 times during writes, it keeps every acknowledged batch and no half of any', async () => {
  const DATA_DIR = folder();
  let server = await start({ DATA_DIR });
  const home = await aHome(server.url);
  const acknowledged = [];

  for (const writes of fc.sample(fc.noBias(fc.integer({ min: 1, max: 30 })), { seed: 7, numRuns: 50 })) {
    const killAt = acknowledged.length + writes;
    await writeUntilGone(home, (id) => acknowledged.push(id) === killAt && server.child.kill('SIGKILL'));
    expect(await server.stop()).toBeNull();
    expect(acknowledged.length).toBeGreaterThanOrEqual(killAt);
    server = await restart(home, DATA_DIR);
  }
  await expectWhole(home, DATA_DIR, acknowledged);
}, 300_000);

test('asked to stop during writes, it fails none, says goodbye to sockets and exits with 0', async () => {
  const DATA_DIR = folder();
  const server = await start({ DATA_DIR, REQUESTS_PER_MINUTE: '1000000' });
  const home = await aHome(server.url);
  const live = await LiveSocket.open(home.ben);
  const acknowledged = [];
  let exit;
  await writeUntilGone(home, (id) => acknowledged.push(id) === 20 && (exit = server.stop('SIGTERM')));
  expect(await exit).toBe(0);
  expect((await live.closed).code).toBe(1001);

  await restart(home, DATA_DIR);
  await expectWhole(home, DATA_DIR, acknowledged);
});

test('with its storage full it says so, saves no part of the batch, and goes on once there is room', async () => {
  const DATA_DIR = folder();
  const server = await start({ DATA_DIR, DATA_LIMIT_MB: '1' });
  const home = await aHome(server.url);
  const acknowledged = [];
  const aBatch = () =>
    Array.from({ length: 40 }, () => aCompletion(home.task)).flatMap((done) => [done, aSession([done])]);
  const keep = (batch) => acknowledged.push(...batch.filter(({ taskId }) => taskId).map(({ id }) => id));

  const batches = Array.from({ length: 30 }, aBatch);
  const replies = await Promise.all(batches.map((changes) => home.ana.call('POST', '/sync', { changes })));
  const failed = batches.filter((batch, n) => replies[n].status !== 200);
  batches.filter((batch) => !failed.includes(batch)).forEach(keep);
  expect(new Set(replies.map(({ status, body }) => body.code ?? status))).toEqual(
    new Set([200, 'storageFull']),
  );
  expect(await home.ben.syncRefused(...failed[0])).toEqual({
    status: 507,
    code: 'storageFull',
    message: "The server's storage is full. Nothing was saved",
  });
  expect(await home.ben.board()).toHaveLength(2 + 2 * acknowledged.length);

  await server.stop();
  await restart(home, DATA_DIR);
  await home.ana.sync(...failed[0]);
  keep(failed[0]);
  await expectWhole(home, DATA_DIR, acknowledged);
});
