import type { View } from "react-native";

export interface ScreenReader {
  /** Speaks `text` after whatever VoiceOver is saying. */
  announce(text: string): void;
  moveFocus(view: View): void;
}
