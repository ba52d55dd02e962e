import { catchUpPlan } from '@hcs/core/vacation/ending';
import type { CatchUpDay } from '@hcs/core/vacation/ending';
import { useMemo } from 'react';
import { useBoardState } from '../../context/BoardContext';

export function useCatchUpPlan(): CatchUpDay[] {
  const overview = useBoardState((state) => state.overview);
  const shifts = useBoardState((state) => state.shifts);
  const today = useBoardState((state) => state.today);
  return useMemo(() => catchUpPlan(overview, shifts.values(), today), [overview, shifts, today]);
}
