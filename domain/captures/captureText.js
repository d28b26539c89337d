import { formatRelativeDate } from "../dateFormat";
import { toLocalDate } from "../dates";
import { truncateText } from "../text";
import { formatDisplayUrl } from "../urls";

const MAX_PREVIEW_LENGTH = 200;

export const CAPTURE_KIND_LABELS = {
  text: "Thought",
  link: "Link",
  image: "Photo",
  audio: "Voice note",
};

export const TARGET_TYPE_LABELS = { note: "Note", task: "Task", project: "Project" };

/** Returns one line that names `capture`: its text, or else its link, or else its kind. */
export function getCaptureTitle({ kind, text, url }) {
  const title = text?.trim() || (url ? formatDisplayUrl(url) : CAPTURE_KIND_LABELS[kind]);
  // The slice keeps the cost of a row independent of the length of its text.
  const line = title.slice(0, 4 * MAX_PREVIEW_LENGTH).replace(/\s*\n\s*/g, " · ");
  return truncateText(line, MAX_PREVIEW_LENGTH);
}

/** Returns the whole text of `capture`, with its link on a line of its own. */
export function getCaptureBody({ text, url }) {
  return [text?.trim(), url].filter(Boolean).join("\n");
}

export function formatCaptureDate({ createdAt }, { today, timeZone }) {
  return formatRelativeDate(toLocalDate(createdAt, timeZone), today);
}

/** Returns, for example, "0:42" or "10:00". */
export function formatSeconds(totalSeconds) {
  const wholeSeconds = Math.floor(totalSeconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, "0")}`;
}
