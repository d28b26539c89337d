import { screen } from "expo-router/testing-library";

import { loadAiSettings, saveAiSettings } from "../../storage/aiSettings";
import { saveRecords } from "../../storage/writePath";
import { advanceTime, createTestApp, fillField, pressControl } from "../../test/renderApp";

async function createAppWithKey(apiKey) {
  const app = await createTestApp();
  const stores = { database: app.database, secretStore: app.services.secretStore };
  await saveAiSettings(stores, { provider: "openai", apiKey });
  return { ...app, stores };
}

test("a typed key can be tested before it is saved", async () => {
  const { renderAt } = await createAppWithKey(null);
  await renderAt("/profile");
  await pressControl("Add your API key");
  await fillField("API key", " test-key ");

  await pressControl("Test key");

  expect(await screen.findByText("Key works")).toBeOnTheScreen();
});

test("Remove key deletes the key and keeps the provider", async () => {
  const { renderAt, stores } = await createAppWithKey("test-key");
  await renderAt("/profile");

  await pressControl("Remove key");
  await pressControl("Remove");

  expect(await loadAiSettings(stores)).toMatchObject({ provider: "openai", apiKey: null });
});

test.each([
  ["test-key", 1],
  [null, 0],
])("with the key %s, stored advice is shown %i times", async (apiKey, expectedCount) => {
  const { database, renderAt } = await createAppWithKey(apiKey);
  await database.saveRecord("coachAdvice", { text: "Rest." });

  await renderAt("/");
  await screen.findByText("No leaves or habits due");
  await advanceTime(100);

  expect(screen.queryAllByText("Rest.").length).toBe(expectedCount);
});

test("the project list works while the provider has not answered", async () => {
  const { database, services, renderAt } = await createAppWithKey("test-key");
  await database.runWrite(saveRecords, "captures", Array(11).fill({ kind: "text", text: "Idea" }));
  jest.spyOn(services.aiProvider, "generateText").mockReturnValue(new Promise(() => {}));
  services.connectivity.setIsOnline(true);
  await renderAt("/");

  await pressControl("New project");
  await fillField("Title", "Garden");
  await pressControl("Plant");
  await advanceTime(1000);

  expect(await screen.findByRole("button", { name: /^Garden, Seed/ })).toBeOnTheScreen();
  expect(services.aiProvider.generateText).toHaveBeenCalledTimes(1);
});
