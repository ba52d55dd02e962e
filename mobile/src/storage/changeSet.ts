import { CHILD_TYPES, isTombstone, keyOf, parentOf, tombstoneOf } from '@hcs/core/records/family';
import type { BoardRecord, Change, RecordRef, Room, Stamp } from '@hcs/core/records/model';
import type { Reader } from './reader';
import type { Stored } from './state';

export interface Edit {
  ref: RecordRef;
  /** Undefined when there was no row. */
  before: Change | undefined;
  /** Undefined when the row goes. */
  after: Change | undefined;
  queued: boolean;
}

export function liveOrUndefined(change: Change | undefined): BoardRecord | undefined {
  return change && !isTombstone(change) ? change : undefined;
}

/** The rows that a transaction changes, laid over the stored ones, so that each operation sees those before it. */
export class ChangeSet {
  readonly edits = new Map<string, Edit>();
  readonly rooms: Map<string, Room>;
  private readonly stored = new Map<string, Change>();

  constructor(
    private readonly board: Stored,
    private readonly read: Reader,
  ) {
    this.rooms = new Map(board.rooms);
  }

  /** Fetches in one query what `get` will be asked for and memory does not hold. */
  async prefetch(refs: readonly RecordRef[]): Promise<void> {
    const missing = refs.filter((ref) => !this.get(ref));
    if (missing.length === 0) return;
    for (const change of await this.read.changes(missing)) this.stored.set(keyOf(change), change);
  }

  get(ref: RecordRef): Change | undefined {
    const edit = this.edits.get(keyOf(ref));
    if (edit) return edit.after;
    const inMemory =
      ref.type === 'room' ? this.board.rooms : ref.type === 'task' ? this.board.tasks : undefined;
    return inMemory?.get(ref.id) ?? this.stored.get(keyOf(ref));
  }

  /** The room that a record is, or lies under. */
  roomOf(record: BoardRecord | undefined): Room | undefined {
    if (!record || record.type === 'room') return record;
    const parent = parentOf(record);
    return parent ? this.roomOf(liveOrUndefined(this.get(parent))) : undefined;
  }

  set(ref: RecordRef, after: Change | undefined, queued: boolean): void {
    const earlier = this.edits.get(keyOf(ref));
    const before = earlier ? earlier.before : this.get(ref);
    this.edits.set(keyOf(ref), { ref: { type: ref.type, id: ref.id }, before, after, queued });
    if (ref.type !== 'room') return;
    const room = liveOrUndefined(after);
    if (room?.type === 'room') this.rooms.set(ref.id, room);
    else this.rooms.delete(ref.id);
  }

  /** With a stamp the record leaves a tombstone, and so do its tasks, so that a late edit under one is known to be stale. */
  async delete(ref: RecordRef, stamp: Stamp | null, queued: boolean): Promise<void> {
    const remainsOf = (gone: RecordRef): Change | undefined => (stamp ? tombstoneOf(gone, stamp) : undefined);

    this.set(ref, remainsOf(ref), queued);
    for (let parents: RecordRef[] = [ref]; parents.length > 0;) {
      const children = await this.childrenOf(parents);
      parents = children.filter((child) => child.type in CHILD_TYPES);
      for (const child of children)
        this.set(child, child.type in CHILD_TYPES ? remainsOf(child) : undefined, false);
    }
  }

  private async childrenOf(parents: readonly RecordRef[]): Promise<BoardRecord[]> {
    const types = new Set(parents.flatMap((parent) => CHILD_TYPES[parent.type] ?? []));
    if (types.size === 0) return [];
    const ids = new Set(parents.map((parent) => parent.id));
    const refs: RecordRef[] = [...this.edits.values()]
      .filter(({ ref, after }) => after && types.has(ref.type))
      .map((edit) => edit.ref);
    for (const type of types) {
      for (const child of await this.read.children(type, [...ids])) {
        this.stored.set(keyOf(child), child);
        refs.push(child);
      }
    }
    return refs.flatMap((ref) => {
      const child = liveOrUndefined(this.get(ref));
      return child && ids.has(parentOf(child)?.id ?? '') ? [child] : [];
    });
  }
}
