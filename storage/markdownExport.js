// Writes every note as a zipped Obsidian vault (docs/data-formats.md), a page of notes at a time.
import { chunk } from "es-toolkit/array/chunk";
import { strToU8 } from "fflate";

import { parsePath } from "../domain/import/paths";
import { rewriteLinkTitles } from "../domain/notes/wikiLinks";
import {
  assignNotePaths,
  ATTACHMENT_DIRECTORY,
  formatNoteFile,
  getAttachmentPath,
} from "../domain/vault/vaultExport";
import { createZipWriter } from "../domain/vault/zipWriter";
import { resolveNoteLinks } from "./noteLinks";
import { findRecords } from "./recordTables";

const PAGE_SIZE = 100;
const VAULT_SETTINGS = JSON.stringify({ attachmentFolderPath: ATTACHMENT_DIRECTORY });

export function listNoteNames(reader) {
  return reader.selectRows("SELECT id, title, category FROM notes ORDER BY id");
}

/** Returns `{id, path, text, mediaPaths}` for the notes with these `ids`. */
export async function readNoteFiles(reader, ids, pathsById) {
  const notes = await findRecords(reader, "notes", ids);
  const resolutions = await resolveNoteLinks(reader, notes);
  return notes.map((note, index) => {
    const { linksByKey } = resolutions[index];
    for (const link of linksByKey.values()) {
      const targetPath = pathsById.get(link.toNoteId);
      if (targetPath) link.title = parsePath(targetPath).baseName;
    }
    const blocks = note.blocks.map((block) => ({
      ...block,
      text: rewriteLinkTitles(block.text, linksByKey),
    }));
    const path = pathsById.get(note.id);
    const mediaPaths = blocks.map((block) => block.mediaPath).filter(Boolean);
    return { id: note.id, path, mediaPaths, text: formatNoteFile({ ...note, blocks }, path) };
  });
}

/** Passes the zip to `appendChunk` in pieces. Images that are not on this device are counted. */
export async function writeMarkdownExport({ database, mediaStore, appendChunk }) {
  const pathsById = assignNotePaths(await database.read(listNoteNames));
  const { addEntry, flushChunks, endArchive } = createZipWriter(appendChunk);
  const mediaPaths = new Set();

  addEntry(".obsidian/app.json", strToU8(VAULT_SETTINGS));
  for (const ids of chunk([...pathsById.keys()], PAGE_SIZE)) {
    for (const file of await database.read((reader) => readNoteFiles(reader, ids, pathsById))) {
      addEntry(file.path, strToU8(file.text));
      file.mediaPaths.forEach((mediaPath) => mediaPaths.add(mediaPath));
    }
    await flushChunks();
  }

  let missingImageCount = 0;
  for (const mediaPath of mediaPaths) {
    const bytes = await mediaStore.readFile(mediaPath);
    if (bytes) {
      addEntry(getAttachmentPath(mediaPath), bytes);
      await flushChunks();
    } else {
      missingImageCount += 1;
    }
  }
  await endArchive();
  return { noteCount: pathsById.size, missingImageCount };
}
