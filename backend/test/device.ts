import { randomUUID } from 'node:crypto';
import { keyOf } from '@hcs/core/records/family';
import type { Change, RecordRef } from '@hcs/core/records/model';
import { SYNC_LIMITS } from '@hcs/core/sync/limits';
import {
  errorReplySchema,
  householdReplySchema,
  pageSchema,
  registerReplySchema,
  syncReplySchema,
} from '@hcs/core/sync/protocol';
import type { ErrorReply, HouseholdReply, Page, SyncReply } from '@hcs/core/sync/protocol';
import type { z } from 'zod';

export interface Reply {
  status: number;
  headers: Headers;
  body: unknown;
}

export type Refused = ErrorReply & { status: number };

/** One member's calls to the API. Every reply is checked against the protocol's schemas. */
export class Device {
  url: string;
  readonly id: string;
  readonly secret: string;
  token = '';
  householdId = '';

  constructor(url: string, id: string = randomUUID(), secret: string = randomUUID()) {
    this.url = url;
    this.id = id;
    this.secret = secret;
  }

  static async register(url: string, id?: string, secret?: string): Promise<Device> {
    const device = new Device(url, id, secret);
    const credentials = { id: device.id, secret: device.secret };
    device.token = (await device.expect(registerReplySchema, 'POST', '/members', credentials)).token;
    return device;
  }

  /** A string body is sent as it is. */
  async call(method: string, path: string, body?: unknown, headers: object = {}): Promise<Reply> {
    const response = await fetch(this.url + path, {
      method,
      headers: { Authorization: `Bearer ${this.token}`, 'Content-Type': 'application/json', ...headers },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('Content-Type')?.includes('json') && text !== '';
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
  }

  async expect<T>(schema: z.ZodType<T>, method: string, path: string, body?: unknown): Promise<T> {
    const reply = await this.call(method, path, body);
    if (reply.status >= 300)
      throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
    return schema.parse(reply.body);
  }

  async refusal(method: string, path: string, body?: unknown, headers?: object): Promise<Refused> {
    const reply = await this.call(method, path, body, headers);
    if (reply.status < 400) throw new Error(`${method} ${path} was not refused`);
    return { status: reply.status, ...errorReplySchema.parse(reply.body) };
  }

  get home(): string {
    return `/households/${this.householdId}`;
  }

  create(displayName = 'Ana'): Promise<HouseholdReply> {
    return this.enter('/households', { displayName });
  }

  join(code: string, displayName = 'Ben'): Promise<HouseholdReply> {
    return this.enter('/households/join', { code, displayName });
  }

  async remove(member: Device): Promise<number> {
    return (await this.call('DELETE', `${this.home}/members/${member.id}`)).status;
  }

  sync(...changes: unknown[]): Promise<SyncReply> {
    return this.expect(syncReplySchema, 'POST', '/sync', { changes });
  }

  syncRefused(...changes: unknown[]): Promise<Refused> {
    return this.refusal('POST', '/sync', { changes });
  }

  async upload(changes: Change[]): Promise<void> {
    for (let start = 0; start < changes.length; start += SYNC_LIMITS.changesPerBatch) {
      await this.sync(...changes.slice(start, start + SYNC_LIMITS.changesPerBatch));
    }
  }

  page(since = 0, query = ''): Promise<Page> {
    return this.expect(pageSchema, 'GET', `${this.home}/changes?since=${since}${query}`);
  }

  async pages(since = 0, query = ''): Promise<Page[]> {
    const page = await this.page(since, query);
    return page.more ? [page, ...(await this.pages(page.seq, query))] : [page];
  }

  async board(since = 0, query = ''): Promise<Change[]> {
    return (await this.pages(since, query)).flatMap(({ changes }) => changes);
  }

  async copyOf(ref: RecordRef): Promise<Change | undefined> {
    return (await this.board()).find((change) => keyOf(change) === keyOf(ref));
  }

  private async enter(path: string, body: object): Promise<HouseholdReply> {
    const household = await this.expect(householdReplySchema, 'POST', path, body);
    this.householdId = household.id;
    return household;
  }
}
