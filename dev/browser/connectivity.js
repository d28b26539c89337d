import { createStore } from "zustand/vanilla";

const POLL_INTERVAL_MS = 5000;

/** NetInfo's web build misses the `online` event in Chromium, so this polls `/health` itself. */
export function createConnectivity(apiUrl) {
  const store = createStore(() => navigator.onLine);

  async function checkReachability() {
    const response = await fetch(`${apiUrl}/health`, { method: "HEAD" }).catch(() => null);
    store.setState(navigator.onLine && response?.status === 204);
  }

  window.addEventListener("online", checkReachability);
  window.addEventListener("offline", () => store.setState(false));
  setInterval(checkReachability, POLL_INTERVAL_MS);
  checkReachability();
  return { isOnline: store.getState, subscribe: store.subscribe };
}
