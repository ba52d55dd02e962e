import type { RefusalCode } from '@hcs/core/sync/errors';
import { SYNC_LIMITS } from '@hcs/core/sync/limits';
import type { Page } from '@hcs/core/sync/protocol';
import { ApiFailure, failedWith } from '../api/failure';
import type { MemberApi } from '../api/memberApi';
import type { Board } from '../storage/board';
import type { Draft } from '../storage/draft';
import { putDeparture } from './membership';
import type { AssignmentEvent, SyncPlace } from './model';
import { nextBatch } from './outbox';
import type { Outgoing } from './outbox';
import {
  applyBacklog,
  applyFrame,
  applyPage,
  applyReceipt,
  applyRefusal,
  NOTHING_NEW,
  startOver,
} from './replies';
import type { Applied } from './replies';

export interface SyncListener {
  onAssignmentEvent: (event: AssignmentEvent) => void;
  onRefusal: (code: RefusalCode) => void;
}

/** Moves records between the device and one household. Each step says whether it had anything to do. */
export class Exchange {
  /** Whether the feed may hold something unread. */
  behind = true;
  private batchSize: number = SYNC_LIMITS.changesPerBatch;

  constructor(
    readonly householdId: string,
    private readonly board: Board,
    private readonly api: MemberApi,
    private readonly listener: SyncListener,
  ) {}

  /** Null once the user has left this household. */
  private get place(): SyncPlace | null {
    const { household, syncPlace } = this.board.state.docs;
    return (household?.id === this.householdId && syncPlace) || null;
  }

  /** A failed step does not hold up the others, unless the server is out of reach for all of them. */
  async round(): Promise<boolean> {
    const failures: unknown[] = [];
    let worked = false;
    for (const step of [this.pull, this.push, this.reportPlus, this.fetchBacklog]) {
      try {
        worked = (await step()) || worked;
      } catch (error) {
        worked = true;
        if (failedWith(error, 'notAMember')) await this.apply(this.loseSeat);
        else if (failedWith(error, 'cursorAhead')) await this.apply(startOver);
        else if (failedWith(error, 'unreachable', 'tooManyRequests')) throw error;
        else failures.push(error);
      }
    }
    if (failures.length > 0) throw failures[0];
    return worked;
  }

  receive(page: Page): Promise<void> {
    return this.apply((draft, place) => applyFrame(draft, place, page));
  }

  readonly pull = async (): Promise<boolean> => {
    if (!this.behind || !this.place) return false;
    this.behind = false;
    try {
      const page = await this.api.changes(this.householdId, { since: this.place.cursor });
      if (page.seq > page.since) await this.apply((draft, place) => applyPage(draft, place, page));
      return true;
    } catch (error) {
      this.behind = true;
      throw error;
    }
  };

  readonly push = async (): Promise<boolean> => {
    const batch = this.place ? await nextBatch(this.board, this.batchSize) : [];
    if (batch.length === 0) {
      this.batchSize = SYNC_LIMITS.changesPerBatch;
      return false;
    }
    try {
      const changes = batch.map(({ change }) => change);
      const reply = await this.api.upload(this.householdId, changes);
      await this.apply((draft, place) => applyReceipt(draft, place, batch, reply));
    } catch (error) {
      if (failedWith(error, 'tooLarge') && batch.length > 1) this.batchSize = Math.ceil(batch.length / 2);
      else await this.dropRefused(batch, error);
    }
    return true;
  };

  /** Only a refusal that names items takes anything off the queue. */
  private async dropRefused(batch: readonly Outgoing[], error: unknown): Promise<void> {
    const { refused = [], seq } = error instanceof ApiFailure ? error.details : {};
    const named = refused.flatMap((item) => {
      const entry = batch[item.index];
      return entry?.change.id === item.id ? [{ ...item, entry }] : [];
    });
    const [first] = named;
    if (!first || seq === undefined) throw error;
    await this.apply((draft, place) => applyRefusal(draft, place, named, seq));
    this.listener.onRefusal(first.code);
  }

  private readonly reportPlus = async (): Promise<boolean> => {
    const { household, plan, memberId } = this.board.state.docs;
    if (!this.place || household?.ownerId !== memberId || household.ownerHasPlus === plan.plus) return false;
    await this.api.reportPlus(this.householdId, plan.plus);
    this.behind = true;
    return true;
  };

  private readonly fetchBacklog = async (): Promise<boolean> => {
    const backlog = this.place?.backlog;
    if (!backlog) return false;
    let page = await this.api.changes(this.householdId, backlog);
    // The board is stored whole: tasks that came ahead of their completions would look years overdue.
    while (backlog.part === 'board' && page.more) {
      const next = await this.api.changes(this.householdId, { ...backlog, since: page.seq });
      page = { ...next, changes: [...page.changes, ...next.changes] };
    }
    await this.apply((draft, place) => applyBacklog(draft, place, page));
    return true;
  };

  private readonly loseSeat = async (draft: Draft): Promise<Applied> => {
    await putDeparture(draft, 'removed');
    return NOTHING_NEW;
  };

  /** A reply that arrives after the user has left is dropped. */
  private async apply(work: (draft: Draft, place: SyncPlace) => Promise<Applied>): Promise<void> {
    const { events, behind } = await this.board.write((draft) =>
      this.place ? work(draft, this.place) : NOTHING_NEW,
    );
    this.behind ||= behind;
    for (const event of events) this.listener.onAssignmentEvent(event);
  }
}
