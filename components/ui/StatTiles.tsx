import { StyleSheet, View } from "react-native";

import type { IconName } from "@/constants/icons";
import { SPACING, type Tone } from "@/constants/theme";
import { useColors } from "@/hooks/useTheme";

import { Card } from "./Card";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface Stat {
  icon: IconName;
  value: string;
  label: string;
  tone?: Tone;
}

export function StatTiles({ stats }: { stats: Stat[] }) {
  const { tones } = useColors();
  return (
    <View style={styles.row}>
      {stats.map(({ icon, value, label, tone = "primary" }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.tile, { minWidth: `${84 / stats.length}%` }]}
        >
          <Icon name={icon} color={tones[tone].text} />
          <Text variant="prompt" style={styles.value}>
            {value}
          </Text>
          <Text variant="caption" isMuted>
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  tile: { flexGrow: 1, gap: 0, paddingRight: SPACING.xs },
  value: { marginTop: SPACING.xs, fontVariant: ["tabular-nums"] },
});
