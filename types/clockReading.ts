export interface ClockReading {
  /** Unix time in milliseconds. The user can change it. */
  wallMs: number;
  /** Milliseconds since boot, sleep included. Comparable only within one `bootId`. */
  monotonicMs: number;
  bootId: string;
}
