import { getSecretPrefix } from "../storage/sessionStore";
import { getUserDatabaseName } from "../storage/users";
import { getUserDirectory } from "./mediaStore";

/** A step that fails must not keep the others from removing their data. */
async function settleSteps(steps) {
  for (const { reason } of await Promise.allSettled(steps)) {
    if (reason) console.error("A cleanup step failed:", reason.message);
  }
}

async function dismissNotifications(notifier) {
  for (const { identifier } of await notifier.listDelivered()) await notifier.dismiss(identifier);
}

async function deleteMirroredEvents(deviceCalendar) {
  if ((await deviceCalendar.getPermission()).isGranted) await deviceCalendar.deleteMirror();
}

/**
 * Removes what a user has on this phone outside their database and media. It runs on sign-out, on
 * account deletion and when another user signs in.
 */
export function releaseDevice({ deviceCalendar, exportFiles, notifier, secretStore }, userId) {
  return settleSteps([
    notifier.rescheduleAll([]),
    dismissNotifications(notifier),
    deleteMirroredEvents(deviceCalendar),
    exportFiles.deleteAllFiles(),
    secretStore.deleteAllSecrets(getSecretPrefix(userId)),
  ]);
}

/** The user's database must be closed. */
export function deleteUserData({ mediaFiles, sqlite }, userId) {
  return settleSteps([
    sqlite.deleteDatabase(getUserDatabaseName(userId)),
    mediaFiles.deleteDirectory(getUserDirectory(userId)),
  ]);
}
