// The provider, the model and the name of the key's secret are in SQLite. The key is only in the
// secret store. None of them syncs.
import { getDeviceState, getDeviceStateTable, setDeviceState } from "./deviceState";
import { getSecretPrefix } from "./sessionStore";
import { getUser } from "./users";

const MODEL_KEY = "aiModel";

/** Every change of the settings writes the model, so its name in the commit event covers them all. */
export const AI_SETTINGS_TABLES = [getDeviceStateTable(MODEL_KEY)];

/** Returns `{provider, model, apiKey}`. `apiKey` is null if none is saved. */
export async function loadAiSettings({ database, secretStore }) {
  const { aiProvider, aiKeyRef, model } = await database.read(async (reader) => ({
    ...(await getUser(reader)),
    model: (await getDeviceState(reader, MODEL_KEY)) ?? "",
  }));
  return {
    provider: aiProvider,
    model,
    apiKey: aiKeyRef && (await secretStore.getSecret(aiKeyRef)),
  };
}

/** Replaces all settings, so a provider never inherits another's key. No `apiKey` removes the key. */
export async function saveAiSettings({ database, secretStore }, { provider, apiKey, model = "" }) {
  const user = await database.read(getUser);
  const aiKeyRef = apiKey ? `${getSecretPrefix(user.id)}${provider}Key` : null;
  if (aiKeyRef) await secretStore.setSecret(aiKeyRef, apiKey);
  if (user.aiKeyRef && user.aiKeyRef !== aiKeyRef) await secretStore.deleteSecret(user.aiKeyRef);

  await database.write(async (transaction) => {
    await transaction.runStatement("UPDATE users SET aiProvider = ?, aiKeyRef = ?", [
      provider,
      aiKeyRef,
    ]);
    await setDeviceState(transaction, MODEL_KEY, model);
  });
}
