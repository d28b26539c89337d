import { act } from "expo-router/testing-library";

import { openSheet } from "../context/sheets";
import { findOccurrence } from "../storage/calendarOccurrences";
import { saveConflictCopy } from "../storage/editorWrites";
import { findProjectDetail } from "../storage/projectDetail";
import { createProjectWithTasks } from "./factories";
import { advanceTime } from "./renderApp";

/** The sheets whose form keeps a draft, each with the label of one of its text fields. */
export const DRAFT_FIELD_LABELS = {
  addTask: "Leaf",
  branchForm: "Name",
  calendarBlockForm: "Title",
  captureForm: "Text",
  checklistTask: "Leaf",
  conversion: "Title",
  habitForm: "Name",
  harvestForm: "What did I gain?",
  linkResourceForm: "Label (optional)",
  projectForm: "Title",
  quickTask: "Leaf",
  reminder: "Remind me to",
  reminderForm: "Remind me to",
  renameCategory: "Name",
  task: "Title",
  taskForm: "Description",
};

/** Stores one record of each collection that a sheet shows, and returns them by collection. */
export async function createSheetRecords(database) {
  const { project, tasks } = await createProjectWithTasks(database, { doneCount: 1 });
  const note = await database.saveRecord("notes", {
    title: "Soil",
    blocks: [{ id: "block-0", type: "checklist", text: "Sow" }],
  });
  const start = "2027-01-13T09:00:00.000Z";
  const drafts = {
    branches: { projectId: project.id, name: "Beds" },
    calendarBlocks: { title: "Dig", start, end: "2027-01-13T10:00:00.000Z" },
    captures: { kind: "text", text: "Buy twine" },
    habits: { name: "Water", weekdays: [1] },
    reminders: { text: "Call", fireAt: start },
    resources: { projectId: project.id, kind: "link", url: "https://example.org" },
  };

  const records = { notes: note, projects: project, tasks: tasks[0] };
  for (const [collection, draft] of Object.entries(drafts)) {
    records[collection] = await database.saveRecord(collection, draft);
  }
  records.conflictCopies = await database.runWrite(saveConflictCopy, "notes", note);
  return records;
}

async function buildPropsBySheet(database, records) {
  const { tasks: task, captures: capture, calendarBlocks: block } = records;
  const project = await database.runRead(findProjectDetail, records.projects.id);
  const occurrence = await database.runRead(findOccurrence, {
    blockId: block.id,
    now: block.start,
    timeZone: "UTC",
  });
  return {
    addTask: { projectId: project.id },
    adviceBasis: { basis: {} },
    aiKey: { settings: { provider: "openai", model: "", keySuffix: null } },
    attachNote: { projectId: project.id, excludedIds: [] },
    branchForm: { branch: records.branches },
    calendarBlock: { blockId: block.id },
    calendarBlockForm: { occurrence },
    calendarScope: { title: "Change a weekly block", onAnswer: jest.fn() },
    capture: { capture },
    captureForm: { capture },
    checklistTask: {
      noteId: records.notes.id,
      block: records.notes.blocks[0],
      fields: { title: "Sow", description: "", projectId: null },
    },
    conflict: { recordIds: [records.conflictCopies.recordId] },
    conversion: { captureIds: [capture.id] },
    deviceEvent: { event: block },
    habitForm: { habit: records.habits },
    imageViewer: { mediaPath: `media/${capture.id}.jpg` },
    harvestForm: { project },
    linkResourceForm: { resource: records.resources },
    menu: { title: "Menu", actions: [] },
    moveTask: { task },
    picker: { title: "Project", options: [] },
    projectAnswers: { project, initialQuestion: "why" },
    projectForm: { project },
    projectStrategy: { project },
    reminder: { reminderId: records.reminders.id },
    renameCategory: { category: "Garden" },
    task: { taskId: task.id },
    taskForm: { task, project },
  };
}

/** Opens the sheet `name` on the result of `createSheetRecords`. */
export async function openTestSheet(name, { database, records }) {
  const propsBySheet = await buildPropsBySheet(database, records);
  act(() => openSheet(name, propsBySheet[name]));
  await advanceTime(0);
}
