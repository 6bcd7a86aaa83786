import { StyleSheet } from "react-native";

import { Grid } from "@/components/ui/Grid";
import { SelectableCard } from "@/components/ui/SelectableCard";
import { Text } from "@/components/ui/Text";
import { DISABLED_OPACITY, SPACING } from "@/constants/theme";
import { UNLOCK_DURATIONS } from "@/domain/unlockSession";
import { formatCount } from "@/utils/formatting";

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
    <Grid columnCount={options.length} role="radiogroup" aria-label="For how long">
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
          <Text variant="caption" isMuted isCentered>
            {caption}
          </Text>
        </SelectableCard>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,

    alignItems: "center",
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm + 2,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
