import { accessFor, refuseByPlan } from '@hcs/core/plan/access';
import type { Access } from '@hcs/core/plan/access';
import { isTombstone, parentOf, tombstoneOf } from '@hcs/core/records/family';
import { stampAfter } from '@hcs/core/records/merge';
import type { BoardRecord, Change, RecordRef, Stamp, Unstamped } from '@hcs/core/records/model';
import { recordSchema } from '@hcs/core/records/schemas';
import { refuseUnsafeWrite, touchesLockedStep } from '@hcs/core/safety/guard';
import { ChangeSet, liveOrUndefined } from './changeSet';
import type { Draft } from './draft';
import { WriteRefused } from './failures';
import type { RefusalReason } from './failures';

function refuseIf(reason: RefusalReason | null | false): void {
  if (reason) throw new WriteRefused(reason);
}

/** Holds a draft's operations to the rules, one by one. */
class Settlement {
  readonly changes: ChangeSet;
  private cachedAccess: Access | null = null;

  constructor(private readonly draft: Draft) {
    this.changes = new ChangeSet(draft.board, draft.read);
  }

  get access(): Access {
    const { plan, household } = { ...this.draft.board.docs, ...this.draft.docs };
    return (this.cachedAccess ??= accessFor(this.changes.rooms.values(), plan, household));
  }

  async run(): Promise<void> {
    const { operations, docs, board } = this.draft;
    await this.changes.prefetch(operations.flatMap(({ record }) => [record, parentOf(record) ?? []].flat()));
    for (const operation of operations) {
      if (operation.does === 'put') this.put(operation.record);
      else if (operation.does === 'remove') await this.remove(operation.record);
      else if (operation.does === 'accept') await this.accept(operation.record);
      else await this.changes.delete(operation.record, null, false);
      if (operation.record.type === 'room') this.cachedAccess = null;
    }
    refuseIf(Boolean(docs.vacation) && !board.docs.vacation && !this.access.canStartVacation && 'vacation');
  }

  private put(unstamped: Unstamped): void {
    refuseIf(touchesLockedStep(unstamped) && 'lockedStep');
    const stored = this.changes.get(unstamped);
    const parsed = recordSchema.safeParse({ ...unstamped, ...this.stampOver(stored) });
    if (!parsed.success) throw new WriteRefused('invalid', { cause: parsed.error });

    const record = parsed.data;
    const orphan = record.type !== 'session' && !this.changes.roomOf(record);
    refuseIf(refuseUnsafeWrite(stored, record));
    refuseIf((orphan || (stored !== undefined && isTombstone(stored))) && 'gone');
    const before = liveOrUndefined(stored);
    this.checkPlan(before ?? record, before, record);
    this.changes.set(record, record, this.isShared(record) || this.isShared(before));
  }

  private async remove(ref: RecordRef): Promise<void> {
    refuseIf(touchesLockedStep(ref) && 'lockedStep');
    const stored = liveOrUndefined(this.changes.get(ref));
    if (!stored) return;
    const stamp = this.stampOver(stored);
    this.checkPlan(stored, stored, tombstoneOf(ref, stamp));
    // Nobody else holds a copy of a private record, so it needs no tombstone.
    const shared = this.isShared(stored);
    await this.changes.delete(ref, shared ? stamp : null, shared);
  }

  /** A child may arrive before its parent, and waits unseen; under a deleted parent it is dropped. */
  private async accept(change: Change): Promise<void> {
    const parent = parentOf(change);
    const above = parent && this.changes.get(parent);
    if (isTombstone(change)) await this.changes.delete(change, change, false);
    else if (!above || !isTombstone(above)) this.changes.set(change, change, false);
    else await this.changes.delete(change, change.type === 'task' ? above : null, false);
  }

  private checkPlan(placed: BoardRecord, stored: BoardRecord | undefined, write: Change): void {
    const room = this.changes.roomOf(placed);
    if (room) refuseIf(refuseByPlan(this.access, room.id, stored, write));
  }

  private isShared(record: BoardRecord | undefined): boolean {
    if (record?.type !== 'session') return Boolean(this.changes.roomOf(record)?.householdId);
    return record.tasks.some(({ taskId }) => this.isShared(this.draft.board.tasks.get(taskId)));
  }

  private stampOver(replaced: Stamp | undefined): Stamp {
    return { updatedAt: stampAfter(replaced, this.draft.now), updatedBy: this.draft.me };
  }
}

/** Turns a draft into the rows to change, or throws `WriteRefused`. */
export async function settle(draft: Draft): Promise<ChangeSet> {
  const settlement = new Settlement(draft);
  await settlement.run();
  return settlement.changes;
}
