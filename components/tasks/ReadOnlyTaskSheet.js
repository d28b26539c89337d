import Lock from "lucide-react-native/icons/lock";

import { READ_ONLY_MESSAGE } from "../../constants/messages";
import { useClock } from "../../context/clock";
import { describeDue } from "../../domain/taskDue";
import { ConflictNotice } from "../conflicts";
import { Banner, Sheet, Text } from "../ui";
import { TaskLinks } from "./TaskLinks";

export function ReadOnlyTaskSheet({ task, project }) {
  const due = describeDue(task, useClock());
  return (
    <Sheet title="Leaf">
      <Text selectable variant="cardTitle">
        {task.title}
      </Text>
      {task.description ? (
        <Text color="textSecondary" selectable>
          {task.description}
        </Text>
      ) : null}
      {due && (
        <Text color="textMuted" variant="label">
          Due: {due.label}
        </Text>
      )}
      <TaskLinks project={project} taskId={task.id} />
      <ConflictNotice recordId={task.id} />
      <Banner icon={Lock} message={READ_ONLY_MESSAGE} />
    </Sheet>
  );
}
