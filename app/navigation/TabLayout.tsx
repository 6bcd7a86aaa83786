import { useNavigationState, useRoute } from "@react-navigation/native";
import { startTransition, useEffect, useState, type PropsWithChildren } from "react";

import { IsInHiddenTabContext } from "@/context/IsInHiddenTabContext";
import { OpenStoreContext } from "@/context/OpenStoreContext";

import { BackgroundErrorBoundary } from "./BackgroundErrorBoundary";
import { TAB_MOUNT_INTERVAL_MS } from "./tabTiming";
import { useTabStore } from "./useTabStore";

/** Mounts a tab when it is selected, or earlier in a low-priority render. */
export function TabLayout({ children }: PropsWithChildren) {
  const store = useTabStore();
  const { name } = useRoute();
  const tabIndex = useNavigationState(({ routeNames }) => routeNames.indexOf(name));
  const isSelected = useNavigationState(({ index }) => index === tabIndex);
  const [wasSelected, setWasSelected] = useState(isSelected);
  const [isMountDue, setIsMountDue] = useState(false);
  if (isSelected && !wasSelected) setWasSelected(true);

  useEffect(() => {
    const mountTab = () => startTransition(() => setIsMountDue(true));
    const timeout = setTimeout(mountTab, tabIndex * TAB_MOUNT_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [tabIndex]);

  return (
    <OpenStoreContext value={store}>
      <IsInHiddenTabContext value={!isSelected}>
        <BackgroundErrorBoundary isInBackground={!wasSelected}>
          {(wasSelected || isMountDue) && children}
        </BackgroundErrorBoundary>
      </IsInHiddenTabContext>
    </OpenStoreContext>
  );
}
