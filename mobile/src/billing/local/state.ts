import { FULL_DAY, HOUR } from '@hcs/core/plan/entitlement';
import type { ProductId } from '@hcs/core/plan/entitlement';

/** One more than a family group can hold. */
export const ACCOUNT_IDS = ['Alex', 'Sam', 'Mia', 'Noor', 'Kim', 'Leo', 'Eva'] as const;
export type AccountId = (typeof ACCOUNT_IDS)[number];

export const ORGANISER: AccountId = 'Alex';
export const FAMILY_SEATS = 6;
export const TRIAL_DAYS = 7;
export const SHARING_DELAY = HOUR;
export const GRACE_PERIOD = 16 * FULL_DAY;
export const RETRY_PERIOD = 60 * FULL_DAY;

export const PRICES: Record<ProductId, string> = { monthly: '$2.99', yearly: '$19.99', lifetime: '$39.99' };

export const MEMBERSHIPS = ['member', 'invited', 'outside'] as const;
export type Membership = (typeof MEMBERSHIPS)[number];

export const ACCOUNT_SWITCHES = [
  'sharesPurchases',
  'hidesApp',
  'abroad',
  'paymentFails',
  'askToBuy',
] as const;
export type AccountSwitch = (typeof ACCOUNT_SWITCHES)[number];

export const STORE_SWITCHES = ['outage', 'familySharing', 'organiserSharesPayment'] as const;
export type StoreSwitch = (typeof STORE_SWITCHES)[number];

export const CHECKOUTS = ['succeeds', 'cancelled', 'fails'] as const;
export type Checkout = (typeof CHECKOUTS)[number];

export interface Account extends Record<AccountSwitch, boolean> {
  membership: Membership;
  usedTrial: boolean;
}

/** Times here and below are milliseconds since the epoch. */
export interface Purchase {
  id: string;
  buyer: AccountId;
  productId: ProductId;
  /** Null for Lifetime. */
  periodEnd: number | null;
  trial: boolean;
  renews: boolean;
  /** The renewal at `periodEnd` failed, and the store is still trying. */
  retrying: boolean;
  refundedAt: number | null;
  /** Relatives get it from this moment. */
  sharedFrom: number;
  /** Those who were not in the group when it was bought get it only through Restore. */
  needsRestore: AccountId[];
  /** The relatives whom it has reached, each with the moment at which they lost it, or null. */
  copies: Partial<Record<AccountId, number | null>>;
}

export interface ApprovalRequest {
  account: AccountId;
  productId: ProductId;
  expiresAt: number;
}

export interface StoreState extends Record<StoreSwitch, boolean> {
  signedIn: AccountId;
  /** How the next purchase ends. It goes back to `succeeds` after one use. */
  checkout: Checkout;
  accounts: Record<AccountId, Account>;
  purchases: Purchase[];
  requests: ApprovalRequest[];
}

function account(membership: Membership, askToBuy = false): Account {
  return {
    membership,
    askToBuy,
    sharesPurchases: true,
    hidesApp: false,
    abroad: false,
    paymentFails: false,
    usedTrial: false,
  };
}

/** Two adults and a child in a family group, and four people outside it. Nobody has bought anything. */
export const NEW_STORE: StoreState = {
  signedIn: ORGANISER,
  checkout: 'succeeds',
  outage: false,
  familySharing: true,
  organiserSharesPayment: true,
  accounts: {
    Alex: account('member'),
    Sam: account('member'),
    Mia: account('member', true),
    Noor: account('outside'),
    Kim: account('outside'),
    Leo: account('outside'),
    Eva: account('outside'),
  },
  purchases: [],
  requests: [],
};

export function withAccount(state: StoreState, id: AccountId, change: Partial<Account>): StoreState {
  return { ...state, accounts: { ...state.accounts, [id]: { ...state.accounts[id], ...change } } };
}

/** An invitation holds a seat too. */
export function seatsTaken(state: StoreState): number {
  return ACCOUNT_IDS.filter((id) => state.accounts[id].membership !== 'outside').length;
}
