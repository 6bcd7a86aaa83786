import { screen } from "@testing-library/react-native";

import licenseNotices from "@/app/settings/licenseNotices.json";
import appConfig from "@/app.json";
import { device, isAppShielded, prepareDevice } from "@/test/support/appDevice";
import { answerItem, getBalance, isChoice, launchToLessonItem } from "@/test/support/appFlows";
import { launchApp, launchOnboardedApp, relaunchApp } from "@/test/support/appLaunch";
import { getButton, getHeading, setSwitch, tapButton, tapTab } from "@/test/support/appScreen";

async function launchToSettings(options) {
  await launchOnboardedApp(options);
  await tapTab("Settings");
}

async function resetProgress() {
  await tapTab("Settings");
  await tapButton("Reset progress");
  await tapButton("Reset everything");
}

test("Settings shows the plan and the version, and leads to Restrictions", async () => {
  await launchToSettings({ apps: ["clips"] });
  expect(getButton("Free plan")).toBeOnTheScreen();
  expect(screen.getByText(`Unlatch ${appConfig.expo.version}`)).toBeOnTheScreen();
  await tapButton("Restrictions");
  expect(getButton("Remove app 1")).toBeOnTheScreen();
});

test("Privacy says what is stored and what can leave the phone", async () => {
  await launchToSettings();
  await tapButton("Privacy");
  expect(getHeading("Stays on this iPhone")).toBeOnTheScreen();
  expect(getHeading("Can leave this iPhone")).toBeOnTheScreen();
});

test("consent to send recordings can be withdrawn under Privacy", async () => {
  const actions = await prepareDevice();
  await actions.setSpeechNetworkConsent("de-DE", true);
  await launchApp();
  await tapTab("Settings");
  await tapButton("Privacy");
  await setSwitch("Send German recordings to Apple", false);
  expect(screen.getByRole("switch", { name: /German/ })).not.toBeChecked();
});

test("a license notice opens in full", async () => {
  const [{ name, text }] = licenseNotices;
  await launchToSettings();
  await tapButton("Licenses");
  await tapButton(name);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test("Reset progress asks first, and declining keeps the balance", async () => {
  await launchToSettings({ balance: 5 });
  await tapButton("Reset progress");
  await tapButton("Keep my progress");
  await tapTab("Home");
  expect(getBalance(5)).toBeOnTheScreen();
});

test("a reset clears the history, the streak, the lessons and the reviews", async () => {
  const { item } = await launchToLessonItem(isChoice, { balance: 5 });
  await answerItem(item, false);
  await tapButton("Close lesson");
  await tapTab("Progress");
  await resetProgress();
  await tapTab("Progress");
  expect(getHeading("No history yet")).toBeOnTheScreen();
  expect(screen.getByLabelText("Day streak: 0")).toBeOnTheScreen();
  expect(getButton("Review")).not.toHaveTextContent(/due/);
  await tapTab("Home");
  expect(getBalance(0)).toBeOnTheScreen();
  expect(getHeading("Start learning")).toBeOnTheScreen();
});

test("a reset keeps the plan, the restrictions and the settings", async () => {
  device.state.notifications.permission = "granted";
  await launchToSettings({ plan: "plus", apps: ["clips"] });
  await setSwitch("Notifications", false);
  await resetProgress();
  await relaunchApp();
  await tapTab("Settings");
  expect(getButton("Unlatch Plus")).toBeOnTheScreen();
  expect(getButton("Restrictions")).toHaveTextContent(/1 app/);
  expect(screen.getByRole("switch", { name: "Notifications" })).not.toBeChecked();
});

test("a reset during an unlock warns, then ends it with no refund and relocks", async () => {
  await launchToSettings({ apps: ["clips"], balance: 5, unlockMinutes: 15 });
  await tapButton("Reset progress");
  expect(screen.getByText(/unlock ends now, with no minutes back/)).toBeOnTheScreen();
  await tapButton("Reset everything");
  expect(isAppShielded("clips")).toBe(true);
  await tapTab("Home");
  expect(getBalance(0)).toBeOnTheScreen();
});
