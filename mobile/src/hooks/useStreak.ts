import { streakOf } from '@hcs/core/planner/streak';
import type { Streak } from '@hcs/core/planner/streak';
import { useMemo } from 'react';
import { useBoardState } from '../context/BoardContext';

export function useStreak(): Streak {
  const cleanedOn = useBoardState((state) => state.cleanedOn);
  const today = useBoardState((state) => state.today);
  const past = useBoardState((state) => state.docs.pastVacations);
  const awaySince = useBoardState((state) => state.docs.vacation?.from);
  return useMemo(
    () => streakOf(cleanedOn, awaySince ? [...past, { from: awaySince, to: today }] : past, today),
    [cleanedOn, past, awaySince, today],
  );
}
