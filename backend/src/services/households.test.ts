import { randomUUID } from 'node:crypto';
import { householdReplySchema, memberReplySchema } from '@hcs/core/sync/protocol';
import { Device } from '../../test/device';
import { aGuestOf, aHome, onEachDatabase } from '../../test/harness';
import { dumpOf } from '../../test/inspect';
import { LiveSocket } from '../../test/liveSocket';
import { anAssignment, aRoom, aTask, at } from '../../test/records';

onEachDatabase((setting) => {
  const aDevice = () => Device.register(setting.server.url);
  const tryJoin = (device, code) => device.refusal('POST', '/households/join', { code, displayName: 'Eda' });
  const whoIs = (device) => device.expect(memberReplySchema, 'GET', '/members/me');

  describe('members', () => {
    test('registering again gives a token and keeps the household', async () => {
      const { ana } = await aHome(setting.server.url);
      const again = await Device.register(ana.url, ana.id, ana.secret);
      expect((await whoIs(again)).household?.id).toBe(ana.householdId);
      expect((await whoIs(ana)).id).toBe(ana.id);
    });

    test("another member's id with another secret gets 409", async () => {
      const { ana, ben } = await aHome(setting.server.url);
      const refused = await ben.refusal('POST', '/members', { id: ana.id, secret: ben.secret });
      expect(refused).toMatchObject({ status: 409, code: 'memberIdTaken' });
    });

    test('neither the secret nor the token is stored', async () => {
      const device = await aDevice();
      const dump = await dumpOf(setting.database);
      expect(dump).toContain(device.id);
      expect(dump).not.toContain(device.secret);
      expect(dump).not.toContain(device.token);
    });

    test('deleting oneself leaves the household, ends the token and erases id and name', async () => {
      const { ana, code } = await aHome(setting.server.url);
      const guest = await aGuestOf(ana.url, code, 'Zeynep');
      expect((await guest.call('DELETE', '/members/me')).status).toBe(204);
      expect(await guest.refusal('GET', '/members/me')).toMatchObject({ status: 401 });
      expect((await ana.page()).household.memberIds).toHaveLength(2);
      expect(await dumpOf(setting.database)).not.toMatch(new RegExp(`${guest.id}|Zeynep`));
    });
  });

  describe('creating and joining', () => {
    test('a new household has its owner, a code and Plus', async () => {
      const ana = await aDevice();
      expect(await ana.create('  Ana  María ')).toMatchObject({
        code: expect.stringMatching(/^[A-Z2-9]{8}$/),
        ownerId: ana.id,
        memberIds: [ana.id],
        members: [{ id: ana.id, displayName: 'Ana María', joinedAt: at('12:00') }],
        ownerHasPlus: true,
      });
    });

    test('a code works as people type it, and joining twice is harmless', async () => {
      const { ana, code } = await aHome(setting.server.url);
      const typed = ` ${code.slice(0, 4)}-${code.slice(4)} `.replace(/O/g, '0').replace(/I/g, '1');
      const guest = await aDevice();
      const first = await guest.join(typed.toLowerCase());
      expect(first).toMatchObject({ id: ana.householdId, memberIds: { length: 3 } });
      expect(await guest.join(code)).toEqual(first);
    });

    test.each(['ZZZZZZZZ', 'short', '', '\u0000'])('the wrong code %j is not found', async (code) => {
      expect(await tryJoin(await aDevice(), code)).toMatchObject({ status: 404, message: 'Code not found' });
    });

    test('of six who race for three seats, three get in', async () => {
      const { ana, code } = await aHome(setting.server.url);
      const guests = await Promise.all(Array.from({ length: 6 }, aDevice));
      const replies = await Promise.all(
        guests.map((guest) => guest.call('POST', '/households/join', { code, displayName: 'Eda' })),
      );
      expect(replies.filter(({ status }) => status !== 200).map(({ body }) => body)).toEqual(
        Array(3).fill({ code: 'householdFull', message: 'Household is full (5)' }),
      );
      expect((await ana.page()).household.memberIds).toHaveLength(5);
    });

    test('a member has one household, even when asking for three at once', async () => {
      const homes = [await aHome(setting.server.url), await aHome(setting.server.url)];
      const guest = await aDevice();
      const attempts = await Promise.allSettled([
        guest.create(),
        ...homes.map(({ code }) => guest.join(code)),
      ]);
      expect(attempts.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
      expect(await tryJoin(homes[0].ben, homes[1].code)).toMatchObject({ code: 'alreadyInHousehold' });
    });

    test('nobody joins while the owner lacks Plus, and a full household says so whatever the flag', async () => {
      const { ana, ben, code } = await aHome(setting.server.url);
      const report = (ownerHasPlus) => ana.expect(householdReplySchema, 'PATCH', ana.home, { ownerHasPlus });
      await report(false);
      expect((await ben.page()).household.ownerHasPlus).toBe(false);
      expect(await tryJoin(await aDevice(), code)).toMatchObject({ status: 403, code: 'ownerNeedsPlus' });

      await report(true);
      for (let seat = 3; seat <= 5; seat += 1) await aGuestOf(ana.url, code);
      await report(false);
      expect(await tryJoin(await aDevice(), code)).toMatchObject({ message: 'Household is full (5)' });
    });

    test('a regenerated code replaces the old one', async () => {
      const { ana, code } = await aHome(setting.server.url);
      const fresh = await ana.expect(householdReplySchema, 'POST', `${ana.home}/regenerate-code`);
      expect(await tryJoin(await aDevice(), code)).toMatchObject({ code: 'codeNotFound' });
      expect((await aGuestOf(ana.url, fresh.code)).householdId).toBe(ana.householdId);
    });

    test('only the owner regenerates, reports Plus and removes others', async () => {
      const { ana, ben } = await aHome(setting.server.url);
      const refusals = [
        await ben.refusal('POST', `${ben.home}/regenerate-code`),
        await ben.refusal('PATCH', ben.home, { ownerHasPlus: false }),
        await ben.refusal('DELETE', `${ben.home}/members/${ana.id}`),
      ];
      expect(refusals).toMatchObject(Array(3).fill({ status: 403, code: 'notOwner' }));
    });
  });

  describe('leaving', () => {
    test("removal changes the code and closes the member's open assignments", async () => {
      const { ana, ben, code, room, task } = await aHome(setting.server.url);
      const other = aTask(room);
      const [toBen, fromBen] = [anAssignment(task, ben.id), anAssignment(other, ana.id)];
      await ana.sync(other, toBen);
      await ben.sync(fromBen);

      expect(await ana.remove(ben)).toBe(204);
      expect(await tryJoin(ben, code)).toMatchObject({ code: 'codeNotFound' });
      expect(await ana.copyOf(toBen)).toMatchObject({ status: 'rejected' });
      expect(await ana.copyOf(fromBen)).toMatchObject({ deleted: true });
      expect(await ana.remove(ben)).toBe(404);
    });

    test('the longest-standing member takes over from the owner', async () => {
      const { ana, ben, code } = await aHome(setting.server.url);
      const cem = await aGuestOf(ana.url, code);
      await ana.remove(ana);
      expect((await cem.page()).household).toMatchObject({
        ownerId: ben.id,
        memberIds: [ben.id, cem.id],
        code,
      });
      expect((await whoIs(ana)).household).toBeNull();
    });

    test('the board is deleted with its last member, even if both leave at once', async () => {
      const { ana, ben, task } = await aHome(setting.server.url);
      expect(await Promise.all([ana.remove(ana), ben.remove(ben)])).toEqual([204, 204]);
      expect(await dumpOf(setting.database)).not.toMatch(new RegExp(`${ana.householdId}|${task.id}`));
    });
  });

  describe('who is refused', () => {
    const strangers = {
      'a member with no household': aDevice,
      "another household's owner": async () => (await aHome(setting.server.url)).ana,
      'a removed member': async ({ ana, ben }) => (await ana.remove(ben), ben),
      'a member who left': async ({ ben }) => (await ben.remove(ben), ben),
      'a made-up token': async () => Object.assign(new Device(setting.server.url), { token: randomUUID() }),
      'no token': async () => new Device(setting.server.url),
    };

    test.each(Object.keys(strangers))('every route and the socket refuse %s', async (who) => {
      const home = await aHome(setting.server.url);
      const { ana, ben, task } = home;
      const assignment = anAssignment(task, ben.id);
      await ana.sync(assignment);
      const stranger = await strangers[who](home);
      stranger.householdId = ana.householdId;
      const before = await ana.page();
      const status = who.includes('token') ? 401 : 403;

      for (const [method, path, body] of [
        ['GET', `${ana.home}/changes?since=0`],
        ['GET', `${ana.home}/changes?part=board`],
        ['PATCH', ana.home, { ownerHasPlus: false }],
        ['POST', `${ana.home}/regenerate-code`],
        ['DELETE', `${ana.home}/members/${ana.id}`],
        ['DELETE', `${ana.home}/members/${stranger.id}`],
        ['POST', '/sync', { householdId: ana.householdId, changes: [aRoom()] }],
        ['POST', '/sync', { householdId: ana.householdId, changes: [{ ...task, templateId: 'x' }] }],
      ]) {
        const { code, ...rest } = await stranger.refusal(method, path, body);
        expect([path, rest]).toEqual([path, { status, message: expect.any(String) }]);
      }
      for (const verb of ['accept', 'reject']) {
        const refused = await stranger.refusal('POST', `/assignments/${assignment.id}/${verb}`);
        expect(refused.status).toBe(who.includes('another') ? 404 : status);
      }
      const live = await LiveSocket.knock(stranger);
      expect((await live.closed).code).toBe(4000 + status);
      expect(live.frames).toEqual([]);
      expect(await ana.page()).toEqual(before);
    });

    test("a record that borrows another household's ids stays on the writer's own board", async () => {
      const { ana, room, task } = await aHome(setting.server.url);
      const { ana: other } = await aHome(setting.server.url);
      const before = await ana.board();
      await other.sync(
        { ...room, householdId: ana.householdId },
        { ...task, name: 'Mine', updatedAt: at('11:00') },
      );
      expect(await ana.board()).toEqual(before);
      expect(await other.copyOf(room)).toMatchObject({ householdId: other.householdId });
    });
  });
});
