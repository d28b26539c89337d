import * as Calendar from "expo-calendar";
import { Platform } from "react-native";

import { deviceCalendar } from "../../services/deviceCalendar";

// The mock has only the object API: the `*Async` functions throw when imported from the root.
jest.mock("expo-calendar", () => ({
  EntityTypes: { EVENT: "event" },
  createCalendar: jest.fn(),
  getCalendars: jest.fn(),
  getSourcesSync: jest.fn(),
  listEvents: jest.fn(),
  requestCalendarPermissions: jest.fn(),
}));

const EVENT = {
  title: "Write",
  start: "2027-01-12T14:00:00.000Z",
  end: "2027-01-12T15:00:00.000Z",
};
const NEW_YORK_DAY = {
  start: "2027-01-12T05:00:00.000Z",
  end: "2027-01-13T05:00:00.000Z",
  timeZone: "America/New_York",
};
const MIRROR_NOTE = "Copied from Heartwood. Change it there.";

function buildNativeEvent(fields) {
  return {
    id: "1",
    title: "Write",
    startDate: EVENT.start,
    endDate: EVENT.end,
    allDay: false,
    delete: jest.fn(),
    ...fields,
  };
}

function mockMirrorCalendar(nativeEvents = []) {
  const calendar = {
    title: "Heartwood time blocks",
    listEvents: async () => nativeEvents,
    createEvent: jest.fn(),
    delete: jest.fn(),
  };
  Calendar.getCalendars.mockResolvedValue([{ title: "Heartwood" }, calendar]);
  return calendar;
}

function mockHiddenMirrorCalendar(nativeEvents) {
  const calendar = mockMirrorCalendar();
  return Object.assign(calendar, {
    isVisible: false,
    listEvents: async () => (calendar.isVisible ? nativeEvents : []),
    update: async (fields) => Object.assign(calendar, fields),
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, "OS", "ios");
  Calendar.getCalendars.mockResolvedValue([]);
  Calendar.createCalendar.mockImplementation(async (fields) => fields);
});

test("the permission request is not write-only", async () => {
  Calendar.requestCalendarPermissions.mockResolvedValue({ granted: true, canAskAgain: true });

  await deviceCalendar.requestPermission();

  expect(Calendar.requestCalendarPermissions).toHaveBeenCalledWith();
});

test("calendars are listed by entity type, which needs no Reminders permission", async () => {
  await deviceCalendar.deleteMirror();

  expect(Calendar.getCalendars).toHaveBeenCalledWith("event");
});

test("iOS creates the calendar in iCloud, not in a work account", async () => {
  Calendar.getSourcesSync.mockReturnValue([
    { id: "work", name: "Work", type: "exchange" },
    { id: "cloud", name: "iCloud", type: "caldav" },
  ]);

  await deviceCalendar.openMirror();

  expect(Calendar.createCalendar.mock.calls).toMatchObject([
    [{ entityType: "event", sourceId: "cloud" }],
  ]);
});

test("Android creates a visible calendar in a local account", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  Calendar.getSourcesSync.mockImplementation(() => {
    throw new Error("getSourcesSync is not available on Android");
  });

  await deviceCalendar.openMirror();

  expect(Calendar.createCalendar.mock.calls).toMatchObject([
    [
      {
        name: "Heartwood time blocks",
        ownerAccount: "Heartwood",
        accessLevel: "owner",
        isVisible: true,
        source: { name: "Heartwood", isLocalAccount: true },
      },
    ],
  ]);
});

test("an event goes into the existing calendar, without a recurrence rule", async () => {
  const calendar = mockMirrorCalendar();
  const mirror = await deviceCalendar.openMirror();

  await mirror.createEvent(EVENT, "Europe/Berlin");

  expect(calendar.createEvent).toHaveBeenCalledWith({
    title: "Write",
    startDate: new Date(EVENT.start),
    endDate: new Date(EVENT.end),
    timeZone: "Europe/Berlin",
    notes: MIRROR_NOTE,
  });
});

test("the mirror lists only its own events", async () => {
  mockMirrorCalendar([
    buildNativeEvent({ notes: MIRROR_NOTE }),
    buildNativeEvent({ title: "Dentist" }),
  ]);
  const mirror = await deviceCalendar.openMirror();

  expect(await mirror.listEvents()).toMatchObject([EVENT]);
});

test("deleting the mirror deletes its calendar", async () => {
  const calendar = mockMirrorCalendar([buildNativeEvent({ notes: MIRROR_NOTE })]);

  await deviceCalendar.deleteMirror();

  expect(calendar.delete).toHaveBeenCalledTimes(1);
});

test("deleting the mirror keeps an event that the user added, and its calendar", async () => {
  const [mirroredEvent, userEvent] = [buildNativeEvent({ notes: MIRROR_NOTE }), buildNativeEvent()];
  const calendar = mockMirrorCalendar([mirroredEvent, userEvent]);

  await deviceCalendar.deleteMirror();

  expect([mirroredEvent, userEvent, calendar].map((item) => item.delete.mock.calls.length)).toEqual(
    [1, 0, 0],
  );
});

test("mirrored events are not among the phone's other events", async () => {
  Calendar.listEvents.mockResolvedValue([
    buildNativeEvent({ notes: MIRROR_NOTE }),
    buildNativeEvent({ title: "Dentist" }),
  ]);

  expect(await deviceCalendar.listOtherEvents(NEW_YORK_DAY)).toMatchObject([{ title: "Dentist" }]);
});

test("Android's all-day events fall on their local day only", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  Calendar.listEvents.mockResolvedValue([
    buildNativeEvent({
      allDay: true,
      startDate: "2027-01-12T00:00:00.000Z",
      endDate: "2027-01-13T00:00:00.000Z",
    }),
    buildNativeEvent({
      allDay: true,
      startDate: "2027-01-13T00:00:00.000Z",
      endDate: "2027-01-14T00:00:00.000Z",
    }),
  ]);

  expect(await deviceCalendar.listOtherEvents(NEW_YORK_DAY)).toMatchObject([
    { isAllDay: true, start: NEW_YORK_DAY.start, end: NEW_YORK_DAY.end },
  ]);
});

test("a hidden mirror does not open, because its events cannot be compared", async () => {
  mockHiddenMirrorCalendar([buildNativeEvent({ notes: MIRROR_NOTE })]);

  expect(await deviceCalendar.openMirror()).toBeNull();
});

test("deleting a hidden mirror keeps a calendar that holds an event of the user", async () => {
  const calendar = mockHiddenMirrorCalendar([buildNativeEvent()]);

  await deviceCalendar.deleteMirror();

  expect(calendar.delete).not.toHaveBeenCalled();
});

test.each(["canceled", "cancelled"])(
  "an event with the status %s is not listed",
  async (status) => {
    Calendar.listEvents.mockResolvedValue([buildNativeEvent({ status })]);

    expect(await deviceCalendar.listOtherEvents(NEW_YORK_DAY)).toEqual([]);
  },
);
