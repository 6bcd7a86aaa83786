import { DAY_MS, formatIsoTime } from "@/domain/time";
import type { Billing } from "@/services/billing";
import type { Clock } from "@/services/clock";
import { ServiceError } from "@/services/serviceError";
import { createEmitter } from "@/test/fakes/emitter";
import type { BillingPeriod, Entitlement } from "@/types/entitlement";

const SLOW_DELAY_MS = 3_000;
const TRIAL_DAYS = 7;

const PRODUCTS = {
  monthly: { price: 4.99, durationDays: 30 },
  yearly: { price: 29.99, durationDays: 365 },
};

interface Subscription {
  period: BillingPeriod;
  inTrial: boolean;
  willRenew: boolean;
  expiryMs: number;
}

export interface BillingState {
  offline: boolean;
  refuse: boolean;
  slow: boolean;
  /** What happens on the payment sheet. */
  sheetAnswer: "confirm" | "cancel" | "askToBuy";
  isTrialEligible: boolean;
  subscription: Subscription | null;
  /** False for a subscription from another device, which only Restore finds. */
  isSynchronized: boolean;
  pendingPeriod: BillingPeriod | null;
  purchaseCount: number;
}

export function createBillingState(): BillingState {
  return {
    offline: false,
    refuse: false,
    slow: false,
    sheetAnswer: "confirm",
    isTrialEligible: true,
    subscription: null,
    isSynchronized: true,
    pendingPeriod: null,
    purchaseCount: 0,
  };
}

export function createFakeBilling(state: BillingState, clock: Clock) {
  const changes = createEmitter();

  async function reachStore(): Promise<void> {
    if (state.slow) await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
    if (state.offline) throw new ServiceError("storeUnavailable", "The store is offline.");
  }

  function readEntitlement(): Entitlement {
    const { wallMs } = clock.read();
    const { subscription } = state;
    while (subscription?.willRenew && subscription.expiryMs <= wallMs) {
      subscription.inTrial = false;
      subscription.expiryMs += PRODUCTS[subscription.period].durationDays * DAY_MS;
    }
    const lastCheckedAt = formatIsoTime(wallMs);
    if (!subscription || !state.isSynchronized || subscription.expiryMs <= wallMs) {
      return {
        plan: "free",
        period: null,
        inTrial: false,
        willRenew: false,
        expiresAt: null,
        lastCheckedAt,
      };
    }
    const { expiryMs, ...terms } = subscription;
    return { plan: "plus", ...terms, expiresAt: formatIsoTime(expiryMs), lastCheckedAt };
  }

  function startSubscription(period: BillingPeriod): void {
    const inTrial = state.isTrialEligible;
    const durationDays = inTrial ? TRIAL_DAYS : PRODUCTS[period].durationDays;
    state.subscription = {
      period,
      inTrial,
      willRenew: true,
      expiryMs: clock.read().wallMs + durationDays * DAY_MS,
    };
    state.isTrialEligible = false;
    state.isSynchronized = true;
    state.pendingPeriod = null;
    state.purchaseCount += 1;
  }

  const billing: Billing = {
    subscribe: changes.subscribe,
    async getOffers() {
      await reachStore();
      return (["monthly", "yearly"] as const).map((period) => ({
        id: period,
        period,
        price: PRODUCTS[period].price,
        priceText: `$${PRODUCTS[period].price}`,
        trialDays: state.isTrialEligible ? TRIAL_DAYS : null,
      }));
    },
    async purchase(offerId) {
      await reachStore();
      const period = offerId === "monthly" ? "monthly" : "yearly";
      if (state.refuse)
        throw new ServiceError("purchaseRefused", `The store refused "${offerId}".`);
      if (state.sheetAnswer === "cancel")
        throw new ServiceError("purchaseCancelled", "The sheet was closed.");
      if (state.sheetAnswer === "askToBuy") {
        state.pendingPeriod = period;
        throw new ServiceError("purchasePending", "The purchase awaits approval.");
      }
      startSubscription(period);
      return readEntitlement();
    },
    async restore() {
      await reachStore();
      state.isSynchronized = true;
      const entitlement = readEntitlement();
      return entitlement.plan === "plus" ? entitlement : null;
    },
    async getEntitlement() {
      await reachStore();
      return readEntitlement();
    },
    /** The user turns the renewal off, or on again. */
    async showManageSubscriptions() {
      await reachStore();
      if (state.subscription) state.subscription.willRenew = !state.subscription.willRenew;
    },
  };

  return {
    ...billing,
    /** Starts Plus from outside the app, as the approval of a pending purchase does. */
    grantPlus(): void {
      startSubscription(state.pendingPeriod ?? "yearly");
      changes.emit();
    },
    /** Ends Plus at once, as a refund does. */
    revokePlus(): void {
      state.subscription = null;
      changes.emit();
    },
  };
}
