import { addEventListener, configure, fetch } from "@react-native-community/netinfo";

import type { Network } from "../network";
import { translateErrors } from "./nativeErrors";

export function createNetwork(): Network {
  // By default NetInfo probes a Google server, and this app contacts no third party.
  configure({ reachabilityShouldRun: () => false });

  return {
    isOnline: async () => (await translateErrors(fetch())).isConnected === true,
    subscribe(listener) {
      // NetInfo also reports the initial state, and changes between connection types.
      let wasOnline: boolean | null = null;
      return addEventListener(({ isConnected }) => {
        const isOnline = isConnected === true;
        const hasChanged = wasOnline !== null && wasOnline !== isOnline;
        wasOnline = isOnline;
        if (hasChanged) listener(isOnline);
      });
    },
  };
}
