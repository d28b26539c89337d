import { createDemoBuilder } from "./demoBuilder";
import { addDemoCalendarBlocks } from "./demoCalendarBlocks";
import { addDemoCaptures } from "./demoCaptures";
import { addDemoConflicts } from "./demoConflicts";
import { addDemoHabits } from "./demoHabits";
import { addDemoNotes } from "./demoNotes";
import { addDemoProjects } from "./demoProjects";
import { addDemoReminders } from "./demoReminders";
import { addDemoTasks } from "./demoTasks";

/** Returns a few months of records by collection, dated relative to today. */
export function buildDemoRecords() {
  const builder = createDemoBuilder();
  addDemoProjects(builder);
  addDemoTasks(builder);
  addDemoCaptures(builder);
  addDemoNotes(builder);
  addDemoHabits(builder);
  addDemoReminders(builder);
  addDemoCalendarBlocks(builder);
  addDemoConflicts(builder);
  return builder.records;
}
