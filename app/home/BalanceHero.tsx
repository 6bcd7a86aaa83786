import { StyleSheet, View } from "react-native";

import { Button, ButtonRow } from "@/components/ui/Button";
import { HeroCard } from "@/components/ui/Card";
import { Dial, TICK_COUNT } from "@/components/ui/Dial";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { UNLOCK_BLOCKER_REASONS } from "@/constants/labels";
import { SPACING } from "@/constants/theme";
import { MAX_BALANCE } from "@/domain/ledger";
import { getDailyMinutes } from "@/domain/statistics";
import { useStoreState } from "@/hooks/useStore";
import { useColors } from "@/hooks/useTheme";
import { useUnlockBlocker } from "@/hooks/useUnlockBlocker";
import { formatCount } from "@/utils/formatting";

const DIAL_SIZE = 96;

function describeBalance(balance: number, earnedToday: number): string {
  if (balance === MAX_BALANCE) return "Your balance is full";
  return earnedToday > 0 ? `+${earnedToday} earned today` : "Ready when you need them";
}

export function BalanceHero({ onEarn, onUnlock }: { onEarn(): void; onUnlock(): void }) {
  const { onHero, onHeroCaption } = useColors();
  const balance = useStoreState((state) => state.document.balance);
  const earnedToday = useStoreState(
    (state) => getDailyMinutes(state.document.statistics, state.today).earned,
  );
  const blocker = useUnlockBlocker();
  const shownBlocker = balance === 0 && blocker === "nothingRestricted" ? "noBalance" : blocker;
  const caption = shownBlocker
    ? UNLOCK_BLOCKER_REASONS[shownBlocker]
    : describeBalance(balance, earnedToday);

  return (
    <HeroCard>
      <View
        accessible
        role="group"
        aria-label={`Your balance: ${formatCount(balance, "minute")}. ${caption}`}
        style={styles.summary}
      >
        <View style={styles.text}>
          <Text variant="label" color={onHeroCaption}>
            Your balance
          </Text>
          <View style={styles.amount}>
            <Text variant="display" color={onHero}>
              {balance}
            </Text>
            <Text variant="prompt" color={onHero}>
              min
            </Text>
          </View>
          <Text variant="caption" color={onHeroCaption}>
            {caption}
          </Text>
        </View>
        <Dial size={DIAL_SIZE} fraction={balance / TICK_COUNT} isOnHero>
          <Icon name="lock-closed" color={onHero} size={32} />
        </Dial>
      </View>
      <ButtonRow>
        <Button
          variant="heroPrimary"
          icon="flash"
          label="Earn"
          accessibleLabel="Earn minutes"
          onPress={onEarn}
        />
        <Button
          variant="heroSecondary"
          icon="lock-open"
          label="Unlock"
          isDisabled={blocker !== null}
          accessibilityHint={shownBlocker ? caption : undefined}
          onPress={onUnlock}
        />
      </ButtonRow>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center" },
  text: { flex: 1 },
  amount: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACING.xs },
});
