import { screen } from "@testing-library/react-native";

import { ERROR_MESSAGES } from "@/constants/errorMessages";
import { SECOND_MS } from "@/domain/time";
import { device, prepareDevice } from "@/test/support/appDevice";
import { openPlan, pickApps } from "@/test/support/appFlows";
import { launchApp, launchOnboardedApp } from "@/test/support/appLaunch";
import {
  advanceTime,
  doubleTapButton,
  getButton,
  getHeading,
  getRadio,
  queryButton,
  queryHeading,
  runAndSettle,
  tapButton,
  tapRadio,
} from "@/test/support/appScreen";

async function launchToPlan(billingState = {}) {
  await launchOnboardedApp();
  Object.assign(device.state.billing, billingState);
  await openPlan();
}

async function launchToOfflinePlan() {
  await prepareDevice();
  device.setAirplaneMode(true);
  await launchApp();
  await openPlan();
}

test("check 10: Offline store", async () => {
  await launchToOfflinePlan();
  await tapButton("Retry");
  expect(getHeading("Store unavailable")).toBeOnTheScreen();
  expect(getButton("Retry")).toBeEnabled();
  expect(queryButton("Subscribe")).toBeNull();
});

test("the offers appear by themselves when the connection returns", async () => {
  await launchToOfflinePlan();
  await runAndSettle(() => device.setAirplaneMode(false));
  expect(getButton("Subscribe")).toBeEnabled();
});

test("Retry recovers from an unreachable store", async () => {
  await launchToPlan({ offline: true });
  device.state.billing.offline = false;
  await tapButton("Retry");
  expect(getButton("Subscribe")).toBeEnabled();
});

test("a slow store shows that the prices are loading", async () => {
  await launchToPlan({ slow: true });
  expect(screen.getByLabelText("Loading prices")).toBeOnTheScreen();
  await advanceTime(3 * SECOND_MS);
  expect(getButton("Subscribe")).toBeEnabled();
});

test("the offers show the store's prices, the trial, the saving and the terms", async () => {
  await launchToPlan();
  expect(getRadio("Yearly")).toHaveTextContent(/7-day free trial · Save 49%\$29\.99/);
  await tapRadio("Monthly");
  expect(
    screen.getByText("7 days free, then $4.99 a month. Renews until you cancel."),
  ).toBeOnTheScreen();
});

test("no trial is mentioned to a user who is not eligible", async () => {
  await launchToPlan({ isTrialEligible: false });
  expect(screen.getByText("$29.99 a year. Renews until you cancel.")).toBeOnTheScreen();
  expect(screen.queryByText(/trial|days free|First charge/)).toBeNull();
});

test("Terms and Privacy open", async () => {
  await launchToPlan();
  await tapButton("Terms");
  expect(device.state.application.lastOpenedUrl).toMatch(/^https:\/\/www\.apple\.com\/legal\//);
  await tapButton("Privacy");
  expect(getHeading("Can leave this iPhone")).toBeOnTheScreen();
});

test("a purchase buys the chosen offer and returns to the previous screen", async () => {
  await launchToPlan();
  await tapRadio("Monthly");
  await tapButton("Subscribe");
  expect(getHeading("Settings")).toBeOnTheScreen();
  await tapButton("Unlatch Plus");
  expect(screen.getByText("Monthly plan")).toBeOnTheScreen();
  expect(screen.getByText(/^Free trial ends .*18/)).toBeOnTheScreen();
});

test("a double tap on Subscribe buys once, and a slow purchase shows as busy", async () => {
  await launchToPlan();
  device.state.billing.slow = true;
  await doubleTapButton("Subscribe");
  expect(getButton("Subscribe")).toBeBusy();
  expect(getButton("Restore")).toBeDisabled();
  await advanceTime(6 * SECOND_MS);
  expect(device.state.billing.purchaseCount).toBe(1);
  expect(getButton("Unlatch Plus")).toBeOnTheScreen();
});

test("a purchase that completes after Plan was closed closes nothing else", async () => {
  await launchOnboardedApp();
  await tapButton("Restrictions");
  await pickApps(["clips", "chatter", "arcade"]);
  await tapButton("Upgrade to Plus");
  device.state.billing.slow = true;
  await tapButton("Subscribe");
  await tapButton("Close");
  await advanceTime(3 * SECOND_MS);
  expect(screen.getByText("3 of 50")).toBeOnTheScreen();
  expect(queryHeading("Leave without saving?")).toBeNull();
});

test.each([
  ["purchaseRefused", { refuse: true }],
  ["purchaseCancelled", { sheetAnswer: "cancel" }],
  ["storeUnavailable", { offline: true }],
])("%s shows a message and leaves the plan unchanged", async (errorCode, billingState) => {
  await launchToPlan();
  Object.assign(device.state.billing, billingState);
  await tapButton("Subscribe");
  expect(screen.getByText(ERROR_MESSAGES[errorCode])).toBeOnTheScreen();
  await tapButton("Close");
  expect(getButton("Free plan")).toBeOnTheScreen();
});

test("a pending purchase awaits approval, and Plus starts when it arrives", async () => {
  await launchToPlan({ sheetAnswer: "askToBuy" });
  await tapButton("Subscribe");
  expect(screen.getByText(ERROR_MESSAGES.purchasePending)).toBeOnTheScreen();
  await runAndSettle(device.services.billing.grantPlus);
  expect(getButton("Manage subscription")).toBeOnTheScreen();
});

test("Restore finds a subscription from another device", async () => {
  device.services.billing.grantPlus();
  device.state.billing.isSynchronized = false;
  await launchToPlan();
  await tapButton("Restore");
  expect(screen.getByText("Unlatch Plus is restored.")).toBeOnTheScreen();
  expect(getButton("Unlatch Plus")).toBeOnTheScreen();
});

test("Restore says when there is nothing to restore", async () => {
  await launchToPlan();
  await tapButton("Restore");
  expect(screen.getByText(/has no Unlatch Plus to restore/)).toBeOnTheScreen();
});

test("a subscriber sees the renewal date, and a cancellation in Manage subscription", async () => {
  device.state.billing.isTrialEligible = false;
  await launchOnboardedApp({ plan: "plus" });
  await openPlan();
  expect(screen.getByText(/^Renews .*2028/)).toBeOnTheScreen();
  await tapButton("Manage subscription");
  expect(screen.getByText(/^Ends .*2028/)).toBeOnTheScreen();
});
