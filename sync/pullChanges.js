import { sumBy } from "es-toolkit/math/sumBy";

import { applyPulledPage } from "../storage/remoteChanges";
import { getUser } from "../storage/users";

async function storePage(database, page) {
  // A local write queues the reads that show it when it commits. They must run before this page.
  await database.waitForQueuedOperations();
  await database.write((transaction) => applyPulledPage(transaction, page));
}

/**
 * Pulls every page after the stored cursor, and resolves to the new cursor.
 * The next page downloads while this one is stored.
 */
export async function pullRemoteChanges({ database, apiClient, onProgress }) {
  let { lastSyncAt } = await database.read(getUser);
  let doneCount = 0;

  let page = await apiClient.pullChanges(lastSyncAt);
  while (page) {
    const [nextPage] = await Promise.all([
      page.hasMore ? apiClient.pullChanges(page.lastSyncAt) : null,
      storePage(database, page),
    ]);
    doneCount += sumBy(Object.values(page.records ?? {}), (records) => records.length);
    onProgress?.({ direction: "pull", doneCount, totalCount: null });
    lastSyncAt = page.lastSyncAt;
    page = nextPage;
  }
  return lastSyncAt;
}
