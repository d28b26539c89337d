import { listProjectNotes } from "./noteLists";
import { findProjectSummary } from "./projectSummaries";
import { findRecord, selectRecords } from "./recordTables";
import { listResources } from "./resources";

/** Returns the project with its summary, its resources, its notes and each branch's tasks, or null. */
export async function findProjectDetail(reader, id) {
  const [project, summary, tasks, { focusMinutes }, notes, resources] = await Promise.all([
    findRecord(reader, "projects", id),
    findProjectSummary(reader, id),
    selectRecords(
      reader,
      'SELECT * FROM tasks WHERE projectId = ? ORDER BY "order", createdAt, id',
      [id],
    ),
    reader.selectRow(
      `SELECT coalesce(sum(plannedMin), 0) AS focusMinutes FROM focusSessions
       WHERE projectId = ? AND completed = 1`,
      [id],
    ),
    listProjectNotes(reader, id),
    listResources(reader, id),
  ]);
  if (!project) return null;

  const branchesById = new Map(
    summary.branches.map((branch) => [branch.id, { ...branch, tasks: [] }]),
  );
  for (const task of tasks)
    (branchesById.get(task.branchId) ?? branchesById.get(null)).tasks.push(task);
  const branches = [...branchesById.values()];
  return { ...project, ...summary, focusMinutes, branches, notes, resources };
}
