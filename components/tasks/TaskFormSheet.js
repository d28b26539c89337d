import { MAX_LENGTH } from "../../constants/limits";
import { useCloseSheet } from "../../context/sheets";
import { useTaskForm } from "../../hooks/tasks/taskForms";
import { LinkedBlocks } from "../calendar";
import { SourceCapture } from "../captures";
import { ConflictNotice } from "../conflicts";
import { LinkedReminders } from "../reminders";
import { FormSheet, FormTextField, ListGroup } from "../ui";
import { TaskDueRows } from "./TaskDueRows";
import { TaskProjectLink } from "./TaskProjectLink";
import { TaskRepeatRow } from "./TaskRepeatRow";

export function TaskFormSheet({ task, project }) {
  const form = useTaskForm(task);
  const closeSheet = useCloseSheet();
  return (
    <FormSheet form={form} submitLabel="Save" title="Edit leaf">
      <ConflictNotice onRestored={form.isDirty ? undefined : closeSheet} recordId={task.id} />
      <FormTextField
        form={form}
        label="Title"
        lengthLimit={MAX_LENGTH.taskTitle}
        name="title"
        onSubmitEditing={form.submitForm}
      />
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
      <TaskProjectLink isDirty={form.isDirty} project={project} />
      <LinkedBlocks itemId={task.id} />
      <LinkedReminders itemId={task.id} />
      <SourceCapture targetId={task.id} />
    </FormSheet>
  );
}
