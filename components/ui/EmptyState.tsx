import { StyleSheet, View } from "react-native";

import type { IconName } from "@/constants/icons";
import { SPACING, type Tone } from "@/constants/theme";

import { IconTile } from "./IconTile";
import { Text } from "./Text";

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** Smaller, for use inside a card. */
  isCompact?: boolean;
}

export function EmptyState({ icon, title, message, tone, isCompact }: EmptyStateProps) {
  return (
    <View style={[styles.container, isCompact ? styles.compact : styles.full]}>
      <View style={styles.icon}>
        <IconTile icon={icon} tone={tone} size={isCompact ? 48 : 72} />
      </View>
      <Text variant={isCompact ? "heading" : "prompt"} isCentered role="heading">
        {title}
      </Text>
      <Text isMuted isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: "center" },
  full: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.lg },
  compact: { gap: SPACING.xs, padding: SPACING.sm },
  icon: { alignItems: "center", marginBottom: SPACING.xs },
});
