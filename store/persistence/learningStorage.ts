import { getLocalDay } from "@/domain/localDay";
import { countByDueDay } from "@/domain/review";
import type { LessonProgress } from "@/types/lessonProgress";
import type { ReviewEntry } from "@/types/review";
import { LEVELS, SUBJECT_IDS } from "@/types/subject";
import { isArrayOf, isRecordOf, type Guard } from "@/utils/typeGuards";

import { ignoreFailure, readLocalTime, type StoreContext } from "../storeContext";
import { finishPendingDeletions } from "./documentStorage";
import { readJson, writeJson } from "./jsonStorage";
import { getBackupKey, getReviewKey, LESSONS_KEY, REVIEW_COUNTS_KEY } from "./keys";
import { isDueCount, isLessonProgress, isReviewEntry } from "./recordSchemas";

const REVIEW_KEYS = SUBJECT_IDS.flatMap((subjectId) =>
  LEVELS.map((level) => getReviewKey({ subjectId, level })),
);

/** Finishes an interrupted reset first, which would otherwise delete the new value later. */
async function writeLearningKey(context: StoreContext, key: string, value: unknown): Promise<void> {
  await finishPendingDeletions(context);
  await writeJson(context.services.storage, key, value);
}

/** Reads a list. A damaged one is copied to a backup key, reported, and keeps its valid elements. */
async function readList<T>(context: StoreContext, key: string, isElement: Guard<T>): Promise<T[]> {
  const { storage, clock } = context.services;
  await finishPendingDeletions(context);
  const result = await readJson(storage, key, isArrayOf(isElement));
  if (result.status === "valid") return result.value;
  if (result.status === "missing") return [];

  const validElements = Array.isArray(result.value) ? result.value.filter(isElement) : [];
  await storage.write(getBackupKey(key, clock.read().wallMs), result.text);
  await writeJson(storage, key, validElements);
  context.setState({ hasDamagedProgress: true });
  return validElements;
}

/** Invalidates the stored counts first, so that a launch after a kill recounts the schedules. */
async function writeReviewSchedule(
  context: StoreContext,
  key: string,
  entries: ReviewEntry[],
): Promise<void> {
  await writeLearningKey(context, REVIEW_COUNTS_KEY, null);
  await writeLearningKey(context, key, entries);
}

export async function commitLessonProgress(
  context: StoreContext,
  lessonProgress: LessonProgress[],
): Promise<void> {
  await writeLearningKey(context, LESSONS_KEY, lessonProgress);
  context.setState({ lessonProgress });
}

/** Applies `update` to each of the schedules, recounts them, and returns all their entries. */
export async function updateReviewSchedules(
  context: StoreContext,
  update: (entries: ReviewEntry[], today: number) => ReviewEntry[],
  keys: string[] = REVIEW_KEYS,
): Promise<ReviewEntry[]> {
  const today = getLocalDay(readLocalTime(context.services.clock));
  const reviewCounts = { ...context.getState().reviewCounts };
  const allEntries: ReviewEntry[] = [];
  try {
    for (const key of keys) {
      const entries = await readList(context, key, isReviewEntry);
      const updatedEntries = update(entries, today);
      if (updatedEntries !== entries) await writeReviewSchedule(context, key, updatedEntries);
      reviewCounts[key] = countByDueDay(updatedEntries, today);
      allEntries.push(...updatedEntries);
    }
  } finally {
    context.setState({ reviewCounts });
  }
  await ignoreFailure(writeLearningKey(context, REVIEW_COUNTS_KEY, reviewCounts));
  return allEntries;
}

/** Loads what Home and Progress show. The review schedules themselves are read on demand. */
export async function loadLearningProgress(context: StoreContext): Promise<void> {
  if (context.getState().document.pendingDeletions.length > 0) return;

  context.setState({ lessonProgress: await readList(context, LESSONS_KEY, isLessonProgress) });
  const counts = await readJson(
    context.services.storage,
    REVIEW_COUNTS_KEY,
    isRecordOf(isArrayOf(isDueCount)),
  );
  if (counts.status === "valid") context.setState({ reviewCounts: counts.value });
  if (counts.status === "invalid") await updateReviewSchedules(context, (entries) => entries);
}
