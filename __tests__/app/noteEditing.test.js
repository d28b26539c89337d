import { fireEvent, screen } from "expo-router/testing-library";
import { Platform } from "react-native";

import * as blockAppearance from "../../components/noteEditor/blockAppearance";
import { fonts } from "../../design";
import {
  activateBlock,
  openTestNote,
  pressBackspace,
  reportCaret,
} from "../../test/noteEditorSteps";
import { createTestNote } from "../../test/noteFactories";
import { advanceTime, fillField, pressControl } from "../../test/renderApp";

afterEach(() => {
  Platform.OS = "ios";
});

test("pasted lines are stored as blocks, in order", async () => {
  const { saveBlocks } = await openTestNote("");

  fireEvent.changeText(activateBlock("Empty paragraph"), "beans\npeas\n\nkale");

  expect(await saveBlocks()).toMatchObject([{ text: "beans" }, { text: "peas" }, { text: "kale" }]);
});

test("the link picker opens on the second bracket after composed text", async () => {
  await openTestNote("");
  const input = activateBlock("Empty paragraph");

  await fillField("Paragraph", "「土」");
  await fillField("Paragraph", "「土」[");
  expect(screen.queryByLabelText("Close link picker")).not.toBeOnTheScreen();
  await fillField("Paragraph", "「土」[[");

  expect(screen.getByLabelText("Close link picker")).toBeOnTheScreen();
  expect(input).toHaveDisplayValue("「土」[[");
});

test("the link picker creates a note and links to it", async () => {
  const { database, note, saveBlocks } = await openTestNote("Sow");

  fireEvent.changeText(activateBlock("Sow"), "Sow [[Kale");
  await pressControl("Create “Kale”");

  expect(await saveBlocks()).toMatchObject([{ text: "Sow [[Kale]]" }]);
  expect((await database.findRecord("notes", note.id)).links).toEqual([
    { toNoteId: expect.any(String), title: "Kale" },
  ]);
});

test("Enter chooses the link picker's first note", async () => {
  const { database, saveBlocks } = await openTestNote("Sow");
  await createTestNote(database, "Kale", "");
  const input = activateBlock("Sow");
  fireEvent.changeText(input, "Sow [[Ka");
  await screen.findByRole("button", { name: "Kale" });

  fireEvent.changeText(input, "Sow [[Ka\n");

  expect(await saveBlocks()).toMatchObject([{ text: "Sow [[Kale]]" }]);
});

test("a list item shows a bullet", async () => {
  await openTestNote("- beans");

  expect(screen.getByRole("group", { name: "• beans" })).toBeOnTheScreen();
});

test("Italic formats a word inside a Chinese sentence", async () => {
  await openTestNote("去花园浇水");
  fireEvent(activateBlock("去花园浇水"), "selectionChange", {
    nativeEvent: { selection: { start: 1, end: 3 } },
  });

  await pressControl("Italic");
  await pressControl("Done");

  expect(screen.getByText("花园")).toHaveStyle({ fontFamily: fonts.italic });
});

test("a broken link creates its note and opens it", async () => {
  await openTestNote("Sow [[Kale]]");

  await pressControl("Kale, missing note", "link");
  await pressControl("Create note");

  expect(await screen.findByRole("button", { name: "Beds, Sow Kale" })).toBeOnTheScreen();
});

test("Backspace merges after Enter, although the input reports its caret from before the split", async () => {
  await openTestNote("beanspeas");
  const input = activateBlock("beanspeas");
  fireEvent.changeText(input, "beans\npeas");
  reportCaret(input, 6);

  pressBackspace(input);

  expect(input).toHaveDisplayValue("beanspeas");
});

test("on Android, the Backspace that deleted a block's last letter does not also merge it", async () => {
  const { saveBlocks } = await openTestNote("beans\np");
  const input = activateBlock("p");
  fireEvent.changeText(input, "");
  Platform.OS = "android";

  pressBackspace(input);

  expect(await saveBlocks()).toMatchObject([{ text: "beans" }, { text: "" }]);
});

test("Undo puts a deleted block back", async () => {
  const { saveBlocks } = await openTestNote("beans\n[] peas\nkale");
  activateBlock("peas");
  await pressControl("Delete block");
  expect(await saveBlocks()).toHaveLength(2);

  await pressControl("Undo");

  expect(await saveBlocks()).toMatchObject([
    { text: "beans" },
    { type: "checklist", text: "peas" },
    { text: "kale" },
  ]);
});

test("a checklist item becomes a task", async () => {
  const { database, saveBlocks } = await openTestNote("Shop\n[] Buy twine");
  activateBlock("Buy twine");

  await pressControl("Turn into a leaf");
  await pressControl("Add leaf");

  expect(await saveBlocks()).toMatchObject([{ text: "Shop" }]);
  expect(await database.listRecords("tasks")).toMatchObject([{ title: "Buy twine" }]);
});

test("a typed category is stored", async () => {
  const { database, note } = await openTestNote("");

  await pressControl("Category, None");
  await fillField("Name", " Garden ");
  await pressControl("Save");

  expect(await database.findRecord("notes", note.id)).toMatchObject({ category: "Garden" });
});

test("a keystroke in a note of 1,000 blocks, and its autosave, render only its own block", async () => {
  const lines = Array.from({ length: 1000 }, (_, index) => `Line ${index} of [[Beds]]`);
  const { saveBlocks } = await openTestNote(lines.join("\n"));
  const input = activateBlock("Line 3 of Beds");
  await advanceTime(1000);
  // Every block calls this function when it renders.
  const renderSpy = jest.spyOn(blockAppearance, "getBlockAppearance");

  fireEvent.changeText(input, "Line 3 of [[Beds]]!");
  await saveBlocks();
  await advanceTime(1000);

  expect(renderSpy.mock.calls.map(([block]) => block.text)).toEqual(["Line 3 of [[Beds]]!"]);
});
