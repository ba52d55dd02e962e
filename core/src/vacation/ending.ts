import { groupBy } from '../collections';
import { plusDays } from '../planner/days';
import { overviewOf, soonestFirst, vacationHolds } from '../planner/overview';
import type { BoardFacts, Overview, PlannedTask } from '../planner/overview';
import type { ActiveVacation, Day, DayRange, Shift, Unstamped } from '../records/model';

const FEWEST_CATCH_UP_DAYS = 3;
const CATCH_UP_TASKS_A_DAY = 3;

export interface VacationEnding {
  range: DayRange;
  /** One for each room whose dates move. */
  shifts: Unstamped<Shift>[];
}

export interface CatchUpDay {
  day: Day;
  tasks: readonly PlannedTask[];
}

/** The day for the task at `index` of `count` overdue ones, oldest first. */
export function catchUpDay(index: number, count: number, today: Day): Day {
  const days = Math.max(FEWEST_CATCH_UP_DAYS, Math.ceil(count / CATCH_UP_TASKS_A_DAY));
  return plusDays(today, 1 + Math.floor((index * days) / count));
}

/** What ending a vacation today does to the board. */
export function vacationEnding(
  facts: BoardFacts,
  vacation: ActiveVacation,
  newId: () => string,
): VacationEnding {
  const { today } = facts;
  // Flying west or resetting the clock can put today before the first day.
  const range = { from: vacation.from < today ? vacation.from : today, to: today };
  // While a vacation runs the planner already counts its days, so these are the dates after the shift.
  const rooms = overviewOf({ ...facts, vacation }).rooms.filter(({ room }) => vacationHolds(vacation, room));
  const overdue = rooms
    .flatMap(({ tasks }) => tasks.filter((task) => task.overdueDays > 0))
    .sort(soonestFirst);
  const dayOfTask = new Map(
    overdue.map((planned, index) => [planned, catchUpDay(index, overdue.length, today)]),
  );

  const shifts = rooms.flatMap(({ room, tasks }): Unstamped<Shift>[] => {
    const catchUp = tasks.flatMap((planned) => {
      const day = dayOfTask.get(planned);
      return day ? [{ taskId: planned.task.id, day, lastCompletionId: planned.lastDone?.id ?? null }] : [];
    });
    const movesNothing = range.from === range.to && catchUp.length === 0;
    return movesNothing ? [] : [{ type: 'shift', id: newId(), roomId: room.id, ...range, catchUp }];
  });
  return { range, shifts };
}

/** What is left of catch-up: the tasks that still wait on the day it gave them, from today on. */
export function catchUpPlan(overview: Overview, shifts: Iterable<Shift>, today: Day): CatchUpDay[] {
  const waiting = new Set<PlannedTask>();
  for (const { taskId, day, lastCompletionId } of [...shifts].flatMap((shift) => shift.catchUp)) {
    const planned = overview.tasks.get(taskId);
    const notDoneSince = (planned?.lastDone?.id ?? null) === lastCompletionId;
    if (planned?.dueAt === day && day >= today && notDoneSince) waiting.add(planned);
  }
  return [...groupBy([...waiting].sort(soonestFirst), (planned) => planned.dueAt)].map(([day, tasks]) => ({
    day,
    tasks,
  }));
}
