import { act } from "expo-router/testing-library";

import { Touchable } from "../../components/ui/Touchable";
import { EVERY_WEEKDAY } from "../../domain/habits/habitSchedule";
import { deleteRecords, updateRecord } from "../../storage/writePath";
import { advanceTime, createTestApp } from "../../test/renderApp";

// Each row renders a `Touchable` whose label starts with the row's name.
jest.mock("../../components/ui/Touchable", () => ({
  Touchable: jest.fn(jest.requireActual("../../components/ui/Touchable").Touchable),
}));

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
  { screenName: "Forest", url: "/", collection: "projects", buildDraft: (title) => ({ title }) },
  {
    screenName: "Reminders",
    url: "/reminders",
    collection: "reminders",
    buildDraft: (text) => ({ text, fireAt: "2027-01-13T09:00:00.000Z" }),
  },
];

async function listRenderedRows(write) {
  Touchable.mockClear();
  await act(write);
  await advanceTime(100);
  return ROW_NAMES.filter((name) =>
    Touchable.mock.calls.some(([{ label }]) => label?.startsWith(name)),
  );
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
