import type { Instant } from '../records/model';

export const PRODUCT_IDS = ['monthly', 'yearly', 'lifetime'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export const HOUR = 3_600_000;
/** Stores count elapsed time, not calendar days. */
export const FULL_DAY = 24 * HOUR;
/** How long past its expiry a subscription is trusted while the store cannot be asked. */
const UNANSWERED_ALLOWANCE = 16 * FULL_DAY;

/** One reason for the signed-in store account to have Plus, now or in the past. */
export interface Grant {
  /** Stays the same through renewals and revocation, so it says nothing about whether an update is new. */
  id: string;
  productId: ProductId;
  /** The store never says who bought a `family` grant. */
  ownership: 'own' | 'family';
  /** The end of the trial or of the paid period. Null for Lifetime. */
  expiresAt: Instant | null;
  trial: boolean;
  renews: boolean;
  /** Set while the store retries a failed renewal. Access lasts until then; the retries go on for longer. */
  graceUntil: Instant | null;
  /** When it was refunded, or stopped being shared. */
  revokedAt: Instant | null;
}

/** Every grant of the account, as the store knew them at one moment. */
export interface StoreAnswer {
  grants: Grant[];
  answeredAt: Instant;
}

export interface Entitlement extends StoreAnswer {
  plus: boolean;
  /** Of the grant that lasts longest. */
  productId: ProductId | null;
  expiresAt: Instant | null;
}

/** When a grant stops giving Plus unless the store renews it, in milliseconds since the epoch. */
export function accessEnd(grant: Grant): number {
  const end = grant.graceUntil ?? grant.expiresAt;
  return end === null ? Infinity : Date.parse(end);
}

/** When a live grant stops giving Plus if the store is never reached again. */
export function trustEnd(grant: Grant): number {
  if (grant.expiresAt === null) return Infinity;
  return Math.max(accessEnd(grant), Date.parse(grant.expiresAt) + UNANSWERED_ALLOWANCE);
}

/**
 * The grants that give Plus, longest first. Only the store can end a grant on time: one that was live
 * when it last answered has probably renewed since, so the device's clock alone ends it much later.
 */
export function liveGrants({ grants, answeredAt }: StoreAnswer, now: Date): Grant[] {
  return grants
    .filter((grant) => grant.revokedAt === null && Date.parse(answeredAt) < accessEnd(grant))
    .filter((grant) => now.getTime() < trustEnd(grant))
    .sort((a, b) => Number(accessEnd(a) < accessEnd(b)) - Number(accessEnd(a) > accessEnd(b)));
}

export function entitlementOf(answer: StoreAnswer, now: Date): Entitlement {
  const [longest] = liveGrants(answer, now);
  return {
    plus: longest !== undefined,
    productId: longest?.productId ?? null,
    expiresAt: longest?.expiresAt ?? null,
    grants: answer.grants,
    answeredAt: answer.answeredAt,
  };
}
