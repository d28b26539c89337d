/** The kinds of record that a user can open, find and link to. */
export const ITEM_TYPES = {
  note: { collection: "notes", titleField: "title", label: "Note", pluralLabel: "Notes" },
  project: {
    collection: "projects",
    titleField: "title",
    label: "Project",
    pluralLabel: "Projects",
  },
  task: { collection: "tasks", titleField: "title", label: "Leaf", pluralLabel: "Leaves" },
  capture: {
    collection: "captures",
    titleField: "text",
    label: "Capture",
    pluralLabel: "Captures",
  },
  habit: { collection: "habits", titleField: "name", label: "Habit", pluralLabel: "Habits" },
  reminder: {
    collection: "reminders",
    titleField: "text",
    label: "Reminder",
    pluralLabel: "Reminders",
  },
  calendarBlock: {
    collection: "calendarBlocks",
    titleField: "title",
    label: "Time block",
    pluralLabel: "Time blocks",
  },
};
