import type { PermissionStatus } from "@/types/permission";

export interface LocalNotification {
  /** Scheduling replaces a pending notification with the same `id`. */
  id: string;
  title: string;
  body: string;
  /** Time until delivery. Greater than 0. */
  delayMs: number;
}

export interface Notifications {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
}
