import { FULL_DAY, PRODUCT_IDS } from '@hcs/core/plan/entitlement';
import type { ProductId } from '@hcs/core/plan/entitlement';
import { APPROVAL_WINDOW } from '@hcs/core/plan/status';
import type { Product, PurchaseFailure } from '../billing';
import { ACCOUNT_IDS, PRICES, SHARING_DELAY, TRIAL_DAYS, withAccount } from './state';
import type { AccountId, Purchase, StoreState } from './state';
import { givesAccess, periodEndAfter } from './time';

export type CheckoutEnd = 'bought' | 'pending' | 'cancelled' | PurchaseFailure;

const isSubscription = (productId: ProductId): boolean => productId !== 'lifetime';

/** One trial for each person, across Monthly and Yearly together. */
function getsTrial(state: StoreState, account: AccountId, productId: ProductId): boolean {
  return isSubscription(productId) && !state.accounts[account].usedTrial;
}

export function productsFor(state: StoreState, account: AccountId): Product[] {
  return PRODUCT_IDS.map((id) => ({
    id,
    price: PRICES[id],
    trialDays: getsTrial(state, account, id) ? TRIAL_DAYS : null,
    shareable: state.familySharing,
  }));
}

/** Monthly and Yearly are one subscription; Lifetime is apart, so buying it cancels neither. */
function competesWith(purchase: Purchase, buyer: AccountId, productId: ProductId): boolean {
  return purchase.buyer === buyer && isSubscription(purchase.productId) === isSubscription(productId);
}

function refusal(
  state: StoreState,
  buyer: AccountId,
  productId: ProductId,
  now: number,
): PurchaseFailure | null {
  if (state.purchases.some((other) => competesWith(other, buyer, productId) && givesAccess(other, now))) {
    return 'alreadyOwned';
  }
  return state.accounts[buyer].paymentFails ? 'declined' : null;
}

/** Takes the payment, unless the buyer has the product already or cannot pay. */
export function charged(state: StoreState, buyer: AccountId, productId: ProductId, now: number): StoreState {
  if (refusal(state, buyer, productId, now)) return state;
  const trial = getsTrial(state, buyer, productId);
  const firstPeriodEnd = trial ? now + TRIAL_DAYS * FULL_DAY : periodEndAfter(now, productId);
  const purchase: Purchase = {
    id: String(state.purchases.length + 1),
    buyer,
    productId,
    periodEnd: isSubscription(productId) ? firstPeriodEnd : null,
    trial,
    renews: isSubscription(productId),
    retrying: false,
    refundedAt: null,
    sharedFrom: now + SHARING_DELAY,
    needsRestore: ACCOUNT_IDS.filter((id) => state.accounts[id].membership !== 'member'),
    copies: {},
  };
  const next = { ...state, purchases: [...state.purchases, purchase] };
  return trial ? withAccount(next, buyer, { usedTrial: true }) : next;
}

/** The signed-in account tries to buy. */
export function checkOut(before: StoreState, productId: ProductId, now: number): [StoreState, CheckoutEnd] {
  if (before.outage) return [before, 'unreachable'];
  const state: StoreState = { ...before, checkout: 'succeeds' };
  const account = state.signedIn;
  if (before.checkout === 'cancelled') return [state, 'cancelled'];
  const refused = before.checkout === 'fails' ? 'declined' : refusal(state, account, productId, now);
  if (refused) return [state, refused];
  if (!state.accounts[account].askToBuy) return [charged(state, account, productId, now), 'bought'];

  const others = state.requests.filter((request) => request.account !== account);
  return [
    { ...state, requests: [...others, { account, productId, expiresAt: now + APPROVAL_WINDOW }] },
    'pending',
  ];
}

/** Fetches purchases that the group made before the signed-in account joined it. */
export function restored(state: StoreState): StoreState {
  if (state.accounts[state.signedIn].membership !== 'member') return state;
  return {
    ...state,
    purchases: state.purchases.map((purchase) => ({
      ...purchase,
      needsRestore: purchase.needsRestore.filter((id) => id !== state.signedIn),
    })),
  };
}
