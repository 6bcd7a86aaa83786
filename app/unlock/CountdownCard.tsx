import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { Row, RowGroup } from "@/components/ui/Row";
import { useCountdown } from "@/hooks/useCountdown";
import type { UnlockSession } from "@/types/unlockSession";
import { formatCountdown } from "@/utils/formatting";

import { useEndEarly } from "./useEndEarly";

/** The running unlock in one row, for screens other than Home. */
export function CountdownCard({ session }: { session: UnlockSession }) {
  const { remainingSeconds, endTimeText } = useCountdown(session);
  const endEarly = useEndEarly();
  return (
    <RowGroup>
      <Row
        title={`${formatCountdown(remainingSeconds)} left`}
        subtitle={`Unlocked until ${endTimeText}`}
        leading={<IconTile icon="lock-open" tone="warning" />}
        accessory={<Button variant="secondary" isCompact label="End early" onPress={endEarly} />}
      />
    </RowGroup>
  );
}
