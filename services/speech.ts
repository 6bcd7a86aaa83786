import type { PermissionStatus } from "@/types/permission";

export interface RecognitionOptions {
  /** Whether the recording may be sent to Apple when the device cannot recognize the locale. */
  allowsNetwork: boolean;
  /** Receives the input level, from 0 to 1, about ten times a second while recording. */
  onLevel(level: number): void;
  /** Called when the recording has stopped and recognition begins. */
  onRecordingEnd(): void;
}

export interface Speech {
  /** The microphone and speech recognition permissions combined: `granted` needs both. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  supportsOnDeviceRecognition(locale: string): Promise<boolean>;
  /**
   * Records until `stopRecording`, silence or 15 seconds, resolves to the transcript, and deletes
   * the recording. Rejects with `speechPermissionDenied`, `networkConsentRequired`,
   * `nothingHeard`, `recordingInterrupted` or `recognizerUnavailable`.
   */
  recognize(locale: string, options: RecognitionOptions): Promise<string>;
  stopRecording(): void;
  /** Discards a running recording. Its `recognize` call rejects with `recordingInterrupted`. */
  cancelRecording(): void;
}
