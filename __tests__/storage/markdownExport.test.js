import { Buffer } from "node:buffer";

import { sortBy } from "es-toolkit/array/sortBy";
import * as fc from "fast-check";
import { strFromU8, unzipSync } from "fflate";

import { toPlainText } from "../../domain/notes/richText";
import { createNote } from "../../storage/notes";
import { createImportDevice } from "../../test/importSteps";
import { createTestNote } from "../../test/noteFactories";

const MEDIA_PATH = "media/11111111-1111-4111-8111-111111111111.png";
const WORDS = [
  "Soil",
  "été",
  "土",
  "🌱",
  "a/b",
  "why?",
  "C#",
  "x:y",
  '"north"',
  "CON",
  "v1.",
  "**bold**",
  "a.md",
];

const phrase = fc
  .array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 3 })
  .map((words) => words.join(" "));
const lines = fc.array(phrase, { minLength: 1, maxLength: 3 }).map((items) => items.join("\n"));
const block = fc.oneof(
  fc.record({ type: fc.constant("heading"), text: phrase }),
  fc.record({ type: fc.constantFrom("paragraph", "quote"), text: lines }),
  fc.record({ type: fc.constant("checklist"), text: lines, checked: fc.boolean() }),
  lines.map((text) => ({ type: "paragraph", text: `\`\`\`\n# ${text}\n\n[[Code]]\n\`\`\`` })),
  phrase.map((text) => ({ type: "paragraph", text: `| A |\n| - |\n| ${text} |` })),
);
const note = fc.record({
  title: phrase,
  category: fc.option(phrase),
  blocks: fc.array(block, { maxLength: 6 }),
});

async function describeNotes(device) {
  const notes = await device.listRecords("notes");
  return sortBy(notes, ["title"]).map(({ title, category, blocks, links }) => ({
    title,
    category,
    blocks: blocks.map(({ type, text, checked }) => ({ type, text, checked })),
    linkedTitles: links.map((link) => notes.find(({ id }) => id === link.toNoteId).title),
  }));
}

async function moveNotes(source) {
  const target = await createImportDevice();
  await target.importFile(await source.exportMarkdown());
  return target;
}

test("notes and their links survive the Markdown round trip", async () => {
  const property = fc.asyncProperty(fc.array(note, { minLength: 1 }), async (drafts) => {
    const source = await createImportDevice();
    const linkBlocks = [];
    for (const draft of drafts) {
      const { title } = await source.runWrite(createNote, {
        ...draft,
        blocks: [...draft.blocks, ...linkBlocks],
      });
      linkBlocks.push({ type: "paragraph", text: `See [[${title}]].` });
    }

    expect(await describeNotes(await moveNotes(source))).toEqual(await describeNotes(source));
  });

  await fc.assert(property, { seed: 9, numRuns: 60 });
});

test("an image survives the round trip with its caption", async () => {
  const source = await createImportDevice();
  await source.mediaStore.writeFile(MEDIA_PATH, Uint8Array.of(1, 2));
  const blocks = [{ type: "image", text: "Bed [north]", mediaPath: MEDIA_PATH }];
  await source.runWrite(createNote, { title: "Bed", category: "Garden", blocks });

  const target = await moveNotes(source);

  const [image] = (await target.findNote("Bed")).blocks;
  expect(image.text).toBe("Bed [north]");
  expect([...(await target.mediaStore.readFile(image.mediaPath))]).toEqual([1, 2]);
});

test.each(["# 1 seller", "&#32;", "Total\n---", "---\ntags: [a]\n---"])(
  "the paragraph %j reads the same after the round trip",
  async (text) => {
    const source = await createImportDevice();
    await source.runWrite(createNote, { title: "Why?", blocks: [{ type: "paragraph", text }] });

    const { blocks } = await (await moveNotes(source)).findNote("Why?");

    expect(blocks.map((item) => toPlainText(item.text))).toEqual([text]);
  },
);

test("the blocks after an unclosed code fence keep their type", async () => {
  const source = await createImportDevice();
  const checklistBlock = { type: "checklist", text: "Dig", checked: true };
  const blocks = [{ type: "paragraph", text: "```js\nlet depth" }, checklistBlock];
  await source.runWrite(createNote, { title: "Bed", blocks });

  const target = await moveNotes(source);

  expect((await target.findNote("Bed")).blocks.at(-1)).toMatchObject(checklistBlock);
});

test.each([
  { type: "heading", text: "Order #" },
  { type: "paragraph", text: "- ```\n  depth\n  ```" },
  { type: "paragraph", text: "    Sow in March" },
  { type: "paragraph", text: "\tSow in March\n\tor April" },
  { type: "checklist", text: "Dig\n\nthe north bed" },
])("the $type $text is unchanged by the round trip", async (noteBlock) => {
  const source = await createImportDevice();
  await source.runWrite(createNote, { title: "Seeds", blocks: [noteBlock] });

  const target = await moveNotes(source);

  expect((await target.findNote("Seeds")).blocks).toMatchObject([noteBlock]);
});

test.each(["  Then rest", "    - Spade\n    - Fork"])(
  "the paragraph %j stays separate from a checklist item above it",
  async (text) => {
    const source = await createImportDevice();
    const blocks = [
      { type: "checklist", text: "Dig" },
      { type: "paragraph", text },
    ];
    await source.runWrite(createNote, { title: "Bed", blocks });

    const target = await moveNotes(source);

    expect((await target.findNote("Bed")).blocks).toMatchObject(blocks);
  },
);

test.each([
  ["../Plan: A/B?", "Plan A B"],
  ["NUL", "NUL_"],
  ["土".repeat(150), "土".repeat(66)],
])("the title %j gives a safe file name, which links use", async (title, expectedName) => {
  const device = await createImportDevice();
  await createTestNote(device, title);
  await createTestNote(device, "Index", `[[${title}]]`);

  const entries = unzipSync((await device.exportMarkdown()).bytes);

  expect(Object.keys(entries)).toContain(`${expectedName}.md`);
  expect(strFromU8(entries["Index.md"])).toBe(`[[${expectedName}]]\n`);
});

test("an entry is marked as a readable Unix file", async () => {
  const device = await createImportDevice();
  await createTestNote(device, "Käse");

  const bytes = Buffer.from((await device.exportMarkdown()).bytes);

  const directoryHeader = bytes.subarray(bytes.lastIndexOf("PK\x01\x02"));
  const systemId = directoryHeader.readUInt8(5);
  const fileMode = directoryHeader.readUInt16LE(40);
  expect({ systemId, fileMode }).toEqual({ systemId: 3, fileMode: 0o644 });
});

test("an account's own Markdown export adds nothing to it", async () => {
  const device = await createImportDevice();
  await createTestNote(device, "Why?", "See [[Soil]]", { category: "Garden" });

  expect((await device.importFile(await device.exportMarkdown())).counts).toEqual([]);
});
