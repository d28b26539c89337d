// The content fields of each synced entity. Forms, the write path and import all validate with
// these schemas; `id`, `createdAt` and `updatedAt` are added by the write path.
import { z } from "zod/v3";

import {
  MAX_AUDIO_LEVEL_COUNT,
  MAX_FOCUS_MINUTES,
  MAX_LENGTH,
  MAX_RECORDING_SECONDS,
  MIN_FOCUS_MINUTES,
} from "../constants/limits";
import {
  allowNull,
  defineList,
  defineObjectList,
  defineRequiredText,
  flag,
  id,
  instant,
  int32,
  jsonObject,
  limitLength,
  localDate,
  localTime,
  mediaPath,
  text,
  trimmedText,
  weekdays,
} from "./fieldSchemas";

export const W5H1_QUESTIONS = ["who", "what", "when", "where", "why", "how"];

export const harvestReflectionSchema = defineRequiredText(
  MAX_LENGTH.harvestReflection,
  "Write a line about what you gained.",
);

export const projectSchema = z.object({
  title: defineRequiredText(MAX_LENGTH.projectTitle, "Give your seed a name."),
  strategy: text.default(""),
  w5h1: z
    .object(Object.fromEntries(W5H1_QUESTIONS.map((question) => [question, text.default("")])))
    .default({}),
  harvestReflection: allowNull(limitLength(text, MAX_LENGTH.harvestReflection)),
  harvestedAt: allowNull(instant),
  archivedAt: allowNull(instant),
});

export const resourceSchema = z.object({
  projectId: id,
  kind: z.enum(["link", "note"]),
  url: allowNull(text),
  noteId: allowNull(id),
  label: trimmedText.default(""),
});

export const branchSchema = z.object({
  projectId: id,
  name: defineRequiredText(MAX_LENGTH.branchName, "Give the branch a name."),
  order: int32.default(0),
});

export const taskSchema = z.object({
  projectId: allowNull(id),
  branchId: allowNull(id),
  title: defineRequiredText(MAX_LENGTH.taskTitle, "Say what needs doing."),
  description: text.default(""),
  order: int32.default(0),
  done: flag,
  doneAt: allowNull(instant),
  dueDate: allowNull(localDate),
  dueAt: allowNull(instant),
  repeat: z.enum(["none", "daily", "weekly", "monthly"]).default("none"),
  repeatAnchorDate: allowNull(localDate),
});

const captureSchema = z.object({
  kind: z.enum(["text", "link", "image", "audio"]),
  text: allowNull(text),
  url: allowNull(text),
  mediaPath: allowNull(mediaPath),
  mediaRemoteUrl: allowNull(text),
  durationSec: allowNull(z.number().int().min(0).max(MAX_RECORDING_SECONDS)),
  audioLevels: z
    .array(z.number())
    .max(MAX_AUDIO_LEVEL_COUNT)
    .default(() => []),
  status: z.enum(["open", "sorted"]).default("open"),
  sortedToType: allowNull(z.enum(["note", "task", "project"])),
  sortedToId: allowNull(id),
});

const noteBlocksSchema = defineObjectList({
  id: allowNull(z.string()),
  type: z.enum(["paragraph", "heading", "checklist", "image", "quote"]),
  text: z.string().default(""),
  checked: flag,
  mediaPath: allowNull(mediaPath),
});

export const noteSchema = z.object({
  title: defineRequiredText(MAX_LENGTH.noteTitle, "Give the note a title."),
  category: allowNull(text),
  blocks: noteBlocksSchema,
  links: defineObjectList({ toNoteId: allowNull(id), title: z.string() }),
  projectId: allowNull(id),
});

export const habitSchema = z.object({
  name: defineRequiredText(MAX_LENGTH.habitName, "Give the habit a name."),
  weekdays: weekdays.default(() => []),
  remindAt: allowNull(localTime),
  projectId: allowNull(id),
  archived: flag,
  startDate: allowNull(localDate),
  scheduleHistory: defineList(z.object({ effectiveFrom: localDate, weekdays })),
});

const habitLogSchema = z.object({ habitId: id, date: localDate, done: flag, skipped: flag });

export const reminderSchema = z.object({
  text: defineRequiredText(MAX_LENGTH.reminderText, "Say what to remind you of."),
  fireAt: instant,
  repeat: z.enum(["none", "daily", "weekly"]).default("none"),
  timeZone: allowNull(text),
  linkedType: allowNull(text),
  linkedId: allowNull(id),
  completedAt: allowNull(instant),
  snoozedUntil: allowNull(instant),
});

export const calendarBlockSchema = z
  .object({
    title: defineRequiredText(MAX_LENGTH.calendarBlockTitle, "Give the block a title."),
    start: instant,
    end: instant,
    timeZone: allowNull(text),
    repeatWeekly: flag,
    repeatUntil: allowNull(localDate),
    excludedDates: defineList(localDate),
    taskId: allowNull(id),
    habitId: allowNull(id),
  })
  .refine((block) => block.end > block.start, {
    path: ["end"],
    message: "End must be after start.",
  });

export const focusSessionSchema = z.object({
  projectId: id,
  taskId: allowNull(id),
  plannedMin: z.number().int().min(MIN_FOCUS_MINUTES).max(MAX_FOCUS_MINUTES),
  startedAt: instant,
  endedAt: allowNull(instant),
  completed: flag,
  pointsAwarded: int32.min(0).default(0),
});

const coachAdviceSchema = z.object({
  text,
  basis: jsonObject.default(() => ({})),
  dismissed: flag,
});

const conflictCopySchema = z.object({
  collection: text.refine((name) => COLLECTION_NAMES.includes(name)),
  recordId: id,
  record: jsonObject,
});

export const RECORD_SCHEMAS = {
  projects: projectSchema,
  resources: resourceSchema,
  branches: branchSchema,
  tasks: taskSchema,
  captures: captureSchema,
  notes: noteSchema,
  habits: habitSchema,
  habitLogs: habitLogSchema,
  reminders: reminderSchema,
  calendarBlocks: calendarBlockSchema,
  focusSessions: focusSessionSchema,
  coachAdvice: coachAdviceSchema,
  conflictCopies: conflictCopySchema,
};

export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS);

export function listContentFields(collection) {
  const schema = RECORD_SCHEMAS[collection];
  // A schema with a rule across fields wraps its object schema.
  return Object.keys(schema.shape ?? schema.innerType().shape);
}
