/** Records for as long as the clock runs. `pauseRecording` acts as an interruption by the system. */
function createFakeRecorder() {
  let startTime = null;
  let pauseTime = null;

  return {
    startRecording: jest.fn(async () => {
      startTime = Date.now();
      pauseTime = null;
    }),
    getStatus: () => ({
      isRecording: startTime !== null && pauseTime === null,
      durationMs: startTime === null ? 0 : (pauseTime ?? Date.now()) - startTime,
      decibels: -22,
    }),
    stopRecording: jest.fn(async () => {
      startTime = null;
      return { uri: "file:///cache/recording.m4a" };
    }),
    pauseRecording() {
      pauseTime = Date.now();
    },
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
    recordingExtension: "m4a",
    hasPermission: jest.fn(async () => true),
    openSettings: jest.fn(),
    requestPermission: jest.fn(async () => true),
    useRecorder: () => recorder,
    createPlayer: jest.fn(() => player),
  };
}
