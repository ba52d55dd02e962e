import { sumOf } from '../collections';

/** Keeps a score that is exactly whole from being rounded down by floating-point error. */
const SLACK = 1e-9;

/** 0 to 100, rounded down, so that only a room with nothing overdue shows 100. */
export function roomScore(tasks: readonly { overdueDays: number; interval: number }[]): number {
  if (tasks.length === 0) return 100;
  const total = sumOf(tasks, ({ overdueDays, interval }) => 100 * Math.max(0, 1 - overdueDays / interval));
  return Math.floor(total / tasks.length + SLACK);
}
