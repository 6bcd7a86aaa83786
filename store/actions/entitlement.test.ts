import { DAY_MS } from "@/domain/time";
import { finishTest, PLUS_CHOICE, selectApps } from "@/test/support/storeDriver";
import { failNextCall, setUpStore } from "@/test/support/storeHarness";

/** The trial's 7 days and the 3 days of grace. */
const CACHE_LIFETIME_MS = 10 * DAY_MS;
const SLOW_DELAY_MS = 3_000;

async function setUpOfflinePlus(elapsedMs) {
  const app = await setUpStore({ isPlus: true });
  app.device.setAirplaneMode(true);
  app.services.clock.advance(elapsedMs);
  return app;
}

describe("the cache", () => {
  test.each([
    [0, "plus"],
    [1, "free"],
  ])("offline, %i ms after expiresAt plus 3 days, the plan is %s", async (excessMs, expected) => {
    const app = await setUpOfflinePlus(CACHE_LIFETIME_MS + excessMs);
    await app.relaunch();
    expect(app.state.plan).toBe(expected);
  });

  test("setting the clock back does not extend it", async () => {
    const app = await setUpOfflinePlus(CACHE_LIFETIME_MS + 1);
    await app.relaunch();
    app.services.clock.shiftWallClock(-5 * DAY_MS);
    await app.relaunch();
    expect(app.state.plan).toBe("free");
  });

  test("the start action sees an expiry that no refresh has seen", async () => {
    const app = await setUpOfflinePlus(CACHE_LIFETIME_MS + 1);
    expect(await app.actions.startEarnTest(PLUS_CHOICE)).toEqual({ status: "plusRequired" });
  });

  test("the save action sees an expiry that no refresh has seen", async () => {
    const app = await setUpOfflinePlus(CACHE_LIFETIME_MS + 1);
    expect(await app.actions.saveRestrictions(selectApps("a", "b", "c"))).toBe("freeAppLimit");
  });

  test("setting the clock back does not undo an expiry that the start action saw", async () => {
    const app = await setUpOfflinePlus(CACHE_LIFETIME_MS + 1);
    await app.actions.startEarnTest(PLUS_CHOICE);
    app.services.clock.shiftWallClock(-5 * DAY_MS);
    await app.actions.refreshEntitlement();
    await app.relaunch();
    expect(app.state.plan).toBe("free");
  });

  test("a renewal restores Plus when the connection returns", async () => {
    const app = await setUpOfflinePlus(CACHE_LIFETIME_MS + 1);
    await app.relaunch();
    app.device.setAirplaneMode(false);
    await app.actions.refreshEntitlement();
    expect(app.state.plan).toBe("plus");
  });

  test("online, a refund takes effect at once", async () => {
    const app = await setUpStore({ isPlus: true });
    app.services.billing.revokePlus();
    await app.actions.refreshEntitlement();
    expect(app.state.plan).toBe("free");
  });

  test("online, an expiry takes effect with no grace period", async () => {
    const app = await setUpStore({ isPlus: true });
    app.device.state.billing.subscription.willRenew = false;
    app.services.clock.advance(7 * DAY_MS);
    await app.actions.refreshEntitlement();
    expect(app.state.plan).toBe("free");
  });

  test("it holds on a store error", async () => {
    const app = await setUpStore({ isPlus: true });
    failNextCall(app.services.billing, "getEntitlement", "storeUnavailable");
    await app.actions.refreshEntitlement();
    expect(app.state.plan).toBe("plus");
  });

  test("it holds against a Free answer that StoreKit gives offline", async () => {
    const app = await setUpStore({ isPlus: true });
    app.services.network.setOnline(false);
    app.device.state.billing.isSynchronized = false;
    await app.actions.refreshEntitlement();
    expect(app.state.plan).toBe("plus");
  });
});

describe("purchasePlan", () => {
  test("starts Plus with its trial", async () => {
    const app = await setUpStore();
    await app.actions.purchasePlan("yearly");
    expect(app.state).toMatchObject({
      plan: "plus",
      entitlement: { period: "yearly", inTrial: true },
    });
  });

  test.each([
    [{ offline: true }, "storeUnavailable"],
    [{ refuse: true }, "purchaseRefused"],
    [{ sheetAnswer: "cancel" }, "purchaseCancelled"],
    [{ sheetAnswer: "askToBuy" }, "purchasePending"],
  ])("with %j rejects with %s and leaves the plan unchanged", async (switches, code) => {
    const app = await setUpStore();
    Object.assign(app.device.state.billing, switches);
    await expect(app.actions.purchasePlan("monthly")).rejects.toMatchObject({ code });
    expect(app.state.plan).toBe("free");
  });

  test("a slow store delays no other action", async () => {
    const app = await setUpStore();
    app.device.state.billing.slow = true;
    const purchase = app.actions.purchasePlan("monthly");
    await finishTest(app.store);
    expect([app.document.balance, app.state.plan]).toEqual([5, "free"]);
    await jest.advanceTimersByTimeAsync(SLOW_DELAY_MS);
    await purchase;
    expect(app.state.plan).toBe("plus");
  });

  test("a slow answer from before the purchase does not replace it", async () => {
    const app = await setUpStore();
    const freeAnswer = await app.services.billing.getEntitlement();
    const lateAnswer = new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS, freeAnswer));
    jest.spyOn(app.services.billing, "getEntitlement").mockReturnValueOnce(lateAnswer);
    const refresh = app.actions.refreshEntitlement();
    await app.actions.purchasePlan("monthly");
    await jest.advanceTimersByTimeAsync(SLOW_DELAY_MS);
    await refresh;
    expect(app.state.plan).toBe("plus");
  });

  test("takes effect on a full disk", async () => {
    const app = await setUpStore();
    app.setDiskFull(true);
    await app.actions.purchasePlan("monthly");
    expect(app.state.plan).toBe("plus");
  });
});

describe("restorePlan", () => {
  test("finds a subscription from another device", async () => {
    const app = await setUpStore();
    app.services.billing.grantPlus();
    app.device.state.billing.isSynchronized = false;
    expect([await app.actions.restorePlan(), app.state.plan]).toEqual([true, "plus"]);
  });

  test("resolves to false if there is nothing to restore", async () => {
    const app = await setUpStore();
    expect([await app.actions.restorePlan(), app.state.plan]).toEqual([false, "free"]);
  });
});
