import { screen } from "@testing-library/react-native";

import { device, getCurrentQuestion, isAppShielded, prepareDevice } from "@/test/support/appDevice";
import {
  answerItem,
  answerQuestions,
  getBalance,
  isChoice,
  launchToLessonItem,
  launchToQuestion,
} from "@/test/support/appFlows";
import { launchApp, launchOnboardedApp, relaunchApp } from "@/test/support/appLaunch";
import {
  enterForeground,
  getButton,
  getHeading,
  queryHeading,
  runAndSettle,
  tapButton,
  tapTab,
} from "@/test/support/appScreen";

const EARN_URL = "unlatch://earn";

function tapShieldButton() {
  device.state.screenTime.hasEarnRequest = true;
}

function receiveUrl(url) {
  return runAndSettle(() => device.services.application.receiveUrl(url));
}

describe.each([
  {
    source: "the shield",
    requestBeforeLaunch: tapShieldButton,
    requestWhileRunning: async () => {
      tapShieldButton();
      await enterForeground();
    },
  },
  {
    source: EARN_URL,
    requestBeforeLaunch: () => (device.state.application.initialUrl = EARN_URL),
    requestWhileRunning: () => receiveUrl(EARN_URL),
  },
])("$source", ({ requestBeforeLaunch, requestWhileRunning }) => {
  test("opens Earn setup on a cold start", async () => {
    requestBeforeLaunch();
    await launchOnboardedApp();
    expect(getHeading("Earn")).toBeOnTheScreen();
  });

  test("opens Earn setup on a cold start after a killed test", async () => {
    await launchToQuestion(isChoice);
    await answerQuestions(1);
    requestBeforeLaunch();
    await relaunchApp();
    expect(getHeading("Earn")).toBeOnTheScreen();
  });

  test("opens Earn setup on a warm start, from inside a lesson", async () => {
    await launchToLessonItem(isChoice);
    await requestWhileRunning();
    expect(getHeading("Earn")).toBeOnTheScreen();
  });

  test("closes a sheet that would cover Earn setup", async () => {
    await launchOnboardedApp();
    await tapTab("Settings");
    await tapButton("Reset progress");
    await requestWhileRunning();
    expect(getButton(/^Start/)).toBeOnTheScreen();
  });

  test("leaves a running test on screen", async () => {
    await launchToQuestion(isChoice);
    await requestWhileRunning();
    expect(screen.getByText("Question 1 of 5")).toBeOnTheScreen();
    expect(queryHeading("End this test?")).toBeNull();
  });

  test("opens Earn setup from the last feedback of a finished test", async () => {
    await launchToQuestion(isChoice);
    await answerQuestions(4);
    await answerItem(getCurrentQuestion());
    await requestWhileRunning();
    expect(getHeading("Earn")).toBeOnTheScreen();
  });

  test("does not skip onboarding", async () => {
    requestBeforeLaunch();
    await launchApp();
    expect(getButton("Allow Screen Time access")).toBeOnTheScreen();
  });
});

test("from the shield to the first question takes two taps", async () => {
  await prepareDevice({ apps: ["clips"] });
  tapShieldButton();
  await launchApp();
  await tapButton(/^Start/);
  expect(screen.getByText("Question 1 of 5")).toBeOnTheScreen();
});

test("a tap on the shield is followed once", async () => {
  tapShieldButton();
  await launchOnboardedApp();
  await tapTab("Home");
  await enterForeground();
  expect(getBalance(0)).toBeOnTheScreen();
});

test("no other link does anything", async () => {
  device.state.application.initialUrl = "unlatch://unlock?minutes=5";
  await launchOnboardedApp({ apps: ["clips"], balance: 5 });
  for (const url of [
    "unlatch://plan",
    "unlatch://earn/600",
    "unlatch://earning",
    "other://earn",
    "%",
  ]) {
    await receiveUrl(url);
  }
  expect(getBalance(5)).toBeOnTheScreen();
  expect(isAppShielded("clips")).toBe(true);
});
