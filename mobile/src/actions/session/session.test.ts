import { streakOf } from '@hcs/core/planner/streak';
import { ticksOf } from '@hcs/core/session/progress';
import type { TestDevice } from '../../../test/device';
import { kitchenWith, markDone, tick } from '../../../test/sessions';
import { markDoneOn, undoCompletion } from '../completions';
import { resumeSession, startSession } from './opening';
import { finishPaused, tidyPaused } from './paused';

// No frame ever comes, so a session is saved only when a test says so.
beforeAll(() => void (globalThis.requestAnimationFrame = () => 0));

const FOUR_STEPS = { steps: ['One', 'Two', 'Three', 'Four'] };
const streakOn = ({ board }: TestDevice) => streakOf(board.state.cleanedOn, [], board.state.today);
const resume = async (device: TestDevice) => (await resumeSession(device.board))!;
const noticed = (device: TestDevice) => device.board.read(async () => undefined);

test('a tick is on screen before anything is saved', async () => {
  const { device, ids, start } = await kitchenWith([{}]);
  const runner = await start();
  tick(runner, ids[0], 0);
  expect(ticksOf(runner.state.session, ids[0]).ticked).toHaveLength(1);
  expect(device.board.state.docs.session.running).toBeNull();
});

test('Done tapped twice makes one completion', async () => {
  const { ids, start, completions } = await kitchenWith([{}, {}]);
  const runner = await start();
  expect([markDone(runner, ids[0]), markDone(runner, ids[0])]).toEqual([true, false]);
  await runner.save();
  expect(await completions()).toHaveLength(1);
});

test('last done 1 Jun, weekly; done 10 Jun; Undo: due 8 Jun again, with the streak as before', async () => {
  const { device, ids, start } = await kitchenWith([{}]);
  await markDoneOn(device.board, ids[0], '2026-06-01');
  device.setTime('2026-06-10T09:00');
  const runner = await start();
  markDone(runner, ids[0]);
  await runner.save();
  expect([device.planned(ids[0]).dueAt, streakOn(device).current]).toEqual(['2026-06-17', 1]);

  runner.move({ kind: 'undo', taskId: ids[0] });
  await runner.save();
  await noticed(device);
  expect(device.planned(ids[0])).toMatchObject({ lastDone: { day: '2026-06-01' }, dueAt: '2026-06-08' });
  expect(streakOn(device)).toMatchObject({ current: 0, best: 0 });
  expect(runner.state).toMatchObject({ ending: null, session: { currentId: ids[0] } });
  expect(runner.state.session.departures).toEqual({});
});

test('a session from 23:50 to 00:10 counts once, for its first day', async () => {
  const { device, ids, start, history } = await kitchenWith([{}, {}], '2026-06-01T23:50');
  const runner = await start();
  markDone(runner, ids[0]);
  device.setTime('2026-06-02T00:10');
  markDone(runner, ids[1]);
  await runner.save();
  expect(await history()).toMatchObject([{ day: '2026-06-01', activeSeconds: 1200 }]);
  expect(device.board.state.cleanedOn).toEqual(['2026-06-01']);
  expect(device.planned(ids[1]).lastDone?.day).toBe('2026-06-02');
});

test('all steps ticked, Done, task started again: all steps unticked', async () => {
  const { ids, start } = await kitchenWith([{}, {}]);
  const runner = await start();
  tick(runner, ids[0], 0);
  tick(runner, ids[0], 1);
  markDone(runner, ids[0]);
  await runner.leave();
  expect((await start()).state.session.ticks).toEqual({});
});

test('app killed with 2 of 4 steps ticked: resumes with 2 ticks, task not done, the gap not counted', async () => {
  const { device, ids, start, history } = await kitchenWith([FOUR_STEPS]);
  const runner = await start();
  device.setTime('2026-06-01T09:03');
  tick(runner, ids[0], 0);
  tick(runner, ids[0], 2);
  await runner.save();
  await device.restart();

  device.setTime('2026-06-01T17:00');
  const resumed = await resume(device);
  expect(resumed.state.session.ticks).toEqual(runner.state.session.ticks);
  expect(device.planned(ids[0]).lastDone).toBeNull();
  device.setTime('2026-06-01T17:02');
  resumed.finish();
  await resumed.save();
  expect(await history()).toMatchObject([{ activeSeconds: 300, stepsTicked: 2, tasks: [] }]);
  expect(streakOn(device).current).toBe(0);
});

test('time in the background is left out', async () => {
  const { device, start } = await kitchenWith([{}]);
  const runner = await start();
  for (const [time, event] of [
    ['09:02', 'hide'],
    ['09:30', 'hide'],
    ['10:00', 'show'],
    ['10:01', 'finish'],
  ] as const) {
    device.setTime(`2026-06-01T${time}`);
    runner[event]();
  }
  expect(runner.state.session.activeMs).toBe(180_000);
});

test.each([
  ['2026-06-01T09:00', '2026-06-01T23:59', true],
  ['2026-06-01T22:00', '2026-06-02T04:00', true],
  ['2026-06-01T22:00', '2026-06-02T04:01', false],
])('left at %s, at %s it still waits: %s', async (left, back, waits) => {
  const { device, start, history } = await kitchenWith([{}], left);
  await (await start()).leave();
  device.setTime(back);
  expect((await tidyPaused(device.board)) !== null).toBe(waits);
  expect(await history()).toMatchObject(waits ? [] : [{ endedAt: new Date(left).toISOString() }]);
});

test('a session left on screen overnight is closed at its last activity', async () => {
  const { device, ids, start, history } = await kitchenWith([{}]);
  const runner = await start();
  device.setTime('2026-06-02T08:00');
  expect(markDone(runner, ids[0])).toBe(false);
  await runner.save();
  expect(runner.state.ending?.abandoned).toBe(true);
  expect(await history()).toMatchObject([{ activeSeconds: 0, tasks: [] }]);
});

test('lines carry on from one session to the next, across a restart', async () => {
  const { device, ids, start } = await kitchenWith([FOUR_STEPS]);
  const first = await start();
  tick(first, ids[0], 0);
  first.finish();
  await first.leave();
  await device.restart();
  const second = await start();
  tick(second, ids[0], 0);
  expect(second.state.remark).toMatchObject({ cue: { moment: 'firstStep', turn: 1 } });
});

test('starting afresh saves the paused session and takes over its place', async () => {
  const { ids, start, history } = await kitchenWith([{}, {}, {}]);
  const first = await start();
  tick(first, ids[0], 0);
  markDone(first, ids[0]);
  tick(first, ids[1], 1);
  await first.leave();

  const second = await start('focus', [ids[2], ids[1]]);
  await second.save();
  expect(second.state.session).toMatchObject({
    currentId: ids[1],
    ticks: { [ids[1]]: first.state.session.ticks[ids[1]] },
  });
  expect(await history()).toMatchObject([{ stepsTicked: 1, tasks: [{ taskId: ids[0] }] }]);
});

test('after weeks away, starting afresh does not welcome the second step as the first', async () => {
  const { device, ids, start } = await kitchenWith([{ steps: ['One', 'Two', 'Three', 'Four'] }]);
  await device.cleanedDaysAgo(ids[0], 30);
  const first = await start();
  tick(first, ids[0], 0);
  expect(first.state.remark).toMatchObject({ cue: { moment: 'returned' } });
  await first.leave();

  const second = await start();
  tick(second, ids[0], 1);
  expect(second.state.remark).toMatchObject({ cue: { moment: 'halfway' } });
});

test('a failed save is reported, and the next one carries everything', async () => {
  const { device, ids, start, completions } = await kitchenWith([{}, {}]);
  const runner = await start();
  markDone(runner, ids[0]);
  device.killAfter(0);
  await runner.save();
  expect(runner.state.failure).toBeInstanceOf(Error);

  device.killAfter(Infinity);
  tick(runner, ids[1], 0);
  await runner.save();
  expect(runner.state).toMatchObject({ failure: null, saving: false });
  expect(await completions()).toHaveLength(1);
  expect(device.board.state.docs.session.running).toEqual(runner.state.session);
});

test('what failed to save does not come back after Reset all data', async () => {
  const { device, start } = await kitchenWith([{}]);
  const runner = await start();
  device.killAfter(0);
  await runner.leave();
  device.killAfter(Infinity);
  await device.board.erase();
  expect(await tidyPaused(device.board)).toBeNull();
});

test('a forgotten Done counts from the ending, and the session stays ended', async () => {
  const { device, ids, start, history } = await kitchenWith([{}]);
  const runner = await start('checklist');
  runner.finish();
  markDone(runner, ids[0]);
  await runner.save();
  expect(runner.state.ending?.cue.moment).toBe('sessionDone');
  expect(await history()).toMatchObject([{ tasks: [{ taskId: ids[0] }] }]);
  expect(device.board.state.docs.session.running).toBeNull();
});

test('nothing starts when every task has gone', async () => {
  const { device } = await kitchenWith([]);
  expect(await startSession(device.board, [device.board.newId()], 'focus')).toBeNull();
});

describe('changes made elsewhere', () => {
  test('an edit keeps the ticks of the steps that remain, and withdraws the last line', async () => {
    const { device, ids, start } = await kitchenWith([FOUR_STEPS]);
    const runner = await start();
    tick(runner, ids[0], 0);
    tick(runner, ids[0], 1);
    const [one, two] = runner.findWork(ids[0])!.steps;
    await device.board.write((draft) => draft.remove({ type: 'step', id: one!.id }));
    await noticed(device);
    expect(runner.state).toMatchObject({
      remark: null,
      session: { editedIds: [ids[0]], ticks: { [ids[0]]: { ticked: [two!.id] } } },
    });
  });

  test('a deleted or completed task leaves with a note, and the next one takes its place', async () => {
    const { device, ids, start } = await kitchenWith([{ name: 'Sink' }, { name: 'Hob' }, {}]);
    const runner = await start();
    await device.board.write((draft) => draft.remove({ type: 'task', id: ids[0] }));
    await markDoneOn(device.board, ids[1], '2026-06-01');
    await noticed(device);
    expect(runner.state.session).toMatchObject({
      currentId: ids[2],
      queue: [{ id: ids[2] }],
      departures: { deleted: { name: 'Sink', count: 1 }, doneElsewhere: { name: 'Hob', count: 1 } },
    });
  });

  test('"Done earlier" takes a task out only if it is no longer due', async () => {
    const { device, ids, start } = await kitchenWith([{}, {}]);
    await (await start()).leave();
    await markDoneOn(device.board, ids[0], '2026-05-31');
    await markDoneOn(device.board, ids[1], '2026-05-01');
    expect((await resume(device)).state.session.queue).toMatchObject([{ id: ids[1] }]);
  });

  test('a task undone on Task Detail is to do again, and ending the session does not bring its Done back', async () => {
    const { device, ids, start, history } = await kitchenWith([{}, {}]);
    const runner = await start();
    markDone(runner, ids[0]);
    await runner.leave();
    await undoCompletion(device.board, device.planned(ids[0]).lastDone!.id);
    await finishPaused(device.board);
    expect(await history()).toMatchObject([{ tasks: [] }]);
    expect(device.board.state.docs.session.running).toBeNull();
  });

  test('a task deleted after its Done, even before the save, keeps its name in History', async () => {
    const { device, ids, start, history } = await kitchenWith([{ name: 'Sink' }, {}]);
    const runner = await start();
    markDone(runner, ids[0]);
    await device.board.write((draft) => draft.remove({ type: 'task', id: ids[0] }));
    await runner.leave();
    await finishPaused(device.board);
    expect(await history()).toMatchObject([{ tasks: [{ name: 'Sink' }] }]);
  });
});
