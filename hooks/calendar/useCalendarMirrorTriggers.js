import { useEffect } from "react";

import { useAccount } from "../../context/account";
import { useClock } from "../../context/clock";
import { useAppStateChange } from "../common/useAppStateChange";

/** The mirrored range moves with the date, and the permission can change outside the app. */
export function useCalendarMirrorTriggers() {
  const { calendarMirror } = useAccount();
  const { today } = useClock();

  useEffect(() => {
    calendarMirror.requestUpdate();
  }, [calendarMirror, today]);
  useAppStateChange({ onForeground: calendarMirror.requestUpdate });
}
