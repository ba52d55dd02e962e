import { FULL_DAY, entitlementOf } from './entitlement';
import type { Grant } from './entitlement';
import { mayBuy, planStatus } from './status';

const NOW = new Date('2027-03-01T09:00:00Z');
const inDays = (days: number) => new Date(NOW.getTime() + days * FULL_DAY);
const at = (days: number) => inDays(days).toISOString();

const monthly = (fields: Partial<Grant> = {}): Grant => ({
  id: 'm',
  productId: 'monthly',
  ownership: 'own',
  expiresAt: at(10),
  trial: false,
  renews: true,
  graceUntil: null,
  revokedAt: null,
  ...fields,
});
const lifetime = (fields: Partial<Grant> = {}) =>
  monthly({ id: 'l', productId: 'lifetime', expiresAt: null, renews: false, ...fields });
const answer = (...grants: Grant[]) => ({ grants, answeredAt: at(0) });
const statusOf = (...grants: Grant[]) => planStatus(answer(...grants), null, NOW);
const family = { ownership: 'family' } as const;

describe('entitlementOf', () => {
  it('names the grant that lasts longest, in any order', () => {
    const expected = { plus: true, productId: 'lifetime', expiresAt: null };
    expect(entitlementOf(answer(monthly(), lifetime(family)), NOW)).toMatchObject(expected);
    expect(entitlementOf(answer(lifetime(family), monthly()), NOW)).toMatchObject(expected);
  });

  it('trusts an old answer until 16 days past the expiry, and Lifetime without limit', () => {
    expect(entitlementOf(answer(monthly()), new Date(inDays(26).getTime() - 1)).plus).toBe(true);
    expect(entitlementOf(answer(monthly()), inDays(26)).plus).toBe(false);
    expect(entitlementOf(answer(lifetime()), inDays(9000)).plus).toBe(true);
  });

  it('honours a grace period longer than 16 days', () => {
    expect(entitlementOf(answer(monthly({ expiresAt: at(-1), graceUntil: at(27) })), inDays(26)).plus).toBe(
      true,
    );
  });

  it('does not revive what the store called expired when the clock is set back', () => {
    expect(entitlementOf(answer(monthly({ expiresAt: at(-1) })), inDays(-5)).plus).toBe(false);
  });
});

describe('planStatus', () => {
  it.each<[object, Grant[]]>([
    [{ kind: 'free' }, []],
    [{ kind: 'trial', until: at(10) }, [monthly({ trial: true })]],
    [{ kind: 'subscribed', productId: 'monthly' }, [monthly()]],
    [{ kind: 'cancelled' }, [monthly({ trial: true, renews: false })]],
    [{ kind: 'paymentProblem', until: at(15) }, [monthly({ expiresAt: at(-1), graceUntil: at(15) })]],
    [{ kind: 'lifetime' }, [monthly(), lifetime()]],
    [{ kind: 'family' }, [monthly({ ...family, expiresAt: at(-1), graceUntil: at(15) })]],
    [{ reason: 'expired' }, [monthly({ expiresAt: at(-1) }), lifetime({ ...family, revokedAt: at(-9) })]],
    [
      { reason: 'sharingEnded' },
      [monthly({ expiresAt: at(-9) }), lifetime({ ...family, revokedAt: at(-1) })],
    ],
    [{ reason: 'sharingEnded' }, [monthly({ ...family, expiresAt: at(-20), graceUntil: at(-4) })]],
    [{ reason: 'refunded' }, [lifetime({ revokedAt: at(-1) })]],
    [
      { reason: 'paymentFailed' },
      [monthly({ expiresAt: at(-20), graceUntil: at(-4) }), lifetime({ ...family, revokedAt: at(-1) })],
    ],
  ])('finds %j', (standing, grants) => {
    expect(statusOf(...grants).standing).toMatchObject(standing);
  });

  it('does not call it an expiry when the store merely stayed out of reach', () => {
    expect(planStatus(answer(monthly()), null, inDays(30)).standing).toEqual({
      kind: 'ended',
      reason: 'unconfirmed',
    });
  });

  it('notices when someone pays for what they have anyway', () => {
    expect(statusOf(monthly(), lifetime(family))).toMatchObject({ alsoShared: true, renewing: 'monthly' });
    expect(statusOf(monthly(), lifetime())).toMatchObject({ ownProduct: 'lifetime', renewing: 'monthly' });
    expect(statusOf(monthly(family))).toMatchObject({ alsoShared: false, renewing: null });
  });

  it('waits for approval for 24 hours, or until the purchase arrives', () => {
    const request = { productId: 'monthly', askedAt: at(0) } as const;
    expect(planStatus(answer(), request, inDays(0.99)).standing.kind).toBe('pending');
    expect(planStatus(answer(), request, inDays(1)).standing.kind).toBe('free');
    expect(planStatus(answer(monthly()), request, NOW).pending).toBeNull();
  });
});

it.each<[string, Grant[], string[]]>([
  ['the free tier', [], ['monthly', 'yearly', 'lifetime']],
  ['a subscriber', [monthly()], ['lifetime']],
  ['a subscriber who is also covered', [monthly(), monthly(family)], []],
  ['a relative', [monthly(family)], []],
  ['a Lifetime owner', [lifetime()], []],
])('sells to %s only what adds something', (_, grants, sold) => {
  expect(
    (['monthly', 'yearly', 'lifetime'] as const).filter((id) => mayBuy(statusOf(...grants), id)),
  ).toEqual(sold);
});
