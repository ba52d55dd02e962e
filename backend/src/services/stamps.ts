import { createHash } from 'node:crypto';
import { stampAfter } from '@hcs/core/records/merge';
import type { Change, Instant } from '@hcs/core/records/model';
import type { Stored } from './board';

/** What a member with a fast clock last sent for a record, which the clamped stamp no longer shows. */
interface Claim {
  stamp: Instant;
  digest: string;
  receivedAt: Instant;
}

export type Claims = Record<string, Claim>;

/** How long a request that the app gave up on can still be on its way. */
const STRAGGLER_MS = 60_000;

const digestOf = (change: Change): string =>
  createHash('sha256').update(JSON.stringify(change)).digest('base64url').slice(0, 16);

/**
 * Whether the write was seen before, or was overtaken by a later one from the same fast clock. Clamped
 * afresh, it would count as new and undo whatever was written since.
 */
export function isReplay(write: Change, stored: Stored | undefined, now: Instant): boolean {
  const claim = stored?.claims?.[write.updatedBy];
  if (!claim) return false;
  if (write.updatedAt === claim.stamp) return digestOf(write) === claim.digest;
  const behindClaim = Date.parse(claim.stamp) - Date.parse(write.updatedAt);
  const aheadOfServer = Date.parse(write.updatedAt) - Date.parse(now);
  // A stamp nearer to the true time than to the claim comes from a clock that has been put right.
  const sameClock = behindClaim > 0 && behindClaim < aheadOfServer;
  return sameClock && Date.parse(now) - Date.parse(claim.receivedAt) < STRAGGLER_MS;
}

/** A stamp from the future becomes now, or just after the stored copy's if that is later. */
export function clampStamp<C extends Change>(
  write: C,
  stored: Stored | undefined,
  now: Instant,
): { clamped: C; claims: Claims | undefined } {
  const latest = stampAfter(stored?.change, now);
  if (write.updatedAt <= latest) return { clamped: write, claims: stored?.claims };
  const claim = { stamp: write.updatedAt, digest: digestOf(write), receivedAt: now };
  return {
    clamped: { ...write, updatedAt: latest },
    claims: { ...stored?.claims, [write.updatedBy]: claim },
  };
}
