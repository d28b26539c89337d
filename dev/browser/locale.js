export const locale = {
  getSettings() {
    const options = new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions();
    const firstDay = new Intl.Locale(options.locale).getWeekInfo?.().firstDay ?? 1;
    return {
      timeZone: options.timeZone,
      uses24HourClock: !options.hour12,
      firstWeekday: firstDay % 7,
    };
  },
};
