import { useController, useWatch } from "react-hook-form";

import { ProjectPickerRow } from "../projects/ProjectPickerRow";
import { TaskDueRows, TaskLocationRows, TaskRepeatRow } from "../tasks";
import { ListGroup, Text } from "../ui";

/** The Sort Wizard's fields that depend on `targetType`. */
export function TargetFields({ form, targetType, duePhrase }) {
  const { field: projectField } = useController({ control: form.control, name: "projectId" });
  const dueDate = useWatch({ control: form.control, name: "dueDate" });

  if (targetType === "project") {
    return (
      <Text align="center" color="textMuted" variant="caption">
        It starts as a seed in your forest, with this capture attached.
      </Text>
    );
  }
  if (targetType === "note") {
    return (
      <ListGroup>
        <ProjectPickerRow onChange={projectField.onChange} value={projectField.value} />
      </ListGroup>
    );
  }
  return (
    <>
      <ListGroup>
        <TaskLocationRows form={form} />
        <TaskDueRows form={form} />
        {dueDate && <TaskRepeatRow form={form} />}
      </ListGroup>
      {duePhrase && (
        <Text align="center" color="textMuted" variant="caption">
          The due date comes from “{duePhrase}” in your capture.
        </Text>
      )}
    </>
  );
}
