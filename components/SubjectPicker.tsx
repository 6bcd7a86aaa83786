import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/theme";
import { SUBJECTS } from "@/content/subjects";
import { SUBJECT_IDS, type SubjectId } from "@/types/subject";

import { SubjectTile } from "./SubjectTile";
import { Grid } from "./ui/Grid";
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
    <Grid columnCount={isLarge ? 2 : 3} role="radiogroup" aria-label="Subject">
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
    </Grid>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm + 1,
  },
  largeCard: { gap: SPACING.sm, paddingVertical: SPACING.xl },
});
