import type { Store } from "@/store/openStore";
import type { Device, DeviceState } from "@/test/fakes/device";
import type { TokenSelection } from "@/types/restrictionSet";

import { createUser, ROUNDS_PER_DAY } from "./historyUsage";
import { createTestDevice, openReadyStore, selectApps } from "./storeDriver";

/** The host time of every history. Only `clock.advance` moves a history's clock. */
export const HISTORY_START_MS = Date.parse("2027-01-11T00:00:00Z");

const REVIEW_INTERVAL_DAYS = 7;
const SELECTION = selectApps("clips", "chatter", "snapshots", "arcade");

export function createHistoryDevice(state?: DeviceState): Device {
  return createTestDevice(state, HISTORY_START_MS);
}

export async function onboardPlusUser(device: Device, selection: TokenSelection): Promise<Store> {
  const store = await openReadyStore(device.services);
  device.state.speech.permission = "granted";
  await store.actions.requestAuthorization();
  await store.actions.finishOnboarding("python");
  await store.actions.purchasePlan("yearly");
  await store.actions.saveRestrictions(selection);
  return store;
}

/** Runs `dayCount` days of heavy use through the real store, and returns the device's state. */
export async function generateHistory(dayCount: number): Promise<DeviceState> {
  const device = createHistoryDevice();
  const store = await onboardPlusUser(device, SELECTION);
  const user = createUser(device);
  for (let day = 0; day < dayCount; day += 1) {
    await store.actions.refreshEntitlement();
    await user.completeLesson(store);
    if (day % REVIEW_INTERVAL_DAYS === 0) await user.completeReview(store);
    for (let round = 0; round < ROUNDS_PER_DAY; round += 1) await user.completeRound(store);
  }
  return device.state;
}
