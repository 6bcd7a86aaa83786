import { Animated, View } from "react-native";

import { useSpringToward } from "@/hooks/useSpring";
import { createThemedStyles } from "@/hooks/useTheme";

const HEIGHT = 6;

/** Decorative: the text beside a bar states its value. `fraction` is from 0 to 1. */
export function ProgressBar({ fraction }: { fraction: number }) {
  const styles = useStyles();
  const scaleX = useSpringToward(fraction, 0);
  return (
    <View aria-hidden style={styles.track}>
      {fraction > 0 && <Animated.View style={[styles.fill, { transform: [{ scaleX }] }]} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: HEIGHT,
    borderRadius: HEIGHT / 2,
    backgroundColor: colors.border,
    overflow: "hidden",
  },
  fill: { height: HEIGHT, backgroundColor: colors.accent, transformOrigin: "left" },
}));
