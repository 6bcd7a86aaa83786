import { useEffect, useState } from "react";

import { SECOND_MS } from "@/domain/time";
import { getRemainingMs, getRemainingSeconds } from "@/domain/unlockTime";
import { readLocalTime } from "@/store/storeContext";
import type { UnlockSession } from "@/types/unlockSession";
import { formatLocalTime } from "@/utils/formatting";

import { useIsSelectedRoute } from "./useIsSelectedRoute";
import { useServices } from "./useServices";

/** Re-renders its component each time the countdown's second changes, except in a hidden tab. */
export function useCountdown(session: UnlockSession): {
  remainingSeconds: number;
  endTimeText: string;
} {
  const { clock } = useServices();
  const isSelected = useIsSelectedRoute();
  const [isTicking, setIsTicking] = useState(isSelected);
  const [now, setNow] = useState(() => clock.read());
  if (isTicking !== isSelected) {
    setIsTicking(isSelected);
    setNow(clock.read());
  }
  const remainingMs = getRemainingMs(session, now);

  useEffect(() => {
    if (!isTicking) return;
    const timeout = setTimeout(() => setNow(clock.read()), remainingMs % SECOND_MS || SECOND_MS);
    return () => clearTimeout(timeout);
  }, [clock, isTicking, now, remainingMs]);

  return {
    remainingSeconds: getRemainingSeconds(session, now),
    endTimeText: formatLocalTime(readLocalTime(clock, now.wallMs + remainingMs), "time"),
  };
}
