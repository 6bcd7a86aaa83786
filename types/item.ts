import type { Level, SubjectId } from "./subject";

export const ITEM_TYPES = ["choice", "fill", "code", "listen", "speak"] as const;
export type ItemType = (typeof ITEM_TYPES)[number];

/** Marks the gap in a `prompt` or `codeSnippet`. */
export const BLANK = "___";

/** One question. docs/content.md describes each field. */
export interface Item {
  id: string;
  lessonId: string | null;
  subjectId: SubjectId;
  level: Level;
  type: ItemType;
  prompt: string;
  options: string[] | null;
  answer: string;
  codeStarter: string | null;
  expectedOutput: string | null;
  audioText: string | null;
  locale: string | null;
  hint: string;
  explanation: string;
  acceptedAnswers?: string[];
  requiresAccents?: boolean;
  isCaseSensitive?: boolean;
  translation?: string;
  codeSnippet?: string;
  isOutputQuestion?: boolean;
  hasProseOptions?: boolean;
  testHarnessSource?: string;
  datasetId?: string;
}
