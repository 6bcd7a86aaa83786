import { screen } from "@testing-library/react-native";

import { loadLevel } from "@/content/loadLevel";
import { DAY_MS } from "@/domain/time";
import { prepareDevice } from "@/test/support/appDevice";
import {
  answerItem,
  answerItems,
  endTest,
  getBalance,
  getOption,
  isChoice,
  launchToLessonItem,
  launchToQuestion,
} from "@/test/support/appFlows";
import { launchApp, launchOnboardedApp } from "@/test/support/appLaunch";
import { getButton, getHeading, skipTime, tapButton, tapTab } from "@/test/support/appScreen";

async function openReview() {
  await tapTab("Progress");
  await tapButton("Review");
}

async function launchWithMisses(missCount) {
  const items = loadLevel("python", "foundation").items.filter(isChoice).slice(0, missCount);
  const actions = await prepareDevice();
  for (const item of items) await actions.recordFirstAnswer(item, false);
  await launchApp();
  return items;
}

test("without misses, Review is all caught up", async () => {
  await launchOnboardedApp();
  await openReview();
  expect(getHeading("All caught up")).toBeOnTheScreen();
});

test("a question missed in Earn is due at once", async () => {
  const item = await launchToQuestion(isChoice);
  await answerItem(item, false);
  await endTest();
  await tapButton("Home");
  await openReview();
  expect(getOption(item, item.answer)).toBeOnTheScreen();
});

test("a question missed in Learn is due at once", async () => {
  const { item } = await launchToLessonItem(isChoice);
  await answerItem(item, false);
  await tapButton("Close lesson");
  await tapTab("Progress");
  expect(getButton("Review")).toHaveTextContent(/1 question is due/);
});

test("a question returns 1, 3, 7 and 21 days after each right first answer", async () => {
  const items = await launchWithMisses(1);
  await tapTab("Progress");
  for (const [dayCount, summary] of [
    [1, "Next review tomorrow"],
    [3, "Next review in 3 days"],
    [7, "Next review in 7 days"],
    [21, "Next review in 21 days"],
  ]) {
    await tapButton("1 question is due");
    await answerItems(items);
    await tapButton("Done");
    expect(getButton(summary)).toBeOnTheScreen();
    await skipTime(dayCount * DAY_MS);
  }
});

test("a miss in Review leaves the question due, even after a right retry", async () => {
  const [item] = await launchWithMisses(1);
  await openReview();
  await answerItem(item, false);
  await tapButton("Try again");
  await answerItems([item]);
  expect(screen.getByText("1 question is due")).toBeOnTheScreen();
});

test("a review has up to 10 questions, and offers the rest after them", async () => {
  const items = await launchWithMisses(11);
  await openReview();
  await answerItems(items.slice(0, 10));
  await tapButton("Review more");
  expect(screen.getByText("1 of 1")).toBeOnTheScreen();
});

test("a review counts toward the streak and awards no minutes", async () => {
  const items = await launchWithMisses(1);
  await openReview();
  await answerItems(items);
  await tapButton("Done");
  await tapTab("Home");
  expect(screen.getByText("1-day streak")).toBeOnTheScreen();
  expect(getBalance(0)).toBeOnTheScreen();
});

test("a missed question that has left the course is dropped, and the others stay", async () => {
  const [item] = loadLevel("python", "foundation").items;
  const actions = await prepareDevice();
  await actions.recordFirstAnswer({ ...item, id: "python-foundation-removed" }, false);
  await actions.recordFirstAnswer(item, false);
  await launchApp();
  await openReview();
  expect(screen.getByText("1 of 1")).toBeOnTheScreen();
});

test("Home offers the questions that are due", async () => {
  await launchWithMisses(2);
  expect(getButton("Review")).toHaveTextContent(/2 questions are due/);
});
