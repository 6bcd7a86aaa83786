import type { ItemType } from "./item";
import type { Level, SubjectId } from "./subject";

export const TEST_LENGTHS = [5, 10, 15] as const;
export type TestLength = (typeof TEST_LENGTHS)[number];

export const TEST_STATUSES = ["inProgress", "finished", "abandoned"] as const;

export interface EarnChoice {
  subjectId: SubjectId;
  level: Level;
  length: TestLength;
}

export interface EarnAnswer {
  itemId: string;
  given: string;
  correct: boolean;
}

export interface EarnTest extends EarnChoice {
  id: string;
  questionIds: string[];
  /** In question order, so the current question is at index `answers.length`. */
  answers: EarnAnswer[];
  /** Item types that are left out of the rest of this test. */
  excludedTypes: ItemType[];
  status: (typeof TEST_STATUSES)[number];
  /** The minutes credited, after the balance cap. */
  minutesAwarded: number;
  startedAt: string;
  endedAt: string | null;
}
