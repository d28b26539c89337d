import { useEffect, useEffectEvent, useRef, useState } from "react";

import { MAX_AUDIO_LEVEL_COUNT, MAX_RECORDING_SECONDS } from "../../constants/limits";
import { useAccount } from "../../context/account";
import { requestConfirmation } from "../../context/dialog";
import { useServices } from "../../context/services";
import { useCloseSheet } from "../../context/sheets";
import { showToast } from "../../context/toast";
import { resampleLevels, toAudioLevel } from "../../domain/captures/audioLevels";
import { EMPTY_RECORDING_MESSAGE } from "../../domain/captures/captureContent";
import { saveRecordingDraft } from "../../storage/captures";
import { useAppStateChange } from "../common/useAppStateChange";
import { deleteRecording, INTERRUPTION_NOTICE, storeRecording } from "./recordingDraft";

const POLL_INTERVAL_MS = 100;
const POLLS_PER_DRAFT = 20;
const SILENT_METER = { elapsedSec: 0, levels: Array(MAX_AUDIO_LEVEL_COUNT).fill(0) };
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
  const { audio, haptics, recordingFiles } = useServices();
  const { database, mediaStore } = useAccount();
  const recorder = audio.useRecorder();
  const closeSheet = useCloseSheet();
  const [status, setStatus] = useState("starting");
  const [meter, setMeter] = useState(SILENT_METER);
  const uriRef = useRef(null);
  const levelsRef = useRef([]);
  // A tap, a poll and an app state change can each ask to stop before `status` has rendered.
  const canStopRef = useRef(false);

  function getAudioLevels() {
    return resampleLevels(levelsRef.current, MAX_AUDIO_LEVEL_COUNT);
  }

  /** Lets the next launch find the file. A failure must not end the recording. */
  function saveDraft() {
    if (!uriRef.current) return;
    const draft = { uri: uriRef.current, audioLevels: getAudioLevels() };
    database.write((transaction) => saveRecordingDraft(transaction, draft)).catch(() => {});
  }

  async function finishRecording({ isInterrupted }) {
    const { uri } = await recorder.stopRecording();
    const durationSec = await storeRecording(
      { uri, audioLevels: getAudioLevels() },
      { database, mediaStore, recordingFiles },
    );
    if (durationSec === 0) {
      showToast({ message: EMPTY_RECORDING_MESSAGE });
      return;
    }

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
      await finishRecording({ isInterrupted });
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
    const { uri } = await recorder.stopRecording();
    await deleteRecording(uri, { database, recordingFiles });
  }

  const startRecording = useEffectEvent(async () => {
    uriRef.current = (await recorder.startRecording()).uri;
    saveDraft();
  });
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
    const { isRecording, durationMs, decibels } = recorder.getStatus();
    const elapsedSec = durationMs / 1000;
    // iOS drops its own time limit after a pause, so the limit is also enforced here.
    if (!isRecording || elapsedSec >= MAX_RECORDING_SECONDS) {
      saveRecording({ isInterrupted: true });
      return;
    }
    levelsRef.current.push(toAudioLevel(decibels));
    if (levelsRef.current.length % POLLS_PER_DRAFT === 0) saveDraft();
    const levels = [...SILENT_METER.levels, ...levelsRef.current.slice(-MAX_AUDIO_LEVEL_COUNT)];
    setMeter({ elapsedSec, levels: levels.slice(-MAX_AUDIO_LEVEL_COUNT) });
  });
  useEffect(() => {
    if (status !== "recording") return undefined;
    const intervalId = setInterval(() => pollRecorder(), POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [status]);

  useAppStateChange({ onBackground: () => saveRecording({ isInterrupted: true }) });

  return { status, meter, saveRecording: () => saveRecording(), discardRecording };
}
