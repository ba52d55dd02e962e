import { FULL_DAY, HOUR } from '@hcs/core/plan/entitlement';
import { createBench } from '../../../test/billing/bench';
import { describeBillingContract } from '../../../test/billing/contract';
import type { StoreCommand } from './commands';
import type { AccountId, AccountSwitch } from './state';

const PEOPLE = { buyer: 'Alex', relative: 'Sam', child: 'Mia', outsider: 'Eva' } as const;
const flip = (account: AccountId, name: AccountSwitch, on: boolean): StoreCommand => ({
  type: 'switchAccount',
  account,
  name,
  on,
});

describeBillingContract('The local store', () => {
  const bench = createBench();
  let store = bench.openStore();
  return {
    storage: bench.storage,
    now: bench.now,
    launch: () => (store = bench.openStore()).billing,
    wait: (span) => (bench.wait(span), store.tick()),
    signIn: (person) => store.send({ type: 'signIn', account: PEOPLE[person] }),
    endNextPurchase: (checkout) => store.send({ type: 'setCheckout', checkout }),
    answerChild: (type) => store.send({ type, account: 'Mia' }),
    refund: () => store.send({ type: 'refund', purchaseId: '1' }),
    cancel: () => store.send({ type: 'cancel', purchaseId: '1' }),
    stopSharing: () => store.send(flip('Alex', 'sharesPurchases', false)),
    setPaymentFailing: (on) => store.send(flip('Alex', 'paymentFails', on)),
    setOutage: (on) => store.send({ type: 'switchStore', name: 'outage', on }),
    switchOffFamilySharing: () => store.send({ type: 'switchStore', name: 'familySharing', on: false }),
  };
});

describe('the local store', () => {
  async function samBuys(productId: 'monthly' | 'lifetime') {
    const bench = createBench();
    const store = bench.openStore();
    await store.send({ type: 'signIn', account: 'Sam' });
    await store.billing.purchase(productId);
    const entitlementOf = async (account: AccountId) => {
      await store.send({ type: 'signIn', account });
      return store.billing.getEntitlement();
    };
    return {
      bench,
      store,
      entitlementOf,
      covers: async (account: AccountId) => (await entitlementOf(account)).plus,
    };
  }

  it('shares a new purchase after an hour, waited or skipped', async () => {
    const { bench, store, covers } = await samBuys('lifetime');
    bench.wait(HOUR / 2);
    await store.send({ type: 'skip', span: HOUR / 2 - 1 });
    expect(await covers('Mia')).toBe(false);
    bench.wait(1);
    expect(await covers('Mia')).toBe(true);
  });

  it.each<[string, StoreCommand]>([
    ['the buyer is refunded', { type: 'refund', purchaseId: '1' }],
    ['the buyer leaves', { type: 'setMembership', account: 'Sam', membership: 'outside' }],
    ['the buyer stops sharing', flip('Sam', 'sharesPurchases', false)],
    ['the buyer hides the app', flip('Sam', 'hidesApp', true)],
    ['the member leaves', { type: 'setMembership', account: 'Mia', membership: 'outside' }],
    ['the member moves to another country', flip('Mia', 'abroad', true)],
    [
      'the organiser stops sharing payment',
      { type: 'switchStore', name: 'organiserSharesPayment', on: false },
    ],
  ])('revokes at once when %s', async (_, command) => {
    const { bench, store, covers } = await samBuys('lifetime');
    bench.wait(HOUR);
    expect(await covers('Mia')).toBe(true);
    await store.send(command);
    expect(await covers('Mia')).toBe(false);
    expect(await covers('Sam')).toBe(command.type !== 'refund');
  });

  it('still shares a subscription when the app is hidden', async () => {
    const { bench, store, covers } = await samBuys('monthly');
    await store.send(flip('Sam', 'hidesApp', true));
    bench.wait(HOUR);
    expect(await covers('Mia')).toBe(true);
  });

  it('needs the invitation accepted, and Restore for a purchase from before', async () => {
    const { bench, store, covers } = await samBuys('lifetime');
    bench.wait(HOUR);
    await store.send({ type: 'setMembership', account: 'Eva', membership: 'invited' });
    await store.send({ type: 'signIn', account: 'Eva' });
    expect((await store.billing.restore()).plus).toBe(false);
    await store.send({ type: 'setMembership', account: 'Eva', membership: 'member' });
    expect(await covers('Eva')).toBe(false);
    expect((await store.billing.restore()).plus).toBe(true);
  });

  it('has six seats', async () => {
    const store = createBench().openStore();
    for (const account of ['Noor', 'Kim', 'Leo', 'Eva'] as const) {
      await store.send({ type: 'setMembership', account, membership: 'member' });
    }
    expect(store.snapshot.getState()?.state.accounts).toMatchObject({
      Leo: { membership: 'member' },
      Eva: { membership: 'outside' },
    });
  });

  it('renews as often as it would have while the app was closed', async () => {
    const { bench, entitlementOf } = await samBuys('monthly');
    bench.wait(100 * FULL_DAY);
    const { expiresAt, grants } = await entitlementOf('Sam');
    expect(new Date(expiresAt!).toDateString()).toBe('Thu Jul 08 2027');
    expect(grants[0]?.trial).toBe(false);
  });

  it.each([
    [59, true],
    [60, false],
  ])('after %i days of retries, a working card brings Plus back: %s', async (days, back) => {
    const { bench, store, covers } = await samBuys('monthly');
    await store.send(flip('Sam', 'paymentFails', true));
    bench.wait((7 + days) * FULL_DAY);
    await store.send(flip('Sam', 'paymentFails', false));
    expect(await covers('Sam')).toBe(back);
  });

  it('leaves a subscription running when Lifetime is bought', async () => {
    const { store, entitlementOf } = await samBuys('monthly');
    await store.billing.purchase('lifetime');
    expect(await entitlementOf('Sam')).toMatchObject({
      productId: 'lifetime',
      grants: [{ renews: true }, { renews: false }],
    });
  });

  it('says nothing of a refusal, and forgets a request after 24 hours', async () => {
    const bench = createBench();
    const store = bench.openStore();
    await store.send({ type: 'signIn', account: 'Mia' });
    const listener = jest.fn();
    store.billing.onChange(listener);
    await store.billing.purchase('yearly');
    await store.send({ type: 'decline', account: 'Mia' });
    await store.billing.purchase('yearly');
    bench.wait(FULL_DAY);
    await store.send({ type: 'approve', account: 'Mia' });
    expect(listener).not.toHaveBeenCalled();
    expect((await store.billing.getEntitlement()).plus).toBe(false);
  });

  it('sells nothing that it could not save', async () => {
    const bench = createBench();
    const store = bench.openStore();
    jest.spyOn(bench.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    expect(await store.billing.purchase('yearly')).toMatchObject({ outcome: 'failed' });
    expect((await store.billing.getEntitlement()).plus).toBe(false);
  });
});
