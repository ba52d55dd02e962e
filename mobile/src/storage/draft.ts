import type { Change, Day, Instant, RecordRef, Unstamped } from '@hcs/core/records/model';
import type { Docs } from './docs';
import type { Reader } from './reader';
import type { BoardState } from './state';

export type Operation =
  | { does: 'put'; record: Unstamped }
  | { does: 'remove'; record: RecordRef }
  | { does: 'accept'; record: Change }
  | { does: 'forget'; record: RecordRef };

/**
 * One transaction in the making. What it is told is checked and saved, in order, once the action returns:
 * until then `board` and `read` show things as they were.
 */
export class Draft {
  readonly operations: Operation[] = [];
  readonly docs: Partial<Docs> = {};
  readonly today: Day;
  readonly me: string;

  constructor(
    readonly board: BoardState,
    readonly read: Reader,
    readonly now: Instant,
    readonly newId: () => string,
  ) {
    this.today = board.today;
    this.me = board.docs.memberId;
  }

  /** The user's own write: checked against every rule, stamped, and queued for the server if it is shared. */
  put(record: Unstamped): void {
    this.operations.push({ does: 'put', record });
  }

  /** The user's own delete, which takes the record's children with it. */
  remove({ type, id }: RecordRef): void {
    this.operations.push({ does: 'remove', record: { type, id } });
  }

  /** Stores a copy that is already settled, such as the server's, exactly as it is and without queueing it. */
  accept(record: Change): void {
    this.operations.push({ does: 'accept', record });
  }

  /** Drops a record and its children from this device alone, leaving no tombstone. */
  forget({ type, id }: RecordRef): void {
    this.operations.push({ does: 'forget', record: { type, id } });
  }

  setDoc<Name extends keyof Docs>(name: Name, value: Docs[Name]): void {
    this.docs[name] = value;
  }
}
