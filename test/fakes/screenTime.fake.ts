import { countItems, EMPTY_SELECTION, hasItem } from "@/domain/restrictions";
import type { AuthorizationStatus, ScreenTime, SystemUnlock } from "@/services/screenTime";
import { ServiceError } from "@/services/serviceError";
import type { RestrictedItem, TokenSelection } from "@/types/restrictionSet";
import type { UnlockTarget } from "@/types/unlockSession";

import type { FakeClock } from "./clock.fake";
import { createEmitter } from "./emitter";

interface FakeUnlock extends SystemUnlock {
  endAtMs: number;
  endMonotonicMs: number;
  bootId: string;
}

export interface ScreenTimeState {
  authorization: AuthorizationStatus;
  /** How the user answers the authorization prompt. */
  promptAnswer: "approved" | "denied";
  /** Reports `notDetermined` whatever the real status, as iOS does after a cold launch. */
  isColdStarting: boolean;
  /** What the picker returns. Null is Cancel. */
  pickerAnswer: TokenSelection | null;
  selection: TokenSelection;
  /** What the shield leaves open at this moment. */
  openTarget: UnlockTarget | null;
  unlock: FakeUnlock | null;
  shieldBalance: number;
  hasEarnRequest: boolean;
  missesMonitorCallback: boolean;
  failsToSchedule: boolean;
}

export function createScreenTimeState(): ScreenTimeState {
  return {
    authorization: "notDetermined",
    promptAnswer: "approved",
    isColdStarting: false,
    pickerAnswer: null,
    selection: EMPTY_SELECTION,
    openTarget: null,
    unlock: null,
    shieldBalance: 0,
    hasEarnRequest: false,
    missesMonitorCallback: false,
    failsToSchedule: false,
  };
}

export function createFakeScreenTime(state: ScreenTimeState, clock: FakeClock) {
  const authorizationChanges = createEmitter();
  let monitorTimeout: ReturnType<typeof setTimeout> | undefined;

  function relock(): void {
    if (state.unlock) state.unlock.endedAt ??= clock.read();
    state.openTarget = null;
    clearTimeout(monitorTimeout);
  }

  function relockIfExpired(): void {
    if (!state.unlock) return;
    const { endAtMs, endMonotonicMs, bootId } = state.unlock;
    const now = clock.read();
    if (now.wallMs >= endAtMs || (now.bootId === bootId && now.monotonicMs >= endMonotonicMs))
      relock();
  }

  /** Like the system's monitor, it follows the wall clock and runs without the app. */
  function runMonitor(): void {
    clearTimeout(monitorTimeout);
    if (!state.unlock || state.unlock.endedAt) return;
    const delayMs = state.unlock.endAtMs - clock.read().wallMs;
    if (delayMs > 0) monitorTimeout = setTimeout(runMonitor, Math.min(delayMs, 2 ** 31 - 1));
    else if (!state.missesMonitorCallback) relock();
  }

  function setAuthorization(authorization: AuthorizationStatus): void {
    state.authorization = authorization;
    // Revocation removes every shield.
    if (authorization !== "approved") state.selection = EMPTY_SELECTION;
    authorizationChanges.emit();
  }

  function requireAuthorization(): void {
    if (state.authorization !== "approved")
      throw new ServiceError("unauthorized", "Not authorized.");
  }

  const screenTime: ScreenTime = {
    subscribe: authorizationChanges.subscribe,
    async requestAuthorization() {
      if (state.authorization !== "approved") setAuthorization(state.promptAnswer);
      return state.authorization;
    },
    async getStatus() {
      relockIfExpired();
      const { unlock } = state;
      return {
        authorization: state.isColdStarting ? "notDetermined" : state.authorization,
        unlock: unlock && { wasLifted: unlock.wasLifted, endedAt: unlock.endedAt },
      };
    },
    pickSelection: async () => state.pickerAnswer,
    async applyShield(selection) {
      if (countItems(selection) > 0) requireAuthorization();
      state.selection = selection;
    },
    async scheduleRelock(endAtMs) {
      requireAuthorization();
      if (state.failsToSchedule)
        throw new ServiceError("relockNotScheduled", "startMonitoring failed.");
      const { wallMs, monotonicMs, bootId } = clock.read();
      state.openTarget = null;
      state.unlock = {
        endAtMs,
        endMonotonicMs: monotonicMs + endAtMs - wallMs,
        bootId,
        wasLifted: false,
        endedAt: null,
      };
      runMonitor();
    },
    async clearShield(target) {
      relockIfExpired();
      if (!state.unlock || state.unlock.endedAt)
        throw new ServiceError("relockNotScheduled", "No relock is pending.");
      state.unlock.wasLifted = true;
      state.openTarget = target;
    },
    endUnlock: async () => relock(),
    async setShieldBalance(minutes) {
      state.shieldBalance = minutes;
    },
    async consumeEarnRequest() {
      const { hasEarnRequest } = state;
      state.hasEarnRequest = false;
      return hasEarnRequest;
    },
  };

  clock.subscribeToJumps(runMonitor);
  runMonitor();

  return {
    ...screenTime,
    setAuthorization,
    /** Whether opening `item`, a member of the category `categoryToken`, shows the shield. */
    isShielded(item: RestrictedItem, categoryToken?: string): boolean {
      const { selection, openTarget } = state;
      const isOpen = (token: string) =>
        openTarget !== null && (openTarget.kind === "all" || openTarget.token === token);
      if (isOpen(item.token)) return false;
      const isInShieldedCategory =
        categoryToken !== undefined &&
        selection.categoryTokens.includes(categoryToken) &&
        !isOpen(categoryToken);
      return hasItem(selection, item) || isInShieldedCategory;
    },
    stopMonitor: () => clearTimeout(monitorTimeout),
  };
}
