export type Plan = "free" | "plus";
export type BillingPeriod = "monthly" | "yearly";

export interface Entitlement {
  plan: Plan;
  period: BillingPeriod | null;
  inTrial: boolean;
  /** False on Free, and on Plus after the user has cancelled the renewal. */
  willRenew: boolean;
  /** The later of the subscription's expiry and the end of its billing grace period. */
  expiresAt: string | null;
  lastCheckedAt: string;
}

export interface Offer {
  id: string;
  period: BillingPeriod;
  /** The localized price, as the App Store formats it. */
  priceText: string;
  /** The price in the storefront's currency, used only to compare offers. */
  price: number;
  /** The length of the free trial, or null if the user is not eligible for one. */
  trialDays: number | null;
}

export interface CachedEntitlement extends Entitlement {
  /** The latest wall-clock time seen since the App Store's latest response. */
  latestSeenAt: string;
}
