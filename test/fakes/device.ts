import { createBillingState, createFakeBilling } from "@/dev/billing.fake";

import { createFakeApplication, type ApplicationState } from "./application.fake";
import { createFakeAudio, type AudioState, type Voice } from "./audio.fake";
import { createClockState, createFakeClock } from "./clock.fake";
import { createCodeRunnerState, createFakeCodeRunner } from "./codeRunner.fake";
import { createFakeHaptics, type HapticsState } from "./haptics.fake";
import { createFakeNetwork } from "./network.fake";
import { createFakeNotifications, createNotificationsState } from "./notifications.fake";
import { createFakeRandom } from "./random.fake";
import { createFakeScreenReader, createScreenReaderState } from "./screenReader.fake";
import { createFakeScreenTime, createScreenTimeState } from "./screenTime.fake";
import { createFakeSpeech, createSpeechState } from "./speech.fake";
import { createFakeStorage, createStorageState } from "./storage.fake";

/** Everything about a phone that outlives the app's process, as plain JSON. A fresh install. */
export function createDeviceState(seed = 20_270_110) {
  const application: ApplicationState = { initialUrl: null, lastOpenedUrl: null };
  const audio: AudioState = { isVoiceAvailable: true, preparedText: null, playback: null };
  const haptics: HapticsState = { lastEffect: null };
  return {
    application,
    audio,
    billing: createBillingState(),
    clock: createClockState(),
    codeRunner: createCodeRunnerState(),
    fontScale: 1,
    haptics,
    network: { isOnline: true },
    notifications: createNotificationsState(),
    random: { seed },
    screenReader: createScreenReaderState(),
    screenTime: createScreenTimeState(),
    speech: createSpeechState(),
    storage: createStorageState(),
  };
}

export type DeviceState = ReturnType<typeof createDeviceState>;

interface DeviceOptions {
  readHostMs?: () => number;
  voice?: Voice;
}

/** A fake of every service but the views. Each reads and changes its part of `state` in place. */
export function createDevice(
  state = createDeviceState(),
  { readHostMs = () => Date.now(), voice }: DeviceOptions = {},
) {
  const clock = createFakeClock(state.clock, readHostMs);
  const services = {
    application: createFakeApplication(state.application),
    audio: createFakeAudio(state.audio, voice),
    billing: createFakeBilling(state.billing, clock),
    clock,
    codeRunner: createFakeCodeRunner(state.codeRunner),
    haptics: createFakeHaptics(state.haptics),
    network: createFakeNetwork(state.network),
    notifications: createFakeNotifications(state.notifications, clock),
    random: createFakeRandom(state.random),
    screenReader: createFakeScreenReader(state.screenReader),
    screenTime: createFakeScreenTime(state.screenTime, clock),
    speech: createFakeSpeech(state.speech),
    storage: createFakeStorage(state.storage),
  };
  return {
    state,
    services,
    setAirplaneMode(isOn: boolean): void {
      state.billing.offline = isOn;
      services.network.setOnline(!isOn);
    },
  };
}

export type Device = ReturnType<typeof createDevice>;
