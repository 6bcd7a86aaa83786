import { Children, useContext } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { SPACING } from "@/constants/theme";
import { FontScaleContext } from "@/context/FontScaleContext";

/** Lays its children in equal columns. Larger text gets fewer columns. */
export function Grid({ columnCount, children, ...props }: ViewProps & { columnCount: number }) {
  const fontScale = Math.max(1, useContext(FontScaleContext));
  const scaledCount = Math.max(1, Math.round(columnCount / fontScale));
  // With the gaps, one more cell of this width does not fit in a row.
  const flexBasis = `${100 / (scaledCount + 1)}%` as const;
  return (
    <View style={styles.grid} {...props}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  cell: { flexGrow: 1 },
});
