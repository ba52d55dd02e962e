import { isTombstone } from '@hcs/core/records/family';
import { LIMITS } from '@hcs/core/records/limits';
import { RECORD_TYPES } from '@hcs/core/records/model';
import type { Change, RecordRef } from '@hcs/core/records/model';
import { idSchema, parseChange } from '@hcs/core/records/schemas';
import { taskOfLockedStep, touchesLockedStep } from '@hcs/core/safety/guard';
import type { RefusalCode } from '@hcs/core/sync/errors';
import { SYNC_LIMITS } from '@hcs/core/sync/limits';
import { ApiError, describeIssue } from '../apiError';

/** One item of a batch, as sent. Nothing about its fields is known. */
export interface Item {
  index: number;
  sent: Record<string, unknown>;
}

export interface ValidItem extends Item {
  change: Change;
}

export interface Refusal extends Item {
  code: RefusalCode;
  message?: string;
}

/** Describing a fault costs far more than passing a valid record, so a batch of junk is not read to its end. */
const MOST_INVALID_ITEMS = 20;
const LONGEST_LIST = Math.max(LIMITS.tasksPerRoom, LIMITS.tasksPerSession);

function refOf(type: unknown, id: unknown): RecordRef[] {
  const knownType = RECORD_TYPES.find((candidate) => candidate === type);
  const parsedId = idSchema.safeParse(id);
  return knownType && parsedId.success ? [{ type: knownType, id: parsedId.data }] : [];
}

/** Where to look for the server's copy of a refused item, best first. */
export function copiesToLookFor({ sent, code }: Refusal): RecordRef[] {
  const own = refOf(sent.type, sent.id);
  if (code !== 'lockedStep') return own;
  return [...own, ...refOf('task', taskOfLockedStep(idOf(sent)) ?? sent.taskId)];
}

const idOf = ({ id }: Item['sent']): string => (typeof id === 'string' ? id : '');

/** The schema describes every entry of a list before it looks at the length, which would make it slow to refuse. */
function holdsOverlongList(value: unknown, depth: number): boolean {
  if (typeof value !== 'object' || value === null || depth === 0) return false;
  if (Array.isArray(value) && value.length > LONGEST_LIST) return true;
  return Object.values(value).some((inner) => holdsOverlongList(inner, depth - 1));
}

function check(sent: Item['sent']): Change | string {
  for (const [field, value] of Object.entries(sent)) {
    if (holdsOverlongList(value, 2)) return `${field.slice(0, 40)}: too many entries`;
  }
  const parsed = parseChange(sent);
  return parsed.success ? parsed.data : describeIssue(parsed.error);
}

/** Parents go first. A new pending assignment goes last, after whatever closes the one that it replaces. */
function rankOf(change: Change): number {
  const opens = change.type === 'assignment' && !isTombstone(change) && change.status === 'pending';
  return opens ? RECORD_TYPES.length : RECORD_TYPES.indexOf(change.type);
}

/** Sorts a batch into what can be applied, in the order to apply it, and what is refused on sight. */
export function readBatch(changes: unknown[], memberId: string): { valid: ValidItem[]; refusals: Refusal[] } {
  if (changes.length > SYNC_LIMITS.changesPerBatch) {
    throw new ApiError('tooLarge', `A batch holds at most ${SYNC_LIMITS.changesPerBatch} changes`);
  }
  const valid: ValidItem[] = [];
  const refusals: Refusal[] = [];
  let invalid = 0;
  changes.forEach((value, index) => {
    const sent = (typeof value === 'object' && value !== null ? value : {}) as Item['sent'];
    if (sent.type === 'step' && touchesLockedStep({ type: 'step', id: idOf(sent), locked: sent.locked })) {
      refusals.push({ index, sent, code: 'lockedStep' });
    } else if (invalid < MOST_INVALID_ITEMS) {
      const checked = check({ ...sent, updatedBy: memberId });
      if (typeof checked !== 'string') return void valid.push({ index, sent, change: checked });
      invalid += 1;
      refusals.push({ index, sent, code: 'invalidRecord', message: checked });
    }
  });
  // With part of the batch unread, a child could be refused for want of a parent that is there.
  if (invalid === MOST_INVALID_ITEMS) return { valid: [], refusals };
  return { valid: valid.sort((a, b) => rankOf(a.change) - rankOf(b.change)), refusals };
}
