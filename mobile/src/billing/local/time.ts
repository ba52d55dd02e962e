import type { ProductId } from '@hcs/core/plan/entitlement';
import { addMonths } from 'date-fns/addMonths';
import { withCopiesUpdated } from './sharing';
import { GRACE_PERIOD, RETRY_PERIOD } from './state';
import type { Purchase, StoreState } from './state';

export type Phase =
  'lifetime' | 'trial' | 'active' | 'cancelled' | 'grace' | 'retry' | 'expired' | 'refunded';

export function phaseOf({ refundedAt, periodEnd, retrying, renews, trial }: Purchase, now: number): Phase {
  if (refundedAt !== null) return 'refunded';
  if (periodEnd === null) return 'lifetime';
  if (retrying) return now < periodEnd + GRACE_PERIOD ? 'grace' : 'retry';
  if (now >= periodEnd) return 'expired';
  if (!renews) return 'cancelled';
  return trial ? 'trial' : 'active';
}

export function givesAccess(purchase: Purchase, now: number): boolean {
  return !['retry', 'expired', 'refunded'].includes(phaseOf(purchase, now));
}

/** When time alone next changes a purchase's phase or renews it. */
export function phaseEnd(purchase: Purchase, now: number): number | null {
  const phase = phaseOf(purchase, now);
  if (purchase.periodEnd === null || phase === 'expired' || phase === 'refunded') return null;
  if (phase === 'grace') return purchase.periodEnd + GRACE_PERIOD;
  return purchase.periodEnd + (phase === 'retry' ? RETRY_PERIOD : 0);
}

export function periodEndAfter(start: number, productId: ProductId): number {
  return addMonths(start, productId === 'yearly' ? 12 : 1).getTime();
}

function renewed(purchase: Purchase, paymentFails: boolean, now: number): Purchase {
  const { periodEnd, productId } = purchase;
  if (periodEnd === null || now < periodEnd) return purchase;
  if (!purchase.renews) return { ...purchase, retrying: false };
  if (paymentFails) {
    const stillTrying = now < periodEnd + RETRY_PERIOD;
    return { ...purchase, retrying: stillTrying, renews: stillTrying };
  }
  // A payment recovered in grace keeps its billing date. After grace, days without access are not charged for.
  let end = phaseOf(purchase, now) === 'retry' ? now : periodEnd;
  while (end <= now) end = periodEndAfter(end, productId);
  return { ...purchase, periodEnd: end, trial: false, retrying: false };
}

/** Catches up with everything that the store would have done by now, whether or not the app was open. */
export function settled(state: StoreState, now: number): StoreState {
  return {
    ...state,
    purchases: state.purchases
      .map((purchase) => renewed(purchase, state.accounts[purchase.buyer].paymentFails, now))
      .map((purchase) => withCopiesUpdated(state, purchase, now)),
    requests: state.requests.filter((request) => now < request.expiresAt),
  };
}

/** Lets time pass by moving the store's records into the past, so its dates still agree with the device's clock. */
export function aged(state: StoreState, span: number): StoreState {
  const earlier = (time: number | null): number | null => (time === null ? null : time - span);
  return {
    ...state,
    purchases: state.purchases.map((purchase) => ({
      ...purchase,
      periodEnd: earlier(purchase.periodEnd),
      refundedAt: earlier(purchase.refundedAt),
      sharedFrom: purchase.sharedFrom - span,
      copies: Object.fromEntries(
        Object.entries(purchase.copies).map(([id, lostAt]) => [id, earlier(lostAt)]),
      ),
    })),
    requests: state.requests.map((request) => ({ ...request, expiresAt: request.expiresAt - span })),
  };
}
