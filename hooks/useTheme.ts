import { useContext } from "react";
import { StyleSheet } from "react-native";

import { DARK_COLORS, LIGHT_COLORS, type Colors } from "@/constants/theme";
import { ColorsContext } from "@/context/ColorsContext";

export function useColors(): Colors {
  return useContext(ColorsContext);
}

/** Builds a style sheet for each color scheme, and returns the hook that selects one. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (colors: Colors) => T,
): () => T {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useColors() === DARK_COLORS ? darkStyles : lightStyles;
  };
}
