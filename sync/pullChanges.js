import { sumBy } from "es-toolkit/math/sumBy";

import { applyPulledPage } from "../storage/remoteChanges";
import { getUser } from "../storage/users";

const PAGES_PER_CHECKPOINT = 8;

/**
 * The next page downloads while this one is stored. Each step starts only when the database is idle,
 * so a local write and the reads that show it wait for one step at most.
 */
async function pullPages({ database, apiClient, onProgress }, runCheckpoint) {
  let { lastSyncAt } = await database.read(getUser);
  let doneCount = 0;

  async function storePage(page, pageNumber) {
    await database.waitUntilIdle();
    await database.write((transaction) => applyPulledPage(transaction, page));
    if (pageNumber % PAGES_PER_CHECKPOINT > 0) return;
    await database.waitUntilIdle();
    await runCheckpoint();
  }

  let page = await apiClient.pullChanges(lastSyncAt);
  for (let pageNumber = 1; page; pageNumber += 1) {
    const [nextPage] = await Promise.all([
      page.hasMore ? apiClient.pullChanges(page.lastSyncAt) : null,
      storePage(page, pageNumber),
    ]);
    doneCount += sumBy(Object.values(page.records ?? {}), (records) => records.length);
    onProgress?.({ direction: "pull", doneCount, totalCount: null });
    lastSyncAt = page.lastSyncAt;
    page = nextPage;
  }
  return lastSyncAt;
}

/** Pulls every page after the stored cursor, and resolves to the new cursor. */
export function pullRemoteChanges(context) {
  return context.database.runWithManualCheckpoints((runCheckpoint) =>
    pullPages(context, runCheckpoint),
  );
}
