import { millisecondsInMinute } from "date-fns/constants";
import { useEffect, useState } from "react";

import { useAppStateChange } from "./useAppStateChange";

/** Returns the current instant, renewed at each full `intervalMs` and on foreground. */
export function useNow(intervalMs = millisecondsInMinute) {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timeoutId = setTimeout(() => setNow(new Date()), intervalMs - (Date.now() % intervalMs));
    return () => clearTimeout(timeoutId);
  }, [intervalMs, now]);
  useAppStateChange({ onForeground: () => setNow(new Date()) });

  return now.toISOString();
}
