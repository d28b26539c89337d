import { useEffect } from "react";

import { useAccount } from "../../context/account";
import { useIsOnline } from "../../context/connectivity";
import { useAppStateChange } from "../common/useAppStateChange";

/** Syncs at launch, on reconnection, on foreground and on going to background. */
export function useSyncTriggers() {
  const { syncEngine } = useAccount();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    syncEngine.resetBackoff();
    syncEngine.requestSync();
  }, [isOnline, syncEngine]);

  useAppStateChange({ onForeground: syncEngine.requestSync, onBackground: syncEngine.requestSync });
}
