import { Buffer } from "node:buffer";

import * as fc from "fast-check";

import { buildDemoRecords } from "../../dev/demo/buildDemoRecords";
import { COLLECTION_NAMES } from "../../domain/recordSchemas";
import { findDueTransfer } from "../../storage/mediaFiles";
import { saveRecords } from "../../storage/writePath";
import { TEST_USER } from "../../test/database";
import { buildFile } from "../../test/importFixtures";
import { createImportDevice } from "../../test/importSteps";

const OTHER_ID = "11111111-1111-4111-8111-111111111111";
const OTHER_USER = { ...TEST_USER, id: OTHER_ID };
const PHOTO = { kind: "image", mediaPath: `media/${OTHER_ID}.jpg` };

const text = fc.string({ unit: "grapheme" });
const title = text.map((value) => `A${value}`);
const id = fc.uuid();
const instant = fc.integer({ min: 0, max: 4e12 }).map((time) => new Date(time).toISOString());
const date = instant.map((value) => value.slice(0, 10));
const blockType = fc.constantFrom("paragraph", "heading", "checklist", "quote");
const DRAFT_FIELDS = {
  projects: { title, strategy: text, harvestedAt: fc.option(instant) },
  resources: { projectId: id, kind: fc.constant("link"), url: text },
  branches: { projectId: id, name: title, order: fc.integer() },
  tasks: { projectId: fc.option(id), title, done: fc.boolean(), dueDate: fc.option(date) },
  captures: {
    kind: fc.constant("image"),
    text,
    mediaPath: id.map((value) => `media/${value}.jpg`),
  },
  notes: {
    title,
    category: fc.option(text),
    blocks: fc.array(fc.record({ id, type: blockType, text })),
  },
  habits: { name: title, weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6]), startDate: date },
  habitLogs: { habitId: id, date, done: fc.boolean(), skipped: fc.boolean() },
  reminders: { text: title, fireAt: instant },
  calendarBlocks: {
    title,
    start: instant,
    end: fc.constant("2100-01-01T00:00:00.000Z"),
    excludedDates: fc.array(date),
  },
  focusSessions: { projectId: id, plannedMin: fc.integer({ min: 5, max: 90 }), startedAt: instant },
  coachAdvice: { text, basis: fc.record({ title }) },
  conflictCopies: { collection: fc.constant("tasks"), recordId: id, record: fc.record({ title }) },
};

function listAllRecords(device) {
  return Promise.all(COLLECTION_NAMES.map(device.listRecords));
}

async function createFilledDevice(draftsByCollection) {
  const device = await createImportDevice();
  for (const [collection, drafts] of Object.entries(draftsByCollection)) {
    await device.runWrite(saveRecords, collection, drafts);
  }
  return device;
}

test("any export imports into an empty account as equal data", async () => {
  const accounts = fc.record(
    Object.fromEntries(
      COLLECTION_NAMES.map((name) => [
        name,
        fc.array(fc.record(DRAFT_FIELDS[name]), { maxLength: 4 }),
      ]),
    ),
  );
  const property = fc.asyncProperty(accounts, async (drafts) => {
    const source = await createFilledDevice(drafts);
    const target = await createImportDevice({ user: OTHER_USER, now: "2028-01-01T00:00:00.000Z" });

    await target.importFile(await source.exportJson());

    expect(await listAllRecords(target)).toEqual(await listAllRecords(source));
  });

  await fc.assert(property, { seed: 9, numRuns: 40 });
});

test("an account's own export adds nothing to it", async () => {
  const device = await createFilledDevice(buildDemoRecords());

  expect((await device.importFile(await device.exportJson())).counts).toEqual([]);
});

test("an export of one project has every entity key, and its title imports exactly", async () => {
  const source = await createFilledDevice({ projects: [{ title: 'Beds, "north" 🌱' }] });
  const file = await source.exportJson();
  const target = await createImportDevice();

  await target.importFile(file);

  expect(Object.keys(JSON.parse(Buffer.from(file.bytes)))).toEqual(
    expect.arrayContaining(COLLECTION_NAMES),
  );
  expect(await target.listRecords("projects")).toMatchObject([{ title: 'Beds, "north" 🌱' }]);
});

test.each([
  ["2027-01-05T00:00:00.000Z", "Stored"],
  ["2027-01-03T00:00:00.000Z", "Exported"],
])("of a backup from January 4 and a record from %s, %j stays", async (now, expectedTitle) => {
  const source = await createFilledDevice({ tasks: [{ id: OTHER_ID, title: "Exported" }] });
  const target = await createImportDevice({ now });
  await target.saveRecord("tasks", { id: OTHER_ID, title: "Stored" });

  await target.importFile(await source.exportJson());

  expect(await target.listRecords("tasks")).toMatchObject([{ title: expectedTitle }]);
});

test("an invalid record is listed as left out", async () => {
  const source = await createFilledDevice({ tasks: [{ title: "Dig" }] });
  const json = Buffer.from((await source.exportJson()).bytes).toString();

  const { omissions } = await source.importFile(buildFile("a.json", json.replace('"Dig"', "7")));

  expect(omissions).toEqual([{ reason: "invalidRecord", name: "Leaf 1 (title)" }]);
});

test("the preview says that another account's media cannot be imported", async () => {
  const source = await createFilledDevice({ captures: [PHOTO] });
  const target = await createImportDevice({ user: OTHER_USER });

  const { omissions } = await target.importFile(await source.exportJson());

  expect(omissions).toEqual([{ reason: "otherAccountMedia", name: "Photo" }]);
});

test("the same account's media is queued for download", async () => {
  const source = await createFilledDevice({ captures: [PHOTO] });
  const target = await createImportDevice();

  await target.importFile(await source.exportJson());

  expect(await target.runRead(findDueTransfer, 0)).toMatchObject({ transfer: "download" });
});

test.each(["backup.json (1)", "backup.json.txt"])("a backup saved as %j imports", async (name) => {
  const [source, target] = [await createImportDevice(), await createImportDevice()];
  await source.saveRecord("projects", { title: "Garden" });

  await target.importFile({ ...(await source.exportJson()), name });

  expect(await target.listRecords("projects")).toMatchObject([{ title: "Garden" }]);
});
