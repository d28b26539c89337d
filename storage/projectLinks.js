import { listProjectNotes } from "./noteLists";
import { JSON_LIST, selectRecords } from "./recordTables";
import { listLinkedReminders } from "./reminderLists";

const MAX_LISTED_COUNT = 100;

/**
 * Returns what points at a project: its habits and notes, the open reminders about it or its
 * tasks, and the calendar blocks for its tasks and habits that have not ended.
 */
export async function listProjectLinks(reader, { projectId, now, today }) {
  const habits = await selectRecords(
    reader,
    "SELECT * FROM habits WHERE projectId = ? ORDER BY archived, createdAt",
    [projectId],
  );
  const notes = await listProjectNotes(reader, projectId);
  const tasks = await reader.selectRows("SELECT id FROM tasks WHERE projectId = ?", [projectId]);
  const taskIds = tasks.map((task) => task.id);
  const calendarBlocks = await selectRecords(
    reader,
    `SELECT * FROM calendarBlocks
     WHERE (taskId IN ${JSON_LIST} OR habitId IN ${JSON_LIST})
       AND ("end" > ? OR (repeatWeekly AND coalesce(repeatUntil >= ?, true)))
     ORDER BY start LIMIT ?`,
    [
      JSON.stringify(taskIds),
      JSON.stringify(habits.map((habit) => habit.id)),
      now,
      today,
      MAX_LISTED_COUNT,
    ],
  );
  return {
    habits,
    notes,
    calendarBlocks,
    reminders: await listLinkedReminders(reader, [projectId, ...taskIds]),
  };
}
