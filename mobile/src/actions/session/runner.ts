import { activeAt, isAbandoned, resumedAt } from '@hcs/core/session/clock';
import { play } from '@hcs/core/session/engine';
import type { Move, Remark } from '@hcs/core/session/engine';
import type { Cue, LineTurns, RunningSession } from '@hcs/core/session/model';
import { momentOfEnding, nextCue } from '@hcs/core/session/moments';
import { focusStageOf, unfinishedTasks } from '@hcs/core/session/progress';
import { reconcile } from '@hcs/core/session/reconcile';
import type { FindWork, Work } from '@hcs/core/session/work';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import { afterFrame } from '../../afterFrame';
import type { Board } from '../../storage/board';
import { saverFor } from './saver';
import type { RecordWrite, SessionSaver } from './saver';
import { isUpToDate, stockShelf } from './workShelf';
import type { WorkShelf } from './workShelf';
import { recordWrite, writesBetween } from './writes';

export interface LiveSession {
  session: RunningSession;
  lineTurns: LineTurns;
  shelf: WorkShelf;
  remark: Remark | null;
  /** Set once the session is over. It stays in memory for the ending, whose Undo can bring it back. */
  ending: { cue: Cue; abandoned: boolean } | null;
  saving: boolean;
  /** What the last save threw, until one succeeds. */
  failure: unknown;
}

export function workInHand({ session, shelf }: LiveSession): Work | undefined {
  return shelf.work.get(session.currentId ?? '');
}

function ended(
  { session, lineTurns }: Pick<LiveSession, 'session' | 'lineTurns'>,
  abandoned: boolean,
): Partial<LiveSession> {
  const next = nextCue(lineTurns, momentOfEnding(session));
  return { ending: { cue: next.cue, abandoned }, lineTurns: next.lineTurns };
}

/** The session on screen. A move changes `store` at once, and is saved after the frame that shows it. */
export class SessionRunner {
  readonly store: StoreApi<LiveSession>;
  private readonly saver: SessionSaver;
  private readonly stopFollowing: () => void;
  private presence: 'seen' | 'hidden' | 'left' = 'seen';

  constructor(
    private readonly board: Board,
    session: RunningSession,
    shelf: WorkShelf,
    writes: readonly RecordWrite[] = [],
  ) {
    this.saver = saverFor(board);
    const { lineTurns } = this.saver.latest;
    this.store = createStore<LiveSession>(() => ({
      session,
      lineTurns,
      shelf,
      remark: null,
      ending: null,
      saving: false,
      failure: null,
    }));
    this.stopFollowing = board.store.subscribe(() => void this.follow());
    this.publish({}, writes);
  }

  get state(): LiveSession {
    return this.store.getState();
  }

  readonly findWork: FindWork = (taskId) => this.state.shelf.work.get(taskId);

  /** Returns whether the move applied. After the end, Undo reopens the session and a forgotten Done still counts. */
  move(move: Move): boolean {
    const { session, lineTurns, ending } = this.state;
    const now = this.board.now();
    const amends =
      ending !== null && (move.kind === 'undo' || move.kind === 'done') && !isAbandoned(session, now);
    if (!amends && !this.stillRunning()) return false;
    const outcome = play(session, lineTurns, move, now);
    if (!outcome) return false;

    // An undone task may have been deleted while it was done.
    const next = move.kind === 'undo' ? reconcile(outcome.session, this.findWork) : outcome.session;
    const still =
      amends && move.kind === 'done' ? ended({ session: next, lineTurns }, false) : { ending: null };
    this.publish({ ...outcome, session: next, ...still }, writesBetween(session, next, now));
    return true;
  }

  finish(): void {
    if (!this.stillRunning()) return;
    this.publish({ session: activeAt(this.state.session, this.board.now()), ...ended(this.state, false) });
  }

  /** The app went to the background. Time counts only while the session can be seen. */
  hide(): void {
    if (this.presence !== 'seen') return;
    if (this.stillRunning()) this.publish({ session: activeAt(this.state.session, this.board.now()) });
    this.presence = 'hidden';
    // No frame comes in the background, and the app may not get another turn.
    void this.save();
  }

  show(): void {
    if (this.presence !== 'hidden') return;
    this.presence = 'seen';
    if (this.stillRunning()) this.publish({ session: resumedAt(this.state.session, this.board.now()) });
  }

  /** The screen has gone. The session waits on Home, unless all of it is done. */
  leave(): Promise<void> {
    if (unfinishedTasks(this.state.session).length === 0) this.finish();
    this.hide();
    this.presence = 'left';
    this.stopFollowing();
    return this.save();
  }

  /** Never rejects: a failure goes to `store`, and what was not saved is kept for the next try. */
  async save(): Promise<void> {
    try {
      await this.saver.flush();
      this.store.setState({ saving: this.saver.unsaved !== null, failure: null });
    } catch (failure) {
      this.store.setState({ failure });
    }
  }

  /** Closes the session at its last activity if it turns out to have been abandoned. */
  private stillRunning(): boolean {
    if (this.presence === 'left' || this.state.ending) return false;
    if (!isAbandoned(this.state.session, this.board.now())) return true;
    this.publish(ended(this.state, true));
    return false;
  }

  /** Notices tasks that were edited, deleted or completed elsewhere. */
  private async follow(): Promise<void> {
    if (isUpToDate(this.state.shelf, this.board.state)) return;
    try {
      const shelf = await stockShelf(this.board, this.state.session.queue, this.state.shelf);
      const { session, ending } = this.state;
      const idle = ending !== null || this.presence === 'left';
      const next = idle ? session : reconcile(session, (taskId) => shelf.work.get(taskId));
      // The last line goes with a change, since it may no longer be true of the task on screen.
      if (next === session) this.store.setState({ shelf });
      else this.publish({ session: next, shelf, remark: null });
    } catch (failure) {
      this.store.setState({ failure });
    }
  }

  private publish(changes: Partial<LiveSession>, writes: readonly RecordWrite[] = []): void {
    const changed = { ...this.state, ...changes, saving: true };
    const over =
      !changed.ending && changed.session.view === 'focus' && focusStageOf(changed.session) === 'over';
    const next = over ? { ...changed, ...ended(changed, false) } : changed;

    const { session, lineTurns, ending } = next;
    this.saver.hold(
      { running: ending ? null : session, lineTurns },
      ending ? [...writes, recordWrite(session)] : writes,
    );
    this.store.setState(next);
    afterFrame(() => void this.save());
  }
}
