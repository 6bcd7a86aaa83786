import type { Clock } from "@/services/clock";
import type { Notifications } from "@/services/notifications";

import { createFakePermission, UNASKED_PERMISSION, type PermissionState } from "./permission";

export interface NotificationsState extends PermissionState {
  scheduled: Record<string, { title: string; deliveryMs: number }>;
}

export function createNotificationsState(): NotificationsState {
  return { ...UNASKED_PERMISSION, scheduled: {} };
}

export function createFakeNotifications(state: NotificationsState, clock: Clock): Notifications {
  return {
    ...createFakePermission(state),
    async schedule({ id, title, delayMs }) {
      state.scheduled[id] = { title, deliveryMs: clock.read().wallMs + delayMs };
    },
    async cancel(id) {
      delete state.scheduled[id];
    },
  };
}
