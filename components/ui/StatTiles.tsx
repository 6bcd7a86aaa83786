import { StyleSheet } from "react-native";

import type { IconName } from "@/constants/icons";
import { SPACING, TABULAR, type Tone } from "@/constants/theme";
import { useColors } from "@/hooks/useTheme";

import { Card } from "./Card";
import { Grid } from "./Grid";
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
    <Grid columnCount={stats.length}>
      {stats.map(({ icon, value, label, tone = "primary" }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.tile}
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
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0, paddingRight: SPACING.xs },
  value: { marginTop: SPACING.xs, ...TABULAR },
});
