import { findItem, getLesson, loadLevel } from "@/content/loadLevel";
import { EMPTY_SELECTION } from "@/domain/restrictions";
import { DOCUMENT_KEY } from "@/store/persistence/keys";
import { createDevice } from "@/test/fakes/device";

import { findQuestionSeed } from "./questionSeed";
import { createSubmission, openReadyStore } from "./storeDriver";

const START_TIME = "2027-01-11T10:00:00Z";
const TEST_LENGTH = 5;

/** The fake device of the current test. It starts as a fresh install, at `START_TIME` in UTC. */
export let device;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(START_TIME) });
  device = createDevice();
  device.state.clock.utcOffsetMinutes = 0;
});

export function createSelection(appTokens, otherTokens = {}) {
  return { ...EMPTY_SELECTION, appTokens, ...otherTokens };
}

export function isAppShielded(token) {
  return device.services.screenTime.isShielded({ kind: "app", token });
}

export function readStoredDocument() {
  return JSON.parse(device.state.storage.entries[DOCUMENT_KEY]);
}

export function getTestQuestions() {
  return readStoredDocument().activeTest.questionIds.map(findItem);
}

/** Returns the first unanswered question of the running test. */
export function getCurrentQuestion() {
  return getTestQuestions()[readStoredDocument().activeTest.answers.length];
}

/** Takes Foundation tests through the store's `actions` until the balance is `targetBalance`. */
export async function earnMinutes(actions, targetBalance) {
  const { balance, settings } = readStoredDocument();
  for (let shortfall = targetBalance - balance; shortfall > 0; shortfall -= TEST_LENGTH) {
    await actions.startEarnTest(settings.earnChoice);
    for (const item of getTestQuestions().slice(0, shortfall)) {
      await actions.submitEarnAnswer(item.id, createSubmission(item, true));
    }
    await actions.leaveEarnTest();
  }
}

/** Onboards a user through the real store, before a launch, and returns that store's actions. */
export async function prepareDevice({
  subjectId = "python",
  plan = "free",
  apps = [],
  categories = [],
  balance = 0,
  unlockMinutes = 0,
  speechPermission = "granted",
} = {}) {
  const { actions } = await openReadyStore(device.services);
  device.state.speech.permission = speechPermission;
  await actions.requestAuthorization();
  await actions.finishOnboarding(subjectId);
  if (plan === "plus") await actions.purchasePlan("yearly");
  await actions.saveRestrictions(createSelection(apps, { categoryTokens: categories }));
  await earnMinutes(actions, balance + unlockMinutes);
  if (unlockMinutes > 0) await actions.startUnlock({ kind: "all" }, unlockMinutes);
  return actions;
}

/** Seeds the device so that the next 5-question Foundation test satisfies `areExpectedItems`. */
export function seedQuestions(areExpectedItems) {
  const { settings, tests } = readStoredDocument();
  const pool = loadLevel(settings.earnChoice.subjectId, "foundation").items;
  const { seed } = findQuestionSeed({ pool, previousTests: tests }, TEST_LENGTH, areExpectedItems);
  device.state.random.seed = seed;
}

/** Completes a Foundation lesson up to the first later item that satisfies `isExpectedItem`. */
export async function completeLessonUpTo(actions, subjectId, isExpectedItem) {
  const getIndex = ({ id, lessonId }) => getLesson(lessonId).itemIds.indexOf(id);
  const item = loadLevel(subjectId, "foundation").items.find(
    (candidate) => candidate.lessonId && getIndex(candidate) > 0 && isExpectedItem(candidate),
  );
  if (!item) throw new Error(`No lesson item of "${subjectId}" satisfies isExpectedItem.`);
  const lesson = getLesson(item.lessonId);
  const index = getIndex(item);
  for (const itemId of lesson.itemIds.slice(0, index)) {
    await actions.completeLessonItem(lesson.id, itemId);
  }
  return { lesson, item, index };
}
