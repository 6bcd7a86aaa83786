import { buildDocument, buildItem, START_MS } from "@/test/support/domainFixtures";

import { answerQuestion, beginTest, endTest } from "./earnTest";

const NOW = { wallMs: START_MS, utcOffsetMinutes: 0 };
const RIGHT = { given: "sí" };
const WRONG = { given: "no" };

function runTest(submissions, { level = "foundation", length = 5, balance = 0 } = {}) {
  const questionIds = Array.from({ length }, (_, index) => `item-${index}`);
  const choice = { subjectId: "spanish", level, length };
  return submissions.reduce(
    (document, submission, index) =>
      answerQuestion(document, buildItem({ id: questionIds[index] }), submission, NOW),
    beginTest(buildDocument({ balance }), choice, { questionIds, excludedTypes: [] }, NOW),
  );
}

test("4 correct Foundation answers of 5 finish the test with 4 minutes", () => {
  expect(runTest([RIGHT, RIGHT, WRONG, RIGHT, RIGHT])).toMatchObject({
    balance: 4,
    activeTest: null,
    tests: [{ status: "finished", minutesAwarded: 4 }],
    ledger: [{ type: "earn", minutes: 4, correctCount: 4, answerCount: 5 }],
  });
});

test.each([
  ["foundation", 10],
  ["applied", 20],
  ["advanced", 30],
])("10 correct %s answers pay %i minutes", (level, minutes) => {
  expect(runTest(Array(10).fill(RIGHT), { level, length: 10 }).balance).toBe(minutes);
});

test("the test records what the cap let through", () => {
  expect(runTest(Array(5).fill(RIGHT), { balance: 598 })).toMatchObject({
    balance: 600,
    tests: [{ minutesAwarded: 2 }],
  });
});

test.each([
  ["a resubmission", "item-0", RIGHT],
  ["an answer to a later question", "item-2", RIGHT],
  ["an empty answer", "item-1", { given: " " }],
])("%s is ignored", (_, id, submission) => {
  const document = runTest([WRONG]);
  expect(answerQuestion(document, buildItem({ id }), submission, NOW)).toBe(document);
});

test("giving up counts as a wrong answer", () => {
  const { activeTest, statistics } = runTest([{ given: "", isFailed: true }]);
  expect(activeTest.answers).toEqual([{ itemId: "item-0", given: "", correct: false }]);
  expect(statistics.answerCounts).toMatchObject([{ correctCount: 0, totalCount: 1 }]);
});

test("a stored answer is cut at 200 characters", () => {
  expect(runTest([{ given: "x".repeat(500) }]).activeTest.answers[0].given).toHaveLength(200);
});

test("leaving abandons the test and credits it once", () => {
  const document = endTest(endTest(runTest([RIGHT, RIGHT]), NOW), NOW);
  expect(document).toMatchObject({ balance: 2, tests: [{ status: "abandoned" }] });
});

test("leaving before the first answer leaves no record", () => {
  expect(endTest(runTest([]), NOW)).toMatchObject({ activeTest: null, tests: [], ledger: [] });
});

test("a finished test counts toward the streak even without a right answer", () => {
  expect(runTest(Array(5).fill(WRONG)).statistics.streak.dayCount).toBe(1);
});

test("an abandoned test does not count toward the streak", () => {
  expect(endTest(runTest([RIGHT]), NOW).statistics.streak).toBeNull();
});

test("starting a test remembers the choice", () => {
  const { settings } = runTest([], { level: "applied", length: 15 });
  expect(settings.earnChoice).toEqual({ subjectId: "spanish", level: "applied", length: 15 });
});
