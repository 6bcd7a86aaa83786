import { StyleSheet, View } from "react-native";

import { DISABLED_OPACITY, SPACING } from "@/constants/theme";
import { UNLOCK_DURATIONS } from "@/domain/unlockSession";
import { formatCount } from "@/utils/formatting";

import { SelectableCard } from "@/components/ui/SelectableCard";
import { Text } from "@/components/ui/Text";

export type Duration = number | "wholeBalance";

interface DurationPickerProps {
  balance: number;
  duration: Duration;
  onSelect(duration: Duration): void;
}

export function DurationPicker({ balance, duration, onSelect }: DurationPickerProps) {
  const options = [
    ...UNLOCK_DURATIONS.map((minutes) => ({
      value: minutes,
      title: String(minutes),
      caption: "min",
      label: formatCount(minutes, "minute"),
      isDisabled: minutes > balance,
    })),
    {
      value: "wholeBalance" as const,
      title: "All",
      caption: `${balance} min`,
      label: `Whole balance, ${formatCount(balance, "minute")}`,
      isDisabled: false,
    },
  ];
  return (
    <View role="radiogroup" aria-label="For how long" style={styles.row}>
      {options.map(({ value, title, caption, label, isDisabled }) => (
        <SelectableCard
          key={value}
          aria-label={label}
          isSelected={value === duration}
          disabled={isDisabled}
          onPress={() => onSelect(value)}
          style={[styles.option, isDisabled && styles.disabled]}
        >
          <Text variant="heading">{title}</Text>
          <Text variant="caption" isMuted>
            {caption}
          </Text>
        </SelectableCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm - 2 },
  option: {
    flexGrow: 1,
    minWidth: "16%",
    alignItems: "center",
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm + 2,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
