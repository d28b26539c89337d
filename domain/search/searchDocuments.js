import { joinBlockText } from "../notes/blocks";

function joinLines(lines) {
  return lines.filter(Boolean).join("\n");
}

function buildCaptureDocument({ text, url }) {
  const [title, ...otherLines] = joinLines([text?.trim(), url]).split("\n");
  return { title, body: joinLines(otherLines) };
}

/** For each searchable collection, the function that returns a record's `{title, body}`. */
export const DOCUMENT_BUILDERS = {
  notes: (note) => ({ title: note.title, body: joinBlockText(note.blocks) }),
  projects: ({ title, strategy, w5h1, harvestReflection }) => ({
    title,
    body: joinLines([strategy, ...Object.values(w5h1), harvestReflection]),
  }),
  tasks: (task) => ({ title: task.title, body: task.description }),
  captures: buildCaptureDocument,
  habits: (habit) => ({ title: habit.name, body: "" }),
  reminders: (reminder) => ({ title: reminder.text, body: "" }),
  calendarBlocks: (block) => ({ title: block.title, body: "" }),
};
