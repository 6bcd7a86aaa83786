import { StyleSheet } from "react-native";

import { TokenLabelView } from "@/modules/system-services";
import type { RestrictedItem } from "@/types/restrictionSet";

export function TokenLabel({ item }: { item: RestrictedItem }) {
  return <TokenLabelView kind={item.kind} token={item.token} style={styles.label} />;
}

const styles = StyleSheet.create({
  // The system draws the label out of process, so it has no intrinsic size for Yoga to measure.
  label: { width: "100%", height: 44, pointerEvents: "none" },
});
