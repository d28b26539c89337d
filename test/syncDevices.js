import { createApiClient, createSession } from "../api/apiClient";
import { pullRemoteChanges } from "../sync/pullChanges";
import { pushPendingChanges } from "../sync/pushChanges";
import { createTestDatabase } from "./database";
import { createEmail } from "./email";

/** A test database that pushes to and pulls from the real server, only when told to. */
export async function createSyncDevice(
  email,
  { apiUrl = process.env.TEST_API_URL, ...databaseOptions } = {},
) {
  const { user, sessionToken } = await createSession(apiUrl, `dev:${email}`);
  const database = await createTestDatabase({ user, ...databaseOptions });
  const apiClient = createApiClient({ apiUrl, sessionToken, onUnauthorized() {} });
  const context = { database, apiClient };

  return {
    ...database,
    apiClient,
    pushChanges: () => pushPendingChanges(context),
    pullChanges: () => pullRemoteChanges(context),
    async syncChanges() {
      await pushPendingChanges(context);
      await pullRemoteChanges(context);
    },
  };
}

/** Returns `deviceCount` devices of one new account. */
export function createSyncDevices(deviceCount) {
  const email = createEmail();
  return Promise.all(Array.from({ length: deviceCount }, () => createSyncDevice(email)));
}

export async function syncInOrder(...devices) {
  for (const device of devices) await device.syncChanges();
}
