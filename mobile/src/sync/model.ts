import type { Assignment } from '@hcs/core/records/model';
import type { BacklogPart } from '@hcs/core/sync/protocol';

/** How much of the household's board this device has read. */
export interface SyncPlace {
  /** Everything that the server numbered up to here has been applied, apart from the backlog. */
  cursor: number;
  /** The server's number at its latest reply to an upload. */
  acknowledged: number;
  /** The next page of what the board held before this device joined. */
  backlog: { part: BacklogPart; since: number; until: number } | null;
}

/** What is still to do after leaving a household or losing the seat in it. */
export interface Departure {
  reason: 'left' | 'removed' | 'secretLost';
  /** The household that has yet to hear that the user left. */
  untoldId: string | null;
  /** Rooms that are private now, but still have the ids that the server knows. */
  staleRoomIds: readonly string[];
}

/** A housemate asked something of the user, or acted on what the user asked. */
export interface AssignmentEvent {
  assignment: Assignment;
  byMember: string;
}
