import { daysBetween } from '@hcs/core/planner/days';
import type { PlannedTask } from '@hcs/core/planner/overview';
import type { Day, Task } from '@hcs/core/records/model';
import type { Translate } from '../../locales/types';
import type { Wording } from '../../locales/wording';

export function describeFrequency(
  { frequency, customDays }: Pick<Task, 'frequency' | 'customDays'>,
  t: Translate,
): string {
  if (frequency !== 'custom' || customDays === null) return t(`frequency.${frequency}`);
  return customDays % 7 === 0
    ? t('frequency.everyWeeks', { count: customDays / 7 })
    : t('frequency.everyDays', { count: customDays });
}

/** Names the year only when it is not this one. */
export function describeDay(day: Day, today: Day, { t, formatDay }: Wording): string {
  const ago = daysBetween(day, today);
  if (ago === 0) return t('common.today');
  if (ago === 1) return t('common.yesterday');
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'full');
}

export function describeDue(
  { state, dueAt, overdueDays }: PlannedTask,
  today: Day,
  wording: Wording,
): string {
  const { t } = wording;
  if (state === 'overdue') return t('due.overdue', { count: overdueDays });
  if (state === 'due') return t('due.today');
  if (state === 'paused') return t('due.paused');
  return daysBetween(today, dueAt) === 1
    ? t('due.tomorrow')
    : t('due.on', { day: describeDay(dueAt, today, wording) });
}

export function describeDuration(seconds: number, t: Translate): string {
  return seconds < 60 ? t('history.underAMinute') : t('common.minutes', { count: Math.round(seconds / 60) });
}
