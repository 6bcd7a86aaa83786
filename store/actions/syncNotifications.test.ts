import { DAY_MS, MINUTE_MS } from "@/domain/time";
import { START_MS } from "@/test/support/storeDriver";
import { ALL, failNextCall, setUpStore } from "@/test/support/storeHarness";

import { areNotificationsOn } from "./syncNotifications";

async function setUpNotifications(options = { balance: 5 }) {
  const app = await setUpStore(options);
  await app.actions.setNotificationsEnabled(true);
  return { app, scheduled: app.device.state.notifications.scheduled };
}

test("a warning is scheduled one minute before the relock", async () => {
  const { app, scheduled } = await setUpNotifications();
  await app.actions.startUnlock(ALL, 5);
  expect(scheduled.relockWarning.deliveryMs).toBe(START_MS + 4 * MINUTE_MS);
});

test("an unlock of 1 minute has no warning", async () => {
  const { app, scheduled } = await setUpNotifications();
  await app.actions.startUnlock(ALL, 1);
  expect(scheduled).toEqual({});
});

test.each(["endUnlockEarly", "resetProgress"])("%s cancels the warning", async (actionName) => {
  const { app, scheduled } = await setUpNotifications();
  await app.actions.startUnlock(ALL, 5);
  await app.actions[actionName]();
  expect(scheduled).toEqual({});
});

test("End early cancels the warning even if its refund cannot be written", async () => {
  const { app, scheduled } = await setUpNotifications();
  await app.actions.startUnlock(ALL, 5);
  app.setDiskFull(true);
  await expect(app.actions.endUnlockEarly()).rejects.toMatchObject({ code: "storageFailed" });
  expect(scheduled).toEqual({});
});

test("a reminder is scheduled two days before a trial is charged", async () => {
  const { scheduled } = await setUpNotifications({ isPlus: true });
  expect(scheduled.trialReminder.deliveryMs).toBe(START_MS + 5 * DAY_MS);
});

test("cancelling the trial cancels the reminder", async () => {
  const { app, scheduled } = await setUpNotifications({ isPlus: true });
  await app.services.billing.showManageSubscriptions();
  await app.actions.refreshEntitlement();
  expect(scheduled).toEqual({});
});

test("the toggle governs both notifications", async () => {
  const { app, scheduled } = await setUpNotifications({ balance: 5, isPlus: true });
  await app.actions.startUnlock(ALL, 5);
  await app.actions.setNotificationsEnabled(false);
  expect(scheduled).toEqual({});
  await app.actions.setNotificationsEnabled(true);
  expect(Object.keys(scheduled).sort()).toEqual(["relockWarning", "trialReminder"]);
});

test("the toggle reflects the system permission", async () => {
  const { app } = await setUpNotifications();
  expect(areNotificationsOn(app.state)).toBe(true);
  app.device.state.notifications.permission = "denied";
  await app.actions.syncShield();
  expect(areNotificationsOn(app.state)).toBe(false);
});

test("a notification that cannot be scheduled does not fail the unlock", async () => {
  const { app } = await setUpNotifications();
  failNextCall(app.services.notifications, "schedule");
  expect(await app.actions.startUnlock(ALL, 5)).toBe("started");
});
