export function createFakeSecretStore() {
  const secrets = new Map();
  return {
    secrets,
    getSecret: async (name) => secrets.get(name) ?? null,
    setSecret: async (name, value) => secrets.set(name, value),
    deleteSecret: async (name) => secrets.delete(name),
    async deleteAllSecrets(namePrefix = "") {
      for (const name of secrets.keys()) if (name.startsWith(namePrefix)) secrets.delete(name);
    },
  };
}
