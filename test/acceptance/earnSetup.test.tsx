import { screen } from "@testing-library/react-native";

import { getLevelLessons } from "@/content/catalog";
import { SECOND_MS } from "@/domain/time";
import { device, getCurrentQuestion, prepareDevice } from "@/test/support/appDevice";
import { endTest, startTest } from "@/test/support/appFlows";
import { launchApp, launchOnboardedApp } from "@/test/support/appLaunch";
import {
  advanceTime,
  doubleTapButton,
  getButton,
  getHeading,
  getRadio,
  queryButton,
  tapButton,
  tapRadio,
  tapTab,
} from "@/test/support/appScreen";

test("check 5: Level gate on Free", async () => {
  await launchOnboardedApp();
  await tapTab("Earn");
  for (const lockedOption of ["Applied", "Advanced", /^10 .*needs Plus/, /^15 .*needs Plus/]) {
    await tapRadio(lockedOption);
    expect(getButton("Subscribe")).toBeOnTheScreen();
    await tapButton("Close");
    expect(getRadio(lockedOption)).not.toBeChecked();
  }
  expect(getRadio("Foundation")).toBeChecked();
  expect(getRadio("5 questions")).toBeChecked();

  const [lesson] = getLevelLessons("python", "applied");
  await tapTab("Learn");
  await tapButton("Python");
  expect(getButton("Applied")).toHaveTextContent(/Earn with Plus/);
  await tapButton("Applied");
  await tapButton(lesson.title);
  await tapButton("Start exercises");
  expect(screen.getByText("1 of 8")).toBeOnTheScreen();
});

test("a purchase from a locked option returns to Earn setup with that option chosen", async () => {
  await launchOnboardedApp();
  await tapTab("Earn");
  await tapRadio("SQL");
  await tapRadio("Advanced");
  await tapButton("Subscribe");
  expect(getRadio("SQL")).toBeChecked();
  expect(getRadio("Advanced")).toBeChecked();
  expect(getButton("Start · earn up to 15 min")).toBeEnabled();
});

async function rememberPlusChoice() {
  const actions = await prepareDevice({ plan: "plus" });
  await actions.startEarnTest({ subjectId: "french", level: "applied", length: 15 });
  await actions.leaveEarnTest();
}

test("the last choice is remembered, so that one tap starts a test", async () => {
  await rememberPlusChoice();
  await launchApp();
  await startTest();
  expect(screen.getByText("Question 1 of 15")).toBeOnTheScreen();
  expect(getCurrentQuestion()).toMatchObject({ subjectId: "french", level: "applied" });
});

test("a remembered choice falls back to what the plan allows", async () => {
  await rememberPlusChoice();
  device.services.billing.revokePlus();
  await launchApp();
  await startTest();
  expect(screen.getByText("Question 1 of 5")).toBeOnTheScreen();
  expect(getCurrentQuestion()).toMatchObject({ subjectId: "french", level: "foundation" });
});

test("a double tap on Start opens one test", async () => {
  await launchOnboardedApp();
  await tapTab("Earn");
  await doubleTapButton(/^Start/);
  await endTest();
  expect(getHeading("Earn")).toBeOnTheScreen();
});

test("a full balance is pointed out before the test", async () => {
  await launchOnboardedApp({ balance: 600 });
  await tapTab("Earn");
  expect(screen.getByText(/^Your balance is full at 600 minutes/)).toBeOnTheScreen();
  expect(getButton("Start")).toBeEnabled();
});

test("Unlock is not offered without a balance", async () => {
  await launchOnboardedApp({ apps: ["clips"] });
  await tapTab("Earn");
  expect(queryButton(/^Unlock/)).toBeNull();
});

test("Unlock is offered with a balance, and the countdown replaces it", async () => {
  await launchOnboardedApp({ apps: ["clips"], balance: 10 });
  await tapTab("Earn");
  await tapButton("Unlock · 10 min");
  await tapButton("Unlock for 5 minutes");
  await advanceTime(SECOND_MS);
  expect(screen.getByText("4:59 left")).toBeOnTheScreen();
  expect(queryButton(/^Unlock/)).toBeNull();
});
