import Calendar from "lucide-react-native/icons/calendar";
import Plus from "lucide-react-native/icons/plus";

import { MAX_LENGTH } from "../../constants/limits";
import { useQuickTaskForm } from "../../hooks/today/useQuickTaskForm";
import { TaskLocationRows, TaskRepeatRow } from "../tasks";
import { FormSheet, FormTextField, ListGroup, ListRow, TextButton } from "../ui";

export function QuickTaskSheet({ defaultDueDate }) {
  const { form, dueLabel, hasParsedDate, usesParsedDate, toggleParsedDate } =
    useQuickTaskForm(defaultDueDate);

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
        <ListRow
          color={hasParsedDate && usesParsedDate ? "growth" : "text"}
          icon={Calendar}
          label={dueLabel}
          description={hasParsedDate ? null : "Type a day or a time to change it"}
          trailing={
            hasParsedDate && (
              <TextButton
                color="textSecondary"
                label={usesParsedDate ? "Keep as text" : "Use typed date"}
                onPress={toggleParsedDate}
              />
            )
          }
        />
        <TaskRepeatRow form={form} />
        <TaskLocationRows form={form} />
      </ListGroup>
    </FormSheet>
  );
}
