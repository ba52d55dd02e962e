import { FULL_DAY, HOUR, PRODUCT_IDS } from '@hcs/core/plan/entitlement';
import type { ProductId } from '@hcs/core/plan/entitlement';
import fc from 'fast-check';
import { Phone } from '../../test/billing/phone';
import { startVacation } from '../actions/vacation';
import type { StoreCommand } from './local/commands';
import { ACCOUNT_IDS, ACCOUNT_SWITCHES, CHECKOUTS, MEMBERSHIPS, STORE_SWITCHES } from './local/state';
import type { StoreState } from './local/state';

type Step =
  | StoreCommand
  | { type: 'buy'; productId: ProductId }
  | { type: 'wait'; span: number }
  | { type: 'restore' | 'relaunch' | 'goAway' };

const oneOf = fc.constantFrom;
const account = oneOf(...ACCOUNT_IDS.slice(0, 6));
const span = oneOf(HOUR / 2, HOUR, FULL_DAY, 7 * FULL_DAY, 16 * FULL_DAY, 31 * FULL_DAY, 400 * FULL_DAY);
const step: fc.Arbitrary<Step> = fc.oneof(
  fc.record({ type: oneOf('signIn', 'approve', 'decline'), account }),
  fc.record({ type: oneOf('signIn'), account }),
  fc.record({ type: oneOf('setMembership'), account, membership: oneOf(...MEMBERSHIPS) }),
  fc.record({ type: oneOf('switchAccount'), account, name: oneOf(...ACCOUNT_SWITCHES), on: fc.boolean() }),
  fc.record({ type: oneOf('switchStore'), name: oneOf('outage', ...STORE_SWITCHES), on: fc.boolean() }),
  fc.record({ type: oneOf('setCheckout'), checkout: oneOf(...CHECKOUTS) }),
  fc.record({ type: oneOf('cancel', 'resume', 'expire', 'refund'), purchaseId: oneOf('1', '1', '2', '3') }),
  fc.record({ type: oneOf('buy'), productId: oneOf(...PRODUCT_IDS) }),
  fc.record({ type: oneOf('wait', 'wait', 'skip'), span }),
  fc.record({ type: oneOf('restore', 'relaunch', 'goAway') }),
);

/** The purchases that cover the signed-in account, read off the store's books without the code under test. */
function covering(state: StoreState, now: number) {
  const me = state.accounts[state.signedIn];
  return state.purchases.filter((purchase) => {
    const buyer = state.accounts[purchase.buyer];
    const paidUntil = (purchase.periodEnd ?? Infinity) + (purchase.retrying ? 16 * FULL_DAY : 0);
    const shared =
      state.familySharing &&
      state.organiserSharesPayment &&
      me.membership === 'member' &&
      buyer.membership === 'member' &&
      buyer.sharesPurchases &&
      me.abroad === buyer.abroad &&
      !(buyer.hidesApp && purchase.productId === 'lifetime') &&
      !purchase.needsRestore.includes(state.signedIn) &&
      now >= purchase.sharedFrom;
    return purchase.refundedAt === null && now < paidUntil && (purchase.buyer === state.signedIn || shared);
  });
}

it('gives Plus exactly while a live grant exists, and loses nothing, in any order of store events', async () => {
  const seen = { own: 0, shared: 0, none: 0, keptInOutage: 0, endedInOutage: 0, vacationEnded: 0 };

  // After each step the app hears of it 0 to 2 times, so updates are lost, late and repeated.
  const story = fc.array(fc.tuple(step, oneOf(0, 1, 1, 2)), { minLength: 20, maxLength: 60 });
  const check = fc.asyncProperty(oneOf(...PRODUCT_IDS), story, async (first, steps) => {
    const phone = await Phone.open();
    await phone.plan.buy(first);
    await phone.furnish(22);
    const { rooms, tasks } = phone.board.state;
    let trustedUntil = first === 'lifetime' ? Infinity : phone.device.now.getTime() - 5 + 23 * FULL_DAY;
    let vacations = 0;

    for (const [event, updates] of steps) {
      if (event.type === 'wait') phone.wait(event.span);
      else if (event.type === 'relaunch') await phone.launch();
      else if (event.type === 'buy') await phone.plan.buy(event.productId);
      else if (event.type === 'restore') await phone.plan.restore();
      else if (event.type !== 'goAway') await phone.store.send(event as StoreCommand);
      else if (phone.board.state.docs.plan.plus && !phone.board.state.docs.vacation) {
        await startVacation(phone.board, 'everyone');
        vacations += 1;
      }
      await Promise.all(Array.from({ length: updates }, () => phone.plan.refresh()));
      if (updates === 0 && event.type !== 'buy' && event.type !== 'restore') continue;

      const { state } =
        phone.store.snapshot.getState() ?? (await phone.store.tick(), phone.store.snapshot.getState()!);
      const now = phone.device.now.getTime();
      if (!state.outage) {
        const live = covering(state, now);
        trustedUntil = Math.max(...live.map(({ periodEnd }) => (periodEnd ?? Infinity) + 16 * FULL_DAY));
        seen[
          live.length === 0 ? 'none' : live.some(({ buyer }) => buyer === state.signedIn) ? 'own' : 'shared'
        ]++;
      } else if (trustedUntil > 0) seen[now < trustedUntil ? 'keptInOutage' : 'endedInOutage']++;

      const { docs, overview } = phone.board.state;
      expect(docs.plan.plus).toBe(now < trustedUntil);
      expect(overview.rooms.filter((room) => room.readOnly)).toHaveLength(docs.plan.plus ? 0 : 2);
      expect([...overview.tasks.values()].map(({ interval }) => interval)).toEqual(
        Array(5).fill(docs.plan.plus ? 22 : 30),
      );
      expect(docs.pastVacations.length + (docs.vacation && docs.plan.plus ? 1 : 0)).toBe(vacations);
    }

    await phone.launch();
    expect(phone.board.state).toMatchObject({ rooms, tasks });
    seen.vacationEnded += phone.board.state.docs.pastVacations.length;
    phone.device.database.close();
  });
  await fc.assert(check, { seed: 5, numRuns: 150 });

  // The stories must reach every kind of state, or the checks above would prove little.
  expect(Object.entries(seen).filter(([, count]) => count < 10)).toEqual([]);
}, 60_000);
