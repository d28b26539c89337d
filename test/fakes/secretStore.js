export function createFakeSecretStore() {
  const secrets = new Map();
  return {
    secrets,
    getSecret: async (name) => secrets.get(name) ?? null,
    setSecret: async (name, value) => secrets.set(name, value),
    deleteSecret: async (name) => secrets.delete(name),
    deleteAllSecrets: async () => secrets.clear(),
  };
}
