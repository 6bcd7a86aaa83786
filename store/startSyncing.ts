import { getLocalDay } from "@/domain/localDay";
import { SECOND_MS } from "@/domain/time";
import { getRemainingMs } from "@/domain/unlockTime";

import type { Store } from "./openStore";
import { readLocalTime, type StoreServices } from "./storeContext";

/** True if the passing of time alone has made the state out of date. */
function isSyncDue(store: Store, { clock }: StoreServices): boolean {
  const { document, authorization, today, syncFailure } = store.getState();
  const hasExpired =
    document.activeUnlock !== null && getRemainingMs(document.activeUnlock, clock.read()) === 0;
  const isAuthorizationPending = authorization === "unknown" && syncFailure === null;
  return hasExpired || isAuthorizationPending || today !== getLocalDay(readLocalTime(clock));
}

/** Syncs now, on foreground, on system changes and at expiry. Returns the stop function. */
export function startSyncing(store: Store, services: StoreServices): () => void {
  const { syncShield, refreshEntitlement } = store.actions;
  const syncAll = () => {
    void syncShield();
    void refreshEntitlement();
  };

  // A deadline is polled, not timed, because the user can move the clock at any moment.
  let isSyncing = false;
  const interval = setInterval(async () => {
    if (isSyncing || !isSyncDue(store, services)) return;
    isSyncing = true;
    await syncShield();
    isSyncing = false;
  }, SECOND_MS);

  const unsubscribeFunctions = [
    services.application.subscribeToForeground(syncAll),
    services.screenTime.subscribe(() => void syncShield()),
    services.billing.subscribe(() => void refreshEntitlement()),
    services.network.subscribe(() => void refreshEntitlement()),
  ];
  syncAll();

  return () => {
    clearInterval(interval);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
