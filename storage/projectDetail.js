import { listProjectNotes } from "./noteLists";
import { findProjectSummary } from "./projectSummaries";
import { findRecord, selectRecords } from "./recordTables";
import { listResources } from "./resources";

/** Returns the project with its summary, its resources, its notes and each branch's tasks, or null. */
export async function findProjectDetail(reader, id) {
  const summary = await findProjectSummary(reader, id);
  if (!summary) return null;

  const tasks = await selectRecords(
    reader,
    'SELECT * FROM tasks WHERE projectId = ? ORDER BY "order", createdAt, id',
    [id],
  );
  const branchesById = new Map(
    summary.branches.map((branch) => [branch.id, { ...branch, tasks: [] }]),
  );
  for (const task of tasks)
    (branchesById.get(task.branchId) ?? branchesById.get(null)).tasks.push(task);

  const { focusMinutes } = await reader.selectRow(
    `SELECT coalesce(sum(plannedMin), 0) AS focusMinutes FROM focusSessions
     WHERE projectId = ? AND completed = 1`,
    [id],
  );
  return {
    ...(await findRecord(reader, "projects", id)),
    ...summary,
    focusMinutes,
    branches: [...branchesById.values()],
    notes: await listProjectNotes(reader, id),
    resources: await listResources(reader, id),
  };
}
