import { Device } from './device';
import { aHome, describeOnPostgres, eventually, temporaryProcesses } from './harness';
import { miscountedHouseholds } from './inspect';
import { LiveSocket } from './liveSocket';
import { runSql } from './postgres';
import { aCompletion } from './records';

describeOnPostgres('two nodes on one PostgreSQL', (cluster) => {
  const start = temporaryProcesses();
  let url, nodes, ana, ben, code, task;
  const idsIn = (changes) => changes.map(({ id }) => id);

  beforeEach(async () => {
    url = await cluster().createDatabase();
    // Started together, so that they also race to migrate.
    nodes = await Promise.all([0, 1].map(() => start({ DATABASE_URL: url, REQUESTS_PER_MINUTE: '1000000' })));
    ({ ana, ben, code, task } = await aHome(nodes[0].url));
    ben.url = nodes[1].url;
  });

  test("each node's sockets get both nodes' writes, in one order", async () => {
    const sockets = [await LiveSocket.open(ana), await LiveSocket.open(ben)];
    const { seq: before } = await ana.page();
    await Promise.all(Array.from({ length: 40 }, (_, n) => (n % 2 ? ana : ben).sync(aCompletion(task))));
    const { seq, changes } = await ana.page(before);
    expect(changes).toHaveLength(40);
    for (const live of sockets)
      expect((await live.reach(seq)).flatMap((page) => page.changes)).toEqual(changes);
  });

  test('removal on one node closes the socket on the other', async () => {
    const live = await LiveSocket.open(ben);
    await ana.remove(ben);
    expect((await live.closed).code).toBe(4403);
  });

  test('guests racing through both nodes fill five seats and no more', async () => {
    const guests = await Promise.all(Array.from({ length: 8 }, (_, n) => Device.register(nodes[n % 2].url)));
    const attempts = await Promise.allSettled(guests.map((guest) => guest.join(code)));
    expect(attempts.filter(({ status }) => status === 'fulfilled')).toHaveLength(3);
  });

  test('a write made while a node was not listening reaches its sockets', async () => {
    const live = await LiveSocket.open(ben);
    await runSql(
      url,
      "select pg_terminate_backend(pid, 5000) from pg_stat_activity where query like 'listen %'",
    );
    const done = aCompletion(task);
    const pages = await live.reach((await ana.sync(done)).seq);
    expect(idsIn(pages.at(-1).changes)).toEqual([done.id]);
  });

  test('PostgreSQL crashes during writes: both nodes answer 503, recover, and clients catch up', async () => {
    const acknowledged = [];
    let crashed;
    async function writeUntilRefused(member) {
      for (;;) {
        const done = aCompletion(task);
        const { status, body } = await member.call('POST', '/sync', { changes: [done] });
        if (status !== 200) return { member, done, answer: [status, body.code] };
        if (acknowledged.push(done.id) === 30) crashed = cluster().crash();
      }
    }
    const { seq: cursor } = await ben.page();
    const queued = await Promise.all([ana, ben, ana, ben, ana, ben].map(writeUntilRefused));
    await crashed;
    const whileDown = await ben.call('GET', '/health');
    await cluster().start();
    expect(queued.map(({ answer }) => answer)).toEqual(Array(6).fill([503, 'unavailable']));
    expect(whileDown.status).toBe(503);

    const live = await eventually(() => LiveSocket.open(ben));
    for (const { member, done } of queued) await eventually(() => member.sync(done));
    const last = aCompletion(task);
    const pages = await live.reach((await ana.sync(last)).seq);
    expect(idsIn(pages.at(-1).changes)).toContain(last.id);

    const expected = [...acknowledged, ...queued.map(({ done }) => done.id), last.id];
    expect(idsIn(await ben.board(cursor)).sort()).toEqual(expected.sort());
    expect(await miscountedHouseholds({ url })).toEqual([]);
  });

  test('a full disk under PostgreSQL is a 507 that saves no part of the batch', async () => {
    const [first, second] = [aCompletion(task), aCompletion(task)];
    // Filling a real disk is not for a test. This raises the error that PostgreSQL gives for one.
    await runSql(
      url,
      `create function full_disk() returns trigger language plpgsql as $$ begin raise disk_full; end $$;
       create trigger full_disk before insert on records for each row when (new.id = '${second.id}')
       execute function full_disk()`,
    );
    expect(await ana.syncRefused(first, second)).toMatchObject({ status: 507, code: 'storageFull' });
    expect(await ben.copyOf(first)).toBeUndefined();
  });
});
