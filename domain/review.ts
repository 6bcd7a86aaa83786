import type { DueCount, ReviewEntry } from "@/types/review";

const MAX_REVIEW_LENGTH = 10;

/** The wait after the first, second, third and fourth right answer. The fifth retires the item. */
const INTERVAL_DAYS = [1, 3, 7, 21];

function omitItem(entries: ReviewEntry[], itemId: string): ReviewEntry[] {
  return entries.filter((entry) => entry.itemId !== itemId);
}

/** Makes the item due at once, and starts its intervals over. */
export function scheduleMiss(entries: ReviewEntry[], itemId: string, today: number): ReviewEntry[] {
  return [...omitItem(entries, itemId), { itemId, correctCount: 0, dueDay: today }];
}

/** Moves a due item to its next interval. An item that is not due is left as it is. */
export function scheduleCorrectAnswer(
  entries: ReviewEntry[],
  itemId: string,
  today: number,
): ReviewEntry[] {
  const entry = entries.find((candidate) => candidate.itemId === itemId);
  if (!entry || !isDue(entry, today)) return entries;

  const intervalDays = INTERVAL_DAYS[entry.correctCount];
  const otherEntries = omitItem(entries, itemId);
  if (intervalDays === undefined) return otherEntries;
  return [
    ...otherEntries,
    { itemId, correctCount: entry.correctCount + 1, dueDay: today + intervalDays },
  ];
}

/** A missed item is due in every time zone, also one whose date is before that of the miss. */
function isDue(entry: ReviewEntry, today: number): boolean {
  return entry.correctCount === 0 || entry.dueDay <= today;
}

/** An item id starts with its subject and level. */
function getLevelPrefix({ itemId }: ReviewEntry): string {
  return itemId.split("-", 2).join("-");
}

/**
 * Returns the items for one review, starting with the longest overdue. The items of one level stay
 * together, so that a review changes subject, and loads content, as rarely as possible.
 */
export function selectDueItemIds(entries: ReviewEntry[], today: number): string[] {
  const dueEntries = entries
    .filter((entry) => isDue(entry, today))
    .sort((left, right) => left.dueDay - right.dueDay);
  const itemIdsByLevel = new Map<string, string[]>();
  for (const entry of dueEntries) {
    const prefix = getLevelPrefix(entry);
    const itemIds = itemIdsByLevel.get(prefix) ?? [];
    itemIds.push(entry.itemId);
    itemIdsByLevel.set(prefix, itemIds);
  }
  return [...itemIdsByLevel.values()].flat().slice(0, MAX_REVIEW_LENGTH);
}

/** Counts entries by due day. All that are due share day 0, which bounds the result's length. */
export function countByDueDay(entries: ReviewEntry[], today: number): DueCount[] {
  const countsByDay = new Map<number, number>();
  for (const entry of entries) {
    const day = isDue(entry, today) ? 0 : entry.dueDay;
    countsByDay.set(day, (countsByDay.get(day) ?? 0) + 1);
  }
  return Array.from(countsByDay, ([day, count]) => ({ day, count }));
}

export interface ReviewSummary {
  dueCount: number;
  /** Days until the next item that is not due yet, or null if there is none. */
  daysUntilNext: number | null;
}

export function summarizeReviews(dueCounts: DueCount[], today: number): ReviewSummary {
  const laterDays = dueCounts.filter(({ day }) => day > today).map(({ day }) => day);
  return {
    dueCount: dueCounts.reduce((sum, { day, count }) => (day <= today ? sum + count : sum), 0),
    daysUntilNext: laterDays.length > 0 ? Math.min(...laterDays) - today : null,
  };
}
