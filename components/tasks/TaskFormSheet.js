import Check from "lucide-react-native/icons/check";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";

import { MAX_LENGTH } from "../../constants/limits";
import { useCloseSheet } from "../../context/sheets";
import { useTaskForm } from "../../hooks/tasks/taskForms";
import { useTaskSheetActions } from "../../hooks/tasks/useTaskSheetActions";
import { LinkedBlocks } from "../calendar";
import { SourceCapture } from "../captures";
import { ConflictNotice } from "../conflicts";
import { LinkedReminders } from "../reminders";
import { FormSheet, FormTextField, IconButton, ListGroup, ListRow } from "../ui";
import { TaskDueRows } from "./TaskDueRows";
import { TaskProjectLink } from "./TaskProjectLink";
import { TaskRepeatRow } from "./TaskRepeatRow";

export function TaskFormSheet({ task, project }) {
  const form = useTaskForm({ task, project });
  const closeSheet = useCloseSheet();
  const { isDone, toggleDone, openMenu } = useTaskSheetActions({
    loadedTask: task,
    isDirty: form.isDirty,
  });
  return (
    <FormSheet
      form={form}
      submitLabel="Save"
      title="Edit leaf"
      titleAccessory={
        <IconButton icon={Ellipsis} label="Leaf menu" onPress={openMenu} variant="plain" />
      }
    >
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
      <ListGroup>
        <ListRow
          color={isDone ? "text" : "growth"}
          hasChevron={false}
          icon={isDone ? RotateCcw : Check}
          label={isDone ? "Mark as not done" : "Mark as done"}
          onPress={toggleDone}
        />
      </ListGroup>
      <TaskProjectLink isDirty={form.isDirty} project={project} />
      <LinkedBlocks itemId={task.id} />
      <LinkedReminders itemId={task.id} />
      <SourceCapture targetId={task.id} />
    </FormSheet>
  );
}
