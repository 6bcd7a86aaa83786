import type { ActiveSubscription, BillingModule } from "@/modules/system-services/types";
import type { Entitlement } from "@/types/entitlement";

import type { Billing } from "../billing";
import { translateErrors } from "./nativeErrors";

function toEntitlement(subscription: ActiveSubscription | null): Entitlement {
  const lastCheckedAt = new Date().toISOString();
  if (!subscription) {
    return {
      plan: "free",
      period: null,
      inTrial: false,
      willRenew: false,
      expiresAt: null,
      lastCheckedAt,
    };
  }
  const { period, inTrial, willRenew, expiresAtMs, gracePeriodEndsAtMs } = subscription;
  const expiresAt = new Date(Math.max(expiresAtMs, gracePeriodEndsAtMs ?? 0)).toISOString();
  return { plan: "plus", period, inTrial, willRenew, expiresAt, lastCheckedAt };
}

export function createBilling(billingModule: BillingModule): Billing {
  async function getEntitlement(): Promise<Entitlement> {
    const { subscription } = await translateErrors(billingModule.getStatus(), "storeUnavailable");
    return toEntitlement(subscription);
  }

  return {
    getOffers: () => translateErrors(billingModule.getOffers(), "storeUnavailable"),
    async purchase(offerId) {
      return toEntitlement(
        await translateErrors(billingModule.purchase(offerId), "purchaseRefused"),
      );
    },
    async restore() {
      await translateErrors(billingModule.syncPurchases(), "storeUnavailable");
      const entitlement = await getEntitlement();
      return entitlement.plan === "plus" ? entitlement : null;
    },
    getEntitlement,
    showManageSubscriptions: () => translateErrors(billingModule.showManageSubscriptions()),
    subscribe(listener) {
      const subscription = billingModule.addListener("onSubscriptionChange", () => listener());
      return () => subscription.remove();
    },
  };
}
