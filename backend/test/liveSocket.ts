import { EventEmitter, once } from 'node:events';
import { serverFrameSchema } from '@hcs/core/sync/protocol';
import type { Page, ServerFrame } from '@hcs/core/sync/protocol';
import { WebSocket } from 'ws';
import type { ClientOptions } from 'ws';
import type { Device } from './device';

/** A client's end of the live socket, which keeps every frame. */
export class LiveSocket {
  readonly socket: WebSocket;
  readonly frames: ServerFrame[] = [];
  readonly closed: Promise<{ code: number; reason: string }>;
  private readonly news = new EventEmitter();

  private constructor(url: string, options?: ClientOptions) {
    this.socket = new WebSocket(url.replace('http', 'ws'), options);
    this.socket.on('message', (data) => {
      this.frames.push(serverFrameSchema.parse(JSON.parse(data.toString())));
      this.news.emit('news');
    });
    // A close always follows, and that is what tests look at.
    this.socket.on('error', () => undefined);
    this.closed = new Promise((resolve) => {
      this.socket.on('close', (code, reason) => {
        resolve({ code, reason: reason.toString() });
        this.news.emit('news');
      });
    });
  }

  /** Connected, with nothing sent yet. */
  static async connect(url: string, options?: ClientOptions): Promise<LiveSocket> {
    const live = new LiveSocket(url, options);
    await once(live.socket, 'open');
    return live;
  }

  static async knock(device: Device, options?: ClientOptions): Promise<LiveSocket> {
    const live = await LiveSocket.connect(`${device.url}${device.home}/live`, options);
    live.socket.send(JSON.stringify({ type: 'auth', token: device.token }));
    return live;
  }

  static async open(device: Device, options?: ClientOptions): Promise<LiveSocket> {
    const live = await LiveSocket.knock(device, options);
    await live.frame(({ type }) => type === 'ready');
    return live;
  }

  get pages(): Page[] {
    return this.frames.filter((frame) => frame.type === 'changes');
  }

  async frame(matches: (frame: ServerFrame) => boolean): Promise<ServerFrame> {
    for (;;) {
      const found = this.frames.find(matches);
      if (found) return found;
      if (this.socket.readyState === WebSocket.CLOSED) {
        throw new Error(`The socket closed: ${JSON.stringify(await this.closed)}`);
      }
      await once(this.news, 'news');
    }
  }

  /** The pages received once the feed has come as far as `seq`. */
  async reach(seq: number): Promise<Page[]> {
    await this.frame((frame) => frame.type === 'changes' && frame.seq >= seq);
    return this.pages;
  }
}
