import { startTransition, useEffect, useState, type PropsWithChildren } from "react";

import { OpenStoreContext } from "@/context/OpenStoreContext";
import { useIsSelectedRoute } from "@/hooks/useIsSelectedRoute";

import { useTabStore } from "./useTabStore";

/** Mounts a tab when it is selected, or after `mountDelayMs` in a render that input interrupts. */
export function TabLayout({ mountDelayMs, children }: PropsWithChildren<{ mountDelayMs: number }>) {
  const store = useTabStore();
  const isSelected = useIsSelectedRoute();
  const [isMounted, setIsMounted] = useState(isSelected);
  if (isSelected && !isMounted) setIsMounted(true);

  useEffect(() => {
    const timeout = setTimeout(() => startTransition(() => setIsMounted(true)), mountDelayMs);
    return () => clearTimeout(timeout);
  }, [mountDelayMs]);

  return <OpenStoreContext value={store}>{isMounted && children}</OpenStoreContext>;
}
