import { DAY_MS, SECOND_MS } from "@/domain/time";
import { ALL, failNextCall, setUpStore } from "@/test/support/storeHarness";

import { startSyncing } from "./startSyncing";

async function startApp(app) {
  const stopSyncing = startSyncing(app.store, app.services);
  await jest.advanceTimersByTimeAsync(0);
  return stopSyncing;
}

/** Returns a running app whose unlock has just expired without a monitor callback. */
async function setUpMissedCallback() {
  const app = await setUpStore({ balance: 5 });
  const stopSyncing = await startApp(app);
  await app.actions.startUnlock(ALL, 5);
  app.device.state.screenTime.missesMonitorCallback = true;
  app.advanceMinutes(5);
  return { app, stopSyncing };
}

test("if the monitor misses its callback, the countdown's expiry relocks", async () => {
  const { app } = await setUpMissedCallback();
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  expect([app.document.activeUnlock, app.isShielded()]).toEqual([null, true]);
});

test("if the monitor misses its callback, the next foreground relocks", async () => {
  const { app } = await setUpMissedCallback();
  app.services.application.enterForeground();
  await jest.advanceTimersByTimeAsync(0);
  expect(app.isShielded()).toBe(true);
});

test("a relock that fails at expiry is retried", async () => {
  const { app } = await setUpMissedCallback();
  failNextCall(app.services.screenTime, "getStatus");
  await jest.advanceTimersByTimeAsync(2 * SECOND_MS);
  expect([app.state.syncFailure, app.isShielded()]).toEqual([null, true]);
});

test("nothing syncs after the stop function is called", async () => {
  const { app, stopSyncing } = await setUpMissedCallback();
  stopSyncing();
  app.services.application.enterForeground();
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  expect(app.document.activeUnlock).not.toBeNull();
});

test("a revocation is seen when the system reports it", async () => {
  const app = await setUpStore();
  await startApp(app);
  app.services.screenTime.setAuthorization("denied");
  await jest.advanceTimersByTimeAsync(0);
  expect(app.state.authorization).toBe("denied");
});

test("a cold-launch status is polled until it is known", async () => {
  const app = await setUpStore();
  app.device.state.screenTime.isColdStarting = true;
  await app.relaunch();
  await startApp(app);
  app.device.state.screenTime.isColdStarting = false;
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  expect(app.state.authorization).toBe("approved");
});

test("today advances at midnight", async () => {
  const app = await setUpStore();
  await startApp(app);
  const { today } = app.state;
  app.services.clock.advance(DAY_MS);
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  expect(app.state.today).toBe(today + 1);
});

test("Plus starts when a pending purchase is approved", async () => {
  const app = await setUpStore();
  await startApp(app);
  app.services.billing.grantPlus();
  await jest.advanceTimersByTimeAsync(0);
  expect(app.state.plan).toBe("plus");
});

test.each([
  ["launch", startApp],
  ["foreground", (app) => app.services.application.enterForeground()],
  ["reconnection", (app) => app.device.setAirplaneMode(false)],
])("the entitlement is refreshed on %s", async (name, triggerRefresh) => {
  const app = await setUpStore({ isPlus: true });
  if (name !== "launch") await startApp(app);
  app.device.state.billing.subscription = null;
  await triggerRefresh(app);
  await jest.advanceTimersByTimeAsync(0);
  expect(app.state.plan).toBe("free");
});
