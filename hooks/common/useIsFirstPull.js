import { useSyncStatus } from "../../context/account";
import { useIsOnline } from "../../context/connectivity";

/** Until the first pull ends, an account may only look empty. */
export function useIsFirstPull() {
  const isOnline = useIsOnline();
  const hasNeverSynced = useSyncStatus(
    (status) => !status.lastSyncTime && status.failureCount === 0,
  );
  return hasNeverSynced && isOnline;
}
