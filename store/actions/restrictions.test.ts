import { createTestDevice, launchStore, selectApps } from "@/test/support/storeDriver";
import { ALL, failNextCall, setUpStore } from "@/test/support/storeHarness";

const FIVE_APPS = ["clips", "chatter", "snapshots", "arcade", "beats"];
const PLUS_SELECTION = { ...selectApps(...FIVE_APPS), categoryTokens: ["social"] };

async function setUpDowngrade() {
  const app = await setUpStore({ balance: 5, isPlus: true });
  await app.actions.saveRestrictions(PLUS_SELECTION);
  app.services.billing.revokePlus();
  await app.relaunch();
  return app;
}

async function setUpRevocation() {
  const app = await setUpStore();
  app.services.screenTime.setAuthorization("denied");
  await app.actions.syncShield();
  return app;
}

describe("saveRestrictions", () => {
  test("shields what is selected and releases what was dropped", async () => {
    const app = await setUpStore();
    expect(await app.actions.saveRestrictions(selectApps("arcade"))).toBe("saved");
    expect([app.isShielded("arcade"), app.isShielded("clips")]).toEqual([true, false]);
  });

  test.each([
    ["a third app", selectApps("clips", "chatter", "arcade"), "freeAppLimit"],
    ["a category", { ...selectApps(), categoryTokens: ["social"] }, "freeKindLimit"],
    ["a website", { ...selectApps(), webDomainTokens: ["forum"] }, "freeKindLimit"],
  ])("on Free refuses %s and leaves the saved set shielded", async (_name, draft, refusal) => {
    const app = await setUpStore();
    expect(await app.actions.saveRestrictions(draft)).toBe(refusal);
    expect(app.device.state.screenTime.selection).toEqual(selectApps("clips", "chatter"));
  });

  test.each([
    [50, "saved"],
    [51, "systemLimit"],
  ])("on Plus, %i tokens of one kind give %s", async (tokenCount, expected) => {
    const app = await setUpStore({ isPlus: true });
    const tokens = Array.from({ length: tokenCount }, (_, index) => `app-${index}`);
    expect(await app.actions.saveRestrictions(selectApps(...tokens))).toBe(expected);
  });

  test("during an unlock keeps the unlock and its end time", async () => {
    const app = await setUpStore({ balance: 5 });
    await app.actions.startUnlock(ALL, 5);
    const { endAt } = app.document.activeUnlock;
    app.advanceMinutes(1);
    await app.actions.saveRestrictions(selectApps("arcade"));
    expect([app.document.activeUnlock.endAt, app.isShielded("arcade")]).toEqual([endAt, false]);
    app.advanceMinutes(4);
    expect(app.isShielded("arcade")).toBe(true);
  });

  test("a failed write changes neither the saved set nor the shield", async () => {
    const app = await setUpStore();
    app.setDiskFull(true);
    await expect(app.actions.saveRestrictions(selectApps("arcade"))).rejects.toThrow();
    expect([app.document.restrictions.appTokens[0], app.isShielded()]).toEqual(["clips", true]);
  });

  test("a shield that could not be applied is reported, and the next sync applies it", async () => {
    const app = await setUpStore();
    failNextCall(app.services.screenTime, "applyShield");
    await app.actions.saveRestrictions(selectApps("arcade"));
    expect(app.state.syncFailure).toBe("unknown");
    await app.actions.syncShield();
    expect(app.isShielded("arcade")).toBe(true);
  });

  test("rejects without authorization", async () => {
    const app = await setUpRevocation();
    await expect(app.actions.saveRestrictions(selectApps("arcade"))).rejects.toMatchObject({
      code: "unauthorized",
    });
  });
});

describe("after a downgrade with five apps and a category", () => {
  test("everything stays shielded", async () => {
    const app = await setUpDowngrade();
    expect(app.state.plan).toBe("free");
    expect(app.device.state.screenTime.selection).toEqual(PLUS_SELECTION);
  });

  test("everything can be unlocked", async () => {
    const app = await setUpDowngrade();
    await app.actions.startUnlock(ALL, 5);
    expect(FIVE_APPS.filter((token) => app.isShielded(token))).toEqual([]);
  });

  test("removing and saving work while the set is still too large", async () => {
    const app = await setUpDowngrade();
    expect(await app.actions.saveRestrictions(selectApps(...FIVE_APPS.slice(1)))).toBe("saved");
  });

  test("adding is refused until the set fits Free", async () => {
    const { actions } = await setUpDowngrade();
    expect(await actions.saveRestrictions(selectApps("clips", "beats", "headlines"))).toBe(
      "freeAppLimit",
    );
    expect(await actions.saveRestrictions(selectApps("clips", "headlines"))).toBe("saved");
  });
});

describe("requestAuthorization", () => {
  test("resolves to false if the user declines", async () => {
    const device = createTestDevice();
    device.state.screenTime.promptAnswer = "denied";
    const store = await launchStore(device.services);
    expect(await store.actions.requestAuthorization()).toBe(false);
    expect(store.getState().authorization).toBe("denied");
  });

  test("a new grant leaves the old tokens invalid and removes them from the system", async () => {
    const app = await setUpRevocation();
    expect(await app.actions.requestAuthorization()).toBe(true);
    expect([app.document.restrictions.isActive, app.isShielded()]).toEqual([false, false]);
  });

  test("the old tokens are invalid even if the revocation could not be written at first", async () => {
    const app = await setUpStore();
    app.services.screenTime.setAuthorization("denied");
    failNextCall(app.services.storage, "write", "storageFailed");
    await app.actions.syncShield();
    await app.actions.requestAuthorization();
    expect(app.document.restrictions.isActive).toBe(false);
  });

  test("a new grant does not resume an unlock that the revocation failed to end", async () => {
    const app = await setUpStore({ balance: 5 });
    await app.actions.startUnlock(ALL, 5);
    app.services.screenTime.setAuthorization("denied");
    failNextCall(app.services.screenTime, "endUnlock");
    await app.actions.syncShield();
    await app.actions.requestAuthorization();
    expect(app.document).toMatchObject({ balance: 5, activeUnlock: null });
  });

  test("saving after a new grant shields again", async () => {
    const app = await setUpRevocation();
    await app.actions.requestAuthorization();
    await app.actions.saveRestrictions(selectApps("clips"));
    expect([app.document.restrictions.isActive, app.isShielded()]).toEqual([true, true]);
  });
});
