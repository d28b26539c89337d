import { sortBy } from "es-toolkit/array/sortBy";
import { omit } from "es-toolkit/object/omit";
import { v5 as createNameUuid } from "uuid";

import { addLocalDays, toLocalDate } from "../domain/dates";
import { getLocalDue, toDueFields } from "../domain/taskDue";
import { buildNextInstance } from "../domain/taskRepeat";
import { saveEditedFields } from "./editorWrites";
import { assertProjectEditable, assertRecordsEditable, requireEditableRecord } from "./projects";
import { findRecord, findRecords } from "./recordTables";
import { listDueTasks } from "./taskLists";
import {
  deleteRecord,
  isUneditedGeneratedRecord,
  saveGeneratedRecord,
  saveRecord,
  updateRecord,
  updateStoredRecord,
  updateStoredRecords,
} from "./writePath";

const NEXT_INSTANCE_NAMESPACE = "5b9d7c1e-3a48-4f62-b0d5-9e27c4a1f836";

/** Two devices that complete the same task create the same record (docs/sync.md, A8). */
export function getNextInstanceId(taskId) {
  return createNameUuid(taskId, NEXT_INSTANCE_NAMESPACE);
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

/** A new date or repeat clears the anchor, so the series continues from the task's own date. */
export async function editTask(transaction, { id, values, loadedValues }) {
  await requireEditableRecord(transaction, "tasks", id);
  const task = await saveEditedFields(transaction, "tasks", { id, values, loadedValues });
  if (values.dueDate === loadedValues.dueDate && values.repeat === loadedValues.repeat) return task;
  return updateRecord(transaction, "tasks", id, { repeatAnchorDate: null });
}

async function createNextInstance(transaction, task, timeZone) {
  const id = getNextInstanceId(task.id);
  if (await findRecord(transaction, "tasks", id)) return;
  const today = toLocalDate(transaction.now, timeZone);
  await saveGeneratedRecord(transaction, "tasks", {
    id,
    ...buildNextInstance(task, { today, timeZone }),
  });
}

async function deleteUneditedNextInstance(transaction, task) {
  const instance = await findRecord(transaction, "tasks", getNextInstanceId(task.id));
  if (instance && isUneditedGeneratedRecord(instance))
    await deleteRecord(transaction, "tasks", instance.id);
}

/** `timeZone`, the device's, dates the next instance of a repeating task. */
export async function setTaskDone(transaction, { id, done, timeZone }) {
  const task = await requireEditableRecord(transaction, "tasks", id);
  if (task.done === done) return task;
  if (!done) await deleteUneditedNextInstance(transaction, task);
  else if (task.repeat !== "none") await createNextInstance(transaction, task, timeZone);
  const doneAt = done ? transaction.now : null;
  return updateStoredRecord(transaction, "tasks", task, { done, doneAt });
}

export async function clearTaskRepeat(transaction, id) {
  await requireEditableRecord(transaction, "tasks", id);
  return updateRecord(transaction, "tasks", id, { repeat: "none", repeatAnchorDate: null });
}

/** Each task keeps its time of day, and a repeating one the weekday or day of the month of its series. */
function saveDueDates(transaction, tasks, { dueDate, timeZone }) {
  const edits = tasks.map((task) => {
    const due = getLocalDue(task, timeZone);
    const repeatAnchorDate = task.repeat === "none" ? null : (task.repeatAnchorDate ?? due.dueDate);
    const dueFields = toDueFields({ ...due, dueDate }, timeZone);
    return { stored: task, changes: { repeatAnchorDate, ...dueFields } };
  });
  return updateStoredRecords(transaction, "tasks", edits);
}

/** A task that is already due on `dueDate` is not written, so a repeated call keeps the first Undo. */
export async function rescheduleTasks(transaction, { ids, dueDate, timeZone }) {
  const tasks = (await findRecords(transaction, "tasks", ids)).filter(
    (task) => getLocalDue(task, timeZone).dueDate !== dueDate,
  );
  await assertRecordsEditable(transaction, tasks);
  return saveDueDates(transaction, tasks, { dueDate, timeZone });
}

export async function rescheduleOverdueTasks(transaction, { today, timeZone }) {
  const rows = await listDueTasks(transaction, { lastDate: addLocalDays(today, -1), timeZone });
  const tasks = rows.map((row) => omit(row, ["projectTitle", "projectHarvestedAt"]));
  return saveDueDates(transaction, tasks, { dueDate: today, timeZone });
}

/** Moves the task to the end of another branch or project. Its points move with it. */
export async function moveTask(transaction, { id, projectId, branchId }) {
  const task = await requireEditableRecord(transaction, "tasks", id);
  if (task.projectId === projectId && task.branchId === branchId) return task;
  await assertProjectEditable(transaction, projectId);
  const order = await getNextOrder(transaction, { projectId, branchId });
  return updateStoredRecord(transaction, "tasks", task, { projectId, branchId, order });
}

/** Puts the tasks in the order of `ids`. They exchange `order` values, so only moved ones are written. */
export async function reorderTasks(transaction, ids) {
  const tasks = sortBy(await findRecords(transaction, "tasks", ids), ["order"]);
  const orderedTasks = sortBy(tasks, [(task) => ids.indexOf(task.id)]);
  const edits = [];
  let order = -Infinity;
  for (const [index, task] of orderedTasks.entries()) {
    // Tasks that two devices added can have equal values.
    order = Math.max(order + 1, tasks[index].order);
    if (order !== task.order) edits.push({ stored: task, changes: { order } });
  }
  const movedTasks = edits.map((edit) => edit.stored);
  await assertRecordsEditable(transaction, movedTasks);
  await updateStoredRecords(transaction, "tasks", edits);
}

export async function deleteTask(transaction, id) {
  await requireEditableRecord(transaction, "tasks", id);
  await deleteRecord(transaction, "tasks", id);
}
