import { StyleSheet, View } from "react-native";

import type { StackScreen } from "@/services/systemViews";

export function BrowserStack({ screens }: { screens: StackScreen[] }) {
  return screens.map(({ key, content, isFocused }) => (
    <View key={key} aria-hidden={!isFocused} style={isFocused ? styles.focused : styles.covered}>
      {content}
    </View>
  ));
}

const styles = StyleSheet.create({
  focused: { flex: 1 },
  covered: { display: "none" },
});
