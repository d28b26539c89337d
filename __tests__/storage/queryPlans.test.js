import { readNotificationSources } from "../../notifications/notificationSources";
import { readAgenda, readAgendaSummary } from "../../storage/agenda";
import { readCalendarPage } from "../../storage/calendarPage";
import { listCapturePage } from "../../storage/captures";
import { readPlanInputs } from "../../storage/dayPlan";
import { readFocusPage } from "../../storage/focusPage";
import { countTaskFocusMinutes, readFocusHistory } from "../../storage/focusSessions";
import { findHabitDetail, listHabitSummaries } from "../../storage/habitSummaries";
import { findNoteDetail, listBacklinks } from "../../storage/noteDetail";
import { listNotePage, listNoteSuggestions, listProjectNotes } from "../../storage/noteLists";
import { findProjectDetail } from "../../storage/projectDetail";
import { listProjectLinks } from "../../storage/projectLinks";
import { listProjectPage } from "../../storage/projectSummaries";
import { listReminderPage } from "../../storage/reminderLists";
import { listAttachedProjects } from "../../storage/resources";
import { searchItems } from "../../storage/search";
import { listDoneTasks, listDueTasks, listUndatedTasks } from "../../storage/taskLists";
import { readWeeklyReview } from "../../storage/weeklyReview";
import { createTestDatabase } from "../../test/database";

const ID = "0c9f3a52-7d1e-4b6a-8f20-5e4d3c2b1a09";
const TODAY = "2027-01-04";
const CLOCK = { today: TODAY, now: `${TODAY}T10:00:00.000Z`, timeZone: "UTC" };
const PAGE = { ...CLOCK, limit: 20 };
// A virtual table is a bound list or an FTS5 match. The two indexes are read up to a LIMIT,
// and the first also counts the notes.
const ACCEPTED_SCAN_PATTERN =
  /^SCAN (projects|habits|CONSTANT ROW|\(subquery)|VIRTUAL TABLE|INDEX (notesByEditTime|doneTasksByTime)/;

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

test.each([
  ["the project list", listProjectPage, [{ stageFilter: "all", limit: 20 }]],
  ["a project", findProjectDetail, [ID]],
  ["a project's links", listProjectLinks, [{ ...CLOCK, projectId: ID }]],
  ["a project's notes", listProjectNotes, [ID]],
  ["open captures", listCapturePage, [{ status: "open", limit: 20 }]],
  ["sorted captures", listCapturePage, [{ status: "sorted", limit: 20 }]],
  ["the note list", listNotePage, [PAGE]],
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
  ["the sources of notifications", readNotificationSources, [CLOCK]],
  ["a calendar week", readCalendarPage, [{ ...CLOCK, startDate: TODAY, dayCount: 7 }]],
  ["the focus screen", readFocusPage, [{ projectId: ID }]],
  ["a week of focus sessions", readFocusHistory, [{ ...PAGE, dayCount: 7 }]],
  ["the agenda", readAgenda, [{ ...CLOCK, limits: { overdue: 5, due: 50 } }]],
  ["the agenda's summary", readAgendaSummary, [CLOCK]],
  ["upcoming tasks", listDueTasks, [{ ...CLOCK, firstDate: TODAY }, 20]],
  ["undated tasks", listUndatedTasks, [20]],
  ["done tasks", listDoneTasks, [20]],
  ["the inputs of a day plan", readPlanInputs, [CLOCK]],
  ["the weekly review", readWeeklyReview, [{ ...CLOCK, startDate: TODAY }]],
])("reading %s scans no large table", async (_, read, parameters) => {
  const database = await createTestDatabase();
  await database.saveRecord("projects", { id: ID, title: "Kale" });
  await database.saveRecord("tasks", { id: ID, title: "Kale", projectId: ID, dueDate: TODAY });
  await database.saveRecord("notes", { id: ID, title: "Kale", category: "Food" });
  await database.saveRecord("habits", { id: ID, name: "Kale", weekdays: [1], projectId: ID });

  const scans = await database.runRead(listScans, read, parameters);

  expect(scans.filter((scan) => !ACCEPTED_SCAN_PATTERN.test(scan))).toEqual([]);
});
