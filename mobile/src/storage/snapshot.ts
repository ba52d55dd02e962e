import { OPEN_STATUSES } from '@hcs/core/records/model';
import type { Assignment, Completion, Day, RecordType, Room, Shift, Task } from '@hcs/core/records/model';
import { freshDocs } from './docs';
import type { Docs } from './docs';
import { listOf } from './sql';
import type { SqlDriver } from './sql';
import type { Stored } from './state';

const live = (type: RecordType): string => `records WHERE type = '${type}' AND NOT deleted`;

export const CLEANED_ON = `
  SELECT json_group_array(streak_day) AS days
  FROM (SELECT DISTINCT streak_day FROM records WHERE streak_day IS NOT NULL ORDER BY streak_day)`;

const SNAPSHOT = `SELECT
  ${listOf(live('room'))} AS rooms,
  ${listOf(live('task'))} AS tasks,
  ${listOf(live('shift'))} AS shifts,
  ${listOf(`${live('assignment')} AND body ->> 'status' IN ('${OPEN_STATUSES.join("', '")}')`)} AS assignments,
  ${listOf('last_completions')} AS completions,
  (${CLEANED_ON}) AS cleanedOn,
  (SELECT json_group_object(name, json(body)) FROM docs) AS docs`;

type Column = 'rooms' | 'tasks' | 'shifts' | 'assignments' | 'completions' | 'cleanedOn' | 'docs';

function byId<R extends { id: string }>(json: string): Map<string, R> {
  return new Map((JSON.parse(json) as R[]).map((record) => [record.id, record]));
}

/** Reads everything that the app keeps in memory. An empty database gets its install id here. */
export async function loadSnapshot(sql: SqlDriver, today: Day, newId: () => string): Promise<Stored> {
  const [row] = (await sql.all(SNAPSHOT)) as [Record<Column, string>];
  const docs = JSON.parse(row.docs) as Partial<Docs>;
  const memberId = docs.memberId ?? newId();
  if (!docs.memberId) await sql.all(`INSERT INTO docs VALUES ('memberId', json_quote(?))`, [memberId]);

  return {
    today,
    rooms: byId<Room>(row.rooms),
    tasks: byId<Task>(row.tasks),
    shifts: byId<Shift>(row.shifts),
    openAssignments: byId<Assignment>(row.assignments),
    lastCompletions: new Map(
      (JSON.parse(row.completions) as Completion[]).map((done) => [done.taskId, done]),
    ),
    cleanedOn: JSON.parse(row.cleanedOn) as Day[],
    docs: { ...freshDocs(memberId), ...docs },
    revisions: {},
  };
}
