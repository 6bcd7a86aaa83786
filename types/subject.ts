export const SUBJECT_IDS = ["python", "javascript", "sql", "spanish", "french", "german"] as const;
export type SubjectId = (typeof SUBJECT_IDS)[number];

export const LEVELS = ["foundation", "applied", "advanced"] as const;
export type Level = (typeof LEVELS)[number];

export type CodeRuntime = "python" | "javascript" | "sql";

export interface Subject {
  id: SubjectId;
  name: string;
  abbreviation: string;
  kind: "code" | "language";
  codeRuntime: CodeRuntime | "none";
  /** BCP 47 tag of a language subject. */
  locale: string | null;
  /** Letters offered as extra keys for typed answers. */
  accentedLetters: string[];
}
