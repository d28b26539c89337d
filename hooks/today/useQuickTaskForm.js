import { useWatch } from "react-hook-form";

import { useClock } from "../../context/clock";
import { useCloseSheet } from "../../context/sheets";
import { showToast } from "../../context/toast";
import { taskSchema } from "../../domain/recordSchemas";
import { getDefaultDueDate } from "../../domain/taskRepeat";
import { createTask } from "../../storage/tasks";
import { useFormMutation } from "../common/useFormMutation";
import { useSaveForm } from "../common/useSaveForm";
import { useTypedDueDate } from "../tasks/useTypedDueDate";

const formSchema = taskSchema.pick({ title: true, projectId: true, branchId: true, repeat: true });

/** A date in the title replaces `defaultDueDate`, unless the user chooses to keep it as text. */
export function useQuickTaskForm(defaultDueDate) {
  const { today } = useClock();
  const closeSheet = useCloseSheet();
  const runCreate = useFormMutation(createTask);

  function buildDraft(values) {
    const dueDate = defaultDueDate ?? getDefaultDueDate(values.repeat, today);
    return { ...values, dueDate };
  }

  const form = useSaveForm({
    schema: formSchema,
    defaultValues: {
      title: "",
      projectId: null,
      branchId: null,
      repeat: "none",
      readsTypedDate: true,
    },
    async onSave(values) {
      const task = await runCreate(typedDue.applyDate(buildDraft(values)));
      closeSheet();
      showToast({ message: `Leaf added · ${typedDue.formatDue(task)}` });
    },
  });
  const typedDue = useTypedDueDate(form);
  const values = useWatch({ control: form.control });

  return { form, draft: buildDraft(values), typedDue };
}
