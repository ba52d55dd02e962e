import type { BoardRecord, Change, RecordRef, RecordType, Tombstone } from './model';

/** The record types that are deleted along with each type. */
export const CHILD_TYPES: Partial<Record<RecordType, readonly RecordType[]>> = {
  room: ['task', 'shift'],
  task: ['step', 'completion', 'assignment'],
};

export function isTombstone(change: Change): change is Tombstone {
  return 'deleted' in change;
}

export function parentOf(record: BoardRecord): RecordRef | null {
  if ('roomId' in record) return { type: 'room', id: record.roomId };
  if ('taskId' in record) return { type: 'task', id: record.taskId };
  return null;
}

export function keyOf(ref: RecordRef): string {
  return `${ref.type}/${ref.id}`;
}
