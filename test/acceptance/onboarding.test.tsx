import { screen } from "@testing-library/react-native";

import { ERROR_MESSAGES } from "@/constants/errorMessages";
import { ServiceError } from "@/services/serviceError";
import { SETTINGS_URL } from "@/test/fakes/application.fake";
import { device } from "@/test/support/appDevice";
import { getBalance } from "@/test/support/appFlows";
import { launchApp, relaunchApp } from "@/test/support/appLaunch";
import {
  enterForeground,
  getButton,
  getHeading,
  getRadio,
  tapButton,
  tapRadio,
} from "@/test/support/appScreen";

async function denyAuthorization() {
  device.state.screenTime.promptAnswer = "denied";
  await launchApp();
  await tapButton("Allow Screen Time access");
}

test("check 11: Authorization denied", async () => {
  await denyAuthorization();
  expect(getHeading("Screen Time access is off")).toBeOnTheScreen();
  await tapButton("Open Settings");
  expect(device.state.application.lastOpenedUrl).toBe(SETTINGS_URL);
});

test("Retry asks again, and a grant leads to the first subject", async () => {
  await denyAuthorization();
  device.state.screenTime.promptAnswer = "approved";
  await tapButton("Retry");
  expect(getHeading("Pick your first subject")).toBeOnTheScreen();
});

test("a grant in the Settings app ends the blocked state", async () => {
  await denyAuthorization();
  device.state.screenTime.authorization = "approved";
  await enterForeground();
  expect(getHeading("Pick your first subject")).toBeOnTheScreen();
});

test("a failed authorization request is explained in plain words", async () => {
  jest
    .spyOn(device.services.screenTime, "requestAuthorization")
    .mockRejectedValue(new ServiceError("passcodeRequired", "No passcode is set."));
  await launchApp();
  await tapButton("Allow Screen Time access");
  expect(screen.getByText(ERROR_MESSAGES.passcodeRequired)).toBeOnTheScreen();
});

test("onboarding leads to an empty Home with the chosen subject, also after a relaunch", async () => {
  await launchApp();
  await tapButton("Allow Screen Time access");
  expect(getButton("Pick a subject")).toBeDisabled();
  await tapRadio("German");
  await tapButton("Start with German");
  expect(getBalance(0)).toBeOnTheScreen();
  expect(getHeading("Choose apps to restrict")).toBeOnTheScreen();

  await relaunchApp();
  await tapButton("Earn minutes");
  expect(getRadio("German")).toBeChecked();
});
