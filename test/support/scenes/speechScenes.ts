import { ERROR_MESSAGES } from "@/constants/errorMessages";

import { getLessonItem, recordSpeech } from "../browserItems";
import { setFakeState } from "../browserState";
import { createItemScene } from "./itemScene";
import type { Scene } from "./scene";

const SPEAK_ITEM = getLessonItem("french", "speak");
const LISTEN_ITEM = getLessonItem("spanish", "listen", (item) => item.options);
const FAILURES = {
  "nothing-heard": "nothingHeard",
  "recognizer-unavailable": "recognizerUnavailable",
  interrupted: "recordingInterrupted",
};

const grantSpeech = setFakeState("speech", { permission: "granted" });
const removeVoice = setFakeState("audio", { isVoiceAvailable: false });
const NETWORK_RECOGNITION = [grantSpeech, setFakeState("speech", { supportsOnDevice: false })];

/** Starts a recognition that reports fixed levels and never resolves. */
async function startPendingRecognition(app, hasRecordingEnded: boolean) {
  await app.page.evaluate((hasEnded) => {
    window.device.services.speech.recognize = (_locale, { onLevel, onRecordingEnd }) =>
      new Promise(() => {
        setTimeout(() => {
          for (let index = 0; index < 30; index++) onLevel(Math.abs(Math.sin(index * 0.6)));
          if (hasEnded) onRecordingEnd();
        }, 50);
      });
  }, hasRecordingEnded);
  await app.pressButtons("Record");
}

export const SPEECH_SCENES: Scene[] = [
  createItemScene("learn", SPEAK_ITEM, {
    name: "speak-permission",
    expectedText: "Let Unlatch hear you",
  }),
  createItemScene("earn", SPEAK_ITEM, {
    name: "speak-permission",
    expectedText: "Let Unlatch hear you",
  }),
  createItemScene("learn", SPEAK_ITEM, {
    name: "speak-denied",
    setup: [setFakeState("speech", { permission: "denied" })],
    expectedText: "The microphone is off",
  }),
  createItemScene("learn", SPEAK_ITEM, {
    name: "speak-consent",
    setup: NETWORK_RECOGNITION,
    expectedText: "Send recordings to Apple?",
  }),
  createItemScene("learn", SPEAK_ITEM, {
    name: "speak-consent-denied",
    setup: NETWORK_RECOGNITION,
    navigate: (app) => app.pressButtons("Don’t allow"),
    expectedText: "Speaking is off for French",
  }),
  createItemScene("learn", SPEAK_ITEM, {
    name: "speak-recording",
    setup: [grantSpeech],
    navigate: (app) => startPendingRecognition(app, false),
    expectedText: "Listening.",
  }),
  createItemScene("learn", SPEAK_ITEM, {
    name: "speak-recognizing",
    setup: [grantSpeech],
    navigate: (app) => startPendingRecognition(app, true),
    expectedText: "Working out what you said",
  }),
  ...Object.entries(FAILURES).map(([name, failure]) =>
    createItemScene("earn", SPEAK_ITEM, {
      name: `speak-${name}`,
      setup: [grantSpeech, setFakeState("speech", { failure })],
      navigate: (app) => recordSpeech(app, ""),
      expectedText: ERROR_MESSAGES[failure],
    }),
  ),
  createItemScene("learn", SPEAK_ITEM, {
    name: "speak-voice-unavailable",
    setup: [grantSpeech, removeVoice],
    navigate: (app) => app.pressButtons(/^Hear /),
    expectedText: "The voice isn’t available",
  }),
  ...(["learn", "earn"] as const).map((mode) =>
    createItemScene(mode, LISTEN_ITEM, {
      name: "listen-voice-unavailable",
      setup: [removeVoice],
      expectedText: ERROR_MESSAGES.voiceUnavailable,
    }),
  ),
];
