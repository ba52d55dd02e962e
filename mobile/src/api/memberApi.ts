import type { Change } from '@hcs/core/records/model';
import {
  householdReplySchema,
  memberReplySchema,
  pageSchema,
  registerReplySchema,
  syncReplySchema,
} from '@hcs/core/sync/protocol';
import type { ChangesQuery, HouseholdReply, Page, SyncReply } from '@hcs/core/sync/protocol';
import type { z } from 'zod';
import type { Keyring } from './keyring';
import { readEmptyReply, readReply } from './reply';
import type { Answer, Call, Transport } from './transport';

/** The server's routes, as one member. It registers when it has no token, and again when the token is refused. */
export class MemberApi {
  private token: string | undefined;

  constructor(
    readonly memberId: string,
    private readonly transport: Transport,
    private readonly keyring: Keyring,
  ) {}

  async signIn(): Promise<string> {
    this.token ??= (await this.keyring.credentialsOf(this.memberId)).token;
    return this.token ?? this.register();
  }

  async ownHousehold(): Promise<HouseholdReply | null> {
    return (await this.ask(memberReplySchema, { method: 'GET', path: '/members/me' })).household;
  }

  async deleteSelf(): Promise<void> {
    readEmptyReply(await this.send({ method: 'DELETE', path: '/members/me' }));
  }

  create(displayName: string): Promise<HouseholdReply> {
    return this.ask(householdReplySchema, { method: 'POST', path: '/households', body: { displayName } });
  }

  join(code: string, displayName: string): Promise<HouseholdReply> {
    const body = { code, displayName };
    return this.ask(householdReplySchema, { method: 'POST', path: '/households/join', body });
  }

  regenerateCode(householdId: string): Promise<HouseholdReply> {
    const path = `/households/${householdId}/regenerate-code`;
    return this.ask(householdReplySchema, { method: 'POST', path });
  }

  reportPlus(householdId: string, ownerHasPlus: boolean): Promise<HouseholdReply> {
    const path = `/households/${householdId}`;
    return this.ask(householdReplySchema, { method: 'PATCH', path, body: { ownerHasPlus } });
  }

  async unseat(householdId: string, memberId: string): Promise<void> {
    readEmptyReply(
      await this.send({ method: 'DELETE', path: `/households/${householdId}/members/${memberId}` }),
    );
  }

  changes(householdId: string, query: ChangesQuery): Promise<Page> {
    return this.ask(pageSchema, { method: 'GET', path: `/households/${householdId}/changes`, query });
  }

  upload(householdId: string, changes: readonly Change[]): Promise<SyncReply> {
    return this.ask(syncReplySchema, { method: 'POST', path: '/sync', body: { householdId, changes } });
  }

  private async register(): Promise<string> {
    const { secret } = await this.keyring.credentialsOf(this.memberId);
    const body = { id: this.memberId, secret };
    const answer = await this.transport({ method: 'POST', path: '/members', body });
    const { token } = readReply(answer, registerReplySchema);
    await this.keyring.save(this.memberId, { secret, token });
    return (this.token = token);
  }

  private async send(call: Call): Promise<Answer> {
    const answer = await this.transport({ ...call, token: await this.signIn() });
    return answer.status === 401 ? this.transport({ ...call, token: await this.register() }) : answer;
  }

  private async ask<T>(schema: z.ZodType<T>, call: Call): Promise<T> {
    return readReply(await this.send(call), schema);
  }
}
