import { agendaOf } from '@hcs/core/planner/agenda';
import { overviewOf } from '@hcs/core/planner/overview';
import { searchBoard } from '@hcs/core/planner/search';
import { streakOf } from '@hcs/core/planner/streak';
import fc from 'fast-check';
import { TestDevice } from '../../test/device';
import { factsOf } from '../storage/state';
import { markDoneOn, undoCompletion } from './completions';
import { deleteRoom, renameRoom } from './rooms';

let device;
let room;
beforeEach(async () => {
  device = await TestDevice.open('2026-05-01T09:00');
  room = await device.addRoom();
});

const done = (task, day) => markDoneOn(device.board, task, day);
const rooms = () => device.board.state.overview.rooms;
const names = (groups) => groups.flatMap(({ tasks }) => tasks.map(({ task }) => task.name));
const streak = () => streakOf(device.board.state.cleanedOn, [], device.board.state.today);

describe('due dates', () => {
  test('a new task is due on the day it is made, and overdue the day after', async () => {
    const task = await device.addTask(room);
    expect(device.planned(task)).toMatchObject({ dueAt: '2026-05-01', state: 'due' });
    device.setTime('2026-05-02T00:00');
    expect(device.planned(task)).toMatchObject({ state: 'overdue', overdueDays: 1 });
  });

  test('a weekly task due 1 June and done 22 June is due 29 June, with no missed copies', async () => {
    const task = await device.addTask(room);
    device.setTime('2026-06-22T09:00');
    await done(task, '2026-05-25');
    expect(device.planned(task).dueAt).toBe('2026-06-01');
    await done(task, '2026-06-22');
    expect(rooms()[0].tasks).toMatchObject([{ dueAt: '2026-06-29', state: 'fine' }]);
  });

  test('a monthly task due 20 June and done 5 June is due 5 July', async () => {
    const task = await device.addTask(room, { frequency: 'monthly' });
    device.setTime('2026-06-05T09:00');
    await done(task, '2026-05-21');
    expect(device.planned(task).dueAt).toBe('2026-06-20');
    await done(task, '2026-06-05');
    expect(device.planned(task).dueAt).toBe('2026-07-05');
  });

  test('marking an earlier day never moves the due date back, and a future day is refused', async () => {
    const task = await device.addTask(room);
    device.setTime('2026-06-10T09:00');
    for (const day of ['2026-06-08', '2026-06-05']) {
      await done(task, day);
      expect(device.planned(task).dueAt).toBe('2026-06-15');
    }
    await expect(done(task, '2026-06-11')).rejects.toMatchObject({ reason: 'futureDay' });
    expect(await device.board.read((reader) => reader.latestSessions(5))).toEqual([]);
  });

  test('done twice at once is one completion', async () => {
    const task = await device.addTask(room);
    await Promise.all([done(task, '2026-05-01'), done(task, '2026-05-01')]);
    expect(await device.board.read((reader) => reader.children('completion', [task]))).toHaveLength(1);
  });

  test('undo restores the last done day, the due date, the streak and the best', async () => {
    const task = await device.addTask(room);
    const other = await device.addTask(room);
    device.setTime('2026-06-10T09:00');
    await device.cleanedDaysAgo(task, 9);
    await device.cleanedDaysAgo(other, 1);
    const before = streak();
    const completion = await device.cleanedDaysAgo(task, 0);
    expect(streak()).toMatchObject({ current: 2, best: 2 });

    await undoCompletion(device.board, completion);
    expect(device.planned(task)).toMatchObject({ lastDone: { day: '2026-06-01' }, dueAt: '2026-06-08' });
    expect(streak()).toEqual(before);
  });
});

describe('room score', () => {
  test('is 100 with no tasks, 78 with one weekly task 3 days late and one due, and never below 0', async () => {
    expect(rooms()[0].score).toBe(100);
    await device.addTask(room);
    device.setTime('2026-05-04T09:00');
    await device.addTask(room);
    expect(rooms()[0]).toMatchObject({ score: 78, overdueCount: 1 });
    device.setTime('2027-05-04T09:00');
    expect(rooms()[0].score).toBe(0);
  });

  test('a task that is not due yet adds no more than 100', async () => {
    await done(await device.addTask(room, { frequency: 'monthly' }), '2026-05-01');
    await device.addTask(room, { frequency: 'daily' });
    device.setTime('2026-05-02T09:00');
    expect(rooms()[0].score).toBe(50);
  });
});

test('a chip keeps tasks at or under its minutes, low energy first, and 60+ has no limit', async () => {
  await device.addTask(room, { name: 'A', minutes: 5, energy: 'high' });
  await device.addTask(room, { name: 'B', minutes: 15, energy: 'low' });
  await device.addTask(room, { name: 'C', minutes: 240, energy: 'medium' });
  await done(await device.addTask(room, { name: 'Not due', minutes: 1 }), '2026-05-01');

  const shown = [null, 5, 15, 60].map((chip) => names(agendaOf(rooms(), chip).groups).join(''));
  expect(shown).toEqual(['ABC', 'A', 'BA', 'BCA']);
  expect(agendaOf(rooms(), 5).hiddenCount).toBe(2);
});

test.each([
  ['detar', 'Détartrer'],
  ['  KETTLE ', 'Descale kettle'],
  ['kettle descale', 'Descale kettle'],
  ['kitchen kettle', 'Descale kettle'],
  ['ISIK', 'Işık'],
  ['çöp', 'COPU AT'],
  ['fussboden', 'Fußboden'],
  ["l'evier", 'L’évier'],
  ['100%', '100% cotton'],
])('search for "%s" finds "%s"', async (query, name) => {
  await done(await device.addTask(room, { name }), '2026-05-01');
  await device.addTask(room, { name: 'Other' });
  expect(names(searchBoard(rooms(), query))).toEqual([name]);
});

test('search finds a room that has no tasks', () => {
  expect(searchBoard(rooms(), 'kit')).toHaveLength(1);
  expect(searchBoard(rooms(), 'bath')).toEqual([]);
});

test('deleting a room takes everything under it, but History and the streak stay', async () => {
  await device.cleanedDaysAgo(await device.addTask(room), 0);
  await deleteRoom(device.board, room);
  expect(device.database.prepare('SELECT type FROM records').pluck().all()).toEqual(['session']);
  expect(device.board.state.lastCompletions.size).toBe(0);
  expect(streak().current).toBe(1);
});

test('after any run of changes, memory is what a restart would read', async () => {
  const step = fc.tuple(
    fc.constantFrom('add', 'clean', 'earlier', 'undo', 'delete', 'rename', 'wait'),
    fc.nat(9),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async (steps) => {
      device = await TestDevice.open();
      room = await device.addRoom();
      for (const [action, number] of steps) {
        const { tasks, lastCompletions, today } = device.board.state;
        const task = [...tasks.values()][number % tasks.size];
        const last = lastCompletions.get(task?.id);
        if (action === 'add' || !task) await device.addTask(room);
        else if (action === 'clean') await device.cleanedDaysAgo(task.id, number);
        else if (action === 'earlier') await done(task.id, today);
        else if (action === 'undo' && last) await undoCompletion(device.board, last.id);
        else if (action === 'delete') await device.board.write((draft) => draft.remove(task));
        else if (action === 'rename') await renameRoom(device.board, room, `Room ${number}`);
        else device.setTime(new Date(device.now.getTime() + number * 36e6).toISOString());
        expect(device.board.state.overview).toEqual(overviewOf(factsOf(device.board.state)));
      }
      const held = device.board.state;
      await device.restart();
      expect(device.board.state).toEqual({ ...held, revisions: {} });
    }),
    { seed: 21, numRuns: 40 },
  );
});
