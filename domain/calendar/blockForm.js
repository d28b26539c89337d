// Converts between a block's fields and the values of its form, which holds local dates and times.
import { z } from "zod/v3";

import { toInstant, toLocalDate, toLocalTime } from "../dates";
import { localDate, localTime } from "../fieldSchemas";
import { calendarBlockSchema } from "../recordSchemas";

/** Returns the task or habit of `occurrence` as `{type, id, title}`, or null. */
export function getLinkedItem({ task, habit }) {
  if (task) return { type: "task", id: task.id, title: task.title };
  return habit ? { type: "habit", id: habit.id, title: habit.name } : null;
}

export function toTimeValues({ start, end }, timeZone) {
  return {
    startDate: toLocalDate(start, timeZone),
    startTime: toLocalTime(start, timeZone),
    endDate: toLocalDate(end, timeZone),
    endTime: toLocalTime(end, timeZone),
  };
}

export function fromTimeValues({ startDate, startTime, endDate, endTime }, timeZone) {
  return {
    start: toInstant(startDate, startTime, timeZone),
    end: toInstant(endDate, endTime, timeZone),
  };
}

export function toBlockFields({ title, times, repeatWeekly, linkedItem }, timeZone) {
  return {
    title,
    repeatWeekly,
    ...fromTimeValues(times, timeZone),
    taskId: linkedItem?.type === "task" ? linkedItem.id : null,
    habitId: linkedItem?.type === "habit" ? linkedItem.id : null,
  };
}

/** The form applies the record's rules; an error of `start` or `end` belongs to its `times` field. */
export function createBlockFormSchema(timeZone) {
  return z
    .object({
      title: z.string().trim(),
      times: z.object({
        startDate: localDate,
        startTime: localTime,
        endDate: localDate,
        endTime: localTime,
      }),
      repeatWeekly: z.boolean(),
      linkedItem: z.object({ type: z.enum(["task", "habit"]), id: z.string() }).nullable(),
    })
    .superRefine((values, context) => {
      const { error } = calendarBlockSchema.safeParse(toBlockFields(values, timeZone));
      for (const { path, message } of error?.issues ?? []) {
        context.addIssue({
          code: "custom",
          path: [path[0] === "title" ? "title" : "times"],
          message,
        });
      }
    });
}
