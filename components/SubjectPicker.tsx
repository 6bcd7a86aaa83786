import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { SUBJECTS } from "@/content/subjects";
import { SUBJECT_IDS, type SubjectId } from "@/types/subject";

import { SubjectTile } from "./SubjectTile";
import { SelectableCard } from "./ui/SelectableCard";
import { Text } from "./ui/Text";

interface SubjectPickerProps {
  selectedId: SubjectId | null;
  onSelect(subjectId: SubjectId): void;
  /** Two columns of larger cards instead of three. */
  isLarge?: boolean;
}

export function SubjectPicker({ selectedId, onSelect, isLarge }: SubjectPickerProps) {
  return (
    <View role="radiogroup" aria-label="Subject" style={styles.grid}>
      {SUBJECT_IDS.map((subjectId) => (
        <SelectableCard
          key={subjectId}
          aria-label={SUBJECTS[subjectId].name}
          isSelected={subjectId === selectedId}
          onPress={() => onSelect(subjectId)}
          style={[styles.card, isLarge && styles.largeCard]}
        >
          <SubjectTile subjectId={subjectId} size={isLarge ? 48 : 36} />
          <Text variant={isLarge ? "heading" : "captionStrong"}>{SUBJECTS[subjectId].name}</Text>
        </SelectableCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  card: {
    flexGrow: 1,
    minWidth: "30%",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm + 1,
  },
  largeCard: { minWidth: "45%", gap: SPACING.sm, paddingVertical: SPACING.xl },
});
