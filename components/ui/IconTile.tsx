import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/constants/icons";
import { createTint, RADIUS, type Tone } from "@/constants/theme";
import { useColors } from "@/hooks/useTheme";

import { Icon } from "./Icon";

export const TILE_SIZE = 40;

export function Tile({
  backgroundColor,
  size = TILE_SIZE,
  children,
}: PropsWithChildren<{ backgroundColor: string; size?: number }>) {
  const borderRadius = size > 48 ? RADIUS.hero : RADIUS.button;
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}
    >
      {children}
    </View>
  );
}

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = "primary", size = TILE_SIZE }: IconTileProps) {
  const color = useColors().tones[tone].text;
  return (
    <Tile backgroundColor={createTint(color)} size={size}>
      <Icon name={icon} color={color} size={size / 2} />
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
