import { useNavigation } from "@react-navigation/native";
import { useEffect, useMemo, useState } from "react";

import { OpenStoreContext } from "@/context/OpenStoreContext";
import { useRequiredContext } from "@/hooks/useRequiredContext";
import type { Store } from "@/store/openStore";

import { HIDDEN_UPDATE_DELAY_MS } from "./tabTiming";

/**
 * Returns the store for one tab. While the tab is hidden its listeners are called late, so that it
 * does not render in the same frame as the screen that the user is waiting for. `getState` is
 * always current.
 */
export function useTabStore(): Store {
  const store = useRequiredContext(OpenStoreContext, "OpenStoreContext");
  const navigation = useNavigation();
  const [listeners] = useState(() => new Set<() => void>());

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const notifyListeners = () => listeners.forEach((listener) => listener());
    const unsubscribeFromFocus = navigation.addListener("focus", notifyListeners);
    const unsubscribeFromStore = store.subscribe(() => {
      clearTimeout(timeout);
      if (navigation.isFocused()) notifyListeners();
      else timeout = setTimeout(notifyListeners, HIDDEN_UPDATE_DELAY_MS);
    });
    return () => {
      clearTimeout(timeout);
      unsubscribeFromFocus();
      unsubscribeFromStore();
    };
  }, [store, navigation, listeners]);

  return useMemo(() => {
    const subscribe = (listener: () => void) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    };
    return { ...store, subscribe };
  }, [store, listeners]);
}
