import { findItem, findItems, getLesson, loadLevel } from "./loadLevel";

const { lessons, items } = loadLevel("german", "applied");

test("a level is built once", () => {
  expect(loadLevel("german", "applied").items).toBe(items);
});

test("a lesson's item gets the fields that its path implies", () => {
  const [lesson] = lessons;
  expect(findItem(lesson.itemIds[0])).toMatchObject({
    lessonId: lesson.id,
    subjectId: "german",
    level: "applied",
    locale: "de-DE",
    codeStarter: null,
  });
});

test("an Earn-only item has no lesson", () => {
  expect(items.at(-1).lessonId).toBeNull();
});

test("findItems keeps the order and drops ids that left the course", () => {
  expect(findItems([items[1].id, "german-applied-e999", "unknown", items[0].id])).toEqual([
    items[1],
    items[0],
  ]);
});

test("getLesson returns the lesson with that id", () => {
  expect(getLesson(lessons[4].id)).toBe(lessons[4]);
});

test("getLesson names an unknown id in its error", () => {
  expect(() => getLesson("german-applied-99")).toThrow('"german-applied-99"');
});
