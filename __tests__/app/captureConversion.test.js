import { screen } from "expo-router/testing-library";

import { advanceTime, createTestApp, fillField, pressControl } from "../../test/renderApp";

let app;

/** Opens the Inbox with a text capture for each of `texts`, listed in that order. */
async function renderInbox(texts) {
  for (const text of texts.toReversed()) {
    await app.database.saveRecord("captures", { kind: "text", text });
  }
  await app.renderAt("/inbox");
}

async function confirmConversion(label = "Add task") {
  await pressControl(label);
  await advanceTime(500);
}

beforeEach(async () => {
  app = await createTestApp();
});

describe("sorting one capture", () => {
  beforeEach(async () => {
    await renderInbox(["Call the vet tomorrow 9am"]);
    await pressControl("Sort Call the vet tomorrow 9am");
  });

  test("needs no typing, and takes the due date from the text", async () => {
    await screen.findByText("The due date comes from “tomorrow 9am” in your capture.");

    await confirmConversion();

    expect(await app.database.listRecords("tasks")).toMatchObject([
      { title: "Call the vet", dueAt: "2027-01-13T09:00:00.000Z", projectId: null },
    ]);
  });

  test("keeps the words of a due date that is removed", async () => {
    await pressControl("Clear Due");

    await confirmConversion();

    expect(await app.database.listRecords("tasks")).toMatchObject([
      { dueDate: null, dueAt: null, description: "Call the vet tomorrow 9am" },
    ]);
  });

  test("keeps the date's words in a project's title", async () => {
    await pressControl("Project", "radio");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Call the vet tomorrow 9am");
  });

  test("keeps a typed title when the target changes", async () => {
    await fillField("Title", "Vet");

    await pressControl("Note", "radio");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Vet");
  });

  test("is reversed by Undo", async () => {
    await confirmConversion();

    await pressControl("Undo");

    expect(await app.database.listRecords("tasks")).toEqual([]);
    expect(await app.database.listRecords("captures")).toMatchObject([
      { status: "open", sortedToId: null },
    ]);
  });

  test("links the Sorted view to a target that shows its source", async () => {
    await confirmConversion();
    await pressControl("Sorted", "radio");

    await pressControl("Call the vet, Task", "link");

    expect(await screen.findByText("From your inbox")).toBeOnTheScreen();
  });

  test("can be followed by Back to inbox", async () => {
    await confirmConversion();
    await pressControl("Sorted", "radio");

    await pressControl("Back to inbox");

    expect(await screen.findByText("1 to sort")).toBeOnTheScreen();
  });
});

describe("Sort all", () => {
  beforeEach(async () => {
    await renderInbox(["Buy twine by Friday", "Oil the shears"]);
    await pressControl("Sort all");
  });

  test("steps through to Inbox zero", async () => {
    await confirmConversion();
    await confirmConversion();

    expect(await screen.findByText("Inbox zero")).toBeOnTheScreen();
  });

  test("starts the form over for the capture after a skipped one", async () => {
    await pressControl("Skip");

    expect(await screen.findByDisplayValue("Oil the shears")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Due, None" })).toBeOnTheScreen();
  });

  test("does not sort the next capture on a double tap", async () => {
    await pressControl("Add task");
    await screen.findByText("2 of 2");

    await confirmConversion();

    expect(await app.database.listRecords("tasks")).toHaveLength(1);
  });

  test("steps back on Undo", async () => {
    await confirmConversion();

    await pressControl("Undo");

    expect(await screen.findByDisplayValue("Buy twine")).toBeOnTheScreen();
  });
});

test("a harvested project is not offered", async () => {
  const harvestedAt = "2027-01-01T00:00:00.000Z";
  await app.database.saveRecord("projects", { title: "Garden" });
  await app.database.saveRecord("projects", { title: "Kitchen", harvestedAt });
  await renderInbox(["Buy twine"]);
  await pressControl("Sort Buy twine");
  await advanceTime(500);

  await pressControl("Project, No project");

  expect(screen.getByText("Garden")).toBeOnTheScreen();
  expect(screen.queryByText("Kitchen")).not.toBeOnTheScreen();
});

test("sorting from a capture's screen returns to the Inbox", async () => {
  await renderInbox(["Buy twine"]);
  await pressControl("Buy twine, 9:00");
  await pressControl("Sort");

  await confirmConversion();

  expect(screen).toHavePathname("/inbox");
});

test("a repeat in the text becomes the task's repeat", async () => {
  await renderInbox(["Water the beds every Monday"]);
  await pressControl("Sort Water the beds every Monday");

  await confirmConversion();

  expect(await app.database.listRecords("tasks")).toMatchObject([
    { title: "Water the beds", dueDate: "2027-01-18", repeat: "weekly" },
  ]);
});
