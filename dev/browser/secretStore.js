const PREFIX = "secret:";

export const secretStore = {
  getSecret: async (name) => localStorage.getItem(PREFIX + name),
  setSecret: async (name, value) => localStorage.setItem(PREFIX + name, value),
  deleteSecret: async (name) => localStorage.removeItem(PREFIX + name),
  async deleteAllSecrets(namePrefix = "") {
    const keys = Object.keys(localStorage).filter((key) => key.startsWith(PREFIX + namePrefix));
    keys.forEach((key) => localStorage.removeItem(key));
  },
};
