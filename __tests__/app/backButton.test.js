import { act, screen } from "expo-router/testing-library";
import { BackHandler, Platform } from "react-native";

import { SHEET_COMPONENTS } from "../../components/shell/sheetComponents";
import { advanceTime, createTestApp, fillField, pressControl } from "../../test/renderApp";
import { createSheetRecords, DRAFT_FIELD_LABELS, openTestSheet } from "../../test/sheetSteps";

let database, records;

/** Android calls the latest listener first. */
async function pressBackButton() {
  const [, handleBack] = BackHandler.addEventListener.mock.lastCall;
  await act(async () => handleBack());
  await advanceTime(0);
}

async function showSheet(name) {
  await openTestSheet(name, { database, records });
  await screen.findByRole("button", { name: /^(Close|Back)$/ });
}

beforeEach(async () => {
  const app = await createTestApp();
  database = app.database;
  records = await createSheetRecords(database);
  await app.renderAt("/");
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(BackHandler, "addEventListener");
});

afterEach(() => jest.restoreAllMocks());

test.each(Object.keys(SHEET_COMPONENTS))("closes %s", async (name) => {
  await showSheet(name);

  await pressBackButton();

  expect(screen.queryByLabelText("Sheet")).not.toBeOnTheScreen();
});

test.each(Object.entries({ ...DRAFT_FIELD_LABELS, aiKey: "API key", noteCategory: "Name" }))(
  "asks before discarding the text typed in %s",
  async (name, label) => {
    await showSheet(name);
    await fillField(label, "Half typed");

    await pressBackButton();

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  },
);

test("saves the text of a sheet that autosaves", async () => {
  await showSheet("projectStrategy");
  await fillField("Strategy", "Start small");

  await pressBackButton();

  expect((await database.findRecord("projects", records.projects.id)).strategy).toBe("Start small");
});

test("closes only the top sheet", async () => {
  await showSheet("habitForm");
  await showSheet("picker");

  await pressBackButton();

  expect(screen.getByText("Edit habit")).toBeOnTheScreen();
});

test("asks nothing while a saved form closes", async () => {
  await showSheet("projectForm");
  await fillField("Title", "Orchard");
  await pressControl("Save");

  await pressBackButton();

  expect(screen.queryByText("Discard your changes?")).not.toBeOnTheScreen();
});
