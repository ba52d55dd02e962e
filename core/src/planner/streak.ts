import type { Day, DayRange } from '../records/model';
import { daysBetween, plusDays } from './days';
import { daysAwayAfter } from './ranges';

export interface Streak {
  current: number;
  best: number;
  lastDay: Day | null;
}

/**
 * `cleanedOn` holds, in order and once each, the days on which the user began a session that got a task done.
 * Vacation days, first and last included, neither add to a streak nor break it, and today is not missed until it is over.
 */
export function streakOf(cleanedOn: readonly Day[], vacations: readonly DayRange[], today: Day): Streak {
  const away = vacations.map(({ from, to }) => ({ from: plusDays(from, -1), to }));
  const missedBetween = (earlier: Day, later: Day): boolean => {
    const gap = daysBetween(earlier, later) - 1;
    return gap > 0 && gap > daysAwayAfter(earlier, away) - daysAwayAfter(plusDays(later, -1), away);
  };

  let run = 0;
  let best = 0;
  let lastDay: Day | null = null;
  for (const day of cleanedOn) {
    run = lastDay !== null && missedBetween(lastDay, day) ? 1 : run + 1;
    best = Math.max(best, run);
    lastDay = day;
  }
  return { current: lastDay !== null && missedBetween(lastDay, today) ? 0 : run, best, lastDay };
}
