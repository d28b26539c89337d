import { useClock } from "../../context/clock";
import { listProjectLinks } from "../../storage/projectLinks";
import { useDatabaseQuery } from "../common/useDatabaseQuery";

export function useProjectLinksQuery(projectId) {
  const { today, timeZone } = useClock();
  return useDatabaseQuery({
    queryKey: ["projects", "links", projectId, today, timeZone],
    tables: ["habits", "notes", "tasks", "reminders", "calendarBlocks"],
    read: (reader) =>
      listProjectLinks(reader, { projectId, timeZone, now: new Date().toISOString() }),
  });
}
