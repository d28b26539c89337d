import { createDemoBuilder } from "./demoBuilder";
import { addDemoProjects } from "./demoProjects";

/** Returns a few months of records by collection, dated relative to today. */
export function buildDemoRecords() {
  const builder = createDemoBuilder();
  addDemoProjects(builder);
  return builder.records;
}
