import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";

import type { SpeechModule } from "@/modules/system-services/types";
import type { PermissionStatus } from "@/types/permission";

import { ServiceError } from "../serviceError";
import type { RecognitionOptions, Speech } from "../speech";
import { raceWithAbort, type AudioSession } from "./audioSession";
import { translateErrors } from "./nativeErrors";
import { createRecorder, recordSpeech } from "./recorder";

interface Attempt {
  stopController: AbortController;
  cancelController: AbortController;
}

function combinePermissions(statuses: PermissionStatus[]): PermissionStatus {
  if (statuses.includes("denied")) return "denied";
  return statuses.includes("undetermined") ? "undetermined" : "granted";
}

function createCancellationError(): ServiceError {
  return new ServiceError("recordingInterrupted", "The recording was cancelled.");
}

export function createSpeech(speechModule: SpeechModule, audioSession: AudioSession): Speech {
  let latestAttempt: Attempt | null = null;

  async function getPermission(): Promise<PermissionStatus> {
    const microphone = await getRecordingPermissionsAsync();
    return combinePermissions([microphone.status, await speechModule.getRecognitionPermission()]);
  }

  async function requestPermission(): Promise<PermissionStatus> {
    const microphone = await requestRecordingPermissionsAsync();
    return microphone.granted ? speechModule.requestRecognitionPermission() : "denied";
  }

  /** Rejects before the learner speaks if the recording could not be recognized. */
  async function checkPreconditions(locale: string, allowsNetwork: boolean): Promise<void> {
    if ((await getPermission()) !== "granted") {
      throw new ServiceError("speechPermissionDenied", "A speech permission is not granted.");
    }
    if (!allowsNetwork && !(await speechModule.supportsOnDeviceRecognition(locale))) {
      throw new ServiceError("networkConsentRequired", `${locale} needs allowsNetwork.`);
    }
  }

  async function recognize(locale: string, options: RecognitionOptions, attempt: Attempt) {
    const cancelSignal = attempt.cancelController.signal;
    const controls = { ...options, stopSignal: attempt.stopController.signal, cancelSignal };
    await checkPreconditions(locale, options.allowsNetwork);
    if (cancelSignal.aborted) throw createCancellationError();

    const recorder = createRecorder();
    const uri = recorder.uri;
    try {
      if (uri === null) throw new Error("AudioRecorder.uri is null.");
      // The session cannot be activated during a call.
      await translateErrors(
        audioSession.runTask("recording", attempt.cancelController, () =>
          recordSpeech(recorder, controls),
        ),
        "recordingInterrupted",
      );
      if (cancelSignal.aborted) throw createCancellationError();
      options.onRecordingEnd();
      const transcription = speechModule.transcribe(uri, locale, options.allowsNetwork);
      const transcript = await raceWithAbort(transcription, cancelSignal);
      if (transcript === null) throw createCancellationError();
      return transcript;
    } finally {
      recorder.release();
      if (uri !== null) await speechModule.deleteRecording(uri);
    }
  }

  return {
    getPermission: () => translateErrors(getPermission()),
    requestPermission: () => translateErrors(requestPermission()),
    supportsOnDeviceRecognition: (locale) =>
      translateErrors(speechModule.supportsOnDeviceRecognition(locale)),
    recognize(locale, options) {
      latestAttempt?.cancelController.abort();
      latestAttempt = {
        stopController: new AbortController(),
        cancelController: new AbortController(),
      };
      return translateErrors(recognize(locale, options, latestAttempt), "recognizerUnavailable");
    },
    stopRecording: () => latestAttempt?.stopController.abort(),
    cancelRecording: () => latestAttempt?.cancelController.abort(),
  };
}
