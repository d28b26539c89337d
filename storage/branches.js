import { saveEditedFields } from "./editorWrites";
import { assertProjectEditable, requireEditableRecord } from "./projects";
import { deleteMatchingRecords, deleteRecord, saveRecord, updateStoredRecords } from "./writePath";

export function listBranches(reader, projectId) {
  return reader.selectRows(
    'SELECT * FROM branches WHERE projectId = ? ORDER BY "order", createdAt, id',
    [projectId],
  );
}

export async function createBranch(transaction, { projectId, name }) {
  await assertProjectEditable(transaction, projectId);
  const lastBranch = (await listBranches(transaction, projectId)).at(-1);
  return saveRecord(transaction, "branches", {
    projectId,
    name,
    order: lastBranch ? lastBranch.order + 1 : 0,
  });
}

export async function editBranch(transaction, { id, values, loadedValues }) {
  await requireEditableRecord(transaction, "branches", id);
  return saveEditedFields(transaction, "branches", { id, values, loadedValues });
}

export async function moveBranch(transaction, { id, toIndex }) {
  const branch = await requireEditableRecord(transaction, "branches", id);
  const branches = (await listBranches(transaction, branch.projectId)).filter(
    (other) => other.id !== id,
  );
  branches.splice(toIndex, 0, branch);
  const edits = branches.map((stored, order) => ({ stored, changes: { order } }));
  await updateStoredRecords(transaction, "branches", edits);
}

/** Also deletes the branch's tasks. */
export async function deleteBranch(transaction, id) {
  const { projectId } = await requireEditableRecord(transaction, "branches", id);
  await deleteMatchingRecords(transaction, "tasks", "projectId = ? AND branchId = ?", [
    projectId,
    id,
  ]);
  await deleteRecord(transaction, "branches", id);
}
