import { groupBy, sumOf } from '../collections';
import type { PlannedTask } from '../planner/overview';

export function minutesOf(tasks: readonly PlannedTask[]): number {
  return sumOf(tasks, ({ task }) => task.minutes);
}

function mostOverdueFirst(tasks: readonly PlannedTask[]): PlannedTask[] {
  return [...tasks].sort((a, b) => b.overdueDays - a.overdueDays || a.task.minutes - b.task.minutes);
}

/** The most overdue task; of several, the shortest. */
export function justOne(tasks: readonly PlannedTask[]): PlannedTask[] {
  return mostOverdueFirst(tasks).slice(0, 1);
}

/** Takes tasks, most overdue first, passing over any that would bring the total above `minutes`. */
export function fitInto(tasks: readonly PlannedTask[], minutes: number): PlannedTask[] {
  const chosen: PlannedTask[] = [];
  let left = minutes;
  for (const planned of mostOverdueFirst(tasks)) {
    if (planned.task.minutes > left) continue;
    chosen.push(planned);
    left -= planned.task.minutes;
  }
  return chosen;
}

/** Room by room, and in each the shortest first, because starting is the hard part. */
export function inWorkingOrder(tasks: readonly PlannedTask[]): PlannedTask[] {
  const shortestFirst = [...tasks].sort((a, b) => a.task.minutes - b.task.minutes);
  return [...groupBy(shortestFirst, ({ room }) => room.id).values()].flat();
}
