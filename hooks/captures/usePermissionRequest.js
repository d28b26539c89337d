import { useEffect, useState } from "react";

import { useAppStateChange } from "../common/useAppStateChange";

/**
 * Asks for the permission of `service` (the camera or audio service) on mount, and rechecks a
 * denial on foreground. Returns whether it is granted, or null until the user has answered.
 */
export function usePermissionRequest(service) {
  const [isGranted, setIsGranted] = useState(null);

  useEffect(() => {
    service.requestPermission().then(setIsGranted, () => setIsGranted(false));
  }, [service]);

  useAppStateChange({
    async onForeground() {
      if (isGranted === false) setIsGranted(await service.hasPermission());
    },
  });

  return isGranted;
}
