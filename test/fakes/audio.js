const RECORDING_URI = "file:///cache/recording.aac";

/** Records for as long as the clock runs. `pauseRecording` acts as an interruption by the system. */
function createFakeRecorder() {
  let startTime = null;
  let endTime = null;

  function getDurationMs() {
    return (endTime ?? Date.now()) - startTime;
  }

  return {
    startRecording: jest.fn(async () => {
      startTime = Date.now();
      endTime = null;
      return { uri: RECORDING_URI };
    }),
    getStatus: () => ({
      isRecording: endTime === null,
      durationMs: getDurationMs(),
      decibels: -22,
    }),
    stopRecording: jest.fn(async () => {
      endTime ??= Date.now();
      return { uri: RECORDING_URI };
    }),
    pauseRecording() {
      endTime = Date.now();
    },
  };
}

/** A file is as long as the latest recording of `recorder`. */
export function createFakeRecordingFiles(recorder) {
  return {
    convertFile: jest.fn(async (uri) => ({
      uri: `${uri}.m4a`,
      extension: "m4a",
      durationSec: recorder.getStatus().durationMs / 1000,
    })),
    deleteFiles: jest.fn(async () => {}),
  };
}

export function createFakeAudio() {
  const recorder = createFakeRecorder();
  const player = {
    playFrom: jest.fn(async () => {}),
    pausePlayback: jest.fn(),
    seekTo: jest.fn(async () => {}),
    releasePlayer: jest.fn(),
  };
  return {
    recorder,
    player,
    hasPermission: jest.fn(async () => true),
    openSettings: jest.fn(),
    requestPermission: jest.fn(async () => true),
    useRecorder: () => recorder,
    createPlayer: jest.fn(() => player),
  };
}
