import type { PropsWithChildren } from "react";

import { SUBJECTS } from "@/content/subjects";
import { useOpenSettings } from "@/hooks/useOpenSettings";
import type { SpeechAccess } from "@/store/actions/speechAccess";

import { ItemLayout } from "./ItemLayout";
import type { ItemViewProps } from "./itemViewProps";
import type { SpeechAccessControls } from "./useSpeechAccess";
import { Button, type ButtonProps } from "../ui/Button";
import { EmptyState, type EmptyStateProps } from "../ui/EmptyState";

type MissingAccess = Exclude<SpeechAccess, "granted">;

interface SpeechAccessViewProps {
  view: ItemViewProps;
  access: MissingAccess;
  controls: SpeechAccessControls;
}

/** Asks for what a speak item needs, or says why it cannot be answered. */
export function SpeechAccessView({
  view,
  access,
  controls,
  children,
}: PropsWithChildren<SpeechAccessViewProps>) {
  const openSettings = useOpenSettings();
  const language = SUBJECTS[view.item.subjectId].name;
  const skip = { label: "Skip", onPress: view.onSkipType };

  const states: Record<
    MissingAccess,
    { notice: EmptyStateProps; primary: ButtonProps; secondary: ButtonProps }
  > = {
    needsPermission: {
      notice: {
        icon: "mic",
        title: "Let Unlatch hear you",
        message:
          "Speaking exercises use the microphone and speech recognition. Each recording is deleted once it’s checked.",
      },
      primary: { label: "Turn on the microphone", onPress: controls.requestPermission },
      secondary: { ...skip, label: "Can’t speak right now" },
    },
    permissionDenied: {
      notice: {
        icon: "mic-off",
        tone: "warning",
        title: "The microphone is off",
        message:
          "Turn on Microphone and Speech Recognition in Settings, or skip the speaking exercises.",
      },
      primary: { label: "Open Settings", onPress: openSettings },
      secondary: skip,
    },
    needsConsent: {
      notice: {
        icon: "cloud-upload",
        title: "Send recordings to Apple?",
        message: `This iPhone can’t recognize ${language} by itself. With your OK, each recording goes to Apple to be turned into text.`,
      },
      primary: { label: "Allow", onPress: () => controls.answerConsent(true) },
      secondary: { label: "Don’t allow", onPress: () => controls.answerConsent(false) },
    },
    consentDenied: {
      notice: {
        icon: "mic-off",
        tone: "warning",
        title: `Speaking is off for ${language}`,
        message:
          "You chose not to send recordings to Apple. You can change that under Privacy in Unlatch’s settings.",
      },
      primary: skip,
      secondary: { label: "Allow sending to Apple", onPress: () => controls.answerConsent(true) },
    },
  };
  const { notice, primary, secondary } = states[access];

  return (
    <ItemLayout
      view={view}
      defaultCaption="Say this out loud"
      actions={
        <>
          <Button {...primary} />
          <Button variant="secondary" {...secondary} />
        </>
      }
    >
      {children}
      <EmptyState {...notice} />
    </ItemLayout>
  );
}
