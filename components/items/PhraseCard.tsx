import { StyleSheet, Text as NativeText, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { compareWords } from "@/domain/wordComparison";
import { useColors } from "@/hooks/useTheme";
import type { Item } from "@/types/item";

import { SpeakerButton } from "./SpeakerButton";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";

const LONG_PHRASE_LENGTH = 28;

interface PhraseCardProps {
  item: Item;
  /** A transcript that did not match. The words that it lacks are marked. */
  mismatchedTranscript?: string;
  isRecording?: boolean;
}

export function PhraseCard({ item, mismatchedTranscript, isRecording }: PhraseCardProps) {
  const dangerColor = useColors().tones.danger.text;
  const words = compareWords(item.answer, mismatchedTranscript ?? item.answer);
  const missedWords = words.filter((word) => !word.wasHeard).map((word) => word.text);
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <Text
          variant={item.answer.length > LONG_PHRASE_LENGTH ? "prompt" : "title"}
          role="heading"
          accessibilityLanguage={item.locale ?? undefined}
        >
          {words.map(({ text, wasHeard }, index) => [
            index > 0 && " ",
            <NativeText
              key={index}
              style={!wasHeard && [styles.missedWord, { color: dangerColor }]}
            >
              {text}
            </NativeText>,
          ])}
        </Text>
        <Text isMuted>{item.translation}</Text>
        {missedWords.length > 0 && (
          <Text
            variant="captionStrong"
            color={dangerColor}
          >{`Not heard: ${missedWords.join(" ")}`}</Text>
        )}
      </View>
      <SpeakerButton text={item.answer} locale={item.locale ?? ""} isDisabled={isRecording} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.lg },
  text: { flex: 1, gap: SPACING.xs },
  missedWord: { textDecorationLine: "underline" },
});
