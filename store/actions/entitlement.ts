import { getPlan } from "@/domain/entitlement";
import { formatIsoTime, getLaterTime } from "@/domain/time";
import type { CachedEntitlement, Entitlement, Plan } from "@/types/entitlement";

import { readJson, writeJson } from "../persistence/jsonStorage";
import { ENTITLEMENT_KEY } from "../persistence/keys";
import { isCachedEntitlement } from "../persistence/recordSchemas";
import { ignoreFailure, type StoreContext } from "../storeContext";
import { syncNotifications } from "./syncNotifications";

/** Publishes `entitlement` with the current time counted as seen, and the plan that follows. */
function publishEntitlement(context: StoreContext, entitlement: CachedEntitlement): void {
  const { wallMs } = context.services.clock.read();
  context.setState({
    entitlement: { ...entitlement, latestSeenAt: getLaterTime(entitlement.latestSeenAt, wallMs) },
    plan: getPlan(entitlement, wallMs),
  });
}

/** Publishes and returns the plan at this moment, since the cache can expire between refreshes. */
export function updatePlan(context: StoreContext): Plan {
  const { entitlement } = context.getState();
  if (entitlement) publishEntitlement(context, entitlement);
  return context.getState().plan;
}

/** Publishes before writing: a purchase takes effect even if its cache cannot be written. */
function cacheEntitlement(context: StoreContext, entitlement: CachedEntitlement): Promise<void> {
  publishEntitlement(context, entitlement);
  return context.enqueue(async () => {
    const { storage } = context.services;
    await ignoreFailure(writeJson(storage, ENTITLEMENT_KEY, context.getState().entitlement));
    await syncNotifications(context);
  });
}

async function applyBillingResponse(
  context: StoreContext,
  entitlement: Entitlement,
  requestNumber: number,
): Promise<void> {
  if (requestNumber < context.launch.appliedBillingRequest) return;
  context.launch.appliedBillingRequest = requestNumber;
  const latestSeenAt = formatIsoTime(context.services.clock.read().wallMs);
  await cacheEntitlement(context, { ...entitlement, latestSeenAt });
}

function takeRequestNumber({ launch }: StoreContext): number {
  launch.billingRequestCount += 1;
  return launch.billingRequestCount;
}

/** An unreadable cache counts as none, since the next refresh restores it from StoreKit. */
export async function loadEntitlement(context: StoreContext): Promise<void> {
  const result = await readJson(context.services.storage, ENTITLEMENT_KEY, isCachedEntitlement);
  if (result.status === "valid") publishEntitlement(context, result.value);
}

/** Online, StoreKit's response replaces the cache. Offline or on an error, the cache holds. */
export async function refreshEntitlement(context: StoreContext): Promise<void> {
  const { billing, network } = context.services;
  const requestNumber = takeRequestNumber(context);
  const isOnline = await network.isOnline().catch(() => false);
  const response = await billing.getEntitlement().catch(() => null);
  const cache = context.getState().entitlement;

  // Offline, StoreKit answers from its own cache, which is trusted only if there is no other.
  if (response && (isOnline || !cache)) {
    await applyBillingResponse(context, response, requestNumber);
  } else if (cache) {
    await cacheEntitlement(context, cache);
  }
}

export async function purchasePlan(context: StoreContext, offerId: string): Promise<void> {
  const entitlement = await context.services.billing.purchase(offerId);
  await applyBillingResponse(context, entitlement, takeRequestNumber(context));
}

/** Resolves to false if there is nothing to restore. */
export async function restorePlan(context: StoreContext): Promise<boolean> {
  const entitlement = await context.services.billing.restore();
  if (entitlement) await applyBillingResponse(context, entitlement, takeRequestNumber(context));
  return entitlement !== null;
}
