import type { LocalTime } from "@/domain/localDay";
import type { Clock } from "@/services/clock";
import type { ServiceErrorCode } from "@/services/serviceError";
import type { Services } from "@/services/services";
import type { CachedEntitlement, Plan } from "@/types/entitlement";
import type { LessonProgress } from "@/types/lessonProgress";
import type { PermissionStatus } from "@/types/permission";
import type { DueCount } from "@/types/review";
import type { StoredDocument } from "@/types/storedDocument";

export type StoreServices = Pick<
  Services,
  | "application"
  | "billing"
  | "clock"
  | "network"
  | "notifications"
  | "random"
  | "screenTime"
  | "speech"
  | "storage"
>;

export interface StoreState {
  document: StoredDocument;
  /** Ordered by last update, latest last. */
  lessonProgress: LessonProgress[];
  /** By review key: how many of that schedule's items fall due on each day. */
  reviewCounts: Record<string, DueCount[]>;
  entitlement: CachedEntitlement | null;
  plan: Plan;
  /** `unknown` until iOS has reported a status that can be trusted. */
  authorization: "unknown" | "approved" | "denied";
  notificationPermission: PermissionStatus;
  /** Why the latest `syncShield` failed, or null if it succeeded. */
  syncFailure: ServiceErrorCode | null;
  /** True if lesson or review progress was unreadable and has been replaced. */
  hasDamagedProgress: boolean;
  /** The local day number at the latest sync. */
  today: number;
}

/** Values that actions share but that no screen shows. They last for one launch. */
export interface LaunchState {
  startMonotonicMs: number;
  /** The test that was running when the previous process ended. */
  interruptedTestId: string | null;
  /** The latest unlock that the system has ended, which stays active until that can be written. */
  endedSessionId: string | null;
  /** True once a native call has failed as unauthorized, since the status itself can be stale. */
  wasRejectedAsUnauthorized: boolean;
  /** Numbers the billing requests, so that a slow response cannot replace a later one. */
  billingRequestCount: number;
  appliedBillingRequest: number;
}

export interface StoreContext {
  services: StoreServices;
  launch: LaunchState;
  getState(): StoreState;
  setState(changes: Partial<StoreState>): void;
  /** Runs `task` after every task queued before it. A queued task must not wait for another. */
  enqueue<T>(task: () => Promise<T>): Promise<T>;
}

export function readLocalTime(clock: Clock, wallMs = clock.read().wallMs): LocalTime {
  return { wallMs, utcOffsetMinutes: clock.getUtcOffsetMinutes(wallMs) };
}

/** Awaits a side effect whose failure must not fail the action. A later sync or write repeats it. */
export async function ignoreFailure(sideEffect: Promise<unknown>): Promise<void> {
  await sideEffect.catch(() => undefined);
}
