import type { Streak } from "@/types/statistics";

import { getLocalDay, type LocalTime } from "./localDay";

/** A streak is unbroken if no day was skipped in either the current or the previous time zone. */
function isUnbroken(streak: Streak, now: LocalTime): boolean {
  return [now.utcOffsetMinutes, streak.utcOffsetMinutes].some(
    (utcOffsetMinutes) => Math.abs(getLocalDay({ ...now, utcOffsetMinutes }) - streak.lastDay) <= 1,
  );
}

export function getStreakLength(streak: Streak | null, now: LocalTime): number {
  return streak && isUnbroken(streak, now) ? streak.dayCount : 0;
}

/** Counts the day of `now`, on which a lesson, a review or a test was finished. */
export function extendStreak(streak: Streak | null, now: LocalTime): Streak {
  const today = getLocalDay(now);
  const dayCount = getStreakLength(streak, now);
  if (streak && dayCount > 0 && today <= streak.lastDay) return streak;
  return { dayCount: dayCount + 1, lastDay: today, utcOffsetMinutes: now.utcOffsetMinutes };
}
