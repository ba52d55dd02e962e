import { randomUUID } from 'node:crypto';
import { isTombstone, keyOf, parentOf } from '@hcs/core/records/family';
import { errorReplySchema } from '@hcs/core/sync/protocol';
import fc from 'fast-check';
import { Device } from './device';
import { aHome, onEachDatabase } from './harness';
import { miscountedHouseholds } from './inspect';
import { LiveSocket } from './liveSocket';
import { aCompletion, anAssignment, aRoom, aSession, aShift, aStep, aTask, at, aTombstone } from './records';

const seed = Number(process.env.FUZZ_SEED ?? 20260601);
const scale = Number(process.env.FUZZ_SCALE ?? 1);

const oddValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
  fc.constantFrom(
    undefined,
    '',
    '\u0000',
    '\ud800',
    '__proto__',
    'x:locked:y',
    1e308,
    -1,
    2 ** 53,
    [[]],
    true,
  ),
  fc.constantFrom('0000-00-00', '2026-02-30', '2999-12-31T23:59:59.999Z', '1970-01-01T00:00:00.000Z'),
);

/** The value with one field replaced, so that the rest gets it past the first checks. */
const damaged = (value) =>
  fc
    .tuple(fc.constantFrom(...Object.keys(value), 'deleted', 'constructor'), oddValue)
    .map(([field, odd]) => ({ ...value, [field]: odd }));

function recordsUnder(room, members) {
  return [aTask(room), aTask(room)].flatMap((task) => {
    const done = aCompletion(task);
    return [task, aStep(task), done, aSession([done]), ...members.map(({ id }) => anAssignment(task, id))];
  });
}

function expectNoFault({ status, body }) {
  expect(status).toBeLessThan(500);
  if (status >= 400) errorReplySchema.parse(body);
}

onEachDatabase((setting) => {
  test('no request to any route gets a 5xx, and a refused one changes nothing', async () => {
    const { ana, ben, code, room, task } = await aHome(setting.server.url);
    const outsider = await Device.register(ana.url);
    const records = [room, aShift(room), aTombstone(task), ...recordsUnder(room, [ben])];
    const change = fc.constantFrom(...records).chain(damaged);
    const segment = (good) =>
      fc.oneof(fc.constant(good), fc.constantFrom('%', '%00', '%ff', randomUUID()), fc.webSegment());
    const bodyLike = (good) => fc.oneof(damaged(good), oddValue, fc.string({ unit: 'binary' }));
    const home = (rest) => segment(ana.householdId).map((id) => `/households/${id}${rest}`);
    const none = fc.constant(undefined);
    const request = (method, path, body = none) =>
      fc.tuple(fc.constant(method), typeof path === 'string' ? fc.constant(path) : path, body);

    const anyRequest = fc.oneof(
      request('POST', '/members', bodyLike({ id: randomUUID(), secret: randomUUID() })),
      request(
        'GET',
        fc.webQueryParameters().map((query) => `/members/me?${query}`),
      ),
      request(
        'DELETE',
        segment(ben.id).map((id) => `/members/x${id}`),
      ),
      request('POST', '/households', bodyLike({ displayName: 'Eda' })),
      request('POST', '/households/join', bodyLike({ code, displayName: 'Eda' })),
      request('PATCH', home(''), bodyLike({ ownerHasPlus: true })),
      request('POST', home('/regenerate-code'), oddValue),
      request(
        'DELETE',
        segment(outsider.id).chain((id) => home(`/members/${id}`)),
      ),
      request(
        'GET',
        fc
          .tuple(fc.constantFrom('since', 'until', 'part'), segment('1'))
          .chain((pair) => home(`/changes?${pair.join('=')}`)),
      ),
      request(
        'POST',
        fc
          .tuple(segment(task.id), fc.constantFrom('accept', 'reject'))
          .map((parts) => `/assignments/${parts.join('/')}`),
      ),
      request('POST', '/sync', bodyLike({ householdId: ana.householdId, changes: [] })),
      {
        weight: 5,
        arbitrary: request(
          'POST',
          '/sync',
          fc.record({ changes: fc.array(fc.oneof(change, oddValue), { maxLength: 3 }) }),
        ),
      },
      request('GET', fc.webPath()),
    );
    const headers = fc.oneof(
      { weight: 9, arbitrary: fc.constant({}) },
      fc.constantFrom(
        { 'Content-Type': 'text/plain' },
        { 'Content-Type': 'application/json; charset=latin1' },
        { 'Content-Encoding': 'gzip' },
        { 'Content-Encoding': 'rot13' },
        { Authorization: 'Bearer' },
      ),
    );

    const statuses = new Set();
    const property = fc.asyncProperty(
      fc.constantFrom(ana, ben, outsider),
      anyRequest,
      headers,
      async (who, [method, path, body], extra) => {
        const { seq } = await ana.page();
        const reply = await who.call(method, path.startsWith('/') ? path : `/${path}`, body, extra);
        statuses.add(reply.status);
        expectNoFault(reply);
        if (reply.status >= 400) expect((await ana.page(seq)).seq).toBe(seq);
      },
    );
    await fc.assert(property, { seed, numRuns: 500 * scale, endOnFailure: true });
    expect([...statuses]).toEqual(expect.arrayContaining([200, 400, 401, 403, 404, 409]));
  });

  test('any mix of valid batches leaves no orphan, revives nothing and keeps one assignment open', async () => {
    const write = fc.record({
      pick: fc.nat(15),
      minute: fc.integer({ min: 10, max: 59 }),
      hour: fc.constantFrom('09', '18'),
      act: fc.constantFrom('put', 'put', 'put', 'accepted', 'rejected', 'delete'),
    });
    const batches = fc.array(fc.tuple(fc.nat(1), fc.array(write, { maxLength: 6 })), {
      minLength: 15,
      maxLength: 15,
    });

    const property = fc.asyncProperty(batches, async (script) => {
      const { ana, ben } = await aHome(setting.server.url);
      const room = aRoom();
      const pool = [room, aShift(room), ...recordsUnder(room, [ana, ben])];
      await ana.sync(...pool.filter(({ type }) => type === 'room' || type === 'task'));
      const deleted = new Set();
      for (const [who, writes] of script) {
        const changes = writes.map(({ pick, hour, minute, act }) => {
          const record = { ...pool[pick % pool.length], updatedAt: at(`${hour}:${minute}`) };
          return act === 'delete' ? aTombstone(record) : { ...record, ...(act !== 'put' && { status: act }) };
        });
        const reply = await [ana, ben][who].call('POST', '/sync', { changes });
        expectNoFault(reply);
        if (reply.status === 200) changes.filter(isTombstone).forEach((change) => deleted.add(keyOf(change)));

        const live = (await ana.board()).filter((change) => !isTombstone(change));
        const keys = live.map(keyOf);
        expect(keys.filter((key) => deleted.has(key))).toEqual([]);
        expect(live.filter((record) => parentOf(record) && !keys.includes(keyOf(parentOf(record))))).toEqual(
          [],
        );
        const open = live.filter(({ status }) => status === 'pending' || status === 'accepted');
        expect(new Set(open.map(({ taskId }) => taskId)).size).toBe(open.length);
      }
    });
    await fc.assert(property, { seed, numRuns: 15 * scale, endOnFailure: true });
    expect(await miscountedHouseholds(setting.database)).toEqual([]);
  });

  test('a socket that sends anything but its one auth frame is closed, and others are not disturbed', async () => {
    const { ana, ben, task } = await aHome(setting.server.url);
    const bystander = await LiveSocket.open(ana);
    const frame = fc.oneof(
      fc.uint8Array({ maxLength: 2000, size: 'max' }),
      fc.string({ unit: 'binary' }),
      fc
        .oneof(oddValue, damaged({ type: 'auth', token: 'none' }))
        .map((value) => JSON.stringify(value) ?? ''),
    );

    const property = fc.asyncProperty(frame, fc.boolean(), fc.boolean(), async (data, binary, signedIn) => {
      const live = await (signedIn ? LiveSocket.open(ben) : LiveSocket.connect(`${ben.url}${ben.home}/live`));
      live.socket.send(data, { binary });
      expect([1007, 1009, 4400, 4401]).toContain((await live.closed).code);
      if (!signedIn) expect(live.frames).toEqual([]);
    });
    await fc.assert(property, { seed, numRuns: 150 * scale, endOnFailure: true });
    expect(await bystander.reach((await ben.sync(aCompletion(task))).seq)).toHaveLength(1);
  });
});
