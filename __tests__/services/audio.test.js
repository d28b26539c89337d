import { renderHook } from "@testing-library/react-native";
import { createAudioPlayer, setAudioModeAsync, useAudioRecorder } from "expo-audio";
import { useKeepAwake } from "expo-keep-awake";

import { audio } from "../../services/audio";

jest.mock("expo-audio", () => ({
  RecordingPresets: { HIGH_QUALITY: { extension: ".m4a" } },
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  useAudioRecorder: jest.fn(),
}));
jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));

let audioMode;
let nativeRecorder;
let recorder;

/** Throws wherever the iOS or the Android recorder does. */
function createNativeRecorder() {
  let isPrepared = false;
  let isRecording = false;
  let fileCount = 0;
  return {
    get uri() {
      return `file:///recording-${fileCount}.m4a`;
    },
    async prepareToRecordAsync(options) {
      if (isPrepared) throw new Error("The recorder is already prepared");
      if (options) fileCount += 1;
      isPrepared = true;
    },
    record: jest.fn(() => {
      if (!audioMode.allowsRecording) throw new Error("Recording is not allowed");
      isRecording = isPrepared;
    }),
    async stop() {
      isPrepared = false;
      isRecording = false;
    },
    getStatus: () => ({ canRecord: isPrepared, isRecording, durationMillis: 1500, metering: -20 }),
  };
}

function createPlayer(onStatus = jest.fn()) {
  const nativePlayer = {
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(),
    addListener: jest.fn(),
  };
  createAudioPlayer.mockReturnValueOnce(nativePlayer);
  return { nativePlayer, player: audio.createPlayer("file:///a.m4a", onStatus) };
}

beforeEach(() => {
  audioMode = {};
  setAudioModeAsync.mockImplementation(async (mode) => {
    if (mode.allowsRecording && !mode.playsInSilentMode) throw new Error("Impossible audio mode");
    audioMode = mode;
  });
  nativeRecorder = createNativeRecorder();
  useAudioRecorder.mockReturnValue(nativeRecorder);
  recorder = renderHook(audio.useRecorder).result.current;
});

test("reports the duration and the level of a running recording", async () => {
  await recorder.startRecording();

  expect(recorder.getStatus()).toEqual({ isRecording: true, durationMs: 1500, decibels: -20 });
});

test("keeps the screen awake while a recorder exists", () => {
  expect(useKeepAwake).toHaveBeenCalled();
});

test("asks the system to stop after 600 seconds", async () => {
  await recorder.startRecording();

  expect(nativeRecorder.record).toHaveBeenCalledWith({ forDuration: 600 });
});

test("writes a second recording to a new file", async () => {
  await recorder.startRecording();
  await recorder.stopRecording();

  await recorder.startRecording();

  expect(await recorder.stopRecording()).toEqual({ uri: "file:///recording-2.m4a" });
});

test("leaves recording mode after stopping", async () => {
  await recorder.startRecording();

  await recorder.stopRecording();

  expect(audioMode).toEqual({ allowsRecording: false, playsInSilentMode: true });
});

test("returns the file of a recording that the system already ended", async () => {
  await recorder.startRecording();
  await nativeRecorder.stop();

  expect(await recorder.stopRecording()).toEqual({ uri: "file:///recording-1.m4a" });
});

test("returns the file when the audio session refuses to change", async () => {
  await recorder.startRecording();
  setAudioModeAsync.mockRejectedValue(new Error("A call is active"));

  expect(await recorder.stopRecording()).toEqual({ uri: "file:///recording-1.m4a" });
});

test("plays with the ringer off", async () => {
  await createPlayer().player.playFrom(0);

  expect(audioMode.playsInSilentMode).toBe(true);
});

test("pauses one player when another starts", async () => {
  const first = createPlayer();
  await first.player.playFrom(0);

  await createPlayer().player.playFrom(0);

  expect(first.nativePlayer.pause).toHaveBeenCalledTimes(1);
});
