import { millisecondsInMinute, minutesInHour } from "date-fns/constants";

import { formatInstant } from "./dateFormat";
import { formatCount, formatNumber, joinCaption } from "./text";

// A cycle with fewer records ends before its progress could be read.
const MIN_PROGRESS_COUNT = 200;

function formatElapsedTime(instant, now, clock) {
  const minutes = Math.floor((Date.parse(now) - Date.parse(instant)) / millisecondsInMinute);
  if (minutes < 1) return "just now";
  return minutes < minutesInHour ? `${minutes} min ago` : formatInstant(instant, clock);
}

/** Returns `{title, ratio}` for a long cycle, or null. A pull has no total, so no `ratio`. */
function describeProgress({ direction, doneCount, totalCount }) {
  if ((totalCount ?? doneCount) < MIN_PROGRESS_COUNT) return null;
  if (direction === "pull") return { title: `Receiving… ${formatNumber(doneCount)} so far` };
  return {
    title: `Sending ${formatNumber(doneCount)} of ${formatNumber(totalCount)}…`,
    ratio: doneCount / totalCount,
  };
}

function describeState({ status, counts, isOnline }) {
  if (!isOnline) return { state: "offline", title: "Offline" };
  if (status.isSyncing) {
    const progress = status.progress && describeProgress(status.progress);
    return { state: "syncing", title: "Syncing…", ...progress };
  }
  if (status.failureCount > 0) return { state: "failed", title: "Sync will try again" };
  if (counts.pendingCount > 0 || !status.lastSyncTime)
    return { state: "syncing", title: "Waiting to sync" };
  if (counts.uploadCount > 0) return { state: "syncing", title: "Uploading files…" };
  if (counts.rejectedCount > 0) return { state: "failed", title: "Partly synced" };
  return { state: "synced", title: "Up to date" };
}

/** Returns `{state, title, ratio, caption}` for Profile's sync row. */
export function describeSync({ status, counts, isOnline, now, clock }) {
  const { lastSyncTime } = status;
  const caption = joinCaption([
    lastSyncTime ? `Synced ${formatElapsedTime(lastSyncTime, now, clock)}` : "Not synced yet",
    `${formatNumber(counts.pendingCount)} pending`,
    counts.uploadCount > 0 && `${formatCount(counts.uploadCount, "file")} to upload`,
  ]);
  return { ...describeState({ status, counts, isOnline }), caption };
}

export function describeSignOut(unsyncedCount) {
  if (unsyncedCount === 0) {
    return "Everything is synced. Your data leaves this phone, and comes back when you sign in.";
  }
  const subject = formatCount(unsyncedCount, "change hasn't", "changes haven't");
  return `${subject} synced. Your data stays on this phone, and syncs when you next sign in here.`;
}
