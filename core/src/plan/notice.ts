import type { DayRange } from '../records/model';
import type { EndReason } from './status';

/** A change of plan that the user did not make here, kept until they have read it. */
export type PlanNotice =
  | { kind: 'shared' }
  | {
      kind: 'lapsed';
      /** Null when the store no longer lists the purchase at all, as after a change of store account. */
      reason: EndReason | null;
      /** The vacation that the lapse ended. */
      vacation: DayRange | null;
    };
