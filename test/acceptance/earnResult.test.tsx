import { screen } from "@testing-library/react-native";

import { getLesson } from "@/content/loadLevel";
import { device, isAppShielded } from "@/test/support/appDevice";
import {
  answerItem,
  answerQuestions,
  endTest,
  getBalance,
  isChoice,
  launchToQuestion,
  startTest,
} from "@/test/support/appFlows";
import { launchOnboardedApp } from "@/test/support/appLaunch";
import {
  getButton,
  getHeading,
  queryButton,
  runAndSettle,
  tapButton,
  tapRadio,
  tapTab,
} from "@/test/support/appScreen";
import { removeMarkup } from "@/utils/markup";

async function finishTest(correctCount, options) {
  await launchOnboardedApp(options);
  await startTest();
  await answerQuestions(correctCount, 5 - correctCount);
}

async function startAdvancedTest(length) {
  await launchOnboardedApp({ plan: "plus" });
  await tapTab("Earn");
  await tapRadio("Advanced");
  await tapRadio(`${length} questions`);
  await tapButton(/^Start/);
}

test("check 2: Free Earn award", async () => {
  await finishTest(4);
  expect(screen.getByLabelText("4 minutes added")).toBeOnTheScreen();
  expect(screen.getByLabelText("Correct: 4 of 5")).toBeOnTheScreen();
  expect(screen.getByLabelText("New balance: 4 min")).toBeOnTheScreen();
  await tapButton("Home");
  expect(getBalance(4)).toBeOnTheScreen();
});

test("check 6: Plus award", async () => {
  await startAdvancedTest(10);
  await answerQuestions(10);
  expect(screen.getByLabelText("30 minutes added")).toBeOnTheScreen();
  expect(screen.getByLabelText("New balance: 30 min")).toBeOnTheScreen();
});

test("a test that began on Plus finishes at its rate", async () => {
  await startAdvancedTest(5);
  await runAndSettle(device.services.billing.revokePlus);
  await answerQuestions(5);
  expect(screen.getByLabelText("15 minutes added")).toBeOnTheScreen();
});

test("the result shows what was credited, and says that the cap cut it", async () => {
  await finishTest(5, { balance: 598 });
  expect(screen.getByLabelText("2 minutes added")).toBeOnTheScreen();
  expect(screen.getByText(/stops at 600 minutes, so you got 2 of the 5/)).toBeOnTheScreen();
});

test("from Earn result to an open app takes two taps", async () => {
  await finishTest(4, { apps: ["clips"] });
  await tapButton("Unlock apps");
  await tapButton("Unlock for 4 minutes");
  expect(isAppShielded("clips")).toBe(false);
  expect(screen.getByText("4:00 left")).toBeOnTheScreen();
});

test("a result without minutes offers another test, and not Unlock", async () => {
  await finishTest(0, { apps: ["clips"] });
  expect(queryButton("Unlock apps")).toBeNull();
  await tapButton("Another test");
  expect(screen.getByText("Question 1 of 5")).toBeOnTheScreen();
});

async function openMissedQuestion(isExpectedItem) {
  const item = await launchToQuestion(
    (candidate) => isChoice(candidate) && isExpectedItem(candidate),
  );
  await answerItem(item, false);
  await endTest();
  await tapButton(/^The answer: /);
  return item;
}

test("a missed question opens its explanation and its lesson", async () => {
  const item = await openMissedQuestion(({ lessonId }) => lessonId !== null);
  expect(screen.getByText(removeMarkup(item.explanation))).toBeOnTheScreen();
  await tapButton("Open the lesson");
  expect(getHeading(getLesson(item.lessonId).title)).toBeOnTheScreen();
  expect(getButton("Start exercises")).toBeOnTheScreen();
});

test("a missed question without a lesson offers none", async () => {
  await openMissedQuestion(({ lessonId }) => lessonId === null);
  expect(getHeading("Another look")).toBeOnTheScreen();
  expect(queryButton("Open the lesson")).toBeNull();
});
