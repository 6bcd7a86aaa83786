import { screen } from "@testing-library/react-native";

import { getLevelLessons } from "@/content/catalog";
import { findItem, findItems, getLesson } from "@/content/loadLevel";
import {
  answerItem,
  answerItems,
  getBalance,
  isChoice,
  isFillIn,
  launchToLessonItem,
  WRONG_ANSWER,
} from "@/test/support/appFlows";
import { launchOnboardedApp, relaunchApp } from "@/test/support/appLaunch";
import {
  finishSheetAnimation,
  getButton,
  getHeading,
  queryButton,
  tapButton,
  tapTab,
  typeText,
} from "@/test/support/appScreen";
import { removeMarkup } from "@/utils/markup";

function getFirstLesson(subjectId = "python") {
  return getLesson(getLevelLessons(subjectId, "foundation")[0].id);
}

async function missItem(item, missCount) {
  await answerItem(item, false);
  for (let missIndex = 1; missIndex < missCount; missIndex += 1) {
    await tapButton("Try again");
    await answerItem(item, false);
  }
}

async function playLesson(lesson) {
  await tapButton(`Learn ${lesson.title}`);
  await tapButton("Start exercises");
  await answerItems(findItems(lesson.itemIds));
}

async function finishFirstLesson(subjectId) {
  const lesson = getFirstLesson(subjectId);
  await launchOnboardedApp({ subjectId });
  await playLesson(lesson);
  return lesson;
}

test("check 4: Learn retries", async () => {
  const { item, index } = await launchToLessonItem(isChoice, { balance: 3 });
  await missItem(item, 3);
  await tapButton("Try again");
  await answerItem(item);
  expect(getHeading("Correct")).toBeOnTheScreen();
  await tapButton("Continue");
  expect(screen.getByText(`${index + 2} of 8`)).toBeOnTheScreen();
  await tapButton("Close lesson");
  expect(getBalance(3)).toBeOnTheScreen();
});

test("a wrong answer shows the hint and Try again, and not the answer", async () => {
  const { item } = await launchToLessonItem(isFillIn);
  await missItem(item, 1);
  expect(screen.getByText(removeMarkup(item.hint))).toBeOnTheScreen();
  expect(screen.queryByText("The answer")).toBeNull();
  await tapButton("Try again");
  expect(screen.getByLabelText("Your answer")).toHaveDisplayValue(WRONG_ANSWER);
});

test("a right answer shows the explanation", async () => {
  const { item } = await launchToLessonItem(isFillIn);
  await answerItem(item);
  expect(screen.getByText(removeMarkup(item.explanation))).toBeOnTheScreen();
});

test("Show answer appears with the third miss, and lets the lesson go on", async () => {
  const { item } = await launchToLessonItem(isFillIn);
  await missItem(item, 2);
  expect(queryButton("Show answer")).toBeNull();
  await tapButton("Try again");
  await missItem(item, 1);
  await tapButton("Show answer");
  expect(screen.getByText("The answer")).toBeOnTheScreen();
  expect(getButton("Continue")).toBeEnabled();
});

test("a lesson that is left resumes where it was, also after a relaunch", async () => {
  const lesson = getFirstLesson();
  await launchOnboardedApp();
  await tapButton(`Learn ${lesson.title}`);
  await tapButton("Start exercises");
  await answerItem(findItem(lesson.itemIds[0]));
  await tapButton("Close lesson");
  await relaunchApp();
  expect(getHeading("Continue learning")).toBeOnTheScreen();
  await tapButton(`Learn ${lesson.title}`);
  expect(screen.getByText("2 of 8")).toBeOnTheScreen();
});

test("the introduction can be read again without losing the typed answer", async () => {
  const { lesson } = await launchToLessonItem(isFillIn);
  await typeText("Your answer", "draft");
  await tapButton("Read the introduction");
  expect(getHeading(lesson.title)).toBeOnTheScreen();
  await tapButton("Close");
  await finishSheetAnimation();
  expect(screen.getByLabelText("Your answer")).toHaveDisplayValue("draft");
});

test("completion leads back to the Lesson list, and each list shows the progress", async () => {
  const lesson = await finishFirstLesson("python");
  expect(getHeading("Lesson complete")).toBeOnTheScreen();
  await tapButton("Back to lessons");
  expect(getButton(lesson.title)).toHaveTextContent(/Done/);
  await tapButton("Back");
  expect(getButton("Foundation")).toHaveTextContent(/1 of \d+ lessons/);
  await tapButton("Back");
  expect(getButton("Python")).toHaveTextContent(/1 of \d+ lessons/);
});

test("a finished lesson counts toward the streak and awards no minutes", async () => {
  await finishFirstLesson("spanish");
  await tapButton("Back to lessons");
  await tapTab("Home");
  expect(screen.getByText("1-day streak")).toBeOnTheScreen();
  expect(getBalance(0)).toBeOnTheScreen();
});

test("completion leads to its own subject while the Learn tab is on another", async () => {
  const lesson = getFirstLesson();
  await launchOnboardedApp();
  await tapTab("Learn");
  await tapButton("French");
  await tapTab("Home");
  await playLesson(lesson);
  await tapButton("Back to lessons");
  await tapButton("Back");
  expect(getHeading("Python")).toBeOnTheScreen();
});

test("the Lesson list that completion opened does not return after it is left", async () => {
  await finishFirstLesson("german");
  await tapButton("Back to lessons");
  await tapTab("Learn");
  await tapTab("Home");
  await tapTab("Learn");
  expect(getHeading("Languages")).toBeOnTheScreen();
});

test("completion offers the next lesson", async () => {
  await finishFirstLesson("sql");
  await tapButton("Next lesson");
  expect(getHeading(getLevelLessons("sql", "foundation")[1].title)).toBeOnTheScreen();
});
