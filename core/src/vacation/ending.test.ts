import fc from 'fast-check';
import { daysBetween, plusDays } from '../planner/days';
import { overviewOf } from '../planner/overview';
import type { BoardFacts } from '../planner/overview';
import type { ActiveVacation, Completion, Day, Room, Task } from '../records/model';
import { catchUpDay, catchUpPlan, vacationEnding } from './ending';

const STAMP = { updatedAt: '2027-01-01T00:00:00.000Z', updatedBy: 'me' };
const march = (date: number): Day => plusDays('2027-02-28', date);
const room = (id: string, householdId: string | null): Room => ({
  ...STAMP,
  type: 'room',
  id,
  name: id,
  kind: 'kitchen',
  householdId,
  createdAt: STAMP.updatedAt,
});
const completion = (taskId: string, day: Day): Completion => ({
  ...STAMP,
  type: 'completion',
  id: `${taskId} ${day}`,
  taskId,
  day,
  recordedAt: STAMP.updatedAt,
  memberId: 'me',
  sessionId: null,
});

/** Weekly tasks, named by their place in the list. */
function boardDue(dueDays: Day[], roomOf: (index: number) => 'own' | 'shared' = () => 'own'): BoardFacts {
  const tasks = dueDays.map((_, index): Task => ({
    ...STAMP,
    type: 'task',
    id: `${index}`,
    roomId: roomOf(index),
    name: `${index}`,
    minutes: 5,
    energy: 'low',
    frequency: 'weekly',
    customDays: null,
    createdOn: '2026-12-01',
    templateId: null,
    hazards: [],
    generation: 0,
    firstSteps: [],
  }));
  return {
    today: march(1),
    rooms: new Map([
      ['own', room('own', null)],
      ['shared', room('shared', 'home')],
    ]),
    tasks: new Map(tasks.map((task) => [task.id, task])),
    lastCompletions: new Map(
      dueDays.map((due, index) => [`${index}`, completion(`${index}`, plusDays(due, -7))]),
    ),
    shifts: new Map(),
    plan: { plus: true, keptRoomIds: [] },
    household: { ownerHasPlus: true },
    vacation: null,
  };
}

let ids = 0;
function afterVacation(
  facts: BoardFacts,
  from: number,
  to: number,
  away: ActiveVacation['away'] = 'everyone',
): BoardFacts {
  const today = march(to);
  const { shifts } = vacationEnding(
    { ...facts, today },
    { from: march(from), startedAt: STAMP.updatedAt, away },
    () => `shift ${ids++}`,
  );
  return {
    ...facts,
    today,
    shifts: new Map([...facts.shifts, ...shifts.map((shift) => [shift.id, { ...shift, ...STAMP }] as const)]),
  };
}

const done = (facts: BoardFacts, taskId: string, day: Day): BoardFacts => ({
  ...facts,
  lastCompletions: new Map(facts.lastCompletions).set(taskId, completion(taskId, day)),
});
const dueDays = (facts: BoardFacts) =>
  [...facts.tasks.keys()].map((id) => overviewOf(facts).tasks.get(id)!.dueAt);
const planOf = (facts: BoardFacts) =>
  catchUpPlan(overviewOf(facts), facts.shifts.values(), facts.today).map(({ day, tasks }) => [
    day,
    tasks.map(({ task }) => task.name).join(''),
  ]);
const synced = (a: BoardFacts, b: BoardFacts): BoardFacts => ({
  ...a,
  shifts: new Map([...a.shifts, ...b.shifts]),
});

describe('away from 1 to 6 March', () => {
  it('moves a task due on 2 March to 7 March', () => {
    expect(dueDays(afterVacation(boardDue([march(2)]), 1, 6))).toEqual([march(7)]);
  });

  it('leaves a task due on 1 March due on the day of return, not spread', () => {
    const after = afterVacation(boardDue([march(1)]), 1, 6);
    expect(dueDays(after)).toEqual([march(6)]);
    expect(planOf(after)).toEqual([]);
  });

  it('spreads ten tasks due 19 to 28 February 3, 2, 3, 2 over 7 to 10 March, oldest first, across rooms', () => {
    const before = boardDue(
      Array.from({ length: 10 }, (_, index) => march(index - 9)),
      (index) => (index % 2 ? 'own' : 'shared'),
    );
    expect(planOf(afterVacation(before, 1, 6))).toEqual([
      [march(7), '012'],
      [march(8), '34'],
      [march(9), '567'],
      [march(10), '89'],
    ]);
  });

  it('moves a weekly task done on 4 March to 13 March', () => {
    expect(dueDays(afterVacation(done(boardDue([march(2)]), '0', march(4)), 1, 6))).toEqual([march(13)]);
  });

  it('takes a task off the plan once it is done, and counts its next date from then', () => {
    const after = done(afterVacation(boardDue([march(-5), march(-4)]), 1, 6), '0', march(6));
    expect(planOf(after)).toEqual([[march(8), '1']]);
    expect(dueDays(after)).toEqual([march(13), march(8)]);
  });
});

describe('in a household', () => {
  const shared = (...days: Day[]) => boardDue(days, () => 'shared');

  it('leaves shared dates alone for "Only me"', () => {
    const before = boardDue([march(2), march(2)], (index) => (index ? 'shared' : 'own'));
    expect(dueDays(afterVacation(before, 1, 6, 'onlyMe'))).toEqual([march(7), march(2)]);
  });

  it('moves shared tasks 5 days, not 10, when two members both choose Everyone', () => {
    const before = shared(march(2), march(-3));
    const one = afterVacation(before, 1, 6);
    expect(dueDays(one)).toEqual([march(7), march(7)]);
    expect(dueDays(afterVacation(one, 1, 6))).toEqual(dueDays(one));
    expect(dueDays(synced(one, afterVacation(before, 1, 6)))).toEqual(dueDays(one));
  });

  it('moves shared tasks 9 days when A is away 1 to 10 March and B 4 to 6 March', () => {
    const before = shared(march(2), march(2), march(3), march(8));
    const expected = [march(11), march(11), march(12), march(17)];
    expect(dueDays(afterVacation(afterVacation(before, 4, 6), 1, 10))).toEqual(expected);
    expect(dueDays(synced(afterVacation(before, 1, 10), afterVacation(before, 4, 6)))).toEqual(expected);
  });
});

it('moves nothing when the clock says that the vacation has not begun', () => {
  const after = afterVacation(boardDue([march(4)]), 3, 2);
  expect(after.shifts.size).toBe(0);
});

it('spreads a few tasks over three days', () => {
  expect([0, 1, 2].map((index) => catchUpDay(index, 3, march(6)))).toEqual([march(7), march(8), march(9)]);
});

it('leaves nothing overdue, shifts the rest by its length and plans at most three tasks a day', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: -60, max: 8 }), { maxLength: 40 }),
      fc.nat(40),
      (dates, length) => {
        const after = afterVacation(boardDue(dates.map(march)), 1, 1 + length);
        const due = dueDays(after);
        dates.forEach((date, index) => {
          if (date >= 1) expect(daysBetween(march(date), due[index]!)).toBe(length);
          else expect(due[index]! > after.today).toBe(true);
        });
        const plan = catchUpPlan(overviewOf(after), after.shifts.values(), after.today);
        expect(plan.flatMap(({ tasks }) => tasks)).toHaveLength(dates.filter((date) => date < 1).length);
        expect(plan.filter(({ tasks }) => tasks.length > 3)).toEqual([]);
      },
    ),
    { seed: 5, numRuns: 60 },
  );
});
