import { useQuery, useQueryClient } from "@tanstack/react-query";

import { useAccount } from "../../context/account";
import { useServices } from "../../context/services";
import { showToast } from "../../context/toast";
import { useAppStateChange } from "../common/useAppStateChange";

const QUERY_KEY = ["notificationPermission"];

/** The permission, rechecked on foreground. `permission` is undefined until it has been read. */
export function useNotificationPermission() {
  const { notifier } = useServices();
  const { notificationScheduler } = useAccount();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifier.getPermission(),
    staleTime: 0,
  });
  useAppStateChange({ onForeground: query.refetch });

  async function requestPermission() {
    const permission = await notifier.requestPermission();
    queryClient.setQueryData(QUERY_KEY, permission);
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

  const canRequest = Boolean(query.data?.canAsk) && !query.data.isGranted;
  const settingsAction = canRequest
    ? { label: "Turn on", onPress: requestPermission }
    : { label: "Open settings", onPress: notifier.openSettings };
  return { permission: query.data, settingsAction, requestIfUnasked, requestAfterSave };
}
