import { compareText } from '../collections';
import type { Day, DayRange } from '../records/model';
import { daysBetween, laterDay } from './days';

/** How many days after `day` fall in a vacation. A range covers the days after `from` up to `to`; overlaps count once. */
export function daysAwayAfter(day: Day, ranges: readonly DayRange[]): number {
  let counted = day;
  let days = 0;
  for (const { from, to } of ranges.filter((range) => range.to > day).sort(byStart)) {
    days += Math.max(0, daysBetween(laterDay(from, counted), to));
    counted = laterDay(counted, to);
  }
  return days;
}

function byStart(a: DayRange, b: DayRange): number {
  return compareText(a.from, b.from);
}
