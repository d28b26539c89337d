import { router } from "expo-router";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import BellRing from "lucide-react-native/icons/bell-ring";
import Camera from "lucide-react-native/icons/camera";
import Mic from "lucide-react-native/icons/mic";

import { ITEM_ICONS } from "../../constants/itemIcons";
import { useServices } from "../../context/services";
import { useNotificationPermission } from "../../hooks/notifications/useNotificationPermission";
import { ListGroup, ListRow } from "../ui";
import { CapturePermissionRow } from "./CapturePermissionRow";

export function PermissionsSection() {
  const { notifier } = useServices();
  const { permission, settingsAction } = useNotificationPermission();

  return (
    <ListGroup title="Reminders and permissions">
      <ListRow
        icon={ITEM_ICONS.reminder}
        label="Reminders"
        onPress={() => router.navigate("/reminders")}
      />
      <ListRow
        icon={BellRing}
        label="Notifications"
        onPress={settingsAction.onPress}
        value={permission && (permission.isGranted ? "Allowed" : "Off")}
      />
      {notifier.hasExactAlarmSetting && (
        <ListRow
          description="Allow them, or reminders can ring up to an hour late"
          icon={AlarmClock}
          label="Exact alarms"
          onPress={notifier.openExactAlarmSettings}
        />
      )}
      <CapturePermissionRow icon={Camera} label="Camera" serviceName="camera" />
      <CapturePermissionRow icon={Mic} label="Microphone" serviceName="audio" />
    </ListGroup>
  );
}
