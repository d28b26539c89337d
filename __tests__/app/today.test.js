import { screen } from "expo-router/testing-library";

import { SHOWS_DEVICE_EVENTS_KEY } from "../../storage/calendarSettings";
import { setDeviceState } from "../../storage/deviceState";
import { createProjectWithTasks } from "../../test/factories";
import { advanceTime, createTestApp, fillField, pressControl } from "../../test/renderApp";

async function openToday(taskFields, options) {
  const app = await createTestApp(options);
  await app.database.saveRecord("tasks", { title: "Dig", dueDate: "2027-01-12", ...taskFields });
  await app.renderAt("/today");
  return app;
}

test("a checked task stays in the list", async () => {
  await openToday();

  await pressControl("Dig", "checkbox");

  expect(await screen.findByRole("checkbox", { name: "Dig", checked: true })).toBeOnTheScreen();
});

test("Tomorrow postpones a task and keeps its time", async () => {
  const { database } = await openToday({ dueAt: "2027-01-12T15:00:00.000Z" });

  await pressControl("Tomorrow, Dig");

  expect(await database.listRecords("tasks")).toMatchObject([
    { dueAt: "2027-01-13T15:00:00.000Z" },
  ]);
});

test("Move all to today reschedules overdue tasks", async () => {
  const { database } = await openToday({ dueDate: "2027-01-02" });

  await pressControl("Move all to today");

  expect(await database.listRecords("tasks")).toMatchObject([{ dueDate: "2027-01-12" }]);
});

test("Stop repeating clears a task's repeat", async () => {
  const { database } = await openToday({ repeat: "daily" });
  await pressControl("Menu for Dig");

  await pressControl("Stop repeating");

  expect(await database.listRecords("tasks")).toMatchObject([{ repeat: "none" }]);
});

test("Book time in the review links a block to the inactive project's first task", async () => {
  const { database, renderAt } = await createTestApp();
  const { tasks } = await createProjectWithTasks(database, { openCount: 2 });
  jest.setSystemTime(new Date("2027-01-26T09:00:00.000Z"));
  await renderAt("/review");
  await pressControl("Book time, Garden");

  await pressControl("Add block");

  expect(await database.listRecords("calendarBlocks")).toMatchObject([{ taskId: tasks[0].id }]);
});

test("a habit is checked in place", async () => {
  const { database, renderAt } = await createTestApp();
  await database.saveRecord("habits", { name: "Run", weekdays: [2] });
  await renderAt("/today");

  await pressControl("Run", "checkbox");

  expect(await database.listRecords("habitLogs")).toMatchObject([
    { date: "2027-01-12", done: true },
  ]);
});

test("a date in a new task's title can be kept as text", async () => {
  const { database, renderAt } = await createTestApp();
  await renderAt("/today");
  await pressControl("Add leaf");
  await fillField("Leaf", "Watch Freaky Friday");

  await pressControl("Keep as text");
  await pressControl("Add");

  expect(await database.listRecords("tasks")).toMatchObject([
    { title: "Watch Freaky Friday", dueDate: "2027-01-12" },
  ]);
});

test("a done task of a harvested project cannot be unchecked", async () => {
  const { database, renderAt } = await createTestApp();
  const project = await database.saveRecord("projects", {
    title: "Shed",
    harvestedAt: "2027-01-11T10:00:00.000Z",
  });
  await database.saveRecord("tasks", { title: "Paint", projectId: project.id, done: true });
  await renderAt("/today");

  await pressControl("Done", "tab");

  expect(await screen.findByText("Paint")).toBeOnTheScreen();
  expect(screen.queryByRole("checkbox")).not.toBeOnTheScreen();
});

test("a task's sheet leads to its project", async () => {
  const { database, renderAt } = await createTestApp();
  const project = await database.saveRecord("projects", { title: "Garden" });
  await database.saveRecord("tasks", {
    title: "Dig",
    projectId: project.id,
    dueDate: "2027-01-12",
  });
  await renderAt("/today");
  await pressControl("Dig, due Today");

  await pressControl("Open project, Garden");

  expect(screen).toHavePathname(`/projects/${project.id}`);
});

test("a repeat chosen in a task's sheet creates the next instance", async () => {
  await openToday();
  await pressControl("Dig, due Today");
  await pressControl("Repeat, Never");
  await pressControl("Daily", "radio");
  await advanceTime(1000);
  await pressControl("Save");
  await advanceTime(1000);

  await pressControl("Dig", "checkbox");
  await pressControl("Upcoming", "tab");

  expect(await screen.findByRole("button", { name: "Dig, due Tomorrow" })).toBeOnTheScreen();
});

test("a plan avoids the phone's shown events, except all-day ones", async () => {
  const { database, services, renderAt } = await createTestApp();
  jest.spyOn(services.deviceCalendar, "getPermission").mockResolvedValue({ isGranted: true });
  jest.spyOn(services.deviceCalendar, "listOtherEvents").mockResolvedValue([
    { start: "2027-01-12T00:00:00.000Z", end: "2027-01-13T00:00:00.000Z", isAllDay: true },
    { start: "2027-01-12T09:00:00.000Z", end: "2027-01-12T11:00:00.000Z", isAllDay: false },
  ]);
  await database.runWrite(setDeviceState, SHOWS_DEVICE_EVENTS_KEY, true);
  await database.saveRecord("tasks", { title: "Dig", dueDate: "2027-01-12" });
  await renderAt("/today");

  await pressControl("Plan my day");

  expect(await screen.findByText("11:00 – 11:30")).toBeOnTheScreen();
});

describe("after the working hours", () => {
  async function planTomorrow() {
    const app = await openToday({}, { now: "2027-01-12T20:00:00.000Z" });
    await pressControl("Plan my day");
    await pressControl(/^Plan the rest tomorrow/, "switch");
    await pressControl("Add 1 block");
    return app;
  }

  test("a task that does not fit is planned for tomorrow", async () => {
    const { database } = await planTomorrow();

    expect(await database.listRecords("calendarBlocks")).toMatchObject([
      { start: "2027-01-13T09:00:00.000Z" },
    ]);
    expect(await database.listRecords("tasks")).toMatchObject([{ dueDate: "2027-01-13" }]);
  });

  test("Undo reverses the whole plan", async () => {
    const { database } = await planTomorrow();

    await pressControl("Undo");

    expect(await database.listRecords("calendarBlocks")).toEqual([]);
    expect(await database.listRecords("tasks")).toMatchObject([{ dueDate: "2027-01-12" }]);
  });
});
