import type { Level, SubjectId } from "./subject";

export interface Phrase {
  text: string;
  translation: string;
}

export type IntroductionBlock =
  | { type: "text"; text: string }
  | { type: "code"; source: string; output?: string; datasetId?: string }
  | { type: "dataset"; datasetId: string; tableNames: string[] }
  | { type: "phrases"; phrases: Phrase[] }
  | { type: "table"; columns: string[]; rows: string[][] }
  | { type: "tip"; title: string; text: string };

/** The fields of a lesson that are available without loading its level. */
export interface LessonSummary {
  id: string;
  subjectId: SubjectId;
  level: Level;
  /** 1-based position in the level. */
  order: number;
  title: string;
}

export interface Lesson extends LessonSummary {
  introduction: IntroductionBlock[];
  itemIds: string[];
}
