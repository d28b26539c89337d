import { useEffect } from "react";

import { MAX_RECORDING_SECONDS } from "../../constants/limits";
import { useAccount } from "../../context/account";
import { useServices } from "../../context/services";
import { showToast } from "../../context/toast";
import { createCapture, getRecordingDraft, saveRecordingDraft } from "../../storage/captures";

export const INTERRUPTION_NOTICE = "Recording was interrupted. What you said is saved.";
const RECOVERY_FAILED_MESSAGE = "Couldn't save your last recording. Reopen the app to try again.";

/**
 * Saves the recorder's file at `uri` as a capture, and resolves to its duration in seconds. A
 * recording of 0 seconds is dropped.
 */
export async function storeRecording({ uri, audioLevels }, dependencies) {
  const { database, mediaStore, recordingFiles } = dependencies;
  const file = await recordingFiles.convertFile(uri);
  const durationSec = Math.min(Math.round(file?.durationSec ?? 0), MAX_RECORDING_SECONDS);
  if (durationSec === 0) {
    await deleteRecording(uri, dependencies);
    return 0;
  }

  const mediaPath = await mediaStore.saveFile(file);
  await database.write(async (transaction) => {
    await saveRecordingDraft(transaction, null);
    await createCapture(transaction, { kind: "audio", mediaPath, durationSec, audioLevels });
  });
  // The capture is stored, so a failure here must not offer to save it again.
  await recordingFiles.deleteFiles(uri).catch(() => {});
  return durationSec;
}

export async function deleteRecording(uri, { database, recordingFiles }) {
  await recordingFiles.deleteFiles(uri);
  await database.write((transaction) => saveRecordingDraft(transaction, null));
}

async function recoverRecording(dependencies) {
  const draft = await dependencies.database.read(getRecordingDraft);
  if (!draft) return;
  const durationSec = await storeRecording(draft, dependencies);
  if (durationSec > 0) showToast({ message: INTERRUPTION_NOTICE });
}

/** Saves the recording that was running when the process ended. */
export function useRecordingRecovery() {
  const { database, mediaStore } = useAccount();
  const { recordingFiles } = useServices();

  useEffect(() => {
    recoverRecording({ database, mediaStore, recordingFiles }).catch(() =>
      showToast({ message: RECOVERY_FAILED_MESSAGE }),
    );
  }, [database, mediaStore, recordingFiles]);
}
