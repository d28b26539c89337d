import { withTimeout } from "es-toolkit/promise/withTimeout";
import { useState } from "react";

import { useAccount } from "../../context/account";
import { useIsOnline } from "../../context/connectivity";
import { requestConfirmation } from "../../context/dialog";
import { useSessionManager } from "../../context/session";
import { showErrorToast } from "../../context/toast";
import { describeSignOut } from "../../domain/syncText";
import { countUnsyncedItems } from "../../storage/unsyncedItems";

const FINAL_SYNC_TIMEOUT_MS = 15_000;

/** Syncs, says what will happen to this phone's data, and signs out if the user confirms. */
export function useSignOut() {
  const { database, syncAll } = useAccount();
  const sessionManager = useSessionManager();
  const isOnline = useIsOnline();
  const [busyMessage, setBusyMessage] = useState(null);

  async function confirmSignOut() {
    setBusyMessage("Syncing first…");
    // Whatever has not synced by the timeout is counted and kept.
    if (isOnline) await withTimeout(syncAll, FINAL_SYNC_TIMEOUT_MS).catch(() => {});
    const { totalCount } = await database.read(countUnsyncedItems);
    setBusyMessage(null);
    return requestConfirmation({
      title: "Sign out?",
      message: describeSignOut(totalCount),
      confirmLabel: "Sign out",
    });
  }

  async function signOut() {
    try {
      if (!(await confirmSignOut())) return;
      setBusyMessage("Signing out…");
      await sessionManager.signOut();
    } catch (error) {
      setBusyMessage(null);
      showErrorToast(error);
    }
  }

  return { signOut, busyMessage };
}
