import { useAccount } from "../../context/account";
import { useServices } from "../../context/services";
import { showToast } from "../../context/toast";
import { usePermissionQuery } from "../common/usePermissionQuery";

/** The permission, rechecked on foreground. `permission` is undefined until it has been read. */
export function useNotificationPermission() {
  const { notifier } = useServices();
  const { notificationScheduler } = useAccount();
  const query = usePermissionQuery("notifications", () => notifier.getPermission());

  async function requestPermission() {
    const permission = await notifier.requestPermission();
    query.setPermission(permission);
    await notificationScheduler.rescheduleAll();
    return permission;
  }

  /** Shows the system's prompt if it still can be shown, and returns the permission. */
  async function requestIfUnasked() {
    const current = await notifier.getPermission();
    return !current.isGranted && current.canAsk ? requestPermission() : current;
  }

  /** Call it after saving an item that must notify. A denial is explained, and the item stays saved. */
  async function requestAfterSave() {
    const { isGranted } = await requestIfUnasked();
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
  return { permission: query.permission, settingsAction, requestIfUnasked, requestAfterSave };
}
