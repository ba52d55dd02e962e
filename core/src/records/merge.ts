import { isTombstone } from './family';
import type { Change, Instant, Stamp } from './model';

/** The stamp for a write: now, but always later than the record it replaces, whatever the clock says. */
export function stampAfter(replaced: Stamp | undefined, now: Instant): Instant {
  if (!replaced || now > replaced.updatedAt) return now;
  return new Date(Date.parse(replaced.updatedAt) + 1).toISOString();
}

function isLater(a: Stamp, b: Stamp): boolean {
  return a.updatedAt === b.updatedAt ? a.updatedBy > b.updatedBy : a.updatedAt > b.updatedAt;
}

export function unionOfHazards(a: readonly string[], b: readonly string[]): string[] {
  return [...new Set([...a, ...b])].sort();
}

/**
 * Joins two copies of one record. A delete beats any edit; otherwise the last write wins, except that a
 * task's hazards and step generation only grow. Returns `stored` itself when `incoming` adds nothing.
 */
export function mergeCopies(stored: Change | undefined, incoming: Change): Change {
  if (!stored) return incoming;
  if (isTombstone(stored)) return stored;
  if (isTombstone(incoming)) return incoming;

  const winner = isLater(incoming, stored) ? incoming : stored;
  if (winner.type !== 'task' || stored.type !== 'task' || incoming.type !== 'task') return winner;

  const hazards = unionOfHazards(stored.hazards, incoming.hazards);
  const generation = Math.max(stored.generation, incoming.generation);
  const unchanged = hazards.length === winner.hazards.length && generation === winner.generation;
  return unchanged ? winner : { ...winner, hazards, generation };
}
