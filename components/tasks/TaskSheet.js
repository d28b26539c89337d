import { useTaskQuery } from "../../hooks/tasks/taskQueries";
import { SheetQueryBoundary } from "../ui";
import { ReadOnlyTaskSheet } from "./ReadOnlyTaskSheet";
import { TaskFormSheet } from "./TaskFormSheet";

/** Opens the task `taskId`: for editing, or read-only if its project is harvested. */
export function TaskSheet({ taskId }) {
  return (
    <SheetQueryBoundary query={useTaskQuery(taskId)}>
      {({ task, project }) =>
        project?.harvestedAt ? (
          <ReadOnlyTaskSheet project={project} task={task} />
        ) : (
          <TaskFormSheet project={project} task={task} />
        )
      }
    </SheetQueryBoundary>
  );
}
