import { getCalendars } from "expo-localization";

import { resolveTimeZone } from "../domain/dates";

const MONDAY = 1;

export const locale = {
  getSettings() {
    const [calendar] = getCalendars();
    // Hermes on iOS rejects some zone names until it has resolved the system's own.
    const runtimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
    return {
      timeZone: resolveTimeZone(calendar.timeZone, runtimeZone),
      uses24HourClock: calendar.uses24hourClock ?? true,
      // expo-localization numbers Sunday 1; the app numbers it 0.
      firstWeekday: calendar.firstWeekday ? calendar.firstWeekday - 1 : MONDAY,
    };
  },
};
