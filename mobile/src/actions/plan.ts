import { hasPlus } from '@hcs/core/plan/status';
import type { PlanStatus } from '@hcs/core/plan/status';
import type { Board } from '../storage/board';
import { putVacationEnd } from './vacation';

/**
 * Brings the board in line with the store. The flag, the end of a vacation and the notice are one transaction,
 * and the flag is what says that there is work to do, so a lapse happens once however often this is called.
 */
export async function reconcilePlan(board: Board, status: PlanStatus): Promise<void> {
  const plus = hasPlus(status);
  const { standing } = status;
  // Nearly every call ends here, without a transaction.
  if (await board.read(async () => board.state.docs.plan.plus === plus)) return;

  await board.write((draft) => {
    if (draft.board.docs.plan.plus === plus) return;
    const plan = { ...draft.board.docs.plan, plus };
    draft.setDoc('plan', plan);
    if (plus) {
      draft.setDoc('planNotice', standing.kind === 'family' ? { kind: 'shared' } : null);
    } else {
      const reason = standing.kind === 'ended' ? standing.reason : null;
      draft.setDoc('planNotice', { kind: 'lapsed', reason, vacation: putVacationEnd(draft, plan) });
    }
  });
}
