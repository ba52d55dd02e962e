import type { Session } from '@hcs/core/records/model';
import { byKey, serverForEachTest, sharedKitchen, syncAll } from '../../test/members';
import type { Member } from '../../test/members';
import { markDone, tick } from '../../test/sessions';
import { undoCompletion } from '../actions/completions';
import { startSession } from '../actions/session/opening';
import { shareRoom } from '../actions/sharing';
import { deleteTask } from '../actions/taskEdits';

const server = serverForEachTest();
beforeAll(() => Object.assign(globalThis, { requestAnimationFrame: () => 0 }));

async function withPrivateRoom() {
  const home = await sharedKitchen(server.url);
  const privateRoom = await home.ben.device.addRoom('Secret study');
  const privateTask = await home.ben.device.addTask(privateRoom, {
    name: 'Secret drawer',
    steps: ['Secret step'],
  });
  return { ...home, privateRoom, privateTask };
}

/** Ticks one step of each task and completes it. */
async function clean({ board }: Member, taskIds: string[]) {
  const runner = (await startSession(board, taskIds, 'checklist'))!;
  for (const taskId of taskIds) {
    tick(runner, taskId, 0);
    markDone(runner, taskId);
  }
  await runner.leave();
}

const historyOf = ({ board }: Member) => board.read((reader) => reader.latestSessions(10));

test('no private room, task or session leaves the device', async () => {
  const { ana, ben, taskId, privateRoom, privateTask } = await withPrivateRoom();
  await clean(ben, [privateTask]);
  const [privateSession] = await historyOf(ben);
  await clean(ben, [taskId, privateTask]);
  await syncAll(ben, ana);

  const traffic = JSON.stringify(ben.calls);
  expect(traffic).toContain(taskId);
  for (const secret of ['Secret', privateRoom, privateTask, privateSession!.id])
    expect(traffic).not.toContain(secret);
  expect(await historyOf(ana)).toMatchObject([{ stepsTicked: 1, tasks: [{ taskId }] }]);
});

test('the echo of a session leaves the fuller copy on the device', async () => {
  const { ben, taskId, privateTask } = await withPrivateRoom();
  await clean(ben, [taskId, privateTask]);
  const before = await historyOf(ben);
  // A clock behind the device's has the server correct the stamp as well.
  server.setClock('2026-05-01T00:00Z');
  await syncAll(ben);
  expect(before).toMatchObject([{ stepsTicked: 2, tasks: [{}, {}] }]);
  expect(await historyOf(ben)).toEqual(before);
});

test('a session keeps a deleted shared task, and never gains a deleted private one', async () => {
  const { ana, ben, taskId, privateTask } = await withPrivateRoom();
  await clean(ben, [taskId, privateTask]);
  for (const id of [taskId, privateTask]) await deleteTask(ben.board, id);
  await syncAll(ben, ana);
  expect((await historyOf(ana))[0]!.tasks.map(({ name }) => name)).toEqual(['Dust the shelf']);
});

test('undoing the only shared task takes the session out of housemates’ History alone', async () => {
  const { ana, ben, taskId, privateTask } = await withPrivateRoom();
  await clean(ben, [taskId, privateTask]);
  await syncAll(ben, ana);
  await undoCompletion(ben.board, ben.device.planned(taskId).lastDone!.id);
  await syncAll(ben, ana);
  expect(await historyOf(ana)).toEqual([]);
  expect(ana.rows('session') as Session[]).toMatchObject([{ tasks: [], stepsTicked: 0, activeSeconds: 0 }]);
  expect(await historyOf(ben)).toMatchObject([{ tasks: [{ taskId: privateTask }] }]);
  expect(ben.board.state.cleanedOn).toEqual(['2026-06-01']);
});

test('a room shared later goes up whole, parents first, across batches', async () => {
  const { ana, ben, privateRoom, privateTask } = await withPrivateRoom();
  const steps = Array.from({ length: 99 }, (_, index) => `Step ${index}`);
  for (let count = 0; count < 6; count++) await ben.device.addTask(privateRoom, { steps });
  await clean(ben, [privateTask]);
  await shareRoom(ben.board, privateRoom);
  await syncAll(ben, ana);

  expect(ben.uploads.map((batch) => batch.length)).toEqual([500, 104]);
  expect(ben.refusals).toEqual([]);
  expect(byKey(ana.rows())).toEqual(byKey(ben.rows().filter(({ type }) => type !== 'session')));
});
