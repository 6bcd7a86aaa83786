export type PlaybackSpeed = "normal" | "slow";

export interface Audio {
  /** Renders `text` into the cache so that `play` starts at once. It never rejects. */
  prepare(text: string, locale: string): Promise<void>;
  /**
   * Stops any current playback and speaks `text`. Resolves when playback ends or is stopped, and
   * rejects with `voiceUnavailable`.
   */
  play(text: string, locale: string, speed: PlaybackSpeed): Promise<void>;
  stop(): void;
}
