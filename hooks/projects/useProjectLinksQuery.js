import { useClock } from "../../context/clock";
import { listProjectLinks } from "../../storage/projectLinks";
import { useDatabaseQuery } from "../common/useDatabaseQuery";

export function useProjectLinksQuery(projectId) {
  const { today } = useClock();
  return useDatabaseQuery({
    queryKey: ["projects", "links", projectId, today],
    tables: ["habits", "notes", "tasks", "reminders", "calendarBlocks"],
    read: (reader) => listProjectLinks(reader, { projectId, today, now: new Date().toISOString() }),
  });
}
