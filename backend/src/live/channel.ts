import { closeCodeOf } from '@hcs/core/sync/errors';
import type { ErrorCode } from '@hcs/core/sync/errors';
import { SYNC_LIMITS } from '@hcs/core/sync/limits';
import type { ServerFrame } from '@hcs/core/sync/protocol';
import type { WebSocket } from 'ws';
import type { Context } from '../context';
import { readHead, readPage } from '../services/feed';

/** A reader this far behind is cut off, and catches up by polling at its own pace. */
const MOST_UNSENT_BYTES = 4 * SYNC_LIMITS.bytesPerPage;

export function closeWith(socket: WebSocket, code: ErrorCode): void {
  socket.close(closeCodeOf(code), code);
}

/**
 * The sockets of one household on this node. It is told only that something changed and reads the rest from
 * the database, so frames are in order and without gaps whichever node took the write.
 */
export class Channel {
  /** Each socket's member, oldest first. */
  readonly listeners = new Map<WebSocket, string>();
  private readonly context: Context;
  private readonly householdId: string;
  private seq: number;
  private reading = false;
  private stale = false;

  constructor(context: Context, householdId: string, seq: number) {
    this.context = context;
    this.householdId = householdId;
    this.seq = seq;
  }

  add(socket: WebSocket, memberId: string): void {
    // A phone that changes network leaves a dead socket behind, so it is the oldest that gives way.
    const own = [...this.listeners].filter(([, id]) => id === memberId);
    const [oldest] = own;
    if (oldest && own.length >= this.context.limits.socketsPerMember) this.drop(oldest[0], 'tooManyRequests');

    this.listeners.set(socket, memberId);
    socket.send(JSON.stringify({ type: 'ready', seq: this.seq } satisfies ServerFrame));
    // Something may have been written, or the member removed, since the socket was checked.
    void this.catchUp();
  }

  beat(): void {
    this.broadcast(JSON.stringify({ type: 'heartbeat', seq: this.seq } satisfies ServerFrame));
  }

  async catchUp(): Promise<void> {
    this.stale = true;
    if (this.reading) return;
    this.reading = true;
    try {
      while (this.stale && this.listeners.size > 0) await this.sendNextPage();
    } catch (fault) {
      // A socket that may have missed something must not look healthy: closed, its app polls.
      this.context.log.warn({ fault }, 'Cannot read changes for live sockets');
      for (const socket of this.listeners.keys()) this.drop(socket, 'unavailable');
    } finally {
      this.reading = false;
    }
  }

  private async sendNextPage(): Promise<void> {
    this.stale = false;
    const { database } = this.context;
    const checked = [...this.listeners];
    const head = await readHead(database, this.householdId);
    // A socket added during the read may belong to a member who joined after it. The next round checks it.
    for (const [socket, memberId] of checked) {
      if (!head?.memberIds.includes(memberId)) this.drop(socket, 'notAMember');
    }
    if (!head || head.seq === this.seq) return;

    const page = await readPage(database, head, { since: this.seq });
    this.seq = page.seq;
    this.stale ||= page.seq < head.seq;
    this.broadcast(`{"type":"changes",${page.fields}}`, head.memberIds);
  }

  private broadcast(frame: string, memberIds?: string[]): void {
    for (const [socket, memberId] of this.listeners) {
      if (memberIds && !memberIds.includes(memberId)) continue;
      if (socket.bufferedAmount > MOST_UNSENT_BYTES) socket.terminate();
      else socket.send(frame);
    }
  }

  private drop(socket: WebSocket, code: ErrorCode): void {
    this.listeners.delete(socket);
    closeWith(socket, code);
  }
}
