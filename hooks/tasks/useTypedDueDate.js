import { useState } from "react";

import { useClock } from "../../context/clock";
import { parseDatedTask } from "../../domain/agenda";
import { describeDue } from "../../domain/taskDue";
import { TASK_REPEAT_LABELS } from "../../domain/taskRepeat";
import { useNow } from "../common/useNow";

/** Reads a due date from a new task's title, unless the user chooses to keep it as text. */
export function useTypedDueDate() {
  const clock = { ...useClock(), now: useNow() };
  const [isEnabled, setIsEnabled] = useState(true);

  const readFields = (title) => (isEnabled ? parseDatedTask(title, clock) : null);

  return {
    isEnabled,
    setIsEnabled,
    containsDate: (title) => parseDatedTask(title, clock) !== null,
    applyDate: (task) => ({ ...task, ...readFields(task.title) }),
    /** Returns the label of the repeat that `title` sets, or undefined. */
    formatRepeat: (title) => TASK_REPEAT_LABELS[readFields(title)?.repeat],
    formatDue: (task) => describeDue(task, clock)?.label ?? "Anytime",
  };
}
