import type { Store } from "@/store/openStore";
import {
  completeOnboarding,
  createTestDevice,
  earnUntil,
  fillArchive,
  finishTest,
  launchStore,
  PLUS_CHOICE,
  unlockAndRefund,
} from "@/test/support/storeDriver";

async function earnOnPlus(store: Store, balance: number): Promise<void> {
  await store.actions.purchasePlan("monthly");
  while (store.getState().document.balance + 45 <= balance) await finishTest(store, PLUS_CHOICE);
  await earnUntil(store, balance);
}

/** A short sequence reaches the cap or a page boundary only if it starts near one. */
const HISTORIES = {
  empty: async () => undefined,
  free: (store: Store) => earnUntil(store, 20),
  plus: (store: Store) => earnOnPlus(store, 45),
  async nearCap(store: Store) {
    await earnOnPlus(store, 599);
    await fillArchive(store, 1);
  },
  async nearPageBoundary(store: Store) {
    await earnOnPlus(store, 45);
    while (store.getState().document.ledger.length < 78) await unlockAndRefund(store);
  },
};

export type StartingState = keyof typeof HISTORIES;
export const STARTING_STATES = Object.keys(HISTORIES) as StartingState[];

/** Returns the JSON of a device on which the real store has built the named history. */
export async function buildStartingState(name: StartingState): Promise<string> {
  const device = createTestDevice();
  const store = await launchStore(device.services);
  await completeOnboarding(store);
  await HISTORIES[name](store);
  return JSON.stringify(device.state);
}
