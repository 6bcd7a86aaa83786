import { getLocalDay } from "@/domain/localDay";
import { countItems, getActiveSelection } from "@/domain/restrictions";
import { getLaterTime } from "@/domain/time";
import { closeSession } from "@/domain/unlockSession";
import { getRefundMinutes, getRemainingMs, getRemainingSeconds } from "@/domain/unlockTime";
import type { AuthorizationStatus, SystemUnlock } from "@/services/screenTime";
import { getErrorCode } from "@/services/serviceError";

import { commitDocument, finishPendingDeletions } from "../persistence/documentStorage";
import { ignoreFailure, readLocalTime, type StoreContext, type StoreState } from "../storeContext";
import { creditInterruptedTest } from "./earn";
import { syncNotifications } from "./syncNotifications";

/** iOS reports `notDetermined` for a moment after every cold launch, whatever the real status. */
export const AUTHORIZATION_DELAY_MS = 3_000;

export interface Refund {
  unusedMinutes: number;
  /** Less than `unusedMinutes` if the balance cap cut the refund. */
  creditedMinutes: number;
}

function resolveAuthorization(
  context: StoreContext,
  status: AuthorizationStatus,
): StoreState["authorization"] {
  const { launch, services } = context;
  if (launch.wasRejectedAsUnauthorized) return "denied";
  if (status !== "notDetermined") return status;
  const uptimeMs = services.clock.read().monotonicMs - launch.startMonotonicMs;
  return uptimeMs < AUTHORIZATION_DELAY_MS ? "unknown" : "denied";
}

/**
 * Writes the end of the active unlock, which the system must have ended already. The refund is
 * measured at the system's end time, and is complete if the shield was never lifted.
 */
export async function recordUnlockEnd(context: StoreContext): Promise<Refund | null> {
  const { screenTime, clock } = context.services;
  const { document } = context.getState();
  const session = document.activeUnlock;
  if (!session) return null;
  context.launch.endedSessionId = session.id;

  const { unlock } = await screenTime.getStatus();
  const endedAt = unlock?.endedAt ?? clock.read();
  const remainingSeconds =
    unlock?.wasLifted === false ? session.minutesSpent * 60 : getRemainingSeconds(session, endedAt);
  const startDay = getLocalDay(readLocalTime(clock, Date.parse(session.startAt)));
  const closed = closeSession(document, { remainingSeconds, wallMs: endedAt.wallMs, startDay });
  await commitDocument(context, closed);
  return {
    unusedMinutes: getRefundMinutes(remainingSeconds),
    creditedMinutes: closed.balance - document.balance,
  };
}

function isPaidUnlockRunning(context: StoreContext, systemUnlock: SystemUnlock | null): boolean {
  const { document, authorization } = context.getState();
  if (!document.activeUnlock) return false;
  if (authorization === "denied" || !document.restrictions.isActive) return false;
  if (!systemUnlock?.wasLifted || systemUnlock.endedAt) return false;
  return getRemainingMs(document.activeUnlock, context.services.clock.read()) > 0;
}

async function recordLastSeenTime(context: StoreContext): Promise<void> {
  const { document } = context.getState();
  const session = document.activeUnlock;
  if (!session) return;
  const lastSeenAt = getLaterTime(session.lastSeenAt, context.services.clock.read().wallMs);
  await commitDocument(context, { ...document, activeUnlock: { ...session, lastSeenAt } });
}

/** Marks the saved tokens as invalid if authorization has been revoked. */
export async function recordRevocation(context: StoreContext): Promise<void> {
  const { document, authorization } = context.getState();
  if (authorization !== "denied" || countItems(getActiveSelection(document.restrictions)) === 0)
    return;
  await commitDocument(context, {
    ...document,
    restrictions: { ...document.restrictions, isActive: false },
  });
}

/** The system is corrected before anything is written, so that a full disk leaves nothing open. */
async function reconcileUnlock(context: StoreContext): Promise<void> {
  const { screenTime } = context.services;
  const status = await screenTime.getStatus();
  context.setState({ authorization: resolveAuthorization(context, status.authorization) });

  if (isPaidUnlockRunning(context, status.unlock)) {
    await ignoreFailure(recordLastSeenTime(context));
  } else if (context.getState().document.activeUnlock || status.unlock?.endedAt === null) {
    await screenTime.endUnlock();
    await recordUnlockEnd(context);
  }
}

/** After a new grant this applies the empty selection, which drops the invalid tokens. */
async function applyRestrictions(context: StoreContext): Promise<void> {
  const { screenTime } = context.services;
  const { document, authorization } = context.getState();
  await ignoreFailure(screenTime.setShieldBalance(document.balance));
  if (authorization === "denied") return;
  await screenTime.applyShield(getActiveSelection(document.restrictions));
}

/** Each step runs even if an earlier one fails. */
const SYNC_STEPS = [reconcileUnlock, applyRestrictions, recordRevocation, creditInterruptedTest];

/**
 * Brings the store and the system into agreement, and completes whatever a killed process left
 * unfinished. Idempotent. It never rejects: a failure is published as `syncFailure`.
 */
export async function syncShield(context: StoreContext): Promise<void> {
  context.setState({ today: getLocalDay(readLocalTime(context.services.clock)) });
  let syncFailure: StoreState["syncFailure"] = null;
  for (const step of SYNC_STEPS) {
    await step(context).catch((error: unknown) => {
      // A Screen Time failure takes precedence, since it can leave an app open.
      if (syncFailure === null || syncFailure === "storageFailed")
        syncFailure = getErrorCode(error);
    });
  }
  context.setState({ syncFailure });
  await ignoreFailure(finishPendingDeletions(context));
  await syncNotifications(context);
}
