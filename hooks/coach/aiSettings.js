import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { useAccount } from "../../context/account";
import { requestConfirmation } from "../../context/dialog";
import { useServices } from "../../context/services";
import { useCloseSheet } from "../../context/sheets";
import { showErrorToast } from "../../context/toast";
import { AI_PROVIDERS, aiCredentialsSchema } from "../../domain/aiProviders";
import { AI_SETTINGS_TABLES, loadAiSettings, saveAiSettings } from "../../storage/aiSettings";
import { useSaveForm } from "../common/useSaveForm";

const KEY_SUFFIX_LENGTH = 4;
// A completion also exercises billing and the model name, which listing the models does not.
const TEST_REQUEST = { instructions: "Reply with OK.", prompt: "Test" };

const newKeySchema = aiCredentialsSchema.refine(({ apiKey }) => apiKey !== "", {
  path: ["apiKey"],
  message: "Paste your key.",
});

function useStores() {
  return { database: useAccount().database, secretStore: useServices().secretStore };
}

/** Returns `{provider, model, keySuffix}`, or undefined while it loads. The key is never cached. */
export function useAiSettings() {
  const stores = useStores();
  return useQuery({
    queryKey: ["aiSettings"],
    meta: { tables: AI_SETTINGS_TABLES },
    async queryFn() {
      const { apiKey, ...settings } = await loadAiSettings(stores);
      return { ...settings, keySuffix: apiKey?.slice(-KEY_SUFFIX_LENGTH) ?? null };
    },
  }).data;
}

/** `testKey(values)` tests the saved settings, with any typed `apiKey` and `model` in their place. */
export function useKeyTest() {
  const { aiProvider } = useServices();
  const stores = useStores();
  const [result, setResult] = useState(null);

  async function testKey(values = {}) {
    setResult({ status: "pending", message: "Testing…" });
    try {
      const saved = await loadAiSettings(stores);
      const apiKey = values.apiKey || saved.apiKey;
      await aiProvider.generateText({ ...saved, ...values, apiKey, ...TEST_REQUEST });
      setResult({ status: "success", message: "Key works" });
    } catch (error) {
      setResult({ status: "error", message: error.userMessage ?? "Couldn't test the key." });
    }
  }
  return { result, testKey, clearResult: () => setResult(null) };
}

/** Returns a function that selects a provider with no key, after confirming the loss of a saved one. */
export function useProviderReset(settings) {
  const stores = useStores();
  return async function resetProvider(provider) {
    const isConfirmed =
      !settings.keySuffix ||
      (await requestConfirmation({
        title: `Remove your ${AI_PROVIDERS[settings.provider].label} key?`,
        message: "It's deleted from this phone. The coach is off until you add a key.",
        confirmLabel: "Remove",
        isDestructive: true,
      }));
    if (isConfirmed) await saveAiSettings(stores, { provider }).catch(showErrorToast);
  };
}

/** An empty `apiKey` keeps the saved key. */
export function useAiKeyForm({ provider, model, keySuffix }) {
  const stores = useStores();
  const closeSheet = useCloseSheet();
  return useSaveForm({
    schema: keySuffix ? aiCredentialsSchema : newKeySchema,
    defaultValues: { apiKey: "", model },
    // The key belongs in the secret store only.
    keepsDraft: false,
    async onSave(values) {
      const apiKey = values.apiKey || (await loadAiSettings(stores)).apiKey;
      await saveAiSettings(stores, { provider, apiKey, model: values.model });
      closeSheet();
    },
  });
}
