import { TRIAL_REMINDER_DAYS } from "@/domain/entitlement";
import { DAY_MS, MINUTE_MS } from "@/domain/time";
import { getRemainingMs } from "@/domain/unlockTime";
import type { ClockReading } from "@/types/clockReading";

import { ignoreFailure, type StoreContext, type StoreState } from "../storeContext";

function getRelockWarningDelayMs(context: StoreContext, now: ClockReading): number {
  const session = context.getState().document.activeUnlock;
  if (!session || session.id === context.launch.endedSessionId) return 0;
  return getRemainingMs(session, now) - MINUTE_MS;
}

function getTrialReminderDelayMs({ entitlement }: StoreState, now: ClockReading): number {
  if (!entitlement?.inTrial || !entitlement.willRenew || !entitlement.expiresAt) return 0;
  return Date.parse(entitlement.expiresAt) - TRIAL_REMINDER_DAYS * DAY_MS - now.wallMs;
}

export function areNotificationsOn(state: StoreState): boolean {
  return (
    state.document.settings.areNotificationsEnabled && state.notificationPermission === "granted"
  );
}

async function scheduleNotifications(context: StoreContext): Promise<void> {
  const { notifications, clock } = context.services;
  context.setState({ notificationPermission: await notifications.getPermission() });

  const state = context.getState();
  const now = clock.read();
  const candidates = [
    {
      id: "relockWarning",
      title: "One minute left",
      body: "Your apps lock again in a minute.",
      delayMs: getRelockWarningDelayMs(context, now),
    },
    {
      id: "trialReminder",
      title: "Your free trial ends in two days",
      body: "Unlatch Plus is charged then. To stop it, cancel at least a day before.",
      delayMs: getTrialReminderDelayMs(state, now),
    },
  ];
  await Promise.all(
    candidates.map((notification) =>
      areNotificationsOn(state) && notification.delayMs > 0
        ? notifications.schedule(notification)
        : notifications.cancel(notification.id),
    ),
  );
}

/** Schedules or cancels each notification to match the state. Idempotent, and never rejects. */
export function syncNotifications(context: StoreContext): Promise<void> {
  return ignoreFailure(scheduleNotifications(context));
}
