import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useStreakLength } from "@/hooks/useStreakLength";
import { useColors } from "@/hooks/useTheme";

import type { PracticeScore } from "./PracticePlayer";
import { Dial } from "../ui/Dial";
import { Icon } from "../ui/Icon";
import { Footer, Screen } from "../ui/Screen";
import { StatTiles } from "../ui/StatTiles";
import { Text } from "../ui/Text";

interface PracticeSummaryProps {
  title: string;
  message: string;
  score: PracticeScore;
}

/** The end of a lesson or a review. `children` are its buttons. */
export function PracticeSummary({
  title,
  message,
  score,
  children,
}: PropsWithChildren<PracticeSummaryProps>) {
  const { accent } = useColors();
  const streakLength = useStreakLength();
  const scoreText = score.answerCount === 0 ? "–" : `${score.correctCount} of ${score.answerCount}`;
  useAnnouncement(title);
  return (
    <Screen footer={<Footer>{children}</Footer>}>
      <View style={styles.content}>
        <Dial size={180} fraction={1} fillsOnMount>
          <Icon name="checkmark" color={accent} size={80} />
        </Dial>
        <View style={styles.text}>
          <Text variant="title" isCentered role="heading">
            {title}
          </Text>
          <Text isMuted isCentered>
            {message}
          </Text>
        </View>
        <StatTiles
          stats={[
            {
              icon: "checkmark-done",
              value: scoreText,
              label: score.isPartial ? "Right this visit" : "Right first time",
            },
            { icon: "flame", tone: "warning", value: String(streakLength), label: "Day streak" },
          ]}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: SPACING.xl },
  text: { gap: SPACING.xs },
});
