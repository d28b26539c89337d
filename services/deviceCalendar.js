import { addDays } from "date-fns/addDays";
import * as Calendar from "expo-calendar";
import { Linking, Platform } from "react-native";

import { palettes } from "../design";
import { toInstant } from "../domain/dates";

// The title and the note identify the mirror, so it is found again after a reinstall.
const MIRROR_TITLE = "Heartwood time blocks";
const MIRROR_NOTE = "Copied from Heartwood. Change it there.";
// iOS searches at most four years at a time.
const MIRROR_SEARCH_DAY_COUNT = 700;

function toPermission({ granted, canAskAgain }) {
  return { isGranted: granted, canAsk: canAskAgain };
}

// Without the entity type, iOS also demands the Reminders permission.
function listCalendars() {
  return Calendar.getCalendars(Calendar.EntityTypes.EVENT);
}

async function findMirrorCalendar() {
  return (await listCalendars()).find((calendar) => calendar.title === MIRROR_TITLE);
}

function getIosCalendarFields() {
  // The default account can be an employer's, or one that refuses new calendars.
  const sources = Calendar.getSourcesSync();
  const source =
    sources.find(({ name }) => name === "iCloud") ?? sources.find(({ type }) => type === "local");
  return { entityType: Calendar.EntityTypes.EVENT, sourceId: source?.id };
}

function getAndroidCalendarFields() {
  return {
    name: MIRROR_TITLE,
    ownerAccount: "Heartwood",
    accessLevel: "owner",
    source: { name: "Heartwood", isLocalAccount: true },
    isVisible: true,
    isSynced: true,
  };
}

function createMirrorCalendar() {
  return Calendar.createCalendar({
    title: MIRROR_TITLE,
    color: palettes.light.calendarBlock,
    ...(Platform.OS === "ios" ? getIosCalendarFields() : getAndroidCalendarFields()),
  });
}

function listAllEvents(calendar) {
  const now = new Date();
  return calendar.listEvents(
    addDays(now, -MIRROR_SEARCH_DAY_COUNT),
    addDays(now, MIRROR_SEARCH_DAY_COUNT),
  );
}

/** Android lists no events of a calendar that the user has hidden. iOS has no `isVisible`. */
function isHidden(calendar) {
  return calendar.isVisible === false;
}

function isMirrored(nativeEvent) {
  return Boolean(nativeEvent.notes?.includes(MIRROR_NOTE));
}

/** iOS spells the status with two Ls, unlike Android and the library's `EventStatus`. */
function isCancelled({ status }) {
  return status === "canceled" || status === "cancelled";
}

function toEvent({ title, startDate, endDate }) {
  return {
    title: title || "Busy",
    start: new Date(startDate).toISOString(),
    end: new Date(endDate).toISOString(),
  };
}

function toShownEvent(nativeEvent, timeZone) {
  const event = toEvent(nativeEvent);
  // Android stores an all-day event between UTC midnights, and iOS between local ones.
  if (nativeEvent.allDay && Platform.OS === "android") {
    event.start = toInstant(event.start.slice(0, 10), "00:00", timeZone);
    event.end = toInstant(event.end.slice(0, 10), "00:00", timeZone);
  }
  // The occurrences of a series share one id.
  return { ...event, key: `${nativeEvent.id}:${event.start}`, isAllDay: nativeEvent.allDay };
}

export const deviceCalendar = {
  getPermission: async () => toPermission(await Calendar.getCalendarPermissions()),
  requestPermission: async () => toPermission(await Calendar.requestCalendarPermissions()),
  openSettings: () => Linking.openSettings(),

  /** Returns the phone's events other than mirrored ones, each `{key, title, start, end, isAllDay}`. */
  async listOtherEvents({ start, end, timeZone }) {
    const nativeEvents = await Calendar.listEvents(
      await listCalendars(),
      new Date(start),
      new Date(end),
    );
    return nativeEvents
      .filter((nativeEvent) => !isMirrored(nativeEvent) && !isCancelled(nativeEvent))
      .map((nativeEvent) => toShownEvent(nativeEvent, timeZone))
      .filter((event) => event.start < end && event.end > start);
  },

  /**
   * Creates the mirror calendar if needed, or resolves to null while it is hidden. Events that the
   * user added to it are never listed.
   */
  async openMirror() {
    const calendar = (await findMirrorCalendar()) ?? (await createMirrorCalendar());
    if (isHidden(calendar)) return null;
    return {
      async listEvents() {
        return (await listAllEvents(calendar))
          .filter(isMirrored)
          .map((nativeEvent) => ({ ...toEvent(nativeEvent), nativeEvent }));
      },
      createEvent: ({ title, start, end }, timeZone) =>
        calendar.createEvent({
          title,
          startDate: new Date(start),
          endDate: new Date(end),
          timeZone,
          notes: MIRROR_NOTE,
        }),
      deleteEvent: ({ nativeEvent }) => nativeEvent.delete(),
    };
  },

  /** Removes the mirrored events, and their calendar unless the user has added events to it. */
  async deleteMirror() {
    const calendar = await findMirrorCalendar();
    if (!calendar) return;
    if (isHidden(calendar)) await calendar.update({ isVisible: true });
    const nativeEvents = await listAllEvents(calendar);
    if (nativeEvents.every(isMirrored)) await calendar.delete();
    else for (const nativeEvent of nativeEvents.filter(isMirrored)) await nativeEvent.delete();
  },
};
