import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { advanceTime, createTestApp, pressControl } from "../../test/renderApp";

async function typeSearch(text) {
  fireEvent.changeText(screen.getByLabelText("Search everything"), text);
  await advanceTime(1000);
}

test("opening a result adds its search to the recent searches", async () => {
  const { database, renderAt } = await createTestApp();
  await database.saveRecord("notes", { title: "Compost" });
  await renderAt("/search");
  await typeSearch("comp");

  await pressControl("Compost, Note");
  await act(async () => router.back());
  await typeSearch("");

  expect(screen.getByRole("button", { name: "comp" })).toBeOnTheScreen();
});
