import type { ScreenReader } from "@/services/screenReader";

const MAX_ANNOUNCEMENT_COUNT = 50;

export interface ScreenReaderState {
  /** The latest announcements, oldest first. */
  announcements: string[];
  focusMoveCount: number;
}

export function createScreenReaderState(): ScreenReaderState {
  return { announcements: [], focusMoveCount: 0 };
}

export function createFakeScreenReader(state: ScreenReaderState): ScreenReader {
  return {
    announce(text) {
      state.announcements = [...state.announcements, text].slice(-MAX_ANNOUNCEMENT_COUNT);
    },
    moveFocus() {
      state.focusMoveCount += 1;
    },
  };
}
