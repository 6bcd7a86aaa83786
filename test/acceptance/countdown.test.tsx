import { screen } from "@testing-library/react-native";

import { MINUTE_MS, SECOND_MS } from "@/domain/time";
import {
  device,
  earnMinutes,
  isAppShielded,
  prepareDevice,
  seedQuestions,
} from "@/test/support/appDevice";
import { answerQuestions, endTest, getBalance, isChoice, startTest } from "@/test/support/appFlows";
import { launchApp, launchOnboardedApp, relaunchApp, terminateApp } from "@/test/support/appLaunch";
import {
  advanceTime,
  doubleTapButton,
  doubleTapThrough,
  enterForeground,
  getButton,
  skipTime,
  tapButton,
  tapElement,
  tapTab,
} from "@/test/support/appScreen";

function launchWithUnlock() {
  return launchOnboardedApp({ apps: ["clips"], unlockMinutes: 15 });
}

test("check 8: End early refund", async () => {
  await launchWithUnlock();
  await skipTime(4 * MINUTE_MS);
  await tapButton("End early");
  expect(screen.getByText("Locked again. You got 11 minutes back.")).toBeOnTheScreen();
  expect(getBalance(11)).toBeOnTheScreen();
  expect(isAppShielded("clips")).toBe(true);
});

test.each([
  ["10:59", 10, 241],
  ["0:59", 0, 841],
])("End early at %s refunds %i minutes", async (countdownText, refundMinutes, elapsedSeconds) => {
  await launchWithUnlock();
  await skipTime(elapsedSeconds * SECOND_MS);
  expect(screen.getByText(countdownText)).toBeOnTheScreen();
  await tapButton("End early");
  expect(getBalance(refundMinutes)).toBeOnTheScreen();
});

test("End early shows what was credited, and says that the cap cut it", async () => {
  const actions = await prepareDevice({ apps: ["clips"], unlockMinutes: 15 });
  await earnMinutes(actions, 597);
  await launchApp();
  expect(screen.getByText("End now and get 3 minutes back (balance full)")).toBeOnTheScreen();
  await tapButton("End early");
  expect(screen.getByText(/3 minutes back, since your balance stops at 600/)).toBeOnTheScreen();
});

test("a double tap on End early refunds once", async () => {
  await launchWithUnlock();
  await doubleTapButton("End early");
  expect(getBalance(15)).toBeOnTheScreen();
});

test("a double tap on End early does not press Earn, which replaces it", async () => {
  await launchWithUnlock();
  await doubleTapThrough("End early", () => getButton("Earn minutes"));
  expect(getBalance(15)).toBeOnTheScreen();
});

test("setting the clock back an hour, 4 minutes into 15, leaves 11", async () => {
  await launchWithUnlock();
  await skipTime(4 * MINUTE_MS - SECOND_MS);
  device.services.clock.shiftWallClock(-60 * MINUTE_MS);
  await advanceTime(SECOND_MS);
  expect(screen.getByText("11:00")).toBeOnTheScreen();
});

test("an unlock of 15 minutes at 23:58 ends at 00:13", async () => {
  jest.setSystemTime(new Date("2027-01-11T23:58:00Z"));
  await launchWithUnlock();
  expect(screen.getByText(/^Locks at (12|0?0):13/)).toBeOnTheScreen();
});

test("the countdown is current on returning from another tab", async () => {
  await launchWithUnlock();
  await tapTab("Settings");
  await skipTime(4 * MINUTE_MS);
  await tapTab("Home");
  expect(screen.getByText("11:00")).toBeOnTheScreen();
});

test("the countdown goes on under a pushed screen, which a swipe back uncovers", async () => {
  await launchWithUnlock();
  await tapButton(/^Restrictions/);
  await skipTime(4 * MINUTE_MS);
  expect(screen.getByText("11:00", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("the countdown of a test's result goes on under a lesson", async () => {
  await launchWithUnlock();
  seedQuestions(([item]) => isChoice(item) && item.lessonId !== null);
  await startTest();
  await answerQuestions(0, 1);
  await endTest();
  await tapElement(screen.getByText(/^The answer:/));
  await tapButton("Open the lesson");
  await skipTime(4 * MINUTE_MS);
  expect(screen.getAllByText(/ left$/, { includeHiddenElements: true }).at(-1)).toHaveTextContent(
    "11:00 left",
  );
});

test("the countdown goes on after a relaunch", async () => {
  await launchWithUnlock();
  await terminateApp();
  device.services.clock.advance(4 * MINUTE_MS);
  await launchApp();
  expect(screen.getByText("11:00")).toBeOnTheScreen();
  expect(isAppShielded("clips")).toBe(false);
});

test("the shield returns while the app is closed", async () => {
  await launchWithUnlock();
  await terminateApp();
  await advanceTime(15 * MINUTE_MS);
  expect(isAppShielded("clips")).toBe(true);
});

test.each([
  ["the countdown's expiry", () => advanceTime(SECOND_MS)],
  ["the next foreground", enterForeground],
  ["the next launch", relaunchApp],
])("after a missed monitor callback, %s relocks", async (_, triggerSync) => {
  device.state.screenTime.missesMonitorCallback = true;
  await launchWithUnlock();
  device.services.clock.advance(15 * MINUTE_MS);
  expect(isAppShielded("clips")).toBe(false);
  await triggerSync();
  expect(isAppShielded("clips")).toBe(true);
  expect(getBalance(0)).toBeOnTheScreen();
});
