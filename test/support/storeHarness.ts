import { MINUTE_MS } from "@/domain/time";
import { ServiceError } from "@/services/serviceError";

import { completeOnboarding, createTestDevice, earnUntil, launchStore } from "./storeDriver";

export const ALL = { kind: "all" };
export const CLIPS = { kind: "app", token: "clips" };

/**
 * Returns an onboarded store with two restricted apps, its device and shortcuts to both. It
 * installs Jest's fake timers. `store`, `actions`, `state` and `document` follow `relaunch`.
 */
export async function setUpStore({ balance = 0, isPlus = false } = {}) {
  jest.useFakeTimers();
  jest.clearAllTimers();
  const device = createTestDevice();
  const { services } = device;
  let store = await launchStore(services);
  await completeOnboarding(store);
  await earnUntil(store, balance);
  if (isPlus) await store.actions.purchasePlan("monthly");

  return {
    device,
    services,
    entries: device.state.storage.entries,
    get store() {
      return store;
    },
    get actions() {
      return store.actions;
    },
    get state() {
      return store.getState();
    },
    get document() {
      return store.getState().document;
    },
    async relaunch() {
      store = await launchStore(services);
    },
    advanceMinutes: (minutes) => services.clock.advance(minutes * MINUTE_MS),
    isShielded: (token = "clips") => services.screenTime.isShielded({ kind: "app", token }),
    setDiskFull(isFull) {
      device.state.storage.isFull = isFull;
    },
  };
}

export function failNextCall(service, methodName, code = "unknown") {
  const error = new ServiceError(code, `Injected failure of ${methodName}.`);
  jest.spyOn(service, methodName).mockRejectedValueOnce(error);
}

/**
 * Simulates a kill: the next call whose arguments satisfy `matches` has no effect and never
 * settles. Resolves when that call is made.
 */
export function killAtCall(service, methodName, matches = (..._args) => true) {
  const method = service[methodName];
  return new Promise((resolve) => {
    service[methodName] = (...args) => {
      if (!matches(...args)) return method(...args);
      service[methodName] = method;
      resolve();
      return new Promise(() => undefined);
    };
  });
}

export function listKeys(entries, prefix) {
  return Object.keys(entries).filter((key) => key.startsWith(prefix));
}
