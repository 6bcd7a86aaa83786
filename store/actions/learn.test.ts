import { loadLevel } from "@/content/loadLevel";
import { getStreakLength } from "@/domain/streak";
import { DAY_MS } from "@/domain/time";
import { answerQuestions, finishTest, FREE_CHOICE } from "@/test/support/storeDriver";
import { setUpStore } from "@/test/support/storeHarness";

import { readLocalTime } from "../storeContext";

const [lesson] = loadLevel("sql", "advanced").lessons;

async function completeItems(app, itemIds = lesson.itemIds) {
  for (const itemId of itemIds) await app.actions.completeLessonItem(lesson.id, itemId);
}

function getStreak(app) {
  return getStreakLength(app.document.statistics.streak, readLocalTime(app.services.clock));
}

describe("lessons", () => {
  test("each completed item survives a relaunch", async () => {
    const app = await setUpStore();
    const completedItemIds = lesson.itemIds.slice(0, 2);
    await completeItems(app, completedItemIds);
    await app.relaunch();
    expect(app.state.lessonProgress).toMatchObject([{ status: "inProgress", completedItemIds }]);
  });

  test("an Advanced lesson can be finished on Free, and awards no minutes", async () => {
    const app = await setUpStore();
    await completeItems(app);
    expect(app.state).toMatchObject({
      lessonProgress: [{ status: "done" }],
      document: { balance: 0 },
    });
  });

  test("progress that cannot be written is not shown", async () => {
    const app = await setUpStore();
    app.setDiskFull(true);
    await expect(completeItems(app)).rejects.toMatchObject({ code: "storageFailed" });
    expect(app.state.lessonProgress).toEqual([]);
  });
});

describe("the streak", () => {
  test("counts each day with a finished lesson, review or test, once", async () => {
    const app = await setUpStore();
    await completeItems(app);
    app.services.clock.advance(DAY_MS);
    await app.actions.recordActiveDay();
    app.services.clock.advance(DAY_MS);
    await finishTest(app.store);
    await finishTest(app.store);
    expect(getStreak(app)).toBe(3);
  });

  test("does not count an unfinished lesson or an abandoned test", async () => {
    const app = await setUpStore();
    await completeItems(app, lesson.itemIds.slice(1));
    await app.actions.startEarnTest(FREE_CHOICE);
    await answerQuestions(app.store, [true]);
    await app.actions.leaveEarnTest();
    expect(getStreak(app)).toBe(0);
  });

  test("starts over after a missed day", async () => {
    const app = await setUpStore();
    await app.actions.recordActiveDay();
    app.services.clock.advance(2 * DAY_MS);
    await app.actions.recordActiveDay();
    expect(getStreak(app)).toBe(1);
  });

  test("uses local days: 23:00 and 01:00 are two days, though one in UTC", async () => {
    const app = await setUpStore();
    app.device.state.clock.utcOffsetMinutes = 11 * 60;
    await app.actions.recordActiveDay();
    app.advanceMinutes(120);
    await app.actions.recordActiveDay();
    expect(getStreak(app)).toBe(2);
  });

  test("survives a date that a time zone change skips", async () => {
    const app = await setUpStore();
    await app.actions.recordActiveDay();
    app.services.clock.advance(DAY_MS);
    app.device.state.clock.utcOffsetMinutes = 14 * 60;
    await app.actions.recordActiveDay();
    expect(getStreak(app)).toBe(2);
  });
});
