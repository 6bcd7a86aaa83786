import { findItem } from "@/content/loadLevel";
import { getLocalDay } from "@/domain/localDay";
import { scheduleCorrectAnswer, scheduleMiss, selectDueItemIds } from "@/domain/review";
import { countActiveDay, countFirstAnswer } from "@/domain/statistics";
import type { Item } from "@/types/item";

import { commitDocument } from "../persistence/documentStorage";
import { getReviewKey } from "../persistence/keys";
import { updateReviewSchedules } from "../persistence/learningStorage";
import { readLocalTime, type StoreContext } from "../storeContext";

export async function recordMiss(context: StoreContext, item: Item): Promise<void> {
  await updateReviewSchedules(context, (entries, today) => scheduleMiss(entries, item.id, today), [
    getReviewKey(item),
  ]);
}

/** Counts a first answer in Learn or Review toward accuracy, and schedules a miss for review. */
export async function recordFirstAnswer(
  context: StoreContext,
  item: Item,
  isCorrect: boolean,
): Promise<void> {
  if (!isCorrect) await recordMiss(context, item);
  const { document } = context.getState();
  const statistics = countFirstAnswer(document.statistics, item.subjectId, isCorrect);
  await commitDocument(context, { ...document, statistics });
}

export async function recordReviewAnswer(
  context: StoreContext,
  item: Item,
  isCorrect: boolean,
): Promise<void> {
  if (isCorrect) {
    await updateReviewSchedules(
      context,
      (entries, today) => scheduleCorrectAnswer(entries, item.id, today),
      [getReviewKey(item)],
    );
  }
  await recordFirstAnswer(context, item, isCorrect);
}

/** Returns the items of the next review. Due items that left the course are dropped from it. */
export async function loadDueItemIds(context: StoreContext): Promise<string[]> {
  const entries = await updateReviewSchedules(context, (schedule) => schedule);
  const dueItemIds = selectDueItemIds(entries, getLocalDay(readLocalTime(context.services.clock)));
  const removedItemIds = dueItemIds.filter((itemId) => !findItem(itemId));
  if (removedItemIds.length === 0) return dueItemIds;

  await updateReviewSchedules(context, (schedule) => {
    const keptEntries = schedule.filter(({ itemId }) => !removedItemIds.includes(itemId));
    return keptEntries.length < schedule.length ? keptEntries : schedule;
  });
  return loadDueItemIds(context);
}

/** Counts today toward the streak. */
export async function recordActiveDay(context: StoreContext): Promise<void> {
  const { document } = context.getState();
  const statistics = countActiveDay(document.statistics, readLocalTime(context.services.clock));
  await commitDocument(context, { ...document, statistics });
}
