import { getLesson } from "@/content/loadLevel";
import { completeItem } from "@/domain/lessonProgress";
import { formatIsoTime } from "@/domain/time";

import { commitLessonProgress } from "../persistence/learningStorage";
import type { StoreContext } from "../storeContext";
import { recordActiveDay } from "./review";

/** Marks an item as passed or skipped. The last one finishes the lesson and counts the day. */
export async function completeLessonItem(
  context: StoreContext,
  lessonId: string,
  itemId: string,
): Promise<void> {
  const { records, isLessonFinished } = completeItem(
    context.getState().lessonProgress,
    getLesson(lessonId),
    itemId,
    formatIsoTime(context.services.clock.read().wallMs),
  );
  if (isLessonFinished) await recordActiveDay(context);
  await commitLessonProgress(context, records);
}

export function dismissDamagedProgressNotice(context: StoreContext): void {
  context.setState({ hasDamagedProgress: false });
}
