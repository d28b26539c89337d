import { act, screen } from "expo-router/testing-library";

import { openSheet } from "../../context/sheets";
import { deleteRecord, updateRecord } from "../../storage/writePath";
import { advanceTime, createTestApp, fillField, pressControl } from "../../test/renderApp";
import { createSheetRecords, DRAFT_FIELD_LABELS, openTestSheet } from "../../test/sheetSteps";

let app, database, records;

async function typeInSheet(name, label = DRAFT_FIELD_LABELS[name]) {
  await openTestSheet(name, { database, records });
  await fillField(label, "Half typed");
}

async function relaunchApp() {
  await app.relaunchApp();
  await advanceTime(1000);
}

/** Lets the app commit one more transaction, as if its process ended right after it. */
function dropWritesAfterNext() {
  const { database: appDatabase } = app.account;
  const { write } = appDatabase;
  jest.spyOn(appDatabase, "write").mockImplementationOnce(write).mockResolvedValue(undefined);
}

beforeEach(async () => {
  app = await createTestApp();
  database = app.database;
  records = await createSheetRecords(database);
  await app.renderAt("/");
});

test.each(Object.entries(DRAFT_FIELD_LABELS))(
  "a launch reopens %s with its typed text",
  async (name, label) => {
    await typeInSheet(name);

    await relaunchApp();

    expect(await screen.findByLabelText(label)).toHaveDisplayValue("Half typed");
  },
);

test("a reopened form survives another launch", async () => {
  await typeInSheet("task");
  await relaunchApp();

  await relaunchApp();

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Half typed");
});

test("a reopened form asks before it is discarded", async () => {
  await typeInSheet("conversion");
  await relaunchApp();

  await pressControl("Close");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("a reopened form keeps a choice as well as text", async () => {
  await typeInSheet("addTask");
  await pressControl("Beds", "radio");
  await relaunchApp();

  await pressControl("Add");

  expect(await database.listRecords("tasks")).toContainEqual(
    expect.objectContaining({ title: "Half typed", branchId: records.branches.id }),
  );
});

test("a reopened form still keeps a typed date as text", async () => {
  await openTestSheet("addTask", { database, records });
  await fillField("Leaf", "Watch Freaky Friday");
  await pressControl("Keep as text");
  await relaunchApp();

  await pressControl("Add");

  expect(await database.listRecords("tasks")).toContainEqual(
    expect.objectContaining({ title: "Watch Freaky Friday", dueDate: null }),
  );
});

test("a form beneath another one is reopened too", async () => {
  await typeInSheet("task");
  await typeInSheet("reminder");
  await relaunchApp();

  await pressControl("Save");

  expect(await screen.findByLabelText("Title")).toHaveDisplayValue("Half typed");
});

test.each([
  ["addTask", "Add"],
  ["calendarBlockForm", "Save"],
  ["checklistTask", "Add leaf"],
  ["conversion", "Add task"],
  ["harvestForm", "Harvest and seal"],
  ["renameCategory", "Save"],
  ["task", "Save"],
])("saving a reopened %s clears its draft", async (name, submitLabel) => {
  await typeInSheet(name);
  await relaunchApp();

  await pressControl(submitLabel);
  await advanceTime(1000);
  await relaunchApp();

  expect(screen.queryByLabelText("Sheet")).not.toBeOnTheScreen();
});

test.each([
  ["addTask", "Add"],
  ["calendarBlockForm", "Save"],
  ["quickTask", "Add"],
  ["renameCategory", "Save"],
  ["task", "Save"],
])("%s is not reopened if the process ends right after its save", async (name, submitLabel) => {
  await typeInSheet(name);
  dropWritesAfterNext();
  await pressControl(submitLabel);

  await relaunchApp();

  expect(screen.queryByLabelText("Sheet")).not.toBeOnTheScreen();
});

describe("a reopened form that turns a checklist item into a task", () => {
  beforeEach(async () => {
    await typeInSheet("checklistTask");
    await relaunchApp();
  });

  test("removes the item from its note", async () => {
    await pressControl("Add leaf");

    expect((await database.findRecord("notes", records.notes.id)).blocks).toEqual([]);
  });

  test("keeps an item whose text has changed since", async () => {
    const blocks = [{ ...records.notes.blocks[0], text: "Sow peas" }];
    await act(() => database.runWrite(updateRecord, "notes", records.notes.id, { blocks }));

    await pressControl("Add leaf");

    expect((await database.findRecord("notes", records.notes.id)).blocks).toEqual(blocks);
  });
});

test("a confirmed discard clears the draft", async () => {
  await typeInSheet("habitForm");

  await pressControl("Close");
  await pressControl("Discard");
  await relaunchApp();

  expect(screen.queryByLabelText("Sheet")).not.toBeOnTheScreen();
});

test("typing the stored text again clears the draft", async () => {
  await typeInSheet("habitForm");

  await fillField("Name", "Water");
  await relaunchApp();

  expect(screen.queryByLabelText("Sheet")).not.toBeOnTheScreen();
});

test.each([
  ["aiKey", "API key"],
  ["deleteAccount", "Type DELETE to confirm"],
])("the text typed in %s is never stored", async (name, label) => {
  await typeInSheet(name, label);

  const rows = await database.read((reader) => reader.selectRows("SELECT * FROM deviceState"));

  expect(JSON.stringify(rows)).not.toContain("Half typed");
});

describe("a draft of a task that has changed since", () => {
  beforeEach(async () => {
    await typeInSheet("task");
    const changes = { title: "Newer title", description: "Newer description" };
    await act(() => database.runWrite(updateRecord, "tasks", records.tasks.id, changes));
    await relaunchApp();
    await pressControl("Save");
  });

  test("saves only the edited field", async () => {
    expect(await database.findRecord("tasks", records.tasks.id)).toMatchObject({
      title: "Half typed",
      description: "Newer description",
    });
  });

  test("keeps the newer version as a conflict copy", async () => {
    const copies = await database.listRecords("conflictCopies");

    expect(copies.map((copy) => copy.record.title)).toContain("Newer title");
  });
});

test.each([
  ["task", "tasks", "title"],
  ["branchForm", "branches", "name"],
  ["calendarBlockForm", "calendarBlocks", "title"],
  ["captureForm", "captures", "text"],
  ["habitForm", "habits", "name"],
  ["linkResourceForm", "resources", "label"],
  ["projectForm", "projects", "title"],
  ["reminder", "reminders", "text"],
])("saving %s restores a record that was deleted meanwhile", async (name, collection, field) => {
  const { id } = records[collection];
  await typeInSheet(name);
  await act(() => database.runWrite(deleteRecord, collection, id));

  await pressControl("Save");

  expect(await database.findRecord(collection, id)).toEqual({
    ...records[collection],
    [field]: "Half typed",
    updatedAt: expect.any(String),
  });
});

test("saving an unedited form does not restore a deleted record", async () => {
  await openTestSheet("taskForm", { database, records });
  await act(() => database.runWrite(deleteRecord, "tasks", records.tasks.id));

  await pressControl("Save");

  expect(await database.listRecords("tasks")).toEqual([]);
});

describe("the Sort Wizard with two captures", () => {
  let capture;

  beforeEach(async () => {
    capture = await act(() => database.saveRecord("captures", { kind: "text", text: "Sow" }));
    act(() => openSheet("conversion", { captureIds: [capture.id, records.captures.id] }));
  });

  test("reopens on the capture whose title was typed", async () => {
    await pressControl("Skip");
    await screen.findByDisplayValue("Buy twine");
    await fillField("Title", "Half typed");
    await relaunchApp();

    await pressControl("Add task");

    expect((await database.findRecord("captures", records.captures.id)).status).toBe("sorted");
  });

  test("reopens on the same step", async () => {
    await pressControl("Skip");
    await screen.findByDisplayValue("Buy twine");
    await fillField("Title", "Half typed");

    await relaunchApp();

    expect(screen.getByText("2 of 2")).toBeOnTheScreen();
  });

  test("continues with the next capture after it is reopened", async () => {
    await fillField("Title", "Half typed");
    await relaunchApp();

    await pressControl("Add task");

    expect(await screen.findByDisplayValue("Buy twine")).toBeOnTheScreen();
  });

  test("drops a title typed for a capture that was sorted elsewhere", async () => {
    await fillField("Title", "Half typed");
    screen.unmount();
    await database.write((transaction) =>
      updateRecord(transaction, "captures", capture.id, { status: "sorted" }),
    );

    await app.renderAt("/");

    expect(await screen.findByLabelText("Title")).toHaveDisplayValue("Buy twine");
  });

  test("asks before skipping a capture whose title was typed", async () => {
    await fillField("Title", "Half typed");

    await pressControl("Skip");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});
