import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { Touchable } from "../../components/ui/Touchable";
import { openSheet } from "../../context/sheets";
import { EVERY_WEEKDAY } from "../../domain/habits/habitSchedule";
import { setHabitLog } from "../../storage/habitLogs";
import { deleteRecords, updateRecord } from "../../storage/writePath";
import { advanceTime, createTestApp, pressControl } from "../../test/renderApp";

// Each row renders a `Touchable` whose label starts with the row's name.
jest.mock("../../components/ui/Touchable", () => ({
  Touchable: jest.fn(jest.requireActual("../../components/ui/Touchable").Touchable),
}));

// A tab that mounts in the background would add its rows to those that a test counts.
jest.mock("../../hooks/account/usePreloadedTabCount", () => ({ usePreloadedTabCount: () => 0 }));

const PROJECT_ID = "5b0e2f7a-3c41-4d8e-9f16-7a2c4e6b8d01";
const ROW_NAMES = ["Alder", "Birch", "Cedar"];
const LISTS = [
  {
    screenName: "Canvas",
    url: `/projects/${PROJECT_ID}`,
    collection: "tasks",
    buildDraft: (title) => ({ title, projectId: PROJECT_ID }),
  },
  {
    screenName: "Today's tasks",
    url: "/today",
    collection: "tasks",
    buildDraft: (title) => ({ title, dueDate: "2027-01-12" }),
  },
  {
    screenName: "Today's habits",
    url: "/today",
    collection: "habits",
    buildDraft: (name) => ({ name, weekdays: EVERY_WEEKDAY }),
  },
  {
    screenName: "Habits",
    url: "/habits",
    collection: "habits",
    buildDraft: (name) => ({ name, weekdays: EVERY_WEEKDAY }),
  },
  { screenName: "Notes", url: "/notes", collection: "notes", buildDraft: (title) => ({ title }) },
  {
    screenName: "Inbox",
    url: "/inbox",
    collection: "captures",
    buildDraft: (text) => ({ kind: "text", text }),
  },
  {
    screenName: "Calendar",
    url: "/calendar",
    collection: "calendarBlocks",
    buildDraft(title) {
      const hour = 10 + ROW_NAMES.findIndex((name) => title.startsWith(name));
      return {
        title,
        start: `2027-01-12T${hour}:00:00.000Z`,
        end: `2027-01-12T${hour}:45:00.000Z`,
      };
    },
  },
  { screenName: "Forest", url: "/", collection: "projects", buildDraft: (title) => ({ title }) },
  {
    screenName: "Reminders",
    url: "/reminders",
    collection: "reminders",
    buildDraft: (text) => ({ text, fireAt: "2027-01-13T09:00:00.000Z" }),
  },
];

async function listRenderedLabels(action) {
  Touchable.mockClear();
  await act(action);
  await advanceTime(100);
  return Touchable.mock.calls.map(([{ label = "" }]) => label);
}

async function listRenderedRows(action) {
  const labels = await listRenderedLabels(action);
  return ROW_NAMES.filter((name) => labels.some((label) => label.startsWith(name)));
}

describe.each(LISTS)("$screenName", ({ url, collection, buildDraft }) => {
  async function openList() {
    const { database, renderAt } = await createTestApp();
    await database.saveRecord("projects", { id: PROJECT_ID, title: "Garden" });
    const records = [];
    for (const name of ROW_NAMES) {
      jest.advanceTimersByTime(1000);
      records.push(await database.saveRecord(collection, buildDraft(name)));
    }
    await renderAt(url);
    await advanceTime(1000);
    return { database, birchId: records[1].id };
  }

  test("an edit renders only the edited row", async () => {
    const { database, birchId } = await openList();

    const rowNames = await listRenderedRows(() =>
      database.runWrite(updateRecord, collection, birchId, buildDraft("Birch bark")),
    );

    expect(rowNames).toEqual(["Birch"]);
  });

  // The Forest is a grid, in which a deletion moves cards to another row.
  if (collection === "projects") return;

  test("a deletion renders none of the rows that move up", async () => {
    const { database, birchId } = await openList();

    const rowNames = await listRenderedRows(() =>
      database.runWrite(deleteRecords, collection, [birchId]),
    );

    expect(rowNames).toEqual([]);
  });
});

test("logging a day renders only its cell of the habit's grid", async () => {
  const { database, renderAt } = await createTestApp();
  const habit = await database.saveRecord("habits", {
    name: "Read",
    weekdays: EVERY_WEEKDAY,
    startDate: "2027-01-01",
  });
  await renderAt(`/habits/${habit.id}`);
  await advanceTime(1000);

  const labels = await listRenderedLabels(() =>
    database.runWrite(setHabitLog, { habitId: habit.id, date: "2027-01-08", done: true }),
  );

  expect(labels.filter((label) => label.includes("January"))).toEqual(["Friday, 8 January, done"]);
});

test("deleting a focus session renders none of the others", async () => {
  const { database, renderAt } = await createTestApp();
  const sessions = [];
  for (const [index, title] of ROW_NAMES.entries()) {
    const project = await database.saveRecord("projects", { title });
    sessions.push(
      await database.saveRecord("focusSessions", {
        projectId: project.id,
        plannedMin: 25,
        pointsAwarded: 25,
        completed: true,
        startedAt: `2027-01-12T0${index}:00:00.000Z`,
        endedAt: `2027-01-12T0${index}:25:00.000Z`,
      }),
    );
  }
  await renderAt("/focus/history");
  await advanceTime(1000);

  const rowNames = await listRenderedRows(() =>
    database.runWrite(deleteRecords, "focusSessions", [sessions[1].id]),
  );

  expect(rowNames).toEqual([]);
});

test("opening a form renders its controls once", async () => {
  const { database, renderAt } = await createTestApp();
  const task = await database.saveRecord("tasks", { title: "Alder" });
  await renderAt("/");
  await advanceTime(1000);

  const labels = await listRenderedLabels(async () => openSheet("task", { taskId: task.id }));

  expect(labels.filter((label) => label === "Mark as done")).toEqual(["Mark as done"]);
});

describe("navigation", () => {
  async function openProjectList() {
    const { database, renderAt } = await createTestApp();
    await database.saveRecord("projects", { title: "Alder" });
    await renderAt("/");
    await advanceTime(1000);
  }

  test("opening a screen renders no row of the covered one", async () => {
    await openProjectList();

    const rowNames = await listRenderedRows(async () => router.navigate("/search"));

    expect(rowNames).toEqual([]);
  });

  test.each([
    ["/today", ["Back", "Upcoming", "Add leaf"]],
    ["/reminders", ["Back", "Upcoming", "New reminder"]],
  ])("%s does not render its header and footer again for its data", async (url, controlLabels) => {
    await openProjectList();

    const labels = await listRenderedLabels(async () => router.navigate(url));

    expect(labels.filter((label) => controlLabels.includes(label))).toEqual(controlLabels);
  });

  test("returning to a tab renders no control except the two tabs that change", async () => {
    await openProjectList();
    await pressControl("Habits", "tab");
    await advanceTime(1000);

    const labels = await listRenderedLabels(async () =>
      fireEvent.press(screen.getByRole("tab", { name: "Forest" })),
    );

    expect(labels).toEqual(["Forest", "Habits"]);
  });
});
