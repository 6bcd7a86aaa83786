import type { Entitlement, Offer } from "@/types/entitlement";

export interface Billing {
  /** Rejects with `storeUnavailable` if the App Store is unreachable or has no products. */
  getOffers(): Promise<Offer[]>;
  /** Rejects with `purchaseCancelled`, `purchasePending`, `purchaseRefused` or `storeUnavailable`. */
  purchase(offerId: string): Promise<Entitlement>;
  /** Resolves to null if there is nothing to restore. A dismissed sign-in is `purchaseCancelled`. */
  restore(): Promise<Entitlement | null>;
  /** Offline, a device that has not synchronized with the App Store can wrongly report Free. */
  getEntitlement(): Promise<Entitlement>;
  showManageSubscriptions(): Promise<void>;
  /** Calls `listener` on a renewal, an approval or a refund. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
