import { chunk } from "es-toolkit/array/chunk";

import { createApiClient, createSession } from "../../api/apiClient";
import { buildDemoRecords } from "./buildDemoRecords";
import { uploadDemoMedia } from "./uploadDemoMedia";

const BATCH_SIZE = 1000;

/** Tests use `demo+<suffix>@example.com` to get a demo account of their own. */
export function isDemoAddress(email) {
  return /^demo(\+[^@]*)?@example\.com$/.test(email);
}

/** Pushes the demo records through the API, unless the account already has some. */
export async function fillDemoAccount(apiUrl, idToken) {
  const { sessionToken } = await createSession(apiUrl, idToken);
  const apiClient = createApiClient({ apiUrl, sessionToken, onUnauthorized() {} });
  const firstPage = await apiClient.pullChanges(null);
  if (Object.keys(firstPage.records).length > 0) return;

  await uploadDemoMedia(apiUrl, sessionToken);
  for (const [collection, records] of Object.entries(buildDemoRecords())) {
    for (const batch of chunk(records, BATCH_SIZE)) {
      const { rejectedRecords } = await apiClient.pushChanges({
        deviceId: "demo",
        records: { [collection]: batch },
      });
      if (rejectedRecords.length > 0)
        throw new Error(`Demo records were rejected: ${JSON.stringify(rejectedRecords)}`);
    }
  }
}
