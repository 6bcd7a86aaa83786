import type { AnswerCount, DailyMinutes, Statistics } from "@/types/statistics";
import type { SubjectId } from "@/types/subject";

import type { LocalTime } from "./localDay";
import { extendStreak } from "./streak";

const CHART_DAY_COUNT = 7;
/** More than the chart shows, so that a few days under a wrong clock evict no real day. */
const RETAINED_DAY_COUNT = 14;

export const EMPTY_STATISTICS: Statistics = { answerCounts: [], dailyMinutes: [], streak: null };

export function countFirstAnswer(
  statistics: Statistics,
  subjectId: SubjectId,
  isCorrect: boolean,
): Statistics {
  const previous = statistics.answerCounts.find((count) => count.subjectId === subjectId);
  const updated = {
    subjectId,
    correctCount: (previous?.correctCount ?? 0) + (isCorrect ? 1 : 0),
    totalCount: (previous?.totalCount ?? 0) + 1,
  };
  const otherCounts = statistics.answerCounts.filter((count) => count !== previous);
  return { ...statistics, answerCounts: [...otherCounts, updated] };
}

export function countActiveDay(statistics: Statistics, now: LocalTime): Statistics {
  return { ...statistics, streak: extendStreak(statistics.streak, now) };
}

export function getDailyMinutes(
  statistics: Pick<Statistics, "dailyMinutes">,
  day: number,
): DailyMinutes {
  return statistics.dailyMinutes.find((total) => total.day === day) ?? { day, earned: 0, spent: 0 };
}

export function addDailyMinutes(statistics: Statistics, change: DailyMinutes): Statistics {
  const previous = getDailyMinutes(statistics, change.day);
  const updated = {
    day: change.day,
    earned: previous.earned + change.earned,
    spent: Math.max(0, previous.spent + change.spent),
  };
  const otherDays = statistics.dailyMinutes.filter((total) => total !== previous);
  return { ...statistics, dailyMinutes: [...otherDays, updated].slice(-RETAINED_DAY_COUNT) };
}

/** Returns the last 7 days, oldest first. */
export function getWeekMinutes(
  statistics: Pick<Statistics, "dailyMinutes">,
  today: number,
): DailyMinutes[] {
  return Array.from({ length: CHART_DAY_COUNT }, (_, index) =>
    getDailyMinutes(statistics, today - CHART_DAY_COUNT + 1 + index),
  );
}

/** Returns first-answer accuracy as a whole percentage, or null without answers. */
export function getAccuracyPercent(answerCounts: AnswerCount[]): number | null {
  const totalCount = answerCounts.reduce((sum, count) => sum + count.totalCount, 0);
  const correctCount = answerCounts.reduce((sum, count) => sum + count.correctCount, 0);
  return totalCount === 0 ? null : Math.round((100 * correctCount) / totalCount);
}
