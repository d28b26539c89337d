import { useSyncExternalStore } from "react";

import { useServices } from "./services";

/** Tells whether the API is reachable. An unknown state counts as online. */
export function useIsOnline() {
  const { connectivity } = useServices();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
