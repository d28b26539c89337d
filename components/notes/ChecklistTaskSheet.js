import { MAX_LENGTH } from "../../constants/limits";
import { useChecklistTaskForm } from "../../hooks/notes/noteForms";
import { TaskLocationRows } from "../tasks/TaskLocationRows";
import { FormSheet, FormTextField, ListGroup } from "../ui";

export function ChecklistTaskSheet({ noteId, block, fields, onCreated }) {
  const form = useChecklistTaskForm({ noteId, block, fields, onCreated });
  return (
    <FormSheet form={form} submitLabel="Add leaf" title="Turn into a leaf">
      <FormTextField
        form={form}
        label="Leaf"
        lengthLimit={MAX_LENGTH.taskTitle}
        name="title"
        onSubmitEditing={form.submitForm}
      />
      <ListGroup>
        <TaskLocationRows form={form} />
      </ListGroup>
    </FormSheet>
  );
}
