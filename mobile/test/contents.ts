import { RECORD_TYPES } from '@hcs/core/records/model';
import type { RecordRef } from '@hcs/core/records/model';
import type { Board } from '../src/storage/board';
import { nextBatch } from '../src/sync/outbox';

/** A fixture's last write is at noon UTC on this day, and it is opened at local noon. */
export const FIXTURE_DAY = '2026-06-12';

/** All that a board holds and shows, read as the app reads it, so that it does not depend on the tables' layout. */
export async function contentsOf(board: Board, refs: readonly RecordRef[]) {
  const { docs, overview, cleanedOn, openAssignments } = board.state;
  const tasks = [...overview.tasks.values()].sort((a, b) => a.task.name.localeCompare(b.task.name, 'en'));
  const steps = await board.read((reader) => reader.steps(tasks.map(({ task }) => task)));
  return {
    rooms: overview.rooms.map(({ room, score }) => ({ name: room.name, score })),
    tasks: tasks.map(({ task, dueAt, lastDone }) => ({
      name: task.name,
      dueAt,
      lastDoneOn: lastDone?.day ?? null,
      steps: steps.get(task.id)!.map(({ text }) => text),
    })),
    cleanedOn,
    history: (await board.read((reader) => reader.latestSessions(100))).map(({ id }) => id),
    openAssignments: [...openAssignments.keys()].sort(),
    queue: (await nextBatch(board, 100)).map(
      ({ change, version }) => `${change.type} ${change.id} v${version}`,
    ),
    docs,
    records: (await board.read((reader) => reader.changes(refs))).sort(
      (a, b) => RECORD_TYPES.indexOf(a.type) - RECORD_TYPES.indexOf(b.type) || a.id.localeCompare(b.id, 'en'),
    ),
  };
}
