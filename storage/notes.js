import { toEditableBlocks } from "../domain/notes/blocks";
import {
  appendTitleNumber,
  getTitleKey,
  noteTitleSchema,
  sanitizeTitle,
} from "../domain/notes/titles";
import { saveStoredEdits } from "./editorWrites";
import { addFormerTitles, bindNoteLinks } from "./noteLinks";
import { assertProjectEditable } from "./projects";
import { findRecord, selectRecords } from "./recordTables";
import {
  deleteMatchingRecords,
  deleteRecord,
  requireRecord,
  saveRecord,
  updateRecord,
  updateStoredRecord,
  updateStoredRecords,
} from "./writePath";

/** Returns the id of a note with this `title`, other than `excludedId`, or null. */
export async function findNoteIdByTitle(reader, title, excludedId = null) {
  const { id } = await reader.selectRow(
    "SELECT min(id) AS id FROM noteSummaries WHERE titleKey = ? AND id IS NOT ?",
    [getTitleKey(title), excludedId],
  );
  return id;
}

async function findFreeTitle(reader, text, noteId) {
  const baseTitle = sanitizeTitle(text);
  let title = baseTitle;
  for (let number = 2; await findNoteIdByTitle(reader, title, noteId); number += 1) {
    title = appendTitleNumber(baseTitle, number);
  }
  return title;
}

/** Returns the message that says why the note `noteId` cannot have this `title`, or null. */
async function findTitleError(reader, title, noteId) {
  const { error } = noteTitleSchema.safeParse(title);
  if (error) return error.issues[0].message;
  const isTitleInUse = await findNoteIdByTitle(reader, title, noteId);
  return isTitleInUse ? "Another note already has this title." : null;
}

async function insertNote(transaction, fields) {
  const title = await findFreeTitle(transaction, fields.title ?? "");
  const category = fields.category?.trim() || null;
  const [draft] = await bindNoteLinks(transaction, [{ ...fields, title, category }]);
  return saveRecord(transaction, "notes", draft);
}

/** Creates a note. Its title is made valid and unique, and its links are bound. */
export async function createNote(transaction, fields) {
  await assertProjectEditable(transaction, fields.projectId);
  return insertNote(transaction, fields);
}

async function editNote(transaction, stored, { values, loadedValues, links, previousTitle }) {
  const [editedNote] = values.blocks
    ? await bindNoteLinks(transaction, [{ ...stored, ...values, links }])
    : [{ ...stored, ...values }];
  const ownLinks = stored.links.filter((link) => link.toNoteId === stored.id);
  const formerTitles = [previousTitle, ...ownLinks.map((link) => link.title)].filter(Boolean);

  const edit = {
    stored,
    values: { ...values, links: await addFormerTitles(transaction, editedNote, formerTitles) },
    loadedValues: { ...loadedValues, links: stored.links },
  };
  const [note] = await saveStoredEdits(transaction, "notes", [edit]);
  return note;
}

/**
 * Saves the `editedFields` of the editor's `draft`, and returns `{note, titleError}`. A draft that
 * is not stored, because it is new or was deleted elsewhere, is created. With a `titleError` the
 * blocks are still saved, under `previousTitle`: the title from before the user began to change it.
 */
export async function saveNoteDraft(
  transaction,
  { draft, editedFields, loadedValues, previousTitle = loadedValues.title },
) {
  const isTitleEdited = editedFields.includes("title");
  const titleError = isTitleEdited
    ? await findTitleError(transaction, draft.title, draft.id)
    : null;
  const stored = await findRecord(transaction, "notes", draft.id);
  if (!stored) return { note: await insertNote(transaction, draft), titleError };

  const values = editedFields.includes("blocks") ? { blocks: draft.blocks } : {};
  if (titleError) {
    values.title = previousTitle || (await findFreeTitle(transaction, draft.title, draft.id));
  } else if (isTitleEdited) {
    values.title = draft.title.trim();
  }
  const edit = { values, loadedValues, links: draft.links, previousTitle };
  return { note: await editNote(transaction, stored, edit), titleError };
}

/** Removes `block` from the note `noteId`, unless its stored text differs or the note is deleted. */
export async function removeNoteBlock(transaction, { noteId, block }) {
  const stored = await findRecord(transaction, "notes", noteId);
  if (!stored) return;
  const blocks = toEditableBlocks(stored.blocks).filter(
    ({ id, text }) => id !== block.id || text !== block.text,
  );
  await editNote(transaction, stored, {
    values: { blocks },
    loadedValues: stored,
    links: stored.links,
  });
}

export function setNoteCategory(transaction, { id, category }) {
  return updateRecord(transaction, "notes", id, { category });
}

export async function moveNote(transaction, { id, projectId }) {
  const note = await requireRecord(transaction, "notes", id);
  if (note.projectId === projectId) return note;
  await assertProjectEditable(transaction, note.projectId);
  await assertProjectEditable(transaction, projectId);
  return updateStoredRecord(transaction, "notes", note, { projectId });
}

/** Renames `category` in every note. A `name` that is already in use merges the two. */
export async function renameCategory(transaction, { category, name }) {
  if (name === category) return;
  const notes = await selectRecords(transaction, "SELECT * FROM notes WHERE category = ?", [
    category,
  ]);
  const edits = notes.map((stored) => ({ stored, changes: { category: name } }));
  await updateStoredRecords(transaction, "notes", edits);
}

/** Also deletes the resources that attach the note. Links to it stay, as broken links. */
export async function deleteNote(transaction, id) {
  await deleteMatchingRecords(transaction, "resources", "noteId = ?", [id]);
  await deleteRecord(transaction, "notes", id);
}
