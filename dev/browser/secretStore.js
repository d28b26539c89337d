const PREFIX = "secret:";

export const secretStore = {
  getSecret: async (name) => localStorage.getItem(PREFIX + name),
  setSecret: async (name, value) => localStorage.setItem(PREFIX + name, value),
  deleteSecret: async (name) => localStorage.removeItem(PREFIX + name),
  async deleteAllSecrets() {
    const keys = Object.keys(localStorage).filter((key) => key.startsWith(PREFIX));
    keys.forEach((key) => localStorage.removeItem(key));
  },
};
