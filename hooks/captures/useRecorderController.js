import { useEffect, useEffectEvent, useRef, useState } from "react";

import { MAX_AUDIO_LEVEL_COUNT, MAX_RECORDING_SECONDS } from "../../constants/limits";
import { useAccount } from "../../context/account";
import { requestConfirmation } from "../../context/dialog";
import { useServices } from "../../context/services";
import { useCloseSheet } from "../../context/sheets";
import { showToast } from "../../context/toast";
import { resampleLevels, toAudioLevel } from "../../domain/captures/audioLevels";
import { EMPTY_RECORDING_MESSAGE } from "../../domain/captures/captureContent";
import { createCapture } from "../../storage/captures";
import { useAppStateChange } from "../common/useAppStateChange";
import { useDatabaseMutation } from "../common/useDatabaseMutation";

const POLL_INTERVAL_MS = 100;
const SILENT_METER = { elapsedSec: 0, levels: Array(MAX_AUDIO_LEVEL_COUNT).fill(0) };
const INTERRUPTION_NOTICE = "Recording was interrupted. What you said is saved.";
const LIMIT_NOTICE = "Saved. A recording stops at 10 minutes.";
const DISCARD_DIALOG = {
  title: "Discard this recording?",
  confirmLabel: "Discard it",
  cancelLabel: "Keep it",
  isDestructive: true,
};

/**
 * Records from the moment the caller mounts, and closes its sheet once the recording is saved.
 * `status` is "starting", "startFailed", "recording", "stopping" or "saveFailed".
 */
export function useRecorderController({ onCaptured }) {
  const { audio, haptics } = useServices();
  const { mediaStore } = useAccount();
  const recorder = audio.useRecorder();
  const closeSheet = useCloseSheet();
  const runCreate = useDatabaseMutation(createCapture);
  const [status, setStatus] = useState("starting");
  const [meter, setMeter] = useState(SILENT_METER);
  const durationMsRef = useRef(0);
  const levelsRef = useRef([]);
  // A tap, a poll and an app state change can each ask to stop before `status` has rendered.
  const canStopRef = useRef(false);

  /** The recorder resets its duration when it ends, so the longest reading is kept. */
  function sampleRecorder() {
    const { isRecording, durationMs, decibels } = recorder.getStatus();
    durationMsRef.current = Math.max(durationMsRef.current, durationMs);
    if (isRecording) levelsRef.current.push(toAudioLevel(decibels));
    return { isRecording, elapsedSec: durationMsRef.current / 1000 };
  }

  async function storeRecording({ isInterrupted }) {
    const durationSec = Math.min(Math.round(sampleRecorder().elapsedSec), MAX_RECORDING_SECONDS);
    const { uri } = await recorder.stopRecording();
    if (durationSec === 0) {
      showToast({ message: EMPTY_RECORDING_MESSAGE });
      return;
    }

    const mediaPath = await mediaStore.saveFile({ uri, extension: audio.recordingExtension });
    const audioLevels = resampleLevels(levelsRef.current, MAX_AUDIO_LEVEL_COUNT);
    await runCreate({ kind: "audio", mediaPath, durationSec, audioLevels });
    haptics.playSuccess();
    onCaptured();
    if (durationSec === MAX_RECORDING_SECONDS) showToast({ message: LIMIT_NOTICE });
    else if (isInterrupted) showToast({ message: INTERRUPTION_NOTICE });
  }

  /** Resolves to false if the recording is still unsaved. */
  async function saveRecording({ isInterrupted = false } = {}) {
    if (!canStopRef.current) return true;
    canStopRef.current = false;
    setStatus("stopping");
    try {
      await storeRecording({ isInterrupted });
      closeSheet();
      return true;
    } catch {
      canStopRef.current = true;
      setStatus("saveFailed");
      return false;
    }
  }

  /** The recording continues while the dialog is open. */
  async function discardRecording() {
    if (canStopRef.current && !(await requestConfirmation(DISCARD_DIALOG))) return;
    closeSheet();
    if (!canStopRef.current) return;
    canStopRef.current = false;
    setStatus("stopping");
    await recorder.stopRecording();
  }

  const startRecording = useEffectEvent(() => recorder.startRecording());
  useEffect(() => {
    startRecording().then(
      () => {
        canStopRef.current = true;
        setStatus("recording");
      },
      () => setStatus("startFailed"),
    );
  }, []);

  const pollRecorder = useEffectEvent(() => {
    const { isRecording, elapsedSec } = sampleRecorder();
    const levels = [...SILENT_METER.levels, ...levelsRef.current.slice(-MAX_AUDIO_LEVEL_COUNT)];
    setMeter({ elapsedSec, levels: levels.slice(-MAX_AUDIO_LEVEL_COUNT) });
    // iOS drops its own time limit after a pause, so the limit is also enforced here.
    if (!isRecording || elapsedSec >= MAX_RECORDING_SECONDS) saveRecording({ isInterrupted: true });
  });
  useEffect(() => {
    if (status !== "recording") return undefined;
    const intervalId = setInterval(() => pollRecorder(), POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [status]);

  useAppStateChange({ onBackground: () => saveRecording({ isInterrupted: true }) });

  return { status, meter, saveRecording: () => saveRecording(), discardRecording };
}
