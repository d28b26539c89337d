import { openDatabase } from "./database";
import { getDeviceState, setDeviceState } from "./deviceState";
import { INSTALLATION_MIGRATIONS } from "./migrations";

const DATABASE_NAME = "heartwood-installation.db";
const INSTALLATION_MARKER_KEY = "isInstalled";
const USER_KEY = "user";
const APPEARANCE_KEY = "appearance";

/** @typedef {import("../api/schema").components["schemas"]["SignInResponse"]} Session */

/** The name of each of a user's secrets starts with this, so they can be deleted together. */
export function getSecretPrefix(userId) {
  return `heartwood.${userId}.`;
}

function getTokenSecretName(userId) {
  return `${getSecretPrefix(userId)}sessionToken`;
}

/** Opens the cached session: the user's profile in SQLite and the token in the secret store. */
export async function openSessionStore({ sqlite, secretStore }) {
  const driver = await sqlite.openDriver(DATABASE_NAME);
  const database = await openDatabase(driver, { migrations: INSTALLATION_MIGRATIONS });
  const readValue = (key) => database.read((reader) => getDeviceState(reader, key));
  const writeValue = (key, value) =>
    database.write((transaction) => setDeviceState(transaction, key, value));

  // iOS keeps keychain items after an uninstall, and a new installation must not inherit them.
  if (!(await readValue(INSTALLATION_MARKER_KEY))) {
    await secretStore.deleteAllSecrets();
    await writeValue(INSTALLATION_MARKER_KEY, true);
  }

  return {
    /** @returns {Promise<Session | null>} */
    async loadSession() {
      const user = await readValue(USER_KEY);
      const sessionToken = user && (await secretStore.getSecret(getTokenSecretName(user.id)));
      return sessionToken ? { user, sessionToken } : null;
    },

    /** @param {Session} session */
    async saveSession({ user, sessionToken }) {
      await secretStore.setSecret(getTokenSecretName(user.id), sessionToken);
      await writeValue(USER_KEY, user);
    },

    /** The user outlasts an expired token, so the next sign-in can tell whether it is another's. */
    loadUser: () => readValue(USER_KEY),
    deleteUser: () => writeValue(USER_KEY, null),
    deleteToken: (userId) => secretStore.deleteSecret(getTokenSecretName(userId)),

    loadAppearance: async () => (await readValue(APPEARANCE_KEY)) ?? "system",
    saveAppearance: (appearance) => writeValue(APPEARANCE_KEY, appearance),
  };
}
