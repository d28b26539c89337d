import { useState } from "react";
import { useWatch } from "react-hook-form";

import { useClock } from "../../context/clock";
import { useCloseSheet } from "../../context/sheets";
import { showToast } from "../../context/toast";
import { parseDatedTask } from "../../domain/agenda";
import { taskSchema } from "../../domain/recordSchemas";
import { describeDue } from "../../domain/taskDue";
import { getDefaultDueDate } from "../../domain/taskRepeat";
import { createTask } from "../../storage/tasks";
import { useDatabaseMutation } from "../common/useDatabaseMutation";
import { useNow } from "../common/useNow";
import { useSaveForm } from "../common/useSaveForm";

const formSchema = taskSchema.pick({ title: true, projectId: true, branchId: true, repeat: true });

/** A date in the title replaces `defaultDueDate`, unless the user chooses to keep it as text. */
export function useQuickTaskForm(defaultDueDate) {
  const clock = { ...useClock(), now: useNow() };
  const closeSheet = useCloseSheet();
  const runCreate = useDatabaseMutation(createTask);
  const [usesParsedDate, setUsesParsedDate] = useState(true);

  function toFields(values) {
    const dueDate = defaultDueDate ?? getDefaultDueDate(values.repeat, clock.today);
    return { ...values, dueDate, ...(usesParsedDate && parseDatedTask(values.title, clock)) };
  }

  const form = useSaveForm({
    schema: formSchema,
    defaultValues: { title: "", projectId: null, branchId: null, repeat: "none" },
    async onSave(values) {
      const task = await runCreate(toFields(values));
      closeSheet();
      showToast({ message: `Leaf added · ${describeDue(task, clock)?.label ?? "Anytime"}` });
    },
  });
  const values = useWatch({ control: form.control });

  return {
    form,
    dueLabel: describeDue(toFields(values), clock)?.label ?? "Anytime",
    hasParsedDate: parseDatedTask(values.title, clock) !== null,
    usesParsedDate,
    toggleParsedDate: () => setUsesParsedDate(!usesParsedDate),
  };
}
