import { useChecklistTaskForm } from "../../hooks/notes/noteForms";
import { TaskLocationRows, TaskTitleField } from "../tasks";
import { FormSheet, ListGroup } from "../ui";

export function ChecklistTaskSheet({ noteId, block, fields, onCreated }) {
  const form = useChecklistTaskForm({ noteId, block, fields, onCreated });
  return (
    <FormSheet form={form} submitLabel="Add leaf" title="Turn into a leaf">
      <TaskTitleField form={form} />
      <ListGroup>
        <TaskLocationRows form={form} />
      </ListGroup>
    </FormSheet>
  );
}
