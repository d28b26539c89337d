import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from "react-native-keychain";

const USERNAME = "heartwood";

export const secretStore = {
  /** An entry that cannot be decrypted counts as missing, so the user can enter it again. */
  async getSecret(name) {
    const credentials = await getGenericPassword({ service: name }).catch(() => false);
    return credentials ? credentials.password : null;
  },

  async setSecret(name, value) {
    await setGenericPassword(USERNAME, value, {
      service: name,
      // Readable by background sync, and never restored to another device from a backup.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async deleteSecret(name) {
    await resetGenericPassword({ service: name });
  },

  async deleteAllSecrets(namePrefix = "") {
    for (const service of await getAllGenericPasswordServices()) {
      if (service.startsWith(namePrefix)) await resetGenericPassword({ service });
    }
  },
};
