import { daysBetween } from '@hcs/core/planner/days';
import type { DayRange } from '@hcs/core/records/model';
import type { Translate } from '../../locales/types';

export function describeShift({ from, to }: DayRange, t: Translate): string {
  const count = daysBetween(from, to);
  return count === 0 ? t('vacation.notMoved') : t('vacation.moved', { count });
}
