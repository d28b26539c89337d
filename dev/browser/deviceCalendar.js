import { createDemoBuilder } from "../demo/demoBuilder";
import { createMemoryCalendar } from "../fakes/memoryCalendar";

const PERMISSION_KEY = "calendarPermission";

function storePermission(isGranted) {
  localStorage.setItem(PERMISSION_KEY, isGranted ? "granted" : "denied");
  return isGranted;
}

function buildSampleEvents() {
  const { getInstant } = createDemoBuilder();
  return [
    { title: "Dentist", start: getInstant(0, "13:00"), end: getInstant(0, "13:45") },
    { title: "Department seminar", start: getInstant(2, "15:00"), end: getInstant(2, "16:30") },
    {
      title: "Recycling day",
      start: getInstant(1, "00:00"),
      end: getInstant(2, "00:00"),
      isAllDay: true,
    },
  ].map((event) => ({ key: event.title, isAllDay: false, ...event }));
}

/** The permission prompt is granted, unless `localStorage.calendarPermission` is "denied". */
export function createDeviceCalendar() {
  const storedPermission = localStorage.getItem(PERMISSION_KEY);
  const calendar = createMemoryCalendar({
    permission: { isGranted: storedPermission === "granted", canAsk: storedPermission === null },
    answerPrompt: () => storePermission(localStorage.getItem(PERMISSION_KEY) !== "denied"),
    otherEvents: buildSampleEvents(),
  });

  return {
    ...calendar,
    async openSettings() {
      const isGranted = storePermission(window.confirm("System settings: allow calendar access?"));
      calendar.permission = { isGranted, canAsk: false };
      document.dispatchEvent(new Event("visibilitychange"));
    },
  };
}
