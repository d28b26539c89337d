import { Buffer } from "node:buffer";

import { range } from "es-toolkit/math/range";

import { buildFile, buildZipFile } from "../../test/importFixtures";
import { createImportDevice } from "../../test/importSteps";

const UNPACKED_SIZE_OFFSET = 24;

function buildAlteredZip(alterBuffer) {
  const buffer = Buffer.from(buildZipFile({ "Soil.md": "Two parts loam" }, { level: 0 }).bytes);
  alterBuffer(buffer);
  return buildFile("vault.zip", buffer);
}

test.each([
  ["is empty", buildFile("a.md", "")],
  ["can't read this kind of file", buildFile("a.pdf", "%PDF")],
  ["needs the whole zip", buildFile("Habits.csv", "Position,Name")],
  ["isn't UTF-8", buildFile("a.md", Buffer.from("Soil", "utf16le"))],
  ["JSON file is damaged", buildFile("a.json", '{"version":1,"notes":[')],
  ["isn't a Heartwood backup", buildFile("a.json", '{"version":7}')],
  ["Update the app", buildFile("a.json", '{"version":2,"exportedAt":""}')],
  ["“notes” isn't a list", buildFile("a.json", '{"version":1,"exportedAt":"","notes":3}')],
  ["no Markdown notes", buildZipFile({ "a.txt": "" })],
  ["incomplete", buildFile("a.zip", buildZipFile({ "a.md": "Soil" }).bytes.slice(0, 60))],
  ["zip is damaged", buildAlteredZip((buffer) => buffer.write("sand", buffer.indexOf("loam")))],
  [
    "the limit is 2,000 MB",
    buildAlteredZip((buffer) =>
      buffer.writeUInt32LE(3e9, buffer.indexOf("PK\x01\x02") + UNPACKED_SIZE_OFFSET),
    ),
  ],
])("a refusal says %j", async (expectedText, file) => {
  const device = await createImportDevice();

  await expect(device.importFile(file)).rejects.toMatchObject({
    userMessage: expect.stringContaining(expectedText),
  });
});

test("a zip with too many entries is refused", async () => {
  const device = await createImportDevice();
  const contents = Object.fromEntries(range(50_001).map((index) => [`${index}.md`, ""]));

  await expect(device.importFile(buildZipFile(contents, { level: 0 }))).rejects.toThrow(
    "at most 50000 entries",
  );
});

test("an import that stops after its last batch leaves no record and no file", async () => {
  const device = await createImportDevice();
  const file = buildZipFile({ "Bed.md": "![[bed.png]]", "bed.png": "pixels" });
  function reportProgress(ratio) {
    if (ratio === 1) throw new Error("Aborted");
  }

  await expect(device.importFile(file, { reportProgress })).rejects.toThrow("Aborted");

  expect(await device.listRecords("notes")).toEqual([]);
  expect(device.mediaFiles.files.size).toBe(0);
});

test("the image of an import that ended before its own cleanup is deleted later", async () => {
  const device = await createImportDevice();
  const file = buildZipFile({ "Bed.md": "![[bed.png]]", "bed.png": "pixels" });
  const overrides = {
    mediaStore: { ...device.mediaStore, deleteAbandonedFiles: jest.fn() },
    reportProgress: () => Promise.reject(new Error("Killed")),
  };
  await expect(device.importFile(file, overrides)).rejects.toThrow("Killed");
  expect(device.mediaFiles.files.size).toBe(1);

  await device.mediaStore.deleteAbandonedFiles();

  expect(device.mediaFiles.files.size).toBe(0);
});

test("the cleanup keeps the image of a committed import", async () => {
  const device = await createImportDevice();
  await device.importFile(buildZipFile({ "Bed.md": "![[bed.png]]", "bed.png": "pixels" }));

  await device.mediaStore.deleteAbandonedFiles();

  expect(device.mediaFiles.files.size).toBe(1);
});
