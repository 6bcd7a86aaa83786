import { StyleSheet, useColorScheme } from "react-native";

import { DARK_COLORS, LIGHT_COLORS, type Colors } from "@/constants/theme";

export function useColors(): Colors {
  return useColorScheme() === "dark" ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds a style sheet for each color scheme, and returns the hook that selects one. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (colors: Colors) => T,
): () => T {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useColorScheme() === "dark" ? darkStyles : lightStyles;
  };
}
