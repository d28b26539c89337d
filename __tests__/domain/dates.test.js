import { formatRelativeDate } from "../../domain/dateFormat";
import { getWeekStart, toInstant, toLocalDate } from "../../domain/dates";
import { getLocalDue } from "../../domain/taskDue";

test.each([
  ["UTC", "2027-01-11"],
  ["America/Los_Angeles", "2027-01-11"],
  ["Asia/Kolkata", "2027-01-12"],
  ["Pacific/Auckland", "2027-01-12"],
])("an instant has its own local date in %s", (timeZone, expectedDate) => {
  expect(toLocalDate("2027-01-11T18:30:00.000Z", timeZone)).toBe(expectedDate);
});

test("a local time in a daylight saving gap moves forward", () => {
  expect(toInstant("2027-03-14", "02:30", "America/New_York")).toBe("2027-03-14T07:30:00.000Z");
});

test.each([
  [0, "2027-01-10"],
  [1, "2027-01-04"],
])("a week with first weekday %i starts on %s", (firstWeekday, expectedDate) => {
  expect(getWeekStart("2027-01-10", firstWeekday)).toBe(expectedDate);
});

test.each([
  ["2027-01-11", "Yesterday"],
  ["2027-01-12", "Today"],
  ["2027-01-15", "Fri"],
  ["2027-01-19", "19 Jan"],
  ["2026-12-30", "30 Dec 2026"],
])("%s reads as %s on January 12", (localDate, expectedLabel) => {
  expect(formatRelativeDate(localDate, "2027-01-12")).toBe(expectedLabel);
});

test("a due date without a time does not move with the time zone", () => {
  expect(getLocalDue({ dueDate: "2027-01-12", dueAt: null }, "America/Los_Angeles").dueDate).toBe(
    "2027-01-12",
  );
});
