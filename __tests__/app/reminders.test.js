import { act, screen } from "expo-router/testing-library";

import { openItem } from "../../hooks/common/itemActions";
import { createProjectWithTasks } from "../../test/factories";
import { createTestApp, fillField, pressControl } from "../../test/renderApp";

let app;

beforeEach(async () => {
  app = await createTestApp();
});

describe("the menu in a reminder's sheet", () => {
  let project;

  beforeEach(async () => {
    ({ project } = await createProjectWithTasks(app.database));
    const reminder = await app.database.saveRecord("reminders", {
      text: "Order bulbs",
      fireAt: "2027-01-13T09:00:00.000Z",
      linkedType: "project",
      linkedId: project.id,
    });
    await app.renderAt("/search");
    act(() => openItem({ type: "reminder", id: reminder.id }));
    await pressControl("Reminder menu");
  });

  test("opens the linked item", async () => {
    await pressControl("Open project");

    expect(screen).toHavePathname(`/projects/${project.id}`);
  });

  test("completes the reminder", async () => {
    await pressControl("Mark as done");

    expect(await app.database.listRecords("reminders")).toMatchObject([
      { completedAt: expect.stringMatching(/^2027-01-12T09:00/) },
    ]);
  });

  test("deletes the reminder", async () => {
    await pressControl("Delete");

    expect(await app.database.listRecords("reminders")).toEqual([]);
  });
});

test("a save with a denied permission says that the reminder won't ring", async () => {
  app.services.notifier.answerPrompt = () => false;
  await app.renderAt("/reminders");
  await pressControl("New reminder");
  await fillField("Remind me to", "Order bulbs");

  await pressControl("Add reminder");

  expect(
    await screen.findByText("Saved. Notifications are off, so it won't ring."),
  ).toBeOnTheScreen();
});

test("the item picker names a link capture without text by its address", async () => {
  await app.database.saveRecord("captures", { kind: "link", url: "https://example.org/bulbs" });
  await app.renderAt("/reminders");
  await pressControl("New reminder");
  await pressControl("Linked to, Nothing");

  await pressControl("Captures", "radio");

  expect(await screen.findByRole("button", { name: "example.org/bulbs" })).toBeOnTheScreen();
});
