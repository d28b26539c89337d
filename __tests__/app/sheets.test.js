import { act, screen } from "expo-router/testing-library";

import { openSheet } from "../../context/sheets";
import { createTestApp, fillField, pressControl } from "../../test/renderApp";

function getSheetLayers() {
  return screen.queryAllByLabelText("Sheet", { includeHiddenElements: true });
}

beforeEach(async () => {
  const { renderAt } = await createTestApp();
  await renderAt("/");
  await pressControl("New project");
  await fillField("Title", "Garden");
});

test("opening a sheet again with equal props adds no sheet", () => {
  act(() => openSheet("projectForm", { onCreated() {} }));

  expect(getSheetLayers().length).toBe(1);
});

test("a closing sheet keeps touches from the screen under it", async () => {
  await pressControl("Plant");

  expect(getSheetLayers()[0]).toHaveStyle({ pointerEvents: "box-only" });
});
