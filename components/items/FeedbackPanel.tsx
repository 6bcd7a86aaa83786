import type { PropsWithChildren } from "react";
import { Animated, ScrollView, StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { gradeSubmission } from "@/domain/grading";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useSpringToward } from "@/hooks/useSpring";
import { useColors } from "@/hooks/useTheme";
import type { Item } from "@/types/item";
import { removeMarkup } from "@/utils/markup";

import type { Outcome } from "./itemViewProps";
import { RightAnswer } from "./RightAnswer";
import { Icon } from "../ui/Icon";
import { RichText } from "../ui/RichText";
import { Footer } from "../ui/Screen";
import { Text } from "../ui/Text";

const ENTRANCE_OFFSET = 120;

const APPEARANCES = {
  correct: { tone: "primary", icon: "checkmark-circle", title: "Correct" },
  retry: { tone: "warning", icon: "bulb", title: "Not quite" },
  wrong: { tone: "danger", icon: "close-circle", title: "Incorrect" },
} as const;

interface FeedbackPanelProps {
  item: Item;
  outcome: Outcome;
  /** Shown beside the title, such as "+1 min". */
  reward?: string;
}

/** The verdict, with the hint or the explanation. `children` are its buttons. */
export function FeedbackPanel({
  item,
  outcome,
  reward,
  children,
}: PropsWithChildren<FeedbackPanelProps>) {
  const { isCorrect, isAnswerRevealed } = outcome;
  const missAppearance = isAnswerRevealed ? APPEARANCES.wrong : APPEARANCES.retry;
  const { tone, icon, title } = isCorrect ? APPEARANCES.correct : missAppearance;
  const { text: color, surface, border } = useColors().tones[tone];
  const translateY = useSpringToward(0, ENTRANCE_OFFSET);
  const { spelling } = gradeSubmission(item, outcome);
  const message = isAnswerRevealed ? item.explanation : item.hint;
  const showsAnswer = isAnswerRevealed && !isCorrect && item.type !== "speak";

  useAnnouncement(
    [title, reward, showsAnswer && `The answer: ${item.answer}`, removeMarkup(message)]
      .filter(Boolean)
      .join(". "),
  );

  return (
    <Animated.View
      style={[
        styles.panel,
        { backgroundColor: surface, borderColor: border, transform: [{ translateY }] },
      ]}
    >
      <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.titleRow}>
          <Icon name={icon} color={color} size={26} />
          <Text variant="prompt" color={color} role="heading" style={styles.title}>
            {title}
          </Text>
          {reward && (
            <Text variant="heading" color={color}>
              {reward}
            </Text>
          )}
        </View>
        {spelling && <Text variant="bodyStrong">{`Mind the spelling: ${spelling}`}</Text>}
        {showsAnswer && <RightAnswer item={item} />}
        <RichText markup={message} />
      </ScrollView>
      <Footer>{children}</Footer>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: "55%", borderTopWidth: 1 },
  content: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  titleRow: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  title: { flex: 1 },
});
