import { useImperativeHandle, useState, type Ref } from "react";
import { View } from "react-native";

import { SPACING } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

const BAR_COUNT = 21;
const MIN_BAR_HEIGHT = 5;
const MAX_BAR_HEIGHT = 60;

export interface LevelMeterHandle {
  /** `level` is from 0 to 1. */
  addLevel(level: number): void;
}

/** The latest input levels, newest on the right. Only this component renders for a new level. */
export function LevelMeter({ ref }: { ref: Ref<LevelMeterHandle> }) {
  const styles = useStyles();
  const [levels, setLevels] = useState(() => Array<number>(BAR_COUNT).fill(0));

  useImperativeHandle(ref, () => ({
    addLevel: (level) => setLevels((previous) => [...previous.slice(1), level]),
  }));

  return (
    <View aria-hidden style={styles.meter}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[styles.bar, { height: Math.max(MIN_BAR_HEIGHT, level * MAX_BAR_HEIGHT) }]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  meter: { height: MAX_BAR_HEIGHT, flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  bar: { width: MIN_BAR_HEIGHT, borderRadius: MIN_BAR_HEIGHT, backgroundColor: colors.accent },
}));
