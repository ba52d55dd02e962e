import { isTombstone, parentOf } from '../records/family';
import type { Change, RecordRef } from '../records/model';

export type SafetyRefusal = 'lockedStep' | 'hazardDropped' | 'templateChanged' | 'parentChanged';

const LOCKED_MARK = ':locked:';

/** The stable id of a locked step. No stored step can have one, because those are UUIDs. */
export function lockedStepId(taskId: string, stepKey: string): string {
  return `${taskId}${LOCKED_MARK}${stepKey}`;
}

/** The task that a locked step's id belongs to, or null for any other id. */
export function taskOfLockedStep(id: string): string | null {
  const mark = id.indexOf(LOCKED_MARK);
  return mark < 0 ? null : id.slice(0, mark);
}

/** Needs so little of the write that it can run before the schema, which would only say "not a UUID". */
export function touchesLockedStep(write: RecordRef & { locked?: unknown }): boolean {
  return write.type === 'step' && (write.locked === true || taskOfLockedStep(write.id) !== null);
}

/**
 * The one rule that keeps locked steps intact, on the device and on the server. Sync takes the union of
 * hazards before asking, so there a stale copy is merged, not refused.
 */
export function refuseUnsafeWrite(stored: Change | undefined, write: Change): SafetyRefusal | null {
  if (touchesLockedStep(write)) return 'lockedStep';
  if (!stored || isTombstone(stored) || isTombstone(write)) return null;
  if (parentOf(stored)?.id !== parentOf(write)?.id) return 'parentChanged';
  if (stored.type !== 'task' || write.type !== 'task') return null;
  if (stored.templateId !== write.templateId) return 'templateChanged';
  return stored.hazards.every((hazard) => write.hazards.includes(hazard)) ? null : 'hazardDropped';
}
