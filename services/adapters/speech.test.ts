import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { AppState } from "react-native";

import { getErrorCode } from "../serviceError";
import { createAudioSession } from "./audioSession";
import { createSpeech } from "./speech";

jest.mock("expo-audio", () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: { HIGH_QUALITY: { ios: {} } },
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
  setIsAudioActiveAsync: jest.fn(async () => {}),
}));

const SPEECH_DB = -20;
const SILENCE_DB = -70;
const RECORDING_URI = "file:///recording.m4a";
let recorder, speechModule, speech, options;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  recorder = {
    uri: RECORDING_URI,
    isRecording: false,
    metering: SPEECH_DB,
    prepareToRecordAsync: jest.fn(async () => {}),
    record: () => (recorder.isRecording = true),
    stop: async () => (recorder.isRecording = false),
    getStatus: () => ({ metering: recorder.metering, durationMillis: Date.now() }),
    release: jest.fn(),
  };
  jest.requireMock("expo-audio").AudioModule.AudioRecorder.mockImplementation(() => recorder);
  getRecordingPermissionsAsync.mockResolvedValue({ status: "granted" });
  speechModule = {
    getRecognitionPermission: jest.fn(async () => "granted"),
    requestRecognitionPermission: jest.fn(async () => "granted"),
    supportsOnDeviceRecognition: jest.fn(async () => true),
    transcribe: jest.fn(async () => "hola"),
    deleteRecording: jest.fn(async () => {}),
  };
  options = { allowsNetwork: false, onLevel: jest.fn(), onRecordingEnd: jest.fn() };
  speech = createSpeech(speechModule, createAudioSession());
});

/** Records for a second. `outcome` resolves to the transcript or the error code. */
async function startRecording() {
  const outcome = speech.recognize("es-ES", options).catch(getErrorCode);
  await jest.advanceTimersByTimeAsync(1_000);
  return { outcome };
}

async function recordUntilTap() {
  const { outcome } = await startRecording();
  speech.stopRecording();
  await jest.advanceTimersByTimeAsync(100);
  return { outcome };
}

test("a tap stops the recording, which is transcribed and then deleted", async () => {
  const { outcome } = await recordUntilTap();
  expect(await outcome).toBe("hola");
  expect(options.onRecordingEnd).toHaveBeenCalledTimes(1);
  expect(speechModule.transcribe).toHaveBeenCalledWith(RECORDING_URI, "es-ES", false);
  expect(speechModule.deleteRecording).toHaveBeenCalledWith(RECORDING_URI);
});

test("reports the level ten times a second", async () => {
  await startRecording();
  expect(options.onLevel.mock.calls).toEqual(Array(10).fill([0.8]));
});

test.each([
  ["2 seconds of silence after speech", SPEECH_DB, SILENCE_DB, 3_000],
  ["7 seconds without speech", SILENCE_DB, SILENCE_DB, 7_000],
  ["15 seconds of speech", SPEECH_DB, SPEECH_DB, 15_000],
])("stops after %s", async (_, firstSecondDb, laterDb, expectedDurationMs) => {
  recorder.metering = firstSecondDb;
  await startRecording();
  recorder.metering = laterDb;
  await jest.advanceTimersByTimeAsync(expectedDurationMs - 1_100);
  expect(recorder.isRecording).toBe(true);
  await jest.advanceTimersByTimeAsync(100);
  expect(recorder.isRecording).toBe(false);
});

test.each([
  ["cancelRecording", () => speech.cancelRecording()],
  ["a call", () => (recorder.isRecording = false)],
  ["the background", () => AppState.addEventListener.mock.lastCall[1]("background")],
])("%s discards the recording", async (_, interrupt) => {
  const { outcome } = await startRecording();
  interrupt();
  await jest.advanceTimersByTimeAsync(100);
  expect(await outcome).toBe("recordingInterrupted");
  expect(recorder.isRecording).toBe(false);
  expect(speechModule.transcribe).not.toHaveBeenCalled();
  expect(speechModule.deleteRecording).toHaveBeenCalledWith(RECORDING_URI);
});

test("cancelRecording during recognition rejects without waiting for it", async () => {
  speechModule.transcribe.mockReturnValue(new Promise(() => {}));
  const { outcome } = await recordUntilTap();
  speech.cancelRecording();
  expect(await outcome).toBe("recordingInterrupted");
});

test("a session that cannot be activated rejects with recordingInterrupted", async () => {
  recorder.prepareToRecordAsync.mockRejectedValue(new Error("Session activation failed"));
  expect(await (await startRecording()).outcome).toBe("recordingInterrupted");
});

test("a recognizer error keeps its code, and the recording is deleted", async () => {
  speechModule.transcribe.mockRejectedValue(Object.assign(new Error(), { code: "nothingHeard" }));
  expect(await (await recordUntilTap()).outcome).toBe("nothingHeard");
  expect(speechModule.deleteRecording).toHaveBeenCalledWith(RECORDING_URI);
});

test("nothing is recorded without permission", async () => {
  speechModule.getRecognitionPermission.mockResolvedValue("denied");
  expect(await (await startRecording()).outcome).toBe("speechPermissionDenied");
  expect(recorder.prepareToRecordAsync).not.toHaveBeenCalled();
});

test("nothing is recorded if the locale needs the network and it is not allowed", async () => {
  speechModule.supportsOnDeviceRecognition.mockResolvedValue(false);
  expect(await (await startRecording()).outcome).toBe("networkConsentRequired");
  expect(recorder.prepareToRecordAsync).not.toHaveBeenCalled();
});

test.each([
  ["granted", "granted", "granted"],
  ["granted", "undetermined", "undetermined"],
  ["undetermined", "denied", "denied"],
  ["denied", "granted", "denied"],
])("microphone %s and recognition %s combine to %s", async (microphone, recognition, expected) => {
  getRecordingPermissionsAsync.mockResolvedValue({ status: microphone });
  speechModule.getRecognitionPermission.mockResolvedValue(recognition);
  expect(await speech.getPermission()).toBe(expected);
});

test("a refused microphone skips the recognition prompt", async () => {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await speech.requestPermission()).toBe("denied");
  expect(speechModule.requestRecognitionPermission).not.toHaveBeenCalled();
});
