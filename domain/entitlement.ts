import type { EarnChoice, TestLength } from "@/types/earnTest";
import type { CachedEntitlement, Offer, Plan } from "@/types/entitlement";
import type { Level } from "@/types/subject";

import { DAY_MS } from "./time";

const OFFLINE_GRACE_MS = 3 * DAY_MS;
const FREE_LEVEL: Level = "foundation";
const FREE_TEST_LENGTH: TestLength = 5;

/** The trial reminder is delivered this many days before the first charge. */
export const TRIAL_REMINDER_DAYS = 2;

/** Plus holds until `expiresAt` plus 3 days, measured against the latest time seen. */
export function getPlan(cache: CachedEntitlement | null, wallMs: number): Plan {
  if (cache?.plan !== "plus" || !cache.expiresAt) return "free";
  const latestMs = Math.max(wallMs, Date.parse(cache.latestSeenAt));
  return latestMs <= Date.parse(cache.expiresAt) + OFFLINE_GRACE_MS ? "plus" : "free";
}

export function isLevelAllowed(level: Level, plan: Plan): boolean {
  return plan === "plus" || level === FREE_LEVEL;
}

export function isLengthAllowed(length: TestLength, plan: Plan): boolean {
  return plan === "plus" || length === FREE_TEST_LENGTH;
}

/** Returns `choice` with whatever `plan` does not allow replaced by the Free value. */
export function limitChoice(choice: EarnChoice, plan: Plan): EarnChoice {
  return plan === "plus" ? choice : { ...choice, level: FREE_LEVEL, length: FREE_TEST_LENGTH };
}

/** Returns how much less the yearly offer costs than 12 monthly payments, rounded down. */
export function getYearlySavingPercent(offers: Offer[]): number {
  const monthly = offers.find((offer) => offer.period === "monthly");
  const yearly = offers.find((offer) => offer.period === "yearly");
  if (!monthly || !yearly || monthly.price === 0) return 0;
  const percent = 100 * (1 - yearly.price / (12 * monthly.price));
  // Without `toFixed`, floating-point error would round an exact 20% down to 19%.
  return Math.max(0, Math.floor(Number(percent.toFixed(6))));
}
