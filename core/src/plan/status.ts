import type { Instant } from '../records/model';
import { FULL_DAY, accessEnd, liveGrants, trustEnd } from './entitlement';
import type { Grant, ProductId, StoreAnswer } from './entitlement';

/** A store sends nothing when a request to buy is refused, so the app stops waiting when it would expire. */
export const APPROVAL_WINDOW = FULL_DAY;

export interface PendingPurchase {
  productId: ProductId;
  askedAt: Instant;
}

/** Sharing has many ways to end, and a store does not say which it was. */
export type EndReason = 'expired' | 'refunded' | 'sharingEnded' | 'paymentFailed' | 'unconfirmed';

export type SubscriptionState = 'trial' | 'subscribed' | 'cancelled' | 'paymentProblem';

export type Standing =
  | { kind: 'free' | 'pending' | 'family' | 'lifetime' }
  | { kind: 'ended'; reason: EndReason }
  | { kind: SubscriptionState; productId: ProductId; until: Instant };

/** Everything that the app says about someone's plan. */
export interface PlanStatus {
  standing: Standing;
  /** What the user bought and still has. */
  ownProduct: ProductId | null;
  /** The user has a purchase of their own and a relative's too. */
  alsoShared: boolean;
  /** A subscription of the user's that the store will charge, or keeps trying to charge. */
  renewing: ProductId | null;
  /** A purchase that waits for approval. */
  pending: ProductId | null;
  /** When Plus would end if the store were never reached again. Null for Lifetime and without Plus. */
  trustedUntil: Instant | null;
}

const isOwn = (grant: Grant): boolean => grant.ownership === 'own';

function subscriptionState(grant: Grant): SubscriptionState {
  if (grant.graceUntil !== null) return 'paymentProblem';
  if (!grant.renews) return 'cancelled';
  return grant.trial ? 'trial' : 'subscribed';
}

function ownStanding(grant: Grant): Standing {
  const until = grant.graceUntil ?? grant.expiresAt;
  if (until === null) return { kind: 'lifetime' };
  return { kind: subscriptionState(grant), productId: grant.productId, until };
}

function endReason(grant: Grant, answer: StoreAnswer): EndReason {
  if (grant.revokedAt === null && Date.parse(answer.answeredAt) < accessEnd(grant)) return 'unconfirmed';
  if (!isOwn(grant)) return 'sharingEnded';
  if (grant.revokedAt !== null) return 'refunded';
  return grant.graceUntil === null ? 'expired' : 'paymentFailed';
}

/** Why an account with no live grant has none. Null if it never had one. */
function whyEnded(answer: StoreAnswer): EndReason | null {
  const endedAt = (grant: Grant): number =>
    grant.revokedAt ? Date.parse(grant.revokedAt) : accessEnd(grant);
  const [last] = [...answer.grants].sort((a, b) => endedAt(b) - endedAt(a));
  if (!last) return null;
  // A failing payment is the one ending that the user can put right, so it is told first.
  const retried = answer.grants.some((grant) => endReason(grant, answer) === 'paymentFailed');
  return retried ? 'paymentFailed' : endReason(last, answer);
}

/** The request, until it is approved or expires. */
export function stillPending(
  pending: PendingPurchase | null,
  answer: StoreAnswer | null,
  now: Date,
): PendingPurchase | null {
  if (!pending || now.getTime() >= Date.parse(pending.askedAt) + APPROVAL_WINDOW) return null;
  const owned = answer ? liveGrants(answer, now).filter(isOwn) : [];
  return owned.some((grant) => grant.productId === pending.productId) ? null : pending;
}

export function planStatus(
  answer: StoreAnswer | null,
  request: PendingPurchase | null,
  now: Date,
): PlanStatus {
  const live = answer ? liveGrants(answer, now) : [];
  const own = live.find(isOwn);
  const shared = live.some((grant) => !isOwn(grant));
  const pending = stillPending(request, answer, now)?.productId ?? null;
  const trusted = Math.max(...live.map(trustEnd));

  const standing = (): Standing => {
    if (own) return ownStanding(own);
    if (shared) return { kind: 'family' };
    if (pending) return { kind: 'pending' };
    const reason = answer && whyEnded(answer);
    return reason ? { kind: 'ended', reason } : { kind: 'free' };
  };

  return {
    standing: standing(),
    ownProduct: own?.productId ?? null,
    alsoShared: own !== undefined && shared,
    renewing:
      answer?.grants.find((grant) => isOwn(grant) && grant.renews && grant.revokedAt === null)?.productId ??
      null,
    pending,
    trustedUntil: Number.isFinite(trusted) ? new Date(trusted).toISOString() : null,
  };
}

export function hasPlus({ standing, ownProduct }: PlanStatus): boolean {
  return ownProduct !== null || standing.kind === 'family';
}

/** Someone who has Plus is never sold it again. The one exception is a subscriber's move to Lifetime. */
export function mayBuy(status: PlanStatus, productId: ProductId): boolean {
  if (!hasPlus(status)) return true;
  return (
    productId === 'lifetime' &&
    status.ownProduct !== null &&
    status.ownProduct !== 'lifetime' &&
    !status.alsoShared
  );
}
