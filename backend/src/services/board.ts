import { CHILD_TYPES, isTombstone, keyOf, parentOf, tombstoneOf } from '@hcs/core/records/family';
import { OPEN_STATUSES } from '@hcs/core/records/model';
import type { Change, Household, Instant, RecordRef, Tombstone } from '@hcs/core/records/model';
import { SYNC_LIMITS } from '@hcs/core/sync/limits';
import { ApiError } from '../apiError';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { deleteHousehold, lockHousehold, updateCounters, updateHousehold } from '../db/householdQueries';
import * as records from '../db/recordQueries';
import type { HouseholdEntry } from '../db/tables';
import { householdIdOf } from './members';
import type { Caller } from './members';
import type { Claims } from './stamps';

export interface Stored {
  change: Change;
  bytes: number;
  claims?: Claims;
}

/** A small batch can name large records. This bounds what one write holds in memory and sends back. */
const MOST_BYTES_READ = 8 * SYNC_LIMITS.bodyBytes;

function lookupOf(change: Change): string | null {
  if (isTombstone(change)) return null;
  // Digits alone sort the same under every collation.
  if (change.type === 'completion') return `${change.day}${change.recordedAt}`.replace(/\D/g, '');
  if (change.type !== 'assignment') return null;
  return OPEN_STATUSES.includes(change.status) ? records.OPEN : change.status;
}

/** One household, locked for one write. It hands out sequence numbers and keeps count of the board's size. */
export class Board {
  readonly tx: Transaction;
  readonly now: Instant;
  household: Household;
  private readonly entry: HouseholdEntry;
  readonly seqAtStart: number;
  private readonly known = new Map<string, Stored | undefined>();
  private bytesRead = 0;

  private constructor(tx: Transaction, entry: HouseholdEntry, now: Instant) {
    this.tx = tx;
    this.now = now;
    this.entry = entry;
    this.seqAtStart = entry.seq;
    this.household = JSON.parse(entry.body) as Household;
  }

  static async lock(tx: Transaction, id: string, now: () => Instant): Promise<Board | undefined> {
    const [entry] = await lockHousehold(tx, { id });
    return entry && new Board(tx, entry, now());
  }

  get seq(): number {
    return this.entry.seq;
  }

  get size(): { records: number; bytes: number } {
    return { records: this.entry.record_count, bytes: this.entry.byte_count };
  }

  async find(ref: RecordRef): Promise<Stored | undefined> {
    const key = keyOf(ref);
    if (this.known.has(key)) return this.known.get(key);
    const [row] = await records.selectRecord(this.tx, this.keyFor(ref));
    this.bytesRead += row?.bytes ?? 0;
    if (this.bytesRead > MOST_BYTES_READ) {
      throw new ApiError('tooLarge', 'The records named in this batch are too large together. Send fewer');
    }
    const stored = row && {
      change: JSON.parse(row.body) as Change,
      bytes: row.bytes,
      claims: row.claims ? (JSON.parse(row.claims) as Claims) : undefined,
    };
    this.known.set(key, stored);
    return stored;
  }

  async stateOf(ref: RecordRef): Promise<'live' | 'deleted' | 'unknown'> {
    const [row] = await records.selectDeleted(this.tx, this.keyFor(ref));
    if (!row) return 'unknown';
    return row.deleted ? 'deleted' : 'live';
  }

  /** Stores the change under the next sequence number. A tombstone takes the record's children with it. */
  async put(change: Change, extra: { claims?: Claims; lookup?: string } = {}): Promise<void> {
    const before = await this.find(change);
    await this.store(change, before?.bytes, extra);
    if (isTombstone(change) && before) await this.removeChildren(change);
  }

  async setHousehold(household: Household): Promise<void> {
    this.household = household;
    this.entry.seq += 1;
    await updateHousehold(this.tx, {
      id: household.id,
      code: household.code,
      body: JSON.stringify(household),
    });
  }

  async erase(): Promise<void> {
    this.entry.seq += 1;
    await records.deleteAllRecords(this.tx, { household_id: this.entry.id });
    await deleteHousehold(this.tx, this.entry);
  }

  async finish(): Promise<void> {
    if (this.seq === this.seqAtStart) return;
    await updateCounters(this.tx, this.entry);
    await this.tx.announce(this.entry.id);
  }

  private keyFor({ type, id }: RecordRef): RecordRef & { household_id: string } {
    return { household_id: this.entry.id, type, id };
  }

  private async store(
    change: Change,
    bytesBefore: number | undefined,
    { claims, lookup }: { claims?: Claims; lookup?: string },
  ): Promise<void> {
    const body = JSON.stringify(change);
    const bytes = Buffer.byteLength(body);
    this.entry.seq += 1;
    this.entry.record_count += bytesBefore === undefined ? 1 : 0;
    this.entry.byte_count += bytes - (bytesBefore ?? 0);
    this.known.set(keyOf(change), { change, bytes, claims });
    await records.upsertRecord(this.tx, {
      ...this.keyFor(change),
      seq: this.seq,
      deleted: isTombstone(change) ? 1 : 0,
      parent_id: isTombstone(change) ? null : (parentOf(change)?.id ?? null),
      lookup: lookup ?? lookupOf(change),
      claims: claims ? JSON.stringify(claims) : null,
      bytes,
      body,
    });
  }

  /** A child with children of its own leaves a tombstone, so that later writes under it are known to be dead. */
  private async removeChildren(parent: Tombstone): Promise<void> {
    for (const type of CHILD_TYPES[parent.type] ?? []) {
      const under = { household_id: this.entry.id, type, parent_id: parent.id };
      for (const { id, bytes } of await records.deleteChildren(this.tx, under)) {
        this.entry.record_count -= 1;
        this.entry.byte_count -= bytes;
        this.known.delete(keyOf({ type, id }));
        if (!CHILD_TYPES[type]) continue;
        const tombstone = tombstoneOf({ type, id }, parent);
        await this.store(tombstone, undefined, {});
        await this.removeChildren(tombstone);
      }
    }
  }
}

/** Runs one write on the caller's own board. */
export function writeBoard<T>(
  { database, now }: Context,
  caller: Caller,
  namedHouseholdId: string | undefined,
  work: (board: Board) => Promise<T>,
): Promise<T> {
  const householdId = householdIdOf(caller, namedHouseholdId);
  return database.write(async (tx) => {
    const board = await Board.lock(tx, householdId, now);
    if (!board?.household.memberIds.includes(caller.id)) throw new ApiError('notAMember');
    const result = await work(board);
    await board.finish();
    return result;
  });
}
