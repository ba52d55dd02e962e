import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { SYNC_LIMITS } from '@hcs/core/sync/limits';
import { Device } from './device';
import { aHome, temporaryProcesses, temporaryServers } from './harness';
import { LiveSocket } from './liveSocket';
import { aCompletion, aSession, aShift, aStep, aTask, at, aTombstone } from './records';

const start = temporaryServers();
const homeWith = async (limits) => aHome((await start({ limits })).url);
const aRegistration = () => ({ id: randomUUID(), secret: randomUUID() });

describe('rates', () => {
  test('requests are counted per member, not per address, and the answer says when to come back', async () => {
    const { ana, ben } = await homeWith({ requestsPerMinute: 3 });
    await ana.page();
    const refused = await ana.call('GET', `${ana.home}/changes`);
    expect(refused).toMatchObject({ status: 429, body: { code: 'tooManyRequests' } });
    expect(Number(refused.headers.get('Retry-After'))).toBeGreaterThan(0);
    expect((await ben.page()).changes).toHaveLength(2);
  });

  test('a forwarded address is believed only behind a declared proxy', async () => {
    for (const [trustedProxies, status] of [
      [0, 429],
      [1, 200],
    ]) {
      const device = new Device((await start({ trustedProxies, limits: { registrationsPerHour: 1 } })).url);
      const from = (address) =>
        device.call('POST', '/members', aRegistration(), { 'X-Forwarded-For': address });
      const replies = [await from('127.0.0.2'), await from('127.0.0.3'), await from('127.0.0.3')];
      expect(replies.map((reply) => reply.status)).toEqual([200, status, 429]);
    }
  });

  test('wrong codes are counted per member and per address, and right ones are not', async () => {
    const { ana, ben, code } = await homeWith({ wrongCodesPerMember: 2, wrongCodesPerAddress: 3 });
    for (let again = 0; again < 4; again += 1) await ben.join(code);
    const [first, second] = [await Device.register(ana.url), await Device.register(ana.url)];
    const answers = [];
    for (const [guest, guess] of [
      [first, 'A'],
      [first, 'B'],
      [first, code],
      [second, 'C'],
      [second, code],
    ]) {
      answers.push(
        (await guest.refusal('POST', '/households/join', { code: guess, displayName: 'Eda' })).code,
      );
    }
    expect(answers).toEqual([
      'codeNotFound',
      'codeNotFound',
      'tooManyWrongCodes',
      'codeNotFound',
      'tooManyWrongCodes',
    ]);
  });
});

describe('a full board', () => {
  test.each([{ recordsPerHousehold: 4 }, { bytesPerHousehold: 1500 }])(
    'at %j refuses what would grow it, and takes edits and deletes that make room',
    async (limits) => {
      const { ana, room, task } = await homeWith(limits);
      await ana.sync(aStep(task));
      expect(await ana.syncRefused(aStep(task), aStep(task))).toMatchObject({
        status: 409,
        refused: [{ index: 1, code: 'boardFull' }],
      });
      await ana.sync(aStep(task), { ...task, name: 'Wipe', updatedAt: at('09:00') });
      await ana.sync(aTombstone(task));
      const fresh = aTask(room);
      await ana.sync(fresh);
      expect(await ana.copyOf(fresh)).toMatchObject({ name: fresh.name });
    },
  );
});

describe('with the heap capped at 128 MB', () => {
  const startCapped = temporaryProcesses();
  const cappedHome = async () => aHome((await startCapped({ NODE_OPTIONS: '--max-old-space-size=128' })).url);

  test('input past each limit is refused by name, eight at a time, and the server lives on', async () => {
    const { ana, room, task } = await cappedHome();
    const batchOf = (...changes) => JSON.stringify({ changes });
    const depth = 140_000;
    const cases = [
      ['/sync', batchOf('x'.repeat(SYNC_LIMITS.bodyBytes)), 413, /larger than 2097152 bytes/],
      ['/sync', `{"changes":[${'0,'.repeat(500)}0]}`, 413, /at most 500 changes/],
      ['/sync', `{"changes":[${'{},'.repeat(600_000)}0]}`, 413, /more than 150000 values/],
      ['/sync', batchOf({ ...task, name: 'x'.repeat(2_000_000) }), 400, /name: tooLong/],
      ['/sync', batchOf({ ...task, name: `e${'\u0301\u0316'.repeat(400_000)}` }), 400, /name: tooLong/],
      ['/sync', batchOf({ ...task, firstSteps: Array(140_000).fill(0) }), 400, /firstSteps: too many/],
      ['/sync', batchOf(...Array(35).fill(aShift(room, { catchUp: Array(2000).fill({}) }))), 400, /catchUp/],
      ['/sync', `{"changes":[${'['.repeat(depth)}${']'.repeat(depth)}]}`, 400, /type/],
      ['/sync', '{"changes":[', 400, /not valid JSON/],
      ['/households', JSON.stringify({ displayName: 'x'.repeat(21) }), 400, /displayName: tooLong/],
      ['/members', JSON.stringify({ id: randomUUID(), secret: 'x'.repeat(9000) }), 413, /8192 bytes/],
    ];
    for (const [path, body, status, message] of cases) {
      const refusals = await Promise.all(Array.from({ length: 8 }, () => ana.refusal('POST', path, body)));
      expect(refusals).toMatchObject(Array(8).fill({ status, message: expect.stringMatching(message) }));
    }

    const inflating = await fetch(`${ana.url}/sync`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${ana.token}`,
        'Content-Type': 'application/json',
        'Content-Encoding': 'gzip',
      },
      body: gzipSync(Buffer.alloc(200_000_000, ' '), { level: 1 }),
    });
    expect(inflating.status).toBe(413);

    const live = await LiveSocket.connect(`${ana.url}${ana.home}/live`);
    live.socket.send('x'.repeat(SYNC_LIMITS.clientFrameBytes + 1));
    expect((await live.closed).code).toBe(1009);
    expect(await ana.board()).toHaveLength(2);
  });

  test('the largest records can be written and read, but not all named in one batch', async () => {
    const { ana, task } = await cappedHome();
    const done = Array(2000).fill(aCompletion(task));
    const sessions = Array.from({ length: 50 }, () => aSession(done));
    for (const session of sessions) await ana.sync(session);
    expect(await ana.board()).toHaveLength(52);
    expect(await ana.syncRefused(...sessions.map((session) => aTombstone(session)))).toMatchObject({
      status: 413,
    });
    await ana.sync(...sessions.slice(0, 25).map((session) => aTombstone(session)));
  });
});
