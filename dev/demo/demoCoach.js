// The coach needs a key, and a key never syncs, so each device gives the demo account one.
import { saveAiSettings } from "../../storage/aiSettings";
import { createFakeAiProvider } from "../fakes/aiProvider";
import { isDemoAddress } from "./fillDemoAccount";

const DEMO_AI_SETTINGS = { provider: "anthropic", apiKey: "test-demo" };

/** Returns an `AiProvider` that answers the demo key itself, and passes any other to `aiProvider`. */
export function createDemoAiProvider(aiProvider) {
  const fakeProvider = createFakeAiProvider();
  return {
    generateText(request) {
      const provider = request.apiKey === DEMO_AI_SETTINGS.apiKey ? fakeProvider : aiProvider;
      return provider.generateText(request);
    },
  };
}

/** Saves the demo key after each sign-in to the demo account, once the coach has records to read. */
export function enableDemoCoach({ stateStore }, { secretStore }) {
  stateStore.subscribe(async ({ account }, previousState) => {
    const hasSignedIn = account && previousState.status === "signedOut";
    if (!hasSignedIn || !isDemoAddress(account.user.email)) return;
    await account.syncAll();
    await saveAiSettings({ database: account.database, secretStore }, DEMO_AI_SETTINGS);
  });
}
