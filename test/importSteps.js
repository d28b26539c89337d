import { Buffer } from "node:buffer";

import { previewImport } from "../storage/importPreview";
import { applyImport } from "../storage/importWrites";
import { writeJsonExport } from "../storage/jsonExport";
import { writeMarkdownExport } from "../storage/markdownExport";
import { createMediaStore } from "../sync/mediaStore";
import { createTestDatabase, TEST_USER } from "./database";
import { createFakeMediaFiles } from "./fakes/mediaFiles";
import { buildFile } from "./importFixtures";

/** Adds import, export and a media store to a test database. */
export function addImportSteps(database) {
  const mediaFiles = createFakeMediaFiles();
  const mediaStore = createMediaStore({ database, mediaFiles, userId: TEST_USER.id });
  const context = { database, mediaStore, today: "2027-01-12", apiUrl: "", reportProgress() {} };

  async function exportFile(name, writeExport) {
    const chunks = [];
    await writeExport({ ...context, appendChunk: (chunk) => chunks.push(Buffer.from(chunk)) });
    return buildFile(name, Buffer.concat(chunks));
  }

  return {
    ...database,
    mediaFiles,
    mediaStore,
    exportJson: () => exportFile("backup.json", writeJsonExport),
    exportMarkdown: () => exportFile("notes.zip", writeMarkdownExport),
    findNote: async (title) =>
      (await database.listRecords("notes")).find((note) => note.title === title),

    /** Resolves to the preview's summary. `overrides` apply to the write. */
    async importFile(file, overrides) {
      const { plan, summary } = await previewImport(file, context);
      await applyImport(plan, { ...context, ...overrides });
      return summary;
    },
  };
}

export async function createImportDevice(databaseOptions) {
  return addImportSteps(await createTestDatabase(databaseOptions));
}
