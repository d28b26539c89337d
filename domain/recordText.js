import { CAPTURE_KIND_LABELS } from "./captures/captureText";
import { truncateText } from "./text";

const MAX_TITLE_LENGTH = 200;

export const COLLECTION_LABELS = {
  projects: "Project",
  resources: "Resource",
  branches: "Branch",
  tasks: "Leaf",
  captures: "Capture",
  notes: "Note",
  habits: "Habit",
  habitLogs: "Habit check-in",
  reminders: "Reminder",
  calendarBlocks: "Time block",
  focusSessions: "Focus session",
  coachAdvice: "Coach advice",
  conflictCopies: "Kept version",
};

/** Returns a short name for a record of any collection. `record` is null for a deleted one. */
export function getRecordTitle(collection, record) {
  const { title, name, label, text, url, kind } = record ?? {};
  const ownTitle = title || name || label || text || url || CAPTURE_KIND_LABELS[kind];
  return ownTitle ? truncateText(ownTitle, MAX_TITLE_LENGTH) : COLLECTION_LABELS[collection];
}
