import type { Grant } from '@hcs/core/plan/entitlement';
import { ACCOUNT_IDS, GRACE_PERIOD } from './state';
import type { AccountId, Purchase, StoreState } from './state';

export type SharingObstacle =
  | 'notShareable'
  | 'notInGroup'
  | 'invitationOpen'
  | 'buyerLeft'
  | 'paymentNotShared'
  | 'sharingOff'
  | 'appHidden'
  | 'otherCountry'
  | 'needsRestore'
  | 'onItsWay';

/** The first thing that keeps a purchase from a relative. A real store never tells an app this. */
export function sharingObstacle(
  state: StoreState,
  purchase: Purchase,
  relativeId: AccountId,
  now: number,
): SharingObstacle | null {
  const buyer = state.accounts[purchase.buyer];
  const relative = state.accounts[relativeId];
  if (!state.familySharing) return 'notShareable';
  if (relative.membership === 'outside') return 'notInGroup';
  if (relative.membership === 'invited') return 'invitationOpen';
  if (buyer.membership !== 'member') return 'buyerLeft';
  if (!state.organiserSharesPayment) return 'paymentNotShared';
  if (!buyer.sharesPurchases) return 'sharingOff';
  if (buyer.hidesApp && purchase.productId === 'lifetime') return 'appHidden';
  if (buyer.abroad !== relative.abroad) return 'otherCountry';
  if (purchase.needsRestore.includes(relativeId)) return 'needsRestore';
  return now < purchase.sharedFrom ? 'onItsWay' : null;
}

/** Gives each relative their own copy of a purchase, and revokes the copies that may no longer be shared. */
export function withCopiesUpdated(state: StoreState, purchase: Purchase, now: number): Purchase {
  const copies = { ...purchase.copies };
  for (const id of ACCOUNT_IDS) {
    if (id === purchase.buyer) continue;
    const shared = purchase.refundedAt === null && sharingObstacle(state, purchase, id, now) === null;
    if (shared) copies[id] = null;
    else if (copies[id] === null) copies[id] = now;
  }
  return { ...purchase, copies };
}

function toInstant(time: number | null): string | null {
  return time === null ? null : new Date(time).toISOString();
}

/** What the store tells the app about an account. Nothing in it names a buyer or a relative. */
export function grantsOf(state: StoreState, account: AccountId): Grant[] {
  return state.purchases.flatMap((purchase): Grant[] => {
    const own = purchase.buyer === account;
    const revokedAt = own ? purchase.refundedAt : purchase.copies[account];
    if (revokedAt === undefined) return [];
    const { periodEnd } = purchase;
    return [
      {
        id: `${purchase.id}.${ACCOUNT_IDS.indexOf(account)}`,
        productId: purchase.productId,
        ownership: own ? 'own' : 'family',
        expiresAt: toInstant(periodEnd),
        trial: purchase.trial,
        renews: purchase.renews,
        graceUntil: toInstant(purchase.retrying && periodEnd !== null ? periodEnd + GRACE_PERIOD : null),
        revokedAt: toInstant(revokedAt),
      },
    ];
  });
}
