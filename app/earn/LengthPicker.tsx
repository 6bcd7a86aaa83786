import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { SelectableCard } from "@/components/ui/SelectableCard";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/theme";
import { isLengthAllowed } from "@/domain/entitlement";
import { useColors } from "@/hooks/useTheme";
import { TEST_LENGTHS, type TestLength } from "@/types/earnTest";
import type { Plan } from "@/types/entitlement";

interface LengthPickerProps {
  plan: Plan;
  selectedLength: TestLength;
  onSelect(length: TestLength): void;
}

export function LengthPicker({ plan, selectedLength, onSelect }: LengthPickerProps) {
  const { tones } = useColors();
  return (
    <View role="radiogroup" aria-label="Questions" style={styles.row}>
      {TEST_LENGTHS.map((length) => {
        const isLocked = !isLengthAllowed(length, plan);
        return (
          <SelectableCard
            key={length}
            aria-label={isLocked ? `${length} questions, needs Plus` : `${length} questions`}
            isSelected={length === selectedLength}
            onPress={() => onSelect(length)}
            style={styles.option}
          >
            <Text variant="bodyStrong" isMuted={isLocked}>
              {length}
            </Text>
            {isLocked && <Icon name="lock-closed" color={tones.plus.text} size={14} />}
          </SelectableCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  option: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
  },
});
