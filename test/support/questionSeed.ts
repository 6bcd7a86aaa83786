import { findItems } from "@/content/loadLevel";
import { drawQuestionIds, type QuestionSource } from "@/domain/questionSelection";
import { createFakeRandom } from "@/test/fakes/random.fake";
import type { Item } from "@/types/item";

const MAX_SEED = 200_000;

/** Returns the first seed of the random fake whose `length` drawn items satisfy `isMatch`. */
export function findQuestionSeed(
  source: Omit<QuestionSource, "nextFloat">,
  length: number,
  isMatch: (items: Item[]) => boolean,
): { seed: number; items: Item[] } {
  for (let seed = 1; seed <= MAX_SEED; seed += 1) {
    const { nextFloat } = createFakeRandom({ seed });
    const items = findItems(drawQuestionIds({ ...source, nextFloat }, length, []));
    if (isMatch(items)) return { seed, items };
  }
  throw new Error(`No seed up to ${MAX_SEED} draws ${length} items that satisfy isMatch.`);
}
