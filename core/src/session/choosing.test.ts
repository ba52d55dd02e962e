import fc from 'fast-check';
import { plannedTask } from '../../test/sessions';
import type { PlannedTask } from '../planner/overview';
import { fitInto, inWorkingOrder, justOne, minutesOf } from './choosing';

const names = (tasks: PlannedTask[]) => tasks.map(({ task }) => task.name);
const home = [
  plannedTask('oven', { minutes: 45, overdueDays: 30 }),
  plannedTask('counters', { minutes: 5 }),
  plannedTask('toilet', { room: 'Bathroom', minutes: 10, overdueDays: 6 }),
  plannedTask('mirror', { room: 'Bathroom', minutes: 3, overdueDays: 1 }),
];
const anyHome = fc
  .array(
    fc.record({
      room: fc.constantFrom('A', 'B', 'C'),
      minutes: fc.integer({ min: 1, max: 60 }),
      overdueDays: fc.nat(9),
    }),
    { minLength: 1 },
  )
  .map((sketches) => sketches.map((sketch, at) => plannedTask(`task ${at}`, sketch)));

test('Just one is the most overdue task, and of equals the shortest', () => {
  expect(names(justOne(home))).toEqual(['oven']);
  expect(
    names(justOne([plannedTask('long', { minutes: 30 }), plannedTask('short', { minutes: 2 })])),
  ).toEqual(['short']);
});

test('a set for 15 minutes passes over what is too long and takes the most overdue of the rest', () => {
  expect(names(fitInto(home, 15))).toEqual(['toilet', 'mirror']);
  expect(fitInto(home, 2)).toEqual([]);
});

test('the shortest task opens the session and brings its room with it', () => {
  expect(names(inWorkingOrder(home))).toEqual(['mirror', 'toilet', 'counters', 'oven']);
  expect(inWorkingOrder([])).toEqual([]);
});

test('a fitted set never runs over, and leaves out nothing that would still fit', () => {
  fc.assert(
    fc.property(anyHome, fc.integer({ min: 1, max: 120 }), (tasks, minutes) => {
      const chosen = fitInto(tasks, minutes);
      const spare = minutes - minutesOf(chosen);
      expect(spare).toBeGreaterThanOrEqual(0);
      expect(tasks.filter((planned) => !chosen.includes(planned) && planned.task.minutes <= spare)).toEqual(
        [],
      );
    }),
    { seed: 4 },
  );
});

test('the working order keeps every task and enters each room once', () => {
  fc.assert(
    fc.property(anyHome, (tasks) => {
      const ordered = inWorkingOrder(tasks);
      const entered = ordered.map(({ room }) => room.id).filter((id, at, all) => id !== all[at - 1]);
      expect(names(ordered).sort()).toEqual(names(tasks).sort());
      expect(entered).toEqual([...new Set(entered)]);
      expect(ordered[0]!.task.minutes).toBe(Math.min(...tasks.map(({ task }) => task.minutes)));
    }),
    { seed: 4 },
  );
});
