import { useQuery } from "@tanstack/react-query";

import { useClock } from "../../context/clock";
import { useServices } from "../../context/services";
import { getRangeBounds } from "../../domain/calendar/recurrence";
import { SHOWS_DEVICE_EVENTS_KEY } from "../../storage/calendarSettings";
import { useAppStateChange } from "../common/useAppStateChange";
import { useDeviceState } from "../common/useDeviceState";
import { useCalendarPermission } from "./useCalendarPermission";

const NO_EVENTS = [];

/**
 * Returns the phone's events on `dayCount` days, each `{key, title, start, end, isAllDay}`, or none
 * while "Show my events" is off. They are held in memory only.
 */
export function useDeviceEvents({ startDate, dayCount }) {
  const { deviceCalendar } = useServices();
  const { timeZone } = useClock();
  const { permission } = useCalendarPermission();
  const { value: showsEvents } = useDeviceState(SHOWS_DEVICE_EVENTS_KEY, false);
  const isEnabled = showsEvents && Boolean(permission?.isGranted);

  const query = useQuery({
    queryKey: ["deviceEvents", startDate, dayCount, timeZone],
    queryFn: () =>
      deviceCalendar.listOtherEvents({
        ...getRangeBounds({ startDate, dayCount, timeZone }),
        timeZone,
      }),
    enabled: isEnabled,
    staleTime: 0,
  });
  useAppStateChange({ onForeground: () => isEnabled && query.refetch() });

  return (isEnabled && query.data) || NO_EVENTS;
}
