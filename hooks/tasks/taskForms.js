// The controllers of the task sheets.
import { useState } from "react";
import { useWatch } from "react-hook-form";

import { useClock } from "../../context/clock";
import { useServices } from "../../context/services";
import { useCloseSheet } from "../../context/sheets";
import { allowNull, localTime } from "../../domain/fieldSchemas";
import { taskSchema } from "../../domain/recordSchemas";
import { getLocalDue, toDueFields } from "../../domain/taskDue";
import { getDefaultDueDate } from "../../domain/taskRepeat";
import { createTask, editTask, moveTask } from "../../storage/tasks";
import { useDatabaseMutation } from "../common/useDatabaseMutation";
import { useFormMutation } from "../common/useFormMutation";
import { useRecordForm } from "../common/useRecordForm";
import { useSaveForm } from "../common/useSaveForm";
import { useTypedDueDate } from "./useTypedDueDate";

const addFormSchema = taskSchema.pick({ title: true, branchId: true });
const locationFormSchema = taskSchema.pick({ projectId: true, branchId: true });
const taskFormSchema = taskSchema
  .pick({ title: true, description: true, dueDate: true, repeat: true })
  .extend({ dueTime: allowNull(localTime) });

/** Stays open after each save, ready for the next task. */
export function useAddTaskForm({ projectId, initialBranchId }) {
  const { haptics } = useServices();
  const runCreate = useFormMutation(createTask);
  const [addedTitles, setAddedTitles] = useState([]);

  const form = useSaveForm({
    schema: addFormSchema,
    defaultValues: { title: "", branchId: initialBranchId, readsTypedDate: true },
    async onSave({ title, branchId }) {
      const submittedText = form.getValues("title");
      await runCreate(typedDue.applyDate({ projectId, branchId, title }));
      typedDue.setIsEnabled(true);
      haptics.playSelection();
      setAddedTitles((titles) => [...titles, title]);
      // Characters typed during the save start the next title.
      form.setValue("title", form.getValues("title").replace(submittedText, ""), {
        shouldDirty: true,
      });
      form.setFocus("title");
    },
  });
  const typedDue = useTypedDueDate(form);
  const draft = useWatch({ control: form.control });
  const selectBranch = (branchId) => form.setValue("branchId", branchId);
  return { form, draft, typedDue, addedTitles, selectBranch };
}

export function useTaskForm({ task, project }) {
  const { today, timeZone } = useClock();
  return useRecordForm({
    schema: taskFormSchema,
    collection: "tasks",
    record: task,
    draftSheet: { name: "taskForm", props: { task, project } },
    defaultValues: {
      title: task.title,
      description: task.description,
      repeat: task.repeat,
      ...getLocalDue(task, timeZone),
    },
    toFields: ({ dueDate, dueTime, ...fields }) => ({
      ...fields,
      ...toDueFields(
        { dueDate: dueDate ?? getDefaultDueDate(fields.repeat, today), dueTime },
        timeZone,
      ),
    }),
    editRecord: editTask,
  });
}

export function useMoveTaskForm(task) {
  const closeSheet = useCloseSheet();
  const runMove = useDatabaseMutation(moveTask, { undoMessage: "Leaf moved" });
  return useSaveForm({
    schema: locationFormSchema,
    defaultValues: { projectId: task.projectId, branchId: task.branchId },
    keepsDraft: false,
    async onSave(location) {
      await runMove({ id: task.id, ...location });
      closeSheet();
    },
  });
}
