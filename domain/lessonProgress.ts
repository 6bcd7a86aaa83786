import type { Lesson, LessonSummary } from "@/types/lesson";
import type { LessonProgress } from "@/types/lessonProgress";

/** Searches from the latest record, since screens mostly ask about recent lessons. */
export function findProgress(
  records: LessonProgress[],
  lessonId: string,
): LessonProgress | undefined {
  return records.findLast((record) => record.lessonId === lessonId);
}

function isLessonDone(records: LessonProgress[], lessonId: string): boolean {
  return findProgress(records, lessonId)?.status === "done";
}

/** Indexed once for each list of records, which is immutable. */
const doneIdsByRecords = new WeakMap<LessonProgress[], Set<string>>();

function getDoneLessonIds(records: LessonProgress[]): Set<string> {
  let doneIds = doneIdsByRecords.get(records);
  if (!doneIds) {
    doneIds = new Set();
    for (const record of records) if (record.status === "done") doneIds.add(record.lessonId);
    doneIdsByRecords.set(records, doneIds);
  }
  return doneIds;
}

export function countDoneLessons(records: LessonProgress[], lessons: LessonSummary[]): number {
  const doneIds = getDoneLessonIds(records);
  return lessons.filter(({ id }) => doneIds.has(id)).length;
}

/** Returns the items that the current attempt has yet to pass. */
export function getRemainingItemIds(records: LessonProgress[], lesson: Lesson): string[] {
  const completedItemIds = findProgress(records, lesson.id)?.completedItemIds ?? [];
  const remainingItemIds = lesson.itemIds.filter((id) => !completedItemIds.includes(id));
  // A course update can remove the only item that was left.
  return remainingItemIds.length > 0 ? remainingItemIds : lesson.itemIds;
}

/** Marks an item as passed. The updated record moves to the end, so the last is the latest. */
export function completeItem(
  records: LessonProgress[],
  lesson: Lesson,
  itemId: string,
  updatedAt: string,
): { records: LessonProgress[]; isLessonFinished: boolean } {
  const remainingItemIds = getRemainingItemIds(records, lesson).filter((id) => id !== itemId);
  const isLessonFinished = remainingItemIds.length === 0;
  const updated: LessonProgress = {
    lessonId: lesson.id,
    status: isLessonFinished || isLessonDone(records, lesson.id) ? "done" : "inProgress",
    completedItemIds: isLessonFinished
      ? []
      : lesson.itemIds.filter((id) => !remainingItemIds.includes(id)),
    updatedAt,
  };
  const otherRecords = records.filter((record) => record.lessonId !== lesson.id);
  return { records: [...otherRecords, updated], isLessonFinished };
}

/** Returns the first of `lessons` that is not done, starting from the one last worked on. */
export function findNextLesson(
  records: LessonProgress[],
  lessons: LessonSummary[],
): LessonSummary | undefined {
  const lessonIds = lessons.map(({ id }) => id);
  const latestRecord = records.findLast((record) => lessonIds.includes(record.lessonId));
  const startIndex = latestRecord ? lessonIds.indexOf(latestRecord.lessonId) : 0;
  const candidates = [...lessons.slice(startIndex), ...lessons.slice(0, startIndex)];
  return candidates.find(({ id }) => !isLessonDone(records, id));
}
