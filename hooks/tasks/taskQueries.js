import { findRecord } from "../../storage/recordTables";
import { useDatabaseQuery } from "../common/useDatabaseQuery";

/** Reads `{task, project}`, where `project` can be null, or null if the task does not exist. */
export function useTaskQuery(taskId) {
  return useDatabaseQuery({
    queryKey: ["tasks", "detail", taskId],
    tables: ["tasks", "projects"],
    async read(reader) {
      const task = await findRecord(reader, "tasks", taskId);
      return task && { task, project: await findRecord(reader, "projects", task.projectId) };
    },
    // A form takes its initial values once, so it must not start from cached data.
    gcTime: 0,
  });
}
