import { createDemoBuilder } from "./demoBuilder";
import { addDemoHabits } from "./demoHabits";
import { addDemoProjects } from "./demoProjects";
import { addDemoReminders } from "./demoReminders";

/** Returns a few months of records by collection, dated relative to today. */
export function buildDemoRecords() {
  const builder = createDemoBuilder();
  addDemoProjects(builder);
  addDemoHabits(builder);
  addDemoReminders(builder);
  return builder.records;
}
