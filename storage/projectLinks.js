import { listLinkedOccurrences } from "./calendarOccurrences";
import { listProjectNotes } from "./noteLists";
import { selectRecords } from "./recordTables";
import { listLinkedReminders } from "./reminderLists";

/**
 * Returns what points at a project: its habits and notes, the open reminders about it or its
 * tasks, and the next occurrence of each block for its tasks and habits.
 */
export async function listProjectLinks(reader, { projectId, now, timeZone }) {
  const habits = await selectRecords(
    reader,
    "SELECT * FROM habits WHERE projectId = ? ORDER BY archived, createdAt",
    [projectId],
  );
  const notes = await listProjectNotes(reader, projectId);
  const tasks = await reader.selectRows("SELECT id FROM tasks WHERE projectId = ?", [projectId]);
  const taskIds = tasks.map((task) => task.id);
  const itemIds = [...taskIds, ...habits.map((habit) => habit.id)];
  return {
    habits,
    notes,
    occurrences: await listLinkedOccurrences(reader, { itemIds, now, timeZone }),
    reminders: await listLinkedReminders(reader, [projectId, ...taskIds]),
  };
}
