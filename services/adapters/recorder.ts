import { AudioModule, RecordingPresets, type AudioRecorder } from "expo-audio";

import { ServiceError } from "../serviceError";
import { raceWithAbort } from "./audioSession";
import { createSilenceDetector, getInputLevel } from "./silenceDetector";

const METER_INTERVAL_MS = 100;
const MAX_RECORDING_MS = 15_000;

export interface RecordingControls {
  /** Ends the recording normally. */
  stopSignal: AbortSignal;
  /** Ends the recording with `recordingInterrupted`. */
  cancelSignal: AbortSignal;
  onLevel(level: number): void;
}

export function createRecorder(): AudioRecorder {
  const preset = RecordingPresets.HIGH_QUALITY;
  // Outside `useAudioRecorder`, the caller merges the platform's options into the common ones.
  const options = { ...preset, ...preset.ios, numberOfChannels: 1, isMeteringEnabled: true };
  // eslint-disable-next-line import/namespace -- `AudioModule` is an object, not a namespace.
  return new AudioModule.AudioRecorder(options);
}

function sleep(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

async function waitForRecordingEnd(recorder: AudioRecorder, controls: RecordingControls) {
  const detectSilence = createSilenceDetector();
  for (;;) {
    await raceWithAbort(sleep(METER_INTERVAL_MS), controls.cancelSignal);
    // A call pauses the recorder without an event.
    if (controls.cancelSignal.aborted || !recorder.isRecording) {
      throw new ServiceError("recordingInterrupted", "The recording was cancelled or interrupted.");
    }
    const { metering = -Infinity, durationMillis } = recorder.getStatus();
    controls.onLevel(getInputLevel(metering));
    const isSilent = detectSilence(metering, durationMillis);
    if (controls.stopSignal.aborted || isSilent || durationMillis >= MAX_RECORDING_MS) return;
  }
}

/** Records to `recorder.uri` until `stopSignal`, silence or `MAX_RECORDING_MS`. */
export async function recordSpeech(recorder: AudioRecorder, controls: RecordingControls) {
  await recorder.prepareToRecordAsync();
  recorder.record();
  try {
    await waitForRecordingEnd(recorder, controls);
  } finally {
    await recorder.stop();
  }
}
