import { daysBetween } from '@hcs/core/planner/days';
import type { DayRange } from '@hcs/core/records/model';
import type { Translate } from '../../locales/types';

/** Empty for a vacation that ended on its first day, which moves nothing. */
export function describeShift({ from, to }: DayRange, t: Translate): string {
  const count = daysBetween(from, to);
  return count === 0 ? '' : t('vacation.moved', { count });
}
