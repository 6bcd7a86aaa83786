import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";

/** Puts its first child at the start and its last at the end, on two lines if they do not fit. */
export function SplitLine({ children }: PropsWithChildren) {
  return <View style={styles.line}>{children}</View>;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
});
