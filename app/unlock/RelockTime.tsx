import { useEffect, useState } from "react";

import { Text } from "@/components/ui/Text";
import { MINUTE_MS, SECOND_MS } from "@/domain/time";
import { useServices } from "@/hooks/useServices";
import { readLocalTime } from "@/store/storeContext";
import { formatLocalTime } from "@/utils/formatting";

/** When an unlock of `minutes` would end if it started now. */
export function RelockTime({ minutes }: { minutes: number }) {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.read().wallMs);
  const endTime = readLocalTime(clock, nowMs + minutes * MINUTE_MS);

  useEffect(() => {
    const interval = setInterval(() => setNowMs(clock.read().wallMs), SECOND_MS);
    return () => clearInterval(interval);
  }, [clock]);

  return (
    <Text variant="caption" isMuted>{`Locks again at ${formatLocalTime(endTime, "time")}`}</Text>
  );
}
