import { canReceivePoints } from "../domain/focus/focusTimer";
import { getFocusTimer, getLastFocusSetup } from "./focusTimer";
import { listProjectTitles } from "./projects";
import { findProjectSummary } from "./projectSummaries";
import { findRecord } from "./recordTables";
import { listFocusableTasks } from "./taskLists";

/** Falls back to the newest project, and drops a task that is done or belongs to another project. */
async function resolveChoice(reader, { projectId, taskId }) {
  const [allProjects, task] = await Promise.all([
    listProjectTitles(reader),
    findRecord(reader, "tasks", taskId),
  ]);
  const projects = allProjects.filter(canReceivePoints);
  const project = projects.find(({ id }) => id === projectId) ?? projects[0];
  const isTaskUsable = task && !task.done && [null, project?.id].includes(task.projectId);
  return { projectId: project?.id ?? null, taskId: isTaskUsable ? task.id : null };
}

/**
 * Returns what the focus screen shows. Its project and task are those of the running timer, or
 * else of `choice` (`{projectId, taskId}` or null), or else of the last session.
 */
export async function readFocusPage(reader, choice) {
  const [timer, lastSetup] = await Promise.all([getFocusTimer(reader), getLastFocusSetup(reader)]);
  const { projectId, taskId } = timer ?? (await resolveChoice(reader, choice ?? lastSetup));
  const [project, task, openTasks] = await Promise.all([
    findProjectSummary(reader, projectId),
    findRecord(reader, "tasks", taskId),
    timer ? [] : listFocusableTasks(reader, projectId),
  ]);
  return { timer, project, task, openTasks, lastPlannedMin: lastSetup.plannedMin };
}
