import { millisecondsInDay } from "date-fns/constants";
import { v4 as createUuid } from "uuid";

import { RuleError } from "../domain/errors";
import { MAX_MEDIA_BYTES, MEDIA_MIME_TYPES } from "../domain/media";
import {
  clearReservedMediaPaths,
  deleteMediaFileRow,
  findExpiredMediaPaths,
  listAbandonedMediaPaths,
  setTransfer,
} from "../storage/mediaFiles";

// The server keeps unreferenced media as long, for Undo and for devices that are offline.
const RETENTION_MS = 30 * millisecondsInDay;

export function getUserDirectory(userId) {
  return `users/${userId}`;
}

/** One user's media files on this device, addressed by `mediaPath`. */
export function createMediaStore({ database, mediaFiles, userId }) {
  function getFilePath(mediaPath) {
    return `${getUserDirectory(userId)}/${mediaPath}`;
  }

  return {
    getFilePath,

    /** Resolves to null unless the file is on this device. */
    findFileUri: (mediaPath) => mediaFiles.findFileUri(getFilePath(mediaPath)),

    /** Resolves to the file's bytes, or to null unless it is on this device. */
    readFile: (mediaPath) => mediaFiles.readFile(getFilePath(mediaPath)),

    /** Writes only the file. The caller first reserves `mediaPath`, and then queues its upload. */
    writeFile: (mediaPath, bytes) => mediaFiles.writeFile(getFilePath(mediaPath), bytes),

    /** Deletes the files of an import that failed, or whose process ended before its commit. */
    deleteAbandonedFiles() {
      return database.write(async (transaction) => {
        for (const mediaPath of await listAbandonedMediaPaths(transaction)) {
          await mediaFiles.deleteFile(getFilePath(mediaPath));
        }
        await clearReservedMediaPaths(transaction);
      });
    },

    /** Copies the file at `uri`, queues its upload and resolves to its `mediaPath`. */
    async saveFile({ uri, extension }) {
      if (!Object.hasOwn(MEDIA_MIME_TYPES, extension)) {
        throw new RuleError(
          `extension must be one of ${Object.keys(MEDIA_MIME_TYPES)}, got ${extension}`,
          "Only photos and recordings can be added.",
        );
      }
      const mediaPath = `media/${createUuid()}.${extension}`;
      const byteCount = await mediaFiles.copyFile(uri, getFilePath(mediaPath));
      if (byteCount > MAX_MEDIA_BYTES) {
        await mediaFiles.deleteFile(getFilePath(mediaPath));
        throw new RuleError(
          `A media file must be at most ${MAX_MEDIA_BYTES} bytes, got ${byteCount}`,
          "That file is larger than 25 MB.",
        );
      }
      await database.write((transaction) => setTransfer(transaction, mediaPath, "upload"));
      return mediaPath;
    },

    /** Deletes the files that no record has referenced for 30 days. */
    deleteExpiredFiles() {
      return database.write(async (transaction) => {
        const cutoff = new Date(Date.parse(transaction.now) - RETENTION_MS).toISOString();
        for (const mediaPath of await findExpiredMediaPaths(transaction, cutoff)) {
          await mediaFiles.deleteFile(getFilePath(mediaPath));
          await deleteMediaFileRow(transaction, mediaPath);
        }
      });
    },
  };
}
