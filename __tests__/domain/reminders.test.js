import { getNextFireTime } from "../../domain/reminders";

const DAILY_IN_SYDNEY = {
  fireAt: "2027-10-01T22:00:00.000Z",
  repeat: "daily",
  timeZone: "Australia/Sydney",
  completedAt: null,
  snoozedUntil: null,
};

test.each([
  ["2027-09-01T00:00:00.000Z", "2027-10-01T22:00:00.000Z"],
  ["2027-10-01T22:00:00.000Z", "2027-10-02T21:00:00.000Z"],
  ["2027-10-02T21:00:00.000Z", "2027-10-03T21:00:00.000Z"],
])("across a daylight saving change, the daily 08:00 after %s is %s", (now, expectedTime) => {
  expect(getNextFireTime(DAILY_IN_SYDNEY, { now, timeZone: "Australia/Sydney" })).toBe(
    expectedTime,
  );
});

test.each([
  ["UTC", "2027-11-06T08:00:00.000Z"],
  ["America/Los_Angeles", "2027-11-06T15:00:00.000Z"],
  ["Asia/Kolkata", "2027-11-06T02:30:00.000Z"],
  ["Pacific/Auckland", "2027-11-05T19:00:00.000Z"],
])(
  "a weekly reminder for Saturday 08:00 keeps that day and time in %s",
  (timeZone, expectedTime) => {
    expect(
      getNextFireTime(
        { ...DAILY_IN_SYDNEY, repeat: "weekly" },
        { now: "2027-11-02T00:00:00.000Z", timeZone },
      ),
    ).toBe(expectedTime);
  },
);

test("completing a repeating reminder early skips only that day", () => {
  const now = "2027-11-02T06:00:00.000Z";

  expect(getNextFireTime({ ...DAILY_IN_SYDNEY, completedAt: now }, { now, timeZone: "UTC" })).toBe(
    "2027-11-03T08:00:00.000Z",
  );
});
