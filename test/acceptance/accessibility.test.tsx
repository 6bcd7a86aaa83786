import { screen } from "@testing-library/react-native";
import { AccessibilityInfo, Animated } from "react-native";

import { ERROR_MESSAGES } from "@/constants/errorMessages";
import { SECOND_MS } from "@/domain/time";
import { device } from "@/test/support/appDevice";
import {
  answerItem,
  answerQuestions,
  endTest,
  isChoice,
  launchToLessonItem,
  launchToQuestion,
  openPlan,
  startTest,
} from "@/test/support/appFlows";
import { launchOnboardedApp } from "@/test/support/appLaunch";
import { advanceTime, getAnnouncements, tapButton } from "@/test/support/appScreen";
import { removeMarkup } from "@/utils/markup";

async function showResultOfThreeMinutes() {
  await launchOnboardedApp();
  await startTest();
  await answerQuestions(3);
  await endTest();
}

afterEach(() => AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false));

describe("VoiceOver", () => {
  test.each([
    ["right", true, /^Correct\. \+1 min\. /],
    ["wrong", false, /^Incorrect\. The answer: /],
  ])("announces a %s answer in Earn", async (_, isCorrect, announcement) => {
    await answerItem(await launchToQuestion(isChoice), isCorrect);
    expect(getAnnouncements()).toEqual([expect.stringMatching(announcement)]);
  });

  test("announces the hint after a miss in Learn", async () => {
    const { item } = await launchToLessonItem(isChoice);
    await answerItem(item, false);
    expect(getAnnouncements()).toEqual([`Not quite. ${removeMarkup(item.hint)}`]);
  });

  test("moves its focus to each new question", async () => {
    await launchOnboardedApp();
    await startTest();
    await answerQuestions(1);
    expect(device.state.screenReader.focusMoveCount).toBe(2);
  });

  test("announces the result", async () => {
    await showResultOfThreeMinutes();
    expect(getAnnouncements().at(-1)).toBe("3 minutes added");
  });

  test("announces an error each time it happens", async () => {
    const item = await launchToQuestion(isChoice);
    device.state.storage.isFull = true;
    await answerItem(item);
    await tapButton("Check");
    expect(getAnnouncements()).toEqual(Array(2).fill(ERROR_MESSAGES.storageFailed));
  });

  test("announces that the store is unavailable", async () => {
    await launchOnboardedApp();
    device.state.billing.offline = true;
    await openPlan();
    expect(getAnnouncements()).toEqual(["Store unavailable"]);
  });

  test("reads the countdown's dial", async () => {
    await launchOnboardedApp({ apps: ["clips"], unlockMinutes: 5 });
    await advanceTime(SECOND_MS);
    expect(screen.getByRole("img", { name: /^4 minutes 59 seconds left/ })).toBeOnTheScreen();
  });
});

describe("haptics", () => {
  test.each(["correct", "wrong"])("mark a %s answer", async (effect) => {
    await answerItem(await launchToQuestion(isChoice), effect === "correct");
    expect(device.state.haptics.lastEffect).toBe(effect);
  });

  test("mark an unlock", async () => {
    await launchOnboardedApp({ apps: ["clips"], balance: 5 });
    await tapButton("Unlock");
    await tapButton("Unlock for 5 minutes");
    expect(device.state.haptics.lastEffect).toBe("unlock");
  });
});

describe("motion", () => {
  test("the result counts up", async () => {
    await showResultOfThreeMinutes();
    expect(screen.getByText("+0")).toBeOnTheScreen();
    await advanceTime(SECOND_MS);
    expect(screen.getByText("+3")).toBeOnTheScreen();
  });

  test("under Reduce Motion the result shows at once", async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
    await showResultOfThreeMinutes();
    expect(screen.getByText("+3")).toBeOnTheScreen();
  });

  test.each([
    ["a wrong answer and a sheet are animated", false],
    ["under Reduce Motion neither is animated", true],
  ])("%s", async (_, isReduced) => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isReduced);
    const item = await launchToQuestion(isChoice);
    const spring = jest.spyOn(Animated, "spring");
    await answerItem(item, false);
    await tapButton("Close test");
    expect(spring.mock.calls.length > 0).toBe(!isReduced);
    spring.mockRestore();
  });
});
