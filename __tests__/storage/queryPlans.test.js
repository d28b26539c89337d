import { readNotificationSources } from "../../notifications/notificationSources";
import { isNotificationSettled } from "../../notifications/settledNotifications";
import { readAgenda, readAgendaSummary } from "../../storage/agenda";
import { listBranches } from "../../storage/branches";
import { findOccurrence } from "../../storage/calendarOccurrences";
import { readCalendarPage } from "../../storage/calendarPage";
import {
  findCapture,
  findFirstOpenCapture,
  findSourceCapture,
  listCapturePage,
  listOpenCaptureIds,
} from "../../storage/captures";
import { findCurrentAdvice } from "../../storage/coachAdvice";
import { listConflictedIds, listConflictPage } from "../../storage/conflictCopies";
import { readPlanInputs } from "../../storage/dayPlan";
import { saveConflictCopy } from "../../storage/editorWrites";
import { readFocusPage } from "../../storage/focusPage";
import { countTaskFocusMinutes, readFocusHistory } from "../../storage/focusSessions";
import { readFocusState } from "../../storage/focusTimer";
import { listProjectIdsWithDoneHabit } from "../../storage/habitLogs";
import { findHabitDetail, listHabitSummaries } from "../../storage/habitSummaries";
import { listItemOptions } from "../../storage/items";
import { findNoteDetail, listBacklinks } from "../../storage/noteDetail";
import {
  listCategories,
  listNotePage,
  listNoteSuggestions,
  listProjectNotes,
} from "../../storage/noteLists";
import { findNoteIdByTitle } from "../../storage/notes";
import { findProjectDetail } from "../../storage/projectDetail";
import { listProjectLinks } from "../../storage/projectLinks";
import { listProjectPage } from "../../storage/projectSummaries";
import { findReminder, listReminderPage } from "../../storage/reminderLists";
import { listAttachedProjects } from "../../storage/resources";
import { searchItems } from "../../storage/search";
import {
  findFirstOpenTask,
  listDoneTasks,
  listDueTasks,
  listUndatedTasks,
} from "../../storage/taskLists";
import { listRejectedItems, readSyncCounts } from "../../storage/unsyncedItems";
import { readWeeklyReview } from "../../storage/weeklyReview";
import { updateRecord } from "../../storage/writePath";
import { createTestDatabase } from "../../test/database";

const ID = "0c9f3a52-7d1e-4b6a-8f20-5e4d3c2b1a09";
const TODAY = "2027-01-04";
const CLOCK = { today: TODAY, now: `${TODAY}T10:00:00.000Z`, timeZone: "UTC" };
const PAGE = { ...CLOCK, limit: 20 };
const ACCEPTED_SCAN_PATTERNS = [
  // Small tables.
  /^SCAN (projects|habits|coachAdvice|conflictCopies)\b/,
  // The result of another step, a bound list or an FTS5 match.
  /^SCAN (CONSTANT ROW|\(subquery)|VIRTUAL TABLE/,
  // These indexes are read up to a LIMIT, and the first also counts the notes.
  /INDEX (notesByEditTime|doneTasksByTime)/,
  // This index holds only the rows that the read returns.
  /INDEX rejectedChangesBySequence/,
];

/** A read skips some statements for an empty result, so the records exist and refer to each other. */
async function createFilledDatabase() {
  const database = await createTestDatabase();
  const saveItem = (collection, fields) =>
    database.saveRecord(collection, {
      id: ID,
      title: "Kale",
      text: "Kale",
      projectId: ID,
      ...fields,
    });
  await saveItem("projects");
  await saveItem("branches", { name: "Kale" });
  const task = await saveItem("tasks", { branchId: ID, dueDate: TODAY });
  await saveItem("notes", { category: "Food" });
  await saveItem("resources", { kind: "note", noteId: ID });
  await saveItem("habits", { name: "Kale", weekdays: [1], remindAt: "20:00" });
  await saveItem("habitLogs", { habitId: ID, date: TODAY, done: true });
  await saveItem("captures", { kind: "text" });
  await saveItem("reminders", {
    fireAt: `${TODAY}T12:00:00.000Z`,
    linkedType: "task",
    linkedId: ID,
  });
  await saveItem("calendarBlocks", {
    start: CLOCK.now,
    end: `${TODAY}T11:00:00.000Z`,
    taskId: ID,
    habitId: ID,
  });
  await saveItem("focusSessions", {
    taskId: ID,
    plannedMin: 25,
    startedAt: CLOCK.now,
    completed: true,
  });
  await database.runWrite(saveConflictCopy, "tasks", task);
  return database;
}

async function listScans(reader, read, parameters) {
  const scans = [];
  async function selectRows(sql, values) {
    const plan = await reader.selectRows(`EXPLAIN QUERY PLAN ${sql}`, values);
    scans.push(
      ...plan.map((step) => step.detail).filter((detail) => /^SCAN|AUTOMATIC/.test(detail)),
    );
    return reader.selectRows(sql, values);
  }
  const selectRow = async (sql, values) => (await selectRows(sql, values))[0] ?? null;
  await read({ selectRows, selectRow }, ...parameters);
  return scans;
}

async function listLargeTableScans(read, parameters) {
  const database = await createFilledDatabase();
  const scans = await database.runRead(listScans, read, parameters);
  return scans.filter((scan) => !ACCEPTED_SCAN_PATTERNS.some((pattern) => pattern.test(scan)));
}

test.each([
  ["the project list", listProjectPage, [{ stageFilter: "all", limit: 20 }]],
  ["a project", findProjectDetail, [ID]],
  ["a project's links", listProjectLinks, [{ ...CLOCK, projectId: ID }]],
  ["a project's notes", listProjectNotes, [ID]],
  ["a project's branches", listBranches, [ID]],
  ["a project's first open task", findFirstOpenTask, [ID]],
  ["the projects with a done habit", listProjectIdsWithDoneHabit, [TODAY]],
  ["a capture", findCapture, [ID]],
  ["an item's source capture", findSourceCapture, [ID]],
  ["the ids of open captures", listOpenCaptureIds, []],
  ["the next open capture", findFirstOpenCapture, [[ID]]],
  ["open captures", listCapturePage, [{ status: "open", limit: 20 }]],
  ["sorted captures", listCapturePage, [{ status: "sorted", limit: 20 }]],
  ["the note list", listNotePage, [PAGE]],
  ["the categories", listCategories, []],
  ["a category's notes", listNotePage, [{ ...PAGE, category: "Food" }]],
  ["a search of notes", listNotePage, [{ ...PAGE, searchText: "kale" }]],
  ["a note by its title", findNoteIdByTitle, ["Kale"]],
  ["the blank link picker", listNoteSuggestions, [{ ...PAGE, searchText: "" }]],
  ["a search of a category", listNotePage, [{ ...PAGE, searchText: "kale", category: "Food" }]],
  ["the link picker", listNoteSuggestions, [{ ...PAGE, searchText: "kale" }]],
  ["a note", findNoteDetail, [ID]],
  ["a note's projects", listAttachedProjects, [ID]],
  ["a task's focus time", countTaskFocusMinutes, [ID]],
  ["backlinks", listBacklinks, [{ noteId: ID, limit: 20 }]],
  ["a search of all items", searchItems, [{ ...PAGE, searchText: "kale" }]],
  ["the habit list", listHabitSummaries, [TODAY]],
  ["a habit", findHabitDetail, [{ id: ID, today: TODAY }]],
  ["upcoming reminders", listReminderPage, [{ ...PAGE, status: "upcoming" }]],
  ["past reminders", listReminderPage, [{ ...PAGE, status: "past" }]],
  ["done reminders", listReminderPage, [{ ...PAGE, status: "done" }]],
  ["a reminder", findReminder, [ID]],
  ["the item picker", listItemOptions, [{ ...PAGE, type: "task", searchText: "kale" }]],
  [
    "a notification's state",
    isNotificationSettled,
    [{ target: { type: "habit", id: ID }, deliveredAt: CLOCK.now }, "UTC"],
  ],
  ["the sources of notifications", readNotificationSources, [CLOCK]],
  ["a calendar week", readCalendarPage, [{ ...CLOCK, startDate: TODAY, dayCount: 7 }]],
  ["an occurrence", findOccurrence, [{ ...CLOCK, blockId: ID, date: TODAY }]],
  ["the focus timer", readFocusState, []],
  ["the focus screen", readFocusPage, [{ projectId: ID }]],
  ["a week of focus sessions", readFocusHistory, [{ ...PAGE, dayCount: 7 }]],
  ["the agenda", readAgenda, [{ ...CLOCK, limits: { overdue: 5, due: 50 } }]],
  ["the agenda's summary", readAgendaSummary, [CLOCK]],
  ["upcoming tasks", listDueTasks, [{ ...CLOCK, firstDate: TODAY }, 20]],
  ["undated tasks", listUndatedTasks, [20]],
  ["done tasks", listDoneTasks, [20]],
  ["the inputs of a day plan", readPlanInputs, [CLOCK]],
  ["the weekly review", readWeeklyReview, [{ ...CLOCK, startDate: TODAY }]],
  ["the coach's advice", findCurrentAdvice, [CLOCK]],
  ["the conflict list", listConflictPage, [20]],
  ["an item's conflicts", listConflictedIds, [[ID]]],
  ["rejected items", listRejectedItems, []],
])("reading %s scans no large table", async (_, read, parameters) => {
  expect(await listLargeTableScans(read, parameters)).toEqual([]);
});

test("reading the sync counts scans only an index of the queue, which each push empties", async () => {
  expect(await listLargeTableScans(readSyncCounts, [])).toEqual([
    expect.stringContaining("SCAN pendingChanges USING COVERING INDEX"),
  ]);
});

test("an edit finds its row by id", async () => {
  const database = await createFilledDatabase();
  const runStatement = jest.fn();
  await database.write((transaction) =>
    updateRecord({ ...transaction, runStatement }, "tasks", ID, { done: true }),
  );
  const [[sql, values]] = runStatement.mock.calls;

  const planSteps = await database.read((reader) =>
    reader.selectRows(`EXPLAIN QUERY PLAN ${sql}`, values),
  );

  expect(planSteps.map((step) => step.detail)).toContainEqual(
    expect.stringMatching(/^SEARCH record .*\(id=\?\)/),
  );
});
