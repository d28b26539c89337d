import { createApiClient } from "../api/apiClient";
import { openUserDatabase } from "../storage/users";
import { createMediaStore } from "./mediaStore";
import { createSyncEngine } from "./syncEngine";

/** Opens everything that belongs to one signed-in user: the database, the API client and sync. */
export async function openAccount({ services, session, onUnauthorized }) {
  const { user, sessionToken } = session;
  const database = await openUserDatabase(services.sqlite, user);
  const apiClient = createApiClient({ apiUrl: services.apiUrl, sessionToken, onUnauthorized });
  const syncEngine = await createSyncEngine({ database, apiClient });

  return {
    user,
    database,
    apiClient,
    syncEngine,
    mediaStore: createMediaStore({ database, mediaFiles: services.mediaFiles, userId: user.id }),
    async close() {
      syncEngine.stop();
      await database.close();
    },
  };
}
