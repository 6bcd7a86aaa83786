import type { Audio, PlaybackSpeed } from "@/services/audio";
import { ServiceError } from "@/services/serviceError";

export interface AudioState {
  isVoiceAvailable: boolean;
  preparedText: string | null;
  /** The latest playback, until it is stopped. */
  playback: { text: string; locale: string; speed: PlaybackSpeed } | null;
}

/** Makes the fake audible. */
export type Voice = Pick<Audio, "play" | "stop">;

export function createFakeAudio(state: AudioState, voice?: Voice): Audio {
  return {
    async prepare(text) {
      state.preparedText = text;
    },
    async play(text, locale, speed) {
      if (!state.isVoiceAvailable)
        throw new ServiceError("voiceUnavailable", `No voice for "${locale}".`);
      state.playback = { text, locale, speed };
      await voice?.play(text, locale, speed);
    },
    stop() {
      state.playback = null;
      voice?.stop();
    },
  };
}
