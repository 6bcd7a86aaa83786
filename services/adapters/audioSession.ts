import { setAudioModeAsync, setIsAudioActiveAsync } from "expo-audio";
import { AppState } from "react-native";

export interface AudioSession {
  /**
   * Aborts the running task, configures the session for `mode` and runs `task`. The next task or
   * a move to the background aborts `controller`.
   */
  runTask<Value>(
    mode: "playback" | "recording",
    controller: AbortController,
    task: () => Promise<Value>,
  ): Promise<Value>;
}

/** Settles like `promise`, or resolves to null as soon as `signal` is aborted. */
export function raceWithAbort<Value>(
  promise: Promise<Value>,
  signal: AbortSignal,
): Promise<Value | null> {
  return new Promise((resolve, reject) => {
    const handleAbort = () => resolve(null);
    if (signal.aborted) handleAbort();
    signal.addEventListener("abort", handleAbort);
    promise.then(resolve, reject).finally(() => signal.removeEventListener("abort", handleAbort));
  });
}

/** Gives the process's single audio session to one playback or recording at a time. */
export function createAudioSession(): AudioSession {
  let activeController: AbortController | null = null;

  // Otherwise expo-audio resumes the playback or the recording on the next foreground.
  AppState.addEventListener("change", (state) => {
    if (state === "background") activeController?.abort();
  });

  return {
    async runTask(mode, controller, task) {
      activeController?.abort();
      activeController = controller;
      try {
        // Omitted fields are reset, and playback is quieter while `allowsRecording` is true.
        await setAudioModeAsync({
          playsInSilentMode: true,
          allowsRecording: mode === "recording",
          interruptionMode: "doNotMix",
        });
        return await task();
      } finally {
        if (activeController === controller) {
          activeController = null;
          // Lets other apps resume their audio. A failure does not affect the task's result.
          setIsAudioActiveAsync(false).catch(() => {});
        }
      }
    },
  };
}
