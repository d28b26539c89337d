import { delay } from "es-toolkit/promise/delay";

import { getRetryAfterMs } from "../api/apiClient";
import { getMediaId, getMediaMimeType } from "../domain/media";
import {
  findDueTransfer,
  findNextDueTime,
  postponeTransfer,
  prioritizeDownload,
  rejectUpload,
  setTransfer,
} from "../storage/mediaFiles";
import { getBackoffDelayMs } from "./backoff";
import { createTaskRunner } from "./taskRunner";

const MAX_RETRY_DELAY_MS = 15 * 60_000;
// At most 1,200 transfers a minute, which leaves sync room under the server's limit of 3,000 calls.
const TRANSFER_INTERVAL_MS = 50;

/** Returns the reason for a refusal that a retry cannot change, or null for any other failure. */
function getRejectionMessage({ response }) {
  if (response?.data?.code === "quota_exceeded")
    return "Your storage for photos and recordings is full.";
  if (response?.status === 413) return "The file is too large.";
  return response?.status === 422 ? "This kind of file can't be stored." : null;
}

/** Transfers one file at a time. Each has its own backoff, so a failing one delays no other. */
export function createMediaQueue({ database, apiClient, mediaStore, connectivity }) {
  const runner = createTaskRunner({ taskName: "The media queue", runTask: transferDueFiles });

  async function transferFile(mediaPath, transfer) {
    const file = {
      id: getMediaId(mediaPath),
      filePath: mediaStore.getFilePath(mediaPath),
      mimeType: getMediaMimeType(mediaPath),
    };
    if (transfer === "upload") await apiClient.uploadMedia(file);
    else await apiClient.downloadMedia(file);
    await database.write((transaction) => setTransfer(transaction, mediaPath, null));
  }

  function recordFailure(transaction, { mediaPath, transfer, failureCount }, error) {
    console.info(`The ${transfer} of ${mediaPath} failed:`, error.message);
    const rejectionMessage = getRejectionMessage(error);
    if (rejectionMessage) return rejectUpload(transaction, mediaPath, rejectionMessage);
    const delayMs = getBackoffDelayMs(failureCount + 1, MAX_RETRY_DELAY_MS);
    return postponeTransfer(transaction, mediaPath, Date.now() + delayMs);
  }

  async function scheduleNextRun() {
    const dueTime = await database.read(findNextDueTime);
    if (dueTime !== null) runner.scheduleRun(Math.min(dueTime - Date.now(), MAX_RETRY_DELAY_MS));
  }

  async function transferDueFiles() {
    while (connectivity.isOnline() && !runner.isStopped()) {
      const entry = await database.read((reader) => findDueTransfer(reader, Date.now()));
      if (!entry) return scheduleNextRun();
      try {
        await transferFile(entry.mediaPath, entry.transfer);
      } catch (error) {
        if (runner.isStopped() || getRetryAfterMs(error) > 0) throw error;
        await database.write((transaction) => recordFailure(transaction, entry, error));
      }
      await delay(TRANSFER_INTERVAL_MS);
    }
  }

  return {
    requestTransfers: runner.requestRun,
    stop: runner.stop,

    /** Downloads `mediaPath` before the other downloads, because it is on screen. */
    async requestDownload(mediaPath) {
      await database.write((transaction) => prioritizeDownload(transaction, mediaPath));
      await runner.requestRun();
    },
  };
}
