import { screen } from "@testing-library/react-native";

import { MINUTE_MS, SECOND_MS } from "@/domain/time";
import { createSelection, device, isAppShielded, prepareDevice } from "@/test/support/appDevice";
import {
  answerItem,
  answerQuestions,
  endTest,
  getBalance,
  isChoice,
  launchToLessonItem,
  pickApps,
  startTest,
} from "@/test/support/appFlows";
import { launchApp, launchOnboardedApp } from "@/test/support/appLaunch";
import {
  advanceTime,
  enterForeground,
  getAnnouncements,
  getButton,
  getHeading,
  runAndSettle,
  skipTime,
  tapButton,
} from "@/test/support/appScreen";

const REVOKED_TITLE = "Screen Time access is off";

function setAuthorization(status) {
  return runAndSettle(() => device.services.screenTime.setAuthorization(status));
}

async function launchAndRevoke(options) {
  await launchOnboardedApp({ apps: ["clips"], ...options });
  await setAuthorization("denied");
}

async function launchWithUnknownStatus() {
  await prepareDevice({ apps: ["clips"] });
  device.state.screenTime.isColdStarting = true;
  await launchApp();
}

test("revocation shows a banner and marks the restrictions inactive", async () => {
  await launchAndRevoke();
  expect(screen.getByText(REVOKED_TITLE)).toBeOnTheScreen();
  expect(getButton("Restrictions")).toHaveTextContent(/Inactive/);
});

test("Unlock is disabled, with the reason, without authorization", async () => {
  await launchAndRevoke({ balance: 5 });
  expect(getButton("Unlock")).toBeDisabled();
  expect(screen.getByText("Unlocking needs Screen Time access")).toBeOnTheScreen();
});

test("revocation ends a running unlock with its refund", async () => {
  await launchOnboardedApp({ apps: ["clips"], unlockMinutes: 15 });
  await skipTime(4 * MINUTE_MS);
  await setAuthorization("denied");
  expect(getBalance(11)).toBeOnTheScreen();
});

test("Earn keeps working after revocation", async () => {
  await launchAndRevoke();
  await startTest();
  await answerQuestions(1);
  await endTest();
  expect(screen.getByLabelText("New balance: 1 min")).toBeOnTheScreen();
});

test("Learn keeps working after revocation", async () => {
  const { item } = await launchToLessonItem(isChoice);
  await setAuthorization("denied");
  await answerItem(item);
  expect(getHeading("Correct")).toBeOnTheScreen();
});

test("granting access again leads to the picker, without the void tokens", async () => {
  await launchAndRevoke();
  device.state.screenTime.pickerAnswer = createSelection(["chatter"]);
  await tapButton("Allow access");
  expect(screen.queryByText("Clips")).toBeNull();
  await tapButton("Save");
  await tapButton("Not now");
  expect(isAppShielded("chatter")).toBe(true);
  expect(screen.queryByText(REVOKED_TITLE)).toBeNull();
});

test("after a grant in the Settings app, Home asks for the apps again", async () => {
  await launchAndRevoke();
  await setAuthorization("approved");
  expect(screen.getByText("Choose your apps again")).toBeOnTheScreen();
  await pickApps(["chatter"]);
  expect(screen.getByText("Chatter")).toBeOnTheScreen();
});

test("the first status of a cold launch does not flash the banner", async () => {
  await launchWithUnknownStatus();
  await advanceTime(SECOND_MS);
  device.state.screenTime.isColdStarting = false;
  await advanceTime(5 * SECOND_MS);
  // A banner announces itself, so the announcements cover every render.
  expect(getAnnouncements()).toEqual([]);
  expect(getButton("Restrictions")).toHaveTextContent(/1 of 2 apps/);
});

test("a status that stays undetermined shows the banner", async () => {
  await launchWithUnknownStatus();
  await advanceTime(5 * SECOND_MS);
  expect(screen.getByText(REVOKED_TITLE)).toBeOnTheScreen();
});

test("a Screen Time failure is reported on Home until Retry succeeds", async () => {
  await launchOnboardedApp({ apps: ["clips"] });
  jest.spyOn(device.services.screenTime, "applyShield").mockRejectedValueOnce(new Error("XPC"));
  await enterForeground();
  expect(screen.getByText("Your locks couldn’t be checked")).toBeOnTheScreen();
  await tapButton("Retry");
  expect(screen.queryByText("Your locks couldn’t be checked")).toBeNull();
});
