export interface ReviewEntry {
  itemId: string;
  /** Right first answers in Review since the last miss. */
  correctCount: number;
  /** A local day number (see domain/localDay.ts). */
  dueDay: number;
}

export interface DueCount {
  day: number;
  count: number;
}
