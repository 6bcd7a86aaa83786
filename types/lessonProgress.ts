/** A lesson without a record is not started. */
export interface LessonProgress {
  lessonId: string;
  status: "inProgress" | "done";
  /** The items passed in the current attempt. Empty once the attempt is complete. */
  completedItemIds: string[];
  updatedAt: string;
}
