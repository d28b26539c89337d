import { createStore } from "zustand/vanilla";

import { SYNC_DEBOUNCE_MS } from "../constants/timing";
import { getDeviceState, setDeviceState } from "../storage/deviceState";
import { getBackoffDelayMs } from "./backoff";
import { pullRemoteChanges } from "./pullChanges";
import { pushPendingChanges } from "./pushChanges";

const LAST_SYNC_TIME_KEY = "lastSyncTime";

/**
 * @typedef {object} SyncStatus
 * @property {boolean} isSyncing
 * @property {{direction: "push" | "pull", doneCount: number, totalCount: number | null} | null} progress
 * @property {string | null} lastSyncTime When a cycle last completed; null until the first pull has.
 * @property {number} failureCount The number of consecutive failed cycles.
 */

/** Runs one sync cycle at a time: on request, after a local write, and again after a failure. */
export async function createSyncEngine({ database, apiClient, debounceMs = SYNC_DEBOUNCE_MS }) {
  const lastSyncTime = await database.read((reader) => getDeviceState(reader, LAST_SYNC_TIME_KEY));
  /** @type {import("zustand").StoreApi<SyncStatus>} */
  const statusStore = createStore(() => ({
    isSyncing: false,
    progress: null,
    lastSyncTime,
    failureCount: 0,
  }));
  let runningSync = null;
  let isCycleRequested = false;
  let isStopped = false;
  let timeoutId;

  function scheduleSync(delayMs) {
    clearTimeout(timeoutId);
    if (!isStopped) timeoutId = setTimeout(requestSync, delayMs);
  }

  async function runCycle() {
    const context = {
      database,
      apiClient,
      onProgress: (progress) => statusStore.setState({ progress }),
    };
    await pushPendingChanges(context);
    await pullRemoteChanges(context);
    const now = new Date().toISOString();
    await database.write((transaction) => setDeviceState(transaction, LAST_SYNC_TIME_KEY, now));
    statusStore.setState({ lastSyncTime: now, failureCount: 0 });
  }

  async function runRequestedCycles() {
    statusStore.setState({ isSyncing: true });
    try {
      while (isCycleRequested && !isStopped) {
        isCycleRequested = false;
        await runCycle();
      }
      return true;
    } catch {
      const failureCount = statusStore.getState().failureCount + 1;
      statusStore.setState({ failureCount });
      scheduleSync(getBackoffDelayMs(failureCount));
      return false;
    } finally {
      runningSync = null;
      statusStore.setState({ isSyncing: false, progress: null });
    }
  }

  /** Resolves to whether a cycle that started after this call has completed. Never rejects. */
  async function requestSync() {
    if (isStopped) return false;
    clearTimeout(timeoutId);
    isCycleRequested = true;
    runningSync ??= runRequestedCycles();
    return runningSync;
  }

  const unsubscribeFromCommits = database.subscribeToCommits(({ hasLocalChanges }) => {
    if (hasLocalChanges) scheduleSync(debounceMs);
  });

  return {
    statusStore,
    requestSync,
    resetBackoff: () => statusStore.setState({ failureCount: 0 }),
    /** Schedules no further cycle. A running one fails at its next access to a closed database. */
    stop() {
      isStopped = true;
      clearTimeout(timeoutId);
      unsubscribeFromCommits();
    },
  };
}
