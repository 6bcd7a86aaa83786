import { ServiceError } from "@/services/serviceError";
import type { Speech } from "@/services/speech";

import { createFakePermission, UNASKED_PERMISSION, type PermissionState } from "./permission";

const LEVEL_INTERVAL_MS = 100;
const MAX_RECORDING_MS = 15_000;

export interface SpeechState extends PermissionState {
  transcript: string;
  failure: "nothingHeard" | "recognizerUnavailable" | "recordingInterrupted" | null;
  supportsOnDevice: boolean;
}

export function createSpeechState(): SpeechState {
  return { ...UNASKED_PERMISSION, transcript: "", failure: null, supportsOnDevice: true };
}

export function createFakeSpeech(state: SpeechState): Speech {
  let endRecording: ((isCancelled: boolean) => void) | null = null;

  function simulateRecording(onLevel: (level: number) => void): Promise<boolean> {
    return new Promise((resolve) => {
      let elapsedMs = 0;
      const interval = setInterval(() => {
        elapsedMs += LEVEL_INTERVAL_MS;
        onLevel(Math.abs(Math.sin(elapsedMs / 170) * Math.cos(elapsedMs / 610)));
        if (elapsedMs >= MAX_RECORDING_MS) endRecording?.(false);
      }, LEVEL_INTERVAL_MS);
      endRecording = (isCancelled) => {
        clearInterval(interval);
        resolve(isCancelled);
      };
    });
  }

  return {
    ...createFakePermission(state),
    supportsOnDeviceRecognition: async () => state.supportsOnDevice,
    async recognize(locale, { allowsNetwork, onLevel, onRecordingEnd }) {
      if (state.permission !== "granted")
        throw new ServiceError("speechPermissionDenied", "No permission.");
      if (!state.supportsOnDevice && !allowsNetwork) {
        throw new ServiceError("networkConsentRequired", `"${locale}" needs the network.`);
      }
      const isCancelled = await simulateRecording(onLevel);
      if (isCancelled)
        throw new ServiceError("recordingInterrupted", "The recording was cancelled.");
      onRecordingEnd();
      const failure = state.failure ?? (state.transcript === "" ? "nothingHeard" : null);
      if (failure) throw new ServiceError(failure, `Recognition of "${locale}" failed.`);
      return state.transcript;
    },
    stopRecording: () => endRecording?.(false),
    cancelRecording: () => endRecording?.(true),
  };
}
