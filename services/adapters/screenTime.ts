import type { ScreenTimeModule } from "@/modules/system-services/types";

import type { AuthorizationStatus, ScreenTime } from "../screenTime";
import { translateErrors } from "./nativeErrors";

export function createScreenTime(screenTimeModule: ScreenTimeModule): ScreenTime {
  /** The store treats a lasting `notDetermined` as a revocation, and discards the selection. */
  async function getAuthorization(): Promise<AuthorizationStatus> {
    const status = await screenTimeModule.getAuthorization();
    if (status !== "notDetermined") return status;
    return (await screenTimeModule.probeAuthorization()) ? "approved" : status;
  }

  return {
    requestAuthorization: () => translateErrors(screenTimeModule.requestAuthorization()),
    async getStatus() {
      const [authorization, { unlock }] = await translateErrors(
        Promise.all([getAuthorization(), screenTimeModule.reconcileShield()]),
      );
      return { authorization, unlock };
    },
    async pickSelection(current) {
      const { selection } = await translateErrors(screenTimeModule.pickSelection(current));
      return selection;
    },
    applyShield: (selection) => translateErrors(screenTimeModule.applyShield(selection)),
    scheduleRelock: (endAtMs) => translateErrors(screenTimeModule.scheduleRelock(endAtMs)),
    clearShield: (target) => translateErrors(screenTimeModule.clearShield(target)),
    endUnlock: () => translateErrors(screenTimeModule.endUnlock()),
    setShieldBalance: (minutes) => translateErrors(screenTimeModule.setShieldBalance(minutes)),
    consumeEarnRequest: () => translateErrors(screenTimeModule.consumeEarnRequest()),
    subscribe(listener) {
      const subscription = screenTimeModule.addListener("onAuthorizationChange", () => listener());
      return () => subscription.remove();
    },
  };
}
