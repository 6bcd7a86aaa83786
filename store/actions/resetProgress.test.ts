import { loadLevel } from "@/content/loadLevel";
import { answerQuestions, fillArchive, FREE_CHOICE } from "@/test/support/storeDriver";
import { ALL, failNextCall, killAtCall, listKeys, setUpStore } from "@/test/support/storeHarness";

const [item] = loadLevel("sql", "foundation").items;

async function setUpHistory() {
  const app = await setUpStore({ balance: 10, isPlus: true });
  await fillArchive(app.store, 1);
  await app.actions.recordFirstAnswer(item, false);
  await app.actions.completeLessonItem(item.lessonId, item.id);
  return app;
}

test("clears lessons, reviews, tests, statistics and the ledger", async () => {
  const app = await setUpHistory();
  await app.actions.resetProgress();
  expect([app.state.lessonProgress, app.state.reviewCounts]).toEqual([[], {}]);
  expect(app.document).toMatchObject({
    balance: 0,
    ledger: [],
    tests: [],
    sessions: [],
    statistics: { answerCounts: [], dailyMinutes: [], streak: null },
    archive: { pageCount: 0, minutes: 0 },
  });
  expect(Object.keys(app.entries).sort()).toEqual(["document", "entitlement"]);
});

test("keeps the plan, the restrictions and the settings", async () => {
  const app = await setUpHistory();
  await app.actions.setNotificationsEnabled(false);
  const { settings, restrictions } = app.document;
  await app.actions.resetProgress();
  await app.relaunch();
  expect(app.state).toMatchObject({ plan: "plus", document: { settings, restrictions } });
});

test("during an unlock ends it with no refund and reapplies the shield", async () => {
  const app = await setUpStore({ balance: 10 });
  await app.actions.startUnlock(ALL, 5);
  await app.actions.resetProgress();
  expect(app.document).toMatchObject({ balance: 0, activeUnlock: null });
  expect([app.isShielded(), app.device.state.screenTime.shieldBalance]).toEqual([true, 0]);
});

test("during a test discards it without a credit", async () => {
  const app = await setUpStore();
  await app.actions.startEarnTest(FREE_CHOICE);
  await answerQuestions(app.store, [true]);
  await app.actions.resetProgress();
  await app.relaunch();
  expect(app.document).toMatchObject({ balance: 0, activeTest: null });
});

test("deletes nothing if the document cannot be written", async () => {
  const app = await setUpHistory();
  const entries = { ...app.entries };
  app.setDiskFull(true);
  await expect(app.actions.resetProgress()).rejects.toMatchObject({ code: "storageFailed" });
  expect(app.entries).toEqual(entries);
});

test("after a kill before the deletions, the next launch completes them", async () => {
  const app = await setUpHistory();
  const killed = killAtCall(app.services.storage, "removeByPrefix");
  void app.actions.resetProgress();
  await killed;
  await app.relaunch();
  expect(app.state.lessonProgress).toEqual([]);
  expect([...listKeys(app.entries, "archive/"), ...listKeys(app.entries, "learning/")]).toEqual([]);
});

test("a deletion that failed does not later delete new progress", async () => {
  const app = await setUpHistory();
  failNextCall(app.services.storage, "removeByPrefix", "storageFailed");
  await app.actions.resetProgress();
  await app.actions.completeLessonItem(item.lessonId, item.id);
  await app.relaunch();
  expect(app.state.lessonProgress).toHaveLength(1);
  expect(await app.actions.loadDueItemIds()).toEqual([]);
});
