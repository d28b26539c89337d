import {
  createAudioPlayer,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from "expo-audio";
import { useKeepAwake } from "expo-keep-awake";
import { Linking } from "react-native";

import { MAX_RECORDING_SECONDS } from "../constants/limits";

// Mono AAC, about 5 MB for ten minutes.
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};
const PLAYBACK_UPDATE_INTERVAL_MS = 100;

let activePlayer = null;

function setAllowsRecording(allowsRecording) {
  // On iOS `playsInSilentMode` defaults to false, which throws together with `allowsRecording`.
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true });
}

/** Returns a recorder that is released when the caller unmounts. */
function useRecorder() {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  // The screen's automatic lock would end a long recording.
  useKeepAwake("recorder", { suppressDeactivateWarnings: true });

  return {
    async startRecording() {
      activePlayer?.pause();
      await setAllowsRecording(true);
      // Without the options, iOS reuses the file of the previous recording.
      await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
      recorder.record({ forDuration: MAX_RECORDING_SECONDS });
    },

    /** `isRecording` turns false when the system pauses or ends it. `durationMs` is 0 once ended. */
    getStatus() {
      const { isRecording, durationMillis, metering } = recorder.getStatus();
      return { isRecording, durationMs: durationMillis, decibels: metering };
    },

    async stopRecording() {
      if (recorder.getStatus().canRecord) await recorder.stop();
      const { uri } = recorder;
      // The session can refuse a change during a phone call, which must not cost the recording.
      await setAllowsRecording(false).catch(() => {});
      return { uri };
    },
  };
}

/** Only one player sounds at a time. `onStatus` gets `{isPlaying, positionSec, hasFinished, hasFailed}`. */
function createPlayer(uri, onStatus) {
  const player = createAudioPlayer({ uri }, { updateInterval: PLAYBACK_UPDATE_INTERVAL_MS });
  const subscription = player.addListener("playbackStatusUpdate", (status) =>
    onStatus({
      isPlaying: status.playing,
      positionSec: status.currentTime,
      hasFinished: status.didJustFinish,
      hasFailed: Boolean(status.error),
    }),
  );

  return {
    async playFrom(positionSec) {
      activePlayer?.pause();
      activePlayer = player;
      await setAllowsRecording(false);
      await player.seekTo(positionSec);
      player.play();
    },
    pausePlayback: () => player.pause(),
    seekTo: (positionSec) => player.seekTo(positionSec),
    releasePlayer() {
      if (activePlayer === player) activePlayer = null;
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    },
  };
}

export const audio = {
  recordingExtension: "m4a",
  hasPermission: async () => (await getRecordingPermissionsAsync()).granted,
  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),
  useRecorder,
  createPlayer,
};
