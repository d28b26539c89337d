import { useState } from "react";

import { useClock } from "../../context/clock";
import { useCloseSheet } from "../../context/sheets";
import {
  createBlockFormSchema,
  getLinkedItem,
  toBlockFields,
  toTimeValues,
} from "../../domain/calendar/blockForm";
import {
  addInstantMinutes,
  DEFAULT_BLOCK_MINUTES,
  getDefaultStart,
} from "../../domain/calendar/blockTimes";
import { createCalendarBlock, editOccurrence } from "../../storage/calendarBlocks";
import { restoreDeletedRecord } from "../../storage/editorWrites";
import { useFormMutation } from "../common/useFormMutation";
import { useSaveForm } from "../common/useSaveForm";
import { requestChangeTarget } from "./blockActions";

function getStoredValues(occurrence, { timeZone }) {
  const { title, repeatWeekly } = occurrence.block;
  return {
    title,
    repeatWeekly,
    times: toTimeValues(occurrence, timeZone),
    linkedItem: getLinkedItem(occurrence),
  };
}

function getNewValues({ title = "", taskId, habitId, start: requestedStart }, { today, timeZone }) {
  const start = requestedStart ?? getDefaultStart(today, { now: Date.now(), timeZone });
  const end = addInstantMinutes(start, DEFAULT_BLOCK_MINUTES);
  const linkedId = taskId ?? habitId;
  return {
    title,
    repeatWeekly: false,
    times: toTimeValues({ start, end }, timeZone),
    linkedItem: linkedId ? { type: taskId ? "task" : "habit", id: linkedId, title } : null,
  };
}

async function restoreAndEdit(transaction, { block, ...edit }) {
  await restoreDeletedRecord(transaction, "calendarBlocks", block);
  return editOccurrence(transaction, edit);
}

/** Edits `occurrence`, or without it creates a block from `initialFields`. */
export function useBlockForm({ occurrence, onSaved, ...initialFields }) {
  const clock = useClock();
  const { timeZone } = clock;
  const closeSheet = useCloseSheet();
  const runCreate = useFormMutation(createCalendarBlock, { undoMessage: "Block added" });
  const runEdit = useFormMutation(restoreAndEdit, { undoMessage: "Block changed" });
  const [loadedValues] = useState(() =>
    occurrence ? getStoredValues(occurrence, clock) : getNewValues(initialFields, clock),
  );

  async function saveEdit(values) {
    if (!form.isDirty) return occurrence.block;
    const target = await requestChangeTarget(occurrence, { title: "Change a weekly block" });
    if (!target) return null;
    return runEdit({
      ...target,
      block: occurrence.block,
      values,
      loadedValues: toBlockFields(loadedValues, timeZone),
      timeZone,
    });
  }

  const form = useSaveForm({
    schema: createBlockFormSchema(timeZone),
    defaultValues: loadedValues,
    async onSave(values) {
      const fields = toBlockFields(values, timeZone);
      const block = await (occurrence ? saveEdit(fields) : runCreate({ ...fields, timeZone }));
      if (!block) return;
      closeSheet();
      onSaved?.(block);
    },
  });
  return form;
}
