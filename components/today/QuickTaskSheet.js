import Plus from "lucide-react-native/icons/plus";

import { useQuickTaskForm } from "../../hooks/today/useQuickTaskForm";
import { TaskLocationRows, TaskRepeatRow, TaskTitleField, TypedDueRow } from "../tasks";
import { FormSheet, ListGroup } from "../ui";

export function QuickTaskSheet({ defaultDueDate }) {
  const { form, draft, typedDue } = useQuickTaskForm(defaultDueDate);

  return (
    <FormSheet form={form} submitIcon={Plus} submitLabel="Add" title="Add a leaf">
      <TaskTitleField autoFocus form={form} placeholder="Call the bank on Friday at 10am" />
      <ListGroup>
        <TypedDueRow draft={draft} typedDue={typedDue} />
        {!typedDue.formatRepeat(draft.title) && <TaskRepeatRow form={form} />}
        <TaskLocationRows form={form} />
      </ListGroup>
    </FormSheet>
  );
}
