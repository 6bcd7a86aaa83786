import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { TRIAL_REMINDER_DAYS } from "@/domain/entitlement";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useStoreActions, useStoreState } from "@/hooks/useStore";
import { areNotificationsOn } from "@/store/actions/syncNotifications";
import { formatDay } from "@/utils/formatting";

/** The reminder is promised only if it can be delivered. */
export function TrialTimeline({ trialDays }: { trialDays: number }) {
  const today = useStoreState((state) => state.today);
  const isTrialLongEnough = trialDays > TRIAL_REMINDER_DAYS;
  const hasReminder = useStoreState(areNotificationsOn) && isTrialLongEnough;
  const canEnableReminder =
    useStoreState((state) => state.notificationPermission !== "denied") && isTrialLongEnough;
  const [setNotificationsEnabled] = useAsyncAction(useStoreActions().setNotificationsEnabled);
  const chargeDay = today + trialDays;

  const start = { icon: "lock-open", date: "Today", event: "Plus starts" } as const;
  const reminder = {
    icon: "notifications",
    date: formatDay(chargeDay - TRIAL_REMINDER_DAYS, "monthDay"),
    event: "Reminder",
  } as const;
  const charge = {
    icon: "card",
    date: formatDay(chargeDay, "monthDay"),
    event: "First charge",
  } as const;

  return (
    <Card style={styles.card}>
      <View style={styles.steps}>
        {(hasReminder ? [start, reminder, charge] : [start, charge]).map(
          ({ icon, date, event }) => (
            <View key={event} accessible style={styles.step}>
              <IconTile icon={icon} size={32} />
              <Text variant="captionStrong" style={styles.date}>
                {date}
              </Text>
              <Text variant="caption" isMuted>
                {event}
              </Text>
            </View>
          ),
        )}
      </View>
      {!hasReminder && canEnableReminder && (
        <Button
          style={styles.reminder}
          variant="link"
          label="Remind me before I’m charged"
          onPress={() => setNotificationsEnabled(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  reminder: { marginBottom: -SPACING.md },
  steps: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.sm },
  step: { flexGrow: 1, minWidth: "33%", alignItems: "center" },
  date: { marginTop: SPACING.xs },
});
