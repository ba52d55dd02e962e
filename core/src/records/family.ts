import type { Change, RecordRef, RecordType, Stamp, Tombstone } from './model';

/** The record types that are deleted along with each type. */
export const CHILD_TYPES: Partial<Record<RecordType, readonly RecordType[]>> = {
  room: ['task', 'shift'],
  task: ['step', 'completion', 'assignment'],
};

export function isTombstone(change: Change): change is Tombstone {
  return 'deleted' in change;
}

export function tombstoneOf({ type, id }: RecordRef, { updatedAt, updatedBy }: Stamp): Tombstone {
  return { type, id, updatedAt, updatedBy, deleted: true };
}

/** Null for a room, a session or a tombstone. */
export function parentOf(record: RecordRef & { roomId?: string; taskId?: string }): RecordRef | null {
  if (record.roomId) return { type: 'room', id: record.roomId };
  if (record.taskId) return { type: 'task', id: record.taskId };
  return null;
}

export function keyOf(ref: RecordRef): string {
  return `${ref.type}/${ref.id}`;
}
