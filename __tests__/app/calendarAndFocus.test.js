import { fireEvent, screen } from "expo-router/testing-library";

import { getFocusTimer, startFocusTimer, stopFocusTimer } from "../../storage/focusTimer";
import { deleteProject } from "../../storage/projects";
import { createProjectWithTasks } from "../../test/factories";
import { advanceTime, createTestApp, fillField, pressControl } from "../../test/renderApp";

const TIMES = { start: "2027-01-12T10:00:00.000Z", end: "2027-01-12T11:00:00.000Z" };
let app;
let project;
let task;

function createBlock(fields) {
  return app.database.saveRecord("calendarBlocks", { title: "Dig", ...TIMES, ...fields });
}

function startSession() {
  return app.database.runWrite(startFocusTimer, { projectId: project.id, plannedMin: 25 });
}

beforeEach(async () => {
  app = await createTestApp({ now: "2027-01-12T09:00:00.000Z" });
  const records = await createProjectWithTasks(app.database, { openCount: 1 });
  project = records.project;
  [task] = records.tasks;
});

test("Schedule in a task's menu creates a linked block in the next slot", async () => {
  await app.renderAt(`/projects/${project.id}`);
  await pressControl("Menu for Task 1");
  await pressControl("Schedule");

  await pressControl("Add block");

  expect(await app.database.listRecords("calendarBlocks")).toMatchObject([
    { title: "Task 1", taskId: task.id, start: "2027-01-12T09:30:00.000Z" },
  ]);
});

test("an end before the start shows an error", async () => {
  await app.renderAt("/calendar");
  await pressControl("New block");
  await fillField("Title", "Dig");
  await pressControl("End, 10:30");
  await fillField("End picker", "09:00");

  await pressControl("Add block");

  expect(await screen.findByText("End must be after start.")).toBeOnTheScreen();
});

test("an overnight block whose end moves to before midnight ends on its start date", async () => {
  await createBlock({ start: "2027-01-12T23:00:00.000Z", end: "2027-01-13T00:00:00.000Z" });
  await app.renderAt("/calendar");
  await pressControl(/^Dig/);
  await pressControl("Edit");
  await pressControl("End, 0:00");

  await fillField("End picker", "23:30");
  await pressControl("Save");

  expect(await app.database.listRecords("calendarBlocks")).toMatchObject([
    { end: "2027-01-12T23:30:00.000Z" },
  ]);
});

test("Go to date shows the blocks of any date", async () => {
  await createBlock({ start: "2031-06-04T10:00:00.000Z", end: "2031-06-04T11:00:00.000Z" });
  await app.renderAt("/calendar");
  await pressControl("Go to date");

  await fillField("Go to date picker", "2031-06-04");

  expect(await screen.findByRole("button", { name: "Dig, 10:00 – 11:00" })).toBeOnTheScreen();
});

test("a linked block checks off its task", async () => {
  await createBlock({ taskId: task.id });
  await app.renderAt("/calendar");
  await pressControl("Dig, 10:00 – 11:00, Garden");

  await pressControl("Task 1", "checkbox");

  expect(await app.database.findRecord("tasks", task.id)).toMatchObject({ done: true });
});

test("overlapping blocks in a week share a target that offers each", async () => {
  for (const title of ["Dig", "Rake", "Sow"]) await createBlock({ title });
  await app.renderAt("/calendar");
  await pressControl("Week", "tab");
  await pressControl(/Dig, Tuesday/);

  await pressControl("Rake, 10:00 – 11:00");

  expect(await screen.findByRole("heading", { name: "Rake" })).toBeOnTheScreen();
});

test("a screen reader's action moves a block", async () => {
  await createBlock();
  await app.renderAt("/calendar");

  fireEvent(await screen.findByRole("button", { name: /^Dig/ }), "accessibilityAction", {
    nativeEvent: { actionName: "later" },
  });

  expect(await screen.findByRole("button", { name: "Dig, 10:15 – 11:15" })).toBeOnTheScreen();
});

test("closing the scope question keeps the form ready to save", async () => {
  await createBlock({ repeatWeekly: true });
  await app.renderAt("/calendar");
  await pressControl(/^Dig/);
  await pressControl("Edit");
  await fillField("Title", "Weed");
  await pressControl("Save");
  await pressControl("Close");

  await pressControl("Save");
  await pressControl("This and later ones");

  expect(await app.database.listRecords("calendarBlocks")).toMatchObject([{ title: "Weed" }]);
});

test("a denied calendar permission leaves the mirror off, and says so", async () => {
  app.services.deviceCalendar.answerPrompt = () => false;
  await app.renderAt("/profile");

  await pressControl("Mirror time blocks", "switch");

  expect(
    await screen.findByText("Calendar access is off, so everything stays in Heartwood."),
  ).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: "Mirror time blocks" })).not.toBeChecked();
});

test("the mirror's switch copies the existing blocks", async () => {
  await createBlock();
  await app.renderAt("/profile");

  await pressControl("Mirror time blocks", "switch");

  expect(app.services.deviceCalendar.mirroredEvents).toEqual([{ title: "Dig", ...TIMES }]);
});

test("the phone's events are drawn without being stored", async () => {
  app.services.deviceCalendar.otherEvents = [{ key: "1", title: "Dentist", ...TIMES }];
  await app.renderAt("/profile");
  await pressControl("Show my events", "switch");
  await pressControl("Back");

  await pressControl("Calendar", "tab");

  expect(await screen.findByRole("button", { name: /^Dentist/ })).toBeOnTheScreen();
  expect(await app.database.listRecords("calendarBlocks")).toEqual([]);
});

test("a session that ends on another screen announces its points", async () => {
  await startSession();
  await app.renderAt("/notes");
  await screen.findByRole("button", { name: "Focus timer: Garden" });

  jest.setSystemTime(new Date("2027-01-12T09:25:00.000Z"));
  await advanceTime(500);

  expect(await screen.findByText("Session finished. +25 for Garden")).toBeOnTheScreen();
});

test("capturing a thought during a session returns to the timer", async () => {
  await startSession();
  await app.renderAt("/focus");
  await pressControl("Capture a thought");
  await fillField("Thought", "Buy twine");

  await pressControl("Save");

  expect(await screen.findByRole("button", { name: "Pause" })).toBeOnTheScreen();
});

test("a tap on the timer's notification opens Focus", async () => {
  app.services.notifier.sendResponse({ action: "open", target: { type: "focus", id: "1" } });

  await app.renderAt("/");

  expect(screen).toHavePathname("/focus");
});

test("the time of a deleted project goes to the project that the user picks", async () => {
  const otherProject = await app.database.saveRecord("projects", { title: "Thesis" });
  await startSession();
  await app.database.runWrite(deleteProject, project.id);
  await app.renderAt("/focus");
  jest.setSystemTime(new Date("2027-01-12T10:00:00.000Z"));
  await pressControl("Choose project");

  await pressControl("Thesis", "radio");
  await advanceTime(1000);

  expect(await app.database.listRecords("focusSessions")).toMatchObject([
    { projectId: otherProject.id, pointsAwarded: 25 },
  ]);
});

describe("Start focus", () => {
  async function startFromTaskMenu() {
    await app.renderAt(`/projects/${project.id}`);
    await pressControl("Menu for Task 1");
    await pressControl("Start focus");
  }

  test("in a task's menu starts a session as long as the last one", async () => {
    await app.database.runWrite(startFocusTimer, { projectId: project.id, plannedMin: 50 });
    await app.database.runWrite(stopFocusTimer);

    await startFromTaskMenu();

    expect(await app.database.runRead(getFocusTimer)).toMatchObject({
      taskId: task.id,
      plannedMin: 50,
    });
  });

  test("leaves a running session as it is", async () => {
    const timer = await startSession();

    await startFromTaskMenu();

    expect(await app.database.runRead(getFocusTimer)).toEqual(timer);
  });

  test("says so if a session on something else is running", async () => {
    await app.database.runWrite(startFocusTimer, { projectId: project.id, plannedMin: 50 });

    await startFromTaskMenu();

    expect(await screen.findByText("A session is already running.")).toBeOnTheScreen();
  });

  test("on a block that was opened from its task shows the running timer", async () => {
    await createBlock({ taskId: task.id });
    await app.renderAt(`/projects/${project.id}`);
    await pressControl(/^Task 1/);
    await pressControl(/^Dig/);

    await pressControl("Start focus");

    expect(await screen.findByRole("button", { name: "Pause" })).toBeOnTheScreen();
  });

  test("on a block without a project opens the setup", async () => {
    await createBlock();
    await app.renderAt("/today");

    await pressControl("Start focus");

    expect(await screen.findByRole("button", { name: "Start" })).toBeOnTheScreen();
  });
});
