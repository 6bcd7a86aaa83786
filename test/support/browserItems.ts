import { findItem, loadLevel } from "@/content/loadLevel";
import type { Item, ItemType } from "@/types/item";
import { LEVELS, type SubjectId } from "@/types/subject";
import { getPlainAnswer } from "@/utils/markup";

import type { AppDriver } from "./browserDriver";

const WRONG_SOURCES = {
  python: 'print("Hello")',
  javascript: 'console.log("Hello");',
  sql: "SELECT 'Hello' AS greeting;",
};

/** Returns the subject's first lesson item of `type` that `isMatch` accepts. */
export function getLessonItem(
  subjectId: SubjectId,
  type: ItemType,
  isMatch: (item: Item) => unknown = () => true,
): Item {
  const item = LEVELS.flatMap((level) => loadLevel(subjectId, level).items).find(
    (candidate) => candidate.lessonId && candidate.type === type && isMatch(candidate),
  );
  if (!item) throw new Error(`No ${subjectId} lesson has a matching ${type} item.`);
  return item;
}

export async function resumeLesson(app: AppDriver) {
  await app.pressButtons(/^Learn ./);
}

export async function startTest(app: AppDriver) {
  await app.openTab("Earn");
  await app.pressButtons(/^Start/);
}

export function getEditor(app: AppDriver) {
  return app.getControl("textbox", "Code editor");
}

export async function runSource(app: AppDriver, source: string) {
  await getEditor(app).fill(source);
  await app.pressButtons(/^Run/);
}

export async function recordSpeech(app: AppDriver, transcript: string) {
  await app.page.evaluate((text) => (window.device.state.speech.transcript = text), transcript);
  await app.pressButtons("Record", "Stop recording");
}

/** Enters a correct or a wrong answer without submitting it. */
export async function enterAnswer(app: AppDriver, item: Item, isCorrect: boolean) {
  if (item.options) {
    const option = isCorrect ? item.answer : item.options.find((text) => text !== item.answer);
    await app.selectRadio(getPlainAnswer(item, option));
  } else if (item.type === "code") {
    await getEditor(app).fill(isCorrect ? item.answer : WRONG_SOURCES[item.subjectId]);
  } else if (item.type === "speak") {
    const words = item.answer.split(" ");
    await recordSpeech(app, isCorrect ? item.answer : [...words.slice(0, -1), "tomate"].join(" "));
  } else {
    await app.getControl("textbox", "Your answer").fill(isCorrect ? item.answer : "nada");
  }
}

export async function submitAnswer(app: AppDriver, item: Item, isCorrect: boolean) {
  await enterAnswer(app, item, isCorrect);
  await app.pressButtons(item.type === "code" ? /^Run/ : "Check");
}

/** Answers the running test from its first question, with one answer for each of `results`. */
export async function answerQuestions(app: AppDriver, results: boolean[]) {
  for (const [index, isCorrect] of results.entries()) {
    await app.expectText(`Question ${index + 1} of`);
    const itemId = await app.page.evaluate(
      (questionIndex) =>
        JSON.parse(window.device.state.storage.entries.document).activeTest.questionIds[
          questionIndex
        ],
      index,
    );
    await submitAnswer(app, findItem(itemId), isCorrect);
    await app.expectText(isCorrect ? /^Correct$/ : /^Incorrect$/);
    await app.pressButtons("Continue");
  }
}
