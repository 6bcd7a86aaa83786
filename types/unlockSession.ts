import type { RestrictedItem } from "./restrictionSet";

export type UnlockTarget = { kind: "all" } | RestrictedItem;

export const UNLOCK_STATUSES = ["active", "expired", "endedEarly"] as const;

export interface UnlockSession {
  id: string;
  target: UnlockTarget;
  minutesSpent: number;
  startAt: string;
  endAt: string;
  status: (typeof UNLOCK_STATUSES)[number];
  /** The monotonic clock at `startAt`, valid while the boot identifier equals `bootId`. */
  startMonotonicMs: number;
  bootId: string;
  /** The latest wall-clock time seen while the session was active. */
  lastSeenAt: string;
}
