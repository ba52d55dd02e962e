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

/** Room by room, opening with the shortest task because starting is the hard part. The rest keep their order. */
export function inWorkingOrder(tasks: readonly PlannedTask[]): PlannedTask[] {
  if (tasks.length === 0) return [];
  const opener = tasks.reduce((best, next) => (next.task.minutes < best.task.minutes ? next : best));
  const rest = tasks.filter((planned) => planned !== opener);
  return [...groupBy([opener, ...rest], ({ room }) => room.id).values()].flat();
}
