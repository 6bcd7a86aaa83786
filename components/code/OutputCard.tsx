import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Card } from "../ui/Card";
import { SplitLine } from "../ui/SplitLine";
import { Text } from "../ui/Text";

const MAX_OUTPUT_HEIGHT = 200;

export function OutputCard({
  title,
  accessory,
  children,
}: PropsWithChildren<{ title: string; accessory?: ReactNode }>) {
  return (
    <Card>
      <SplitLine>
        <Text variant="label" isMuted>
          {title}
        </Text>
        {accessory}
      </SplitLine>
      {children}
    </Card>
  );
}

/** Program output, which scrolls once it is long. */
export function OutputText({ output }: { output: string }) {
  return (
    <ScrollView tabIndex={0} alwaysBounceVertical={false} style={styles.output}>
      <Text variant="code">{output.trimEnd()}</Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  output: { maxHeight: MAX_OUTPUT_HEIGHT },
});
