import { useSyncStatus } from "../../context/account";
import { useIsOnline } from "../../context/connectivity";
import { Skeleton } from "./Skeleton";
import { StateMessage } from "./StateMessage";

/** A `StateMessage` for an empty list. Until the first pull ends, the list may only look empty. */
export function EmptyState(messageProps) {
  const isOnline = useIsOnline();
  const isFirstPull = useSyncStatus((status) => !status.lastSyncTime && status.failureCount === 0);
  if (isFirstPull && isOnline) return <Skeleton message="Bringing your forest over…" />;
  return <StateMessage {...messageProps} />;
}
