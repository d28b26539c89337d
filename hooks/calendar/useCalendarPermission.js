import { useServices } from "../../context/services";
import { usePermissionQuery } from "../common/usePermissionQuery";

/** The permission, rechecked on foreground. `permission` is undefined until it has been read. */
export function useCalendarPermission() {
  const { deviceCalendar } = useServices();
  const query = usePermissionQuery("calendar", () => deviceCalendar.getPermission());

  async function requestPermission() {
    const permission = await deviceCalendar.requestPermission();
    query.setPermission(permission);
    return permission;
  }

  return { permission: query.permission, requestPermission };
}
