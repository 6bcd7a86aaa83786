import { StyleSheet, Text as NativeText, View } from "react-native";

import { Tile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { FONTS } from "@/constants/theme";
import type { RestrictedItem } from "@/types/restrictionSet";

import { describeItem } from "./installedApps";

export function FakeTokenLabel({ item }: { item: RestrictedItem }) {
  const { name, color, glyph } = describeItem(item);
  return (
    <View style={styles.label}>
      <Tile backgroundColor={color} size={34}>
        <NativeText style={styles.glyph}>{glyph}</NativeText>
      </Tile>
      <Text variant="bodyStrong" numberOfLines={1}>
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { height: 44, flexDirection: "row", alignItems: "center", gap: 12 },
  glyph: { fontFamily: FONTS.icons, fontSize: 18, color: "#FFFFFF" },
});
