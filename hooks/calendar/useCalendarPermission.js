import { useQuery, useQueryClient } from "@tanstack/react-query";

import { useServices } from "../../context/services";
import { useAppStateChange } from "../common/useAppStateChange";

const QUERY_KEY = ["calendarPermission"];

/** The permission, rechecked on foreground. `permission` is undefined until it has been read. */
export function useCalendarPermission() {
  const { deviceCalendar } = useServices();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => deviceCalendar.getPermission(),
    staleTime: 0,
  });
  useAppStateChange({ onForeground: query.refetch });

  async function requestPermission() {
    const permission = await deviceCalendar.requestPermission();
    queryClient.setQueryData(QUERY_KEY, permission);
    return permission;
  }

  return { permission: query.data, requestPermission };
}
