import { useWatch } from "react-hook-form";

import { useClock } from "../../context/clock";
import { parseDatedTask } from "../../domain/dueDateParser";
import { describeDue } from "../../domain/taskDue";
import { TASK_REPEAT_LABELS } from "../../domain/taskRepeat";
import { useNow } from "../common/useNow";

/**
 * Reads a due date from a new task's title, unless the user chooses to keep it as text. That choice
 * is the field `readsTypedDate` of `form`, so the form's draft keeps it.
 */
export function useTypedDueDate(form) {
  const clock = { ...useClock(), now: useNow() };
  const isEnabled = useWatch({ control: form.control, name: "readsTypedDate" });

  const readFields = (title) => (isEnabled ? parseDatedTask(title, clock) : null);

  return {
    isEnabled,
    setIsEnabled: (value) => form.setValue("readsTypedDate", value),
    containsDate: (title) => parseDatedTask(title, clock) !== null,
    applyDate: (task) => ({ ...task, ...readFields(task.title) }),
    /** Returns the label of the repeat that `title` sets, or undefined. */
    formatRepeat: (title) => TASK_REPEAT_LABELS[readFields(title)?.repeat],
    formatDue: (task) => describeDue(task, clock)?.label ?? "Anytime",
  };
}
