import { StyleSheet, View } from "react-native";

import type { IconName } from "@/constants/icons";
import { RADIUS, SPACING, type Tone } from "@/constants/theme";
import { useColors } from "@/hooks/useTheme";

import { Icon } from "./Icon";
import { Text } from "./Text";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = "primary", icon }: BadgeProps) {
  const { text, surface } = useColors().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: surface }]}>
      {icon && <Icon name={icon} color={text} size={13} />}
      <Text variant="badge" color={text}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.badge,
  },
});
