import { getCalendars } from "expo-localization";

const MONDAY = 1;

export const locale = {
  getSettings() {
    const [calendar] = getCalendars();
    return {
      timeZone: calendar.timeZone ?? "UTC",
      uses24HourClock: calendar.uses24hourClock ?? true,
      // expo-localization numbers Sunday 1; the app numbers it 0.
      firstWeekday: calendar.firstWeekday ? calendar.firstWeekday - 1 : MONDAY,
    };
  },
};
