import { Button, ButtonRow } from "@/components/ui/Button";
import { HeroCard } from "@/components/ui/Card";
import { Dial } from "@/components/ui/Dial";
import { SplitLine } from "@/components/ui/SplitLine";
import { Text } from "@/components/ui/Text";
import { getCreditableMinutes } from "@/domain/ledger";
import { getRefundMinutes } from "@/domain/unlockTime";
import { useCountdown } from "@/hooks/useCountdown";
import { useStoreState } from "@/hooks/useStore";
import { useColors } from "@/hooks/useTheme";
import type { UnlockSession } from "@/types/unlockSession";
import { formatCount, formatCountdown } from "@/utils/formatting";

import { describeTarget } from "../unlock/describeTarget";
import { useEndEarly } from "../unlock/useEndEarly";

const DIAL_SIZE = 204;

function CountdownDial({ session }: { session: UnlockSession }) {
  const { onHero, onHeroCaption } = useColors();
  const { remainingSeconds, endTimeText } = useCountdown(session);
  const spokenTime = `${formatCount(Math.floor(remainingSeconds / 60), "minute")} ${formatCount(remainingSeconds % 60, "second")}`;
  return (
    <Dial
      size={DIAL_SIZE}
      fraction={remainingSeconds / (session.minutesSpent * 60)}
      label={`${spokenTime} left. Locks at ${endTimeText}`}
      isOnHero
    >
      <Text variant={remainingSeconds < 3600 ? "countdown" : "longCountdown"} color={onHero}>
        {formatCountdown(remainingSeconds)}
      </Text>
      <Text
        variant="caption"
        color={onHeroCaption}
        maxFontSizeMultiplier={1.3}
      >{`Locks at ${endTimeText}`}</Text>
    </Dial>
  );
}

function RefundCaption({ session, balance }: { session: UnlockSession; balance: number }) {
  const { onHeroCaption } = useColors();
  const unusedMinutes = getRefundMinutes(useCountdown(session).remainingSeconds);
  const refundMinutes = getCreditableMinutes(balance, unusedMinutes);
  const capNote = refundMinutes < unusedMinutes ? " (balance full)" : "";
  return (
    <Text variant="caption" color={onHeroCaption} isCentered>
      {unusedMinutes === 0
        ? "Less than a minute left"
        : `End now and get ${formatCount(refundMinutes, "minute")} back${capNote}`}
    </Text>
  );
}

/** Only the dial and the refund caption read the clock, so only they render on a tick. */
export function CountdownHero({ session, onEarn }: { session: UnlockSession; onEarn(): void }) {
  const { onHero, onHeroCaption } = useColors();
  const balance = useStoreState((state) => state.document.balance);
  const endEarly = useEndEarly();
  return (
    <HeroCard>
      <CountdownDial session={session} />
      <SplitLine>
        <Text
          variant="bodyStrong"
          color={onHero}
        >{`Unlocked ${describeTarget(session.target.kind)}`}</Text>
        <Text variant="caption" color={onHeroCaption}>{`Balance ${balance} min`}</Text>
      </SplitLine>
      <ButtonRow>
        <Button variant="heroPrimary" label="End early" onPress={endEarly} />
        <Button
          variant="heroSecondary"
          icon="flash"
          label="Earn"
          accessibleLabel="Earn minutes"
          onPress={onEarn}
        />
      </ButtonRow>
      <RefundCaption session={session} balance={balance} />
    </HeroCard>
  );
}
