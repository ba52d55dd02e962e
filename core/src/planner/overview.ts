import { compareText, groupBy } from '../collections';
import { accessFor, allowsCustomInterval, oldestFirst } from '../plan/access';
import type { Access, PlanStanding } from '../plan/access';
import type { ActiveVacation, Completion, Day, Household, Room, Shift, Task } from '../records/model';
import { daysBetween } from './days';
import { intervalDays } from './intervals';
import { dueDay, roomLeave } from './schedule';
import { roomScore } from './score';

/** `paused` stands for due or overdue while a vacation holds the room. */
export type TaskState = 'overdue' | 'due' | 'paused' | 'fine';

export interface PlannedTask {
  task: Task;
  room: Room;
  lastDone: Completion | null;
  /** The days between completions that hold now, which after a lapse may not be `customDays`. */
  interval: number;
  dueAt: Day;
  overdueDays: number;
  state: TaskState;
  readOnly: boolean;
}

export interface PlannedRoom {
  room: Room;
  /** Soonest due first. */
  tasks: readonly PlannedTask[];
  score: number;
  overdueCount: number;
  readOnly: boolean;
}

/** Everything that screens show about the board, worked out in one place so that they all agree. */
export interface Overview {
  /** Oldest first. */
  rooms: readonly PlannedRoom[];
  tasks: ReadonlyMap<string, PlannedTask>;
  access: Access;
}

export interface BoardFacts {
  today: Day;
  rooms: ReadonlyMap<string, Room>;
  tasks: ReadonlyMap<string, Task>;
  /** By task id. */
  lastCompletions: ReadonlyMap<string, Completion>;
  shifts: ReadonlyMap<string, Shift>;
  plan: PlanStanding;
  household: Pick<Household, 'ownerHasPlus'> | null;
  vacation: ActiveVacation | null;
}

export function vacationHolds(vacation: ActiveVacation | null, room: Room): vacation is ActiveVacation {
  return vacation !== null && (vacation.away === 'everyone' || room.householdId === null);
}

/** Given the previous facts and overview, whatever has not changed keeps its identity, so its row does not redraw. */
export function overviewOf(
  facts: BoardFacts,
  previous?: { facts: BoardFacts; overview: Overview },
): Overview {
  const access = accessFor(facts.rooms.values(), facts.plan, facts.household);
  const reusable = previous && sameCircumstances(previous.facts, facts) ? previous.overview : undefined;
  const reusableRooms = new Map(reusable?.rooms.map((planned) => [planned.room.id, planned]));
  const tasksByRoom = groupBy(facts.tasks.values(), (task) => task.roomId);
  const shiftsByRoom = groupBy(facts.shifts.values(), (shift) => shift.roomId);
  const tasks = new Map<string, PlannedTask>();

  const rooms = [...facts.rooms.values()].sort(oldestFirst).map((room): PlannedRoom => {
    const readOnly = access.readOnlyRoomIds.has(room.id);
    const running = vacationHolds(facts.vacation, room)
      ? { from: facts.vacation.from, to: facts.today }
      : null;
    const leave = roomLeave(shiftsByRoom.get(room.id) ?? [], running);
    let changed = false;

    const planned = (tasksByRoom.get(room.id) ?? []).map((task): PlannedTask => {
      const lastDone = facts.lastCompletions.get(task.id) ?? null;
      const before = reusable?.tasks.get(task.id);
      if (before?.task === task && before.lastDone === lastDone) return before;

      changed = true;
      const interval = intervalDays(task, allowsCustomInterval(access, room.id));
      const dueAt = dueDay(task, lastDone, interval, leave);
      const late = daysBetween(dueAt, facts.today);
      const state = late < 0 ? 'fine' : running ? 'paused' : late > 0 ? 'overdue' : 'due';
      return { task, room, lastDone, interval, dueAt, overdueDays: Math.max(0, late), state, readOnly };
    });
    for (const entry of planned) tasks.set(entry.task.id, entry);

    const before = reusableRooms.get(room.id);
    if (before && !changed && before.tasks.length === planned.length) return before;
    const overdueCount = planned.filter(({ state }) => state === 'overdue').length;
    return { room, tasks: planned.sort(soonestFirst), score: roomScore(planned), overdueCount, readOnly };
  });

  return { rooms, tasks, access: reusable?.access ?? access };
}

function sameCircumstances(a: BoardFacts, b: BoardFacts): boolean {
  const circumstances = ['today', 'rooms', 'shifts', 'plan', 'household', 'vacation'] as const;
  return circumstances.every((name) => a[name] === b[name]);
}

export function soonestFirst(a: PlannedTask, b: PlannedTask): number {
  return (
    compareText(a.dueAt, b.dueAt) ||
    compareText(a.task.name, b.task.name) ||
    compareText(a.task.id, b.task.id)
  );
}
