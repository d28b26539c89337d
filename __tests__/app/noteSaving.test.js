import { act, fireEvent, screen } from "expo-router/testing-library";
import { AppState } from "react-native";

import { buildBlocksFromText } from "../../domain/notes/blocks";
import { storeRecords, storeTombstones } from "../../storage/recordTables";
import { activateBlock, openTestNote } from "../../test/noteEditorSteps";
import { createTestNote, editTestNote, readNoteText } from "../../test/noteFactories";
import { advanceTime, createTestApp, fillField, pressControl } from "../../test/renderApp";

const PULL_TIME = "2027-01-12T09:30:00.000Z";

async function pullText({ database, note }, text) {
  const pulledNote = { ...note, updatedAt: PULL_TIME, blocks: buildBlocksFromText(text) };
  await database.runWrite(storeRecords, "notes", [pulledNote]);
  await advanceTime(10);
}

describe("a new note", () => {
  let database;

  beforeEach(async () => {
    AppState.addEventListener.mockClear();
    const app = await createTestApp();
    database = app.database;
    await app.renderAt("/notes");
    await pressControl("New note");
  });

  test("is discarded if it is left untouched", async () => {
    await pressControl("Back");

    expect(await database.listRecords("notes")).toEqual([]);
  });

  test("is stored at once when the app goes to the background", async () => {
    fireEvent.changeText(activateBlock("Empty paragraph"), "buy twine");

    await act(async () => {
      for (const [, listener] of AppState.addEventListener.mock.calls) listener("background");
    });

    expect(await database.listRecords("notes")).toMatchObject([
      { title: "Untitled", blocks: [{ text: "buy twine" }] },
    ]);
  });

  test("is stored at once on Back", async () => {
    await fillField("Title", "Twine");

    await pressControl("Back");

    expect(await database.listRecords("notes")).toMatchObject([{ title: "Twine" }]);
  });
});

test("opening a note whose link was renamed writes nothing", async () => {
  const { database, renderAt } = await createTestApp();
  const target = await createTestNote(database, "Soil");
  const note = await createTestNote(database, "Beds", "Add [[Soil]]");
  await editTestNote(database, target, { title: "Loam" });
  await renderAt(`/notes/${note.id}`);
  await screen.findByDisplayValue("Beds");

  activateBlock("Add Loam");
  await pressControl("Back");

  expect(await database.findRecord("notes", note.id)).toEqual(note);
});

test("typing up to a taken title leaves the note's own title, not a part of the new one", async () => {
  const { database, note, saveBlocks } = await openTestNote("");
  await createTestNote(database, "Soil");
  await fillField("Title", "Soi");
  await saveBlocks();

  await fillField("Title", "Soil");

  expect(await screen.findByText("Another note already has this title.")).toBeOnTheScreen();
  expect(await database.findRecord("notes", note.id)).toMatchObject({ title: "Beds" });
});

test("a pulled change is shown while there is no unsaved edit", async () => {
  const app = await openTestNote("beans");

  await pullText(app, "peas");

  expect(await screen.findByText("peas")).toBeOnTheScreen();
});

test("an edit of a pulled change makes no conflict copy", async () => {
  const app = await openTestNote("beans");
  await pullText(app, "peas");

  fireEvent.changeText(activateBlock("peas"), "peas!");
  await app.saveBlocks();

  expect(await app.database.listRecords("conflictCopies")).toEqual([]);
});

test("a change pulled during an unsaved edit becomes a conflict copy", async () => {
  const app = await openTestNote("beans");
  fireEvent.changeText(activateBlock("beans"), "beans!");

  await pullText(app, "peas");

  expect(await app.saveBlocks()).toMatchObject([{ text: "beans!" }]);
  expect(await app.database.listRecords("conflictCopies")).toMatchObject([
    { record: { blocks: [{ text: "peas" }] } },
  ]);
});

test("a link keeps its note when that is renamed during an unsaved edit", async () => {
  const { database, note, saveBlocks } = await openTestNote("Add [[Soil]]");
  const target = await createTestNote(database, "Soil");
  await advanceTime(10);
  fireEvent.changeText(activateBlock("Add Soil"), "Add [[Soil]]!");

  await database.runWrite(storeRecords, "notes", [{ ...target, title: "Loam" }]);
  await saveBlocks();

  expect(await readNoteText(database, note)).toBe("Add [[Loam]]!");
});

test("an unsaved edit outlives a delete on another device", async () => {
  const { database, note, saveBlocks } = await openTestNote("beans");
  fireEvent.changeText(activateBlock("beans"), "beans!");

  await database.runWrite(storeTombstones, "notes", [{ id: note.id, updatedAt: PULL_TIME }]);

  expect(await saveBlocks()).toMatchObject([{ text: "beans!" }]);
});

describe("after a failed save", () => {
  beforeEach(async () => {
    const { account, saveBlocks } = await openTestNote("beans");
    jest.spyOn(account.database, "write").mockRejectedValue(new Error("disk full"));
    fireEvent.changeText(activateBlock("beans"), "beans!");
    await saveBlocks();
  });

  test("the text stays, with a message", () => {
    expect(screen.getByText("Couldn't save. Your words are still here.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Paragraph")).toHaveDisplayValue("beans!");
  });

  test("leaving asks first", async () => {
    await pressControl("Back");

    expect(await screen.findByText("Leave without saving?")).toBeOnTheScreen();
  });
});
