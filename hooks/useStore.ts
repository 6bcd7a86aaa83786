import { useSyncExternalStore } from "react";

import { OpenStoreContext } from "@/context/OpenStoreContext";
import type { StoreActions } from "@/store/createActions";
import type { StoreState } from "@/store/storeContext";

import { useRequiredContext } from "./useRequiredContext";

/** Re-renders when the selected value changes. `select` must not create a new object. */
export function useStoreState<T>(select: (state: StoreState) => T): T {
  const store = useRequiredContext(OpenStoreContext, "OpenStoreContext");
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}

export function useStoreActions(): StoreActions {
  return useRequiredContext(OpenStoreContext, "OpenStoreContext").actions;
}
