import { useContext, useEffect, useState } from "react";

import { IsInHiddenTabContext } from "@/context/IsInHiddenTabContext";
import { SECOND_MS } from "@/domain/time";
import { getRemainingMs, getRemainingSeconds } from "@/domain/unlockTime";
import { readLocalTime } from "@/store/storeContext";
import type { UnlockSession } from "@/types/unlockSession";
import { formatLocalTime } from "@/utils/formatting";

import { useServices } from "./useServices";

/** Re-renders its component each time the countdown's second changes, except in a hidden tab. */
export function useCountdown(session: UnlockSession): {
  remainingSeconds: number;
  endTimeText: string;
} {
  const { clock } = useServices();
  const isInHiddenTab = useContext(IsInHiddenTabContext);
  const [isPaused, setIsPaused] = useState(isInHiddenTab);
  const [now, setNow] = useState(() => clock.read());
  if (isPaused !== isInHiddenTab) {
    setIsPaused(isInHiddenTab);
    setNow(clock.read());
  }
  const remainingMs = getRemainingMs(session, now);

  useEffect(() => {
    if (isPaused) return;
    const timeout = setTimeout(() => setNow(clock.read()), remainingMs % SECOND_MS || SECOND_MS);
    return () => clearTimeout(timeout);
  }, [clock, isPaused, now, remainingMs]);

  return {
    remainingSeconds: getRemainingSeconds(session, now),
    endTimeText: formatLocalTime(readLocalTime(clock, now.wallMs + remainingMs), "time"),
  };
}
