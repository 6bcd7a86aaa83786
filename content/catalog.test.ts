import { findLessonSummary, getLevelLessons, getSubjectLessons, parseContentId } from "./catalog";

test.each([
  ["python-foundation-03", { subjectId: "python", level: "foundation" }],
  ["german-advanced-e017", { subjectId: "german", level: "advanced" }],
  ["latin-foundation-01", null],
  ["sql-expert-01", null],
  ["", null],
])("the id %j is parsed as %j", (id, expected) => {
  expect(parseContentId(id)).toEqual(expected);
});

test("a subject's lessons are ordered by level", () => {
  const levels = getSubjectLessons("sql").map(({ level }) => level);
  expect([...new Set(levels)]).toEqual(["foundation", "applied", "advanced"]);
});

test("a lesson is found by its id, with its 1-based order", () => {
  const { id } = getLevelLessons("french", "applied")[2];
  expect(findLessonSummary(id)).toMatchObject({
    id,
    subjectId: "french",
    level: "applied",
    order: 3,
  });
});

test.each(["french-applied-99", "unknown"])("no lesson is found for %j", (id) => {
  expect(findLessonSummary(id)).toBeUndefined();
});
