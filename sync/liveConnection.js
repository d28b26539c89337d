import { getBackoffDelayMs } from "./backoff";

// The server sends a message every 25 seconds. Without a timeout, a dead link looks open forever.
const IDLE_TIMEOUT_MS = 60_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/** Syncs when the server announces a change, and reconnects with backoff. */
export function createLiveConnection({ apiClient, syncEngine }) {
  let socket = null;
  let failureCount = 0;
  let isStopped = false;
  let timeoutId;

  function replaceTimeout(callback, delayMs) {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(callback, delayMs);
  }

  function closeSocket() {
    clearTimeout(timeoutId);
    if (!socket) return;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    socket = null;
  }

  function scheduleReconnection() {
    closeSocket();
    failureCount += 1;
    replaceTimeout(openSocket, getBackoffDelayMs(failureCount));
  }

  function handleMessage({ data }) {
    failureCount = 0;
    replaceTimeout(scheduleReconnection, IDLE_TIMEOUT_MS);
    syncEngine.syncToCursor(JSON.parse(data).lastSyncAt);
  }

  function handleClose({ code }) {
    scheduleReconnection();
    // That cycle gets the 401 response, which ends the session.
    if (code === UNAUTHORIZED_CLOSE_CODE) syncEngine.requestSync();
  }

  function openSocket() {
    if (socket || isStopped) return;
    socket = apiClient.openLiveSocket();
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    // A close event follows every error.
    socket.onerror = () => {};
    replaceTimeout(scheduleReconnection, IDLE_TIMEOUT_MS);
  }

  return {
    connect: openSocket,
    disconnect: closeSocket,
    stop() {
      isStopped = true;
      closeSocket();
    },
  };
}
