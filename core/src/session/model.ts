import type { Day, Instant, SessionTask } from '../records/model';

/** The situations that have lines of their own. `moments.ts` says when each one holds. */
export const MOMENTS = [
  'firstStep',
  'safeStart',
  'safety',
  'middle',
  'halfway',
  'pastHalf',
  'oneLeft',
  'allTicked',
  'longOverdue',
  'resumed',
  'returned',
  'taskDone',
  'sessionDone',
  'sessionStopped',
  'sessionRested',
] as const;
export type Moment = (typeof MOMENTS)[number];
export type LineBook = Record<Moment, readonly string[]>;

/** How many lines each moment has had, in all sessions so far. */
export type LineTurns = Partial<Record<Moment, number>>;

/** Names a line without a language, so that changing the language changes only the words. */
export interface Cue {
  moment: Moment;
  turn: number;
}

export type SessionView = 'focus' | 'checklist';

/** A task as the session last saw it: just enough to notice a change made elsewhere and to name it. */
export interface QueuedTask {
  id: string;
  name: string;
  fingerprint: number;
  lastDoneOn: Day | null;
}

export interface TaskTicks {
  ticked: readonly string[];
  /** Ticked before and since unticked. Ticking one of these again earns no new line. */
  takenBack: readonly string[];
}

export const DEPARTURES = ['deleted', 'doneElsewhere'] as const;
/** Why a task left the session without the user's say. */
export type Departure = (typeof DEPARTURES)[number];

/** Saved on every tick, so it holds no step text and only touched tasks have ticks. */
export interface RunningSession {
  id: string;
  day: Day;
  startedAt: Instant;
  lastActiveAt: Instant;
  activeMs: number;
  view: SessionView;
  queue: readonly QueuedTask[];
  /** The task that Focus Mode shows. Null when every task is done or skipped. */
  currentId: string | null;
  /** By task id. */
  ticks: Readonly<Record<string, TaskTicks>>;
  /** In the order in which they were done. */
  done: readonly SessionTask[];
  skippedIds: readonly string[];
  skippedOffered: boolean;
  /** Tasks that were edited elsewhere since the session began. */
  editedIds: readonly string[];
  /** Not yet dismissed: how many tasks left for each reason, and the name of the first. */
  departures: Partial<Record<Departure, { name: string; count: number }>>;
  /** By room id. */
  scoresBefore: Readonly<Record<string, number>>;
  /** A greeting that the next new tick owes. */
  welcome: 'resumed' | 'returned' | null;
  lastMoment: Moment | null;
  overdueMentioned: boolean;
}

/** What the device keeps. It outlives each session, so that lines do not repeat from one to the next. */
export interface SessionDocument {
  running: RunningSession | null;
  lineTurns: LineTurns;
}

export const NO_SESSION_YET: SessionDocument = { running: null, lineTurns: {} };
