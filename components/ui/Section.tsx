import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";

import { Text } from "./Text";

/** Puts its first child at the start and its last at the end, on two lines if they do not fit. */
export function SplitLine({ children }: PropsWithChildren) {
  return <View style={styles.splitLine}>{children}</View>;
}

export function Section({
  title,
  accessory,
  children,
}: PropsWithChildren<{ title: string; accessory?: ReactNode }>) {
  return (
    <View style={styles.section}>
      <SplitLine>
        <Text variant="label" isMuted role="heading">
          {title}
        </Text>
        {accessory}
      </SplitLine>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingTop: SPACING.xs },
  splitLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
});
