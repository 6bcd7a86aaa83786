import type { EarnTest } from "@/types/earnTest";
import type { Item, ItemType } from "@/types/item";

import { shuffle } from "./shuffle";

/** Items answered correctly in this many of the latest tests are drawn last. */
export const RECENT_TEST_COUNT = 3;

export interface QuestionSource {
  pool: Item[];
  /** Completed tests, oldest first. */
  previousTests: EarnTest[];
  nextFloat: () => number;
}

/** Returns the ids of the pool in the order in which to draw them. */
function orderCandidateIds(source: QuestionSource, excludedTypes: ItemType[]): string[] {
  const recentAnswers = source.previousTests
    .slice(-RECENT_TEST_COUNT)
    .flatMap((test) => test.answers);
  const recentIds = new Set(
    recentAnswers.filter(({ correct }) => correct).map(({ itemId }) => itemId),
  );
  const allowedIds = source.pool
    .filter(({ type }) => !excludedTypes.includes(type))
    .map(({ id }) => id);
  const shuffledIds = shuffle(allowedIds, source.nextFloat);
  return [
    ...shuffledIds.filter((id) => !recentIds.has(id)),
    ...shuffledIds.filter((id) => recentIds.has(id)),
  ];
}

export function drawQuestionIds(
  source: QuestionSource,
  count: number,
  excludedTypes: ItemType[],
): string[] {
  return orderCandidateIds(source, excludedTypes).slice(0, count);
}

/** Replaces each unanswered question of `type`, and keeps the test's length. */
export function replaceQuestionsOfType(
  test: EarnTest,
  type: ItemType,
  source: QuestionSource,
): EarnTest {
  const excludedTypes = [...new Set([...test.excludedTypes, type])];
  const idsOfType = new Set(source.pool.filter((item) => item.type === type).map(({ id }) => id));
  const replacementIds = orderCandidateIds(source, excludedTypes).filter(
    (id) => !test.questionIds.includes(id),
  );
  const questionIds = test.questionIds.map((id, index) =>
    index >= test.answers.length && idsOfType.has(id) ? (replacementIds.shift() ?? id) : id,
  );
  return { ...test, excludedTypes, questionIds };
}
