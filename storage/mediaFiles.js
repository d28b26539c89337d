// The state of each media file on this device, and the queue of uploads and downloads.

export async function queueUpload(transaction, mediaPath) {
  await transaction.runStatement(
    "INSERT INTO mediaFiles (mediaPath, transfer) VALUES (?, 'upload')",
    [mediaPath],
  );
  transaction.changedTables.add("mediaFiles");
}

/** Each file has its own name in the commit event, so a download refreshes only its readers. */
export function getMediaFileTable(mediaPath) {
  return `mediaFiles:${mediaPath}`;
}
