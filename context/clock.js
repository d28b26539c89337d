import { isEqual } from "es-toolkit/predicate/isEqual";
import { createContext, use, useEffect, useState } from "react";
import { AppState } from "react-native";

import { addLocalDays, toInstant, toLocalDate } from "../domain/dates";
import { useServices } from "./services";

const ClockContext = createContext(null);

function readClock(locale) {
  const settings = locale.getSettings();
  return { ...settings, today: toLocalDate(Date.now(), settings.timeZone) };
}

/** Rereads the date and the phone's settings at midnight and on foreground. */
export function ClockProvider({ children }) {
  const { locale } = useServices();
  const [clock, setClock] = useState(() => readClock(locale));

  useEffect(() => {
    let timeoutId;
    function refreshClock() {
      const nextClock = readClock(locale);
      setClock((current) => (isEqual(current, nextClock) ? current : nextClock));
      const midnight = toInstant(addLocalDays(nextClock.today, 1), "00:00", nextClock.timeZone);
      clearTimeout(timeoutId);
      timeoutId = setTimeout(refreshClock, Date.parse(midnight) - Date.now());
    }

    refreshClock();
    const subscription = AppState.addEventListener("change", refreshClock);
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [locale]);

  return <ClockContext value={clock}>{children}</ClockContext>;
}

/** @returns {{today: string, timeZone: string, uses24HourClock: boolean, firstWeekday: number}} */
export function useClock() {
  return use(ClockContext);
}
