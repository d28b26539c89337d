import { createApiClient } from "../api/apiClient";
import { createNotificationScheduler } from "../notifications/notificationScheduler";
import { clearUploadRejections, resetTransferDelays } from "../storage/mediaFiles";
import { clearRejections } from "../storage/pendingChanges";
import { openUserDatabase } from "../storage/users";
import { createCalendarMirror } from "./calendarMirror";
import { createLiveConnection } from "./liveConnection";
import { createMediaQueue } from "./mediaQueue";
import { createMediaStore } from "./mediaStore";
import { createSyncEngine } from "./syncEngine";

/** Opens everything that belongs to one signed-in user: the database, the API client and sync. */
export async function openAccount({ services, session, onUnauthorized }) {
  const { apiUrl, connectivity, deviceCalendar, locale, mediaFiles, notifier, sqlite } = services;
  const { user, sessionToken } = session;
  const database = await openUserDatabase(sqlite, user);
  const apiClient = createApiClient({ apiUrl, sessionToken, mediaFiles, onUnauthorized });
  const mediaStore = createMediaStore({ database, mediaFiles, userId: user.id });
  const mediaQueue = createMediaQueue({ database, apiClient, mediaStore, connectivity });
  const syncEngine = await createSyncEngine({
    database,
    apiClient,
    onSynced: mediaQueue.requestTransfers,
  });
  const liveConnection = createLiveConnection({ apiClient, syncEngine });
  const notificationScheduler = createNotificationScheduler({ database, notifier, locale });
  const calendarMirror = createCalendarMirror({ database, deviceCalendar, locale });

  /** Syncs records, then media, without any backoff. Resolves to whether the records synced. */
  async function syncAll() {
    await database.write(resetTransferDelays);
    syncEngine.resetBackoff();
    const isSynced = await syncEngine.requestSync();
    if (isSynced) await mediaQueue.requestTransfers();
    return isSynced;
  }

  /** `syncAll`, including the records and files that the server has rejected. */
  async function retryAll() {
    await database.write(async (transaction) => {
      await clearRejections(transaction);
      await clearUploadRejections(transaction);
    });
    return syncAll();
  }

  function stopSync() {
    liveConnection.stop();
    syncEngine.stop();
    mediaQueue.stop();
    apiClient.abortTransfers();
  }

  return {
    user,
    database,
    apiClient,
    syncEngine,
    liveConnection,
    mediaStore,
    mediaQueue,
    notificationScheduler,
    calendarMirror,
    syncAll,
    retryAll,
    stopSync,
    async close() {
      stopSync();
      await notificationScheduler.stop();
      await calendarMirror.stop();
      await database.close();
    },
  };
}
