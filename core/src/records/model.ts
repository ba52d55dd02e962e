/** A calendar date, `YYYY-MM-DD`. Days compare correctly as strings. */
export type Day = string;
/** A moment in UTC as `Date.toISOString` writes it. Instants compare correctly as strings. */
export type Instant = string;

export const BUILT_IN_ROOM_KINDS = ['kitchen', 'bathroom', 'bedroom', 'living', 'outdoor'] as const;
export const ROOM_KINDS = [...BUILT_IN_ROOM_KINDS, 'custom'] as const;
export const ENERGY_LEVELS = ['low', 'medium', 'high'] as const;
export const BUILT_IN_FREQUENCIES = [
  'daily',
  'weekly',
  'biweekly',
  'monthly',
  'seasonal',
  'biannual',
] as const;
export const FREQUENCIES = [...BUILT_IN_FREQUENCIES, 'custom'] as const;
export const ASSIGNMENT_STATUSES = ['pending', 'accepted', 'rejected', 'done'] as const;
/** Parents come before their children. */
export const RECORD_TYPES = ['room', 'task', 'step', 'completion', 'shift', 'assignment', 'session'] as const;

export type BuiltInRoomKind = (typeof BUILT_IN_ROOM_KINDS)[number];
export type RoomKind = (typeof ROOM_KINDS)[number];
export type Energy = (typeof ENERGY_LEVELS)[number];
export type BuiltInFrequency = (typeof BUILT_IN_FREQUENCIES)[number];
export type Frequency = (typeof FREQUENCIES)[number];
export type AssignmentStatus = (typeof ASSIGNMENT_STATUSES)[number];
export type RecordType = (typeof RECORD_TYPES)[number];

/** A task has at most one assignment with one of these. */
export const OPEN_STATUSES: readonly AssignmentStatus[] = ['pending', 'accepted'];

export interface Stamp {
  updatedAt: Instant;
  updatedBy: string;
}

export interface Room extends Stamp {
  type: 'room';
  id: string;
  name: string;
  kind: RoomKind;
  /** A shared room shares everything under it. */
  householdId: string | null;
  createdAt: Instant;
}

/** Last done, due date and assignee are derived from the records under a task, so a stale copy cannot erase them. */
export interface Task extends Stamp {
  type: 'task';
  id: string;
  roomId: string;
  name: string;
  minutes: number;
  energy: Energy;
  frequency: Frequency;
  customDays: number | null;
  createdOn: Day;
  templateId: string | null;
  /** Sorted, and only grows. Plain strings, because a newer app may know hazards that this one does not. */
  hazards: string[];
  /** Only steps of this generation belong to the task. It starts at 0, and a reset raises it. */
  generation: number;
  /** What a reset returns when there is no template; empty when there is one. */
  firstSteps: string[];
}

/** One of the user's steps. Locked steps are derived from hazards, so a write with `locked` set is refused. */
export interface Step extends Stamp {
  type: 'step';
  id: string;
  taskId: string;
  text: string;
  order: number;
  locked: boolean;
  origin: 'template' | 'user';
  generation: number;
}

export interface Completion extends Stamp {
  type: 'completion';
  id: string;
  taskId: string;
  /** The local date of the work, which no later change of time zone moves. */
  day: Day;
  recordedAt: Instant;
  memberId: string;
  /** Null for "Done earlier". */
  sessionId: string | null;
}

/** Where catch-up put an overdue task. It holds until the task is done again. */
export interface CatchUp {
  taskId: string;
  day: Day;
  lastCompletionId: string | null;
}

/** A finished vacation, as it applies to one room. The days after `from`, up to and including `to`, move due dates. */
export interface Shift extends Stamp {
  type: 'shift';
  id: string;
  roomId: string;
  from: Day;
  to: Day;
  catchUp: CatchUp[];
}

export interface Assignment extends Stamp {
  type: 'assignment';
  id: string;
  taskId: string;
  fromMember: string;
  toMember: string;
  status: AssignmentStatus;
  createdAt: Instant;
}

/** Names are copied so that History outlives the task. */
export interface SessionTask {
  taskId: string;
  completionId: string;
  name: string;
  roomName: string;
  stepsTicked: number;
}

export interface Session extends Stamp {
  type: 'session';
  id: string;
  memberId: string;
  /** The local date on which it started: the day that it counts for. */
  day: Day;
  startedAt: Instant;
  endedAt: Instant;
  /** Leaves out time during which the app was closed. */
  activeSeconds: number;
  /** Includes steps of tasks that were left unfinished. */
  stepsTicked: number;
  /** The tasks that were done. */
  tasks: SessionTask[];
}

export type BoardRecord = Room | Task | Step | Completion | Shift | Assignment | Session;
export type RecordOf<T extends RecordType> = Extract<BoardRecord, { type: T }>;
/** A record as an action writes it. The write path adds the stamp. */
export type Unstamped<R extends BoardRecord = BoardRecord> = R extends unknown ? Omit<R, keyof Stamp> : never;

export interface RecordRef {
  type: RecordType;
  id: string;
}

/** What is left of a deleted record. It beats every later edit of the record or its children. */
export interface Tombstone extends RecordRef, Stamp {
  deleted: true;
}

export type Change = BoardRecord | Tombstone;

export interface Member {
  id: string;
  displayName: string;
  joinedAt: Instant;
}

export interface Household {
  id: string;
  code: string;
  ownerId: string;
  memberIds: string[];
  /** Longest-standing first. */
  members: Member[];
  /** Whether the owner has Plus, as the owner's device last reported. */
  ownerHasPlus: boolean;
  createdAt: Instant;
}

export interface ActiveVacation {
  from: Day;
  startedAt: Instant;
  /** `onlyMe` leaves the dates of shared tasks alone. */
  away: 'everyone' | 'onlyMe';
}

export interface DayRange {
  from: Day;
  to: Day;
}
