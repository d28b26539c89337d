// Renders the fields of a record of any collection as text, for comparing two versions.
import { formatInstant, formatLocalTime, formatMinutes, formatShortDate } from "../dateFormat";
import { formatWeekday } from "../habits/habitSchedule";
import { getMediaId } from "../media";
import { QUESTION_TEXTS } from "../projectText";

/** The collection that each reference field points to. */
export const REFERENCE_COLLECTIONS = {
  projectId: "projects",
  branchId: "branches",
  noteId: "notes",
  taskId: "tasks",
  habitId: "habits",
};

function formatDate(localDate, { today }) {
  return formatShortDate(localDate, today);
}

function formatTime(localTime, { uses24HourClock }) {
  return formatLocalTime(localTime, uses24HourClock);
}

function formatFlag(isSet) {
  return isSet ? "Yes" : "No";
}

function formatReference(id, { referenceTitles }) {
  return referenceTitles[id] ?? "No longer here";
}

function formatFile(mediaPath) {
  return `File ${getMediaId(mediaPath).slice(0, 4)}`;
}

function formatBlock({ type, text, checked, mediaPath }) {
  if (type === "checklist") return `${checked ? "☑" : "☐"} ${text}`;
  if (type === "heading") return `# ${text}`;
  if (type === "quote") return `“${text}”`;
  return mediaPath ? `${formatFile(mediaPath)} ${text}` : text;
}

function formatList(formatItem, separator) {
  return (items, context) => items.map((item) => formatItem(item, context)).join(separator);
}

const FIELDS = {
  title: { label: "Title" },
  name: { label: "Name" },
  label: { label: "Label" },
  text: { label: "Text" },
  blocks: { label: "Text", format: formatList(formatBlock, "\n") },
  description: { label: "Description" },
  url: { label: "Link" },
  mediaPath: { label: "Attachment", format: formatFile },
  category: { label: "Category" },
  strategy: { label: "Strategy" },
  harvestReflection: { label: "What I gained" },
  harvestedAt: { label: "Harvested", format: formatInstant },
  archivedAt: { label: "Resting since", format: formatInstant },
  archived: { label: "Archived", format: formatFlag },
  status: { label: "Status" },
  done: { label: "Done", format: formatFlag },
  dueDate: { label: "Due date", format: formatDate },
  dueAt: { label: "Due time", format: formatInstant },
  weekdays: { label: "Days", format: formatList((weekday) => formatWeekday(weekday, "EEE"), ", ") },
  remindAt: { label: "Reminder", format: formatTime },
  startDate: { label: "Started", format: formatDate },
  fireAt: { label: "Rings", format: formatInstant },
  snoozedUntil: { label: "Snoozed until", format: formatInstant },
  completedAt: { label: "Completed", format: formatInstant },
  start: { label: "Starts", format: formatInstant },
  end: { label: "Ends", format: formatInstant },
  repeat: { label: "Repeats" },
  repeatWeekly: { label: "Repeats weekly", format: formatFlag },
  repeatUntil: { label: "Repeats until", format: formatDate },
  excludedDates: { label: "Skipped dates", format: formatList(formatDate, ", ") },
  plannedMin: { label: "Length", format: formatMinutes },
  pointsAwarded: { label: "Points" },
  order: { label: "Position", format: (order) => String(order + 1) },
  projectId: { label: "Project", format: formatReference },
  branchId: { label: "Branch", format: formatReference },
  noteId: { label: "Note", format: formatReference },
  taskId: { label: "Leaf", format: formatReference },
  habitId: { label: "Habit", format: formatReference },
};

/**
 * Returns the `{label, text}` of each field that a user can see; an empty field has the text "".
 * `context` is the clock and `referenceTitles`, the titles of referenced records by id.
 */
export function listFieldTexts(record, context) {
  const fields = Object.entries(FIELDS)
    .filter(([name]) => name in record)
    .map(([name, { label, format = String }]) => ({
      label,
      text: record[name] === null ? "" : format(record[name], context),
    }));
  const answers = Object.entries(record.w5h1 ? QUESTION_TEXTS : {}).map(
    ([question, { label }]) => ({ label, text: record.w5h1[question] }),
  );
  return [...fields, ...answers];
}
