import { buildBlocksFromText, joinBlockText } from "../domain/notes/blocks";
import { findNoteDetail, listBacklinks } from "../storage/noteDetail";
import { createNote, saveNoteDraft } from "../storage/notes";

export function createTestNote(database, title, text = "", fields = {}) {
  return database.runWrite(createNote, { title, blocks: buildBlocksFromText(text), ...fields });
}

/** Opens the note as the editor does, and saves `changes` to its title or blocks. */
export async function editTestNote(database, { id }, changes) {
  const note = await database.runRead(findNoteDetail, id);
  return database.runWrite(saveNoteDraft, {
    draft: { ...note, ...changes },
    editedFields: Object.keys(changes),
    loadedValues: { title: note.title, blocks: note.storedBlocks },
  });
}

/** Returns the note's Markdown as the editor shows it. */
export async function readNoteText(database, { id }) {
  return joinBlockText((await database.runRead(findNoteDetail, id)).blocks);
}

export async function listBacklinkTitles(database, { id }) {
  const { backlinks } = await database.runRead(listBacklinks, { noteId: id, limit: 10 });
  return backlinks.map((backlink) => backlink.title);
}
