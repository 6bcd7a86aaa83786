import type { ClockReading } from "@/types/clockReading";
import type { UnlockSession } from "@/types/unlockSession";

import { MINUTE_MS, SECOND_MS } from "./time";

/** Returns the lesser of the wall-clock and monotonic readings, between 0 and the time paid for. */
export function getRemainingMs(session: UnlockSession, now: ClockReading): number {
  const durationMs = session.minutesSpent * MINUTE_MS;
  const readingsMs = [durationMs, Date.parse(session.endAt) - now.wallMs];
  if (now.bootId === session.bootId) {
    readingsMs.push(session.startMonotonicMs + durationMs - now.monotonicMs);
  } else if (now.wallMs < Date.parse(session.lastSeenAt)) {
    // After a reboot only the wall clock is left, and it has been set back.
    return 0;
  }
  return Math.max(0, Math.min(...readingsMs));
}

/** Returns the remaining time as the countdown shows it. */
export function getRemainingSeconds(session: UnlockSession, now: ClockReading): number {
  return Math.ceil(getRemainingMs(session, now) / SECOND_MS);
}

/** Returns the refund for a countdown at `remainingSeconds`, before the balance cap. */
export function getRefundMinutes(remainingSeconds: number): number {
  return Math.floor(remainingSeconds / 60);
}
