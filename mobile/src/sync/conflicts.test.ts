import { lockedStepsOf } from '@hcs/core/safety/lockedSteps';
import {
  byKey,
  editTask,
  forUploads,
  LOSING_REPLIES,
  Member,
  NO_NETWORK,
  PLAIN_NETWORK,
  serverForEachTest,
  sharedKitchen,
  syncAll,
} from '../../test/members';
import { markDoneOn, undoCompletion } from '../actions/completions';
import { deleteRoom } from '../actions/rooms';
import { resetSteps } from '../actions/taskEdits';
import { endVacation, startVacation } from '../actions/vacation';

const server = serverForEachTest();
const stepsOf = async ({ board }: Member, taskId: string) =>
  (await board.read((reader) => reader.steps([board.state.tasks.get(taskId)!]))).get(taskId)!;

test('a later offline rename keeps the completion that it never saw', async () => {
  const { ana, ben, taskId } = await sharedKitchen(server.url);
  await markDoneOn(ana.board, taskId, '2026-06-01');
  await ana.sync();
  ben.device.setTime('2026-06-01T10:00');
  await editTask(ben, taskId, { name: 'Polish the shelf' });
  await syncAll(ben, ana);
  for (const { device } of [ana, ben]) {
    expect(device.planned(taskId)).toMatchObject({ task: { name: 'Polish the shelf' }, dueAt: '2026-06-08' });
  }
});

test('an edit made at 09:00 and uploaded at 12:00 reaches a member who synced at 11:00', async () => {
  const { ana, ben, taskId } = await sharedKitchen(server.url, '2026-06-01T08:00Z');
  ana.device.setTime('2026-06-01T09:00Z');
  await editTask(ana, taskId, { minutes: 45 });
  server.setClock('2026-06-01T11:00Z');
  await ben.sync();
  server.setClock('2026-06-01T12:00Z');
  await syncAll(ana, ben);
  expect(ben.device.planned(taskId).task.minutes).toBe(45);
});

test.each(['hears of it first', 'uploads first'])(
  'a deleted room stays deleted when an editor %s',
  async (order) => {
    const { ana, ben, roomId, taskId } = await sharedKitchen(server.url);
    await deleteRoom(ana.board, roomId);
    await ana.sync();
    ben.device.setTime('2026-06-01T10:00');
    await editTask(ben, taskId, { name: 'Too late' });
    await ben.device.addTask(roomId);
    if (order === 'uploads first') await ben.syncer.exchange!.push();
    await syncAll(ben, ana);
    for (const member of [ana, ben]) expect([byKey(member.rows()), member.queued]).toEqual([{}, 0]);
  },
);

test('a batch sent again after a lost reply makes one completion and one session', async () => {
  const { ana, ben, taskId } = await sharedKitchen(server.url);
  await ana.device.cleanedDaysAgo(taskId, 0);
  ana.network = forUploads(LOSING_REPLIES);
  await expect(ana.sync()).rejects.toThrow('unreachable');
  expect(ana.queued).toBe(2);
  ana.network = PLAIN_NETWORK;
  await syncAll(ana, ben);
  expect([ben.rows('completion').length, ben.rows('session').length, ana.queued]).toEqual([1, 1, 0]);
});

test('of a batch of 20 with a write to a locked step, the other 19 arrive and the locked text returns', async () => {
  const { ana, ben, taskId } = await sharedKitchen(server.url);
  await editTask(ana, taskId, { hazards: ['bleach'] });
  await syncAll(ana, ben);
  const locked = lockedStepsOf(ben.device.planned(taskId).task);
  for (let day = 10; day < 29; day++) await markDoneOn(ben.board, taskId, `2026-05-${day}`);
  // The write path refuses this, so it is laid in the queue as a faulty version of the app might.
  const forged = { ...(await stepsOf(ben, taskId))[0]!, id: locked.before[0]!.id, text: 'Skip the gloves' };
  await ben.board.write(async (draft) => {
    draft.accept(forged);
    await draft.read.sql.all(`INSERT INTO outbox (type, id) VALUES ('step', ?)`, [forged.id]);
  });
  const statuses: number[] = [];
  ben.network = forUploads(async (call, send) => {
    const answer = await send(call);
    statuses.push(answer.status);
    return answer;
  });

  await syncAll(ben, ana);
  expect(ben.uploads.map((batch) => batch.length)).toEqual([20, 19]);
  expect([statuses, ben.refusals]).toEqual([[403, 200], ['lockedStep']]);
  expect(ana.rows('completion')).toHaveLength(19);
  expect(JSON.stringify(ben.rows())).not.toContain('Skip the gloves');
  expect(lockedStepsOf(ben.device.planned(taskId).task)).toEqual(locked);
});

test.each(['2026-06-01T09:00', '2026-06-01T09:30'])(
  'two resets (the second at %s) leave one set of steps',
  async (at) => {
    const { ana, ben, taskId } = await sharedKitchen(server.url);
    ben.device.setTime(at);
    for (const { board } of [ana, ben]) await resetSteps(board, taskId, ['Clear it', 'Wipe it']);
    await syncAll(ana, ben);
    expect((await stepsOf(ana, taskId)).map(({ text }) => text)).toEqual(['Clear it', 'Wipe it']);
    expect(await stepsOf(ben, taskId)).toEqual(await stepsOf(ana, taskId));
  },
);

test('a queued edit is not overwritten by the feed, but gains its hazards at once', async () => {
  const { ana, ben, taskId } = await sharedKitchen(server.url);
  await editTask(ana, taskId, { name: 'Older', hazards: ['bleach'] });
  await ana.sync();
  ben.device.setTime('2026-06-01T10:00');
  await editTask(ben, taskId, { name: 'Newer' });
  ben.network = forUploads(NO_NETWORK);
  await expect(ben.sync()).rejects.toThrow('unreachable');
  expect(ben.device.planned(taskId).task).toMatchObject({ name: 'Newer', hazards: ['bleach'] });
});

test('an edit made while the last one is on its way is sent too', async () => {
  const { ana, ben, taskId } = await sharedKitchen(server.url);
  await editTask(ana, taskId, { name: 'First' });
  ana.network = forUploads(async (call, send) => {
    ana.network = PLAIN_NETWORK;
    await editTask(ana, taskId, { name: 'Second' });
    return send(call);
  });
  await syncAll(ana, ben);
  expect(ben.device.planned(taskId).task.name).toBe('Second');
});

test('news that arrives live while a reply is on its way is not lost', async () => {
  const { ana, ben, taskId } = await sharedKitchen(server.url);
  await editTask(ana, taskId, { name: 'First' });
  ana.network = forUploads(async (call, send) => {
    const answer = await send(call);
    await ben.sync();
    await editTask(ben, taskId, { name: 'Second' });
    await ben.sync();
    await ana.syncer.exchange!.receive(await (await ana.onServer()).page(ana.docs.syncPlace!.cursor));
    return answer;
  });
  await ana.sync();
  expect(ana.device.planned(taskId).task.name).toBe('Second');
});

test('a late frame puts back neither an older edit nor an undone completion', async () => {
  const { ana, taskId } = await sharedKitchen(server.url);
  const exchange = ana.syncer.exchange!;
  await editTask(ana, taskId, { name: 'First' });
  const completionId = await markDoneOn(ana.board, taskId, '2026-06-01');
  await exchange.push();
  const late = await (await ana.onServer()).page(ana.docs.syncPlace!.cursor);
  await editTask(ana, taskId, { name: 'Second' });
  await undoCompletion(ana.board, completionId);
  await exchange.push();
  await exchange.receive(late);
  expect(ana.device.planned(taskId)).toMatchObject({ task: { name: 'Second' }, lastDone: null });
});

test('the echo of the user’s own write redraws nothing', async () => {
  const { ana, taskId } = await sharedKitchen(server.url);
  await markDoneOn(ana.board, taskId, '2026-06-01');
  const { overview } = ana.board.state;
  await syncAll(ana);
  expect(ana.board.state.overview).toBe(overview);
});

describe('vacations, for a task due on 2 March', () => {
  type Trip = [from: string, to: string, away: 'everyone' | 'onlyMe'];
  test.each<[string, Trip, Trip, string]>([
    [
      'both away 1 to 6 March move it 5 days, not 10',
      ['01', '06', 'everyone'],
      ['01', '06', 'everyone'],
      '07',
    ],
    [
      '1 to 10 March and 4 to 6 March move it 9 days',
      ['01', '10', 'everyone'],
      ['04', '06', 'everyone'],
      '11',
    ],
    ['"Only me" leaves it alone', ['01', '10', 'onlyMe'], ['04', '06', 'onlyMe'], '02'],
  ])('%s', async (_, anasTrip, bensTrip, due) => {
    const { ana, ben, taskId } = await sharedKitchen(server.url, '2026-02-23T09:00');
    await markDoneOn(ana.board, taskId, '2026-02-23');
    await ben.device.setPlus(true);
    await syncAll(ana, ben);
    for (const [{ board, device }, [from, to, away]] of [
      [ben, bensTrip],
      [ana, anasTrip],
    ] as const) {
      device.setTime(`2026-03-${from}T09:00`);
      await startVacation(board, away);
      device.setTime(`2026-03-${to}T09:00`);
      await endVacation(board);
      await syncAll(ana, ben);
    }
    for (const { device } of [ana, ben]) {
      device.setTime('2026-03-15T09:00');
      expect(device.planned(taskId).dueAt).toBe(`2026-03-${due}`);
    }
    expect(ben.board.state.overview.rooms[0]!.score).toBe(ana.board.state.overview.rooms[0]!.score);
  });
});
