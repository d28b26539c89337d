import { useCallback } from "react";

import { useAccount } from "../../context/account";
import { useServices } from "../../context/services";
import { showToast } from "../../context/toast";
import { usePermissionQuery, useSetPermission } from "../common/usePermissionQuery";

const PERMISSION_NAME = "notifications";

/** Returns a stable function that shows the system's prompt if it still can, and returns the permission. */
export function useNotificationPrompt() {
  const { notifier } = useServices();
  const { notificationScheduler } = useAccount();
  const setPermission = useSetPermission(PERMISSION_NAME);

  return useCallback(async () => {
    const current = await notifier.getPermission();
    if (current.isGranted || !current.canAsk) return current;
    const permission = await notifier.requestPermission();
    setPermission(permission);
    await notificationScheduler.rescheduleAll();
    return permission;
  }, [notificationScheduler, notifier, setPermission]);
}

/** The permission, rechecked on foreground. `permission` is undefined until it has been read. */
export function useNotificationPermission() {
  const { notifier } = useServices();
  const query = usePermissionQuery(PERMISSION_NAME, () => notifier.getPermission());
  const requestPermission = useNotificationPrompt();

  /** Call it after saving an item that must notify. A denial is explained, and the item stays saved. */
  async function requestAfterSave() {
    const { isGranted } = await requestPermission();
    if (isGranted) return;
    showToast({
      message: "Saved. Notifications are off, so it won't ring.",
      action: { label: "Open settings", onPress: notifier.openSettings },
    });
  }

  const canRequest = Boolean(query.permission?.canAsk) && !query.permission.isGranted;
  const settingsAction = canRequest
    ? { label: "Turn on", onPress: requestPermission }
    : { label: "Open settings", onPress: notifier.openSettings };
  return { permission: query.permission, settingsAction, requestPermission, requestAfterSave };
}
