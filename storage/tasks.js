import { saveEditedFields } from "./editorWrites";
import { assertProjectEditable } from "./projects";
import { deleteRecord, requireRecord, saveRecord, updateRecord } from "./writePath";

async function requireEditableTask(reader, id) {
  const task = await requireRecord(reader, "tasks", id);
  await assertProjectEditable(reader, task.projectId);
  return task;
}

async function getNextOrder(reader, { projectId = null, branchId = null }) {
  const { nextOrder } = await reader.selectRow(
    'SELECT coalesce(max("order") + 1, 0) AS nextOrder FROM tasks WHERE projectId IS ? AND branchId IS ?',
    [projectId, branchId],
  );
  return nextOrder;
}

export async function createTask(transaction, fields) {
  await assertProjectEditable(transaction, fields.projectId);
  return saveRecord(transaction, "tasks", {
    ...fields,
    order: await getNextOrder(transaction, fields),
  });
}

export async function editTask(transaction, { id, values, loadedValues }) {
  await requireEditableTask(transaction, id);
  return saveEditedFields(transaction, "tasks", { id, values, loadedValues });
}

export async function setTaskDone(transaction, { id, done }) {
  const task = await requireEditableTask(transaction, id);
  if (task.done === done) return task;
  return saveRecord(transaction, "tasks", { ...task, done, doneAt: done ? transaction.now : null });
}

/** Moves the task to the end of another branch or project. Its points move with it. */
export async function moveTask(transaction, { id, projectId, branchId }) {
  const task = await requireEditableTask(transaction, id);
  if (task.projectId === projectId && task.branchId === branchId) return task;
  await assertProjectEditable(transaction, projectId);
  const order = await getNextOrder(transaction, { projectId, branchId });
  return updateRecord(transaction, "tasks", id, { projectId, branchId, order });
}

export async function deleteTask(transaction, id) {
  await requireEditableTask(transaction, id);
  await deleteRecord(transaction, "tasks", id);
}
