import { appendTitleNumber, getTitleKey, sanitizeTitle } from "../domain/notes/titles";
import { bindNoteLinks } from "./noteLinks";
import { assertProjectEditable } from "./projects";
import { saveRecord } from "./writePath";

/** Returns the id of a note with this `title`, other than `excludedId`, or null. */
export async function findNoteIdByTitle(reader, title, excludedId = null) {
  const { id } = await reader.selectRow(
    "SELECT min(id) AS id FROM noteSummaries WHERE titleKey = ? AND id IS NOT ?",
    [getTitleKey(title), excludedId],
  );
  return id;
}

async function findFreeTitle(reader, text) {
  const baseTitle = sanitizeTitle(text);
  let title = baseTitle;
  for (let number = 2; await findNoteIdByTitle(reader, title); number += 1) {
    title = appendTitleNumber(baseTitle, number);
  }
  return title;
}

/** Creates a note. Its title is made valid and unique, and its links are bound. */
export async function createNote(transaction, fields) {
  await assertProjectEditable(transaction, fields.projectId);
  const title = await findFreeTitle(transaction, fields.title ?? "");
  const category = fields.category?.trim() || null;
  const [draft] = await bindNoteLinks(transaction, [{ ...fields, title, category }]);
  return saveRecord(transaction, "notes", draft);
}
