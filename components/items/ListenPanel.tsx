import { useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { ERROR_MESSAGES } from "@/constants/errorMessages";
import { SPACING } from "@/constants/theme";
import { usePlayback } from "@/hooks/usePlayback";

import type { ItemViewProps } from "./itemViewProps";
import { MediaButton } from "./MediaButton";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";

/** Plays a listen item on arrival and on request, and shows its text once it is answered. */
export function ListenPanel({
  view: { item, mode, outcome, onSkipType },
}: {
  view: ItemViewProps;
}) {
  const { play, status } = usePlayback(item.audioText ?? "", item.locale ?? "");
  const isRevealed = outcome?.isAnswerRevealed === true;
  // A dictation leaves room for the keyboard.
  const isCompact = isRevealed || !item.options;

  useEffect(() => play(), [play]);

  return (
    <>
      <Card style={!isCompact && styles.largeCard}>
        <View style={styles.controls}>
          <MediaButton
            icon={status === "playing" ? "volume-high" : "volume-medium"}
            label="Play"
            size={isCompact ? 56 : undefined}
            onPress={() => play()}
          />
          <Button
            variant="secondary"
            isCompact
            icon="speedometer-outline"
            label="Slow"
            accessibleLabel="Play slowly"
            onPress={() => play("slow")}
          />
        </View>
        {isRevealed && (
          <View>
            <Text variant="heading" isCentered accessibilityLanguage={item.locale ?? undefined}>
              {item.audioText}
            </Text>
            <Text isMuted isCentered>
              {item.translation}
            </Text>
          </View>
        )}
      </Card>
      {status === "failed" && !outcome && (
        <Banner
          message={ERROR_MESSAGES.voiceUnavailable}
          actions={[
            { label: "Retry", onPress: () => play() },
            { label: mode === "earn" ? "Another question" : "Skip", onPress: onSkipType },
          ]}
        />
      )}
    </>
  );
}

export function SkipListeningButton({ view }: { view: ItemViewProps }) {
  if (view.outcome) return null;
  return <Button variant="link" label="Can’t listen right now" onPress={view.onSkipType} />;
}

const styles = StyleSheet.create({
  largeCard: { paddingVertical: SPACING.xl },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.lg,
  },
});
