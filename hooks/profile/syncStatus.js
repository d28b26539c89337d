import { useMutation } from "@tanstack/react-query";

import { useAccount, useSyncStatus } from "../../context/account";
import { useClock } from "../../context/clock";
import { useIsOnline } from "../../context/connectivity";
import { showErrorToast, showToast } from "../../context/toast";
import { describeSync } from "../../domain/syncText";
import { useNow } from "../common/useNow";

export function useSyncSummary(counts) {
  const status = useSyncStatus((state) => state);
  return describeSync({
    status,
    counts,
    isOnline: useIsOnline(),
    now: useNow(),
    clock: useClock(),
  });
}

/** Returns the handler of "Sync now", which also retries what the server has rejected. */
export function useManualSync() {
  const { retryAll } = useAccount();
  const { mutate } = useMutation({
    mutationFn: retryAll,
    onError: showErrorToast,
    onSuccess(isSynced) {
      if (!isSynced) showToast({ message: "Couldn't sync. Everything is saved on this phone." });
    },
  });
  return () => mutate();
}
