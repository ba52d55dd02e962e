import { lockedStepId } from '@hcs/core/safety/guard';
import { aHome, onEachDatabase } from '../../test/harness';
import { miscountedHouseholds } from '../../test/inspect';
import {
  aCompletion,
  anAssignment,
  aSession,
  aShift,
  aStep,
  aTask,
  at,
  aTombstone,
} from '../../test/records';

onEachDatabase((setting) => {
  let ana, ben, room, task;
  beforeEach(async () => ({ ana, ben, room, task } = await aHome(setting.server.url)));
  afterEach(async () => expect(await miscountedHouseholds(setting.database)).toEqual([]));
  const renamed = (name, time) => ({ ...task, name, updatedAt: at(time) });

  describe('conflicts', () => {
    test('a later offline rename keeps a completion', async () => {
      const done = aCompletion(task, { updatedAt: at('09:00') });
      await ana.sync(done);
      await ben.sync(renamed('Shine the counters', '10:00'));
      expect(await ana.copyOf(task)).toMatchObject({ name: 'Shine the counters', updatedBy: ben.id });
      expect(await ben.copyOf(done)).toMatchObject({ day: done.day });
    });

    test('an edit made at 09:00 and uploaded at 12:00 reaches a member who synced at 11:00', async () => {
      setting.server.setClock(at('11:00'));
      const { seq } = await ana.page();
      setting.server.setClock(at('12:00'));
      await ben.sync(renamed('Late', '09:00'));
      expect(await ana.board(seq)).toMatchObject([{ name: 'Late', updatedAt: at('09:00') }]);
    });

    test('the loser is given the winning copy, and a record stored as sent is not echoed', async () => {
      const winner = { ...renamed('Newer', '10:00'), updatedBy: ana.id };
      const won = await ana.sync(winner);
      expect(won.corrections).toEqual([]);
      expect(await ben.sync(renamed('Older', '09:00'))).toEqual({ seq: won.seq, corrections: [winner] });
    });

    test('a tie goes to the greater member id, in either order', async () => {
      const [low, high] = [ana, ben].sort((a, b) => (a.id < b.id ? -1 : 1));
      for (const [time, order] of [
        ['09:00', [low, high]],
        ['10:00', [high, low]],
      ]) {
        for (const member of order) await member.sync(renamed(member.id, time));
        expect(await ana.copyOf(task)).toMatchObject({ name: high.id });
      }
    });

    test('a batch sent again, even twice at once, leaves one completion and one session', async () => {
      const done = aCompletion(task);
      const batch = [done, aSession([done])];
      const replies = await Promise.all([ana.sync(...batch), ana.sync(...batch)]);
      expect([...replies, await ana.sync(...batch)]).toEqual(Array(3).fill(replies[0]));
      expect((await ben.board()).map(({ type }) => type)).toEqual(['room', 'task', 'completion', 'session']);
    });

    test('two vacations over the same days are both kept', async () => {
      await Promise.all([ana.sync(aShift(room)), ben.sync(aShift(room))]);
      expect((await ana.board()).filter(({ type }) => type === 'shift')).toHaveLength(2);
    });
  });

  describe('a fast clock', () => {
    test('is clamped to now, but still lands after the copy that it replaces', async () => {
      expect((await ana.sync(renamed('One', '18:00'))).corrections).toMatchObject([
        { updatedAt: at('12:00') },
      ]);
      await ana.sync(renamed('Two', '18:01'));
      expect(await ben.copyOf(task)).toMatchObject({ name: 'Two', updatedAt: at('12:00:00.001') });
    });

    test.each(['12:00:10', '12:30', '19:00'])(
      'does not undo a later edit by repeating at %s',
      async (time) => {
        await ana.sync(renamed('Fast', '18:00'));
        setting.server.setClock(at('12:00:05'));
        await ben.sync(renamed('Later', '12:00:05'));
        setting.server.setClock(at(time));
        expect((await ana.sync(renamed('Fast', '18:00'))).corrections).toMatchObject([{ name: 'Later' }]);
      },
    );

    test('does not undo its own edit when two requests swap places', async () => {
      await ana.sync(renamed('Second', '18:00:20'));
      await ana.sync({ ...renamed('First', '18:00'), hazards: ['bleach'] });
      expect(await ben.copyOf(task)).toMatchObject({ name: 'Second', hazards: ['bleach'] });
    });

    test('can edit again once it is put right', async () => {
      await ana.sync(renamed('Fast', '18:00'));
      await ana.sync(renamed('Right', '12:00:02'));
      expect(await ben.copyOf(task)).toMatchObject({ name: 'Right' });
    });
  });

  describe('deleting', () => {
    test('a room takes everything under it, and later edits revive nothing', async () => {
      const [step, done] = [aStep(task), aCompletion(task)];
      const session = aSession([done]);
      await ana.sync(step, done, session, aShift(room), anAssignment(task, ben.id));
      await ana.sync(aTombstone(room, at('07:00')));

      const fresh = aTask(room);
      const late = [
        { ...room, updatedAt: at('11:00') },
        renamed('Back', '11:00'),
        fresh,
        step,
        aCompletion(task),
      ];
      const { corrections } = await ben.sync(...late);
      expect(corrections).toMatchObject(late.map(({ id }) => ({ id, deleted: true })));
      expect((await ben.sync(aStep(fresh))).corrections).toMatchObject([{ deleted: true }]);
      expect((await ana.board()).filter((change) => !change.deleted)).toMatchObject([{ id: session.id }]);
    });

    test('a delete that overtakes the record still wins', async () => {
      const done = aCompletion(task, { updatedAt: at('11:00') });
      await ana.sync(aTombstone(done));
      await ana.sync(done);
      expect(await ben.copyOf(done)).toMatchObject({ deleted: true });
    });

    test('a child may precede its parent in a batch, but may not come without it', async () => {
      const fresh = aTask(room);
      const step = aStep(fresh);
      expect(await ana.syncRefused(step)).toMatchObject({ status: 409, code: 'parentMissing' });
      await ana.sync(step, fresh);
      expect(await ben.copyOf(step)).toMatchObject({ text: step.text });
    });
  });

  describe('locked steps', () => {
    const locked = (fields = {}) => aStep(task, { id: lockedStepId(task.id, 'unplug'), ...fields });

    test.each([
      ['an edit', () => locked({ locked: true })],
      ['an edit that claims to be unlocked', () => locked()],
      ['a very old edit', () => locked({ updatedAt: '1999-01-01T00:00:00.000Z' })],
      ['an edit from the future', () => locked({ updatedAt: '2999-01-01T00:00:00.000Z' })],
      ['a delete', () => aTombstone(locked())],
      ['a new step marked locked', () => aStep(task, { locked: true })],
      ['an edit that is malformed too', () => ({ type: 'step', id: locked().id, text: 7 })],
    ])('%s gets 403 and the task to restore it from', async (_, write) => {
      const [sent, before] = [write(), await ana.page()];
      expect(await ben.syncRefused(sent)).toMatchObject({
        status: 403,
        seq: before.seq,
        refused: [{ index: 0, id: sent.id, code: 'lockedStep', copy: await ana.copyOf(task) }],
      });
      expect(await ana.page()).toEqual(before);
    });

    test('one in a batch of 20 stops all, and the other 19 arrive when sent again', async () => {
      const batch = Array.from({ length: 20 }, (_, order) =>
        order === 7 ? locked() : aStep(task, { order }),
      );
      batch[0] = renamed('Not yet', '11:00');
      const { seq } = await ana.page();
      const { status, refused } = await ben.syncRefused(...batch);
      expect([status, refused]).toMatchObject([403, [{ index: 7, copy: { name: task.name } }]]);
      expect(await ana.board(seq)).toEqual([]);
      await ben.sync(...batch.filter((_, index) => index !== 7));
      expect(await ana.board(seq)).toHaveLength(19);
    });

    test('the answer is 403 however much else is wrong with the batch', async () => {
      expect(await ben.syncRefused(...Array(50).fill(null), locked())).toMatchObject({ status: 403 });
    });

    test('any member edits the other steps, but cannot lock them', async () => {
      const step = aStep(task);
      await ana.sync(step);
      await ben.sync({ ...step, text: 'Use the blue cloth', updatedAt: at('09:00') });
      const { refused } = await ana.syncRefused({ ...step, locked: true, updatedAt: at('10:00') });
      expect(refused).toMatchObject([{ copy: { id: step.id, text: 'Use the blue cloth', locked: false } }]);
    });

    test('hazards and the step generation only grow, whichever copy is later', async () => {
      await ana.sync({ ...renamed('A', '10:00'), hazards: ['bleach'], generation: 1 });
      await ben.sync({ ...renamed('Stale', '09:00'), hazards: ['from-a-newer-app'] });
      const { corrections } = await ben.sync(renamed('Latest', '11:00'));
      expect(corrections).toMatchObject([
        { name: 'Latest', hazards: ['bleach', 'from-a-newer-app'], generation: 1 },
      ]);
    });

    test.each(['07:00', '11:00'])('a changed template or parent stamped %s gets 403', async (time) => {
      const [other, step] = [aTask(room), aStep(task)];
      await ana.sync(other, step);
      const { status, refused } = await ben.syncRefused(
        { ...task, templateId: 'descale-kettle', updatedAt: at(time) },
        { ...step, taskId: other.id, updatedAt: at(time) },
      );
      expect(status).toBe(403);
      expect(refused).toMatchObject([
        { code: 'templateChanged', copy: { templateId: null } },
        { code: 'parentChanged', copy: { taskId: task.id } },
      ]);
    });
  });

  describe('what the server decides', () => {
    test('who wrote a record and who did the work', async () => {
      const forged = { updatedBy: ana.id, memberId: ana.id };
      const done = aCompletion(task, forged);
      const { corrections } = await ben.sync(done, aSession([done], forged));
      expect(corrections).toMatchObject(Array(2).fill({ updatedBy: ben.id, memberId: ben.id }));
      await ana.sync({ ...done, updatedAt: at('11:00') });
      expect(await ana.copyOf(done)).toMatchObject({ memberId: ben.id });
    });

    test('only its author changes or deletes a session', async () => {
      const session = aSession([aCompletion(task)]);
      await ana.sync(session);
      const emptied = { ...session, tasks: [], updatedAt: at('11:00') };
      for (const write of [emptied, aTombstone(session)]) {
        expect(await ben.syncRefused(write)).toMatchObject({ status: 403, code: 'notAuthor' });
      }
      await ana.sync(emptied);
      expect(await ben.copyOf(session)).toMatchObject({ tasks: [] });
    });

    test('text is tidied and otherwise kept, and unknown fields are not stored', async () => {
      const name = `<b>"Çay" 👩‍👩‍👧 '); drop table records;-- \\ \ud83d`;
      await ana.sync({ ...renamed(` ${name}\u0000`, '09:00'), email: 'ana@example.com' });
      expect((await ben.call('GET', `${ben.home}/changes`)).body.changes[1]).toEqual({
        ...renamed(name, '09:00'),
        updatedBy: ana.id,
      });
    });

    test('an invalid record is named with its field, and nothing is saved', async () => {
      const { seq } = await ana.page();
      expect(await ana.syncRefused(aStep(task), { ...task, minutes: 241 })).toMatchObject({
        status: 400,
        refused: [{ index: 1, code: 'invalidRecord', message: 'minutes: outOfRange', copy: { minutes: 5 } }],
      });
      expect(await ana.board(seq)).toEqual([]);
    });

    test('a refused batch does not disturb those that arrive with it', async () => {
      const batches = Array.from({ length: 20 }, (_, n) => [aCompletion(task), ...(n % 2 ? [null] : [])]);
      await Promise.allSettled(batches.map((batch) => ana.sync(...batch)));
      const stored = (await ben.board()).filter(({ type }) => type === 'completion').map(({ id }) => id);
      const expected = batches.filter((batch) => batch.length === 1).map(([{ id }]) => id);
      expect(stored.sort()).toEqual(expected.sort());
    });
  });
});
