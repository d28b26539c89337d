import Check from "lucide-react-native/icons/check";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";

import { useCloseSheet } from "../../context/sheets";
import { useTaskForm } from "../../hooks/tasks/taskForms";
import { useTaskSheetActions } from "../../hooks/tasks/useTaskSheetActions";
import { ConflictNotice } from "../conflicts";
import { FormMenuButton, FormSheet, FormTextField, ListGroup, ListRow } from "../ui";
import { TaskDueRows } from "./TaskDueRows";
import { TaskLinks } from "./TaskLinks";
import { TaskRepeatRow } from "./TaskRepeatRow";
import { TaskTitleField } from "./TaskTitleField";

export function TaskFormSheet({ task, project }) {
  const form = useTaskForm({ task, project });
  const closeSheet = useCloseSheet();
  const { isDone, toggleDone, openMenu } = useTaskSheetActions(task);
  return (
    <FormSheet
      form={form}
      submitLabel="Save"
      title="Edit leaf"
      titleAccessory={<FormMenuButton form={form} label="Leaf menu" onOpenMenu={openMenu} />}
    >
      <ConflictNotice onRestored={form.isDirty ? undefined : closeSheet} recordId={task.id} />
      <TaskTitleField form={form} label="Title" />
      <FormTextField
        form={form}
        label="Description"
        multiline
        name="description"
        placeholder="Anything worth remembering"
      />
      <ListGroup>
        <TaskDueRows form={form} />
        <TaskRepeatRow form={form} />
      </ListGroup>
      <ListGroup>
        <ListRow
          color={isDone ? "text" : "growth"}
          hasChevron={false}
          icon={isDone ? RotateCcw : Check}
          label={isDone ? "Mark as not done" : "Mark as done"}
          onPress={toggleDone}
        />
      </ListGroup>
      <TaskLinks isDirty={form.isDirty} project={project} taskId={task.id} />
    </FormSheet>
  );
}
