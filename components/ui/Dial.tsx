import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { useCountUp } from "@/hooks/useCountUp";
import { useDeferredItems } from "@/hooks/useDeferredItems";
import { useColors } from "@/hooks/useTheme";

export const TICK_COUNT = 60;
const TICK_INDEXES = Array.from({ length: TICK_COUNT }, (_, index) => index);

interface DialProps {
  size: number;
  /** From 0 to 1. Any value above 0 lights at least one tick. */
  fraction: number;
  /** What VoiceOver reads. A dial without one is decorative. */
  label?: string;
  isOnHero?: boolean;
  fillsOnMount?: boolean;
}

function Tick({ index, dialSize, color }: { index: number; dialSize: number; color: string }) {
  const width = Math.max(2, dialSize / 56);
  const height = dialSize * 0.075;
  const transform = [
    { rotate: `${(360 / TICK_COUNT) * index}deg` },
    { translateY: (height - dialSize) / 2 },
  ];
  return (
    <View
      style={[
        styles.tick,
        { width, height, borderRadius: width, backgroundColor: color, transform },
      ]}
    />
  );
}

function Ticks({
  litCount,
  size,
  isOnHero,
  fillsOnMount,
}: Omit<DialProps, "fraction"> & { litCount: number }) {
  const colors = useColors();
  const shownCount = useCountUp(litCount, fillsOnMount ? 0 : litCount);
  const litColor = isOnHero ? colors.heroTick : colors.accent;
  const trackColor = isOnHero ? colors.heroTrack : colors.border;
  // The ticks are as many views as the rest of a screen, so they follow it by a frame.
  return useDeferredItems(TICK_INDEXES, 0).map((index) => (
    <Tick
      key={index}
      index={index}
      dialSize={size}
      color={index < shownCount ? litColor : trackColor}
    />
  ));
}

export function Dial({
  size,
  fraction,
  label,
  isOnHero,
  fillsOnMount,
  children,
}: PropsWithChildren<DialProps>) {
  // The epsilon keeps an exact multiple of 1/60 from rounding up.
  const litCount = Math.min(TICK_COUNT, Math.ceil(fraction * TICK_COUNT - 1e-9));
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      aria-hidden={!label}
      style={[styles.dial, { width: size, height: size }]}
    >
      <Ticks litCount={litCount} size={size} isOnHero={isOnHero} fillsOnMount={fillsOnMount} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: "center", justifyContent: "center", alignSelf: "center" },
  tick: { position: "absolute" },
});
