import { act, screen } from "expo-router/testing-library";

import { saveConflictCopy } from "../../storage/editorWrites";
import { markRejected } from "../../storage/pendingChanges";
import { openSessionStore } from "../../storage/sessionStore";
import { createTestApp, fillField, pressControl } from "../../test/renderApp";

async function openDeletionSheet() {
  const app = await createTestApp();
  app.services.connectivity.setIsOnline(true);
  await app.renderAt("/profile");
  await pressControl("Delete account");
  return app;
}

test("a long push shows its progress", async () => {
  const { account, services, renderAt } = await createTestApp();
  services.connectivity.setIsOnline(true);
  await renderAt("/profile");

  const progress = { direction: "push", doneCount: 1000, totalCount: 4000 };
  act(() => account.syncEngine.statusStore.setState({ isSyncing: true, progress }));

  expect(await screen.findByText("Sending 1,000 of 4,000…")).toBeOnTheScreen();
});

test("a rejected record is listed with its reason", async () => {
  const { database, renderAt } = await createTestApp();
  await database.saveRecord("tasks", { title: "Dig" });
  await database.runWrite(markRejected, { sequence: 1 }, "It is too large to sync.");
  await renderAt("/profile");

  await pressControl("Couldn't sync, 1 item");

  expect(await screen.findByText("It is too large to sync.")).toBeOnTheScreen();
});

test("Delete account is disabled offline", async () => {
  const { renderAt } = await createTestApp();

  await renderAt("/profile");

  expect(await screen.findByRole("button", { name: "Delete account" })).toBeDisabled();
  expect(screen.getByText("Connection needed")).toBeOnTheScreen();
});

test("deletion needs the exact word", async () => {
  await openDeletionSheet();

  await fillField("Type DELETE to confirm", "delete");

  expect(screen.getByRole("button", { name: "Delete everything" })).toBeDisabled();
});

test("confirming the deletion plays the warning haptic", async () => {
  const { account, services } = await openDeletionSheet();
  jest.spyOn(account.apiClient, "deleteAccount").mockRejectedValue(new Error("503"));

  await fillField("Type DELETE to confirm", "DELETE");
  await pressControl("Delete everything");
  await screen.findByText(/^Couldn't delete your account/);

  expect(services.haptics.playWarning).toHaveBeenCalledTimes(1);
});

test("a refused deletion shows an error", async () => {
  const { account } = await openDeletionSheet();
  jest.spyOn(account.apiClient, "deleteAccount").mockRejectedValue(new Error("503"));

  await fillField("Type DELETE to confirm", "DELETE");
  await pressControl("Delete everything");

  expect(await screen.findByText(/^Couldn't delete your account/)).toBeOnTheScreen();
});

test("signing out with pending records says how many", async () => {
  const { database, renderAt } = await createTestApp();
  await database.saveRecord("tasks", { title: "Dig" });
  await database.saveRecord("tasks", { title: "Sow" });
  await renderAt("/profile");

  await pressControl("Sign out");

  expect(await screen.findByText(/^2 changes haven't synced/)).toBeOnTheScreen();
});

test("the chosen appearance is stored for the next launch", async () => {
  const { services, renderAt } = await createTestApp();
  await renderAt("/profile");

  await pressControl("Dark", "tab");

  expect(await (await openSessionStore(services)).loadAppearance()).toBe("dark");
});

test("the canvas shows the conflict of one of its branches", async () => {
  const { database, renderAt } = await createTestApp();
  const project = await database.saveRecord("projects", { title: "Garden" });
  const branch = await database.saveRecord("branches", { projectId: project.id, name: "Beds" });
  await database.runWrite(saveConflictCopy, "branches", { ...branch, name: "Pots" });
  await renderAt(`/projects/${project.id}`);

  await pressControl("Compare");

  expect(await screen.findByText("Pots")).toBeOnTheScreen();
});

test("Undo restores a dismissed version", async () => {
  const { database, renderAt } = await createTestApp();
  const task = await database.saveRecord("tasks", { title: "Dig" });
  await database.runWrite(saveConflictCopy, "tasks", { ...task, title: "Dig bed" });
  await renderAt("/profile/conflicts");
  await pressControl("Dismiss");
  await screen.findByText("Nothing to compare");

  await pressControl("Undo");

  expect(await screen.findByText("Dig bed")).toBeOnTheScreen();
});

test("the exact alarms row opens Android's setting", async () => {
  const { services, renderAt } = await createTestApp();
  services.notifier.hasExactAlarmSetting = true;
  await renderAt("/profile");

  await pressControl(/^Exact alarms/);

  expect(services.notifier.calls).toContain("openExactAlarmSettings");
});

test("Sync now queues a rejected record again", async () => {
  const { database, services, renderAt } = await createTestApp();
  await database.saveRecord("tasks", { title: "Dig" });
  await database.runWrite(markRejected, { sequence: 1 }, "It is too large to sync.");
  services.connectivity.setIsOnline(true);
  await renderAt("/profile");
  await screen.findByText(/ 0 pending$/);

  await pressControl("Sync now");

  expect(await screen.findByText(/ 1 pending$/)).toBeOnTheScreen();
});
