import { screen } from "@testing-library/react-native";

import { DAY_MS, MINUTE_MS } from "@/domain/time";
import { SETTINGS_URL } from "@/test/fakes/application.fake";
import { device } from "@/test/support/appDevice";
import { getBalance, openPlan, pickApps } from "@/test/support/appFlows";
import { launchOnboardedApp } from "@/test/support/appLaunch";
import { enterForeground, setSwitch, tapButton, tapTab } from "@/test/support/appScreen";

function getDeliveryDelayMs(notificationId) {
  const notification = device.state.notifications.scheduled[notificationId];
  return notification ? notification.deliveryMs - Date.now() : null;
}

async function launchWithPermission(permission, options) {
  device.state.notifications.permission = permission;
  await launchOnboardedApp(options);
}

async function saveFirstRestrictions() {
  await launchOnboardedApp();
  await tapButton("Restrictions");
  await pickApps(["clips"]);
  await tapButton("Save");
}

test("the first save of restrictions gives the reason, then asks for permission", async () => {
  await saveFirstRestrictions();
  expect(screen.getByText(/^A notification takes you from a locked app/)).toBeOnTheScreen();
  expect(device.state.notifications.permission).toBe("undetermined");
  await tapButton("Allow notifications");
  expect(device.state.notifications.permission).toBe("granted");
  expect(getBalance(0)).toBeOnTheScreen();
});

test("“Not now” shows no system prompt, and a later save does not ask again", async () => {
  await saveFirstRestrictions();
  await tapButton("Not now");
  await tapButton("Restrictions");
  await pickApps(["clips", "chatter"]);
  await tapButton("Save");
  expect(getBalance(0)).toBeOnTheScreen();
  expect(device.state.notifications.permission).toBe("undetermined");
});

test("an unlock schedules a warning a minute before the relock, and End early cancels it", async () => {
  await launchWithPermission("granted", { apps: ["clips"], balance: 5 });
  await tapButton("Unlock");
  await tapButton("Unlock for 5 minutes");
  expect(getDeliveryDelayMs("relockWarning")).toBe(4 * MINUTE_MS);
  await tapButton("End early");
  expect(getDeliveryDelayMs("relockWarning")).toBeNull();
});

test("the toggle governs the relock warning and the trial reminder", async () => {
  await launchWithPermission("granted", { plan: "plus", apps: ["clips"], unlockMinutes: 5 });
  await tapTab("Settings");
  await setSwitch("Notifications", false);
  expect(device.state.notifications.scheduled).toEqual({});
  await setSwitch("Notifications", true);
  expect(getDeliveryDelayMs("relockWarning")).toBe(4 * MINUTE_MS);
  expect(getDeliveryDelayMs("trialReminder")).toBe(5 * DAY_MS);
});

test("the toggle is off until the system has granted permission", async () => {
  await launchOnboardedApp();
  await tapTab("Settings");
  expect(screen.getByRole("switch", { name: "Notifications" })).not.toBeChecked();
  await setSwitch("Notifications", true);
  expect(screen.getByRole("switch", { name: "Notifications" })).toBeChecked();
});

test("when iOS has notifications off, the row says so and opens the Settings app", async () => {
  await launchWithPermission("granted");
  await tapTab("Settings");
  device.state.notifications.permission = "denied";
  await enterForeground();
  await tapButton(/^Off in iOS Settings/);
  expect(device.state.application.lastOpenedUrl).toBe(SETTINGS_URL);
});

test("Plan promises the trial reminder once it can be delivered, and it is scheduled", async () => {
  await launchOnboardedApp();
  await openPlan();
  expect(screen.queryByText("Reminder")).toBeNull();
  await tapButton("Remind me before I’m charged");
  expect(screen.getByText("Reminder")).toBeOnTheScreen();
  await tapButton("Subscribe");
  expect(getDeliveryDelayMs("trialReminder")).toBe(5 * DAY_MS);
});

test("Plan promises no reminder when iOS has notifications off", async () => {
  await launchWithPermission("denied");
  await openPlan();
  expect(screen.getByText("First charge")).toBeOnTheScreen();
  expect(screen.queryByText(/^Remind/)).toBeNull();
});
