import { useState } from "react";

import { useAccount } from "../../context/account";
import { useServices } from "../../context/services";
import { showErrorToast, showToast } from "../../context/toast";
import { MIRROR_STATUS_KEY, SHOWS_DEVICE_EVENTS_KEY } from "../../storage/calendarSettings";
import { useDeviceState } from "../common/useDeviceState";
import { useCalendarPermission } from "./useCalendarPermission";

/** The device calendar's two switches. Turning one on asks for the permission. */
export function useCalendarSettings() {
  const { deviceCalendar } = useServices();
  const { calendarMirror } = useAccount();
  const { permission, requestPermission } = useCalendarPermission();
  const isMirroring = useDeviceState(MIRROR_STATUS_KEY).value === "on";
  const { value: showsEvents, setValue: saveShowsEvents } = useDeviceState(
    SHOWS_DEVICE_EVENTS_KEY,
    false,
  );
  const [wasDenied, setWasDenied] = useState(false);

  async function saveIsMirroring(isOn) {
    const isApplied = await calendarMirror.setEnabled(isOn);
    if (!isApplied) showToast({ message: "Your calendar couldn't be updated. We'll keep trying." });
  }

  async function changeSetting(saveSetting, isOn) {
    try {
      if (isOn && !(await requestPermission()).isGranted) setWasDenied(true);
      else await saveSetting(isOn);
    } catch (error) {
      showErrorToast(error);
    }
  }

  // The system's settings list the permission only once the app has asked for it.
  const canRequest = permission?.canAsk && !permission.isGranted;
  return {
    permission,
    isMirroring,
    showsEvents,
    isBlocked: permission?.isGranted === false && (wasDenied || isMirroring || showsEvents),
    setIsMirroring: (isOn) => changeSetting(saveIsMirroring, isOn),
    setShowsEvents: (isOn) => changeSetting(saveShowsEvents, isOn),
    changePermission: canRequest ? requestPermission : deviceCalendar.openSettings,
    openSettings: deviceCalendar.openSettings,
  };
}
