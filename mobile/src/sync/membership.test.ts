import {
  byKey,
  editTask,
  LOSING_REPLIES,
  Member,
  NO_NETWORK,
  PLAIN_NETWORK,
  serverForEachTest,
  sharedKitchen,
  syncAll,
} from '../../test/members';
import { markDone, tick } from '../../test/sessions';
import { assignTask } from '../actions/assignments';
import { markDoneOn, undoCompletion } from '../actions/completions';
import { keepRooms } from '../actions/planNotice';
import { addRooms, deleteRoom } from '../actions/rooms';
import { resumeSession, startSession } from '../actions/session/opening';
import { closeDeparture, leaveHousehold } from '../actions/sharing';
import { endVacation, startVacation } from '../actions/vacation';

const server = serverForEachTest();
beforeAll(() => Object.assign(globalThis, { requestAnimationFrame: () => 0 }));

const namesIn = ({ docs }: Member) => docs.household?.members.map(({ displayName }) => displayName);
const boardIds = (member: Member) => member.rows().flatMap(({ type, id }) => (type === 'session' ? [] : id));

describe('entering', () => {
  test('a create whose reply was lost is found after a restart, with the rooms that were picked', async () => {
    const ana = await Member.open(server.url);
    const [picked] = [await ana.device.addRoom('Kitchen'), await ana.device.addRoom('Study')];
    await ana.sync();
    ana.network = LOSING_REPLIES;
    await expect(ana.syncer.create('Ana', [picked])).rejects.toThrow('unreachable');
    ana.network = PLAIN_NETWORK;
    await ana.restart();
    while (await ana.syncer.round());
    expect(await (await ana.onServer()).board()).toMatchObject([{ name: 'Kitchen' }]);
  });

  test('rooms picked for a new household stay out of one that a lost join got the user into', async () => {
    const { ana } = await sharedKitchen(server.url);
    const cem = await Member.open(server.url);
    const study = await cem.device.addRoom('Study');
    await cem.sync();
    cem.network = LOSING_REPLIES;
    await expect(cem.syncer.join(ana.docs.household!.code, 'Cem')).rejects.toThrow('unreachable');
    cem.network = PLAIN_NETWORK;
    await expect(cem.syncer.create('Cem', [study])).rejects.toThrow('alreadyInHousehold');
    await cem.sync();
    expect([namesIn(cem), cem.uploads]).toEqual([['Ana', 'Ben', 'Cem'], []]);
  });

  test('the first page makes the board usable, and a delete during the backlog is not undone by it', async () => {
    const { ana, roomId, taskId } = await sharedKitchen(server.url);
    for (const day of ['2026-05-01', '2026-05-30']) await markDoneOn(ana.board, taskId, day);
    await ana.sync();
    const cem = await Member.open(server.url);
    await cem.syncer.join(ana.docs.household!.code, 'Cem');
    await cem.syncer.round();
    expect([cem.device.planned(taskId).dueAt, cem.rows('step')]).toEqual(['2026-06-06', []]);

    cem.network = async (call, send) => {
      const stale = await send(call);
      cem.network = PLAIN_NETWORK;
      await deleteRoom(ana.board, roomId);
      await ana.sync();
      await cem.syncer.exchange!.receive(await (await cem.onServer()).page(cem.docs.syncPlace!.cursor));
      return stale;
    };
    while (await cem.syncer.round());
    expect([byKey(cem.rows()), cem.docs.syncPlace!.backlog]).toEqual([{}, null]);
  });

  test('the owner’s Plus covers shared rooms for everyone, for as long as it lasts', async () => {
    const { ana, ben } = await sharedKitchen(server.url);
    await addRooms(
      ana.board,
      ['Hall', 'Loft', 'Shed'].map((name) => ({ name, kind: 'custom', shared: true })),
    );
    const readOnlyWith = async (plus: boolean) => {
      await ana.device.setPlus(plus);
      await syncAll(ana, ben);
      return ben.board.state.overview.access.readOnlyRoomIds.size;
    };
    expect([await readOnlyWith(true), await readOnlyWith(false)]).toEqual([0, 1]);
    const cem = await Member.open(server.url);
    await expect(cem.syncer.join(ana.docs.household!.code, 'Cem')).rejects.toThrow('ownerNeedsPlus');
    expect(await readOnlyWith(true)).toBe(0);

    await leaveHousehold(ben.board);
    expect(ben.board.state.overview.access).toMatchObject({
      canAddRoom: false,
      readOnlyRoomIds: { size: 1 },
    });
  });
});

describe('the private copy', () => {
  test('keeps dates, catch-up, kept rooms, the streak, Undo and a paused session under fresh ids', async () => {
    const { ana, ben, roomId, taskId } = await sharedKitchen(server.url, '2026-05-01T09:00');
    await markDoneOn(ana.board, taskId, '2026-05-01');
    const oven = await ana.device.addTask(roomId, { name: 'Oven', hazards: ['bleach'] });
    const sink = await ana.device.addTask(roomId, { name: 'Sink' });
    ana.device.setTime('2026-05-25T09:00');
    await startVacation(ana.board, 'everyone');
    for (const { device } of [ana, ben]) device.setTime('2026-06-01T09:00');
    await endVacation(ana.board);
    await syncAll(ana, ben);

    await keepRooms(ben.board, [roomId]);
    const runner = (await startSession(ben.board, [oven, sink], 'checklist'))!;
    markDone(runner, sink);
    const ticked = [0, runner.findWork(oven)!.steps.findIndex(({ group }) => group === 'own')];
    for (const at of ticked) tick(runner, oven, at);
    await runner.leave();
    const dates = () => ['Dust the shelf', 'Oven', 'Sink'].map((name) => ben.taskNamed(name).dueAt);
    const [oldDates, oldIds] = [dates(), boardIds(ben)];

    await leaveHousehold(ben.board);
    await ben.restart();
    expect(boardIds(ben)).toHaveLength(oldIds.length);
    for (const id of oldIds) expect(JSON.stringify([ben.rows(), ben.docs])).not.toContain(id);
    expect([dates(), ben.queued, ben.board.state.cleanedOn]).toEqual([oldDates, 0, ['2026-06-01']]);
    expect(ben.docs.plan.keptRoomIds).toEqual([...ben.board.state.rooms.keys()]);

    const resumed = (await resumeSession(ben.board))!;
    const work = resumed.findWork(ben.taskNamed('Oven').task.id)!;
    const { ticks, editedIds, departures } = resumed.state.session;
    expect(ticks[work.planned.task.id]!.ticked).toEqual(ticked.map((at) => work.steps[at]!.id));
    expect([editedIds, departures]).toEqual([[], {}]);
    await resumed.leave();
    await undoCompletion(ben.board, ben.taskNamed('Sink').lastDone!.id);
    expect(ben.board.state.cleanedOn).toEqual([]);
  });

  test('someone removed while offline keeps unsent edits and the session in hand, and sends nothing', async () => {
    const { ana, ben, taskId } = await sharedKitchen(server.url);
    await assignTask(ana.board, taskId, ben.id);
    await syncAll(ana, ben);
    await editTask(ben, taskId, { name: 'Unsent' });
    const runner = (await startSession(ben.board, [taskId], 'checklist'))!;
    const { code } = ana.docs.household!;
    await ana.syncer.removeMember(ben.id);
    expect(ana.docs.household!.code).not.toBe(code);

    await ben.sync();
    expect(ben.docs).toMatchObject({ household: null, departure: { reason: 'removed' } });
    markDone(runner, taskId);
    await runner.leave();
    await closeDeparture(ben.board);
    await syncAll(ben, ana);
    const { task, room, dueAt } = ben.taskNamed('Unsent');
    expect([task.id === taskId, room.householdId, dueAt]).toEqual([false, null, '2026-06-08']);
    expect([ben.queued, ben.rows('assignment'), ben.docs.departure]).toEqual([0, [], null]);
    expect(ana.device.planned(taskId)).toMatchObject({ task: { name: 'Dust the shelf' }, lastDone: null });
  });

  test('stays private beside the shared board after joining again, with History not doubled', async () => {
    const { ana, ben, taskId } = await sharedKitchen(server.url);
    for (const { device } of [ana, ben]) await device.cleanedDaysAgo(taskId, 0);
    await syncAll(ana, ben);
    await ana.syncer.removeMember(ben.id);
    await ben.sync();
    await ben.syncer.join(ana.docs.household!.code, 'Ben');
    await ben.sync();
    const rooms = ben.board.state.overview.rooms.map(
      ({ room, tasks }) => `${room.householdId} ${tasks.length}`,
    );
    expect(rooms.sort()).toEqual([`${ana.docs.household!.id} 1`, 'null 1'].sort());
    expect(ben.rows('session')).toHaveLength(2);
  });

  test('leaving offline is told to the server later, and the next in line takes over', async () => {
    const { ana, ben } = await sharedKitchen(server.url);
    ana.network = NO_NETWORK;
    await leaveHousehold(ana.board);
    await closeDeparture(ana.board);
    await expect(ana.sync()).rejects.toThrow('unreachable');
    await ana.restart();
    ana.network = PLAIN_NETWORK;
    await syncAll(ana, ben);
    expect([ana.docs.household, namesIn(ben)]).toEqual([null, ['Ben']]);
    expect(ben.docs.household).toMatchObject({ ownerId: ben.id, ownerHasPlus: false });
  });
});

describe('credentials', () => {
  test('someone without a household registers once, and then says nothing', async () => {
    const solo = await Member.open(server.url);
    await solo.syncer.round();
    await solo.device.addRoom();
    await solo.restart();
    await solo.syncer.round();
    expect(solo.calls.map(({ path }) => path)).toEqual(['/members']);
  });

  test('a keychain that cannot be read is not taken for an empty one', async () => {
    const { ben } = await sharedKitchen(server.url);
    const before = new Map(ben.secrets);
    await ben.restart();
    const locked = jest.spyOn(ben.vault, 'get').mockRejectedValue(new Error('locked'));
    await expect(ben.sync()).rejects.toThrow('locked');
    locked.mockRestore();
    await ben.sync();
    expect([ben.secrets, namesIn(ben)]).toEqual([before, ['Ana', 'Ben']]);
  });

  test('a database restored without its secret keeps its rooms and streak, and can join again', async () => {
    const { ana, ben, taskId } = await sharedKitchen(server.url);
    await ben.device.cleanedDaysAgo(taskId, 1);
    ben.secrets.clear();
    await ben.restart();
    await ben.sync();
    await ben.restart();
    expect(ben.docs).toMatchObject({ household: null, departure: { reason: 'secretLost' } });
    expect([ben.board.state.cleanedOn, ben.device.planned(taskId).lastDone!.memberId]).toEqual([
      ['2026-05-31'],
      ben.id,
    ]);
    await ben.syncer.join(ana.docs.household!.code, 'Ben again');
    expect(namesIn(ben)).toEqual(['Ana', 'Ben', 'Ben again']);
  });

  test('a reset made offline deletes the old member once there is a connection', async () => {
    const { ana, ben } = await sharedKitchen(server.url);
    const old = await ben.onServer();
    ben.network = NO_NETWORK;
    await ben.syncer.retire();
    await expect(ben.sync()).rejects.toThrow('unreachable');
    await ben.board.erase();
    await ben.restart();
    ben.network = PLAIN_NETWORK;
    await syncAll(ben, ana);
    expect([namesIn(ana), (await old.call('GET', '/members/me')).status]).toEqual([['Ana'], 401]);
    expect(JSON.stringify([...ben.secrets])).not.toContain(old.id);
  });
});
