import { getLevelLessons } from "@/content/catalog";
import { getLesson } from "@/content/loadLevel";
import { DAY_MS, MINUTE_MS } from "@/domain/time";
import type { SubjectId } from "@/types/subject";

import {
  advanceClock,
  completeLessonItems,
  earnBalance,
  finishOnboarding,
  grantPlus,
  restrictItems,
  revokePlus,
  takeTest,
  unlockAll,
  type SetupStep,
} from "../browserState";

export function createAppTokens(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `App ${index + 1}`);
}

function studyLesson(subjectId: SubjectId, lessonIndex: number, itemCount?: number): SetupStep {
  const { id } = getLevelLessons(subjectId, "foundation")[lessonIndex];
  return completeLessonItems(id, getLesson(id).itemIds.slice(0, itemCount));
}

const MIXED_SELECTION = {
  appTokens: ["clips", "chatter", "snapshots", "arcade", "beats"],
  categoryTokens: ["social"],
  webDomainTokens: ["forum"],
};

export const NEW_USER = [finishOnboarding];
export const TWO_APPS = [finishOnboarding, restrictItems({ appTokens: ["clips", "chatter"] })];
export const FREE_USER = [...TWO_APPS, earnBalance(14)];
export const FULL_BALANCE = [...TWO_APPS, earnBalance(600)];
export const PLUS_USER = [...FREE_USER, grantPlus, restrictItems(MIXED_SELECTION)];
export const DOWNGRADED_USER = [...PLUS_USER, revokePlus];
export const FIFTY_APPS = [...PLUS_USER, restrictItems({ appTokens: createAppTokens(50) })];
export const RUNNING_UNLOCK = [...FREE_USER, unlockAll(10), advanceClock(2.3 * MINUTE_MS)];

export const revokeAuthorization: SetupStep = ({ services, actions }) => {
  services.screenTime.setAuthorization("denied");
  return actions.syncShield();
};

/** Each day's activities, oldest day first. */
const WEEK = [
  [studyLesson("python", 0), takeTest(3), takeTest(4), unlockAll(5)],
  [takeTest(4), studyLesson("spanish", 0), takeTest(5, { subjectId: "spanish" })],
  [takeTest(5), unlockAll(10)],
  [studyLesson("python", 1), takeTest(4), takeTest(5), takeTest(3, { subjectId: "sql" })],
  [takeTest(4, { subjectId: "spanish" }), unlockAll(15)],
  [studyLesson("python", 2), takeTest(5), takeTest(5), takeTest(4), unlockAll(5)],
  [takeTest(5, { subjectId: "spanish" }), unlockAll(5), takeTest(4), studyLesson("python", 3, 3)],
];
const ACTIVITY_MS = 20 * MINUTE_MS;

/** Seven days of use that end at the fixed time. */
export const WEEK_OF_USE = [
  advanceClock(-WEEK.length * DAY_MS),
  ...TWO_APPS,
  ...WEEK.flatMap((activities) => [
    advanceClock(DAY_MS - activities.length * ACTIVITY_MS),
    ...activities.flatMap((activity) => [activity, advanceClock(ACTIVITY_MS)]),
  ]),
];
