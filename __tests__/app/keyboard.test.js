import { fireEvent, screen } from "expo-router/testing-library";

import { advanceTime, createTestApp, fillField } from "../../test/renderApp";
import { createSheetRecords, DRAFT_FIELD_LABELS, openTestSheet } from "../../test/sheetSteps";

let database, records;

beforeEach(async () => {
  const app = await createTestApp();
  database = app.database;
  records = await createSheetRecords(database);
  await app.renderAt("/");
});

test.each([
  ["aiKey", "API key", { autoCapitalize: "none", secureTextEntry: true, returnKeyType: "done" }],
  ["addTask", "Leaf", { returnKeyType: "next", submitBehavior: "submit" }],
  ["deleteAccount", "Type DELETE to confirm", { autoCapitalize: "characters", autoCorrect: false }],
  ["linkResourceForm", "Address", { autoCorrect: false, inputMode: "url", returnKeyType: "next" }],
  ["task", "Title", { returnKeyType: "done" }],
])("in %s, the keyboard of %s has %j", async (name, label, expectedProps) => {
  await openTestSheet(name, { database, records });

  const { props } = await screen.findByLabelText(label);

  expect(props).toMatchObject(expectedProps);
});

test.each([
  "branchForm",
  "checklistTask",
  "conversion",
  "linkResourceForm",
  "projectForm",
  "quickTask",
  "renameCategory",
  "task",
])("the return key saves and closes %s", async (name) => {
  await openTestSheet(name, { database, records });
  await fillField(DRAFT_FIELD_LABELS[name], "Herbs");

  fireEvent(screen.getByLabelText(DRAFT_FIELD_LABELS[name]), "submitEditing");
  await advanceTime(500);

  expect(screen.queryByLabelText("Sheet")).not.toBeOnTheScreen();
});
