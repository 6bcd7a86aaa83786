import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";

import { SplitLine } from "./SplitLine";
import { Text } from "./Text";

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
});
