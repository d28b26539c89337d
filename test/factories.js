import { createProject } from "../storage/projects";
import { createTask } from "../storage/tasks";

/** Stores a project with tasks titled "Task 1", "Task 2" and so on, the done ones first. */
export function createProjectWithTasks(database, { doneCount = 0, openCount = 0, ...fields } = {}) {
  return database.write(async (transaction) => {
    const project = await createProject(transaction, { title: "Garden", ...fields });
    const tasks = [];
    for (let index = 0; index < doneCount + openCount; index += 1) {
      tasks.push(
        await createTask(transaction, {
          projectId: project.id,
          title: `Task ${index + 1}`,
          done: index < doneCount,
        }),
      );
    }
    return { project, tasks };
  });
}
