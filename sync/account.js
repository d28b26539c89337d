import { createApiClient } from "../api/apiClient";
import { createNotificationScheduler } from "../notifications/notificationScheduler";
import { openUserDatabase } from "../storage/users";
import { createMediaStore } from "./mediaStore";
import { createSyncEngine } from "./syncEngine";

/** Opens everything that belongs to one signed-in user: the database, the API client and sync. */
export async function openAccount({ services, session, onUnauthorized }) {
  const { user, sessionToken } = session;
  const database = await openUserDatabase(services.sqlite, user);
  const apiClient = createApiClient({ apiUrl: services.apiUrl, sessionToken, onUnauthorized });
  const syncEngine = await createSyncEngine({ database, apiClient });

  const { notifier, locale } = services;
  const notificationScheduler = createNotificationScheduler({ database, notifier, locale });

  return {
    user,
    notificationScheduler,
    database,
    apiClient,
    syncEngine,
    mediaStore: createMediaStore({ database, mediaFiles: services.mediaFiles, userId: user.id }),
    async close() {
      syncEngine.stop();
      await notificationScheduler.stop();
      await database.close();
    },
  };
}
