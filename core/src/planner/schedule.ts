import type { Completion, Day, DayRange, Shift, Task } from '../records/model';
import { laterDay, plusDays } from './days';
import { daysAwayAfter } from './ranges';

/** What vacations do to one room's dates. */
export interface RoomLeave {
  ranges: readonly DayRange[];
  catchUps: ReadonlyMap<string, { day: Day; lastCompletionId: string | null; plannedOn: Day }[]>;
}

/** `running` is a vacation that has not ended: counting it up to today is what makes dates and scores stand still. */
export function roomLeave(shifts: readonly Shift[], running: DayRange | null = null): RoomLeave {
  const catchUps = new Map<string, { day: Day; lastCompletionId: string | null; plannedOn: Day }[]>();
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
  let due = plusDays(unshifted, daysAwayAfter(since, leave.ranges));

  for (const { day, lastCompletionId, plannedOn } of leave.catchUps.get(task.id) ?? []) {
    if (lastCompletionId !== (lastDone?.id ?? null)) continue;
    due = laterDay(due, plusDays(day, daysAwayAfter(plannedOn, leave.ranges)));
  }
  return due;
}

/** Sorts a task's completions oldest first. The day decides, so marking an earlier day never moves the due date back. */
export function completionOrder({ day, recordedAt, id }: Completion): string {
  return `${day} ${recordedAt} ${id}`;
}
