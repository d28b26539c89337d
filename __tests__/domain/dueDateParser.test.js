import { parseDueDate } from "../../domain/dueDateParser";

const TUESDAY = { now: "2027-01-12T10:00:00.000Z", timeZone: "UTC" };

test.each([
  ["Ask the library by Friday", "2027-01-15", null, "Ask the library"],
  ["Call the vet tomorrow 9am", "2027-01-13", "09:00", "Call the vet"],
  ["Tomorrow, water the beds", "2027-01-13", null, "water the beds"],
  ["Send it on 3 March to the printer", "2027-03-03", null, "Send it to the printer"],
  ["Book the hall Monday", "2027-01-18", null, "Book the hall"],
  ["Pay rent by Sat", "2027-01-16", null, "Pay rent"],
  ["Stretch at 5pm", "2027-01-12", "17:00", "Stretch"],
  ["Renew it in 2 weeks", "2027-01-26", null, "Renew it"],
])("finds the date in %j", (text, dueDate, dueTime, remainingText) => {
  expect(parseDueDate(text, TUESDAY)).toMatchObject({ dueDate, dueTime, remainingText });
});

test.each([
  ["Meet at 5", "2027-01-12", "17:00"],
  ["Meet tomorrow at 3:30", "2027-01-13", "15:30"],
  ["Meet at 11", "2027-01-12", "11:00"],
  ["Leave at 5am", "2027-01-13", "05:00"],
  ["Leave at 05:30", "2027-01-13", "05:30"],
  ["Leave tomorrow at 5 in the morning", "2027-01-13", "05:00"],
  ["Dentist 14:30", "2027-01-12", "14:30"],
  ["Train at 3:16", "2027-01-12", "15:16"],
  ["Train 3:16pm", "2027-01-12", "15:16"],
  ["Leave by 3:16", "2027-01-12", "15:16"],
  ["Train tomorrow 9:12", "2027-01-13", "09:12"],
  ["Read John 3:16 tomorrow", "2027-01-13", null],
  ["Leave in 17 hours", "2027-01-13", "03:00"],
])("reads %j as %s at %s", (text, dueDate, dueTime) => {
  expect(parseDueDate(text, TUESDAY)).toMatchObject({ dueDate, dueTime });
});

test.each([
  ["Gym every Monday", "weekly", "2027-01-18", null, "Gym"],
  ["Every Monday water the beds", "weekly", "2027-01-18", null, "water the beds"],
  ["Gym each Friday at 7am", "weekly", "2027-01-15", "07:00", "Gym"],
  ["Gym every Tuesday", "weekly", "2027-01-12", null, "Gym"],
  ["Stretch every day", "daily", "2027-01-12", null, "Stretch"],
  ["Stretch every day at 8am", "daily", "2027-01-13", "08:00", "Stretch"],
  ["Mow every week on Saturday", "weekly", "2027-01-16", null, "Mow"],
  ["Pay rent every month", "monthly", "2027-01-12", null, "Pay rent"],
  ["Pay rent every month on the 1st", "monthly", "2027-02-01", null, "Pay rent"],
  ["Pay rent on the 12th of every month", "monthly", "2027-01-12", null, "Pay rent"],
  ["Pay rent by the 31st each month at 9am", "monthly", "2027-01-31", "09:00", "Pay rent"],
  ["Prepare Friday slides every Monday", "weekly", "2027-01-18", null, "Prepare Friday slides"],
])("reads %j as %s from %s", (text, repeat, dueDate, dueTime, remainingText) => {
  expect(parseDueDate(text, TUESDAY)).toMatchObject({ repeat, dueDate, dueTime, remainingText });
});

test.each(["Gym on Monday", "Gym every Monday and Thursday", "Gym every other Monday"])(
  "reads no repeat in %j",
  (text) => {
    expect(parseDueDate(text, TUESDAY).repeat).toBe("none");
  },
);

test.each([
  "Prepare Monday's slides",
  "Black Friday ideas",
  "Gym every Tuesday and Friday",
  "Gym every other Monday",
  "Trip from 3 to 7 March",
])("keeps the date phrase in %j", (text) => {
  expect(parseDueDate(text, TUESDAY).remainingText).toBe(text);
});

test.each([
  "Buy twine",
  "The basil needs more sun",
  "I sat by the lake",
  "It works now",
  "Soak the beans for 2 hours",
  "Add 1/2 cup of grit",
  "Read the 1970s survey",
  "John 3:16",
  "Read John 3:16-18",
  "Crop it to 4:3",
  "Make every day count",
  "Tidy up at the end of each week",
  "We may march on",
  "Get a second opinion",
  "Write a morning routine",
])("finds no date in %j", (text) => {
  expect(parseDueDate(text, TUESDAY)).toBeNull();
});

test.each([
  ["Pacific/Auckland", "2027-01-14"],
  ["America/Los_Angeles", "2027-01-13"],
])("counts tomorrow from the local date in %s", (timeZone, expectedDate) => {
  const due = parseDueDate("tomorrow 9am", { now: "2027-01-12T20:00:00.000Z", timeZone });

  expect(due).toMatchObject({ dueDate: expectedDate, dueTime: "09:00" });
});
