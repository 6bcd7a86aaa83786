import { getErrorCode } from "../serviceError";
import { createBilling } from "./billing";

const SUBSCRIPTION = {
  period: "yearly",
  inTrial: true,
  willRenew: true,
  expiresAtMs: Date.parse("2026-06-22T12:00:00Z"),
  gracePeriodEndsAtMs: null,
};

function createBillingWith(subscription, overrides = {}) {
  return createBilling({
    getStatus: async () => ({ subscription }),
    purchase: async () => subscription,
    syncPurchases: async () => {},
    ...overrides,
  });
}

test("no subscription is Free", async () => {
  expect(await createBillingWith(null).getEntitlement()).toMatchObject({
    plan: "free",
    period: null,
    willRenew: false,
    expiresAt: null,
  });
});

test("an unreachable store rejects getEntitlement instead of reporting Free", async () => {
  const error = Object.assign(new Error("Network error"), { code: "storeUnavailable" });
  const billing = createBillingWith(null, { getStatus: () => Promise.reject(error) });
  expect(await billing.getEntitlement().catch(getErrorCode)).toBe("storeUnavailable");
});

test("a purchase resolves to Plus", async () => {
  expect(await createBillingWith(SUBSCRIPTION).purchase("unlatch.plus.yearly")).toMatchObject({
    plan: "plus",
    period: "yearly",
    inTrial: true,
    expiresAt: "2026-06-22T12:00:00.000Z",
  });
});

test("billing grace extends expiresAt", async () => {
  const gracePeriodEndsAtMs = Date.parse("2026-07-08T12:00:00Z");
  const billing = createBillingWith({ ...SUBSCRIPTION, gracePeriodEndsAtMs });
  expect((await billing.getEntitlement()).expiresAt).toBe("2026-07-08T12:00:00.000Z");
});

test("restore reads the entitlement after synchronizing", async () => {
  let subscription = null;
  const billing = createBilling({
    getStatus: async () => ({ subscription }),
    syncPurchases: async () => (subscription = SUBSCRIPTION),
  });
  expect(await billing.restore()).toMatchObject({ plan: "plus" });
});

test("restore resolves to null when there is nothing to restore", async () => {
  expect(await createBillingWith(null).restore()).toBeNull();
});

test("a dismissed sign-in rejects restore with purchaseCancelled", async () => {
  const error = Object.assign(new Error("Cancelled"), { code: "purchaseCancelled" });
  const billing = createBillingWith(null, { syncPurchases: () => Promise.reject(error) });
  expect(await billing.restore().catch(getErrorCode)).toBe("purchaseCancelled");
});
