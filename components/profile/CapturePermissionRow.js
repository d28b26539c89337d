import { useServices } from "../../context/services";
import { usePermissionQuery } from "../../hooks/captures/usePermissionQuery";
import { ListRow } from "../ui";

export function CapturePermissionRow({ serviceName, icon, label }) {
  const { openSettings } = useServices()[serviceName];
  const { data: isGranted, isSuccess } = usePermissionQuery(serviceName);

  return (
    <ListRow
      description={isGranted === false && "Asked the first time you use it"}
      icon={icon}
      label={label}
      onPress={openSettings}
      value={isSuccess && (isGranted ? "Allowed" : "Off")}
    />
  );
}
