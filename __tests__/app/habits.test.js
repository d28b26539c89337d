import { act, screen } from "expo-router/testing-library";
import { AppState } from "react-native";

import { EVERY_WEEKDAY } from "../../domain/habits/habitSchedule";
import { createProjectWithTasks } from "../../test/factories";
import { advanceTime, createTestApp, fillField, pressControl } from "../../test/renderApp";

let app;
let habit;

beforeEach(async () => {
  AppState.addEventListener.mockClear();
  app = await createTestApp({ now: "2027-01-11T23:58:00.000Z" });
  const { project } = await createProjectWithTasks(app.database);
  habit = await app.database.saveRecord("habits", {
    name: "Water",
    weekdays: EVERY_WEEKDAY,
    startDate: "2027-01-04",
    projectId: project.id,
  });
});

test("after resuming on the next day, a check-off logs that day", async () => {
  await app.renderAt("/habits");
  jest.setSystemTime(new Date("2027-01-12T07:00:00.000Z"));
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener("active")));
  await advanceTime(0);

  await pressControl("Water", "checkbox");

  expect(await app.database.listRecords("habitLogs")).toMatchObject([{ date: "2027-01-12" }]);
});

test("after midnight in the open app, a check-off logs the new day", async () => {
  await app.renderAt("/habits");
  await advanceTime(3 * 60_000);

  await pressControl("Water", "checkbox");

  expect(await app.database.listRecords("habitLogs")).toMatchObject([{ date: "2027-01-12" }]);
});

test("a check-off logs the day that the week strip selects", async () => {
  await app.renderAt("/habits");
  await pressControl("Saturday, 9 January", "radio");

  await pressControl("Water", "checkbox");

  expect(await app.database.listRecords("habitLogs")).toMatchObject([{ date: "2027-01-09" }]);
});

test.each([
  [{ weekdays: [2] }, "Other days"],
  [{ archived: true }, "Archived · 1"],
])("on Monday, a habit with %j has the section %j", async (fields, expectedTitle) => {
  await app.database.saveRecord("habits", { ...habit, ...fields });

  await app.renderAt("/habits");

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test("an earlier day can be marked as a rest day", async () => {
  await app.renderAt(`/habits/${habit.id}`);
  await pressControl("Tuesday, 5 January, missed");

  await pressControl("Rest day");

  expect(
    await screen.findByRole("button", { name: "Tuesday, 5 January, rest day" }),
  ).toBeOnTheScreen();
});

test("a tap on a notification opens its habit from a cold start", async () => {
  app.services.notifier.sendResponse({ action: "open", target: { type: "habit", id: habit.id } });

  await app.renderAt("/");

  expect(await screen.findByText("Last 30 days")).toBeOnTheScreen();
});

test("Done on a notification marks the linked project's card", async () => {
  app.services.notifier.sendResponse({
    action: "done",
    target: { type: "habit", id: habit.id },
    deliveredAt: "2027-01-11T22:00:00.000Z",
  });

  await app.renderAt("/");

  expect(await screen.findByRole("button", { name: /Watered today$/ })).toBeOnTheScreen();
});

describe("the reminder form", () => {
  beforeEach(async () => {
    await app.renderAt(`/habits/${habit.id}`);
    await pressControl("Habit menu");
    await pressControl("Remind me");
  });

  test("asks for the permission on save, and not before", async () => {
    expect(app.services.notifier.calls).not.toContain("requestPermission");

    await pressControl("Add reminder");

    expect(app.services.notifier.calls).toContain("requestPermission");
  });

  test("links the reminder to the item of the menu", async () => {
    await pressControl("Add reminder");

    expect(await app.database.listRecords("reminders")).toMatchObject([
      { text: "Water", linkedType: "habit", linkedId: habit.id },
    ]);
  });

  test("refuses a past one-off time", async () => {
    await pressControl(/^Date/);
    await fillField("Date picker", "2027-01-10");

    await pressControl("Add reminder");

    expect(screen.getByText("That time has passed. Pick a later one.")).toBeOnTheScreen();
  });
});

test("the detail shows a long name whole", async () => {
  const name = "Walk once around the allotment before breakfast and note what needs water";
  await app.database.saveRecord("habits", { ...habit, name });

  await app.renderAt(`/habits/${habit.id}`);

  expect(await screen.findByText(name)).not.toHaveProp("numberOfLines");
});

test("deleting a habit confirms with the count of its done days", async () => {
  await app.database.saveRecord("habitLogs", { habitId: habit.id, date: "2027-01-05", done: true });
  await app.renderAt(`/habits/${habit.id}`);
  await pressControl("Habit menu");

  await pressControl("Delete");

  expect(screen.getByText(/^Its 1 done day will go with it/)).toBeOnTheScreen();
});
