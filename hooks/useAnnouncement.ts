import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has VoiceOver say `text` when it appears or changes. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
