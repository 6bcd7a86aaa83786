import type { Clock } from "@/services/clock";
import { readLocalTime } from "@/store/storeContext";
import type { Entitlement } from "@/types/entitlement";
import { formatLocalTime } from "@/utils/formatting";

/** Returns the next event of a Plus subscription, with its date. */
export function describeSubscription(
  { expiresAt, inTrial, willRenew }: Entitlement,
  clock: Clock,
): string {
  const expiryMs = Date.parse(expiresAt ?? "");
  if (!(expiryMs > clock.read().wallMs)) return "Go online to confirm your plan";
  const date = formatLocalTime(readLocalTime(clock, expiryMs), "fullDate");
  if (!willRenew) return `Ends ${date}`;
  return inTrial ? `Free trial ends ${date}` : `Renews ${date}`;
}
