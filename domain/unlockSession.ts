import type { ClockReading } from "@/types/clockReading";
import type { RestrictedItem } from "@/types/restrictionSet";
import type { StoredDocument } from "@/types/storedDocument";
import type { UnlockSession, UnlockTarget } from "@/types/unlockSession";

import { appendLedgerEntry, getCreditableMinutes } from "./ledger";
import { countItems, hasItem } from "./restrictions";
import { formatIsoTime, MINUTE_MS } from "./time";
import { getRefundMinutes } from "./unlockTime";

export const UNLOCK_DURATIONS = [5, 10, 15, 30];

/** The system relocks when a deadline is this close, so such an end counts as expiry. */
const EXPIRY_TOLERANCE_SECONDS = 5;

export type UnlockBlocker = "unauthorized" | "nothingRestricted" | "alreadyUnlocked" | "noBalance";

/** Returns why no unlock can start, or null if one can. */
export function getUnlockBlocker(
  document: StoredDocument,
  isAuthorized: boolean,
): UnlockBlocker | null {
  const { restrictions } = document;
  if (!isAuthorized) return "unauthorized";
  if (!restrictions.isActive || countItems(restrictions) === 0) return "nothingRestricted";
  if (document.activeUnlock) return "alreadyUnlocked";
  return document.balance === 0 ? "noBalance" : null;
}

export function isValidUnlockRequest(
  document: StoredDocument,
  target: UnlockTarget,
  minutes: number,
): boolean {
  const isRestricted = target.kind === "all" || hasItem(document.restrictions, target);
  return isRestricted && Number.isInteger(minutes) && minutes >= 1 && minutes <= document.balance;
}

export function isItemUnlocked(session: UnlockSession | null, item: RestrictedItem): boolean {
  if (!session) return false;
  const { target } = session;
  return target.kind === "all" || (target.kind === item.kind && target.token === item.token);
}

export function createSession(
  document: StoredDocument,
  target: UnlockTarget,
  minutes: number,
  now: ClockReading,
): UnlockSession {
  const startAt = formatIsoTime(now.wallMs);
  return {
    id: `unlock-${document.nextRecordNumber}`,
    target,
    minutesSpent: minutes,
    startAt,
    endAt: formatIsoTime(now.wallMs + minutes * MINUTE_MS),
    status: "active",
    startMonotonicMs: now.monotonicMs,
    bootId: now.bootId,
    lastSeenAt: startAt,
  };
}

/** Makes `session` the active unlock and charges it to the local day `startDay`. */
export function chargeSession(
  document: StoredDocument,
  session: UnlockSession,
  startDay: number,
): StoredDocument {
  return appendLedgerEntry(
    { ...document, activeUnlock: session, nextRecordNumber: document.nextRecordNumber + 1 },
    {
      id: `spend-${session.id}`,
      type: "spend",
      minutes: -session.minutesSpent,
      refId: session.id,
      at: session.startAt,
      targetKind: session.target.kind,
    },
    startDay,
  );
}

export interface SessionEnd {
  remainingSeconds: number;
  wallMs: number;
  /** The local day that was charged. The refund lowers that day's spent minutes. */
  startDay: number;
}

/** Ends the active unlock and refunds its unused whole minutes, up to the balance cap. */
export function closeSession(document: StoredDocument, end: SessionEnd): StoredDocument {
  const session = document.activeUnlock;
  if (!session) return document;

  const status = end.remainingSeconds > EXPIRY_TOLERANCE_SECONDS ? "endedEarly" : "expired";
  const closed: StoredDocument = {
    ...document,
    activeUnlock: null,
    sessions: [...document.sessions, { ...session, status }],
  };
  const minutes = getCreditableMinutes(document.balance, getRefundMinutes(end.remainingSeconds));
  if (minutes === 0) return closed;
  return appendLedgerEntry(
    closed,
    {
      id: `refund-${session.id}`,
      type: "refund",
      minutes,
      refId: session.id,
      at: formatIsoTime(end.wallMs),
      targetKind: session.target.kind,
    },
    end.startDay,
  );
}
