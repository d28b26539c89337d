import { LinkedBlocks } from "../calendar";
import { SourceCapture } from "../captures";
import { LinkedReminders } from "../reminders";
import { TaskFocusTotal } from "./TaskFocusTotal";
import { TaskProjectLink } from "./TaskProjectLink";

/** Everything that is linked to a task, as siblings for a sheet that sets the gap. */
export function TaskLinks({ taskId, project, isDirty }) {
  return (
    <>
      <TaskProjectLink isDirty={isDirty} project={project} />
      <TaskFocusTotal taskId={taskId} />
      <LinkedBlocks itemId={taskId} />
      <LinkedReminders itemId={taskId} />
      <SourceCapture targetId={taskId} />
    </>
  );
}
