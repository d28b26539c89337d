import { deleteRecords, updateRecord } from "../../storage/writePath";
import { buildFile } from "../../test/importFixtures";
import { addImportSteps } from "../../test/importSteps";
import { createSyncDevices, syncInOrder } from "../../test/syncDevices";

let first;
let second;
beforeEach(async () => {
  [first, second] = (await createSyncDevices(2)).map(addImportSteps);
});

test("two deleted tasks that are imported twice exist once on every device", async () => {
  const dig = await first.saveRecord("tasks", { title: "Dig" });
  const sow = await first.saveRecord("tasks", { title: "Sow" });
  const file = await first.exportJson();
  await first.runWrite(deleteRecords, "tasks", [dig.id, sow.id]);
  await syncInOrder(first, second);

  await first.importFile(file);
  await first.importFile(file);
  await syncInOrder(first, second);

  expect(await first.listRecords("tasks")).toHaveLength(2);
  expect(await second.listRecords("tasks")).toEqual(await first.listRecords("tasks"));
});

test("a later offline import of the same file neither duplicates nor replaces an edited note", async () => {
  const file = buildFile("Soil.md", "Two parts loam.");
  await first.importFile(file);
  await first.runWrite(updateRecord, "notes", (await first.findNote("Soil")).id, { title: "Loam" });
  second.setNow("2027-01-05T00:00:00.000Z");

  await second.importFile(file);
  await syncInOrder(first, second, first);

  expect(await second.listRecords("notes")).toMatchObject([{ title: "Loam" }]);
  expect(await first.listRecords("conflictCopies")).toEqual([]);
});

test("an imported note reaches another device", async () => {
  await first.importFile(buildFile("Soil.md", "See [[Compost]]."));

  await syncInOrder(first, second);

  expect(await second.listRecords("notes")).toEqual([await first.findNote("Soil")]);
});
