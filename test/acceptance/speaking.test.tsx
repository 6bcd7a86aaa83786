import { screen } from "@testing-library/react-native";

import { ERROR_MESSAGES } from "@/constants/errorMessages";
import { findItems } from "@/content/loadLevel";
import { removeAccents } from "@/domain/normalization";
import { SECOND_MS } from "@/domain/time";
import { SETTINGS_URL } from "@/test/fakes/application.fake";
import { device, getTestQuestions } from "@/test/support/appDevice";
import {
  answerItem,
  answerItems,
  isSpeak,
  launchToLessonItem,
  launchToQuestion,
  recordSpeech,
  WRONG_ANSWER,
} from "@/test/support/appFlows";
import { relaunchApp } from "@/test/support/appLaunch";
import {
  advanceTime,
  enterForeground,
  getButton,
  getHeading,
  queryHeading,
  tapButton,
} from "@/test/support/appScreen";

const FRENCH = { subjectId: "french" };
const CANT_SPEAK = "Can’t speak right now";

function expectSpeakItemsReplaced() {
  expect(screen.getByText("Question 1 of 5")).toBeOnTheScreen();
  expect(getTestQuestions().filter((item) => !isSpeak(item))).toHaveLength(5);
}

test("a spoken answer shows its transcript and can be recorded again before Check", async () => {
  const item = await launchToQuestion(isSpeak, FRENCH);
  await recordSpeech("autre chose");
  expect(screen.getByText("autre chose")).toBeOnTheScreen();
  await recordSpeech(removeAccents(item.answer).toUpperCase());
  expect(queryHeading("Correct")).toBeNull();
  await tapButton("Check");
  expect(getHeading("Correct")).toBeOnTheScreen();
});

test("a recording that the recognizer ends shows its transcript without a tap", async () => {
  await launchToQuestion(isSpeak, FRENCH);
  device.state.speech.transcript = "autre chose";
  await tapButton("Record");
  await advanceTime(15 * SECOND_MS);
  expect(screen.getByText("autre chose")).toBeOnTheScreen();
});

test("the prompt can be heard, but not during a recording", async () => {
  const item = await launchToQuestion(isSpeak, FRENCH);
  await tapButton(`Hear ${item.answer}`);
  expect(device.state.audio.playback.text).toBe(item.answer);
  await tapButton("Record");
  expect(device.state.audio.playback).toBeNull();
  expect(getButton(`Hear ${item.answer}`)).toBeDisabled();
});

test("leaving the item cancels its recording", async () => {
  await launchToLessonItem(isSpeak, FRENCH);
  await tapButton("Record");
  const cancelRecording = jest.spyOn(device.services.speech, "cancelRecording");
  await tapButton("Close lesson");
  expect(cancelRecording).toHaveBeenCalled();
});

test("after a mismatch Learn marks the words that differ and offers a retry", async () => {
  const isPlainPhrase = (item) => isSpeak(item) && /^\p{L}+ \p{L}/u.test(item.answer);
  const { item } = await launchToLessonItem(isPlainPhrase, FRENCH);
  const [firstWord, ...otherWords] = item.answer.split(" ");
  await recordSpeech([WRONG_ANSWER, ...otherWords].join(" "));
  await tapButton("Check");
  expect(screen.getByText(`Not heard: ${firstWord}`)).toBeOnTheScreen();
  await tapButton("Try again");
  await answerItem(item);
  expect(getHeading("Correct")).toBeOnTheScreen();
});

test.each(["nothingHeard", "recognizerUnavailable", "recordingInterrupted"])(
  "the failure %s costs nothing in Earn",
  async (failure) => {
    const item = await launchToQuestion(isSpeak, FRENCH);
    device.state.speech.failure = failure;
    await recordSpeech(item.answer);
    expect(screen.getByText(ERROR_MESSAGES[failure])).toBeOnTheScreen();
    device.state.speech.failure = null;
    await answerItem(item);
    expect(getHeading("Correct")).toBeOnTheScreen();
  },
);

test(`“${CANT_SPEAK}” replaces the speak items of a test`, async () => {
  await launchToQuestion(isSpeak, FRENCH);
  await tapButton(CANT_SPEAK);
  expectSpeakItemsReplaced();
});

describe("speech permission", () => {
  const UNASKED = { ...FRENCH, speechPermission: "undetermined" };
  const DENIED = { ...FRENCH, speechPermission: "denied" };

  test("is asked for at the first speak item, with the reason", async () => {
    await launchToQuestion(isSpeak, UNASKED);
    expect(getHeading("Let Unlatch hear you")).toBeOnTheScreen();
    expect(device.state.speech.permission).toBe("undetermined");
    await tapButton("Turn on the microphone");
    expect(getButton("Record")).toBeEnabled();
  });

  test("refused during a test replaces its speak items", async () => {
    device.state.speech.promptAnswer = "denied";
    await launchToQuestion(isSpeak, UNASKED);
    await tapButton("Turn on the microphone");
    expectSpeakItemsReplaced();
  });

  test("denied earlier drops speak items from a test and keeps its length", async () => {
    await launchToQuestion(isSpeak, DENIED);
    expectSpeakItemsReplaced();
  });

  test("denied in Learn offers Open Settings, and a grant there is noticed", async () => {
    await launchToLessonItem(isSpeak, DENIED);
    await tapButton("Open Settings");
    expect(device.state.application.lastOpenedUrl).toBe(SETTINGS_URL);
    device.state.speech.permission = "granted";
    await enterForeground();
    expect(getButton("Record")).toBeEnabled();
  });

  test("denied in Learn offers Skip, and the lesson can still be finished", async () => {
    const { lesson, index } = await launchToLessonItem(isSpeak, DENIED);
    await tapButton("Skip");
    await answerItems(findItems(lesson.itemIds.slice(index)).filter((item) => !isSpeak(item)));
    expect(getHeading("Lesson complete")).toBeOnTheScreen();
  });
});

describe("without on-device recognition", () => {
  beforeEach(() => {
    device.state.speech.supportsOnDevice = false;
  });

  test("consent is asked for once before a recording is sent", async () => {
    const { item, lesson } = await launchToLessonItem(isSpeak, FRENCH);
    expect(getHeading("Send recordings to Apple?")).toBeOnTheScreen();
    await tapButton("Allow");
    await relaunchApp();
    await tapButton(`Learn ${lesson.title}`);
    await answerItem(item);
    expect(getHeading("Correct")).toBeOnTheScreen();
  });

  test("a refusal counts as denied permission", async () => {
    await launchToQuestion(isSpeak, FRENCH);
    await tapButton("Don’t allow");
    expectSpeakItemsReplaced();
  });
});
