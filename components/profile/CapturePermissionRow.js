import { useServices } from "../../context/services";
import { usePermissionQuery } from "../../hooks/common/usePermissionQuery";
import { ListRow } from "../ui";

export function CapturePermissionRow({ serviceName, icon, label }) {
  const service = useServices()[serviceName];
  const { permission: isGranted } = usePermissionQuery(serviceName, () => service.hasPermission());

  return (
    <ListRow
      description={isGranted === false && "Asked the first time you use it"}
      icon={icon}
      label={label}
      onPress={service.openSettings}
      value={isGranted !== undefined && (isGranted ? "Allowed" : "Off")}
    />
  );
}
