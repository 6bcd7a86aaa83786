import {
  countByDueDay,
  scheduleCorrectAnswer,
  scheduleMiss,
  selectDueItemIds,
  summarizeReviews,
} from "./review";

const TODAY = 100;

function buildEntry(correctCount, dueDay, itemId = "a") {
  return { itemId, correctCount, dueDay };
}

test("a missed item is due at once", () => {
  expect(selectDueItemIds(scheduleMiss([], "a", TODAY), TODAY)).toEqual(["a"]);
});

test("a missed item stays due after travel to an earlier date", () => {
  expect(selectDueItemIds(scheduleMiss([], "a", TODAY), TODAY - 1)).toEqual(["a"]);
});

test.each([
  [0, 1],
  [1, 3],
  [2, 7],
  [3, 21],
])("after %i right answers the next one waits %i days", (correctCount, dayCount) => {
  const entries = scheduleCorrectAnswer([buildEntry(correctCount, TODAY - 5)], "a", TODAY);
  expect(entries).toEqual([buildEntry(correctCount + 1, TODAY + dayCount)]);
});

test("the fifth right answer retires the item", () => {
  expect(scheduleCorrectAnswer([buildEntry(4, TODAY)], "a", TODAY)).toEqual([]);
});

test("a miss starts the intervals over", () => {
  expect(scheduleMiss([buildEntry(3, TODAY + 7)], "a", TODAY)).toEqual([buildEntry(0, TODAY)]);
});

test.each(["a", "unscheduled"])(
  "a right answer to %j, which is not due, changes nothing",
  (itemId) => {
    const entries = [buildEntry(1, TODAY + 1)];
    expect(scheduleCorrectAnswer(entries, itemId, TODAY)).toBe(entries);
  },
);

test("a review holds the 10 longest overdue items", () => {
  const entries = [..."abcdefghijkl"].map((itemId, index) => buildEntry(1, TODAY - index, itemId));
  expect(selectDueItemIds(entries, TODAY)).toEqual([..."lkjihgfedc"]);
});

test("a review keeps the items of one level together", () => {
  const itemIds = ["sql-applied-e001", "french-applied-e001", "sql-applied-e002"];
  const entries = itemIds.map((itemId, index) => buildEntry(1, index, itemId));
  expect(selectDueItemIds(entries, TODAY)).toEqual([itemIds[0], itemIds[2], itemIds[1]]);
});

test.each([
  [TODAY, { dueCount: 2, daysUntilNext: 3 }],
  [TODAY + 3, { dueCount: 3, daysUntilNext: 4 }],
  [TODAY + 7, { dueCount: 4, daysUntilNext: null }],
])("counts stored on day 100 are summarized on day %i as %j", (day, expected) => {
  const entries = [-9, 0, 7, 3].map((offset) => buildEntry(1, TODAY + offset));
  expect(summarizeReviews(countByDueDay(entries, TODAY), day)).toEqual(expected);
});
