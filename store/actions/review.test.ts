import { findItem, loadLevel } from "@/content/loadLevel";
import { summarizeReviews } from "@/domain/review";
import { DAY_MS } from "@/domain/time";
import { createSubmission, finishTest, FREE_CHOICE } from "@/test/support/storeDriver";
import { killAtCall, setUpStore } from "@/test/support/storeHarness";

import { DOCUMENT_KEY, REVIEW_COUNTS_KEY } from "../persistence/keys";

const { items } = loadLevel("sql", "foundation");
const [item] = items;

async function setUpMiss() {
  const app = await setUpStore();
  await app.actions.recordFirstAnswer(item, false);
  return app;
}

function getDueCount({ state }) {
  return summarizeReviews(Object.values(state.reviewCounts).flat(), state.today).dueCount;
}

/** Advances a day at a time until something is due. Returns null after 60 days. */
async function advanceUntilDue(app) {
  for (let dayCount = 0; dayCount <= 60; dayCount++) {
    if ((await app.actions.loadDueItemIds()).length > 0) return dayCount;
    app.services.clock.advance(DAY_MS);
  }
  return null;
}

test("a question missed in Learn is due at once", async () => {
  const app = await setUpMiss();
  expect(await app.actions.loadDueItemIds()).toEqual([item.id]);
});

test("a question missed in Earn is due at once", async () => {
  const app = await setUpStore();
  const askedItems = await finishTest(app.store, FREE_CHOICE, 4);
  expect(await app.actions.loadDueItemIds()).toEqual([askedItems[4].id]);
});

test("a kill right after a wrong Earn answer is saved leaves the question due", async () => {
  const app = await setUpStore();
  await app.actions.startEarnTest(FREE_CHOICE);
  const question = findItem(app.document.activeTest.questionIds[0]);
  const { write } = app.services.storage;
  const killed = new Promise((resolve) => {
    app.services.storage.write = async (key, value) => {
      await write(key, value);
      if (key === DOCUMENT_KEY) await new Promise(() => resolve());
    };
  });
  void app.actions.submitEarnAnswer(question.id, createSubmission(question, false));
  await killed;
  app.services.storage.write = write;
  await app.relaunch();
  expect(await app.actions.loadDueItemIds()).toEqual([question.id]);
});

test("it is due again 1, 3, 7 and 21 days after each right answer, and then never", async () => {
  const app = await setUpMiss();
  const intervals = [];
  for (let count = 0; count < 5; count++) {
    await app.actions.recordReviewAnswer(item, true);
    intervals.push(await advanceUntilDue(app));
  }
  expect(intervals).toEqual([1, 3, 7, 21, null]);
});

test("a miss starts the schedule over", async () => {
  const app = await setUpMiss();
  const intervals = [];
  for (const isCorrect of [true, true, false, true]) {
    await app.actions.recordReviewAnswer(item, isCorrect);
    intervals.push(await advanceUntilDue(app));
  }
  expect(intervals).toEqual([1, 3, 0, 1]);
});

test("a double call advances the schedule once", async () => {
  const app = await setUpMiss();
  await Promise.all([
    app.actions.recordReviewAnswer(item, true),
    app.actions.recordReviewAnswer(item, true),
  ]);
  expect(await advanceUntilDue(app)).toBe(1);
});

test("a review has at most 10 questions", async () => {
  const app = await setUpStore();
  for (const missedItem of items.slice(0, 12))
    await app.actions.recordFirstAnswer(missedItem, false);
  expect([(await app.actions.loadDueItemIds()).length, getDueCount(app)]).toEqual([10, 12]);
});

test("a review never awards minutes", async () => {
  const app = await setUpMiss();
  await app.actions.recordReviewAnswer(item, true);
  expect(app.document).toMatchObject({ balance: 0, ledger: [] });
});

test("first answers count toward the subject's accuracy", async () => {
  const app = await setUpMiss();
  await app.actions.recordReviewAnswer(item, true);
  expect(app.document.statistics.answerCounts).toEqual([
    { subjectId: "sql", correctCount: 1, totalCount: 2 },
  ]);
});

test("the due count survives a relaunch", async () => {
  const app = await setUpMiss();
  await app.relaunch();
  expect(getDueCount(app)).toBe(1);
});

test("the due count is right after a kill between the schedule and its count", async () => {
  const app = await setUpStore();
  const isCountWrite = (key, text) => key === REVIEW_COUNTS_KEY && text !== "null";
  const killed = killAtCall(app.services.storage, "write", isCountWrite);
  void app.actions.recordFirstAnswer(item, false);
  await killed;
  await app.relaunch();
  expect(getDueCount(app)).toBe(1);
});
