import {
  completeItem,
  countDoneLessons,
  findNextLesson,
  getRemainingItemIds,
} from "./lessonProgress";

const LESSONS = [..."123"].map((id) => ({ id, itemIds: [..."abc"] }));
const [FIRST, SECOND, THIRD] = LESSONS;

function completeItems(lesson, itemIds, initialRecords = []) {
  return [...itemIds].reduce(
    (records, itemId) => completeItem(records, lesson, itemId, "").records,
    initialRecords,
  );
}

test("a lesson that was left resumes with its remaining items", () => {
  expect(getRemainingItemIds(completeItems(FIRST, "aa"), FIRST)).toEqual(["b", "c"]);
});

test.each([
  ["a", false],
  ["ab", true],
])("passing c after %j has isLessonFinished %j", (itemIds, isLessonFinished) => {
  expect(completeItem(completeItems(FIRST, itemIds), FIRST, "c", "")).toMatchObject({
    isLessonFinished,
  });
});

test("only finished lessons count as done", () => {
  expect(countDoneLessons(completeItems(SECOND, "ab", completeItems(FIRST, "abc")), LESSONS)).toBe(
    1,
  );
});

test("a done lesson is repeated from its first item", () => {
  expect(getRemainingItemIds(completeItems(FIRST, "abc"), FIRST)).toEqual(FIRST.itemIds);
});

test("a done lesson stays done while it is repeated", () => {
  expect(completeItems(FIRST, "abca")).toMatchObject([{ status: "done", completedItemIds: ["a"] }]);
});

test("a lesson restarts if a course update removed its last remaining item", () => {
  expect(
    getRemainingItemIds(completeItems(FIRST, "ab"), { ...FIRST, itemIds: ["a", "b"] }),
  ).toEqual(["a", "b"]);
});

test.each([
  ["the first, without progress", [], FIRST],
  ["the one last worked on", completeItems(SECOND, "a", completeItems(THIRD, "a")), SECOND],
  ["the one after the last finished", completeItems(SECOND, "abc"), THIRD],
  ["an earlier one, after the final lesson", completeItems(THIRD, "abc"), FIRST],
  ["none, when all are done", LESSONS.flatMap((lesson) => completeItems(lesson, "abc")), undefined],
])("the next lesson is %s", (_, records, expectedLesson) => {
  expect(findNextLesson(records, LESSONS)).toBe(expectedLesson);
});
