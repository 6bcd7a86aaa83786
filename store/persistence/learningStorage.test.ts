import { loadLevel } from "@/content/loadLevel";
import { getRemainingItemIds } from "@/domain/lessonProgress";
import { answerQuestions, FREE_CHOICE } from "@/test/support/storeDriver";
import { listKeys, setUpStore } from "@/test/support/storeHarness";

import { openStore } from "../openStore";
import { DOCUMENT_KEY, getReviewKey, LESSONS_KEY, REVIEW_COUNTS_KEY } from "./keys";

const { items, lessons } = loadLevel("sql", "foundation");
const [item] = items;
const [otherLevelItem] = loadLevel("sql", "applied").items;
const REMOVED_ITEM_ID = "sql-foundation-removed";

const truncateText = (text) => text.slice(0, -5);
const addInvalidElement = (text) => JSON.stringify([{ itemId: 7 }, ...JSON.parse(text)]);
const TOTAL_DAMAGE = [
  ["truncated", truncateText],
  ["wrongly shaped", () => "{}"],
];

/** Returns an app with a lesson in progress and a miss at two levels, relaunched after the edit. */
async function setUpDamage(key, damageText) {
  const app = await setUpStore({ balance: 5 });
  await app.actions.recordFirstAnswer(item, false);
  await app.actions.recordFirstAnswer(otherLevelItem, false);
  await app.actions.completeLessonItem(item.lessonId, item.id);
  const damagedText = damageText(app.entries[key]);
  app.entries[key] = damagedText;
  await app.relaunch();
  return { app, damagedText };
}

describe("damaged progress", () => {
  test.each(TOTAL_DAMAGE)(
    "%s lessons are reported, and lose nothing else",
    async (_name, damageText) => {
      const { app } = await setUpDamage(LESSONS_KEY, damageText);
      expect(app.state).toMatchObject({
        hasDamagedProgress: true,
        lessonProgress: [],
        document: { balance: 5 },
      });
      expect(await app.actions.loadDueItemIds()).toHaveLength(2);
    },
  );

  test.each(TOTAL_DAMAGE)(
    "a %s schedule is reported, and loses nothing else",
    async (_name, damageText) => {
      const { app } = await setUpDamage(getReviewKey(item), damageText);
      expect(await app.actions.loadDueItemIds()).toEqual([otherLevelItem.id]);
      expect(app.state).toMatchObject({ hasDamagedProgress: true, lessonProgress: [{}] });
    },
  );

  test("one invalid record loses no other record of its list", async () => {
    const { app } = await setUpDamage(LESSONS_KEY, addInvalidElement);
    expect(app.state).toMatchObject({
      hasDamagedProgress: true,
      lessonProgress: [{ lessonId: item.lessonId }],
    });
  });

  test("the damaged text is kept under a backup key", async () => {
    const { app, damagedText } = await setUpDamage(LESSONS_KEY, truncateText);
    expect(listKeys(app.entries, "unreadable/").map((key) => app.entries[key])).toEqual([
      damagedText,
    ]);
  });

  test("the damage is reported only once", async () => {
    const { app } = await setUpDamage(LESSONS_KEY, truncateText);
    app.actions.dismissDamagedProgressNotice();
    expect(app.state.hasDamagedProgress).toBe(false);
    await app.relaunch();
    expect(app.state.hasDamagedProgress).toBe(false);
  });

  test("it is not overwritten if the backup cannot be written", async () => {
    const app = await setUpStore();
    app.entries[LESSONS_KEY] = "[{";
    app.setDiskFull(true);
    expect(await openStore(app.services)).toEqual({ status: "storageFailed" });
    expect(app.entries[LESSONS_KEY]).toBe("[{");
  });

  test("damaged review counts are recounted without a notice", async () => {
    const { app } = await setUpDamage(REVIEW_COUNTS_KEY, truncateText);
    expect(app.state.reviewCounts[getReviewKey(item)]).toEqual([{ day: 0, count: 1 }]);
    expect(app.state.hasDamagedProgress).toBe(false);
  });
});

describe("an item that is no longer in the course", () => {
  const renameItem = (text) => text.replace(item.id, REMOVED_ITEM_ID);

  test("is dropped from the review schedule, which keeps the rest", async () => {
    const { app } = await setUpDamage(getReviewKey(item), renameItem);
    expect(await app.actions.loadDueItemIds()).toEqual([otherLevelItem.id]);
    expect(app.state.reviewCounts[getReviewKey(item)]).toEqual([]);
  });

  test("does not stop its lesson from being finished", async () => {
    const { app } = await setUpDamage(LESSONS_KEY, renameItem);
    for (const itemId of getRemainingItemIds(app.state.lessonProgress, lessons[0])) {
      await app.actions.completeLessonItem(lessons[0].id, itemId);
    }
    expect(app.state.lessonProgress).toMatchObject([{ status: "done" }]);
  });

  test("is still credited in an interrupted test", async () => {
    const app = await setUpStore();
    await app.actions.startEarnTest(FREE_CHOICE);
    const [answeredItem] = await answerQuestions(app.store, [true]);
    app.entries[DOCUMENT_KEY] = app.entries[DOCUMENT_KEY].replaceAll(
      answeredItem.id,
      REMOVED_ITEM_ID,
    );
    await app.relaunch();
    expect(app.document.balance).toBe(1);
  });
});
