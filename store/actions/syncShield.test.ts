import { MINUTE_MS } from "@/domain/time";
import { getRemainingMs } from "@/domain/unlockTime";
import { finishTest, selectApps } from "@/test/support/storeDriver";
import { ALL, failNextCall, setUpStore } from "@/test/support/storeHarness";

import { AUTHORIZATION_DELAY_MS } from "./syncShield";

/** Returns an app that is 4 minutes into an unlock of 15, with a balance of 0. */
async function setUpUnlock() {
  const app = await setUpStore({ balance: 15 });
  await app.actions.startUnlock(ALL, 15);
  app.advanceMinutes(4);
  return app;
}

function getRemainingMinutes(app) {
  return getRemainingMs(app.document.activeUnlock, app.services.clock.read()) / MINUTE_MS;
}

describe("expiry", () => {
  test("the monitor relocks without the app, and the next launch records the expiry", async () => {
    const app = await setUpUnlock();
    app.advanceMinutes(11);
    expect(app.isShielded()).toBe(true);
    await app.relaunch();
    expect(app.document).toMatchObject({ balance: 0, sessions: [{ status: "expired" }] });
  });

  test("a running unlock survives a relaunch", async () => {
    const app = await setUpUnlock();
    await app.relaunch();
    expect([getRemainingMinutes(app), app.isShielded()]).toEqual([11, false]);
  });

  test("if the monitor misses its callback, the next launch relocks", async () => {
    const app = await setUpUnlock();
    app.device.state.screenTime.missesMonitorCallback = true;
    app.advanceMinutes(20);
    expect(app.isShielded()).toBe(false);
    await app.relaunch();
    expect([app.document.activeUnlock, app.isShielded()]).toEqual([null, true]);
  });

  test("a full disk does not delay the relock, and is reported", async () => {
    const app = await setUpUnlock();
    app.device.state.screenTime.missesMonitorCallback = true;
    app.advanceMinutes(11);
    app.setDiskFull(true);
    await app.actions.syncShield();
    expect([app.state.syncFailure, app.isShielded()]).toEqual(["storageFailed", true]);
  });

  test("an unlock that the system has no record of ends with its refund", async () => {
    const app = await setUpUnlock();
    app.device.state.screenTime.unlock = null;
    await app.relaunch();
    expect([app.document.balance, app.isShielded()]).toEqual([11, true]);
  });
});

describe("clock changes", () => {
  test("setting the clock back an hour, 4 minutes into 15, leaves 11", async () => {
    const app = await setUpUnlock();
    app.services.clock.shiftWallClock(-60 * MINUTE_MS);
    await app.actions.syncShield();
    expect(getRemainingMinutes(app)).toBe(11);
    app.advanceMinutes(11);
    expect(app.isShielded()).toBe(true);
  });

  test("setting the clock back does not raise the refund", async () => {
    const app = await setUpUnlock();
    app.services.clock.shiftWallClock(-60 * MINUTE_MS);
    expect(await app.actions.endUnlockEarly()).toMatchObject({ creditedMinutes: 11 });
  });

  test("a clock moved past the end and back again neither reopens nor refunds", async () => {
    const app = await setUpUnlock();
    app.services.clock.shiftWallClock(60 * MINUTE_MS);
    app.services.clock.shiftWallClock(-60 * MINUTE_MS);
    await app.actions.syncShield();
    expect([app.document.balance, app.isShielded()]).toEqual([0, true]);
  });

  test("if the monitors cannot follow a clock change, the unlock ends with its refund", async () => {
    const app = await setUpUnlock();
    app.device.state.screenTime.failsToSchedule = true;
    app.services.clock.shiftWallClock(-60 * MINUTE_MS);
    await app.actions.syncShield();
    expect([app.document.balance, app.isShielded()]).toEqual([11, true]);
  });

  test("a time zone change does not alter the length", async () => {
    const app = await setUpUnlock();
    app.device.state.clock.utcOffsetMinutes = -60;
    await app.actions.syncShield();
    expect(getRemainingMinutes(app)).toBe(11);
  });

  test("after a reboot the unlock continues on the wall clock", async () => {
    const app = await setUpUnlock();
    app.services.clock.reboot();
    app.advanceMinutes(2);
    await app.relaunch();
    expect([getRemainingMinutes(app), app.isShielded()]).toEqual([9, false]);
  });

  test("after a reboot, a clock earlier than the last time seen ends it with no refund", async () => {
    const app = await setUpUnlock();
    await app.actions.syncShield();
    app.services.clock.reboot();
    app.services.clock.shiftWallClock(-2 * MINUTE_MS);
    await app.relaunch();
    expect(app.document).toMatchObject({ balance: 0, activeUnlock: null });
    expect(app.isShielded()).toBe(true);
  });

  test("a time that only the system has seen counts as the last time seen", async () => {
    const app = await setUpUnlock();
    await app.services.screenTime.getStatus();
    app.services.clock.reboot();
    app.services.clock.shiftWallClock(-2 * MINUTE_MS);
    await app.relaunch();
    expect(app.document).toMatchObject({ balance: 0, activeUnlock: null });
  });
});

describe("authorization", () => {
  test("revocation ends a running unlock with its refund", async () => {
    const app = await setUpUnlock();
    app.services.screenTime.setAuthorization("denied");
    await app.actions.syncShield();
    expect(app.document).toMatchObject({ balance: 11, activeUnlock: null });
  });

  test("revocation marks the restrictions inactive", async () => {
    const app = await setUpStore();
    app.services.screenTime.setAuthorization("denied");
    await app.actions.syncShield();
    expect([app.state.authorization, app.document.restrictions.isActive]).toEqual([
      "denied",
      false,
    ]);
  });

  test("Earn keeps working after a revocation", async () => {
    const app = await setUpStore();
    app.services.screenTime.setAuthorization("denied");
    await app.actions.syncShield();
    await finishTest(app.store);
    expect(app.document.balance).toBe(5);
  });

  test("the status in the first moments of a cold launch is not a revocation", async () => {
    const app = await setUpUnlock();
    app.device.state.screenTime.isColdStarting = true;
    await app.relaunch();
    expect(app.state.authorization).toBe("unknown");
    expect([app.document.restrictions.isActive, app.isShielded()]).toEqual([true, false]);
  });

  test("a status that stays notDetermined after the first moments is a revocation", async () => {
    const app = await setUpStore();
    app.services.screenTime.setAuthorization("notDetermined");
    await app.relaunch();
    app.services.clock.advance(AUTHORIZATION_DELAY_MS);
    await app.actions.syncShield();
    expect([app.state.authorization, app.document.restrictions.isActive]).toEqual([
      "denied",
      false,
    ]);
  });

  test("a call rejected as unauthorized overrides a stale approved status", async () => {
    const app = await setUpStore({ balance: 5 });
    failNextCall(app.services.screenTime, "scheduleRelock", "unauthorized");
    await expect(app.actions.startUnlock(ALL, 5)).rejects.toThrow();
    expect(app.state.authorization).toBe("denied");
  });

  test("a cold launch applies a saved selection without waiting for the status", async () => {
    const app = await setUpStore();
    failNextCall(app.services.screenTime, "applyShield");
    await app.actions.saveRestrictions(selectApps("arcade"));
    app.device.state.screenTime.isColdStarting = true;
    await app.relaunch();
    expect(app.isShielded("arcade")).toBe(true);
  });
});

describe("failures", () => {
  test("a failure is published, and the next successful sync clears it", async () => {
    const app = await setUpStore();
    failNextCall(app.services.screenTime, "getStatus");
    await app.actions.syncShield();
    expect(app.state.syncFailure).toBe("unknown");
    await app.actions.syncShield();
    expect(app.state.syncFailure).toBeNull();
  });

  test("a failure to apply the shield does not hold back a refund", async () => {
    const app = await setUpUnlock();
    await app.services.screenTime.endUnlock();
    failNextCall(app.services.screenTime, "applyShield");
    await app.actions.syncShield();
    expect(app.document.balance).toBe(11);
  });

  test("a Screen Time failure is reported ahead of a storage failure", async () => {
    const app = await setUpUnlock();
    app.advanceMinutes(11);
    app.setDiskFull(true);
    failNextCall(app.services.screenTime, "applyShield");
    await app.actions.syncShield();
    expect(app.state.syncFailure).toBe("unknown");
  });
});
