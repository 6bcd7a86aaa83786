import { useCallback, useEffect, useRef, useState } from "react";

import type { PlaybackSpeed } from "@/services/audio";
import type { Item } from "@/types/item";

import { useServices } from "./useServices";

interface Playback {
  play(speed?: PlaybackSpeed): void;
  status: "idle" | "playing" | "failed";
}

/** Plays `text` on request. Playback stops when the component unmounts. */
export function usePlayback(text: string, locale: string): Playback {
  const { audio } = useServices();
  const [status, setStatus] = useState<Playback["status"]>("idle");
  const latestPlaybackRef = useRef<Promise<void> | null>(null);

  const play = useCallback(
    (speed: PlaybackSpeed = "normal") => {
      const playback = audio.play(text, locale, speed);
      latestPlaybackRef.current = playback;
      setStatus("playing");
      const finishPlayback = (finalStatus: Playback["status"]) => {
        if (latestPlaybackRef.current === playback) setStatus(finalStatus);
      };
      playback.then(
        () => finishPlayback("idle"),
        () => finishPlayback("failed"),
      );
    },
    [audio, text, locale],
  );

  useEffect(() => () => audio.stop(), [audio]);

  return { play, status };
}

/** Renders the audio of the next item ahead, so that it plays without a delay. */
export function usePreparedAudio(item: Item | undefined): void {
  const { audio } = useServices();
  useEffect(() => {
    const text = item?.type === "speak" ? item.answer : item?.audioText;
    if (text && item?.locale) void audio.prepare(text, item.locale);
  }, [audio, item]);
}
