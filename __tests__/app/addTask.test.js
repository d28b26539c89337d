import { createProjectWithTasks } from "../../test/factories";
import { createTestApp, fillField, pressControl } from "../../test/renderApp";

let app;

beforeEach(async () => {
  app = await createTestApp();
  const { project } = await createProjectWithTasks(app.database);
  await app.renderAt(`/projects/${project.id}`);
  await pressControl("Add leaf");
  await fillField("Leaf", "Buy boards on Friday");
});

test("a date typed on the canvas becomes the task's due date", async () => {
  await pressControl("Add");

  expect(await app.database.listRecords("tasks")).toMatchObject([
    { title: "Buy boards", dueDate: "2027-01-15" },
  ]);
});

test("a typed repeat becomes the task's repeat", async () => {
  await fillField("Leaf", "Water the beds every Monday");

  await pressControl("Add");

  expect(await app.database.listRecords("tasks")).toMatchObject([
    { title: "Water the beds", dueDate: "2027-01-18", repeat: "weekly" },
  ]);
});

test("a date typed on the canvas can be kept as text", async () => {
  await pressControl("Keep as text");
  await pressControl("Add");

  expect(await app.database.listRecords("tasks")).toMatchObject([
    { title: "Buy boards on Friday", dueDate: null },
  ]);
});
