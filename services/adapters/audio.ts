import { createAudioPlayer, type AudioPlayer } from "expo-audio";

import type { SpeechModule } from "@/modules/system-services/types";

import type { Audio, PlaybackSpeed } from "../audio";
import { raceWithAbort, type AudioSession } from "./audioSession";
import { toServiceError } from "./nativeErrors";

const PLAYBACK_RATES: Record<PlaybackSpeed, number> = { normal: 1, slow: 0.7 };

/** Resolves when `player` finishes, or is paused by a call or by disconnected headphones. */
function waitForPlaybackEnd(player: AudioPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    let hasStarted = false;
    player.addListener("playbackStatusUpdate", (status) => {
      hasStarted ||= status.playing;
      if (status.error) reject(new Error(status.error));
      if (status.didJustFinish || (hasStarted && status.timeControlStatus === "paused")) resolve();
    });
  });
}

async function playFile(uri: string, speed: PlaybackSpeed, signal: AbortSignal): Promise<void> {
  // expo-audio's own deactivation is delayed, and would stop a recording started in the meantime.
  const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true, updateInterval: 100 });
  try {
    const playbackEnd = raceWithAbort(waitForPlaybackEnd(player), signal);
    player.setPlaybackRate(PLAYBACK_RATES[speed], "medium");
    player.play();
    await playbackEnd;
  } finally {
    player.removeAllListeners("playbackStatusUpdate");
    player.pause();
    player.release();
  }
}

export function createAudio(speechModule: SpeechModule, audioSession: AudioSession): Audio {
  let latestController: AbortController | null = null;

  return {
    async prepare(text, locale) {
      // `play` repeats the synthesis and reports the failure.
      await speechModule.synthesize(text, locale).catch(() => {});
    },
    async play(text, locale, speed) {
      const controller = new AbortController();
      const { signal } = controller;
      latestController = controller;
      try {
        await audioSession.runTask("playback", controller, async () => {
          const uri = await raceWithAbort(speechModule.synthesize(text, locale), signal);
          if (uri !== null) await playFile(uri, speed, signal);
        });
      } catch (error) {
        if (!signal.aborted) throw toServiceError(error, "voiceUnavailable");
      }
    },
    stop: () => latestController?.abort(),
  };
}
