import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { RichText } from "@/components/ui/RichText";
import { ROW_MIN_HEIGHT, RowGroup } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SPACING } from "@/constants/theme";
import { findItem } from "@/content/loadLevel";
import { useColors } from "@/hooks/useTheme";
import type { EarnAnswer } from "@/types/earnTest";
import type { Item } from "@/types/item";
import { getPlainAnswer } from "@/utils/markup";

import { ExplanationSheet } from "./ExplanationSheet";

interface Miss {
  item: Item;
  given: string;
}

function summarizeAnswer(item: Item): string {
  if (item.type === "code") return "See a solution";
  if (item.type === "speak") return "Hear it again";
  return `The answer: ${getPlainAnswer(item, item.answer).replace(/\n/g, " ⏎ ")}`;
}

export function MissedQuestions({ answers }: { answers: EarnAnswer[] }) {
  const { tones, textMuted } = useColors();
  const [openMiss, setOpenMiss] = useState<Miss | null>(null);
  const misses = answers.flatMap(({ itemId, given }) => {
    const item = findItem(itemId);
    return item ? { item, given } : [];
  });
  if (misses.length === 0) return null;

  return (
    <Section title="Worth another look">
      <RowGroup>
        {misses.map((miss) => (
          <Touchable key={miss.item.id} onPress={() => setOpenMiss(miss)} style={styles.row}>
            <Icon name="close-circle" color={tones.danger.text} size={22} />
            <View style={styles.text}>
              <RichText variant="bodyStrong" numberOfLines={2} markup={miss.item.prompt} />
              {miss.item.codeSnippet && (
                <Text variant="smallCode" numberOfLines={1}>
                  {miss.item.codeSnippet.replace(/\s*\n\s*/g, "  ")}
                </Text>
              )}
              <Text variant="caption" isMuted numberOfLines={2}>
                {summarizeAnswer(miss.item)}
              </Text>
            </View>
            <Icon name="chevron-forward" color={textMuted} size={18} />
          </Touchable>
        ))}
      </RowGroup>
      {openMiss && <ExplanationSheet {...openMiss} onClose={() => setOpenMiss(null)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_MIN_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 2 },
});
