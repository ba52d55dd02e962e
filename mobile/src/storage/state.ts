import { overviewOf } from '@hcs/core/planner/overview';
import type { BoardFacts, Overview } from '@hcs/core/planner/overview';
import { OPEN_STATUSES } from '@hcs/core/records/model';
import type {
  Assignment,
  Change,
  Completion,
  Day,
  RecordType,
  Room,
  Shift,
  Task,
} from '@hcs/core/records/model';
import type { Docs } from './docs';

/** What the app holds in memory. Steps and history stay in SQLite until a screen asks for them. */
export interface Stored {
  today: Day;
  rooms: ReadonlyMap<string, Room>;
  tasks: ReadonlyMap<string, Task>;
  shifts: ReadonlyMap<string, Shift>;
  /** By task id. */
  lastCompletions: ReadonlyMap<string, Completion>;
  /** Pending and accepted ones, by their own id. */
  openAssignments: ReadonlyMap<string, Assignment>;
  /** The days that count for the user's streak, in order. */
  cleanedOn: readonly Day[];
  docs: Docs;
  /** Goes up whenever records of a type change, so that a screen knows to read them again. */
  revisions: Partial<Record<RecordType, number>>;
}

export interface BoardState extends Stored {
  overview: Overview;
}

export function isOpenAssignment(change: Change): change is Assignment {
  return 'status' in change && OPEN_STATUSES.includes(change.status);
}

export function factsOf({ today, rooms, tasks, lastCompletions, shifts, docs }: Stored): BoardFacts {
  const { plan, household, vacation } = docs;
  return { today, rooms, tasks, lastCompletions, shifts, plan, household, vacation };
}

export function withOverview(stored: Stored, previous?: BoardState): BoardState {
  const facts = factsOf(stored);
  if (!previous) return { ...stored, overview: overviewOf(facts) };

  const before = factsOf(previous);
  const same = (Object.keys(facts) as (keyof BoardFacts)[]).every((name) => facts[name] === before[name]);
  const overview = same
    ? previous.overview
    : overviewOf(facts, { facts: before, overview: previous.overview });
  return { ...stored, overview };
}
