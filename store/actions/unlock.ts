import { getLocalDay } from "@/domain/localDay";
import {
  chargeSession,
  createSession,
  getUnlockBlocker,
  isValidUnlockRequest,
  type UnlockBlocker,
} from "@/domain/unlockSession";
import { getErrorCode, ServiceError } from "@/services/serviceError";
import type { UnlockTarget } from "@/types/unlockSession";

import { commitDocument } from "../persistence/documentStorage";
import { ignoreFailure, readLocalTime, type StoreContext } from "../storeContext";
import { syncNotifications } from "./syncNotifications";
import { recordUnlockEnd, syncShield, type Refund } from "./syncShield";

export type UnlockResult = "started" | "invalidRequest" | UnlockBlocker;

/** Schedules the relock, writes the charge and lifts the shield, in that order. */
export async function startUnlock(
  context: StoreContext,
  target: UnlockTarget,
  minutes: number,
): Promise<UnlockResult> {
  const { screenTime, clock } = context.services;
  await syncShield(context);

  const { document, authorization, syncFailure } = context.getState();
  if (syncFailure) throw new ServiceError(syncFailure, "syncShield failed before startUnlock.");
  const blocker = getUnlockBlocker(document, authorization !== "denied");
  if (blocker) return blocker;
  if (!isValidUnlockRequest(document, target, minutes)) return "invalidRequest";

  const session = createSession(document, target, minutes, clock.read());
  try {
    await screenTime.scheduleRelock(Date.parse(session.endAt));
    await commitDocument(
      context,
      chargeSession(document, session, getLocalDay(readLocalTime(clock))),
    );
    await screenTime.clearShield(target);
  } catch (error) {
    if (getErrorCode(error) === "unauthorized" && authorization === "approved") {
      context.launch.wasRejectedAsUnauthorized = true;
    }
    // Cancels the relock and refunds the charge, if either was made.
    await ignoreFailure(screenTime.endUnlock());
    await syncShield(context);
    throw error;
  }
  await syncNotifications(context);
  return "started";
}

/** Resolves to null if no unlock is active, as after a double tap. */
export async function endUnlockEarly(context: StoreContext): Promise<Refund | null> {
  if (!context.getState().document.activeUnlock) return null;
  await context.services.screenTime.endUnlock();
  return recordUnlockEnd(context).finally(() => syncNotifications(context));
}
