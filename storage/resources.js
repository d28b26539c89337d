import { saveEditedFields } from "./editorWrites";
import { assertProjectEditable } from "./projects";
import { deleteRecord, requireRecord, saveRecord } from "./writePath";

export function listResources(reader, projectId) {
  return reader.selectRows("SELECT * FROM resources WHERE projectId = ? ORDER BY createdAt, id", [
    projectId,
  ]);
}

async function assertResourceEditable(reader, id) {
  const { projectId } = await requireRecord(reader, "resources", id);
  await assertProjectEditable(reader, projectId);
}

export async function createResource(transaction, fields) {
  await assertProjectEditable(transaction, fields.projectId);
  return saveRecord(transaction, "resources", fields);
}

export async function editResource(transaction, { id, values, loadedValues }) {
  await assertResourceEditable(transaction, id);
  return saveEditedFields(transaction, "resources", { id, values, loadedValues });
}

export async function deleteResource(transaction, id) {
  await assertResourceEditable(transaction, id);
  await deleteRecord(transaction, "resources", id);
}
