import type { PlanStanding } from '@hcs/core/plan/access';
import type { PlanNotice } from '@hcs/core/plan/notice';
import type { ActiveVacation, DayRange, Household } from '@hcs/core/records/model';
import { NO_SESSION_YET } from '@hcs/core/session/model';
import type { SessionDocument } from '@hcs/core/session/model';
import type { Departure, SyncPlace } from '../sync/model';

/** Small values that stay on the device but must change in the same transaction as records. */
export interface Docs {
  /** The anonymous install id. */
  memberId: string;
  onboarded: boolean;
  session: SessionDocument;
  plan: PlanStanding;
  planNotice?: PlanNotice | null;
  vacation: ActiveVacation | null;
  /** The user's own finished vacations, which the streak steps over. */
  pastVacations: readonly DayRange[];
  household: Household | null;
  syncPlace?: SyncPlace | null;
  /** A create or a join that has had no answer yet, with the rooms to share if it went through. */
  entering?: { roomIds: readonly string[] } | null;
  departure?: Departure | null;
  /** Assignments that the user made and that have been answered or done since the user last looked. */
  unseenOutcomes?: readonly string[];
}

export function freshDocs(memberId: string): Docs {
  return {
    memberId,
    onboarded: false,
    session: NO_SESSION_YET,
    plan: { plus: false, keptRoomIds: [] },
    vacation: null,
    pastVacations: [],
    household: null,
  };
}
