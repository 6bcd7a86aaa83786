import * as fc from "fast-check";

import { createFakeRandom } from "@/test/fakes/random.fake";
import { buildItem, PROPERTY_OPTIONS } from "@/test/support/domainFixtures";

import { drawQuestionIds, replaceQuestionsOfType } from "./questionSelection";

/** Upper-case ids are speak items. */
const POOL = [..."abcdeXYZ"].map((id) =>
  buildItem({ id, type: /[A-Z]/.test(id) ? "speak" : "fill" }),
);

function buildSource(previousTests = [], seed = 123_456) {
  return { pool: POOL, previousTests, nextFloat: createFakeRandom({ seed }).nextFloat };
}

function buildTest(answeredIds, correct = true) {
  return { answers: [...answeredIds].map((itemId) => ({ itemId, correct })), excludedTypes: [] };
}

function drawSortedIds(previousTests, count, excludedTypes = []) {
  return drawQuestionIds(buildSource(previousTests), count, excludedTypes).sort().join("");
}

test("a test has distinct questions for any seed", () => {
  const property = fc.property(fc.integer({ min: 1, max: 2 ** 31 - 2 }), (seed) => {
    expect(new Set(drawQuestionIds(buildSource([], seed), 5, [])).size).toBe(5);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("every item of the pool can be drawn first", () => {
  const source = buildSource();
  const firstIds = Array.from({ length: 200 }, () => drawQuestionIds(source, 1, [])[0]);
  expect(new Set(firstIds).size).toBe(POOL.length);
});

test("items answered correctly in the last 3 tests are avoided", () => {
  expect(drawSortedIds([buildTest("a"), buildTest("b"), buildTest("X")], 5)).toBe("YZcde");
});

test("items answered correctly 4 tests ago are drawn again", () => {
  const previousTests = ["ab", "cd", "eX", "YZ"].map((ids) => buildTest(ids));
  expect(drawSortedIds(previousTests, 2)).toBe("ab");
});

test("missed items are not avoided", () => {
  expect(drawSortedIds([buildTest("ab", false), buildTest("cdeXYZ")], 2)).toBe("ab");
});

test("recent items fill the test when too few others exist", () => {
  expect(drawSortedIds([buildTest("XYZabcd")], 5)).toMatch(/^.{4}e$/);
});

test("an excluded type is left out and the length is kept", () => {
  expect(drawSortedIds([], 5, ["speak"])).toBe("abcde");
});

describe("replaceQuestionsOfType", () => {
  const activeTest = { ...buildTest("X"), questionIds: [..."XYaZb"] };
  const replaced = replaceQuestionsOfType(activeTest, "speak", buildSource());

  test("replaces only the unanswered questions of the type, with unused items", () => {
    expect(replaced.questionIds.join("")).toMatch(/^X([cde])a(?!\1)[cde]b$/);
  });

  test("excludes the type for the rest of the test", () => {
    expect(replaced.excludedTypes).toEqual(["speak"]);
  });

  test("draws no type that was excluded before", () => {
    const fillTest = { ...buildTest(""), questionIds: ["a"], excludedTypes: ["speak"] };
    expect(replaceQuestionsOfType(fillTest, "fill", buildSource()).questionIds).toEqual(["a"]);
  });
});
