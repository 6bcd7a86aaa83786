import { screen } from "@testing-library/react-native";

import { ERROR_MESSAGES } from "@/constants/errorMessages";
import { MINUTE_MS, SECOND_MS } from "@/domain/time";
import { device, isAppShielded } from "@/test/support/appDevice";
import { getBalance } from "@/test/support/appFlows";
import { launchOnboardedApp } from "@/test/support/appLaunch";
import {
  advanceTime,
  doubleTapButton,
  doubleTapThrough,
  finishSheetAnimation,
  getButton,
  getRadio,
  getSheetBackdrop,
  queryButton,
  tapButton,
  tapRadio,
} from "@/test/support/appScreen";

const APPS = ["clips", "chatter"];

async function openUnlockSheet(balance, options) {
  await launchOnboardedApp({ apps: APPS, balance, ...options });
  await tapButton("Unlock");
}

test("check 7: Unlock and relock", async () => {
  await openUnlockSheet(10);
  await tapRadio("5 minutes");
  await tapButton("Unlock for 5 minutes");
  expect(screen.getByText("Balance 5 min")).toBeOnTheScreen();
  await advanceTime(5 * MINUTE_MS - SECOND_MS);
  expect(isAppShielded("clips")).toBe(false);
  await advanceTime(SECOND_MS);
  expect(isAppShielded("clips")).toBe(true);
  expect(getBalance(5)).toBeOnTheScreen();
});

test("a duration above the balance is disabled", async () => {
  await openUnlockSheet(12);
  expect(getRadio("10 minutes")).toBeEnabled();
  expect(getRadio("15 minutes")).toBeDisabled();
  expect(getRadio("30 minutes")).toBeDisabled();
});

test.each([
  [1, "1 minute", "1:00"],
  [600, "600 minutes", "10:00:00"],
])("the whole balance of %i can be spent", async (balance, durationText, countdownText) => {
  await openUnlockSheet(balance);
  await tapRadio(`Whole balance, ${durationText}`);
  await tapButton(`Unlock for ${durationText}`);
  expect(screen.getByText(countdownText)).toBeOnTheScreen();
  expect(screen.getByText("Balance 0 min")).toBeOnTheScreen();
});

test.each([
  ["Take a test to earn minutes", { apps: APPS }],
  ["Nothing is locked yet", { balance: 5 }],
])("Unlock is disabled with the reason “%s”", async (reason, options) => {
  await launchOnboardedApp(options);
  expect(getButton("Unlock")).toBeDisabled();
  expect(screen.getByText(reason)).toBeOnTheScreen();
});

test("unlocking one app leaves the other shielded", async () => {
  await openUnlockSheet(10);
  await tapRadio("Only app 2");
  await tapButton("Unlock for 5 minutes");
  expect(APPS.map(isAppShielded)).toEqual([true, false]);
  expect(screen.getByText("Unlocked one app")).toBeOnTheScreen();
});

test("unlocking one category leaves the apps shielded", async () => {
  await openUnlockSheet(10, { plan: "plus", categories: ["social"] });
  await tapRadio("Only category 1");
  await tapButton("Unlock for 5 minutes");
  expect(device.state.screenTime.openTarget).toEqual({ kind: "category", token: "social" });
  expect(isAppShielded("clips")).toBe(true);
});

test("no second unlock is offered while one runs", async () => {
  await launchOnboardedApp({ apps: APPS, balance: 10, unlockMinutes: 5 });
  expect(getButton("End early")).toBeOnTheScreen();
  expect(queryButton("Unlock")).toBeNull();
});

test("a double tap on the sheet's Unlock charges once", async () => {
  await openUnlockSheet(10);
  await doubleTapButton("Unlock for 5 minutes");
  expect(screen.getByText("Balance 5 min")).toBeOnTheScreen();
  expect(screen.queryByText(/already running/)).toBeNull();
});

test("a double tap on Home's Unlock does not close the sheet that it opens", async () => {
  await launchOnboardedApp({ apps: APPS, balance: 10 });
  await doubleTapThrough("Unlock", getSheetBackdrop);
  await finishSheetAnimation();
  expect(getButton("Unlock for 5 minutes")).toBeOnTheScreen();
});

test("the sheet's relock time stays current while it is open", async () => {
  await openUnlockSheet(10);
  expect(screen.getByText(/^Locks again at 10:05/)).toBeOnTheScreen();
  await advanceTime(2 * MINUTE_MS);
  expect(screen.getByText(/^Locks again at 10:07/)).toBeOnTheScreen();
});

test("if the relock cannot be scheduled, nothing opens and nothing is charged", async () => {
  await openUnlockSheet(10);
  device.state.screenTime.failsToSchedule = true;
  await tapButton("Unlock for 5 minutes");
  expect(screen.getByText(ERROR_MESSAGES.relockNotScheduled)).toBeOnTheScreen();
  expect(isAppShielded("clips")).toBe(true);
  expect(getBalance(10)).toBeOnTheScreen();
});
