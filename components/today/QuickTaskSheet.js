import Plus from "lucide-react-native/icons/plus";

import { MAX_LENGTH } from "../../constants/limits";
import { useQuickTaskForm } from "../../hooks/today/useQuickTaskForm";
import { TaskLocationRows, TaskRepeatRow, TypedDueRow } from "../tasks";
import { FormSheet, FormTextField, ListGroup } from "../ui";

export function QuickTaskSheet({ defaultDueDate }) {
  const { form, draft, typedDue } = useQuickTaskForm(defaultDueDate);

  return (
    <FormSheet form={form} submitIcon={Plus} submitLabel="Add" title="Add a leaf">
      <FormTextField
        autoFocus
        form={form}
        label="Leaf"
        lengthLimit={MAX_LENGTH.taskTitle}
        name="title"
        onSubmitEditing={form.submitForm}
        placeholder="Call the bank on Friday at 10am"
      />
      <ListGroup>
        <TypedDueRow draft={draft} typedDue={typedDue} />
        {!typedDue.formatRepeat(draft.title) && <TaskRepeatRow form={form} />}
        <TaskLocationRows form={form} />
      </ListGroup>
    </FormSheet>
  );
}
