import { saveEditedFields } from "./editorWrites";
import { assertProjectEditable, requireEditableRecord } from "./projects";
import { deleteRecord, deleteRecords, requireRecord, saveRecord, updateRecord } from "./writePath";

export function listResources(reader, projectId) {
  return reader.selectRows("SELECT * FROM resources WHERE projectId = ? ORDER BY createdAt, id", [
    projectId,
  ]);
}

export async function createResource(transaction, fields) {
  await assertProjectEditable(transaction, fields.projectId);
  return saveRecord(transaction, "resources", fields);
}

export async function editResource(transaction, { id, values, loadedValues }) {
  await requireEditableRecord(transaction, "resources", id);
  return saveEditedFields(transaction, "resources", { id, values, loadedValues });
}

export async function deleteResource(transaction, id) {
  await requireEditableRecord(transaction, "resources", id);
  await deleteRecord(transaction, "resources", id);
}

async function listNoteResourceIds(reader, { projectId, noteId }) {
  const resources = await reader.selectRows(
    "SELECT id FROM resources WHERE projectId = ? AND noteId = ?",
    [projectId, noteId],
  );
  return resources.map((resource) => resource.id);
}

/** Adds the note to the project's resources, once. The note itself is not changed. */
export async function attachNote(transaction, { projectId, noteId }) {
  const resourceIds = await listNoteResourceIds(transaction, { projectId, noteId });
  if (resourceIds.length > 0) return;
  const { title } = await requireRecord(transaction, "notes", noteId);
  await createResource(transaction, { projectId, noteId, kind: "note", label: title });
}

/** Takes the note out of the project, whether it is attached to it or belongs to it. */
export async function detachNote(transaction, { projectId, noteId }) {
  await assertProjectEditable(transaction, projectId);
  const resourceIds = await listNoteResourceIds(transaction, { projectId, noteId });
  await deleteRecords(transaction, "resources", resourceIds);
  const note = await requireRecord(transaction, "notes", noteId);
  if (note.projectId === projectId)
    await updateRecord(transaction, "notes", noteId, { projectId: null });
}

/** Returns the `{id, title}` of each project that has the note as a resource. */
export function listAttachedProjects(reader, noteId) {
  return reader.selectRows(
    `SELECT id, title FROM projects WHERE id IN (SELECT projectId FROM resources WHERE noteId = ?)
     ORDER BY title COLLATE NOCASE`,
    [noteId],
  );
}
