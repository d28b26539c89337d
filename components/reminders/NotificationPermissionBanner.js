import BellOff from "lucide-react-native/icons/bell-off";

import { useNotificationPermission } from "../../hooks/notifications/useNotificationPermission";
import { Banner } from "../ui";

/** Renders nothing while notifications are allowed. */
export function NotificationPermissionBanner({
  message = "Notifications are off, so reminders won't ring.",
}) {
  const { permission, settingsAction } = useNotificationPermission();
  if (!permission || permission.isGranted) return null;
  return <Banner action={settingsAction} icon={BellOff} message={message} tone="harvest" />;
}
