import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from "expo-audio";
import { AppState } from "react-native";

import { getErrorCode } from "../serviceError";
import { createAudio } from "./audio";
import { createAudioSession } from "./audioSession";

jest.mock("expo-audio", () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  setIsAudioActiveAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({
    addListener: jest.fn(),
    removeAllListeners: jest.fn(),
    setPlaybackRate: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
  })),
}));

const synthesize = jest.fn();
let audio;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  synthesize.mockImplementation(async (text) => `file:///${text}.caf`);
  audio = createAudio({ synthesize }, createAudioSession());
});

async function startPlayback(text = "hola", speed = "normal") {
  const outcome = audio.play(text, "es-ES", speed).then(() => "resolved", getErrorCode);
  await jest.advanceTimersByTimeAsync(0);
  const player = createAudioPlayer.mock.results.at(-1)?.value;
  return { outcome, player, emitStatus: player?.addListener.mock.lastCall[1] };
}

test("plays the synthesized file with the silent switch on and recording off", async () => {
  const { player } = await startPlayback();
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true, allowsRecording: false }),
  );
  expect(createAudioPlayer.mock.lastCall[0]).toEqual({ uri: "file:///hola.caf" });
  expect(player.play).toHaveBeenCalled();
});

test("slow playback lowers the rate", async () => {
  const { player } = await startPlayback("hola", "slow");
  expect(player.setPlaybackRate.mock.lastCall[0]).toBeLessThan(1);
});

test("releases the player and the session when playback finishes", async () => {
  const { outcome, player, emitStatus } = await startPlayback();
  emitStatus({ didJustFinish: true });
  expect(await outcome).toBe("resolved");
  expect(player.release).toHaveBeenCalled();
  expect(setIsAudioActiveAsync).toHaveBeenCalledWith(false);
});

test("a paused status ends playback only after it has started", async () => {
  const { outcome, player, emitStatus } = await startPlayback();
  emitStatus({ playing: false, timeControlStatus: "paused" });
  await jest.advanceTimersByTimeAsync(0);
  expect(player.release).not.toHaveBeenCalled();
  emitStatus({ playing: true, timeControlStatus: "playing" });
  emitStatus({ playing: false, timeControlStatus: "paused" });
  expect(await outcome).toBe("resolved");
});

test("stop pauses the player and resolves", async () => {
  const { outcome, player } = await startPlayback();
  audio.stop();
  expect(await outcome).toBe("resolved");
  expect(player.pause).toHaveBeenCalled();
});

test("stop during synthesis resolves without playing", async () => {
  synthesize.mockReturnValue(new Promise(() => {}));
  const { outcome } = await startPlayback();
  audio.stop();
  expect(await outcome).toBe("resolved");
  expect(createAudioPlayer).not.toHaveBeenCalled();
});

test("a new playback stops the previous one and keeps the session active", async () => {
  const first = await startPlayback("uno");
  const second = await startPlayback("dos");
  expect(await first.outcome).toBe("resolved");
  expect(second.player.pause).not.toHaveBeenCalled();
  expect(setIsAudioActiveAsync).not.toHaveBeenCalled();
});

test("moving to the background stops playback", async () => {
  const { outcome } = await startPlayback();
  AppState.addEventListener.mock.lastCall[1]("background");
  expect(await outcome).toBe("resolved");
});

test("a synthesis failure rejects with voiceUnavailable", async () => {
  synthesize.mockRejectedValue(new Error("No voice"));
  expect(await (await startPlayback()).outcome).toBe("voiceUnavailable");
});

test("a player failure rejects with voiceUnavailable", async () => {
  const { outcome, emitStatus } = await startPlayback();
  emitStatus({ error: "Cannot open the file" });
  expect(await outcome).toBe("voiceUnavailable");
});

test("prepare never rejects", async () => {
  synthesize.mockRejectedValue(new Error("No voice"));
  await expect(audio.prepare("hola", "es-ES")).resolves.toBeUndefined();
});
