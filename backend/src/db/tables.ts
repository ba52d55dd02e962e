import type { RecordType } from '@hcs/core/records/model';

export interface MemberEntry {
  id: string;
  token_hash: string;
  household_id: string | null;
}

export interface HouseholdEntry {
  id: string;
  code: string;
  seq: number;
  record_count: number;
  byte_count: number;
  /** The `Household` as JSON, display names included. */
  body: string;
}

export interface RecordEntry {
  household_id: string;
  type: RecordType;
  id: string;
  seq: number;
  deleted: 0 | 1;
  parent_id: string | null;
  /** What a child is found by under its parent: a completion's date, an assignment's state. */
  lookup: string | null;
  /** The `Claims` of members whose stamps were clamped, as JSON. */
  claims: string | null;
  bytes: number;
  /** The `Change` as JSON. Reads pass it on without parsing it. */
  body: string;
}

export interface Tables {
  members: MemberEntry;
  households: HouseholdEntry;
  records: RecordEntry;
}
