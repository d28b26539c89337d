import { addHours } from "date-fns/addHours";
import { useState } from "react";
import { z } from "zod/v3";

import { MAX_LENGTH } from "../../constants/limits";
import { useClock } from "../../context/clock";
import { toInstant, toLocalDate, toLocalTime } from "../../domain/dates";
import { localDate, localTime } from "../../domain/fieldSchemas";
import { reminderSchema } from "../../domain/recordSchemas";
import { getLocalFireTime } from "../../domain/reminders";
import { truncateText } from "../../domain/text";
import { createReminder, editReminder } from "../../storage/reminders";
import { useRecordForm } from "../common/useRecordForm";
import { useNotificationPermission } from "../notifications/useNotificationPermission";

const formSchema = reminderSchema
  .pick({ text: true, repeat: true })
  .extend({ date: localDate, time: localTime, linkedItem: z.any() });

function buildInitialValues({ reminder, linkedItem = null }, timeZone) {
  if (reminder) {
    return {
      text: reminder.text,
      repeat: reminder.repeat,
      linkedItem: reminder.linkedItem,
      ...getLocalFireTime(reminder, timeZone),
    };
  }
  const nextHour = addHours(new Date(), 1);
  return {
    text: truncateText(linkedItem?.title ?? "", MAX_LENGTH.reminderText),
    repeat: "none",
    linkedItem,
    date: toLocalDate(nextHour, timeZone),
    time: `${toLocalTime(nextHour, timeZone).slice(0, 2)}:00`,
  };
}

export function useReminderForm({ reminder, linkedItem }) {
  const { timeZone } = useClock();
  const { requestAfterSave } = useNotificationPermission();
  const [defaultValues] = useState(() => buildInitialValues({ reminder, linkedItem }, timeZone));

  /** The text of a past reminder can be edited without moving it. */
  function isTimeAllowed({ repeat, date, time }) {
    const isUnchanged =
      reminder?.repeat === repeat && date === defaultValues.date && time === defaultValues.time;
    return (
      repeat !== "none" || isUnchanged || toInstant(date, time, timeZone) > new Date().toISOString()
    );
  }

  function toFields({ date, time, linkedItem: item, ...fields }) {
    return {
      ...fields,
      fireAt: toInstant(date, time, timeZone),
      timeZone,
      linkedType: item?.type ?? null,
      linkedId: item?.id ?? null,
    };
  }

  return useRecordForm({
    schema: formSchema.refine(isTimeAllowed, {
      path: ["time"],
      message: "That time has passed. Pick a later one.",
    }),
    collection: "reminders",
    record: reminder,
    draftSheet: { name: "reminderForm", props: { reminder, linkedItem } },
    defaultValues,
    toFields,
    createRecord: createReminder,
    editRecord: editReminder,
    onSaved: requestAfterSave,
  });
}
