import { useState } from "react";

import { useClock } from "../../context/clock";
import { parseDatedTask } from "../../domain/agenda";
import { describeDue } from "../../domain/taskDue";
import { useNow } from "../common/useNow";

/** Reads a due date from a new task's title, unless the user chooses to keep it as text. */
export function useTypedDueDate() {
  const clock = { ...useClock(), now: useNow() };
  const [isEnabled, setIsEnabled] = useState(true);

  return {
    isEnabled,
    setIsEnabled,
    containsDate: (title) => parseDatedTask(title, clock) !== null,
    applyDate: (task) => ({ ...task, ...(isEnabled && parseDatedTask(task.title, clock)) }),
    formatDue: (task) => describeDue(task, clock)?.label ?? "Anytime",
  };
}
