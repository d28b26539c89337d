import { READ_ONLY_MESSAGE } from "../constants/messages";
import { RuleError } from "../domain/errors";
import { canHarvestProject } from "../domain/growth";
import { describeHarvestRequirement } from "../domain/projectText";
import { harvestReflectionSchema } from "../domain/recordSchemas";
import { overwritesUnseenValue, saveConflictCopy, saveEditedFields } from "./editorWrites";
import { findProjectSummary } from "./projectSummaries";
import {
  deleteMatchingRecords,
  deleteRecord,
  requireRecord,
  saveRecord,
  updateRecord,
} from "./writePath";

export const CHILD_COLLECTIONS = ["branches", "tasks", "resources"];

/** Throws if the project is harvested. A null or unknown `projectId` counts as no project. */
export async function assertProjectEditable(reader, projectId) {
  if (!projectId) return;
  const sql = "SELECT harvestedAt FROM projects WHERE id = ?";
  const project = await reader.selectRow(sql, [projectId]);
  if (project?.harvestedAt) {
    throw new RuleError(`Project ${projectId} is harvested and read-only`, READ_ONLY_MESSAGE);
  }
}

/** Throws if the project of any of `records` is harvested. */
export async function assertRecordsEditable(reader, records) {
  const projectIds = new Set(records.map((record) => record.projectId));
  for (const projectId of projectIds) await assertProjectEditable(reader, projectId);
}

/** Returns a record that has a `projectId`. Throws if it is missing or its project is harvested. */
export async function requireEditableRecord(reader, collection, id) {
  const record = await requireRecord(reader, collection, id);
  await assertProjectEditable(reader, record.projectId);
  return record;
}

/** Returns the `{id, title, harvestedAt, archivedAt}` of every project, for pickers. */
export function listProjectTitles(reader) {
  return reader.selectRows(
    `SELECT id, title, harvestedAt, archivedAt FROM projects
     ORDER BY archivedAt IS NOT NULL, createdAt DESC`,
  );
}

export function createProject(transaction, fields) {
  return saveRecord(transaction, "projects", fields);
}

export async function editProject(transaction, { id, values, loadedValues }) {
  await assertProjectEditable(transaction, id);
  return saveEditedFields(transaction, "projects", { id, values, loadedValues });
}

/** Saves only the edited 5W1H answers, so an answer that another device changed meanwhile stays. */
export async function editProjectAnswers(transaction, { id, answers, loadedAnswers }) {
  await assertProjectEditable(transaction, id);
  const project = await requireRecord(transaction, "projects", id);
  const editedEntries = Object.entries(answers).filter(
    ([question, answer]) => answer !== loadedAnswers[question],
  );
  const hasConflict = editedEntries.some(([question, value]) =>
    overwritesUnseenValue({
      storedValue: project.w5h1[question],
      loadedValue: loadedAnswers[question],
      value,
    }),
  );

  if (hasConflict) await saveConflictCopy(transaction, "projects", project);
  return updateRecord(transaction, "projects", id, {
    w5h1: { ...project.w5h1, ...Object.fromEntries(editedEntries) },
  });
}

export async function archiveProject(transaction, id) {
  await assertProjectEditable(transaction, id);
  return updateRecord(transaction, "projects", id, { archivedAt: transaction.now });
}

export function unarchiveProject(transaction, id) {
  return updateRecord(transaction, "projects", id, { archivedAt: null });
}

export async function assertProjectHarvestable(reader, id) {
  await requireRecord(reader, "projects", id);
  const summary = await findProjectSummary(reader, id);
  if (!canHarvestProject(summary)) {
    throw new RuleError(
      `A harvest needs doneTaskCount > 0 and openTaskCount = 0, got ${summary.doneTaskCount} and ${summary.openTaskCount}`,
      describeHarvestRequirement(summary),
    );
  }
}

export async function harvestProject(transaction, { id, harvestReflection }) {
  await assertProjectEditable(transaction, id);
  await assertProjectHarvestable(transaction, id);
  return updateRecord(transaction, "projects", id, {
    harvestReflection: harvestReflectionSchema.parse(harvestReflection),
    harvestedAt: transaction.now,
    archivedAt: null,
  });
}

export function reopenProject(transaction, id) {
  return updateRecord(transaction, "projects", id, { harvestedAt: null });
}

/** Also deletes its branches, tasks and resources. Notes, habits, reminders and sessions stay. */
export async function deleteProject(transaction, id) {
  for (const collection of CHILD_COLLECTIONS) {
    await deleteMatchingRecords(transaction, collection, "projectId = ?", [id]);
  }
  await deleteRecord(transaction, "projects", id);
}
