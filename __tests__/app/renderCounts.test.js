import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { Touchable } from "../../components/ui/Touchable";
import { openMenu, openSheet } from "../../context/sheets";
import { EVERY_WEEKDAY } from "../../domain/habits/habitSchedule";
import { saveConflictCopy } from "../../storage/editorWrites";
import { setHabitLog } from "../../storage/habitLogs";
import { listPendingChanges, markRejected } from "../../storage/pendingChanges";
import { archiveProject } from "../../storage/projects";
import { deleteRecords, saveRecords, updateRecord } from "../../storage/writePath";
import { advanceTime, createTestApp, pressControl } from "../../test/renderApp";

// Each row renders a `Touchable` whose label starts with the row's name.
jest.mock("../../components/ui/Touchable", () => ({
  Touchable: jest.fn(jest.requireActual("../../components/ui/Touchable").Touchable),
}));

// A tab that mounts in the background would add its rows to those that a test counts.
jest.mock("../../hooks/account/usePreloadedTabCount", () => ({ usePreloadedTabCount: () => 0 }));

const PROJECT_ID = "5b0e2f7a-3c41-4d8e-9f16-7a2c4e6b8d01";
const NOTE_ID = "8e1d4c7b-2a59-4f36-b0c8-1d3f5a7c9e02";
const ROW_NAMES = ["Alder", "Birch", "Cedar"];
const LISTS = [
  {
    screenName: "Canvas",
    url: `/projects/${PROJECT_ID}`,
    collection: "tasks",
    buildDraft: (title) => ({ title, projectId: PROJECT_ID }),
  },
  {
    screenName: "A project's links",
    url: `/projects/${PROJECT_ID}`,
    showList: () => pressControl("Roots", "tab"),
    collection: "resources",
    buildDraft: (label) => ({
      label,
      kind: "link",
      url: "https://example.com",
      projectId: PROJECT_ID,
    }),
  },
  {
    screenName: "A project's notes",
    url: `/projects/${PROJECT_ID}`,
    showList: () => pressControl("Roots", "tab"),
    collection: "notes",
    buildDraft: (title) => ({ title, projectId: PROJECT_ID }),
  },
  {
    screenName: "A project's habits",
    url: `/projects/${PROJECT_ID}`,
    showList: () => pressControl("Linked", "tab"),
    collection: "habits",
    buildDraft: (name) => ({ name, weekdays: EVERY_WEEKDAY, projectId: PROJECT_ID }),
  },
  {
    screenName: "Today's tasks",
    url: "/today",
    collection: "tasks",
    buildDraft: (title) => ({ title, dueDate: "2027-01-12" }),
  },
  {
    screenName: "Upcoming tasks",
    url: "/today",
    showList: () => pressControl("Upcoming", "tab"),
    collection: "tasks",
    buildDraft: (title) => ({ title, dueDate: "2027-01-14" }),
  },
  {
    screenName: "Undated tasks",
    url: "/today",
    showList: () => pressControl("Anytime", "tab"),
    collection: "tasks",
    buildDraft: (title) => ({ title }),
  },
  {
    screenName: "Done tasks",
    url: "/today",
    showList: () => pressControl("Done", "tab"),
    collection: "tasks",
    buildDraft: (title) => ({ title, done: true, doneAt: "2027-01-11T09:00:00.000Z" }),
  },
  {
    screenName: "Today's reminders",
    url: "/today",
    collection: "reminders",
    buildDraft: (text) => ({ text, fireAt: "2027-01-12T18:00:00.000Z" }),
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
    screenName: "Sorted captures",
    url: "/inbox",
    showList: () => fireEvent.press(screen.getByLabelText(/^Sorted/)),
    collection: "captures",
    buildDraft: (text) => ({
      kind: "text",
      text,
      status: "sorted",
      sortedToType: "project",
      sortedToId: PROJECT_ID,
    }),
  },
  {
    screenName: "Search results",
    url: "/search",
    showList: () => fireEvent.changeText(screen.getByLabelText("Search everything"), "tree"),
    collection: "tasks",
    buildDraft: (title) => ({ title, description: "A tree" }),
  },
  {
    screenName: "Backlinks",
    url: `/notes/${NOTE_ID}`,
    collection: "notes",
    buildDraft: (title) => ({ title, blocks: [{ type: "paragraph", text: "See [[Index]]" }] }),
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

/** Without its rows, a list would pass a test that expects none to render. */
function expectRowsOnScreen() {
  for (const name of ROW_NAMES) {
    expect(screen.getAllByText(name, { includeHiddenElements: true })[0]).toBeOnTheScreen();
  }
}

describe.each(LISTS)("$screenName", ({ url, showList, collection, buildDraft }) => {
  async function openList() {
    const { database, renderAt } = await createTestApp();
    await database.saveRecord("projects", { id: PROJECT_ID, title: "Garden" });
    await database.saveRecord("notes", { id: NOTE_ID, title: "Index" });
    const records = [];
    for (const name of ROW_NAMES) {
      jest.advanceTimersByTime(1000);
      records.push(await database.saveRecord(collection, buildDraft(name)));
    }
    await renderAt(url);
    await advanceTime(1000);
    await showList?.();
    await advanceTime(1000);
    expectRowsOnScreen();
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

test("archiving an inactive project renders none of the review's other projects", async () => {
  const { database, renderAt } = await createTestApp();
  const time = "2026-10-01T09:00:00.000Z";
  const drafts = ROW_NAMES.map((title) => ({ title, createdAt: time, updatedAt: time }));
  const projects = await database.runWrite(saveRecords, "projects", drafts, {
    keepsUpdatedAt: true,
  });
  await renderAt("/review");
  await advanceTime(1000);
  expectRowsOnScreen();

  const rowNames = await listRenderedRows(() => database.runWrite(archiveProject, projects[1].id));

  expect(rowNames).toEqual([]);
});

test("editing a conflicted record renders only its comparison", async () => {
  const { database, renderAt } = await createTestApp();
  const drafts = ROW_NAMES.map((title) => ({ title }));
  const tasks = await database.runWrite(saveRecords, "tasks", drafts);
  for (const task of tasks) await database.runWrite(saveConflictCopy, "tasks", task);
  await renderAt("/profile/conflicts");
  await advanceTime(1000);
  expectRowsOnScreen();

  const labels = await listRenderedLabels(() =>
    database.runWrite(updateRecord, "tasks", tasks[1].id, { title: "Birch bark" }),
  );

  expect(labels.filter((label) => label === "Restore")).toEqual(["Restore"]);
});

test("editing a rejected record renders none of the other rejected items", async () => {
  const { database, renderAt } = await createTestApp();
  const drafts = ROW_NAMES.map((title) => ({ title }));
  const tasks = await database.runWrite(saveRecords, "tasks", drafts);
  const changes = await database.runRead(listPendingChanges, { afterSequence: 0, limit: 3 });
  for (const change of changes) await database.runWrite(markRejected, change, "It is too large.");
  await renderAt("/profile/unsynced");
  await advanceTime(1000);
  expectRowsOnScreen();

  const labels = await listRenderedLabels(() =>
    database.runWrite(updateRecord, "tasks", tasks[1].id, { title: "Birch bark" }),
  );

  expect(labels.filter((label) => label.startsWith("Open "))).toEqual([]);
});

test("opening a form renders its controls once", async () => {
  const { database, renderAt } = await createTestApp();
  const task = await database.saveRecord("tasks", { title: "Alder" });
  await renderAt("/");
  await advanceTime(1000);

  const labels = await listRenderedLabels(async () => openSheet("task", { taskId: task.id }));

  expect(labels.filter((label) => label === "Mark as done")).toEqual(["Mark as done"]);
});

describe("an open form", () => {
  async function openBlockForm() {
    const { renderAt } = await createTestApp();
    await renderAt("/calendar");
    await advanceTime(1000);
    await pressControl("New block");
    fireEvent.changeText(await screen.findByLabelText("Title"), "Write");
    await advanceTime(1000);
    expect(screen.getByLabelText("45m")).toBeOnTheScreen();
  }

  test("does not render its fields again when it is saved and closes", async () => {
    await openBlockForm();

    const labels = await listRenderedLabels(async () =>
      fireEvent.press(screen.getByRole("button", { name: "Add block" })),
    );

    expect(labels).not.toContain("45m");
  });

  test("does not render its fields again when a sheet opens over it", async () => {
    await openBlockForm();

    const labels = await listRenderedLabels(async () => openMenu({ title: "Menu", actions: [] }));

    expect(labels).not.toContain("45m");
  });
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
