import type { PlanStanding } from '@hcs/core/plan/access';
import type { ActiveVacation, DayRange, Household } from '@hcs/core/records/model';

/** Small values that stay on the device but must change in the same transaction as records. */
export interface Docs {
  /** The anonymous install id. */
  memberId: string;
  onboarded: boolean;
  plan: PlanStanding;
  vacation: ActiveVacation | null;
  /** The user's own finished vacations, which the streak steps over. */
  pastVacations: readonly DayRange[];
  household: Household | null;
}

export function freshDocs(memberId: string): Docs {
  return {
    memberId,
    onboarded: false,
    plan: { plus: false, keptRoomIds: [] },
    vacation: null,
    pastVacations: [],
    household: null,
  };
}
