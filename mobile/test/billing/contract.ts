import { FULL_DAY, HOUR, PRODUCT_IDS } from '@hcs/core/plan/entitlement';
import type { ProductId } from '@hcs/core/plan/entitlement';
import { hasPlus } from '@hcs/core/plan/status';
import type { Billing, KeyValueStorage } from '../../src/billing/billing';
import { createPlanService } from '../../src/billing/planService';
import type { PlanService } from '../../src/billing/planService';

export type Person = 'buyer' | 'relative' | 'child' | 'outsider';

/** The controls of a store's sandbox. It starts signed in as the buyer, with nothing bought. */
export interface Sandbox {
  storage: KeyValueStorage;
  now(): Date;
  /** The `Billing` of a freshly launched app. Earlier ones hear nothing more. */
  launch(): Billing;
  wait(span: number): Promise<void>;
  signIn(person: Person): Promise<void>;
  endNextPurchase(how: 'cancelled' | 'fails'): Promise<void>;
  answerChild(answer: 'approve' | 'decline'): Promise<void>;
  /** These act on the buyer's latest purchase or on the buyer's account. */
  refund(): Promise<void>;
  cancel(): Promise<void>;
  stopSharing(): Promise<void>;
  setPaymentFailing(failing: boolean): Promise<void>;
  setOutage(on: boolean): Promise<void>;
  switchOffFamilySharing(): Promise<void>;
}

/** What any `Billing` must do, alone and under the app's plan service. */
export function describeBillingContract(name: string, createSandbox: () => Sandbox): void {
  describe(`${name} keeps the Billing contract`, () => {
    let sandbox: Sandbox;
    let billing: Billing;
    let app: PlanService;
    let boardHasPlus: boolean | undefined;
    let updates: number;

    async function launch(): Promise<void> {
      billing = sandbox.launch();
      app = createPlanService({
        billing,
        storage: sandbox.storage,
        now: sandbox.now,
        reconcile: async (status) => void (boardHasPlus = hasPlus(status)),
      });
      const listening = app;
      billing.onChange(() => {
        updates += 1;
        void listening.refresh();
      });
      await app.refresh();
    }

    /** What the app believes, from updates alone unless something is overdue. */
    async function plus(): Promise<boolean | undefined> {
      await app.refreshIfDue();
      return boardHasPlus;
    }

    async function becomeCoveredRelative(productId: ProductId): Promise<void> {
      await app.buy(productId);
      await sandbox.signIn('relative');
      await sandbox.wait(HOUR);
    }

    beforeEach(async () => {
      sandbox = createSandbox();
      boardHasPlus = undefined;
      updates = 0;
      await launch();
    });

    it('offers three priced products, with a 7-day trial on the subscriptions', async () => {
      const products = await billing.getProducts();
      expect(products.map(({ id, trialDays }) => [id, trialDays])).toEqual([
        ['monthly', 7],
        ['yearly', 7],
        ['lifetime', null],
      ]);
      for (const product of products) expect(product.price).toMatch(/\d/);
      expect(await billing.getEntitlement()).toMatchObject({ plus: false, productId: null, expiresAt: null });
    });

    it.each(PRODUCT_IDS)(
      'covers the buyer and then the group with %s, and never an outsider',
      async (productId) => {
        expect(await billing.purchase(productId)).toMatchObject({
          outcome: 'bought',
          entitlement: { plus: true, productId },
        });
        await sandbox.signIn('relative');
        await sandbox.wait(HOUR);
        expect(await plus()).toBe(true);
        expect((await billing.getEntitlement()).grants).toMatchObject([{ productId, ownership: 'family' }]);
        await sandbox.signIn('outsider');
        expect(await plus()).toBe(false);
      },
    );

    it.each([
      ['cancelled', 'cancelled'],
      ['fails', 'declined'],
    ] as const)('grants nothing when a purchase %s', async (how, outcome) => {
      await sandbox.endNextPurchase(how);
      expect(await app.buy('yearly')).toBe(outcome);
      expect(await plus()).toBe(false);
    });

    it('does not sell the same thing twice', async () => {
      await billing.purchase('lifetime');
      expect(await billing.purchase('lifetime')).toEqual({ outcome: 'failed', reason: 'alreadyOwned' });
    });

    it('gives one trial across Monthly and Yearly, for each person', async () => {
      await app.buy('monthly');
      await sandbox.cancel();
      await sandbox.wait(8 * FULL_DAY);
      expect((await billing.getProducts()).map((product) => product.trialDays)).toEqual([null, null, null]);
      await sandbox.signIn('outsider');
      expect((await billing.getProducts())[0]?.trialDays).toBe(7);
    });

    it('grants nothing while a purchase is pending, and reports its approval as an update', async () => {
      await sandbox.signIn('child');
      expect(await app.buy('yearly')).toBe('pending');
      expect(await plus()).toBe(false);
      const before = updates;
      await sandbox.answerChild('approve');
      expect(updates).toBeGreaterThan(before);
      expect(await plus()).toBe(true);
    });

    it('lets a refused child ask again', async () => {
      await sandbox.signIn('child');
      await app.buy('yearly');
      await sandbox.answerChild('decline');
      expect(await plus()).toBe(false);
      expect(await app.buy('monthly')).toBe('pending');
    });

    it('keeps a cancelled subscription to the end of its period', async () => {
      await app.buy('monthly');
      await sandbox.cancel();
      await sandbox.wait(7 * FULL_DAY - 1);
      expect(await plus()).toBe(true);
      await sandbox.wait(1);
      expect(await plus()).toBe(false);
    });

    it('renews for relatives with no gap', async () => {
      await becomeCoveredRelative('monthly');
      await sandbox.wait(7 * FULL_DAY - HOUR);
      expect(await plus()).toBe(true);
    });

    it('keeps access through 16 days of grace, stops it, and gives it back when the payment works', async () => {
      await app.buy('monthly');
      await sandbox.setPaymentFailing(true);
      await sandbox.wait(23 * FULL_DAY - 1);
      expect(await plus()).toBe(true);
      await sandbox.wait(1);
      expect(await plus()).toBe(false);
      await sandbox.setPaymentFailing(false);
      expect(await plus()).toBe(true);
    });

    it('ends access on a revocation that reuses the id of the purchase', async () => {
      await becomeCoveredRelative('lifetime');
      const [granted] = (await billing.getEntitlement()).grants;
      await sandbox.stopSharing();
      expect(await plus()).toBe(false);
      expect((await billing.getEntitlement()).grants).toMatchObject([
        { id: granted?.id, revokedAt: expect.any(String) },
      ]);
    });

    it('keeps Plus when one grant is lost and another still gives it', async () => {
      await becomeCoveredRelative('lifetime');
      await billing.purchase('monthly');
      await sandbox.refund();
      expect(await plus()).toBe(true);
      expect(await billing.getEntitlement()).toMatchObject({ productId: 'monthly' });
    });

    it('sees at the next launch a refund that raised no update', async () => {
      await app.buy('lifetime');
      await plus();
      sandbox.launch();
      await sandbox.refund();
      expect(boardHasPlus).toBe(true);
      await launch();
      expect(boardHasPlus).toBe(false);
    });

    it('always reports the result of Restore', async () => {
      expect(await app.restore()).toBe('nothing');
      await app.buy('lifetime');
      expect(await app.restore()).toBe('own');
      await sandbox.signIn('relative');
      await sandbox.wait(HOUR);
      expect(await app.restore()).toBe('family');
      await sandbox.setOutage(true);
      expect(await app.restore()).toBe('unreachable');
    });

    it('rejects in an outage, which is not a lapse', async () => {
      await app.buy('lifetime');
      await sandbox.setOutage(true);
      await expect(billing.getEntitlement()).rejects.toThrow();
      expect(await billing.purchase('monthly')).toEqual({ outcome: 'failed', reason: 'unreachable' });
      await sandbox.wait(1000 * FULL_DAY);
      await launch();
      expect(await plus()).toBe(true);
    });

    it('calls a product shareable only if it does reach the group', async () => {
      expect((await billing.getProducts()).map((product) => product.shareable)).toEqual([true, true, true]);
      await sandbox.switchOffFamilySharing();
      await becomeCoveredRelative('lifetime');
      expect(await plus()).toBe(false);
      expect(app.state.getState().products?.map((product) => product.shareable)).toEqual([
        false,
        false,
        false,
      ]);
    });

    it('stops calling a listener that was removed', async () => {
      const listener = jest.fn();
      billing.onChange(listener)();
      await billing.purchase('yearly');
      expect(listener).not.toHaveBeenCalled();
    });
  });
}
