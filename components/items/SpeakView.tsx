import { useEffect, useEffectEvent, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useAsyncAction } from "@/hooks/useAsyncAction";
import { useServices } from "@/hooks/useServices";
import { getErrorCode } from "@/services/serviceError";

import { ItemLayout } from "./ItemLayout";
import type { ItemViewProps } from "./itemViewProps";
import { LevelMeter, type LevelMeterHandle } from "./LevelMeter";
import { MediaButton } from "./MediaButton";
import { PhraseCard } from "./PhraseCard";
import { SpeechAccessView } from "./SpeechAccessView";
import { useSpeechAccess } from "./useSpeechAccess";
import { OutputCard } from "../code/OutputCard";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";

type Phase =
  | { name: "idle"; errorMessage?: string }
  | { name: "recording" }
  | { name: "recognizing" }
  | { name: "transcribed"; transcript: string };

const INSTRUCTIONS = {
  idle: "Tap and say the phrase.",
  recording: "Listening. Tap when you’re done.",
  recognizing: "Working out what you said…",
  transcribed: "Not what you said? Tap to record again.",
};

export function SpeakView(view: ItemViewProps) {
  const { item, mode, outcome, onSubmit, onSkipType } = view;
  const locale = item.locale ?? "";
  const { audio, speech } = useServices();
  const controls = useSpeechAccess(locale);
  const meterRef = useRef<LevelMeterHandle>(null);
  const recorderRef = useRef<View>(null);
  const [phase, setPhase] = useState<Phase>({ name: "idle" });
  const { access } = controls;
  const isRecording = phase.name === "recording";
  const transcript = outcome?.given ?? (phase.name === "transcribed" ? phase.transcript : null);

  const [record] = useAsyncAction(
    async () => {
      audio.stop();
      setPhase({ name: "recording" });
      const recognizedText = await speech.recognize(locale, {
        allowsNetwork: controls.allowsNetwork,
        onLevel: (level) => meterRef.current?.addLevel(level),
        onRecordingEnd: () => setPhase({ name: "recognizing" }),
      });
      setPhase({ name: "transcribed", transcript: recognizedText });
    },
    (errorMessage, error) => {
      const code = getErrorCode(error);
      if (code === "networkConsentRequired") controls.reportMissingConsent();
      if (code === "speechPermissionDenied") controls.reportMissingPermission();
      const isAccessError = code === "networkConsentRequired" || code === "speechPermissionDenied";
      setPhase({ name: "idle", errorMessage: isAccessError ? undefined : errorMessage });
    },
  );

  const isDroppedFromTest =
    mode === "earn" && !outcome && (access === "permissionDenied" || access === "consentDenied");
  const skipType = useEffectEvent(onSkipType);
  useEffect(() => {
    if (isDroppedFromTest) skipType();
  }, [isDroppedFromTest]);
  useEffect(() => () => speech.cancelRecording(), [speech]);
  useAnnouncement(phase.name === "transcribed" ? `We heard: ${phase.transcript}` : null);

  if (access !== "granted" && !outcome) {
    return (
      <SpeechAccessView view={view} access={access} controls={controls}>
        <PhraseCard item={item} />
      </SpeechAccessView>
    );
  }

  return (
    <ItemLayout
      view={view}
      focusRef={recorderRef}
      defaultCaption="Say this out loud"
      actions={
        <>
          {transcript !== null && (
            <Button label="Check" onPress={() => onSubmit({ given: transcript })} />
          )}
          <Button variant="link" label="Can’t speak right now" onPress={onSkipType} />
        </>
      }
    >
      <PhraseCard
        item={item}
        isRecording={isRecording}
        mismatchedTranscript={outcome?.isCorrect === false ? outcome.given : undefined}
      />
      {transcript !== null && (
        <OutputCard title="We heard">
          <Text variant="option">{transcript}</Text>
        </OutputCard>
      )}
      {phase.name === "idle" && phase.errorMessage && <Banner message={phase.errorMessage} />}
      {!outcome && (
        <View ref={recorderRef} style={styles.recorder}>
          {transcript === null && <LevelMeter key={phase.name} ref={meterRef} />}
          <MediaButton
            icon={isRecording ? "stop" : "mic"}
            label={isRecording ? "Stop recording" : transcript === null ? "Record" : "Record again"}
            isBusy={phase.name === "recognizing"}
            onPress={isRecording ? () => speech.stopRecording() : record}
          />
          <Text isMuted isCentered>
            {INSTRUCTIONS[phase.name]}
          </Text>
        </View>
      )}
    </ItemLayout>
  );
}

const styles = StyleSheet.create({
  recorder: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACING.md },
});
