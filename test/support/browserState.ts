import { getLesson, findItems, loadLevel } from "@/content/loadLevel";
import { EMPTY_SELECTION } from "@/domain/restrictions";
import type { Store } from "@/store/openStore";
import type { Device } from "@/test/fakes/device";
import type { EarnChoice } from "@/types/earnTest";
import type { Item } from "@/types/item";
import type { TokenSelection } from "@/types/restrictionSet";

import { findQuestionSeed } from "./questionSeed";
import { createSubmission, createTestDevice, openReadyStore } from "./storeDriver";

export const FIXED_TIME_MS = Date.parse("2027-03-11T09:41:00Z");
const DEFAULT_CHOICE: EarnChoice = { subjectId: "python", level: "foundation", length: 5 };

/** The real store on a fake device, in Node. */
export type Phone = Device & Store;
export type SetupStep = (phone: Phone) => unknown;

/** Runs `steps` on a fresh install, and returns the device's state. */
export async function buildDeviceState(steps: SetupStep[]) {
  const device = createTestDevice(undefined, FIXED_TIME_MS);
  const store = await openReadyStore(device.services);
  for (const step of steps) await step({ ...device, ...store });
  device.services.screenTime.stopMonitor();
  return device.state;
}

export const finishOnboarding: SetupStep = async ({ actions }) => {
  await actions.requestAuthorization();
  await actions.finishOnboarding("python");
};

export const grantPlus: SetupStep = ({ actions }) => actions.purchasePlan("yearly");

export const revokePlus: SetupStep = ({ actions, services }) => {
  services.billing.revokePlus();
  return actions.refreshEntitlement();
};

/** Overwrites fields in the state of one fake. */
export function setFakeState(fakeName: keyof Device["state"], fields: object): SetupStep {
  return ({ state }) => Object.assign(state[fakeName], fields);
}

export function restrictItems(selection: Partial<TokenSelection>): SetupStep {
  return async ({ actions }) => {
    const result = await actions.saveRestrictions({ ...EMPTY_SELECTION, ...selection });
    if (result !== "saved") throw new Error(`saveRestrictions returned "${result}".`);
  };
}

export function unlockAll(minutes: number): SetupStep {
  return async ({ actions }) => {
    const result = await actions.startUnlock({ kind: "all" }, minutes);
    if (result !== "started") throw new Error(`startUnlock returned "${result}".`);
  };
}

export function advanceClock(durationMs: number): SetupStep {
  return ({ services, actions }) => {
    services.clock.advance(durationMs);
    return actions.syncShield();
  };
}

/** Starts a test and gives one answer for each of `results`. Fewer than its length leave it active. */
export function answerTest(results: boolean[], choice: Partial<EarnChoice> = {}): SetupStep {
  return async ({ actions, getState }) => {
    await actions.startEarnTest({ ...DEFAULT_CHOICE, ...choice });
    const items = findItems(getState().document.activeTest.questionIds);
    for (const [index, isCorrect] of results.entries()) {
      const submission = { ...createSubmission(items[index], true), isFailed: !isCorrect };
      await actions.submitEarnAnswer(items[index].id, submission);
    }
  };
}

export function takeTest(correctCount: number, choice: Partial<EarnChoice> = {}): SetupStep {
  const { length } = { ...DEFAULT_CHOICE, ...choice };
  const results = Array.from({ length }, (_, index) => index < correctCount);
  return answerTest(results, choice);
}

export function earnBalance(minutes: number): SetupStep {
  return async (phone) => {
    while (phone.getState().document.balance < minutes) {
      await takeTest(minutes - phone.getState().document.balance)(phone);
    }
  };
}

export function completeLessonItems(lessonId: string, itemIds: string[]): SetupStep {
  return async ({ actions }) => {
    for (const itemId of itemIds) await actions.completeLessonItem(lessonId, itemId);
  };
}

/** Makes `item` the one at which Home's lesson resumes. No other code item is left to load a sandbox. */
export function resumeLessonAt(item: Item): SetupStep {
  const { itemIds } = getLesson(item.lessonId);
  const itemIndex = itemIds.indexOf(item.id);
  const completedIds = findItems(itemIds)
    .filter(({ id, type }, index) => id !== item.id && (index < itemIndex || type === "code"))
    .map(({ id }) => id);
  // A lesson with no completed item opens at its introduction.
  return completeLessonItems(item.lessonId, completedIds.length ? completedIds : itemIds.slice(-1));
}

/** Remembers `choice`, and sets the seed with which the next test draws items that `isMatch` accepts. */
export function seedNextTest(
  choice: Partial<EarnChoice>,
  isMatch: (items: Item[]) => boolean,
): SetupStep {
  return async (phone) => {
    await answerTest([], choice)(phone);
    await phone.actions.leaveEarnTest();
    const { tests, settings } = phone.getState().document;
    const { subjectId, level, length } = settings.earnChoice;
    const pool = loadLevel(subjectId, level).items;
    phone.state.random.seed = findQuestionSeed(
      { pool, previousTests: tests },
      length,
      isMatch,
    ).seed;
  };
}

/** Makes `item` the first question of the next test, and its only code item if it is one. */
export function seedFirstQuestion(item: Item): SetupStep {
  return seedNextTest(
    { subjectId: item.subjectId, level: item.level },
    ([first, ...others]) => first.id === item.id && others.every(({ type }) => type !== "code"),
  );
}
