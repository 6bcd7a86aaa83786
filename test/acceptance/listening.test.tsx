import { screen } from "@testing-library/react-native";

import { ERROR_MESSAGES } from "@/constants/errorMessages";
import { getLevelLessons } from "@/content/catalog";
import { findItems, getLesson } from "@/content/loadLevel";
import { device, getTestQuestions, seedQuestions } from "@/test/support/appDevice";
import {
  answerItem,
  answerItems,
  isListen,
  launchToLessonItem,
  launchToQuestion,
  startTest,
} from "@/test/support/appFlows";
import { launchOnboardedApp } from "@/test/support/appLaunch";
import { getHeading, queryButton, tapButton } from "@/test/support/appScreen";

const SPANISH = { subjectId: "spanish" };

const isListenChoice = (item) => isListen(item) && item.options !== null;
const isDictation = (item) => isListen(item) && item.options === null;

test("a listen item plays on arrival, slowly, and again", async () => {
  const item = await launchToQuestion(isListen, SPANISH);
  const playback = { text: item.audioText, locale: "es-ES", speed: "normal" };
  expect(device.state.audio.playback).toEqual(playback);
  await tapButton("Play slowly");
  expect(device.state.audio.playback).toEqual({ ...playback, speed: "slow" });
  await tapButton("Play");
  expect(device.state.audio.playback).toEqual(playback);
});

test("a listen item can be answered by picking", async () => {
  await answerItem(await launchToQuestion(isListenChoice, SPANISH));
  expect(getHeading("Correct")).toBeOnTheScreen();
});

test("a dictation reveals its text and translation only after the answer", async () => {
  const item = await launchToQuestion(isDictation, SPANISH);
  expect(screen.queryByText(item.audioText)).toBeNull();
  expect(screen.queryByText(item.translation)).toBeNull();
  await answerItem(item);
  expect(getHeading("Correct")).toBeOnTheScreen();
  expect(screen.getByText(item.audioText)).toBeOnTheScreen();
  expect(screen.getByText(item.translation)).toBeOnTheScreen();
});

test("playback stops when the item is left", async () => {
  await launchToLessonItem(isListen, SPANISH);
  await tapButton("Close lesson");
  expect(device.state.audio.playback).toBeNull();
});

test("the next item's audio is prepared ahead", async () => {
  await launchOnboardedApp(SPANISH);
  seedQuestions((items) => isListen(items[1]));
  await startTest();
  expect(device.state.audio.preparedText).toBe(getTestQuestions()[1].audioText);
});

test("a phrase in an introduction can be heard", async () => {
  const lesson = getLesson(getLevelLessons("spanish", "foundation")[0].id);
  const [{ text }] = lesson.introduction.find(({ type }) => type === "phrases").phrases;
  await launchOnboardedApp(SPANISH);
  await tapButton(`Learn ${lesson.title}`);
  await tapButton(`Hear ${text}`);
  expect(device.state.audio.playback.text).toBe(text);
});

test("an unavailable voice is not scored, and Retry plays the item", async () => {
  device.state.audio.isVoiceAvailable = false;
  const item = await launchToQuestion(isListen, SPANISH);
  expect(screen.getByText(ERROR_MESSAGES.voiceUnavailable)).toBeOnTheScreen();
  device.state.audio.isVoiceAvailable = true;
  await tapButton("Retry");
  expect(device.state.audio.playback.text).toBe(item.audioText);
  expect(screen.queryByText(ERROR_MESSAGES.voiceUnavailable)).toBeNull();
});

test.each([
  ["Can’t listen right now", true],
  ["Another question", false],
])("“%s” replaces the listen items of a test, unscored", async (label, isVoiceAvailable) => {
  device.state.audio.isVoiceAvailable = isVoiceAvailable;
  await launchOnboardedApp(SPANISH);
  seedQuestions((items) => isListen(items[0]) && items.filter(isListen).length > 1);
  await startTest();
  await tapButton(label);
  expect(screen.getByText("Question 1 of 5")).toBeOnTheScreen();
  expect(queryButton("Play")).toBeNull();
  expect(getTestQuestions().filter(isListen)).toEqual([]);
});

test("“Can’t listen right now” skips the listen items of a lesson", async () => {
  const { lesson, index } = await launchToLessonItem(isListen, SPANISH);
  await tapButton("Can’t listen right now");
  await answerItems(findItems(lesson.itemIds.slice(index)).filter((item) => !isListen(item)));
  expect(getHeading("Lesson complete")).toBeOnTheScreen();
});
