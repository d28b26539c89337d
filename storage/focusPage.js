import { canReceivePoints } from "../domain/focus/focusTimer";
import { listFocusableTasks } from "./focusSessions";
import { getFocusTimer, getLastFocusSetup } from "./focusTimer";
import { listProjectTitles } from "./projects";
import { findProjectSummary } from "./projectSummaries";
import { findRecord } from "./recordTables";

/** Falls back to the newest project, and drops a task that is done or belongs to another project. */
async function resolveChoice(reader, { projectId, taskId }) {
  const projects = (await listProjectTitles(reader)).filter(canReceivePoints);
  const project = projects.find(({ id }) => id === projectId) ?? projects[0];
  const task = await findRecord(reader, "tasks", taskId);
  const isTaskUsable = task && !task.done && [null, project?.id].includes(task.projectId);
  return { projectId: project?.id ?? null, taskId: isTaskUsable ? task.id : null };
}

/**
 * Returns what the focus screen shows. Its project and task are those of the running timer, or
 * else of `choice` (`{projectId, taskId}` or null), or else of the last session.
 */
export async function readFocusPage(reader, choice) {
  const timer = await getFocusTimer(reader);
  const lastSetup = await getLastFocusSetup(reader);
  const { projectId, taskId } = timer ?? (await resolveChoice(reader, choice ?? lastSetup));
  return {
    timer,
    project: await findProjectSummary(reader, projectId),
    task: await findRecord(reader, "tasks", taskId),
    openTasks: timer ? [] : await listFocusableTasks(reader, projectId),
    lastPlannedMin: lastSetup.plannedMin,
  };
}
