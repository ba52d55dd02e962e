import { oneAtATime } from '@hcs/core/oneAtATime';
import type { HouseholdReply } from '@hcs/core/sync/protocol';
import { saverFor } from '../actions/session/saver';
import { ApiFailure, failedWith, isOutage } from '../api/failure';
import type { Keyring } from '../api/keyring';
import { MemberApi } from '../api/memberApi';
import type { Transport } from '../api/transport';
import type { Board } from '../storage/board';
import { Exchange } from './exchange';
import type { SyncListener } from './exchange';
import { renewIds } from './freshIds';
import { putArrival, putNewIdentity } from './membership';

/** Everything that the device says to the server, one thing at a time. It has no timers: `SyncLoop` decides when. */
export class Syncer {
  private readonly inTurn = oneAtATime();
  private member: MemberApi | undefined;
  private current: Exchange | undefined;
  private retiringId: string | undefined;
  private mayHaveRetired = true;
  private askForHousehold = false;

  constructor(
    private readonly board: Board,
    private readonly transport: Transport,
    private readonly keyring: Keyring,
    private readonly listener: SyncListener,
  ) {}

  get api(): MemberApi {
    const { memberId } = this.board.state.docs;
    if (this.member?.memberId !== memberId)
      this.member = new MemberApi(memberId, this.transport, this.keyring);
    return this.member;
  }

  get exchange(): Exchange | undefined {
    const { household, memberId } = this.board.state.docs;
    if (!household || memberId === this.retiringId) return (this.current = undefined);
    if (this.current?.householdId !== household.id) {
      this.current = new Exchange(household.id, this.board, this.api, this.listener);
    }
    return this.current;
  }

  /** Makes the next round ask the server for news, even if there is nothing to tell it. */
  lookAgain(): void {
    if (this.exchange) this.exchange.behind = true;
    else this.askForHousehold = true;
  }

  /** Does the next bit of whatever is owed. Resolves to false once there is nothing left. */
  round(): Promise<boolean> {
    return this.inTurn(async () => {
      await this.deleteRetired();
      if (this.api.memberId === this.retiringId) return false;
      try {
        return await (this.exchange?.round() ?? this.roundOnOwn());
      } catch (error) {
        if (!failedWith(error, 'memberIdTaken')) throw error;
        await saverFor(this.board).flush();
        await this.board.write(putNewIdentity);
        return true;
      }
    });
  }

  create(displayName: string, roomIds: readonly string[]): Promise<void> {
    return this.enter(roomIds, () => this.api.create(displayName));
  }

  join(code: string, displayName: string): Promise<void> {
    return this.enter([], () => this.api.join(code, displayName));
  }

  regenerateCode(): Promise<void> {
    return this.manage((householdId) => this.api.regenerateCode(householdId));
  }

  removeMember(memberId: string): Promise<void> {
    return this.manage((householdId) =>
      this.api.unseat(householdId, memberId).catch((error: unknown) => {
        if (!failedWith(error, 'notFound')) throw error;
      }),
    );
  }

  /** From here on the member only waits to be deleted, which outlasts the erasing of the device's data. */
  async retire(): Promise<void> {
    const { memberId } = this.api;
    await this.keyring.retire(memberId);
    this.retiringId = memberId;
    this.mayHaveRetired = true;
  }

  private async deleteRetired(): Promise<void> {
    if (!this.mayHaveRetired) return;
    const known = this.retiringId;
    for (const memberId of await this.keyring.retired()) {
      await new MemberApi(memberId, this.transport, this.keyring).deleteSelf().catch((error: unknown) => {
        // Without its secret nobody can ever delete it.
        if (!failedWith(error, 'memberIdTaken')) throw error;
      });
      await this.keyring.discard(memberId);
    }
    this.mayHaveRetired = this.retiringId !== known;
  }

  private async roundOnOwn(): Promise<boolean> {
    await this.api.signIn();
    await this.tellOfLeaving();
    if (!this.askForHousehold && !this.board.state.docs.entering) return false;
    await this.findHousehold();
    this.askForHousehold = false;
    return true;
  }

  private async tellOfLeaving(): Promise<void> {
    const householdId = this.board.state.docs.departure?.untoldId;
    if (!householdId) return;
    await this.api.unseat(householdId, this.api.memberId).catch((error: unknown) => {
      if (!failedWith(error, 'notAMember')) throw error;
    });
    await this.board.write((draft) => {
      const { departure } = draft.board.docs;
      if (departure) draft.setDoc('departure', { ...departure, untoldId: null });
    });
  }

  /** Finds out what came of a create or a join whose reply was lost. */
  private async findHousehold(): Promise<void> {
    const { api } = this;
    const household = await api.ownHousehold();
    if (household) await this.arrive(api, household);
    else if (this.board.state.docs.entering)
      await this.board.write((draft) => draft.setDoc('entering', null));
  }

  private async arrive({ memberId }: MemberApi, household: HouseholdReply): Promise<void> {
    await renewIds(this.board);
    await this.board.write((draft) => (draft.me === memberId ? putArrival(draft, household) : undefined));
    this.current = undefined;
    // The reply is as new as the feed, so the backlog need not wait behind a poll.
    if (this.exchange) this.exchange.behind = false;
  }

  private enter(roomIds: readonly string[], call: () => Promise<HouseholdReply>): Promise<void> {
    return this.inTurn(async () => {
      const { api, board } = this;
      if (board.state.docs.household) throw new ApiFailure('alreadyInHousehold');
      await this.tellOfLeaving();
      await board.write((draft) => draft.setDoc('entering', { roomIds }));
      try {
        await this.arrive(api, await call());
      } catch (error) {
        if (error instanceof ApiFailure && !isOutage(error) && error.code !== 'alreadyInHousehold') {
          await board.write((draft) => draft.setDoc('entering', null));
        }
        throw error;
      }
    });
  }

  /** The household reaches the device through the feed alone, so that an older copy never follows a newer one. */
  private manage(call: (householdId: string) => Promise<unknown>): Promise<void> {
    return this.inTurn(async () => {
      const { exchange } = this;
      if (!exchange) throw new ApiFailure('notAMember');
      try {
        await call(exchange.householdId);
      } finally {
        exchange.behind = true;
      }
      await exchange.pull();
    });
  }
}
