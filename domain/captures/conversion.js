import { z } from "zod/v3";

import { MAX_LENGTH } from "../../constants/limits";
import { formatInstantTime, formatShortDate } from "../dateFormat";
import { toLocalDate } from "../dates";
import { parseDueDate } from "../dueDateParser";
import { allowNull, localTime } from "../fieldSchemas";
import { noteSchema, projectSchema, taskSchema } from "../recordSchemas";
import { truncateText } from "../text";
import { formatDisplayUrl } from "../urls";
import { CAPTURE_KIND_LABELS } from "./captureText";

export const MAX_TITLE_LENGTHS = {
  note: MAX_LENGTH.noteTitle,
  task: MAX_LENGTH.taskTitle,
  project: MAX_LENGTH.projectTitle,
};

export const conversionSchema = z.discriminatedUnion("targetType", [
  noteSchema.pick({ title: true, projectId: true }).extend({ targetType: z.literal("note") }),
  taskSchema
    .pick({ title: true, projectId: true, branchId: true, dueDate: true, repeat: true })
    .extend({ targetType: z.literal("task"), dueTime: allowNull(localTime) }),
  projectSchema.pick({ title: true }).extend({ targetType: z.literal("project") }),
]);

/** "Tomorrow" counts from the day of the capture, and an earlier date is not a due date. */
export function findCaptureDue({ text, createdAt }, timeZone) {
  const due = parseDueDate(text ?? "", { now: createdAt, timeZone });
  return due && due.dueDate >= toLocalDate(createdAt, timeZone) ? due : null;
}

function buildFallbackTitle(capture, clock) {
  if (capture.url) return formatDisplayUrl(capture.url);
  const date = formatShortDate(toLocalDate(capture.createdAt, clock.timeZone), clock.today);
  return `${CAPTURE_KIND_LABELS[capture.kind]}, ${date} ${formatInstantTime(capture.createdAt, clock)}`;
}

/** Returns the first line of the text, shortened to fit. A task's title omits the date phrase. */
export function suggestTitle(capture, targetType, clock) {
  const due = targetType === "task" ? findCaptureDue(capture, clock.timeZone) : null;
  const text = due?.remainingText || capture.text?.trim() || buildFallbackTitle(capture, clock);
  const [firstLine] = text.split("\n", 1);
  return truncateText(firstLine.trim(), MAX_TITLE_LENGTHS[targetType]);
}

function suggestTargetType({ kind, text }, due) {
  const isLong = text?.includes("\n") || text?.length > MAX_LENGTH.taskTitle;
  return !isLong && (kind === "text" || due) ? "task" : "note";
}

/** Returns form values that satisfy `conversionSchema` without an edit. */
export function suggestConversion(capture, clock) {
  const due = findCaptureDue(capture, clock.timeZone);
  const targetType = suggestTargetType(capture, due);
  return {
    targetType,
    title: suggestTitle(capture, targetType, clock),
    projectId: null,
    branchId: null,
    dueDate: due?.dueDate ?? null,
    dueTime: due?.dueTime ?? null,
    repeat: due?.repeat ?? "none",
  };
}

/** Returns `text` without a first line that only repeats `title`, if more lines follow it. */
export function omitTitleLine(text, title) {
  return text?.startsWith(`${title}\n`) ? text.slice(title.length).replace(/^\n+/, "") : text;
}

/** Returns the whole text of `capture`, or "" if `title` and `dueDate` already hold all of it. */
export function getOverflowText(capture, { title, dueDate }, timeZone) {
  const text = capture.text?.trim() ?? "";
  const textWithoutDue = dueDate ? findCaptureDue(capture, timeZone)?.remainingText : null;
  return title === text || title === textWithoutDue ? "" : text;
}
