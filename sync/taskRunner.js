import { getRetryAfterMs } from "../api/apiClient";
import { getBackoffDelayMs } from "./backoff";

/**
 * Runs one `runTask()` at a time, and retries a failed one with backoff.
 * `onChange` receives `{isRunning, failureCount}`.
 */
export function createTaskRunner({ taskName, runTask, onChange }) {
  let currentRun = null;
  let isRunRequested = false;
  let isStopped = false;
  let failureCount = 0;
  /** @type {"backoff" | "retryAfter" | null} Why the scheduled run must not start earlier. */
  let waitReason = null;
  let timeoutId;

  function setRunTimeout(delayMs) {
    clearTimeout(timeoutId);
    if (!isStopped) timeoutId = setTimeout(startRun, delayMs);
  }

  function scheduleRetry(error) {
    failureCount += 1;
    if (!isStopped) console.info(`${taskName} failed (attempt ${failureCount}):`, error.message);
    const retryAfterMs = getRetryAfterMs(error);
    waitReason = retryAfterMs > 0 ? "retryAfter" : "backoff";
    setRunTimeout(Math.max(retryAfterMs, getBackoffDelayMs(failureCount)));
  }

  async function runWhileRequested() {
    onChange?.({ isRunning: true, failureCount });
    try {
      while (isRunRequested && !isStopped) {
        isRunRequested = false;
        await runTask();
        failureCount = 0;
      }
      return !isRunRequested;
    } catch (error) {
      scheduleRetry(error);
      return false;
    } finally {
      currentRun = null;
      onChange?.({ isRunning: false, failureCount });
    }
  }

  function startRun() {
    clearTimeout(timeoutId);
    waitReason = null;
    isRunRequested = true;
    currentRun ??= runWhileRequested();
    return currentRun;
  }

  return {
    /** Resolves to whether a run that started after this call has completed. Never rejects. */
    async requestRun() {
      return isStopped || waitReason === "retryAfter" ? false : startRun();
    },
    /** Replaces an earlier schedule, but not the wait after a failure. */
    scheduleRun(delayMs) {
      if (!waitReason) setRunTimeout(delayMs);
    },
    waitUntilIdle: async () => currentRun,
    isStopped: () => isStopped,
    resetBackoff() {
      failureCount = 0;
    },
    /** Starts no further run. A running one fails at its next access to a closed database. */
    stop() {
      isStopped = true;
      clearTimeout(timeoutId);
    },
  };
}
