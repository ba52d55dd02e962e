import { answerReplySchema } from '@hcs/core/sync/protocol';
import { aGuestOf, aHome, onEachDatabase } from '../../test/harness';
import { aCompletion, anAssignment, aTask, at, aTombstone } from '../../test/records';

onEachDatabase((setting) => {
  let ana, ben, cem, room, task, asked;
  const statusOf = async (assignment) => (await ana.copyOf(assignment)).status;
  const answer = (member, verb) =>
    member.expect(answerReplySchema, 'POST', `/assignments/${asked.id}/${verb}`);

  beforeEach(async () => {
    const home = await aHome(setting.server.url);
    ({ ana, ben, room, task } = home);
    cem = await aGuestOf(ana.url, home.code);
    asked = anAssignment(task, ben.id);
    await ana.sync(asked);
  });

  test.each([
    ['accept', 'accepted'],
    ['reject', 'rejected'],
  ])('only the recipient can %s, and may repeat it', async (verb, status) => {
    for (const other of [ana, cem]) {
      expect(await other.refusal('POST', `/assignments/${asked.id}/${verb}`)).toMatchObject({ status: 403 });
      expect(await other.syncRefused({ ...asked, status })).toMatchObject({ code: 'notRecipient' });
    }
    const answered = await answer(ben, verb);
    expect(answered).toMatchObject({ status, fromMember: ana.id, updatedBy: ben.id });
    expect(await answer(ben, verb)).toEqual(answered);
  });

  test('an answer from a queue counts whatever its clock, and changes nothing but the status', async () => {
    await ben.sync({ ...asked, status: 'accepted', toMember: cem.id, updatedAt: at('01:00') });
    await ana.sync({ ...asked, updatedAt: at('11:00') });
    expect(await ana.copyOf(asked)).toMatchObject({ status: 'accepted', toMember: ben.id });
  });

  test('an accepted task can be handed back, and a rejection is final', async () => {
    await answer(ben, 'accept');
    await answer(ben, 'reject');
    expect(await ben.refusal('POST', `/assignments/${asked.id}/accept`)).toMatchObject({
      status: 409,
      code: 'assignmentClosed',
    });
    expect((await ben.sync({ ...asked, status: 'accepted' })).corrections).toMatchObject([
      { status: 'rejected' },
    ]);
  });

  test('a sender cannot answer for the recipient or sign as another, but can take a task on', async () => {
    const [first, second] = [aTask(room), aTask(room)];
    const forged = anAssignment(first, ben.id, { status: 'accepted', fromMember: cem.id });
    const own = anAssignment(second, ana.id, { status: 'accepted' });
    await ana.sync(first, second, forged, own);
    expect(await ana.copyOf(forged)).toMatchObject({ status: 'pending', fromMember: ana.id });
    expect(await statusOf(own)).toBe('accepted');
  });

  test('of two members who assign a task at once, one succeeds', async () => {
    await answer(ben, 'reject');
    const replies = await Promise.all(
      [ana, cem].map((member) => member.call('POST', '/sync', { changes: [anAssignment(task, ben.id)] })),
    );
    expect(replies.filter(({ status }) => status !== 200)).toMatchObject([
      { status: 409, body: { code: 'alreadyAssigned', refused: [{ copy: null }] } },
    ]);
  });

  test('the sender withdraws and reassigns in one batch, and nobody else withdraws', async () => {
    expect(await ben.syncRefused(aTombstone(asked))).toMatchObject({ code: 'notAuthor' });
    const next = anAssignment(task, cem.id);
    await ana.sync(next, aTombstone(asked));
    expect(await statusOf(next)).toBe('pending');
    expect((await ben.sync({ ...asked, status: 'accepted' })).corrections).toMatchObject([{ deleted: true }]);
  });

  test('someone who has left cannot be asked', async () => {
    await cem.remove(cem);
    expect(await ana.syncRefused(anAssignment(task, cem.id))).toMatchObject({ code: 'recipientNotMember' });
  });

  test("anyone's completion marks it done, a bare claim does not, and Undo reopens it", async () => {
    await answer(ben, 'accept');
    await ben.sync({ ...asked, status: 'done', updatedAt: at('13:00') });
    expect(await statusOf(asked)).toBe('accepted');
    const done = aCompletion(task);
    await cem.sync(done);
    expect(await ana.copyOf(asked)).toMatchObject({ status: 'done', updatedBy: cem.id });
    await cem.sync(aTombstone(done));
    expect(await statusOf(asked)).toBe('accepted');
  });

  test('neither repeating nor undoing a completion disturbs the next assignment', async () => {
    const [done, next] = [aCompletion(task), anAssignment(task, cem.id)];
    await ben.sync(done);
    await ana.sync(next);
    await ben.sync(done);
    await ben.sync(aTombstone(done));
    expect([await statusOf(asked), await statusOf(next)]).toEqual(['done', 'pending']);
  });

  test.each([
    ['09:00', 'pending'],
    ['11:00', 'done'],
  ])('assigned offline at 10:00 and done by the sender at %s, it arrives %s', async (time, status) => {
    const other = aTask(room);
    const offline = anAssignment(other, ben.id, { createdAt: at('10:00') });
    await ana.sync(other, aCompletion(other, { recordedAt: at(time) }), offline);
    expect(await statusOf(offline)).toBe(status);
  });
});
