import { AccessibilityInfo } from "react-native";

import type { ScreenReader } from "../screenReader";

export function createScreenReader(): ScreenReader {
  return {
    // An announcement that is not queued is cut off when the focused control disappears.
    announce: (text) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
    moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, "focus"),
  };
}
