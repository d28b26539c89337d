import { Buffer } from "node:buffer";

import { mapKeys } from "es-toolkit/object/mapKeys";
import { mapValues } from "es-toolkit/object/mapValues";

import { listNotePage } from "../../storage/noteLists";
import { buildFile, buildZipFile, VAULT_CONTENTS } from "../../test/importFixtures";
import { createImportDevice } from "../../test/importSteps";
import { createTestNote, listBacklinkTitles } from "../../test/noteFactories";

let device;
beforeEach(async () => {
  device = await createImportDevice();
});

async function importNote(text, otherContents = {}) {
  await device.importFile(buildZipFile({ "Source.md": text, ...otherContents }));
  return device.findNote("Source");
}

test.each([
  ["## Beds", [{ type: "heading", text: "Beds" }]],
  ["Beds\n===", [{ type: "heading", text: "Beds" }]],
  ["> One\n> Two", [{ type: "quote", text: "One\nTwo" }]],
  [
    "- [x] Dig\n\t- [ ] Sow",
    [
      { text: "Dig", checked: true },
      { text: "Sow", type: "checklist" },
    ],
  ],
  ["- Tools\n- [ ] Dig\n- Seeds", [{ text: "- Tools" }, { text: "Dig" }, { text: "- Seeds" }]],
  [
    "Before ![[a.png|100]] after",
    [{ text: "Before" }, { type: "image", text: "" }, { text: "after" }],
  ],
  ["![The bed](Images/a.png)", [{ type: "image", text: "The bed" }]],
])("%j becomes blocks", async (text, expectedBlocks) => {
  const note = await importNote(text, { "Images/a.png": "pixels" });

  expect(note.blocks).toMatchObject(expectedBlocks);
});

test.each([
  "1. One\n   - Nested\n2. Two",
  "| A | B |\n| - | - |\n| 1 | 2 |",
  "```sh\n# comment\n\n- [ ] code\n```",
  "---\ntags:\n  - garden\n# comment\n---",
  "---\ncreated: {{date}}: [\n---",
  "[site]: https://example.com",
])("%j keeps its text", async (text) => {
  expect((await importNote(text)).blocks).toMatchObject([{ type: "paragraph", text }]);
});

test.each([
  "[[Soil mix]]",
  "[[soil MIX.md]]",
  "[[Garden/Soil mix]]",
  "[[Soil mix|Label]]",
  "| A |\n| - |\n| [[Soil mix\\|Label]] |",
  "[[Soil mix#Heading]]",
  "[[Soil mix#^block-id]]",
  "[Label](Soil%20mix.md)",
  "[Label](<Garden/Soil mix.md#Heading>)",
  "![[Soil mix]]",
  "[[Loam]]",
  '---\nrelated: "[[Soil mix]]"\n---',
])("%j gives a backlink", async (text) => {
  await importNote(text, { "Garden/Soil mix.md": "---\naliases: [Loam]\n---" });

  expect(await listBacklinkTitles(device, await device.findNote("Soil mix"))).toEqual(["Source"]);
});

test("a link to a heading alone resolves to its own note", async () => {
  const note = await importNote("[[#Beds]]");

  expect(note.links).toEqual([{ toNoteId: note.id, title: "Source" }]);
});

test.each([
  "`[[Soil]]`",
  "```\n[A](Soil.md)\n```",
  "    [[Soil]]",
  "[A](https://example.com/Soil.md)",
])("%j is not a link to a note", async (text) => {
  expect((await importNote(text, { "Soil.md": "" })).links).toEqual([]);
});

test("the top directory becomes the category", async () => {
  await importNote("", { "Garden/Beds/Soil.md": "" });

  expect((await device.findNote("Soil")).category).toBe("Garden");
});

test("links reach the right one of two files with equal names", async () => {
  await importNote("[[Work/Plan]]", {
    "Home/Plan.md": "",
    "Work/Plan.md": "",
    "Work/Desk.md": "[[Plan]]",
  });

  const backlinkTitles = await listBacklinkTitles(device, await device.findNote("Plan (Work)"));
  expect(backlinkTitles.sort()).toEqual(["Desk", "Source"]);
});

test("a link may name the wrapping directory", async () => {
  await device.importFile(
    buildZipFile({ "Garden/Beds.md": "[[Garden/Soil]]", "Garden/Soil.md": "" }),
  );

  expect(await listBacklinkTitles(device, await device.findNote("Soil"))).toEqual(["Beds"]);
});

test("a UTF-8 name without the zip's UTF-8 flag is decoded", async () => {
  const zipText = Buffer.from(buildZipFile({ "Caf__.md": "" }).bytes).toString("latin1");

  await device.importFile(
    buildFile("a.zip", Buffer.from(zipText.replaceAll("Caf__", "Caf\xC3\xA9"), "latin1")),
  );

  expect(await device.listRecords("notes")).toMatchObject([{ title: "Café" }]);
});

test("a file named like a stored note is added beside it", async () => {
  await createTestNote(device, "Soil", "Mine");

  await device.importFile(buildFile("Soil.md", "Theirs"));

  expect((await device.findNote("Soil")).blocks).toMatchObject([{ text: "Mine" }]);
  expect((await device.findNote("Soil 2")).blocks).toMatchObject([{ text: "Theirs" }]);
});

test("a single file links to a stored note", async () => {
  const soil = await createTestNote(device, "Soil");

  await device.importFile(buildFile("Beds.md", "[[Garden/Soil]]"));

  expect(await listBacklinkTitles(device, soil)).toEqual(["Beds"]);
});

test("an imported note is listed with the time of its import", async () => {
  await importNote("Text");

  const { notes } = await device.runRead(listNotePage, { limit: 1 });
  expect(notes[0].editedAt).toBe("2027-01-04T10:00:00.000Z");
});

test("an entry's name never becomes a path on disk", async () => {
  await importNote("![[bed.png]]", { "../../bed.png": "pixels" });

  expect([...device.mediaFiles.files.keys()]).toEqual([
    expect.stringMatching(/^users\/[\da-f-]{36}\/media\/[\da-f-]{36}\.png$/),
  ]);
});

test("the preview names what is left out", async () => {
  const contents = {
    ...VAULT_CONTENTS,
    "Old.md": Buffer.from("café", "latin1"),
    "Long.md": "a".repeat(1_000_001),
  };

  const { omissions } = await device.importFile(buildZipFile(contents));

  expect(omissions).toEqual([
    { reason: "unsupportedFile", name: "Kitchen/Menu.canvas" },
    { reason: "oversizedNote", name: "Long.md" },
    { reason: "invalidEncoding", name: "Old.md" },
    { reason: "missingImage", name: "bed.png" },
  ]);
});

test.each([
  ["no change", VAULT_CONTENTS],
  ["a byte-order mark", mapValues(VAULT_CONTENTS, (text) => `\uFEFF${text}`)],
  ["CRLF", mapValues(VAULT_CONTENTS, (text) => text.replaceAll("\n", "\r\n"))],
  ["trailing spaces", mapValues(VAULT_CONTENTS, (text) => text.replaceAll("\n", " \n"))],
  ["upper-case names", mapKeys(VAULT_CONTENTS, (_, path) => path.toUpperCase())],
  ["wrapping directories", mapKeys(VAULT_CONTENTS, (_, path) => `Backup/Vault/${path}`)],
  ["__MACOSX entries", { ...VAULT_CONTENTS, "__MACOSX/Garden/._Soil.md": "metadata" }],
])("a second import with %s adds nothing", async (_, contents) => {
  await device.importFile(buildZipFile(VAULT_CONTENTS));

  const summary = await device.importFile(buildZipFile(contents));

  expect(summary).toMatchObject({ counts: [], unchangedCount: 3 });
});
