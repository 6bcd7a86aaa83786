import { screen } from "@testing-library/react-native";

import { getPlainAnswer } from "@/utils/markup";

import {
  completeLessonUpTo,
  createSelection,
  device,
  getCurrentQuestion,
  prepareDevice,
  seedQuestions,
} from "./appDevice";
import { launchApp, launchOnboardedApp } from "./appLaunch";
import { tapButton, tapElement, tapTab, typeText } from "./appScreen";

export const WRONG_ANSWER = "zzz";

export const isChoice = (item) => item.type === "choice";
export const isFillIn = (item) => item.type === "fill";
export const isCode = (item) => item.type === "code";
export const isListen = (item) => item.type === "listen";
export const isSpeak = (item) => item.type === "speak";

/** Matches the start of the label that VoiceOver reads for the balance on Home. */
export function getBalance(minutes) {
  return screen.getByLabelText(new RegExp(`^Your balance: ${minutes} minute`));
}

/** Compares labels exactly, because options can differ in whitespace alone. */
export function getOption(item, option) {
  const label = getPlainAnswer(item, option);
  return screen.getAllByRole("radio").find(({ props }) => props.accessibilityLabel === label);
}

export function getWrongOption(item) {
  return item.options.find((option) => option !== item.answer);
}

export async function recordSpeech(transcript) {
  device.state.speech.transcript = transcript;
  await tapButton(/^Record/);
  await tapButton("Stop recording");
}

export async function runCode(source, output = "") {
  device.state.codeRunner.output = output;
  await typeText("Code editor", source);
  await tapButton(/^Run/);
}

/** Enters and submits an answer to `item`, which must be on screen. */
export async function answerItem(item, isCorrect = true) {
  if (isCode(item)) return runCode(item.answer, isCorrect ? item.expectedOutput : WRONG_ANSWER);
  const text = isCorrect ? item.answer : WRONG_ANSWER;
  if (isSpeak(item)) await recordSpeech(text);
  else if (!item.options) await typeText("Your answer", text);
  else await tapElement(getOption(item, isCorrect ? item.answer : getWrongOption(item)));
  await tapButton("Check");
}

/** Answers each of `items` correctly, and continues past it. */
export async function answerItems(items) {
  for (const item of items) {
    await answerItem(item);
    await tapButton("Continue");
  }
}

/** Answers the running test's next questions, the right ones first, and continues past each. */
export async function answerQuestions(correctCount, wrongCount = 0) {
  for (let index = 0; index < correctCount + wrongCount; index += 1) {
    await answerItem(getCurrentQuestion(), index < correctCount);
    await tapButton("Continue");
  }
}

export async function startTest() {
  await tapTab("Earn");
  await tapButton(/^Start/);
}

export async function endTest() {
  await tapButton("Close test");
  await tapButton("End test");
}

/** Launches the app and starts a test whose first question satisfies `isExpectedItem`. */
export async function launchToQuestion(isExpectedItem, options) {
  await launchOnboardedApp(options);
  seedQuestions(([firstItem]) => isExpectedItem(firstItem));
  await startTest();
  return getCurrentQuestion();
}

/** Launches the app and resumes a lesson at an item that satisfies `isExpectedItem`. */
export async function launchToLessonItem(isExpectedItem, options = {}) {
  const actions = await prepareDevice(options);
  const position = await completeLessonUpTo(actions, options.subjectId ?? "python", isExpectedItem);
  await launchApp();
  await tapButton(`Learn ${position.lesson.title}`);
  return position;
}

/** Opens the system picker from Restrictions, and confirms this selection in it. */
export async function pickApps(appTokens, otherTokens) {
  device.state.screenTime.pickerAnswer = createSelection(appTokens, otherTokens);
  await tapButton(/^Choose apps/);
}

export async function openPlan() {
  await tapTab("Settings");
  await tapButton(/^(Free plan|Unlatch Plus)$/);
}
