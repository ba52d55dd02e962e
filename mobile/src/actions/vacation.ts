import type { PlanStanding } from '@hcs/core/plan/access';
import type { ActiveVacation, DayRange } from '@hcs/core/records/model';
import { vacationEnding } from '@hcs/core/vacation/ending';
import type { Board } from '../storage/board';
import type { Draft } from '../storage/draft';
import { factsOf } from '../storage/state';

/** Starting again while away keeps the first day. */
export function startVacation(board: Board, away: ActiveVacation['away']): Promise<void> {
  return board.write((draft) => {
    if (!draft.board.docs.vacation)
      draft.setDoc('vacation', { from: draft.today, startedAt: draft.now, away });
  });
}

/** Catch-up is planned under `plan`, because a lapse changes custom intervals in the same transaction. */
export function putVacationEnd(draft: Draft, plan: PlanStanding): DayRange | null {
  const { vacation, pastVacations } = draft.board.docs;
  if (!vacation) return null;

  const { range, shifts } = vacationEnding({ ...factsOf(draft.board), plan }, vacation, draft.newId);
  for (const shift of shifts) draft.put(shift);
  draft.setDoc('vacation', null);
  draft.setDoc('pastVacations', [...pastVacations, range]);
  return range;
}

/** Returns the days away, or null if it had ended already. */
export function endVacation(board: Board): Promise<DayRange | null> {
  return board.write((draft) => putVacationEnd(draft, draft.board.docs.plan));
}
