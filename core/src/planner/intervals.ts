import { BUILT_IN_FREQUENCIES } from '../records/model';
import type { BuiltInFrequency, Task } from '../records/model';

export const FREQUENCY_DAYS: Record<BuiltInFrequency, number> = {
  daily: 1,
  weekly: 7,
  biweekly: 14,
  monthly: 30,
  seasonal: 91,
  biannual: 182,
};

/** A tie goes to the longer one, so that a lapse never adds work when it has the choice. */
export function nearestFrequency(days: number): BuiltInFrequency {
  const distance = (frequency: BuiltInFrequency): number => Math.abs(FREQUENCY_DAYS[frequency] - days);
  return BUILT_IN_FREQUENCIES.reduce((best, next) => (distance(next) <= distance(best) ? next : best));
}

export function intervalDays(task: Pick<Task, 'frequency' | 'customDays'>, customAllowed: boolean): number {
  if (task.frequency !== 'custom') return FREQUENCY_DAYS[task.frequency];
  const days = task.customDays ?? FREQUENCY_DAYS.weekly;
  return customAllowed ? days : FREQUENCY_DAYS[nearestFrequency(days)];
}
