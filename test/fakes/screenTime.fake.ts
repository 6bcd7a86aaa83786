import { EMPTY_SELECTION, hasItem, SYSTEM_TOKEN_LIMIT } from "@/domain/restrictions";
import type { AuthorizationStatus, ScreenTime } from "@/services/screenTime";
import { ServiceError } from "@/services/serviceError";
import type { RestrictedItem, TokenSelection } from "@/types/restrictionSet";
import type { UnlockTarget } from "@/types/unlockSession";

import type { FakeClock } from "./clock.fake";
import { createEmitter } from "./emitter";
import {
  advanceUnlock,
  createUnlockRecord,
  getRecordRemainingMs,
  type UnlockRecord,
} from "./unlockRecord";

export interface ScreenTimeState {
  authorization: AuthorizationStatus;
  /** How the user answers the authorization prompt. */
  promptAnswer: "approved" | "denied";
  /** Reports `notDetermined` whatever the real status, as iOS does after a cold launch. */
  isColdStarting: boolean;
  /** What the picker returns. Null is Cancel. */
  pickerAnswer: TokenSelection | null;
  /** The latest `applyShield` argument. It is kept, without effect, while access is revoked. */
  selection: TokenSelection;
  /** What the shield leaves open at this moment. */
  openTarget: UnlockTarget | null;
  unlock: UnlockRecord | null;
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

/** Follows ShieldController.swift. */
export function createFakeScreenTime(state: ScreenTimeState, clock: FakeClock) {
  const authorizationChanges = createEmitter();
  let monitorTimeout: ReturnType<typeof setTimeout> | undefined;

  function relock(): void {
    if (state.unlock) state.unlock.endedAt ??= clock.read();
    state.openTarget = null;
    clearTimeout(monitorTimeout);
  }

  /** Ends an unlock that has expired, or whose monitors cannot follow a clock change. */
  function reconcileShield(): void {
    if (!state.unlock || state.unlock.endedAt) return;
    const result = advanceUnlock(state.unlock, clock.read());
    if (result === "expired" || (result === "rescheduled" && state.failsToSchedule)) relock();
  }

  /** Stands for all of the system's callbacks, which run without the app. */
  function runMonitor(): void {
    clearTimeout(monitorTimeout);
    if (!state.unlock || state.unlock.endedAt) return;
    const delayMs = getRecordRemainingMs(state.unlock, clock.read());
    if (delayMs > 0) monitorTimeout = setTimeout(runMonitor, Math.min(delayMs, 2 ** 31 - 1));
    else if (!state.missesMonitorCallback) reconcileShield();
  }

  function setAuthorization(authorization: AuthorizationStatus): void {
    state.authorization = authorization;
    authorizationChanges.emit();
  }

  const screenTime: ScreenTime = {
    subscribe: authorizationChanges.subscribe,
    async requestAuthorization() {
      if (state.authorization !== "approved") setAuthorization(state.promptAnswer);
      return state.authorization;
    },
    async getStatus() {
      reconcileShield();
      const { unlock } = state;
      return {
        authorization: state.isColdStarting ? "notDetermined" : state.authorization,
        unlock: unlock && { wasLifted: unlock.wasLifted, endedAt: unlock.endedAt },
      };
    },
    pickSelection: async () => state.pickerAnswer,
    async applyShield(selection) {
      const { appTokens, categoryTokens, webDomainTokens } = selection;
      const tokenCount = Math.max(appTokens.length, categoryTokens.length, webDomainTokens.length);
      if (tokenCount > SYSTEM_TOKEN_LIMIT)
        throw new ServiceError("tooManyTokens", `selection has ${tokenCount} tokens of one kind.`);
      state.selection = selection;
      reconcileShield();
    },
    async scheduleRelock(endAtMs) {
      relock();
      state.unlock = null;
      const unlock = createUnlockRecord(endAtMs, clock.read());
      if (state.authorization !== "approved")
        throw new ServiceError("unauthorized", "startMonitoring requires authorization.");
      if (state.failsToSchedule)
        throw new ServiceError("relockNotScheduled", "startMonitoring failed.");
      state.unlock = unlock;
      runMonitor();
    },
    async clearShield(target) {
      reconcileShield();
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
      const { authorization, selection, openTarget } = state;
      if (authorization !== "approved") return false;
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
