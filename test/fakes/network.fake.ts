import type { Network } from "@/services/network";

import { createEmitter } from "./emitter";

export interface NetworkState {
  isOnline: boolean;
}

export function createFakeNetwork(state: NetworkState) {
  const changes = createEmitter<[isOnline: boolean]>();
  const network: Network = { isOnline: async () => state.isOnline, subscribe: changes.subscribe };
  return {
    ...network,
    setOnline(isOnline: boolean): void {
      state.isOnline = isOnline;
      changes.emit(isOnline);
    },
  };
}
