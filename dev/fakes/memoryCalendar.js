/**
 * A device calendar in memory. `answerPrompt` returns whether the user grants the permission, and
 * `mirroredEvents` is null while the mirror calendar does not exist.
 */
export function createMemoryCalendar({
  permission = { isGranted: false, canAsk: true },
  answerPrompt = () => true,
  otherEvents = [],
} = {}) {
  function assertPermission() {
    if (!calendar.permission.isGranted) throw new Error("The calendar permission is not granted");
  }

  const calendar = {
    permission,
    answerPrompt,
    otherEvents,
    mirroredEvents: null,

    getPermission: async () => calendar.permission,
    async requestPermission() {
      if (calendar.permission.canAsk)
        calendar.permission = { isGranted: calendar.answerPrompt(), canAsk: false };
      return calendar.permission;
    },
    async openSettings() {},

    async listOtherEvents({ start, end }) {
      assertPermission();
      return calendar.otherEvents.filter((event) => event.start < end && event.end > start);
    },
    async openMirror() {
      assertPermission();
      calendar.mirroredEvents ??= [];
      return {
        listEvents: async () => [...calendar.mirroredEvents],
        createEvent: async (event) => calendar.mirroredEvents.push(event),
        async deleteEvent(event) {
          calendar.mirroredEvents = calendar.mirroredEvents.filter((other) => other !== event);
        },
      };
    },
    async deleteMirror() {
      assertPermission();
      calendar.mirroredEvents = null;
    },
  };
  return calendar;
}
