import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, SPACING } from "@/constants/theme";

import { IconButton } from "./IconButton";
import { SplitLine } from "./SplitLine";
import { Text } from "./Text";

interface HeaderProps {
  title: string;
  accessory?: ReactNode;
}

/** The large title of a tab's root screen. */
export function TitleHeader({ title, accessory }: HeaderProps) {
  return (
    <View style={styles.titleHeader}>
      <SplitLine>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {accessory}
      </SplitLine>
    </View>
  );
}

export function BackHeader({
  title,
  accessory,
  onBack,
  isModal,
}: HeaderProps & { onBack(): void; isModal?: boolean }) {
  return (
    <View style={styles.backHeader}>
      <View style={[styles.side, accessory !== undefined && styles.wideSide]}>
        <IconButton
          icon={isModal ? "close" : "chevron-back"}
          label={isModal ? "Close" : "Back"}
          onPress={onBack}
        />
      </View>
      <Text variant="heading" isCentered role="heading" style={styles.title}>
        {title}
      </Text>
      <View style={[styles.side, styles.end]}>{accessory}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  titleHeader: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  backHeader: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  side: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE },
  // About as wide as a text accessory, which keeps the title centered.
  wideSide: { minWidth: MIN_TOUCH_SIZE + SPACING.md },
  end: { alignItems: "flex-end" },
  title: { flexShrink: 1 },
});
