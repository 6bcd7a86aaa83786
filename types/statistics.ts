import type { SubjectId } from "./subject";

export interface AnswerCount {
  subjectId: SubjectId;
  correctCount: number;
  totalCount: number;
}

export interface DailyMinutes {
  /** A local day number (see domain/localDay.ts). */
  day: number;
  earned: number;
  /** Net of refunds. */
  spent: number;
}

export interface Streak {
  dayCount: number;
  lastDay: number;
  /** The time zone in which `lastDay` was counted. */
  utcOffsetMinutes: number;
}

export interface Statistics {
  answerCounts: AnswerCount[];
  dailyMinutes: DailyMinutes[];
  streak: Streak | null;
}
