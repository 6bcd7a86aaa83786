import { findItems } from "@/content/loadLevel";
import {
  answerQuestions,
  createSubmission,
  finishTest,
  FREE_CHOICE,
  getCurrentItem,
  PLUS_CHOICE,
} from "@/test/support/storeDriver";
import { setUpStore } from "@/test/support/storeHarness";

const SPANISH_CHOICE = { subjectId: "spanish", level: "foundation", length: 15 };

async function setUpTest(results = []) {
  const app = await setUpStore();
  await app.actions.startEarnTest(FREE_CHOICE);
  await answerQuestions(app.store, results);
  return app;
}

function listQuestionTypes(app) {
  return findItems(app.document.activeTest.questionIds).map(({ type }) => type);
}

describe("startEarnTest", () => {
  test.each([
    ["applied", 5],
    ["advanced", 5],
    ["foundation", 10],
    ["foundation", 15],
  ])("on Free refuses a test of level %s and length %i", async (level, length) => {
    const app = await setUpStore();
    const result = await app.actions.startEarnTest({ subjectId: "sql", level, length });
    expect([result, app.document.activeTest]).toEqual([{ status: "plusRequired" }, null]);
  });

  test("draws distinct questions from the chosen subject and level", async () => {
    const app = await setUpStore({ isPlus: true });
    await app.actions.startEarnTest(PLUS_CHOICE);
    const items = findItems([...new Set(app.document.activeTest.questionIds)]);
    expect(items).toMatchObject(Array(15).fill({ subjectId: "sql", level: "advanced" }));
  });

  test("avoids the items answered correctly in the last 3 tests", async () => {
    const app = await setUpStore({ isPlus: true });
    const items = [];
    for (let count = 0; count < 4; count++)
      items.push(...(await finishTest(app.store, PLUS_CHOICE)));
    expect(new Set(items).size).toBe(60);
  });

  test("remembers the choice", async () => {
    const app = await setUpStore({ isPlus: true });
    await app.actions.startEarnTest(PLUS_CHOICE);
    await app.relaunch();
    expect(app.document.settings.earnChoice).toEqual(PLUS_CHOICE);
  });

  test("a double call starts one test", async () => {
    const { actions } = await setUpStore();
    const [first, second] = await Promise.all([
      actions.startEarnTest(FREE_CHOICE),
      actions.startEarnTest(FREE_CHOICE),
    ]);
    expect(second).toEqual(first);
  });

  test("excludes speak items when speech permission is denied", async () => {
    const app = await setUpStore({ isPlus: true });
    app.device.state.speech.permission = "denied";
    await app.actions.startEarnTest(SPANISH_CHOICE);
    expect(app.document.activeTest.excludedTypes).toEqual(["speak"]);
    expect(listQuestionTypes(app)).not.toContain("speak");
  });

  test("a no to recognition over the network counts as denied permission", async () => {
    const app = await setUpStore({ isPlus: true });
    Object.assign(app.device.state.speech, { permission: "granted", supportsOnDevice: false });
    await app.actions.setSpeechNetworkConsent("es-ES", false);
    await app.actions.startEarnTest(SPANISH_CHOICE);
    expect(app.document.activeTest.excludedTypes).toEqual(["speak"]);
  });
});

describe("submitEarnAnswer", () => {
  test.each([
    ["foundation", 4],
    ["applied", 8],
    ["advanced", 12],
  ])("4 correct answers at level %s pay %i minutes", async (level, expectedMinutes) => {
    const app = await setUpStore({ isPlus: true });
    await finishTest(app.store, { ...FREE_CHOICE, level }, 4);
    expect(app.document.balance).toBe(expectedMinutes);
  });

  test("only the first answer counts", async () => {
    const app = await setUpTest();
    const [item] = await answerQuestions(app.store, [false]);
    await app.actions.submitEarnAnswer(item.id, createSubmission(item, true));
    expect(app.document.activeTest.answers).toMatchObject([{ correct: false }]);
  });

  test("a double call on the last answer credits once", async () => {
    const app = await setUpTest([true, true, true, true]);
    const item = getCurrentItem(app.store);
    const submitAnswer = () => app.actions.submitEarnAnswer(item.id, createSubmission(item, true));
    await Promise.all([submitAnswer(), submitAnswer()]);
    expect(app.document.ledger).toMatchObject([{ minutes: 5 }]);
  });

  test("a timeout or an error in the learner's code is wrong", async () => {
    const app = await setUpTest();
    const item = getCurrentItem(app.store);
    await app.actions.submitEarnAnswer(item.id, {
      ...createSubmission(item, true),
      isFailed: true,
    });
    expect(app.document.activeTest.answers).toMatchObject([{ correct: false }]);
  });

  test("an answer that cannot be saved is not shown, and can be submitted again", async () => {
    const app = await setUpTest();
    app.setDiskFull(true);
    await expect(answerQuestions(app.store, [true])).rejects.toMatchObject({
      code: "storageFailed",
    });
    expect(app.document.activeTest.answers).toEqual([]);
    app.setDiskFull(false);
    await answerQuestions(app.store, [true]);
    expect(app.document.activeTest.answers).toHaveLength(1);
  });

  test("the balance is capped at 600, and the surplus is not credited", async () => {
    const app = await setUpStore({ balance: 598 });
    await finishTest(app.store);
    expect([app.document.balance, app.document.tests.at(-1).minutesAwarded]).toEqual([600, 2]);
  });

  test("a test that began on Plus finishes at its rate", async () => {
    const app = await setUpStore({ isPlus: true });
    await app.actions.startEarnTest(PLUS_CHOICE);
    app.services.billing.revokePlus();
    await app.actions.refreshEntitlement();
    await answerQuestions(app.store, Array(15).fill(true));
    expect([app.state.plan, app.document.balance]).toEqual(["free", 45]);
  });
});

describe("ending a test early", () => {
  test("leaving credits the correct answers so far, once", async () => {
    const app = await setUpTest([true, false, true]);
    await Promise.all([app.actions.leaveEarnTest(), app.actions.leaveEarnTest()]);
    expect(app.document).toMatchObject({ balance: 2, tests: [{ status: "abandoned" }] });
  });

  test("after a kill, the next launch abandons the test and credits it exactly once", async () => {
    const app = await setUpTest([true, true]);
    await app.relaunch();
    await app.relaunch();
    expect(app.document).toMatchObject({
      balance: 2,
      activeTest: null,
      tests: [{ status: "abandoned" }],
    });
  });

  test("a credit that the launch could not write is made before the next test starts", async () => {
    const app = await setUpTest([true, true]);
    app.setDiskFull(true);
    await app.relaunch();
    app.setDiskFull(false);
    await app.actions.startEarnTest(FREE_CHOICE);
    expect(app.document).toMatchObject({ balance: 2, activeTest: { answers: [] } });
  });

  test("a trip to the background does not end it", async () => {
    const app = await setUpTest([true]);
    await app.actions.syncShield();
    expect(app.document.activeTest.answers).toHaveLength(1);
  });
});

test("excludeEarnItemType replaces that type for the rest of the test, and scores nothing", async () => {
  const app = await setUpStore({ isPlus: true });
  await app.actions.startEarnTest(SPANISH_CHOICE);
  const { type } = getCurrentItem(app.store);
  await app.actions.excludeEarnItemType(type);
  expect(listQuestionTypes(app)).toHaveLength(15);
  expect(listQuestionTypes(app)).not.toContain(type);
  expect(app.document.activeTest.answers).toEqual([]);
});
