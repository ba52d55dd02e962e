import type { Entitlement, ProductId } from '@hcs/core/plan/entitlement';

export interface Product {
  id: ProductId;
  /** The full price of a period, as the store formats it. */
  price: string;
  /** Null unless the store says that this account may have a trial. */
  trialDays: number | null;
  /** Every promise of family coverage follows this flag. */
  shareable: boolean;
}

export type PurchaseFailure = 'declined' | 'unreachable' | 'alreadyOwned';

export type PurchaseResult =
  | { outcome: 'bought'; entitlement: Entitlement }
  | { outcome: 'pending' | 'cancelled' }
  | { outcome: 'failed'; reason: PurchaseFailure };

/** An app store. A call that cannot reach it rejects, and never answers "nothing bought" instead. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Always resolves: a store that cannot be reached is a failed purchase. */
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** May ask for a password, so it runs only on a tap. */
  restore(): Promise<Entitlement>;
  /** Worked out afresh from all of the account's grants, which it lists. */
  getEntitlement(): Promise<Entitlement>;
  /**
   * Says that grants or products changed, and not how: the listener reads them all again, so an update
   * that comes twice or late does no harm. Returns the function that stops listening.
   */
  onChange(listener: () => void): () => void;
  /** Opens the store's own page for cancelling and for payment details. */
  manageSubscription(): Promise<void>;
}

/** The part of AsyncStorage that billing uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}
