import { StyleSheet, View } from "react-native";

import type { IconName } from "@/constants/icons";
import { RADIUS, SPACING, type Tone } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useColors } from "@/hooks/useTheme";

import { Button } from "./Button";
import { Icon } from "./Icon";
import { Text } from "./Text";

export interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  actions?: { label: string; onPress(): void }[];
}

export function Banner({
  message,
  title,
  tone = "warning",
  icon = "alert-circle",
  actions = [],
}: BannerProps) {
  const { text, surface, border } = useColors().tones[tone];
  useAnnouncement(title ? `${title}. ${message}` : message);
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: surface, borderColor: border }]}>
      <Icon name={icon} color={text} />
      <View style={styles.body}>
        {title && <Text variant="bodyStrong">{title}</Text>}
        <Text>{message}</Text>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} variant="link" style={styles.action} {...action} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  body: { flex: 1, gap: 2 },
  action: { justifyContent: "flex-start" },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.xl,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md + 2,
  },
});
