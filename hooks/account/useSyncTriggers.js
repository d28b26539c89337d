import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

import { useAccount } from "../../context/account";
import { useIsOnline } from "../../context/connectivity";
import { useSessionManager } from "../../context/session";
import { useAppStateChange } from "../common/useAppStateChange";

/**
 * Syncs at launch, on reconnection, on foreground and on going to background, and keeps the live
 * connection open while the app is online and in the foreground.
 */
export function useSyncTriggers() {
  const { liveConnection, mediaStore, syncAll, syncEngine } = useAccount();
  const sessionManager = useSessionManager();
  const isOnline = useIsOnline();

  async function resumeSync() {
    if (isOnline && AppState.currentState !== "background") liveConnection.connect();
    try {
      if (!(await syncAll())) return;
      await sessionManager.refreshSession();
      await mediaStore.deleteAbandonedFiles();
      await mediaStore.deleteExpiredFiles();
    } catch (error) {
      console.info("Resuming sync failed:", error.message);
    }
  }

  function suspendSync() {
    liveConnection.disconnect();
    syncEngine.requestSync();
  }

  const handleOnline = useEffectEvent(() => resumeSync());
  useEffect(() => {
    if (!isOnline) return undefined;
    handleOnline();
    return liveConnection.disconnect;
  }, [isOnline, liveConnection]);

  useAppStateChange({ onForeground: resumeSync, onBackground: suspendSync });
}
