import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { SplitLine } from "@/components/ui/SplitLine";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { getWeekMinutes } from "@/domain/statistics";
import { useStoreState } from "@/hooks/useStore";
import { useColors } from "@/hooks/useTheme";
import { formatCount, formatDay } from "@/utils/formatting";

const MAX_BAR_HEIGHT = 96;
const EMPTY_BAR_HEIGHT = 3;
const SERIES = ["earned", "spent"] as const;

export function WeekChart() {
  const dailyMinutes = useStoreState((state) => state.document.statistics.dailyMinutes);
  const today = useStoreState((state) => state.today);
  const week = getWeekMinutes({ dailyMinutes }, today);
  const colors = useColors();
  const seriesColors = { earned: colors.accent, spent: colors.mutedMark };
  const maxMinutes = Math.max(...week.flatMap(({ earned, spent }) => [earned, spent]));

  const getBarStyle = (minutes: number, color: string) =>
    minutes === 0
      ? { height: EMPTY_BAR_HEIGHT, backgroundColor: colors.border }
      : {
          height: Math.max(EMPTY_BAR_HEIGHT, (minutes / maxMinutes) * MAX_BAR_HEIGHT),
          backgroundColor: color,
        };

  return (
    <Card>
      <SplitLine>
        <Text variant="heading" role="heading">
          Last 7 days
        </Text>
        <View style={styles.legend}>
          {SERIES.map((series) => (
            <View key={series} style={styles.legendItem}>
              <View style={[styles.dot, { backgroundColor: seriesColors[series] }]} />
              <Text
                variant="caption"
                isMuted
              >{`${week.reduce((sum, totals) => sum + totals[series], 0)} ${series}`}</Text>
            </View>
          ))}
        </View>
      </SplitLine>
      <View style={styles.days}>
        {week.map((totals, index) => (
          <View
            key={totals.day}
            accessible
            role="img"
            aria-label={`${formatDay(totals.day, "weekday")}: ${formatCount(totals.earned, "minute")} earned, ${totals.spent} spent`}
            style={styles.day}
          >
            <View style={styles.bars}>
              {SERIES.map((series) => (
                <View
                  key={series}
                  style={[styles.bar, getBarStyle(totals[series], seriesColors[series])]}
                />
              ))}
            </View>
            <Text
              variant={index === week.length - 1 ? "captionStrong" : "caption"}
              isMuted={index < week.length - 1}
            >
              {formatDay(totals.day, "weekdayInitial")}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, columnGap: SPACING.md },
  legendItem: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  dot: { width: 10, height: 10, borderRadius: 5 },
  days: { flexDirection: "row", alignItems: "flex-end", marginTop: SPACING.sm },
  day: { flex: 1, alignItems: "center", gap: SPACING.xs },
  bars: { flexDirection: "row", alignItems: "flex-end", gap: 3 },
  bar: { width: 13, borderRadius: 3 },
});
