const NOISE_FLOOR_DB = -60;
const FULL_LEVEL_DB = -10;
const SPEECH_THRESHOLD_DB = -38;
/** A shorter sound, such as the tap on the button, does not count as the start of speech. */
const MIN_SPEECH_SAMPLE_COUNT = 3;
const LEADING_SILENCE_TIMEOUT_MS = 7_000;
/** Long enough for a learner to pause between words. */
const TRAILING_SILENCE_TIMEOUT_MS = 2_000;

/** Maps an average power in dBFS to a level from 0 to 1. */
export function getInputLevel(powerDb: number): number {
  return Math.min(1, Math.max(0, (powerDb - NOISE_FLOOR_DB) / (FULL_LEVEL_DB - NOISE_FLOOR_DB)));
}

/** Returns a function that takes each meter sample, and returns true once silence has timed out. */
export function createSilenceDetector(): (powerDb: number, elapsedMs: number) => boolean {
  let speechSampleCount = 0;
  let lastSpeechMs = 0;

  return (powerDb, elapsedMs) => {
    if (powerDb > SPEECH_THRESHOLD_DB) {
      speechSampleCount += 1;
      lastSpeechMs = elapsedMs;
    }
    const timeoutMs =
      speechSampleCount >= MIN_SPEECH_SAMPLE_COUNT
        ? TRAILING_SILENCE_TIMEOUT_MS
        : LEADING_SILENCE_TIMEOUT_MS;
    return elapsedMs - lastSpeechMs >= timeoutMs;
  };
}
