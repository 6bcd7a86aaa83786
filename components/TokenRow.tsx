import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useServices } from "@/hooks/useServices";
import type { RestrictedItem } from "@/types/restrictionSet";

import { ROW_MIN_HEIGHT } from "./ui/Row";

/**
 * A restricted item's system label, with `children` at the row's end. The app cannot read the
 * name, so the label stays a VoiceOver element of its own.
 */
export function TokenRow({ item, children }: PropsWithChildren<{ item: RestrictedItem }>) {
  const { TokenLabel } = useServices().views;
  return (
    <View style={styles.row}>
      <View style={styles.label}>
        <TokenLabel item={item} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: ROW_MIN_HEIGHT, flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  label: { flex: 1 },
});
