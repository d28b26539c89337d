import { act, screen } from "expo-router/testing-library";
import { BackHandler, Platform } from "react-native";

import { openSheet } from "../../context/sheets";
import { createTestApp, fillField, pressControl } from "../../test/renderApp";

function getSheetLayers() {
  return screen.queryAllByLabelText("Sheet", { includeHiddenElements: true });
}

function pressBackButton() {
  const [, handleBack] = BackHandler.addEventListener.mock.lastCall;
  return act(async () => handleBack());
}

beforeEach(async () => {
  const { renderAt } = await createTestApp();
  await renderAt("/");
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(BackHandler, "addEventListener");
  await pressControl("New project");
  await fillField("Title", "Garden");
});

afterEach(() => jest.restoreAllMocks());

test("opening a sheet again with equal props adds no sheet", () => {
  act(() => openSheet("projectForm", { onCreated() {} }));

  expect(getSheetLayers().length).toBe(1);
});

test("a closing sheet keeps touches from the screen under it", async () => {
  await pressControl("Plant");

  expect(getSheetLayers()[0]).toHaveStyle({ pointerEvents: "box-only" });
});

test("Android's back button asks before discarding typed text", async () => {
  await pressBackButton();

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("Android's back button asks nothing while a saved form closes", async () => {
  await pressControl("Plant");

  await pressBackButton();

  expect(screen.queryByText("Discard your changes?")).not.toBeOnTheScreen();
});
