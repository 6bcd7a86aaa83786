import { EMPTY_SELECTION } from "@/domain/restrictions";
import { SECOND_MS } from "@/domain/time";
import { earnUntil, finishTest, START_MS } from "@/test/support/storeDriver";
import { ALL, CLIPS, failNextCall, killAtCall, setUpStore } from "@/test/support/storeHarness";

describe("startUnlock", () => {
  test("charges the minutes and opens every restricted app", async () => {
    const app = await setUpStore({ balance: 10 });
    expect(await app.actions.startUnlock(ALL, 5)).toBe("started");
    expect(app.document.balance).toBe(5);
    expect([app.isShielded("clips"), app.isShielded("chatter")]).toEqual([false, false]);
  });

  test("an unlock of one app leaves the others shielded", async () => {
    const app = await setUpStore({ balance: 5 });
    await app.actions.startUnlock(CLIPS, 5);
    expect([app.isShielded("clips"), app.isShielded("chatter")]).toEqual([false, true]);
  });

  test("the shield shows the balance after the charge", async () => {
    const app = await setUpStore({ balance: 8 });
    await app.actions.startUnlock(ALL, 5);
    expect(app.device.state.screenTime.shieldBalance).toBe(3);
  });

  test("the whole balance may be as little as 1 minute", async () => {
    const app = await setUpStore({ balance: 1 });
    expect(await app.actions.startUnlock(ALL, 1)).toBe("started");
    expect(app.document.balance).toBe(0);
  });

  test.each([6, 0, -5, 1.5, NaN])(
    "a duration of %p at a balance of 5 is refused",
    async (minutes) => {
      const app = await setUpStore({ balance: 5 });
      expect(await app.actions.startUnlock(ALL, minutes)).toBe("invalidRequest");
      expect([app.document.balance, app.isShielded()]).toEqual([5, true]);
    },
  );

  test("a target that is not restricted is refused", async () => {
    const app = await setUpStore({ balance: 5 });
    expect(await app.actions.startUnlock({ kind: "app", token: "arcade" }, 5)).toBe(
      "invalidRequest",
    );
  });

  test("is disabled at a balance of 0", async () => {
    const app = await setUpStore();
    expect(await app.actions.startUnlock(ALL, 5)).toBe("noBalance");
  });

  test("is disabled with nothing restricted", async () => {
    const app = await setUpStore({ balance: 5 });
    await app.actions.saveRestrictions(EMPTY_SELECTION);
    expect(await app.actions.startUnlock(ALL, 5)).toBe("nothingRestricted");
  });

  test("is disabled without authorization", async () => {
    const app = await setUpStore({ balance: 5 });
    app.services.screenTime.setAuthorization("denied");
    expect(await app.actions.startUnlock(ALL, 5)).toBe("unauthorized");
  });

  test("only one unlock is active at a time, so a double call charges once", async () => {
    const app = await setUpStore({ balance: 10 });
    const results = await Promise.all([
      app.actions.startUnlock(ALL, 5),
      app.actions.startUnlock(ALL, 5),
    ]);
    expect(results).toEqual(["started", "alreadyUnlocked"]);
    expect(app.document.balance).toBe(5);
  });

  test.each([
    ["2027-01-11T23:58:00.000Z", 15, "2027-01-12T00:13:00.000Z"],
    ["2027-01-12T00:01:00.000Z", 5, "2027-01-12T00:06:00.000Z"],
  ])("an unlock at %s of %i minutes ends at %s", async (startAt, minutes, endAt) => {
    const app = await setUpStore({ balance: 15 });
    app.services.clock.advance(Date.parse(startAt) - START_MS);
    await app.actions.startUnlock(ALL, minutes);
    expect(app.device.state.screenTime.unlock.endAtMs).toBe(Date.parse(endAt));
  });

  test("if the relock cannot be scheduled, nothing opens and nothing is charged", async () => {
    const app = await setUpStore({ balance: 5 });
    const { document } = app;
    app.device.state.screenTime.failsToSchedule = true;
    await expect(app.actions.startUnlock(ALL, 5)).rejects.toMatchObject({
      code: "relockNotScheduled",
    });
    expect(app.document).toEqual(document);
    expect(app.isShielded()).toBe(true);
  });

  test("if the charge cannot be written, nothing opens and the relock is cancelled", async () => {
    const app = await setUpStore({ balance: 5 });
    app.setDiskFull(true);
    await expect(app.actions.startUnlock(ALL, 5)).rejects.toMatchObject({ code: "storageFailed" });
    expect([app.document.balance, app.isShielded()]).toEqual([5, true]);
    expect(app.device.state.screenTime.unlock.endedAt).not.toBeNull();
  });

  test("if the lift fails, the charge is refunded in full", async () => {
    const app = await setUpStore({ balance: 5 });
    failNextCall(app.services.screenTime, "clearShield");
    await expect(app.actions.startUnlock(ALL, 5)).rejects.toThrow();
    expect(app.document).toMatchObject({ balance: 5, activeUnlock: null });
    expect(app.isShielded()).toBe(true);
  });

  test("a kill before the lift is refunded in full, however late the next launch is", async () => {
    const app = await setUpStore({ balance: 5 });
    const killed = killAtCall(app.services.screenTime, "clearShield");
    void app.actions.startUnlock(ALL, 5);
    await killed;
    app.advanceMinutes(60);
    await app.relaunch();
    expect(app.document.ledger.map(({ minutes }) => minutes)).toEqual([5, -5, 5]);
  });

  test("a kill before the charge leaves no relock pending after the next launch", async () => {
    const app = await setUpStore({ balance: 5 });
    const killed = killAtCall(app.services.storage, "write");
    void app.actions.startUnlock(ALL, 5);
    await killed;
    await app.relaunch();
    expect(app.document.balance).toBe(5);
    expect(app.device.state.screenTime.unlock.endedAt).not.toBeNull();
  });
});

describe("endUnlockEarly", () => {
  test.each([
    ["11:00", 240, 11],
    ["10:59", 241, 10],
    ["0:59", 841, 0],
  ])(
    "at %s refunds the whole minutes and relocks",
    async (_countdown, elapsedSeconds, expected) => {
      const app = await setUpStore({ balance: 15 });
      await app.actions.startUnlock(ALL, 15);
      app.services.clock.advance(elapsedSeconds * SECOND_MS);
      expect(await app.actions.endUnlockEarly()).toEqual({
        unusedMinutes: expected,
        creditedMinutes: expected,
      });
      expect([app.document.balance, app.isShielded()]).toEqual([expected, true]);
    },
  );

  test("a double call refunds once", async () => {
    const app = await setUpStore({ balance: 5 });
    await app.actions.startUnlock(ALL, 5);
    const refunds = await Promise.all([app.actions.endUnlockEarly(), app.actions.endUnlockEarly()]);
    expect([refunds[1], app.document.balance]).toEqual([null, 5]);
  });

  test("the 600-minute cap applies to refunds, and the result says what was credited", async () => {
    const app = await setUpStore({ balance: 600 });
    await app.actions.startUnlock(ALL, 15);
    await earnUntil(app.store, 596);
    expect(await app.actions.endUnlockEarly()).toEqual({ unusedMinutes: 15, creditedMinutes: 4 });
    expect(app.document.balance).toBe(600);
  });

  test("a lost refund write is refunded from the system's end time, and nothing reopens", async () => {
    const app = await setUpStore({ balance: 15 });
    await app.actions.startUnlock(ALL, 15);
    app.advanceMinutes(4);
    app.setDiskFull(true);
    await expect(app.actions.endUnlockEarly()).rejects.toMatchObject({ code: "storageFailed" });
    app.setDiskFull(false);
    app.advanceMinutes(5);
    await app.relaunch();
    expect([app.document.balance, app.isShielded()]).toEqual([11, true]);
  });

  test("if the system cannot end the unlock, nothing is refunded", async () => {
    const app = await setUpStore({ balance: 5 });
    await app.actions.startUnlock(ALL, 5);
    failNextCall(app.services.screenTime, "endUnlock");
    await expect(app.actions.endUnlockEarly()).rejects.toThrow();
    expect(app.document).toMatchObject({ balance: 0, activeUnlock: { status: "active" } });
  });

  test("minutes earned during the unlock are kept beside the refund", async () => {
    const app = await setUpStore({ balance: 5 });
    await app.actions.startUnlock(ALL, 5);
    await Promise.all([finishTest(app.store), app.actions.endUnlockEarly()]);
    expect(app.document.balance).toBe(10);
  });
});
