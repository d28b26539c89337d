import { createStore } from "zustand/vanilla";

import { SYNC_DEBOUNCE_MS } from "../constants/timing";
import { getDeviceState, setDeviceState } from "../storage/deviceState";
import { pullRemoteChanges } from "./pullChanges";
import { pushPendingChanges } from "./pushChanges";
import { createTaskRunner } from "./taskRunner";

const LAST_SYNC_TIME_KEY = "lastSyncTime";

/**
 * @typedef {object} SyncStatus
 * @property {boolean} isSyncing
 * @property {{direction: "push" | "pull", doneCount: number, totalCount: number | null} | null} progress
 * @property {string | null} lastSyncTime When a cycle last completed; null until the first pull has.
 * @property {number} failureCount The number of consecutive failed cycles.
 */

/** Runs one sync cycle at a time: on request, after a local write, and again after a failure. */
export async function createSyncEngine({
  database,
  apiClient,
  onSynced,
  debounceMs = SYNC_DEBOUNCE_MS,
}) {
  const lastSyncTime = await database.read((reader) => getDeviceState(reader, LAST_SYNC_TIME_KEY));
  /** @type {import("zustand").StoreApi<SyncStatus>} */
  const statusStore = createStore(() => ({
    isSyncing: false,
    progress: null,
    lastSyncTime,
    failureCount: 0,
  }));
  let syncedCursor = null;

  async function runCycle() {
    const context = {
      database,
      apiClient,
      onProgress: (progress) => statusStore.setState({ progress }),
    };
    const pushedCursor = await pushPendingChanges(context);
    syncedCursor = pushedCursor ?? (await pullRemoteChanges(context));
    const now = new Date().toISOString();
    await database.write((transaction) => setDeviceState(transaction, LAST_SYNC_TIME_KEY, now));
    statusStore.setState({ lastSyncTime: now, progress: null });
    onSynced?.();
  }

  const runner = createTaskRunner({
    taskName: "Sync",
    runTask: runCycle,
    onChange: ({ isRunning, failureCount }) =>
      statusStore.setState({ isSyncing: isRunning, failureCount, progress: null }),
  });
  const unsubscribeFromCommits = database.subscribeToCommits(({ hasLocalChanges }) => {
    if (hasLocalChanges) runner.scheduleRun(debounceMs);
  });

  return {
    statusStore,
    requestSync: runner.requestRun,
    resetBackoff: runner.resetBackoff,

    /** Syncs unless this device is at `cursor`, as it is after its own push. */
    async syncToCursor(cursor) {
      await runner.waitUntilIdle();
      if (cursor !== syncedCursor) await runner.requestRun();
    },

    stop() {
      runner.stop();
      unsubscribeFromCommits();
    },
  };
}
