import { saveEditedFields } from "./editorWrites";
import { assertProjectEditable } from "./projects";
import { deleteRecord, deleteRecords, requireRecord, saveRecord, updateRecord } from "./writePath";

export function listBranches(reader, projectId) {
  return reader.selectRows(
    'SELECT * FROM branches WHERE projectId = ? ORDER BY "order", createdAt, id',
    [projectId],
  );
}

async function requireEditableBranch(reader, id) {
  const branch = await requireRecord(reader, "branches", id);
  await assertProjectEditable(reader, branch.projectId);
  return branch;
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
  await requireEditableBranch(transaction, id);
  return saveEditedFields(transaction, "branches", { id, values, loadedValues });
}

export async function moveBranch(transaction, { id, toIndex }) {
  const branch = await requireEditableBranch(transaction, id);
  const branches = (await listBranches(transaction, branch.projectId)).filter(
    (other) => other.id !== id,
  );
  branches.splice(toIndex, 0, branch);
  for (const [order, { id: branchId }] of branches.entries()) {
    await updateRecord(transaction, "branches", branchId, { order });
  }
}

/** Also deletes the branch's tasks. */
export async function deleteBranch(transaction, id) {
  const { projectId } = await requireEditableBranch(transaction, id);
  const tasks = await transaction.selectRows(
    "SELECT id FROM tasks WHERE projectId = ? AND branchId = ?",
    [projectId, id],
  );
  await deleteRecords(
    transaction,
    "tasks",
    tasks.map((task) => task.id),
  );
  await deleteRecord(transaction, "branches", id);
}
