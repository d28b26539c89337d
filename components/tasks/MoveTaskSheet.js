import { useMoveTaskForm } from "../../hooks/tasks/taskForms";
import { FormSheet, ListGroup, Text } from "../ui";
import { TaskLocationRows } from "./TaskLocationRows";

export function MoveTaskSheet({ task }) {
  const form = useMoveTaskForm(task);
  return (
    <FormSheet form={form} isDirty={false} submitLabel="Move" title="Move leaf">
      <Text color="textSecondary" numberOfLines={2}>
        {task.title}
      </Text>
      <ListGroup>
        <TaskLocationRows form={form} />
      </ListGroup>
    </FormSheet>
  );
}
