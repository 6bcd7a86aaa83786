import { StyleSheet, Switch } from "react-native";

import { useColors } from "@/hooks/useTheme";

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps) {
  const colors = useColors();
  return (
    <Switch
      // Switch does not translate `aria-label` on iOS.
      accessibilityLabel={label}
      value={isOn}
      onValueChange={onChange}
      trackColor={{ true: colors.accent, false: colors.borderStrong }}
      style={styles.toggle}
    />
  );
}

const styles = StyleSheet.create({
  // On iOS a Switch aligns itself to the top of a row.
  toggle: { alignSelf: "center" },
});
