import { openDatabase } from "./database";
import { getDeviceState, setDeviceState } from "./deviceState";
import { INSTALLATION_MIGRATIONS } from "./migrations";

const DATABASE_NAME = "heartwood-installation.db";
const INSTALLATION_MARKER_KEY = "isInstalled";
const USER_KEY = "user";

/** @typedef {import("../api/schema").components["schemas"]["SignInResponse"]} Session */

function getTokenSecretName(userId) {
  return `heartwood.${userId}.sessionToken`;
}

/** Opens the cached session: the user's profile in SQLite and the token in the secret store. */
export async function openSessionStore({ sqlite, secretStore }) {
  const driver = await sqlite.openDriver(DATABASE_NAME);
  const database = await openDatabase(driver, { migrations: INSTALLATION_MIGRATIONS });

  // iOS keeps keychain items after an uninstall, and a new installation must not inherit them.
  if (!(await database.read((reader) => getDeviceState(reader, INSTALLATION_MARKER_KEY)))) {
    await secretStore.deleteAllSecrets();
    await database.write((transaction) =>
      setDeviceState(transaction, INSTALLATION_MARKER_KEY, true),
    );
  }

  return {
    /** @returns {Promise<Session | null>} */
    async loadSession() {
      const user = await database.read((reader) => getDeviceState(reader, USER_KEY));
      const sessionToken = user && (await secretStore.getSecret(getTokenSecretName(user.id)));
      return sessionToken ? { user, sessionToken } : null;
    },

    /** @param {Session} session */
    async saveSession({ user, sessionToken }) {
      await secretStore.setSecret(getTokenSecretName(user.id), sessionToken);
      await database.write((transaction) => setDeviceState(transaction, USER_KEY, user));
    },

    async clearSession(userId) {
      await secretStore.deleteSecret(getTokenSecretName(userId));
      await database.write((transaction) => setDeviceState(transaction, USER_KEY, null));
    },
  };
}
