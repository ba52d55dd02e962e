import { aGuestOf, aHome, onEachDatabase } from '../../test/harness';
import { LiveSocket } from '../../test/liveSocket';
import { aCompletion, aTask } from '../../test/records';

onEachDatabase((setting) => {
  const homeWith = async (limits) => aHome((await setting.start({ limits })).url);

  test('racing writes arrive in frames with no gap and no repeat, and only in their household', async () => {
    const [{ ana, ben, task }, neighbours] = [
      await aHome(setting.server.url),
      await aHome(setting.server.url),
    ];
    const [live, nextDoor] = [await LiveSocket.open(ben), await LiveSocket.open(neighbours.ben)];
    const written = Array.from({ length: 40 }, () => aCompletion(task));
    const replies = await Promise.all(written.map((done, n) => (n % 2 ? ana : ben).sync(done)));

    const pages = await live.reach(Math.max(...replies.map(({ seq }) => seq)));
    expect(pages.map(({ since }) => since)).toEqual(live.frames.slice(0, -1).map(({ seq }) => seq));
    const ids = (changes) => changes.map(({ id }) => id).sort();
    expect(ids(pages.flatMap(({ changes }) => changes))).toEqual(ids(written));

    const own = aCompletion(neighbours.task);
    const { seq } = await neighbours.ana.sync(own);
    expect(await nextDoor.reach(seq)).toMatchObject([{ changes: [{ id: own.id }] }]);
  });

  test('a write larger than a page arrives whole', async () => {
    const { ana, ben, room } = await aHome(setting.server.url);
    const live = await LiveSocket.open(ben);
    const tasks = Array.from({ length: 70 }, () =>
      aTask(room, { firstSteps: Array(100).fill('x'.repeat(200)) }),
    );
    const pages = await live.reach((await ana.sync(...tasks)).seq);
    expect(pages.map(({ more }) => more)).toEqual([true, false]);
    expect(pages.flatMap(({ changes }) => changes)).toHaveLength(70);
  });

  test('members, the Plus flag, the code and the owner arrive live', async () => {
    const { ana, ben, code } = await aHome(setting.server.url);
    const live = await LiveSocket.open(ben);
    const latest = async () => (await live.reach((await ben.page()).seq)).at(-1).household;
    await aGuestOf(ana.url, code, 'Cem');
    expect((await latest()).members[2].displayName).toBe('Cem');
    await ana.call('PATCH', ana.home, { ownerHasPlus: false });
    expect((await latest()).ownerHasPlus).toBe(false);
    await ana.call('POST', `${ana.home}/regenerate-code`);
    expect((await latest()).code).not.toBe(code);
    await ana.remove(ana);
    expect((await latest()).ownerId).toBe(ben.id);
  });

  test('a removed member is cut off without learning the new code, and so is the last to leave', async () => {
    const { ana, ben } = await aHome(setting.server.url);
    const [anaLive, benLive] = [await LiveSocket.open(ana), await LiveSocket.open(ben)];
    await ana.remove(ben);
    expect(await benLive.closed).toEqual({ code: 4403, reason: 'notAMember' });
    expect(benLive.pages).toEqual([]);
    await ana.remove(ana);
    expect((await anaLive.closed).code).toBe(4403);
  });

  test('a token in the URL counts for nothing: the socket hears nothing and times out', async () => {
    const { ana, task } = await homeWith({ socketAuthMs: 200, heartbeatMs: 60_000 });
    const live = await LiveSocket.connect(`${ana.url}${ana.home}/live?token=${ana.token}`);
    await ana.sync(aCompletion(task));
    expect(await live.closed).toEqual({ code: 4408, reason: 'timeout' });
    expect(live.frames).toEqual([]);
  });

  test('heartbeats carry the sequence number, and a socket that stops answering is dropped', async () => {
    const { ana, ben } = await homeWith({ heartbeatMs: 500 });
    const dead = await LiveSocket.knock(ana, { autoPong: false });
    const live = await LiveSocket.open(ben);
    const beat = await live.frame(({ type }) => type === 'heartbeat');
    expect(beat.seq).toBe((await ben.page()).seq);
    expect((await dead.closed).code).toBe(1006);
  });

  test("a member's oldest socket gives way, and a full server takes no more", async () => {
    const { ana, ben } = await homeWith({ socketsPerMember: 1 });
    const [first, second] = [await LiveSocket.open(ana), await LiveSocket.open(ana)];
    expect((await first.closed).code).toBe(4429);
    expect(second.socket.readyState).toBe(second.socket.OPEN);

    ben.url = (await setting.start({ limits: { sockets: 1 } })).url;
    await LiveSocket.open(ben);
    await expect(LiveSocket.open(ben)).rejects.toThrow('429');
    await expect(LiveSocket.connect(`${ben.url}/sync`)).rejects.toThrow('404');
  });
});
