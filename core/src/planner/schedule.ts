import type { CatchUp, Completion, Day, DayRange, Shift, Task } from '../records/model';
import { laterDay, plusDays } from './days';
import { daysAwayAfter } from './ranges';

type PlannedCatchUp = Omit<CatchUp, 'taskId'> & { plannedOn: Day };

/** What vacations do to one room's dates. */
export interface RoomLeave {
  ranges: readonly DayRange[];
  catchUps: ReadonlyMap<string, PlannedCatchUp[]>;
}

/** `running` is a vacation that has not ended: counting it up to today is what makes dates and scores stand still. */
export function roomLeave(shifts: readonly Shift[], running: DayRange | null = null): RoomLeave {
  const catchUps = new Map<string, PlannedCatchUp[]>();
  for (const { catchUp, to } of shifts) {
    for (const { taskId, day, lastCompletionId } of catchUp) {
      catchUps.set(taskId, [...(catchUps.get(taskId) ?? []), { day, lastCompletionId, plannedOn: to }]);
    }
  }
  return { ranges: running ? [...shifts, running] : shifts, catchUps };
}

export function dueDay(
  task: Pick<Task, 'id' | 'createdOn'>,
  lastDone: Pick<Completion, 'id' | 'day'> | null,
  interval: number,
  leave: RoomLeave,
): Day {
  const since = lastDone ? laterDay(lastDone.day, task.createdOn) : task.createdOn;
  const unshifted = lastDone ? plusDays(lastDone.day, interval) : task.createdOn;
  const shifted = plusDays(unshifted, daysAwayAfter(since, leave.ranges));
  let due = shifted;

  for (const { day, lastCompletionId, plannedOn } of leave.catchUps.get(task.id) ?? []) {
    const awaySince = daysAwayAfter(plannedOn, leave.ranges);
    // A housemate's longer vacation may arrive later, and show that the task had not been overdue after all.
    const wasOverdue = plusDays(shifted, -awaySince) < plannedOn;
    if (wasOverdue && lastCompletionId === (lastDone?.id ?? null))
      due = laterDay(due, plusDays(day, awaySince));
  }
  return due;
}

/** Sorts a task's completions oldest first. The day decides, so marking an earlier day never moves the due date back. */
export function completionOrder({ day, recordedAt, id }: Completion): string {
  return `${day} ${recordedAt} ${id}`;
}
