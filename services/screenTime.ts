import type { ClockReading } from "@/types/clockReading";
import type { TokenSelection } from "@/types/restrictionSet";
import type { UnlockTarget } from "@/types/unlockSession";

export type AuthorizationStatus = "notDetermined" | "approved" | "denied";

/** The system's record of the latest `scheduleRelock` call. It outlives the app's process. */
export interface SystemUnlock {
  /** True once `clearShield` has lifted the shield for this unlock. */
  wasLifted: boolean;
  /** When `endUnlock` or an expired deadline ended this unlock. Written once. */
  endedAt: ClockReading | null;
}

export interface ScreenTimeStatus {
  /** iOS reports `notDetermined` in the first moments of every cold launch. */
  authorization: AuthorizationStatus;
  unlock: SystemUnlock | null;
}

export interface ScreenTime {
  /** Resolves to `denied` if the user declines or cancels. Other failures reject. */
  requestAuthorization(): Promise<AuthorizationStatus>;
  getStatus(): Promise<ScreenTimeStatus>;
  /**
   * Opens the system picker on `current`, and resolves to null if it is cancelled. A token that
   * decodes equal to one in `current` or in the applied selection is returned as the same string.
   */
  pickSelection(current: TokenSelection): Promise<TokenSelection | null>;
  /** Stores and shields `selection`. The target of a running unlock stays open. */
  applyShield(selection: TokenSelection): Promise<void>;
  /**
   * Replaces the unlock record and registers the monitors for `endAtMs` (Unix time). It opens
   * nothing. If it rejects, no relock is scheduled.
   */
  scheduleRelock(endAtMs: number): Promise<void>;
  /** Opens `target`. Rejects with `relockNotScheduled` unless a relock is pending. */
  clearShield(target: UnlockTarget): Promise<void>;
  /** Records the end time, shields, then stops the monitors. Idempotent. */
  endUnlock(): Promise<void>;
  setShieldBalance(minutes: number): Promise<void>;
  /** Resolves to true once after each recent tap on the shield's "Earn minutes". */
  consumeEarnRequest(): Promise<boolean>;
  /** Calls `listener` when the authorization status changes. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
