import { RECORD_TYPES } from '@hcs/core/records/model';
import type { ServerFrame } from '@hcs/core/sync/protocol';
import type { StoreApi } from 'zustand/vanilla';
import { ApiFailure, isOutage } from '../api/failure';
import type { OpenLive } from '../api/liveSocket';
import type { Board } from '../storage/board';
import type { BoardState } from '../storage/state';
import { waitAtMost } from '../waitAtMost';
import type { Exchange } from './exchange';
import { ONLINE } from './status';
import type { SyncStatus } from './status';
import type { Syncer } from './syncer';

export const POLL_MS = 10_000;
export const BANNER_DELAY_MS = 1500;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;
/** How long leaving or erasing waits for the queue to go out before it carries on without the server. */
const FAREWELL_MS = 3000;

interface Surroundings {
  openLive: OpenLive;
  status: StoreApi<SyncStatus>;
  /** A failure on the device itself, such as a full disk. Told once for each run of failures. */
  onFault: (error: unknown) => void;
}

type Timer = ReturnType<typeof setTimeout>;

/** Spread out, so that phones which lost a server together do not all come back at once. */
function retryDelay(failures: number): number {
  return Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * (0.5 + Math.random() / 2);
}

function mayOweSomething(now: BoardState, before: BoardState): boolean {
  const changed = (['memberId', 'household', 'plan'] as const).some(
    (doc) => now.docs[doc] !== before.docs[doc],
  );
  return changed || RECORD_TYPES.some((type) => now.revisions[type] !== before.revisions[type]);
}

/** Decides when to sync: after a write, on a frame, on reconnecting, with backoff, and by polling without a socket. */
export class SyncLoop {
  private connected = false;
  private failures = 0;
  private wanted = false;
  private running: Promise<void> | undefined;
  private timer: Timer | undefined;
  private bannerTimer: Timer | undefined;
  private socket: { exchange: Exchange; ready: boolean; close: () => void } | undefined;
  private maySocketOpen = true;
  private readonly stopFollowing: () => void;

  constructor(
    private readonly board: Board,
    private readonly syncer: Syncer,
    private readonly around: Surroundings,
  ) {
    this.stopFollowing = board.store.subscribe((now, before) => {
      if (mayOweSomething(now, before)) this.nudge();
    });
  }

  /** Nothing is tried until the network is known to be there. */
  setConnected(connected: boolean): void {
    this.connected = connected;
    this.failures = 0;
    this.showOffline(!connected);
    this.reconnect();
  }

  /** After a change of network or a spell in the background, a socket that looks open may be dead. */
  reconnect(): void {
    this.closeSocket();
    this.retry();
  }

  /** Asks the server now, whatever the backoff, to learn whether it can be reached. */
  check(): void {
    this.tryNow(true);
  }

  /** Runs something that the user asked for, and lets its outcome count as news of the connection. */
  async attempt(work: (syncer: Syncer) => Promise<void>): Promise<void> {
    try {
      await work(this.syncer);
    } catch (error) {
      if (isOutage(error)) this.fail(error);
      else this.nudge();
      throw error;
    }
    this.tryNow(false);
  }

  /** Gives whatever is owed a moment to reach the server. Never rejects. */
  async drainBriefly(): Promise<void> {
    this.tryNow(false);
    await waitAtMost(FAREWELL_MS, this.running);
  }

  async retire(): Promise<void> {
    if (this.syncer.exchange) await this.drainBriefly();
    await this.syncer.retire();
    await this.drainBriefly();
  }

  async stop(): Promise<void> {
    this.connected = false;
    this.stopFollowing();
    await this.running;
    this.closeSocket();
    clearTimeout(this.timer);
    clearTimeout(this.bannerTimer);
  }

  /** While calls are failing, more work is no reason to cut the backoff short. */
  private nudge(): void {
    if (this.failures === 0) this.wake();
  }

  /** Someone without a household is never polled for: the server hears from them only after a failure. */
  private retry(): void {
    this.tryNow(this.failures > 0 || this.syncer.exchange !== undefined);
  }

  private tryNow(asking: boolean): void {
    this.clearTimer();
    this.maySocketOpen = true;
    if (asking) this.syncer.lookAgain();
    this.wake();
  }

  private wake(): void {
    this.wanted = true;
    if (this.connected) this.running ??= this.run();
  }

  private async run(): Promise<void> {
    try {
      do {
        this.wanted = false;
        if (await this.syncer.round()) this.wanted = true;
        this.failures = 0;
        if (this.connected) this.showOffline(false);
        await this.keepSocket();
      } while (this.wanted && this.connected);
      if (this.syncer.exchange && !this.socket?.ready) this.tryAfter(POLL_MS);
    } catch (error) {
      this.fail(error);
    }
    this.running = undefined;
  }

  private fail(error: unknown): void {
    const fromServer = error instanceof ApiFailure;
    if (!fromServer && this.failures === 0) this.around.onFault(error);
    this.failures += 1;
    this.showOffline(true);
    this.clearTimer();
    this.tryAfter(Math.max(retryDelay(this.failures), (fromServer && error.details.retryAfterMs) || 0));
  }

  /** A try that is already planned stands, so that a stream of edits cannot put off the poll. */
  private tryAfter(delay: number): void {
    this.timer ??= setTimeout(() => this.retry(), delay);
  }

  private clearTimer(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  private showOffline(offline: boolean): void {
    const { status } = this.around;
    if (offline === status.getState().offline) return;
    clearTimeout(this.bannerTimer);
    status.setState(offline ? { offline } : ONLINE);
    if (offline)
      this.bannerTimer = setTimeout(() => status.setState({ stayedOffline: true }), BANNER_DELAY_MS);
  }

  private closeSocket(): void {
    this.socket?.close();
    this.socket = undefined;
  }

  private async keepSocket(): Promise<void> {
    const { exchange, api } = this.syncer;
    if (this.socket && this.socket.exchange !== exchange) this.closeSocket();
    if (!exchange) this.maySocketOpen = true;
    if (!exchange || this.socket || !this.maySocketOpen) return;

    const token = await api.signIn();
    if (!this.connected) return;
    this.maySocketOpen = false;
    const close = this.around.openLive(exchange.householdId, token, {
      onFrame: (frame) => void this.onFrame(exchange, frame).catch((error: unknown) => this.fail(error)),
      onLost: () => this.onSocketLost(exchange),
    });
    this.socket = { exchange, ready: false, close };
  }

  private async onFrame(exchange: Exchange, frame: ServerFrame): Promise<void> {
    if (frame.type === 'ready' && this.socket) {
      this.socket.ready = true;
      if (this.failures === 0) this.clearTimer();
    }
    if (frame.type === 'changes') await exchange.receive(frame);
    else exchange.behind ||= frame.seq > (this.board.state.docs.syncPlace?.cursor ?? 0);
    if (exchange.behind) this.nudge();
  }

  /** The poll that follows also finds out whether the user was removed. */
  private onSocketLost(exchange: Exchange): void {
    const wasReady = this.socket?.ready;
    this.socket = undefined;
    exchange.behind = true;
    this.tryAfter(wasReady ? retryDelay(1) : POLL_MS);
  }
}
